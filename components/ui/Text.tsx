import { Text as NativeText, StyleSheet, type TextProps } from "react-native";
import { DefaultTheme } from "react-native-paper";
import { useAppTheme } from "@/components/ui/theme";

const TONES = {
  normal: "onSurface",
  muted: "onSurfaceVariant",
  accent: "primary",
  onContainer: "onPrimaryContainer",
  error: "error",
  warning: "warning",
  success: "success",
} as const;

export type Tone = keyof typeof TONES;

export const useToneColor = (tone: Tone): string => useAppTheme().colors[TONES[tone]];

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  center?: boolean;
}

export function Text({
  variant = "body",
  tone = "normal",
  center,
  style,
  children,
  ...rest
}: Props) {
  const color = useToneColor(tone);
  return (
    <NativeText {...rest} style={[variants[variant], { color }, center && styles.center, style]}>
      {children}
    </NativeText>
  );
}

/** The title of a section or card, which a screen reader can jump to. */
export function Heading(props: Props) {
  return <Text role="heading" aria-level={2} variant="strong" {...props} />;
}

const font = {
  ...DefaultTheme.fonts.default,
  textAlign: "left",
  writingDirection: "ltr",
} as const;

const variants = StyleSheet.create({
  display: {
    ...font,
    fontSize: 36,
    lineHeight: 44,
    fontWeight: "600",
    fontVariant: ["tabular-nums"],
  },
  headline: { ...font, fontSize: 26, lineHeight: 32, fontWeight: "700" },
  title: { ...font, fontSize: 20, lineHeight: 26, fontWeight: "600" },
  strong: { ...font, fontSize: 16, lineHeight: 22, fontWeight: "600" },
  body: { ...font, fontSize: 16, lineHeight: 22 },
  label: { ...font, fontSize: 14, lineHeight: 20, fontWeight: "600" },
  small: { ...font, fontSize: 14, lineHeight: 20 },
  caption: { ...font, fontSize: 12, lineHeight: 16 },
});

const styles = StyleSheet.create({ center: { textAlign: "center" } });
