import { SHADES, SIGNAL_COLORS } from "@/constants/themes";
import { shadeOf } from "@/utils/color";

/** Material 3's colour roles, and a few of our own, from one accent. */
export function schemeColors(accent: string, mode: "light" | "dark") {
  const shade = (role: keyof typeof SHADES, hue = accent) => shadeOf(hue, SHADES[role][mode]);
  const { error, warning, success } = SIGNAL_COLORS;
  const primary = shade("accent");
  const onPrimary = shade("onAccent");
  const container = shade("container");
  const onContainer = shade("onContainer");
  const text = shade("text");
  const surface = shade("surface");
  const raised = shade("raised");
  return {
    primary,
    onPrimary,
    primaryContainer: container,
    onPrimaryContainer: onContainer,
    secondary: primary,
    onSecondary: onPrimary,
    secondaryContainer: container,
    onSecondaryContainer: onContainer,
    tertiary: primary,
    onTertiary: onPrimary,
    tertiaryContainer: container,
    onTertiaryContainer: onContainer,
    background: shade("background"),
    onBackground: text,
    surface,
    onSurface: text,
    surfaceVariant: shade("muted"),
    onSurfaceVariant: shade("mutedText"),
    outline: shade("outline"),
    outlineVariant: shade("hairline"),
    inverseSurface: shade("inverse"),
    inverseOnSurface: shade("onInverse"),
    inversePrimary: shade("inverseAccent"),
    error: shade("accent", error),
    /** The fill of a main button. In the dark it is deep, where the accent would glare. */
    action: shade("action"),
    onAction: shade("onAction"),
    errorAction: shade("action", error),
    errorContainer: shade("container", error),
    onErrorContainer: shade("onContainer", error),
    warning: shade("accent", warning),
    warningContainer: shade("container", warning),
    onWarningContainer: shade("onContainer", warning),
    success: shade("accent", success),
    /** For dots, bars and lines; too light for text. */
    mark: shade("mark"),
    backdrop: mode === "dark" ? "#000000A6" : "#00000066",
    elevation: {
      level0: "transparent",
      level1: surface,
      level2: raised,
      level3: raised,
      level4: raised,
      level5: raised,
    },
  };
}
