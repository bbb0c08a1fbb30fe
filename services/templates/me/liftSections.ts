import type { Field } from "@/constants/model";
import type { Figure, Section } from "@/services/insights/model";
import type { Period } from "@/services/insights/periods";
import { spanAround } from "@/services/insights/periods";
import {
  amountOf,
  COUNT,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import type { Scope } from "@/services/insights/scope";
import { groupBy, lineThrough, plotOf } from "@/services/insights/series";
import { bestOf, isWorkSet, type Lift, liftsOf, oneRepMax } from "@/services/templates/me/lifts";
import { fieldByKey } from "@/services/trackers/fields";
import { sum } from "@/utils/numbers";

const MOST_EXERCISES = 20;

/** Of equal loads, the one with the most reps. */
const heaviestOf = (lifts: Lift[]) =>
  lifts.reduce((top, lift) =>
    (Number(lift.load) - Number(top.load) || Number(lift.reps) - Number(top.reps)) > 0 ? lift : top,
  );

function heaviestFigure(lifts: Lift[], load: Field): Figure {
  const best = heaviestOf(lifts);
  const note = present([
    best.reps !== null && sayCount("reps", best.reps),
    { day: best.entry.day },
  ]);
  const value = maybeAmount(measureOf(load), best.load);
  return { id: best.exercise, label: best.name, value, note };
}

function bestLoadsSection(exercises: Lift[][], load: Field): Section | null {
  const rows = exercises
    .map((lifts) => heaviestFigure(lifts, load))
    .filter(({ value }) => value !== null)
    .sort((a, b) => a.id.localeCompare(b.id));
  if (rows.length === 0) return null;
  return {
    id: "bestLoads",
    topic: "exercise",
    title: say("sections.bestLoads"),
    figures: [],
    chart: { type: "list", rows },
    note: sentences(say("notes.bestLoads"), say("meFigures:lift.noWarmups")),
  };
}

/** What an exercise's chart follows: the first of these that its sets have. */
const PROGRESS = [
  { name: "oneRepMax", note: "estimateNote", read: oneRepMax },
  { name: "heaviest", note: "loadNote", read: ({ load }: Lift) => load },
  { name: "mostReps", note: "repsNote", read: ({ reps }: Lift) => reps },
] as const;

function exerciseSection(period: Period, lifts: Lift[], load: Field): Section | null {
  const progress = PROGRESS.find(({ read }) => bestOf(lifts, read) !== null);
  if (!progress) return null;
  const { name, note, read } = progress;
  const measure = name === "mostReps" ? COUNT : measureOf(load);
  const label = say(`meFigures:lift.${name}`);
  const bestPer = (step: Period["step"]) =>
    [...groupBy(lifts, ({ entry }) => spanAround(entry.day, step, period.weekStart).from)].flatMap(
      ([start, group]) => {
        const value = bestOf(group, read);
        return value === null ? [] : [{ day: Math.max(start, period.from), value }];
      },
    );
  const sessions = new Set(lifts.map(({ entry }) => entry.day)).size;
  const lifted = sum(lifts.map((lift) => Number(lift.load) * Number(lift.reps) * lift.sets));
  const heaviest = heaviestFigure(lifts, load);
  return {
    id: `lift.${heaviest.id}`,
    topic: "exercise",
    title: lifts.at(-1)?.name ?? "",
    figures: known([
      name !== "heaviest" && {
        id: name,
        label,
        value: maybeAmount(measure, bestOf(lifts, read)),
      },
      name !== "mostReps" && { ...heaviest, id: "heaviest", label: say("meFigures:lift.heaviest") },
      {
        id: "sessions",
        label: say("meFigures:lift.sessions"),
        value: amountOf(COUNT, sessions),
        note: sayCount("meFigures:lift.sets", sum(lifts.map(({ sets }) => sets))),
      },
      lifted > 0 && {
        id: "lifted",
        label: say("meFigures:lift.volume"),
        value: amountOf(measure, lifted),
      },
    ]),
    chart:
      lineThrough(period, measure, label, bestPer("day")) ??
      plotOf(period, {
        type: "line",
        fold: "mean",
        measure,
        series: [{ label, data: bestPer(period.step) }],
      }),
    note: sentences(say(`meFigures:lift.${note}`), say("meFigures:lift.noWarmups")),
  };
}

/** The best loads, then a card for each exercise, the most often logged first. */
export function liftSections({ tracker, period, entries }: Scope): Section[] {
  const load = fieldByKey(tracker.fields, "load");
  if (!load) return [];
  const lifts = liftsOf(tracker, entries).filter(isWorkSet);
  const exercises = [...groupBy(lifts, ({ exercise }) => exercise).values()].sort(
    (a, b) => b.length - a.length,
  );
  const charted = fieldByKey(tracker.fields, "reps") ? exercises.slice(0, MOST_EXERCISES) : [];
  const cards = present(charted.map((own) => exerciseSection(period, own, load)));
  const last = cards.at(-1);
  if (last && exercises.length > MOST_EXERCISES) {
    const more = sayCount("meFigures:lift.more", exercises.length - MOST_EXERCISES);
    last.note = sentences(last.note, more);
  }
  return present([bestLoadsSection(exercises, load), ...cards]);
}
