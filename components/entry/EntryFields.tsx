import { useState } from "react";
import { Controller } from "react-hook-form";
import { StyleSheet, View } from "react-native";
import { FieldInput } from "@/components/entry/FieldInput";
import { Shortcuts } from "@/components/entry/Shortcuts";
import { SPACE } from "@/components/ui/theme";
import type { Field, TrackerWithFields, Values } from "@/constants/model";
import { recentValues } from "@/db/entries";
import type { EntryFormState } from "@/hooks/useEntryForm";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { valueText } from "@/services/logging/describe";
import { type InputValue, toInput } from "@/services/logging/inputs";
import { withInputs } from "@/services/logging/span";
import {
  isSharedMeter,
  SUGGESTION_ENTRIES,
  type Suggestion,
  sourcesFor,
  suggestionsFor,
  valuesFromSuggestion,
} from "@/services/logging/suggestions";
import { isRequired, kindFieldOf, kindOf } from "@/services/trackers/fields";

interface Props {
  tracker: TrackerWithFields;
  state: EntryFormState;
  /** The fields to show, and what the inputs spell so far. */
  fields: Field[];
  values: Values;
  onSubmit?: () => void;
}

const TYPED: Field["type"][] = ["number", "text", "duration"];

/** The tracker's own inputs, each with its earlier values. */
export function EntryFields({ tracker, state, fields, values, onSubmit }: Props) {
  const { rules, form, methods, change } = state;
  const wording = useEntryWording();
  const kind = kindOf(kindFieldOf(rules.fields)?.id, values) ?? undefined;
  const recent = useLiveQuery(
    async (session) => ({
      kind,
      values: await recentValues(session, tracker, { kind, limit: SUGGESTION_ENTRIES }),
      ofAnyKind: rules.fields.some(isSharedMeter)
        ? await recentValues(session, tracker, { limit: SUGGESTION_ENTRIES })
        : [],
    }),
    { tables: [] },
    kind,
  );
  const [focusId] = useState(() => {
    const firstEmpty = fields.find(({ id }) => values[id] === undefined);
    return rules.isNew && firstEmpty && TYPED.includes(firstEmpty.type) ? firstEmpty.id : null;
  });

  const setInputs = (inputs: Record<string, InputValue>) =>
    change((current) => withInputs(rules, current, inputs));

  function take(field: Field, suggestion: Suggestion) {
    const filled = valuesFromSuggestion(rules.fields, field, suggestion, values);
    const inputs = rules.fields
      .filter(({ id }) => id in filled)
      .map((each) => [each.id, toInput(each, filled[each.id], rules.mark)]);
    setInputs(Object.fromEntries(inputs));
  }

  function shortcutsFor(field: Field) {
    const input = form.inputs[field.id];
    const isOffered =
      recent && recent.kind === kind && (rules.isNew || !rules.opened.values[field.id]);
    if (!isOffered) return [];
    const typed = field.type === "text" && typeof input === "string" ? input : "";
    const sources = isSharedMeter(field)
      ? recent.ofAnyKind
      : sourcesFor(rules.fields, field, recent.values, values);
    return suggestionsFor(field, sources, typed).map((suggestion) => {
      const value = valueText(wording, field, suggestion.value);
      return {
        label: field.type === "number" ? wording.t("entry.last", { value }) : value,
        icon: "history",
        onPress: () => take(field, suggestion),
      };
    });
  }

  return fields.map((field) => (
    <View key={field.id} style={styles.field}>
      <Controller
        control={methods.control}
        name={`inputs.${field.id}`}
        render={({ field: { ref }, fieldState }) => (
          <FieldInput
            ref={ref}
            field={field}
            value={form.inputs[field.id]}
            error={fieldState.error?.message}
            required={isRequired(rules.fields, field, values)}
            autoFocus={field.id === focusId}
            onChange={(input) => setInputs({ [field.id]: input })}
            onSubmit={field === fields.at(-1) ? onSubmit : undefined}
          />
        )}
      />
      <Shortcuts items={shortcutsFor(field)} />
    </View>
  ));
}

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
