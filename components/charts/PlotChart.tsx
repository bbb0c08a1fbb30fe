import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bars } from "@/components/charts/Bars";
import { Lines } from "@/components/charts/Lines";
import { AXIS_TEXT, Legend, Readout, TouchArea } from "@/components/charts/parts";
import { useChartWords } from "@/components/charts/useChartWords";
import { usePlotWidth } from "@/components/charts/usePlotWidth";
import { useLookTheme, useSeriesColors } from "@/components/charts/useSeriesColors";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACE, useAppTheme } from "@/components/ui/theme";
import { useFormat } from "@/hooks/useFormat";
import { useWording } from "@/hooks/useWording";
import { placeOf, timeAxis, type ValueAxis, valueAxis } from "@/services/insights/axes";
import type { Plot } from "@/services/insights/model";

const HEIGHT = 150;
const LINE = 16;
const ICON = 20;
const LETTER_WIDTH = 7.5;
const TICK_WIDTH = 72;

export function useValueLabels({ icons }: Plot, { ticks }: ValueAxis) {
  const format = useFormat();
  const labels = ticks.map((tick) => ({ text: format.number(tick, 6), icon: icons?.[tick] }));
  const widths = labels.map(({ text, icon }) => (icon ? ICON : text.length * LETTER_WIDTH));
  return { labels, gutter: Math.max(...widths) + SPACE.sm };
}

interface Props {
  plot: Plot;
  title: string;
  /** More marks in the plot's frame, and a legend for the point that is chosen. */
  extra?: {
    marks(frame: { width: number; height: number; chosen: number }): ReactNode;
    legend(chosen: number): ReactNode;
  };
}

/** Bars or lines over time, with labelled axes and the value of the point last touched. */
export function PlotChart({ plot, title, extra }: Props) {
  const { t } = useTranslation("insights");
  const theme = useAppTheme();
  const colorAt = useSeriesColors();
  const themeOf = useLookTheme();
  const word = useWording();
  const words = useChartWords();
  const [touched, setTouched] = useState<number | null>(null);

  const { points, series } = plot;
  const axis = valueAxis(plot);
  const { labels, gutter } = useValueLabels(plot, axis);
  const [width, onLayout] = usePlotWidth(gutter + SPACE.xs);
  const unit = words.unit(plot, axis);
  const colors = series.map((_, at) => {
    const [look, place] = [plot.looks?.[at], plot.places?.[at]];
    return look || place === undefined ? themeOf(look).colors.mark : colorAt(place);
  });
  const isBars = plot.type === "bars";
  const Marks = isBars ? Bars : Lines;
  const places = points.map((point, at) =>
    isBars ? (at + 0.5) / points.length : placeOf(plot, point),
  );
  const nearest = (place: number) => {
    const distances = places.map((other) => Math.abs(other - place));
    return distances.lastIndexOf(Math.min(...distances));
  };
  const lastLogged = points
    .map(({ values }) => values.some((value) => value !== null))
    .lastIndexOf(true);
  const chosen = touched === null ? lastLogged : nearest(touched);
  const point = points[chosen];
  const isShort = (step: string) =>
    plot.to - plot.from < 7 || step === "year" || (step === "month" && plot.to - plot.from < 366);
  const time = timeAxis(plot, (step) => Math.floor(width / (isShort(step) ? 34 : 62)));
  const band = isBars ? width / points.length : 1;

  return (
    <View style={styles.chart}>
      {point && (
        <Readout
          label={word([
            words.span(point, plot.step),
            plot.isPerDay && plot.step !== "day" ? t("chart.averageDay") : "",
          ])}
          value={words.point(plot, point)}
        />
      )}
      <View accessible role="img" aria-label={t("chart.name", { title })}>
        {unit !== "" && <Text {...AXIS_TEXT}>{unit}</Text>}
        <View aria-hidden onLayout={onLayout} style={[styles.plot, { marginLeft: gutter }]}>
          <View
            style={[
              styles.band,
              { left: width * (places[chosen] ?? 0) - band / 2, width: band },
              { backgroundColor: isBars ? theme.colors.surfaceVariant : theme.colors.outline },
            ]}
          />
          {labels.map(({ text, icon }, at) => (
            <View
              key={axis.ticks[at]}
              style={[styles.rule, { top: HEIGHT * (1 - at / (labels.length - 1)) }]}
            >
              <View style={[styles.hairline, { backgroundColor: theme.colors.outlineVariant }]} />
              {icon ? (
                <View style={[styles.icon, { left: -gutter }]}>
                  <Icon name={icon} size={ICON} />
                </View>
              ) : (
                <Text {...AXIS_TEXT} style={[styles.value, { left: -gutter, width: gutter - 6 }]}>
                  {text}
                </Text>
              )}
            </View>
          ))}
          {extra?.marks({ width, height: HEIGHT, chosen })}
          <Marks {...{ plot, axis, width, colors, chosen }} height={HEIGHT} />
          {time.spans.map((span) => (
            <Text
              key={span.from}
              {...AXIS_TEXT}
              center
              style={[styles.tick, { left: width * placeOf(plot, span) - TICK_WIDTH / 2 }]}
            >
              {words.tick(span, time.step, plot)}
            </Text>
          ))}
          <TouchArea onTouch={(x) => setTouched(x / width)} />
        </View>
      </View>
      {plot.places && (
        <Legend
          items={series.map((label, at) => ({
            label: word(label),
            color: colors[at] ?? "",
            value: words.value(plot, point?.values[at]),
          }))}
        />
      )}
      {extra?.legend(chosen)}
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { gap: SPACE.sm },
  plot: { height: HEIGHT, marginTop: 10, marginBottom: LINE + SPACE.sm, marginRight: SPACE.xs },
  band: { position: "absolute", top: 0, bottom: 0 },
  rule: { position: "absolute", left: 0, right: 0 },
  hairline: { height: 1 },
  value: { position: "absolute", top: -LINE / 2, textAlign: "right" },
  icon: { position: "absolute", top: -ICON / 2 },
  tick: { position: "absolute", top: HEIGHT + 6, width: TICK_WIDTH },
});
