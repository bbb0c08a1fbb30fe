import { StyleSheet, View } from "react-native";
import type { MarksProps } from "@/components/charts/Lines";

const WIDEST_BAR = 28;

/** Stacked bars: values above zero pile upwards, and those below it downwards. */
export function Bars({ plot, axis, width, height, colors }: MarksProps) {
  const slot = width / plot.points.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.7);
  const radius = Math.min(4, barWidth / 2);
  const scale = height / (axis.max - axis.min);
  return plot.points.flatMap(({ from, values }, index) => {
    const highest = values.map((value) => Number(value) > 0).lastIndexOf(true);
    let [above, below] = [0, 0];
    return values.map((value, series) => {
      if (!value) return null;
      const top = value > 0 ? above + value : below;
      if (value > 0) above += value;
      else below += value;
      const box = {
        left: index * slot + (slot - barWidth) / 2,
        top: (axis.max - top) * scale,
        width: barWidth,
        height: Math.abs(value) * scale,
        backgroundColor: colors[series],
      };
      const corners = series === highest && {
        borderTopLeftRadius: radius,
        borderTopRightRadius: radius,
      };
      // biome-ignore lint/suspicious/noArrayIndexKey: a series is known only by its place.
      return <View key={`${from}/${series}`} style={[styles.bar, box, corners]} />;
    });
  });
}

const styles = StyleSheet.create({ bar: { position: "absolute" } });
