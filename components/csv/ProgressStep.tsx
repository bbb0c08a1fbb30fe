import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { LeadCard } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useCsvWords } from "@/hooks/useCsvImport";
import type { ImportProgress } from "@/stores/csvImport";

export function ProgressStep({ rows, total, controller }: ImportProgress) {
  const t = useCsvWords();
  const [isCancelling, setIsCancelling] = useState(controller.signal.aborted);
  const percent = Math.floor((100 * rows) / total);

  function cancel() {
    controller.abort();
    setIsCancelling(true);
  }

  return (
    <Screen
      title={t("title")}
      footer={
        <Button
          grow
          mode="outlined"
          label={t("progress.cancel")}
          busy={isCancelling}
          onPress={cancel}
        />
      }
    >
      <LeadCard
        label={t("progress.title")}
        value={t("progress.percent", { percent })}
        detail={t("progress.rows", { done: rows, total })}
      >
        <ProgressBar label={t("progress.title")} fraction={rows / total} />
      </LeadCard>
      <Text tone="muted">{t("progress.hint")}</Text>
    </Screen>
  );
}
