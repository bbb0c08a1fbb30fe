import { StyleSheet, View } from "react-native";
// The package's index would also bundle its pie, radar and other charts.
import { BarChart } from "react-native-gifted-charts/dist/BarChart";
import type { MarksProps } from "@/components/charts/Lines";

const WIDEST_BAR = 28;
/** The room that the library leaves above its tallest bar. */
const HEADROOM = 10;

/** Stacked bars alone: the axes and touch are `PlotChart`'s, shared with lines. */
export function Bars({ plot, axis, width, height, colors }: MarksProps) {
  const slot = width / plot.points.length;
  const barWidth = Math.min(WIDEST_BAR, slot * 0.7);
  const radius = Math.min(4, barWidth / 2);
  const stackData = plot.points.map(({ values }) => ({
    stacks: values.map((value, series) => ({ value: value ?? 0, color: colors[series] })),
  }));
  return (
    // The library applies its own initial spacing twice to stacked bars.
    <View style={[styles.lifted, { left: (slot - barWidth) / 2 }]}>
      <BarChart
        stackData={stackData}
        width={width - (slot - barWidth) / 2}
        height={height}
        maxValue={axis.max}
        noOfSections={1}
        barWidth={barWidth}
        spacing={slot - barWidth}
        initialSpacing={0}
        endSpacing={0}
        stackBorderTopLeftRadius={radius}
        stackBorderTopRightRadius={radius}
        yAxisLabelWidth={0}
        yAxisThickness={0}
        xAxisThickness={0}
        yAxisExtraHeight={HEADROOM}
        hideAxesAndRules
        hideYAxisText
        disableScroll
        disablePress
      />
    </View>
  );
}

const styles = StyleSheet.create({
  lifted: { position: "absolute", top: -HEADROOM, right: 0 },
});
