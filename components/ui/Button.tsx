import { ActivityIndicator, StyleSheet } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text, type Tone } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";

interface ButtonProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: string;
  /** One `filled` button a screen: its main action. */
  mode?: "filled" | "tonal" | "outlined" | "text";
  destructive?: boolean;
  /** Shows a spinner and ignores presses. */
  busy?: boolean;
  /** Shares a row's width with its neighbours. */
  grow?: boolean;
}

export function Button(props: ButtonProps) {
  const { label, icon, mode = "filled", destructive, busy, grow, style, onPress, ...rest } = props;
  const { colors } = useAppTheme();
  const accent = destructive ? colors.error : colors.primary;
  const [backgroundColor, color] = {
    filled: [destructive ? colors.errorAction : colors.action, colors.onAction],
    tonal: destructive
      ? [colors.errorContainer, colors.onErrorContainer]
      : [colors.primaryContainer, colors.onPrimaryContainer],
    outlined: [undefined, accent],
    text: [undefined, accent],
  }[mode];
  return (
    <Touchable
      aria-busy={busy}
      onPress={busy ? undefined : onPress}
      {...rest}
      style={[
        styles.button,
        { backgroundColor },
        mode === "outlined" && { borderWidth: 1, borderColor: colors.outline },
        mode === "text" && styles.text,
        grow && styles.grow,
        style,
      ]}
    >
      {busy && <ActivityIndicator aria-hidden size={20} color={color} />}
      {icon && !busy && <Icon name={icon} size={20} color={color} />}
      <Text variant="label" center style={[styles.label, { color }]}>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, "children"> {
  icon: string;
  /** What a screen reader says. */
  label: string;
  tone?: Tone;
  tonal?: boolean;
}

export function IconButton({ icon, label, tone, tonal, style, ...rest }: IconButtonProps) {
  const { colors } = useAppTheme();
  return (
    <Touchable
      aria-label={label}
      {...rest}
      style={[styles.icon, tonal && { backgroundColor: colors.primaryContainer }, style]}
    >
      <Icon name={icon} tone={tone ?? (tonal ? "onContainer" : "muted")} />
    </Touchable>
  );
}

const centred = { flexDirection: "row", alignItems: "center", justifyContent: "center" } as const;

const styles = StyleSheet.create({
  button: {
    ...centred,
    gap: SPACE.sm,
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 20,
    paddingVertical: SPACE.xs,
    borderRadius: TARGET / 2,
  },
  text: { paddingHorizontal: SPACE.md },
  grow: { flexGrow: 1, flexShrink: 1, paddingHorizontal: SPACE.md },
  label: { flexShrink: 1, fontSize: 15 },
  icon: { ...centred, width: TARGET, height: TARGET, borderRadius: RADIUS.pill },
});
