import { StyleSheet, View } from "react-native";
import { optionChips } from "@/components/schedules/optionChips";
import { Chip, MultiChipGrid } from "@/components/ui/ChipGrid";
import { TextField } from "@/components/ui/TextField";
import { SPACE } from "@/components/ui/theme";
import type { Field } from "@/constants/model";
import type { StoredTracker } from "@/db/trackers";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import { useMedicines } from "@/hooks/useSchedules";
import { foldText } from "@/utils/text";

const MOST_SUGGESTIONS = 4;

interface Props extends ScheduleFormState {
  tracker: StoredTracker;
  field: Field;
}

/** The options or the text that an entry must have to count. */
export function SubjectInput({ tracker, field, form, change, errorAt }: Props) {
  const chosen = form.subject?.anyOf ?? [];
  const choose = (anyOf: string[]) => change({ subject: { fieldId: field.id, anyOf } });
  const labelled = { label: field.label, error: errorAt(field.id) };
  if (field.type !== "text") {
    const options = optionChips(field, chosen);
    return <MultiChipGrid {...labelled} options={options} value={chosen} onChange={choose} />;
  }
  const typed = chosen[0] ?? "";
  const type = (text: string) => choose([text]);
  return (
    <View style={styles.stack}>
      <TextField {...labelled} autoCorrect={false} value={typed} onChangeText={type} />
      {field.key === "medicine" && <KnownMedicines tracker={tracker} typed={typed} onPick={type} />}
    </View>
  );
}

/** A schedule finds its doses by name, so the names already in use are one tap away. */
function KnownMedicines(props: {
  tracker: StoredTracker;
  typed: string;
  onPick(name: string): void;
}) {
  const [medicines = []] = useMedicines(props.tracker);
  const typed = foldText(props.typed);
  const names = medicines
    .map(({ name }) => name)
    .filter((name) => foldText(name).includes(typed) && foldText(name) !== typed)
    .slice(0, MOST_SUGGESTIONS);
  if (names.length === 0) return null;
  return (
    <View style={styles.chips}>
      {names.map((name) => (
        <Chip key={name} icon="history" label={name} onPress={() => props.onPick(name)} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  stack: { gap: SPACE.sm },
  chips: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.sm },
});
