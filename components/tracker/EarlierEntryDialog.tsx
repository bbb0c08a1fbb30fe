import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Dialog } from "@/components/ui/Dialog";
import type { TrackerWithFields, Values } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import type { useQuickLog } from "@/hooks/useQuickLog";
import { planOf } from "@/services/logging/quickAdd";
import { durationFields } from "@/services/trackers/fields";
import { MINUTE } from "@/utils/time";

/** Shorter where an entry has several durations, as a feed has sides. */
const MINUTES = { whole: [10, 20, 30, 45, 60, 90, 120, 150, 180], side: [5, 10, 15, 20, 25, 30] };
const MINUTES_AGO = [0, 15, 30, 60];

interface Props {
  tracker: TrackerWithFields;
  title: string;
  values: Values;
  onLog: ReturnType<typeof useQuickLog>;
  onClose: () => void;
}

/** What a long press on a button opens: how long it took and when it ended, as chips. */
export function EarlierEntryDialog({ tracker, title, values, onLog, onClose }: Props) {
  const { t } = useTranslation(["logging", "common"]);
  const { now } = useAppContext();
  const format = useFormat();
  const [seconds, setSeconds] = useState<Record<string, number>>({});
  const [minutesAgo, setMinutesAgo] = useState(0);
  const [wasRefused, setRefused] = useState(false);
  const timed =
    planOf(tracker.fields, values) === "timer" ? durationFields(tracker.fields, values) : [];
  const lacksDuration = timed.length > 0 && Object.keys(seconds).length === 0;
  const options = MINUTES[timed.length > 1 ? "side" : "whole"].map((minutes) => ({
    value: minutes * 60,
    label: format.duration(minutes * 60),
  }));

  function finish(edit: boolean) {
    if (lacksDuration && !edit) return setRefused(true);
    onClose();
    void onLog({ ...values, ...seconds }, { edit, at: now() - minutesAgo * MINUTE });
  }

  return (
    <Dialog
      title={title}
      onDismiss={onClose}
      actions={
        <>
          <Button mode="text" label={t("common:cancel")} onPress={onClose} />
          {planOf(tracker.fields, values) !== "editor" && (
            <Button label={t("common:save")} onPress={() => finish(false)} />
          )}
        </>
      }
    >
      {timed.map((field) => (
        <ChipGrid
          key={field.id}
          label={field.label}
          columns={3}
          options={options}
          value={seconds[field.id]}
          error={
            wasRefused && lacksDuration && field === timed.at(-1)
              ? t("quick.chooseDuration")
              : undefined
          }
          onChange={(value) => setSeconds({ ...seconds, [field.id]: value })}
          onClear={() => setSeconds(({ [field.id]: _, ...rest }) => rest)}
        />
      ))}
      <ChipGrid
        label={t(timed.length > 0 ? "quick.ended" : "entry.time")}
        columns={2}
        options={MINUTES_AGO.map((minutes) => ({
          value: minutes,
          label: minutes === 0 ? t("quick.justNow") : t("entry.minutesAgo", { minutes }),
        }))}
        value={minutesAgo}
        onChange={setMinutesAgo}
      />
      <Button
        mode="outlined"
        icon="pencil-outline"
        label={t("quick.details")}
        onPress={() => finish(true)}
      />
    </Dialog>
  );
}
