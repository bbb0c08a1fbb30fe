import { useId, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ClearTimeButton } from "@/components/ui/ClearTimeButton";
import { type DateTimeFieldProps, startingWall, withPicked } from "@/components/ui/dateTime";
import { Labelled } from "@/components/ui/Labelled";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";

/**
 * Each input shows part of an ISO timestamp. `before` and `after` are the text that completes it.
 */
const INPUTS = {
  datetime: {
    type: "datetime-local",
    from: 0,
    to: 16,
    before: "",
    after: "Z",
    max: "9999-12-31T23:59",
  },
  date: { type: "date", from: 0, to: 10, before: "", after: "T00:00Z", max: "9999-12-31" },
  time: { type: "time", from: 11, to: 16, before: "1970-01-01T", after: "Z", max: undefined },
};

export function DateTimeField(props: DateTimeFieldProps) {
  const { wall, onChange, onClear, mode = "datetime", disabled, ...labelled } = props;
  const { colors, dark } = useAppTheme();
  const noteId = useId();
  // Shown until the input is left, so that a time which the clocks skip is not moved half-way through.
  const [typed, setTyped] = useState<string | null>(null);
  const { type, from, to, before, after, max } = INPUTS[mode];

  function take(text: string) {
    setTyped(text);
    // While it is being typed, a date reads as empty or has a year such as 0020.
    const isWhole = text !== "" && (mode === "time" || !text.startsWith("0"));
    if (!isWhole) return;
    const picked = Date.parse(before + text + after);
    onChange(withPicked(wall ?? startingWall(mode), picked, mode), mode);
  }

  return (
    <Labelled {...labelled} noteId={noteId}>
      <View style={styles.row}>
        <input
          type={type}
          max={max}
          aria-label={props.label}
          aria-invalid={Boolean(props.error)}
          aria-describedby={props.error || props.hint ? noteId : undefined}
          disabled={disabled}
          value={typed ?? (wall === null ? "" : new Date(wall).toISOString().slice(from, to))}
          onChange={({ target }) => take(target.value)}
          onBlur={() => {
            if (typed === "") onClear?.();
            setTyped(null);
          }}
          style={{
            ...INPUT_STYLE,
            color: colors.onSurface,
            backgroundColor: colors.surface,
            borderColor: props.error ? colors.error : colors.outline,
            outlineColor: colors.primary,
            colorScheme: dark ? "dark" : "light",
          }}
        />
        <ClearTimeButton {...props} />
      </View>
    </Labelled>
  );
}

const INPUT_STYLE = {
  flex: 1,
  minWidth: 0,
  height: TARGET,
  padding: `0 ${SPACE.md}px`,
  borderWidth: 1,
  borderStyle: "solid",
  borderRadius: RADIUS.field,
  font: '16px -apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif',
};

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center", gap: SPACE.sm },
});
