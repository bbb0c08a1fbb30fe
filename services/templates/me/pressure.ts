import type { Logged } from "@/db/insights";
import type { Section } from "@/services/insights/model";
import {
  COUNT,
  figure,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import { kindLabel, type Scope } from "@/services/insights/scope";
import { dataOf, meanOf, ofKind, plotOf, totalOf } from "@/services/insights/series";
import { fieldByKey } from "@/services/trackers/fields";
import { wallClock } from "@/utils/time";

const PARTS_OF_DAY = {
  morning: (hour: number) => hour >= 4 && hour < 12,
  evening: (hour: number) => hour >= 17 || hour < 4,
};

const hourOf = (entry: Logged) => new Date(wallClock(entry)).getUTCHours();

export function pressureSection({ tracker, period, entries }: Scope): Section | null {
  const readings = ofKind(entries, "bloodPressure");
  const fields = present(["systolic", "diastolic"].map((key) => fieldByKey(tracker.fields, key)));
  const series = fields.map((field) => ({ label: field.label, data: dataOf(readings, field) }));
  const measure = fields[0] ? measureOf(fields[0]) : COUNT;
  const chart = plotOf(period, { type: "line", fold: "mean", measure, series });
  const pair = (values: (number | null | undefined)[]) => {
    const [systolic, diastolic] = values.map((value) =>
      maybeAmount({ ...COUNT, digits: 0 }, value ?? null),
    );
    return systolic && diastolic ? say("pressure", { systolic, diastolic }) : null;
  };
  const averageIn = (part: keyof typeof PARTS_OF_DAY) => {
    const own = readings.filter((entry) => PARTS_OF_DAY[part](hourOf(entry)));
    const value = pair(fields.map((field) => meanOf(dataOf(own, field))));
    const note = sayCount("meFigures:pressure.readings", own.length);
    return value && { id: part, label: say(`meFigures:pressure.${part}`), value, note };
  };
  const byPart = readings.length > 1 ? present([averageIn("morning"), averageIn("evening")]) : [];
  const figures = known([
    figure("latest", pair(fields.map((field) => totalOf(dataOf(readings.slice(-1), field))))),
    readings.length > 1 && figure("average", pair(series.map(({ data }) => meanOf(data)))),
    ...byPart,
  ]);
  return (
    chart && {
      id: "bloodPressure",
      topic: "health",
      title: kindLabel(tracker, "bloodPressure"),
      figures,
      chart,
      note: sentences(
        sayCount(`notes.readings.${period.step}`, readings.length),
        byPart.length > 0 && say("meFigures:pressure.note"),
      ),
    }
  );
}
