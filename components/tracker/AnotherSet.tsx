import { Button } from "@/components/ui/Button";
import { TrackerTint } from "@/components/ui/TrackerTint";
import type { TrackerWithFields } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useFigures } from "@/hooks/useFigures";
import { useQuickLog } from "@/hooks/useQuickLog";
import { buttonValues } from "@/services/logging/buttonLayout";
import { describeRow } from "@/services/logging/describe";
import { setToRepeat } from "@/services/logging/usual";

/** For an hour after a set, repeats it in one tap. */
export function AnotherSet({ tracker }: { tracker: TrackerWithFields }) {
  const wording = useEntryWording();
  const log = useQuickLog(tracker);
  const last = useFigures(tracker, setToRepeat);
  if (!last) return null;
  const { title, facts, color } = describeRow(wording, tracker, last);
  const name = [title, ...facts].join(" · ");
  return (
    <TrackerTint color={color}>
      <Button
        mode="tonal"
        icon="repeat"
        label={wording.t("quick.anotherSet", { name })}
        onPress={() => log(buttonValues(tracker.fields, last.values), { label: name })}
      />
    </TrackerTint>
  );
}
