import type { Field } from "@/constants/model";
import { type Logged, listLogged } from "@/db/insights";
import { keptWhenEmpty, readingsContent } from "@/services/insights/fieldSections";
import type { Figure, Section } from "@/services/insights/model";
import { emptyNote, sharesNote } from "@/services/insights/notes";
import { isWithin, type Period, spanAround } from "@/services/insights/periods";
import {
  amountOf,
  COUNT,
  figure,
  known,
  maybeAmount,
  measureOf,
  moodWord,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import { LOOK_BACK } from "@/services/insights/recent";
import { kindLabel, type Scope, stepByStep } from "@/services/insights/scope";
import {
  dataOf,
  groupBy,
  meanOf,
  ofKind,
  plotOf,
  sharesOf,
  storedNumber,
  totalOf,
} from "@/services/insights/series";
import { sleepEnd } from "@/services/templates/baby/sleep";
import { symptomSections } from "@/services/templates/me/symptoms";
import type { TemplateInsights } from "@/services/templates/template";
import { fieldByKey, ratingSteps } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";
import { dayOf } from "@/utils/time";

const FEWEST_WEEKS = 8;

function moodSections({ period, entries }: Scope, mood: Field): Section[] {
  const data = dataOf(ofKind(entries, "mood"), mood);
  const { figures, chart, note } = readingsContent(period, mood, data);
  const byStep = groupBy(data, ({ value }) => value);
  const parts = ratingSteps(mood)
    .reverse()
    .map((step) => ({
      label: moodWord(mood, step) ?? amountOf(measureOf(mood), step),
      value: byStep.get(step)?.length ?? 0,
    }));
  const shares = sharesOf(COUNT, parts, { keepOrder: true });
  return present<Section>([
    keptWhenEmpty({
      id: "mood",
      topic: "mood",
      title: say("sections.mood"),
      figures: figures.slice(0, 2).reverse(),
      chart,
      note,
    }),
    shares && {
      id: "moods",
      topic: "mood",
      title: say("sections.moods"),
      figures: [],
      chart: shares,
      note: sharesNote(data.length, mood.label),
    },
  ]);
}

/** Training is planned by the week, so a range of days widens to whole weeks. */
function inWeeks(period: Period): Period {
  if (period.step !== "day") return period;
  const lastWeek = spanAround(period.to, "week", period.weekStart);
  const from = Math.min(
    spanAround(period.from, "week", period.weekStart).from,
    lastWeek.from - 7 * (FEWEST_WEEKS - 1),
  );
  return {
    ...period,
    step: "week",
    from,
    to: Math.max(period.to, Math.min(lastWeek.to, period.today)),
  };
}

async function workoutSections({ session, tracker, period }: Scope): Promise<Section[]> {
  const weeks = inWeeks(period);
  const workouts = await listLogged(session, tracker, { kind: "workout", days: weeks });
  const count = workouts.filter(({ day }) => isWithin(period, day)).length;
  const charted = [
    ["workoutTime", fieldByKey(tracker.fields, "duration")],
    ["workoutDistance", fieldByKey(tracker.fields, "distance")],
  ] as const;
  return charted.flatMap(([id, field]) => {
    const data = dataOf(workouts, field);
    if (!field || data.length === 0) return [];
    const inRange = data.filter(({ day }) => isWithin(period, day));
    const [measure, title] = [measureOf(field), say(`sections.${id}`)];
    return {
      id,
      topic: "exercise",
      title,
      figures: known([
        figure("total", maybeAmount(measure, totalOf(inRange))),
        figure("workouts", amountOf(COUNT, count)),
      ]),
      chart: plotOf(weeks, {
        type: "bars",
        fold: "total",
        measure,
        series: [{ label: title, data }],
      }),
      note: sentences(
        say("notes.workouts"),
        emptyNote(field, count, inRange.length),
        weeks !== period && say("notes.wholeWeeks"),
      ),
    };
  });
}

/** The heaviest load of each exercise; of equal loads, the one with the most reps. */
function bestLoadsSection({ tracker, entries }: Scope): Section | null {
  const [exercise, load, reps] = ["exercise", "load", "reps"].map((key) =>
    fieldByKey(tracker.fields, key),
  );
  if (!exercise || !load) return null;
  const nameOf = ({ values }: Logged) => String(values[exercise.id] ?? "");
  const lifts = ofKind(entries, "strength").filter(
    (entry) => nameOf(entry) && storedNumber(entry, load) !== null,
  );
  const compare = (a: Logged, b: Logged, field?: Field) =>
    Number(storedNumber(a, field)) - Number(storedNumber(b, field));
  const rows = [...groupBy(lifts, (entry) => foldText(nameOf(entry)))].map(([id, sets]): Figure => {
    const best = sets.reduce((top, set) =>
      (compare(set, top, load) || compare(set, top, reps)) > 0 ? set : top,
    );
    const value = maybeAmount(measureOf(load), totalOf(dataOf([best], load)));
    const count = storedNumber(best, reps);
    const note = present([count !== null && sayCount("reps", count), { day: best.day }]);
    return { id, label: nameOf(best), value, note };
  });
  if (rows.length === 0) return null;
  rows.sort((a, b) => a.id.localeCompare(b.id));
  return {
    id: "bestLoads",
    topic: "exercise",
    title: say("sections.bestLoads"),
    figures: [],
    chart: { type: "list", rows },
    note: say("notes.bestLoads"),
  };
}

/** A night counts on the day of waking, whether it began before midnight or after. */
async function sleepSection({ session, tracker, period, entries }: Scope, duration: Field) {
  const query = { kind: "sleep", days: { to: period.from - 1 }, limit: LOOK_BACK };
  const sleeps = [
    ...(await listLogged(session, tracker, query)).reverse(),
    ...ofKind(entries, "sleep"),
  ];
  const woken = sleeps
    .map((sleep) => {
      const occurredAt = sleepEnd(sleep, duration) ?? sleep.occurredAt;
      // One logged on waking, with the time left at now, seems to end in the future.
      const day = dayOf({ ...sleep, occurredAt }, tracker.dayStartHour);
      return { ...sleep, day: Math.max(sleep.day, Math.min(day, period.today)) };
    })
    .filter(({ day }) => isWithin(period, day));
  const days = [...groupBy(dataOf(woken, duration), ({ day }) => day)];
  const data = days.map(([day, parts]) => ({ day, value: Number(totalOf(parts)) }));
  if (data.length === 0) return null;
  const title = kindLabel(tracker, "sleep");
  const content = readingsContent(period, { ...duration, label: title }, data);
  return {
    id: "sleep",
    topic: "sleep",
    title,
    ...content,
    note: sentences(say("notes.wakingDay"), sayCount("notes.sleptDays", data.length)),
  } as const;
}

function pressureSection({ tracker, period, entries }: Scope): Section | null {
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
  const figures = known([
    figure("latest", pair(fields.map((field) => totalOf(dataOf(readings.slice(-1), field))))),
    readings.length > 1 && figure("average", pair(series.map(({ data }) => meanOf(data)))),
  ]);
  return (
    chart && {
      id: "bloodPressure",
      topic: "health",
      title: kindLabel(tracker, "bloodPressure"),
      figures,
      chart,
      note: sayCount(`notes.readings.${period.step}`, readings.length),
    }
  );
}

async function meSections(scope: Scope): Promise<Section[]> {
  const [mood, duration] = ["mood", "duration"].map((key) => fieldByKey(scope.tracker.fields, key));
  return stepByStep(scope, [
    () => mood && moodSections(scope, mood),
    () => workoutSections(scope),
    () => bestLoadsSection(scope),
    () => duration && sleepSection(scope, duration),
    () => symptomSections(scope),
    () => pressureSection(scope),
  ]);
}

export const meInsights: TemplateInsights = {
  topics: ["mood", "health", "exercise", "sleep", "overview"],
  firstRange: "month",
  topicOfKind: {
    mood: "mood",
    workout: "exercise",
    strength: "exercise",
    sleep: "sleep",
    medication: "health",
    symptom: "health",
    weight: "health",
    water: "health",
    bloodPressure: "health",
  },
  replaces: [
    "mood.mood",
    "workout.duration",
    "workout.distance",
    "sleep.duration",
    "bloodPressure.systolic",
    "bloodPressure.diastolic",
    // These mean nothing across different exercises, symptoms or medicines.
    "symptom.severity",
    "strength.reps",
    "strength.load",
    "medication.dose",
    "medication.doseUnit",
  ],
  sections: meSections,
};
