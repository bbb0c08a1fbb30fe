import { StyleSheet } from "react-native";
import Svg, { Circle, G, Path } from "react-native-svg";
import { disc } from "@/components/charts/shapes";
import { useAppTheme } from "@/components/ui/theme";
import { placeOf, type ValueAxis } from "@/services/insights/axes";
import type { Plot } from "@/services/insights/model";

export interface MarksProps {
  plot: Plot;
  axis: ValueAxis;
  width: number;
  height: number;
  colors: readonly string[];
  /** The index of the point that the readout shows. */
  chosen: number;
}

/** Room for a dot on the plot's edge. */
const BLEED = 8;

/** A line breaks where nothing was logged; only a faint dotted guide leads the eye across. */
export function Lines({ plot, axis, width, height, colors, chosen }: MarksProps) {
  const { surface } = useAppTheme().colors;
  const radius = plot.points.length > 40 ? 1.75 : 3;
  const lines = plot.series.map((_, series) => {
    const dots = plot.points.flatMap((point, index) => {
      const value = point.values[series] ?? null;
      if (value === null) return [];
      const y = BLEED + height * (1 - (value - axis.min) / (axis.max - axis.min));
      return { index, x: BLEED + width * placeOf(plot, point), y };
    });
    const path = (overGaps: boolean) =>
      dots
        .map(({ index, x, y }, at) => {
          const before = dots[at - 1];
          const isDrawn = before && index - before.index > 1 === overGaps;
          return `${isDrawn ? "L" : "M"}${x} ${y}`;
        })
        .join("");
    return { color: colors[series], dots, solid: path(false), guide: path(true) };
  });
  return (
    <Svg width={width + 2 * BLEED} height={height + 2 * BLEED} style={styles.bleeding}>
      {lines.map(({ color, dots, solid, guide }) => (
        <G key={color} stroke={color} fill="none" strokeLinecap="round" strokeLinejoin="round">
          <Path d={guide} strokeWidth={1.5} strokeDasharray="0.5 4" strokeOpacity={0.7} />
          <Path d={solid} strokeWidth={2} />
          <Path
            d={dots.map(({ x, y }) => disc(x, y, radius)).join("")}
            fill={color}
            stroke="none"
          />
          {dots
            .filter(({ index }) => index === chosen)
            .map(({ index, x, y }) => (
              <Circle key={index} cx={x} cy={y} r={4.5} fill={surface} strokeWidth={2.5} />
            ))}
        </G>
      ))}
    </Svg>
  );
}

const styles = StyleSheet.create({ bleeding: { position: "absolute", top: -BLEED, left: -BLEED } });
