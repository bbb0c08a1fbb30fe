import type { TFunction } from "i18next";
import type { ValueAxis } from "@/services/insights/axes";
import type { LabelledSpan, Plot, Point, RhythmMark, Span, Step } from "@/services/insights/model";
import { amountOf } from "@/services/insights/phrases";
import { createWording } from "@/services/insights/wording";
import type { Format } from "@/utils/format";
import { sum } from "@/utils/numbers";
import { dayToIso } from "@/utils/time";

const yearOf = (day: number) => dayToIso(day).slice(0, 4);

/** The words that a chart, its list and a report share. */
export function createChartWords(t: TFunction<"insights">, format: Format) {
  const word = createWording(t, format);

  const days = ({ from, to }: Span) =>
    `${yearOf(from) === yearOf(to) ? format.shortDate(from) : format.date(from)} – ${format.date(to)}`;

  return {
    days,
    span(span: LabelledSpan, step: Step): string {
      if (span.label) return word([{ day: span.from }, span.label]);
      if (step === "day") return `${format.weekday(span.from)} ${format.date(span.from)}`;
      if (step === "week") return `${format.shortDate(span.from)} – ${format.shortDate(span.to)}`;
      return step === "month" ? format.month(span.from) : yearOf(span.from);
    },
    tick({ from, label }: LabelledSpan, step: Step, plot: Span): string {
      if (label) return word(label);
      const length = plot.to - plot.from + 1;
      if (step === "year") return yearOf(from);
      if (step !== "month") return length <= 7 ? format.weekday(from) : format.shortDate(from);
      return length > 366
        ? `${format.shortMonth(from)} ’${yearOf(from).slice(2)}`
        : format.shortMonth(from);
    },
    /** What the numbers on the value axis count. */
    unit({ measure }: Plot, { factor }: ValueAxis): string {
      if (measure.kind !== "duration") return [measure.unit, measure.per].filter(Boolean).join("/");
      return t(factor === 3600 ? "duration.hours" : "duration.minutes", { ns: "common" });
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
