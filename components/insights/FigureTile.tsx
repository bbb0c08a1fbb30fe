import { type StyleProp, type TextStyle, View, type ViewStyle } from "react-native";
import { Text, type Tone } from "@/components/ui/Text";
import { useWording } from "@/hooks/useWording";
import type { Figure } from "@/services/insights/model";

interface Props {
  figure: Figure;
  style: StyleProp<ViewStyle>;
  valueLook: { variant: "title" | "strong" | "label"; tone?: Tone; style?: StyleProp<TextStyle> };
}

/** A muted label over its value, for a grid of figures. */
export function FigureTile({ figure: { label, value, note }, style, valueLook }: Props) {
  const word = useWording();
  const caption = (text: string) => (
    <Text variant="caption" tone="muted">
      {text}
    </Text>
  );
  return (
    <View accessible style={style}>
      {caption(word(label))}
      {value !== null && <Text {...valueLook}>{word(value)}</Text>}
      {note !== undefined && caption(word(note))}
    </View>
  );
}
