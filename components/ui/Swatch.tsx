import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Touchable } from "@/components/ui/Touchable";
import { SPACE, TARGET, themeFor, useAppTheme } from "@/components/ui/theme";

/** The colours, the icons and the themes all make whole rows of this many. */
const MOST_ACROSS = 6;

export function SwatchGroup({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {children}
    </View>
  );
}

interface Props {
  label: string;
  /** A swatch is either a colour or an icon. */
  color?: string;
  icon?: string;
  selected: boolean;
  onPress: () => void;
}

/** A round choice with no words. The chosen one has a ring. */
export function Swatch({ label, color, icon, selected, onPress }: Props) {
  const theme = useAppTheme();
  const { colors } = color ? themeFor(color, theme.dark) : theme;
  const iconFill = selected ? colors.primaryContainer : undefined;
  return (
    <Touchable
      role="radio"
      aria-label={label}
      aria-checked={selected}
      onPress={onPress}
      style={[styles.ring, { borderColor: selected ? colors.primary : "transparent" }]}
    >
      <View style={[styles.disc, { backgroundColor: color ? colors.mark : iconFill }]}>
        {icon && <Icon name={icon} tone={selected ? "accent" : "muted"} />}
        {color && selected && <Icon name="check" color={colors.onPrimary} />}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  group: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: SPACE.xs,
    maxWidth: MOST_ACROSS * TARGET,
  },
  ring: { width: TARGET, height: TARGET, padding: 2, borderWidth: 2, borderRadius: TARGET / 2 },
  disc: { flex: 1, alignItems: "center", justifyContent: "center", borderRadius: TARGET / 2 },
});
