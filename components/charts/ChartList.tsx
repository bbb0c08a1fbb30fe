import { FigureRows } from "@/components/charts/FigureRows";
import { useChartWords } from "@/components/charts/useChartWords";
import { useWording } from "@/hooks/useWording";
import type { Figure, Plot, Rhythm } from "@/services/insights/model";
import { say } from "@/services/insights/phrases";

/** A chart's text equivalent, newest first. */
export function ChartList({ chart }: { chart: Plot | Rhythm }) {
  const word = useWording();
  const words = useChartWords();
  if (chart.type === "rhythm") {
    const rows = chart.rows.map(
      ({ day, marks }): Figure => ({
        id: `${day}`,
        label: words.span({ from: day, to: day }, "day"),
        value: marks.length > 0 ? null : say("chart.nothing"),
        note: [...marks].sort((a, b) => a.from - b.from).map(words.mark),
      }),
    );
    return <FigureRows rows={rows} />;
  }
  const rows = chart.points.flatMap((point, index): Figure | [] => {
    if (point.values.every((value) => value === null)) return [];
    const parts = chart.series.flatMap((label, at) =>
      point.values[at] === null ? [] : `${word(label)} ${words.value(chart, point.values[at])}`,
    );
    const isAverage = chart.isPerDay && chart.step !== "day";
    return {
      id: `${index}`,
      label: words.span(point, chart.step),
      value: words.point(chart, point),
      note: [isAverage ? say("chart.averageDay") : "", ...(chart.places ? parts : [])],
    };
  });
  return <FigureRows rows={rows.reverse()} />;
}
