import type { Ref } from "react";
import { Platform, StyleSheet, type TextInput, View } from "react-native";
import { DurationInput } from "@/components/entry/DurationInput";
import { ChipGrid, MultiChipGrid } from "@/components/ui/ChipGrid";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { ErrorText, Labelled } from "@/components/ui/Labelled";
import { SwitchRow } from "@/components/ui/Row";
import { TextField } from "@/components/ui/TextField";
import { Tile, TileGrid, tileColumns } from "@/components/ui/Tile";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { TARGET } from "@/components/ui/theme";
import type { Field } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { faceColor, valueIcon, valueText } from "@/services/logging/describe";
import type { InputValue } from "@/services/logging/inputs";
import { faceOf, optionLabel, ratingSteps } from "@/services/trackers/fields";
import { instantOfWallClock, momentAt, wallClock } from "@/utils/time";

export interface FieldInputProps {
  field: Field;
  /** From `toInput`; `fromInput` reads it back. */
  value: InputValue | undefined;
  onChange: (value: InputValue) => void;
  error?: string;
  /** A required choice can be changed but not cleared. */
  required?: boolean;
  autoFocus?: boolean;
  /** What Enter does: move on to the next input, or else submit. */
  onNext?: () => void;
  onSubmit?: () => void;
  ref?: Ref<TextInput>;
}

/** The input for a field of any type. */
export function FieldInput(props: FieldInputProps) {
  const { field, value, onChange, error, required, autoFocus, onNext, onSubmit, ref } = props;
  const labelled = { label: field.label, error };
  const text = typeof value === "string" ? value : "";
  const list = Array.isArray(value) ? value : [];
  const enter = onNext
    ? ({ onSubmitEditing: onNext, enterKeyHint: "next", submitBehavior: "submit" } as const)
    : { onSubmitEditing: onSubmit };
  const typing = { ...labelled, ...enter, ref, autoFocus, value: text };

  switch (field.type) {
    case "number": {
      // Text such as `7 lb 8 oz` names its own unit.
      const suffix = /\d\s*[a-z]/i.test(text) ? null : field.unit;
      return (
        <TextField {...typing} {...keypadFor(field)} suffix={suffix} onChangeText={onChange} />
      );
    }
    case "text":
      return <TextField {...typing} onChangeText={onChange} />;
    case "duration":
      return (
        <DurationInput
          {...labelled}
          ref={ref}
          autoFocus={autoFocus}
          parts={list}
          onChange={onChange}
        />
      );
    case "select":
      return (
        <ChipGrid
          {...labelled}
          options={optionsOf(field, text ? [text] : [])}
          value={text}
          onChange={onChange}
          onClear={required ? undefined : () => onChange(null)}
        />
      );
    case "multiselect":
      return (
        <MultiChipGrid
          {...labelled}
          options={optionsOf(field, list)}
          value={list}
          onChange={onChange}
        />
      );
    case "boolean":
      return <BooleanInput {...props} />;
    case "rating":
      return <RatingInput {...props} />;
    case "datetime":
      return <InstantInput {...props} />;
  }
}

/** A decimal keypad has no minus sign on an iPhone. */
function keypadFor({ min }: Field) {
  const mayBeNegative = min === null || min < 0;
  if (!mayBeNegative) return { inputMode: "decimal" } as const;
  return Platform.OS === "ios"
    ? ({ keyboardType: "numbers-and-punctuation" } as const)
    : ({ keyboardType: Platform.OS === "web" ? "decimal-pad" : "numeric" } as const);
}

/** An option that was removed still shows where it is chosen. */
const optionsOf = (field: Field, chosen: string[]) =>
  [...new Set([...field.options, ...chosen])].map((value) => ({
    value,
    label: optionLabel(field, value),
    icon: valueIcon(field, value),
  }));

/** A switch cannot say "not answered", so a required one is asked as Yes or No. */
function BooleanInput({ field, value, onChange, error, required }: FieldInputProps) {
  const { t } = useEntryWording();
  if (required) {
    return (
      <ChipGrid
        label={field.label}
        error={error}
        options={(["yes", "no"] as const).map((answer) => ({
          value: answer,
          label: t(`value.${answer}`),
        }))}
        value={typeof value === "boolean" ? (value && "yes") || "no" : null}
        onChange={(answer) => onChange(answer === "yes")}
      />
    );
  }
  return (
    <View>
      <SwitchRow
        label={field.label}
        value={value === true}
        onChange={(isOn) => onChange(isOn || null)}
        style={styles.flush}
      />
      {error ? <ErrorText>{error}</ErrorText> : null}
    </View>
  );
}

function RatingInput({ field, value, onChange, error, required }: FieldInputProps) {
  const wording = useEntryWording();
  const steps = ratingSteps(field);
  // Stars would say that more is better.
  const isSeverity = field.key === "severity";
  return (
    <Labelled label={field.label} error={error}>
      <TileGrid role="radiogroup" aria-label={field.label}>
        {steps.map((step) => {
          const face = faceOf(field, step);
          const isLit = face ? step === value : typeof value === "number" && step <= value;
          const star = isLit ? "star" : "star-outline";
          const text = valueText(wording, field, step);
          return (
            <TrackerTint key={step} color={faceColor(field, step)}>
              <Tile
                role="radio"
                aria-label={text}
                aria-checked={step === value}
                quiet={!isLit}
                icon={face?.icon ?? (isSeverity ? undefined : star)}
                label={face ? text : wording.format.number(step)}
                columns={tileColumns(steps.length)}
                onPress={() => onChange(step === value && !required ? null : step)}
              />
            </TrackerTint>
          );
        })}
      </TileGrid>
    </Labelled>
  );
}

function InstantInput({ field, value, onChange, error, required }: FieldInputProps) {
  const instant = typeof value === "string" ? Date.parse(value) : Number.NaN;
  return (
    <DateTimeField
      mode="datetime"
      label={field.label}
      error={error}
      wall={Number.isNaN(instant) ? null : wallClock(momentAt(instant))}
      onChange={(wall) => onChange(new Date(instantOfWallClock(wall)).toISOString())}
      onClear={required ? undefined : () => onChange(null)}
    />
  );
}

const styles = StyleSheet.create({
  flush: { paddingHorizontal: 0, paddingVertical: 0, minHeight: TARGET },
});
