import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";

interface RowText {
  icon?: string;
  label: string;
  /** The current value or an explanation, under the label. */
  detail?: string;
}

interface RowProps extends RowText, Omit<TouchableProps, "children"> {
  /** In place of the icon. */
  leading?: ReactNode;
  /** By default a row that can be pressed ends in a chevron; pass null for nothing. */
  trailing?: ReactNode;
  destructive?: boolean;
}

/** A line of a `RowGroup`: icon, label and current value. */
export function Row(props: RowProps) {
  const { icon, label, detail, leading, trailing, destructive, style, ...touch } = props;
  const content = (
    <>
      {leading ?? (icon && <Icon name={icon} tone={destructive ? "error" : "accent"} />)}
      <View style={styles.text}>
        <Text tone={destructive ? "error" : "normal"}>{label}</Text>
        {detail ? (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        ) : null}
      </View>
      {trailing === undefined ? touch.onPress && <Icon name="chevron-right" /> : trailing}
    </>
  );
  if (!touch.onPress) return <View style={[styles.row, style]}>{content}</View>;
  return (
    <Touchable {...touch} style={[styles.row, style]}>
      {content}
    </Touchable>
  );
}

interface ExpandingRowProps extends RowText {
  initiallyOpen?: boolean;
  /** Holds it open, as an error inside it should. */
  forceOpen?: boolean;
  children: ReactNode;
}

/** A row that opens in place. Its children render only while it is open. */
export function ExpandingRow({ initiallyOpen, forceOpen, children, ...text }: ExpandingRowProps) {
  const [opened, setOpened] = useState(initiallyOpen ?? false);
  if (forceOpen && !opened) setOpened(true);
  return (
    <View>
      <Row
        {...text}
        aria-expanded={opened}
        onPress={() => setOpened(!opened)}
        trailing={<Icon name={opened ? "chevron-up" : "chevron-down"} />}
      />
      {opened && <View style={styles.panel}>{children}</View>}
    </View>
  );
}

interface SwitchRowProps extends RowText, Pick<TouchableProps, "disabled" | "style"> {
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch. */
export function SwitchRow({ value, onChange, ...row }: SwitchRowProps) {
  const { colors } = useAppTheme();
  const track = value
    ? { backgroundColor: colors.primary, borderColor: colors.primary }
    : { backgroundColor: colors.surfaceVariant, borderColor: colors.outline };
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={value}
      onPress={() => onChange(!value)}
      trailing={
        <View style={[styles.track, track]}>
          {value ? (
            <View style={[styles.thumbOn, { backgroundColor: colors.onPrimary }]}>
              <Icon name="check" size={16} tone="accent" />
            </View>
          ) : (
            <View style={[styles.thumbOff, { backgroundColor: colors.outline }]} />
          )}
        </View>
      }
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.lg,
    minHeight: 56,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 10,
    outlineOffset: -2,
  },
  text: { flex: 1 },
  panel: { padding: SPACE.lg, paddingTop: SPACE.xs, gap: SPACE.lg },
  track: {
    width: 52,
    height: 32,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    justifyContent: "center",
  },
  thumbOn: { alignSelf: "flex-end", margin: 2, padding: 4, borderRadius: RADIUS.pill },
  thumbOff: { width: 16, height: 16, margin: 6, borderRadius: RADIUS.pill },
});
