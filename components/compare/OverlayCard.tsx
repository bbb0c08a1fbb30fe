import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Bars } from "@/components/charts/Bars";
import { FigureRows } from "@/components/charts/FigureRows";
import { Lines } from "@/components/charts/Lines";
import { PlotChart, useValueLabels } from "@/components/charts/PlotChart";
import { AXIS_TEXT, Legend } from "@/components/charts/parts";
import { useChartWords } from "@/components/charts/useChartWords";
import { useSeriesColors } from "@/components/charts/useSeriesColors";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACE, useAppTheme } from "@/components/ui/theme";
import { useFormat } from "@/hooks/useFormat";
import { useWording } from "@/hooks/useWording";
import type { DailyFigure } from "@/services/compare/dailyFigures";
import type { History } from "@/services/compare/history";
import { overlayOf } from "@/services/compare/overlay";
import { valueAxis } from "@/services/insights/axes";
import type { Plot } from "@/services/insights/model";

/** The first two series colours are shades of one hue, too alike for two lines that cross. */
const SECOND_COLOR = 2;

function TwoAxes({ plots, title }: { plots: [Plot, Plot]; title: string }) {
  const [first, second] = plots;
  const word = useWording();
  const words = useChartWords();
  const colors = [useAppTheme().colors.mark, useSeriesColors()(SECOND_COLOR)];
  const axis = valueAxis(second);
  const { labels, gutter } = useValueLabels(second, axis);
  const Marks = second.type === "bars" ? Bars : Lines;
  const marks = (frame: { width: number; height: number; chosen: number }) => (
    <>
      <View style={[StyleSheet.absoluteFill, second.type === "bars" ? styles.faint : styles.front]}>
        <Marks {...frame} plot={second} axis={axis} colors={colors.slice(1)} />
      </View>
      <Text {...AXIS_TEXT} style={[styles.unit, { right: -gutter }]}>
        {words.unit(second, axis)}
      </Text>
      {labels.map(({ text }, at) => (
        <Text
          key={text}
          {...AXIS_TEXT}
          style={[
            styles.tick,
            { right: -gutter, width: gutter, top: frame.height * (1 - at / (labels.length - 1)) },
          ]}
        >
          {text}
        </Text>
      ))}
    </>
  );
  const legend = (chosen: number) => (
    <Legend
      items={plots.map((plot, at) => ({
        label: word(plot.series),
        color: colors[at] ?? "",
        value: words.value(plot, plot.points[chosen]?.values[0]),
      }))}
    />
  );
  return (
    <View style={{ paddingRight: gutter }}>
      <PlotChart plot={first} title={title} extra={{ marks, legend }} />
    </View>
  );
}

interface Props {
  history: History;
  figures: [DailyFigure, DailyFigure];
}

/** Two figures on one chart, each on its own axis, or the same values as a list. */
export function OverlayCard({ history, figures }: Props) {
  const { t } = useTranslation(["compare", "insights"]);
  const word = useWording();
  const words = useChartWords();
  const [asList, setAsList] = useState(false);
  const plots = overlayOf(history, figures, useFormat().firstWeekday);
  if (!plots) return <Text tone="muted">{t("overlayNeeds")}</Text>;
  const [{ points, step }] = plots;
  const title = t("overlayTitle", {
    first: word(figures[0].label),
    second: word(figures[1].label),
  });
  const rows = () =>
    points.map((point, at) => ({
      id: String(point.from),
      label: words.span(point, step),
      value: plots.map((plot) => words.value(plot, plot.points[at]?.values[0])),
    }));
  return (
    <Card title={title}>
      {asList ? <FigureRows rows={rows().reverse()} /> : <TwoAxes plots={plots} title={title} />}
      <Text variant="caption" tone="muted">
        {t(step === "day" ? "overlayNote.day" : "overlayNote.week")}
      </Text>
      <Button
        mode="text"
        label={t(asList ? "asChart" : "asList")}
        onPress={() => setAsList(!asList)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  faint: { opacity: 0.55 },
  front: { zIndex: 1, pointerEvents: "none" },
  unit: { position: "absolute", top: -26 },
  tick: { position: "absolute", marginTop: -SPACE.sm, paddingLeft: 6 },
});
