import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";

const KINDS = {
  info: { glyph: "information-outline", fill: "surfaceVariant", ink: "onSurface" },
  warning: { glyph: "alert-outline", fill: "warningContainer", ink: "onWarningContainer" },
  error: { glyph: "alert-circle-outline", fill: "errorContainer", ink: "onErrorContainer" },
} as const;

interface Props {
  kind?: keyof typeof KINDS;
  icon?: string;
  title?: string;
  message: string;
  action?: { label: string; onPress: () => void };
}

/** A banner within the page. Warnings and errors are read out when they appear. */
export function Notice({ kind = "info", icon, title, message, action }: Props) {
  const { colors } = useAppTheme();
  const { glyph, fill, ink } = KINDS[kind];
  const color = colors[ink];
  const urgent = kind !== "info";
  return (
    <View style={[styles.notice, { backgroundColor: colors[fill] }]}>
      <Icon name={icon ?? glyph} size={20} color={color} />
      <View style={styles.text}>
        <View accessible role={urgent ? "alert" : undefined} aria-live={urgent ? "polite" : "off"}>
          {title ? (
            <Text variant="label" style={{ color }}>
              {title}
            </Text>
          ) : null}
          <Text variant="small" style={{ color }}>
            {message}
          </Text>
        </View>
        {action && (
          <Touchable onPress={action.onPress} style={styles.action}>
            <Text variant="label" style={[styles.actionLabel, { color }]}>
              {action.label}
            </Text>
          </Touchable>
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: "row", gap: SPACE.md, padding: SPACE.md, borderRadius: RADIUS.field },
  text: { flex: 1 },
  action: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minHeight: TARGET,
    minWidth: TARGET,
    marginBottom: -SPACE.md,
  },
  actionLabel: { textDecorationLine: "underline" },
});
