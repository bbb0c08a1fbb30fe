import { StyleSheet, useWindowDimensions, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";

/** Two columns, each read downwards, or one where the text is large. */
export function RecoveryWords({ words }: { words: string[] }) {
  const { fontScale } = useWindowDimensions();
  const numbered = words.map((word, index) => ({ word, position: index + 1 }));
  const half = words.length / 2;
  const columns = fontScale > 1.3 ? [numbered] : [numbered.slice(0, half), numbered.slice(half)];
  return (
    <Card style={styles.columns}>
      {columns.map((column) => (
        <View key={column[0]?.position} role="list" style={styles.column}>
          {column.map(({ word, position }) => (
            <View key={position} accessible role="listitem" style={styles.item}>
              <Text tone="muted" style={[styles.position, { width: 24 * fontScale }]}>
                {position}
              </Text>
              <Text variant="strong">{word}</Text>
            </View>
          ))}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  columns: { flexDirection: "row" },
  column: { flex: 1, gap: SPACE.sm },
  item: { flexDirection: "row", gap: SPACE.md },
  position: { textAlign: "right", fontVariant: ["tabular-nums"] },
});
