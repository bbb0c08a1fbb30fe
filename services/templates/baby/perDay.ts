import type { Measure } from "@/services/insights/model";
import { averageNote } from "@/services/insights/notes";
import type { Period } from "@/services/insights/periods";
import { figure, maybeAmount, present } from "@/services/insights/phrases";
import { dailyAverages, plotOf, type Series } from "@/services/insights/series";
import { sum } from "@/utils/numbers";

/** Stacked bars of a day's total or, over longer steps, of the average day. */
export function perDay(period: Period, measure: Measure, series: Series[]) {
  const all = series.map(({ data }) => data);
  const averages = dailyAverages(all, period.today);
  const logged = present(averages);
  return {
    averages: averages.map((average) => maybeAmount(measure, average)),
    overall: figure("average", maybeAmount(measure, logged.length > 0 ? sum(logged) : null)),
    chart: plotOf(period, { type: "bars", fold: "perDay", measure, series }),
    note: averageNote(all, period.today),
  };
}
