import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Circle, Line, Polyline } from "react-native-svg";
import { AXIS_TEXT } from "@/components/charts/parts";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACE, useAppTheme } from "@/components/ui/theme";
import { useFormat } from "@/hooks/useFormat";
import { type DoseTimeline, TIMELINE_SPAN } from "@/services/insights/doseTimeline";
import { SECOND } from "@/utils/time";

const HEIGHT = 34;
const ICON = 14;
const BASELINE = HEIGHT - ICON / 2;
/** The readings are drawn between these two heights, above the doses. */
const [TOP, BOTTOM] = [4, HEIGHT - ICON - 3];
/** Readings that differ by less than this do not fill the height, so a small change looks small. */
const LEAST_RANGE = 1;

/** A day on one line: readings as joined dots, and a pill at each dose. The text beside it says the same. */
export function DoseStrip({ timeline, color }: { timeline: DoseTimeline; color: string }) {
  const { t } = useTranslation("insights");
  const { colors } = useAppTheme();
  const format = useFormat();
  const [width, setWidth] = useState(0);
  const { now, readings, doses } = timeline;
  const xOf = (at: number) => ICON / 2 + (width - ICON) * (1 - (now - at) / TIMELINE_SPAN);
  const values = readings.map(({ amount }) => amount.value);
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const scale = (BOTTOM - TOP) / Math.max(LEAST_RANGE, high - low);
  const dots = readings.map(({ entry, amount }) => ({
    id: entry.id,
    x: xOf(entry.occurredAt),
    y: (TOP + BOTTOM) / 2 - (amount.value - (low + high) / 2) * scale,
  }));
  return (
    <View aria-hidden style={styles.row}>
      <Text {...AXIS_TEXT}>{`−${format.duration(TIMELINE_SPAN / SECOND)}`}</Text>
      <View style={styles.strip} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {width > 0 && (
          <>
            <Svg width={width} height={HEIGHT} style={StyleSheet.absoluteFill}>
              <Line x2={width} y1={BASELINE} y2={BASELINE} stroke={colors.outlineVariant} />
              <Polyline
                points={dots.map(({ x, y }) => `${x},${y}`).join(" ")}
                fill="none"
                stroke={color}
                strokeWidth={1.5}
              />
              {dots.map(({ id, x, y }) => (
                <Circle key={id} cx={x} cy={y} r={3} fill={color} />
              ))}
            </Svg>
            {doses.map(({ entry }) => (
              <View
                key={entry.id}
                style={[styles.dose, { left: xOf(entry.occurredAt) - ICON / 2 }]}
              >
                <Icon name="pill" size={ICON} />
              </View>
            ))}
          </>
        )}
      </View>
      <Text {...AXIS_TEXT}>{t("timeline.now")}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "flex-end", gap: SPACE.sm },
  strip: { flex: 1, height: HEIGHT },
  dose: { position: "absolute", bottom: 0 },
});
