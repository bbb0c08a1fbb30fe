import type { Logged } from "@/db/insights";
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
import { type Finish, kindLabel, type Scope } from "@/services/insights/scope";
import { plotOf, shownNumber } from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import { fieldByKey } from "@/services/trackers/fields";
import { clockHour } from "@/utils/time";

const PARTS_OF_DAY = {
  morning: (hour: number) => hour >= 4 && hour < 12,
  evening: (hour: number) => hour >= 17 || hour < 4,
};

export function pressureSection(scope: Scope): Finish {
  const { tracker, period } = scope;
  const fields = present(["systolic", "diastolic"].map((key) => fieldByKey(tracker.fields, key)));
  function gather(isCounted: (hour: number) => boolean) {
    const tallies = fields.map((field) => ({ field, tally: new Tally() }));
    const readings = { tallies, count: 0, latest: null as Logged | null };
    scope.onEach("bloodPressure", (entry) => {
      if (!isCounted(clockHour(entry))) return;
      readings.count++;
      readings.latest = entry;
      for (const { field, tally } of tallies) tally.add(entry.day, shownNumber(entry, field));
    });
    return readings;
  }
  const all = gather(() => true);
  const parts = { morning: gather(PARTS_OF_DAY.morning), evening: gather(PARTS_OF_DAY.evening) };

  return () => {
    const { count, latest } = all;
    const series = all.tallies.map(({ field, tally }) => ({
      label: field.label,
      data: tally.data,
    }));
    const measure = fields[0] ? measureOf(fields[0]) : COUNT;
    const chart = plotOf(period, { type: "line", fold: "mean", measure, series });
    const pair = (values: (number | null | undefined)[]) => {
      const [systolic, diastolic] = values.map((value) =>
        maybeAmount({ ...COUNT, digits: 0 }, value ?? null),
      );
      return systolic && diastolic ? say("pressure", { systolic, diastolic }) : null;
    };
    const averageOf = ({ tallies }: typeof all) => pair(tallies.map(({ tally }) => tally.mean));
    const averageIn = (part: keyof typeof parts) => {
      const value = averageOf(parts[part]);
      const note = sayCount("meFigures:pressure.readings", parts[part].count);
      return value && { id: part, label: say(`meFigures:pressure.${part}`), value, note };
    };
    const byPart = count > 1 ? present([averageIn("morning"), averageIn("evening")]) : [];
    const figures = known([
      figure("latest", latest && pair(fields.map((field) => shownNumber(latest, field)))),
      count > 1 && figure("average", averageOf(all)),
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
          sayCount(`notes.readings.${period.step}`, count),
          byPart.length > 0 && say("meFigures:pressure.note"),
        ),
      }
    );
  };
}
