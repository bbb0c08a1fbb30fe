import type { Field } from "@/constants/model";
import { listLogged } from "@/db/insights";
import { keptWhenEmpty, readingsContent } from "@/services/insights/fieldSections";
import type { Section } from "@/services/insights/model";
import { emptyNote, sharesNote } from "@/services/insights/notes";
import { isWithin } from "@/services/insights/periods";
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
import { kindLabel, kindLook, type Scope, stepByStep } from "@/services/insights/scope";
import { dataOf, groupBy, ofKind, plotOf, sharesOf, totalOf } from "@/services/insights/series";
import { sleepEnd } from "@/services/templates/baby/sleep";
import { liftSections } from "@/services/templates/me/liftSections";
import { pressureSection } from "@/services/templates/me/pressure";
import { symptomSections } from "@/services/templates/me/symptoms";
import { inWeeks } from "@/services/templates/me/weeks";
import { weightSection } from "@/services/templates/me/weight";
import type { TemplateInsights } from "@/services/templates/template";
import { fieldByKey, ratingSteps } from "@/services/trackers/fields";
import { dayOf } from "@/utils/time";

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

async function meSections(scope: Scope): Promise<Section[]> {
  const [mood, duration] = ["mood", "duration"].map((key) => fieldByKey(scope.tracker.fields, key));
  const byKind = {
    mood: () => mood && moodSections(scope, mood),
    workout: () => workoutSections(scope),
    strength: () => liftSections(scope),
    sleep: () => duration && sleepSection(scope, duration),
    symptom: () => symptomSections(scope),
    weight: () => weightSection(scope),
    bloodPressure: () => pressureSection(scope),
  };
  const steps = Object.entries(byKind).map(([kind, load]) => async () => {
    const look = kindLook(scope.tracker, kind);
    return [(await load()) ?? []].flat().map((section) => ({ ...section, look }));
  });
  return stepByStep(scope, steps);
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
    "weight.weight",
    "bloodPressure.systolic",
    "bloodPressure.diastolic",
    // These mean nothing across different exercises, symptoms or medicines.
    "symptom.severity",
    "symptom.duration",
    "symptom.triggers",
    "symptom.helped",
    "strength.warmup",
    "strength.reps",
    "strength.load",
    "medication.dose",
    "medication.doseUnit",
  ],
  sections: meSections,
};
