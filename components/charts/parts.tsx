import { type GestureResponderEvent, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";

/** Axis labels have fixed room, and each chart's list has the same values at any size. */
export const AXIS_TEXT = {
  variant: "caption",
  tone: "muted",
  maxFontSizeMultiplier: 1.2,
  numberOfLines: 1,
} as const;

/** The value at the touched point. It sits above the chart, where the finger does not cover it. */
export function Readout({ label, value }: { label: string; value: string }) {
  return (
    <View aria-live="polite" style={styles.readout}>
      <Text variant="small" tone="muted">
        {label}
      </Text>
      <Text variant="label">{value}</Text>
    </View>
  );
}

interface LegendItem {
  label: string;
  color: string;
  value?: string;
  shape?: "block" | "dot" | "tick";
}

export function Legend({ items }: { items: LegendItem[] }) {
  return (
    <View style={styles.legend}>
      {items.map(({ label, color, value, shape = "block" }) => (
        <View key={`${label}${color}`} accessible style={styles.item}>
          <View style={[styles[shape], { backgroundColor: color }]} />
          <Text variant="caption" tone="muted">
            {label}
          </Text>
          {value !== undefined && <Text variant="caption">{value}</Text>}
        </View>
      ))}
    </View>
  );
}

/** Covers a chart and reports where it is touched. A vertical drag still scrolls the screen. */
export function TouchArea({ onTouch }: { onTouch: (x: number, y: number) => void }) {
  const report = ({ nativeEvent }: GestureResponderEvent) =>
    onTouch(nativeEvent.locationX, nativeEvent.locationY);
  return (
    <View
      testID="chart-touch-area"
      style={StyleSheet.absoluteFill}
      onStartShouldSetResponder={() => true}
      onResponderGrant={report}
      onResponderMove={report}
    />
  );
}

const styles = StyleSheet.create({
  readout: {
    flexDirection: "row",
    flexWrap: "wrap",
    justifyContent: "space-between",
    columnGap: SPACE.md,
  },
  legend: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md, rowGap: SPACE.xs },
  item: { flexDirection: "row", alignItems: "center", gap: 6 },
  block: { width: 10, height: 10, borderRadius: 3 },
  dot: { width: 7, height: 7, borderRadius: 4 },
  tick: { width: 4, height: 12, borderRadius: 2 },
});
