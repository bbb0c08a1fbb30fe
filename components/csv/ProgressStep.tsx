import { ProgressScreen } from "@/components/ui/ProgressScreen";
import { useCsvWords } from "@/hooks/useCsvImport";
import type { ImportProgress } from "@/stores/csvImport";

export function ProgressStep({ rows, total, controller }: ImportProgress) {
  const t = useCsvWords();
  return (
    <ProgressScreen
      title={t("title")}
      label={t("progress.title")}
      fraction={rows / total}
      value={t("progress.percent", { percent: Math.floor((100 * rows) / total) })}
      detail={t("progress.rows", { done: rows, total })}
      hint={t("progress.hint")}
      cancelLabel={t("progress.cancel")}
      controller={controller}
    />
  );
}
