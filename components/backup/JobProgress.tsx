import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { LeadCard } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useFormat } from "@/hooks/useFormat";
import type { Running } from "@/stores/backup";

export function JobProgress({ job, running }: { job: "backup" | "restore"; running: Running }) {
  const { t } = useTranslation(["backup", "common"]);
  const { percent } = useFormat();
  const { fraction, controller } = running;
  const [isCancelling, setCancelling] = useState(controller.signal.aborted);
  const label = t(`progress.${job}`);

  function cancel() {
    controller.abort();
    setCancelling(true);
  }

  return (
    <Screen
      title={t(job === "backup" ? "title" : "restore.title")}
      footer={
        <Button
          grow
          mode="outlined"
          label={t("common:cancel")}
          busy={isCancelling}
          onPress={cancel}
        />
      }
    >
      <LeadCard label={label} value={percent(fraction)}>
        <ProgressBar label={label} fraction={fraction} />
      </LeadCard>
      <Text tone="muted">{t("progress.hint")}</Text>
    </Screen>
  );
}
