import { type ReactNode, type Ref, useId, useState } from "react";
import { Platform, StyleSheet, TextInput, type TextInputProps, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Labelled, type LabelledProps } from "@/components/ui/Labelled";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";

export interface TextFieldProps extends LabelledProps, TextInputProps {
  icon?: string;
  /** A unit, shown after the text and read out with the label. */
  suffix?: string | null;
  /** A button inside the box, at its end. */
  trailing?: ReactNode;
  ref?: Ref<TextInput>;
}

export function TextField(props: TextFieldProps) {
  const { label, hideLabel, hint, error, icon, suffix, trailing, style, ...input } = props;
  const { colors, dark } = useAppTheme();
  const [focused, setFocused] = useState(false);
  const noteId = useId();
  const restingBorder = focused ? colors.primary : colors.outline;
  const borderColor = error ? colors.error : restingBorder;
  const described =
    Platform.OS === "web"
      ? { "aria-invalid": Boolean(error), "aria-describedby": error || hint ? noteId : undefined }
      : { accessibilityHint: error ?? hint ?? suffix ?? undefined };
  return (
    <Labelled label={label} hideLabel={hideLabel} hint={hint} error={error} noteId={noteId}>
      <View
        style={[
          styles.box,
          { backgroundColor: colors.surface, borderColor },
          focused && { boxShadow: `0 0 0 1px ${borderColor}` },
        ]}
      >
        {icon && (
          <View style={styles.icon}>
            <Icon name={icon} size={20} />
          </View>
        )}
        <TextInput
          aria-label={label}
          {...described}
          placeholderTextColor={colors.onSurfaceVariant}
          cursorColor={colors.primary}
          keyboardAppearance={dark ? "dark" : "light"}
          autoComplete="off"
          {...input}
          onFocus={(event) => {
            setFocused(true);
            input.onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            input.onBlur?.(event);
          }}
          style={[
            styles.input,
            input.multiline && styles.multiline,
            { color: colors.onSurface },
            style,
          ]}
        />
        {suffix ? (
          <Text tone="muted" style={styles.suffix}>
            {suffix}
          </Text>
        ) : null}
        {trailing}
      </View>
    </Labelled>
  );
}

const styles = StyleSheet.create({
  box: { flexDirection: "row", alignItems: "center", borderWidth: 1, borderRadius: RADIUS.field },
  icon: { paddingLeft: SPACE.md },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.md,
    fontSize: 16,
    // The box draws the focus ring.
    outlineStyle: "solid",
    outlineWidth: 0,
  },
  multiline: { minHeight: 88, textAlignVertical: "top" },
  suffix: { paddingRight: SPACE.md },
});
