import { useTranslation } from "react-i18next";
import { ProgressScreen } from "@/components/ui/ProgressScreen";
import { useFormat } from "@/hooks/useFormat";
import type { Running } from "@/stores/backup";

export function JobProgress({ job, running }: { job: "backup" | "restore"; running: Running }) {
  const { t } = useTranslation(["backup", "common"]);
  const { percent } = useFormat();
  return (
    <ProgressScreen
      title={t(job === "backup" ? "title" : "restore.title")}
      label={t(`progress.${job}`)}
      fraction={running.fraction}
      value={percent(running.fraction)}
      hint={t("progress.hint")}
      cancelLabel={t("common:cancel")}
      controller={running.controller}
    />
  );
}
