import { dequal } from "dequal";
import { memo } from "react";
import { type Control, useController } from "react-hook-form";
import { StyleSheet, type TextInput, View } from "react-native";
import { FieldInput, type FieldInputProps } from "@/components/entry/FieldInput";
import { Shortcuts } from "@/components/entry/Shortcuts";
import { SPACE } from "@/components/ui/theme";
import type { Field } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { takesOunces } from "@/services/logging/amounts";
import { valueText } from "@/services/logging/describe";
import type { EntryForm } from "@/services/logging/form";
import type { InputValue } from "@/services/logging/inputs";
import type { Suggestion } from "@/services/logging/suggestions";

/** Keep this object stable between renders, since a new one redraws every field. */
export interface FieldActions {
  control: Control<EntryForm>;
  type(field: Field, input: InputValue): void;
  take(field: Field, suggestion: Suggestion): void;
  /**
   * By field id. The form's own `setFocus` is asynchronous, so a quickly typed digit would go to
   * the wrong input.
   */
  inputs: Map<string, TextInput | null>;
}

interface Props
  extends Pick<FieldInputProps, "field" | "value" | "required" | "autoFocus" | "onSubmit"> {
  suggestions: Suggestion[];
  /** The field that Enter moves on to. */
  nextId?: string;
  actions: FieldActions;
}

/** One input and its earlier values. A keystroke in another field does not redraw it. */
export const EntryField = memo(function EntryField(props: Props) {
  const { suggestions, nextId, actions, ...input } = props;
  const { field } = input;
  const wording = useEntryWording();
  const {
    field: { ref },
    fieldState,
  } = useController({ control: actions.control, name: `inputs.${field.id}` });
  const shortcuts = suggestions.map((suggestion) => {
    const text = valueText(wording, field, suggestion.value);
    return {
      label: field.type === "number" ? wording.t("entry.last", { value: text }) : text,
      icon: "history",
      onPress: () => actions.take(field, suggestion),
    };
  });
  // A number pad has no letters to type `lb` with.
  if (/^\d+$/.test(String(input.value)) && takesOunces(field, Number(input.value))) {
    const onPress = () => {
      actions.type(field, `${input.value} lb `);
      actions.inputs.get(field.id)?.focus();
    };
    shortcuts.unshift({ label: wording.t("entry.addOunces"), icon: "plus", onPress });
  }
  return (
    <View style={styles.field}>
      <FieldInput
        {...input}
        ref={(element) => {
          ref(element);
          actions.inputs.set(field.id, element);
        }}
        error={fieldState.error?.message}
        onChange={(typed) => actions.type(field, typed)}
        onNext={nextId ? () => actions.inputs.get(nextId)?.focus() : undefined}
      />
      <Shortcuts items={shortcuts} />
    </View>
  );
}, dequal);

const styles = StyleSheet.create({ field: { gap: SPACE.sm } });
