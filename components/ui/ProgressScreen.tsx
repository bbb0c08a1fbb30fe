import { useState } from "react";
import { Button } from "@/components/ui/Button";
import { LeadCard } from "@/components/ui/Card";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

interface Props {
  title: string;
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** The fraction as text, such as "40%". */
  value: string;
  detail?: string;
  hint: string;
  cancelLabel: string;
  /** Null once it is too late to cancel. */
  controller: AbortController | null;
}

/** The screen of a long job that the user can cancel, such as an import or a backup. */
export function ProgressScreen(props: Props) {
  const { title, label, fraction, value, detail, hint, cancelLabel, controller } = props;
  const [isCancelling, setCancelling] = useState(controller?.signal.aborted);

  function cancel() {
    controller?.abort();
    setCancelling(true);
  }

  return (
    <Screen
      title={title}
      footer={
        controller && (
          <Button grow mode="outlined" label={cancelLabel} busy={isCancelling} onPress={cancel} />
        )
      }
    >
      <LeadCard label={label} value={value} detail={detail}>
        <ProgressBar label={label} fraction={fraction} />
      </LeadCard>
      <Text tone="muted">{hint}</Text>
    </Screen>
  );
}
