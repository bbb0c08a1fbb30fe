import { StyleSheet, Text, View } from "react-native";
import { useStore } from "zustand";
import { glyphNamed, ICON_FONT, iconFontStore } from "@/components/ui/iconFont";
import { type Tone, useToneColor } from "@/components/ui/Text";
import { RADIUS, useAppTheme } from "@/components/ui/theme";

interface Props {
  /** A Material Community Icons name. */
  name: string;
  size?: number;
  tone?: Tone;
  color?: string;
}

/** Decoration only: the control or text beside it carries the name. */
export function Icon({ name, size = 24, tone = "muted", color }: Props) {
  const toneColor = useToneColor(tone);
  const isLoaded = useStore(iconFontStore);
  const box = { width: size, height: size, lineHeight: size, fontSize: size };
  return (
    <Text
      aria-hidden
      allowFontScaling={false}
      style={[styles.glyph, { ...box, color: color ?? toneColor }]}
    >
      {isLoaded && glyphNamed(name)}
    </Text>
  );
}

/** An icon on a disc of the accent, as a tracker is shown everywhere. */
export function IconBadge({ name, size = 44 }: Pick<Props, "name" | "size">) {
  const { colors } = useAppTheme();
  return (
    <View
      style={[styles.disc, { width: size, height: size, backgroundColor: colors.primaryContainer }]}
    >
      <Icon name={name} size={Math.round(size * 0.55)} tone="accent" />
    </View>
  );
}

const styles = StyleSheet.create({
  glyph: { fontFamily: ICON_FONT, fontWeight: "normal", fontStyle: "normal", userSelect: "none" },
  disc: { alignItems: "center", justifyContent: "center", borderRadius: RADIUS.pill },
});
