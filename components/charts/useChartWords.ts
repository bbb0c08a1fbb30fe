import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";
import { useWording } from "@/hooks/useWording";
import type { Plot, Point, RhythmMark, Span, Step } from "@/services/insights/model";
import { amountOf } from "@/services/insights/phrases";
import { sum } from "@/utils/numbers";
import { dayToIso } from "@/utils/time";

const yearOf = (day: number) => dayToIso(day).slice(0, 4);

/** The words that a chart and its list share. */
export function useChartWords() {
  const { t } = useTranslation("insights");
  const format = useFormat();
  const word = useWording();

  const days = ({ from, to }: Span) =>
    `${yearOf(from) === yearOf(to) ? format.shortDate(from) : format.date(from)} – ${format.date(to)}`;

  return {
    days,
    span(span: Span, step: Step): string {
      if (step === "day") return `${format.weekday(span.from)} ${format.date(span.from)}`;
      if (step === "week") return `${format.shortDate(span.from)} – ${format.shortDate(span.to)}`;
      return step === "month" ? format.month(span.from) : yearOf(span.from);
    },
    tick({ from }: Span, step: Step, plot: Span): string {
      const length = plot.to - plot.from + 1;
      if (step === "year") return yearOf(from);
      if (step !== "month") return length <= 7 ? format.weekday(from) : format.shortDate(from);
      return length > 366
        ? `${format.shortMonth(from)} ’${yearOf(from).slice(2)}`
        : format.shortMonth(from);
    },
    value: ({ measure }: Plot, value: number | null | undefined): string =>
      typeof value === "number" ? word(amountOf(measure, value)) : t("unknown"),
    /** Stacked bars add up; lines do not. */
    point({ type, measure }: Plot, { values }: Point): string {
      const logged = values.filter((value) => value !== null);
      if (logged.length === 0) return t("chart.nothing");
      if (type === "bars") return word(amountOf(measure, sum(logged)));
      // The unit comes once, at the end: 120 / 80 mmHg.
      const unitAt = (at: number) => (at === logged.length - 1 ? measure.unit : null);
      return logged.map((value, at) => word({ ...measure, unit: unitAt(at), value })).join(" / ");
    },
    mark({ activity, from, to }: RhythmMark): string {
      const [start, end] = [word({ wallClock: from }), word({ wallClock: to })];
      return `${t(`activities.${activity}`)} ${start === end ? start : `${start} – ${end}`}`;
    },
  };
}
