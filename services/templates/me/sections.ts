import type { Field } from "@/constants/model";
import { type Logged, listLogged, visitLogged } from "@/db/insights";
import { keptWhenEmpty, readingsContent } from "@/services/insights/fieldSections";
import { createGroups } from "@/services/insights/groups";
import type { Section } from "@/services/insights/model";
import { emptyNote, sharesNote } from "@/services/insights/notes";
import { fieldTally } from "@/services/insights/pass";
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
import { aboutKind, type Finish, kindLabel, type Scope } from "@/services/insights/scope";
import {
  dataWithin,
  plotOf,
  sharesOf,
  shownNumber,
  totalOf,
  weightOf,
} from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import { sleepEnd } from "@/services/templates/baby/sleep";
import { liftSections } from "@/services/templates/me/liftSections";
import { pressureSection } from "@/services/templates/me/pressure";
import { symptomSections } from "@/services/templates/me/symptoms";
import { inWeeks } from "@/services/templates/me/weeks";
import { weightSection } from "@/services/templates/me/weight";
import type { TemplateInsights } from "@/services/templates/template";
import { fieldByKey, ratingSteps } from "@/services/trackers/fields";
import { dayOf } from "@/utils/time";

function moodSections(scope: Scope, mood: Field): Finish {
  const moods = fieldTally(scope, "mood", mood);
  const byStep = createGroups((_step: number | null) => ({ count: 0 }));
  scope.onEach("mood", (entry) => byStep.of(shownNumber(entry, mood)).count++);
  return () => {
    const { figures, chart, note } = readingsContent(scope.period, mood, moods);
    const parts = ratingSteps(mood)
      .reverse()
      .map((step) => ({
        label: moodWord(mood, step) ?? amountOf(measureOf(mood), step),
        value: byStep.of(step).count,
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
        note: sharesNote(moods.count, mood.label),
      },
    ]);
  };
}

async function workoutSections(scope: Scope): Promise<Finish> {
  const { session, tracker, period } = scope;
  const weeks = inWeeks(period);
  const charted = [
    { id: "workoutTime", field: fieldByKey(tracker.fields, "duration"), tally: new Tally() },
    { id: "workoutDistance", field: fieldByKey(tracker.fields, "distance"), tally: new Tally() },
  ] as const;
  let count = 0;
  function add(workout: Logged) {
    if (isWithin(period, workout.day)) count++;
    for (const { field, tally } of charted) tally.add(workout.day, shownNumber(workout, field));
  }
  if (weeks === period) scope.onEach("workout", add);
  else
    await visitLogged(session, tracker, { kind: "workout", days: weeks, oldestFirst: true }, add);

  return () =>
    charted.flatMap(({ id, field, tally: { data } }) => {
      if (!field || data.length === 0) return [];
      const inRange = dataWithin(period, data);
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
          emptyNote(field, count, weightOf(inRange)),
          weeks !== period && say("notes.wholeWeeks"),
        ),
      };
    });
}

/** A night counts on the day of waking, whether it began before midnight or after. */
async function sleepSection(scope: Scope, duration: Field): Promise<Finish> {
  const { session, tracker, period } = scope;
  const slept = new Tally();
  function add(sleep: Logged) {
    const occurredAt = sleepEnd(sleep, duration) ?? sleep.occurredAt;
    const woke = dayOf({ occurredAt, utcOffset: sleep.utcOffset }, tracker.dayStartHour);
    // One logged on waking, with the time left at now, seems to end in the future.
    const day = Math.max(sleep.day, Math.min(woke, period.today));
    if (isWithin(period, day)) slept.add(day, shownNumber(sleep, duration));
  }
  const query = { kind: "sleep", days: { to: period.from - 1 }, limit: LOOK_BACK };
  scope.onEach("sleep", add, await listLogged(session, tracker, query));

  return () => {
    const days = new Tally();
    for (const { day, value } of slept.data) days.add(day, value);
    if (days.count === 0) return null;
    const title = kindLabel(tracker, "sleep");
    return {
      id: "sleep",
      topic: "sleep",
      title,
      ...readingsContent(period, { ...duration, label: title }, days),
      note: sentences(say("notes.wakingDay"), sayCount("notes.sleptDays", days.count)),
    };
  };
}

async function meSections(scope: Scope): Promise<Finish[]> {
  const [mood, duration, load, symptom, weight] = [
    "mood",
    "duration",
    "load",
    "symptom",
    "weight",
  ].map((key) => fieldByKey(scope.tracker.fields, key));
  const moods = mood ? [aboutKind(scope, "mood", moodSections(scope, mood))] : [];
  if (scope.only === "mood") return moods;
  const byKind = {
    workout: await workoutSections(scope),
    strength: load && liftSections(scope, load),
    sleep: duration && (await sleepSection(scope, duration)),
    symptom: symptom && (await symptomSections(scope, symptom)),
    weight: weight && weightSection(scope, weight),
    bloodPressure: pressureSection(scope),
  };
  return present([
    ...moods,
    ...Object.entries(byKind).map(([kind, finish]) => finish && aboutKind(scope, kind, finish)),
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
