import Glyph from "@expo/vector-icons/MaterialCommunityIcons";
import { Avatar } from "react-native-paper";
import { type Tone, useToneColor } from "@/components/ui/Text";
import { useAppTheme } from "@/components/ui/theme";

type GlyphName = keyof typeof Glyph.glyphMap;

// A shared tracker can name an icon that this version's font lacks.
const glyphNamed = (name: string): GlyphName =>
  Object.hasOwn(Glyph.glyphMap, name) ? (name as GlyphName) : "shape-outline";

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
  return (
    <Glyph
      aria-hidden
      name={glyphNamed(name)}
      size={size}
      color={color ?? toneColor}
      style={{ width: size, height: size, lineHeight: size }}
    />
  );
}

/** An icon on a disc of the accent, as a tracker is shown everywhere. */
export function IconBadge({ name, size = 44 }: Pick<Props, "name" | "size">) {
  const { colors } = useAppTheme();
  return (
    <Avatar.Icon
      size={size}
      color={colors.primary}
      icon={() => <Icon name={name} size={Math.round(size * 0.55)} tone="accent" />}
      style={{ backgroundColor: colors.primaryContainer }}
    />
  );
}
