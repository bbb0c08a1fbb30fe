import { StyleSheet, View } from "react-native";
import { FieldInput } from "@/components/entry/FieldInput";
import { Shortcuts } from "@/components/entry/Shortcuts";
import { SPACE } from "@/components/ui/theme";
import type { Field } from "@/constants/model";
import type { StoredTracker } from "@/db/trackers";
import type { ScheduleFormState } from "@/hooks/useScheduleForm";
import { useMedicines } from "@/hooks/useSchedules";
import type { InputValue } from "@/services/logging/inputs";
import { foldText } from "@/utils/text";

const MOST_SUGGESTIONS = 4;

interface Props extends ScheduleFormState {
  tracker: StoredTracker;
  field: Field;
}

/** The options or the text that an entry must have to count. */
export function CriteriaInput({ tracker, field, form, change, errorAt }: Props) {
  const chosen = form.subject?.anyOf ?? [];
  const isText = field.type === "text";
  const choose = (input: InputValue) =>
    change({ subject: { fieldId: field.id, anyOf: [input ?? []].flat().map(String) } });
  return (
    <View style={styles.stack}>
      <FieldInput
        field={isText ? field : { ...field, type: "multiselect" }}
        value={isText ? chosen[0] : chosen}
        onChange={choose}
        error={errorAt(field.id)}
      />
      {field.key === "medicine" && (
        <KnownMedicines tracker={tracker} typed={chosen[0] ?? ""} onPick={choose} />
      )}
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
  return (
    <Shortcuts
      items={names.map((name) => ({
        icon: "history",
        label: name,
        onPress: () => props.onPick(name),
      }))}
    />
  );
}

const styles = StyleSheet.create({ stack: { gap: SPACE.sm } });
