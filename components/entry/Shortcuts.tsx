import { StyleSheet, View } from "react-native";
import { Chip } from "@/components/ui/ChipGrid";
import { SPACE } from "@/components/ui/theme";

interface Props {
  items: { label: string; icon?: string; onPress: () => void }[];
  /** Shares one row evenly, for a fixed set. Otherwise each is as wide as its label. */
  even?: boolean;
}

/** One-tap values under an input. */
export function Shortcuts({ items, even }: Props) {
  if (items.length === 0) return null;
  return (
    <View style={[styles.row, !even && styles.wrap]}>
      {items.map((item) => (
        <Chip key={item.label} {...item} style={even ? styles.even : styles.fitted} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", gap: SPACE.sm },
  wrap: { flexWrap: "wrap" },
  even: { flex: 1, paddingHorizontal: SPACE.xs },
  fitted: { maxWidth: "100%" },
});
