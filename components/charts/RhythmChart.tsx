import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import Svg, { Path } from "react-native-svg";
import { AXIS_TEXT, Legend, Readout, TouchArea } from "@/components/charts/parts";
import { disc, roundedBox } from "@/components/charts/shapes";
import { useChartWords } from "@/components/charts/useChartWords";
import { usePlotWidth } from "@/components/charts/usePlotWidth";
import { useLookTheme } from "@/components/charts/useSeriesColors";
import { Text } from "@/components/ui/Text";
import { SPACE, useAppTheme } from "@/components/ui/theme";
import { useFormat } from "@/hooks/useFormat";
import type { Rhythm, RhythmMark } from "@/services/insights/model";
import { RHYTHM_PLACES, seriesColor } from "@/services/insights/seriesColors";
import { DAY, type Day, HOUR } from "@/utils/time";

const GUTTER = 52;
const HOURS = [0, 6, 12, 18, 24];
const HOUR_WIDTH = 48;
const ROOMY = { rowHeight: 32, band: 18, dot: 2.5 };
/** A month has to fit on the screen together with its readout. */
const TIGHT = { rowHeight: 14, band: 8, dot: 1.25 };
/** In the order that they are drawn. */
const ACTIVITIES = ["night", "nap", "feed", "diaper"] as const;
const SHAPES = { night: "block", nap: "block", feed: "tick", diaper: "dot" } as const;

/** A row for each day, from the day's start to its end: sleep as bands, feeds as ticks. */
export function RhythmChart({ rhythm, title }: { rhythm: Rhythm; title: string }) {
  const { t } = useTranslation("insights");
  const { colors } = useAppTheme();
  const themeOf = useLookTheme();
  const format = useFormat();
  const words = useChartWords();
  const [width, onLayout] = usePlotWidth(GUTTER + SPACE.sm);
  const [touch, setTouch] = useState<{ x: number; y: number } | null>(null);

  const { rows, dayStartHour, looks } = rhythm;
  const { rowHeight, band, dot } = rows.length > 14 ? TIGHT : ROOMY;
  const sleepColor = seriesColor(themeOf(looks?.sleep));
  // Night and naps match the sleep chart.
  const palette = {
    night: sleepColor(RHYTHM_PLACES.night),
    nap: sleepColor(RHYTHM_PLACES.nap),
    feed: themeOf(looks?.feed).colors.mark,
    diaper: themeOf(looks?.diaper).colors.mark,
  };
  const xOf = (day: Day, wall: number) => (width * (wall - day * DAY - dayStartHour * HOUR)) / DAY;

  const row = touch
    ? rows[Math.min(rows.length - 1, Math.max(0, Math.floor(touch.y / rowHeight)))]
    : rows.find(({ marks }) => marks.length > 0);
  const distance = ({ activity, from, to }: RhythmMark) => {
    const x = touch?.x ?? width;
    const outside = row ? Math.max(xOf(row.day, from) - x, x - xOf(row.day, to), 0) : 0;
    // A band is easy to hit, so a tick or dot close to the finger wins over it.
    return outside + (SHAPES[activity] === "block" ? 4 : 0);
  };
  const [chosen] = [...(row?.marks ?? [])].sort((a, b) => distance(a) - distance(b));

  function dayLabel(day: Day, at: number): string {
    if (rows.length <= 7) return format.weekday(day);
    return rows.length <= 14 || at % 3 === 0 ? format.shortDate(day) : "";
  }

  function outlineOf(mark: RhythmMark, day: Day, at: number): string {
    const [x, top] = [xOf(day, mark.from), at * rowHeight];
    if (mark.activity === "diaper") return disc(x, top + band + 3 + dot, dot);
    const length = Math.max(3, xOf(day, mark.to) - x);
    return roundedBox(Math.min(x, width - length), top + 2, length, band, Math.min(3, length / 2));
  }
  const pathOf = (isDrawn: (mark: RhythmMark) => boolean) =>
    rows
      .flatMap(({ day, marks }, at) =>
        marks.filter(isDrawn).map((mark) => outlineOf(mark, day, at)),
      )
      .join("");
  const height = rows.length * rowHeight;
  const hourLines = HOURS.map((hours) => `M${0.5 + ((width - 1) * hours) / 24} 0v${height}`);
  const tracks = rows.map((_, at) => roundedBox(0, at * rowHeight + 2, width, band, 3));

  return (
    <View style={styles.chart}>
      {row && (
        <Readout
          label={`${format.weekday(row.day)} ${format.shortDate(row.day)}`}
          value={chosen ? words.mark(chosen) : t("chart.nothing")}
        />
      )}
      <View accessible role="img" aria-label={t("chart.name", { title })}>
        <View aria-hidden onLayout={onLayout} style={styles.plot}>
          {HOURS.map((hours) => (
            <Text
              key={hours}
              {...AXIS_TEXT}
              center
              style={[styles.hour, { left: (width * hours) / 24 - HOUR_WIDTH / 2 }]}
            >
              {format.hour((dayStartHour + hours) % 24)}
            </Text>
          ))}
          {rows.map(({ day }, at) => (
            <Text
              key={day}
              {...AXIS_TEXT}
              tone={day === row?.day ? "normal" : "muted"}
              style={[styles.day, { top: at * rowHeight + band / 2 - 6 }]}
            >
              {dayLabel(day, at)}
            </Text>
          ))}
          <Svg width={width} height={height}>
            <Path d={hourLines.join("")} stroke={colors.outlineVariant} />
            <Path d={tracks.join("")} fill={colors.surfaceVariant} fillOpacity={0.7} />
            {ACTIVITIES.map((activity) => (
              <Path
                key={activity}
                d={pathOf((mark) => mark.activity === activity)}
                fill={palette[activity]}
              />
            ))}
            {chosen && (
              <Path
                d={pathOf((mark) => mark === chosen)}
                fill={palette[chosen.activity]}
                stroke={colors.onSurface}
                strokeWidth={1.5}
              />
            )}
          </Svg>
          <TouchArea onTouch={(x, y) => setTouch({ x, y })} />
        </View>
      </View>
      <Legend
        items={ACTIVITIES.map((activity) => ({
          label: t(`activities.${activity}`),
          color: palette[activity],
          shape: SHAPES[activity],
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  plot: { marginLeft: GUTTER, marginTop: 22, marginRight: SPACE.sm },
  hour: { position: "absolute", top: -20, width: HOUR_WIDTH },
  day: { position: "absolute", left: -GUTTER, width: GUTTER - 2 },
});
