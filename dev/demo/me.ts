import {
  atHour,
  type DemoData,
  type DemoEntry,
  type DemoInput,
  type KeyedValues,
  minutesAsSeconds,
} from "@/dev/demo/model";
import type { Day } from "@/utils/time";

/** By mood, from 1. */
const FEELINGS = [
  ["sad", "anxious"],
  ["stressed", "tired"],
  ["tired", "calm"],
  ["calm", "happy"],
  ["happy", "grateful"],
];
const IRON_HOURS = [8, 20];
const IRON_DOSE = { dose: 1, doseUnit: "tablets" };
const PAINKILLER_DOSE = { dose: 200, doseUnit: "mg" };

const SHORT_NIGHT_HOURS = 6.8;
const ACTIVITY_CHANCES = { friends: 0.3, family: 0.3, outdoors: 0.35, hobby: 0.25, alcohol: 0.15 };

/** Friends go with a better mood, and a short night with a headache. `slept` is in hours. */
function* oneDay(input: DemoInput, day: Day, slept: number): Generator<DemoEntry> {
  const { random, words, from, today } = input;
  const entry = (hour: number, values: KeyedValues): DemoEntry => ({
    at: atHour(day, hour + random.between(-0.3, 0.6)),
    values,
  });
  const progress = (day - from) / Math.max(1, today - from);
  const weekday = day % 7;

  const activities = Object.entries(ACTIVITY_CHANCES)
    .filter(([, chance]) => random.chance(chance))
    .map(([activity]) => activity);
  // Day 0 was a Thursday.
  if (weekday !== 2 && weekday !== 3) activities.unshift("work");
  const level = 3.2 + Math.sin(day / 9) * 0.4 + (activities.includes("friends") ? 1.1 : 0);
  const mood = Math.round(Math.min(5, Math.max(1, level + random.between(-1.1, 1.1))));
  for (const hour of [9, 19]) {
    if (hour < 12 && !random.chance(0.6)) continue;
    const feelings = [random.pick(FEELINGS[mood - 1] ?? [])];
    const note =
      mood === 5 && hour > 12 && random.chance(0.5) ? random.pick(words.goodDays) : undefined;
    const done = hour > 12 && activities.length > 0 && { activities };
    yield { ...entry(hour, { type: "mood", mood, feelings, ...done }), note };
  }

  // Today's are left, so that there is a dose to take.
  for (const hour of day < today ? IRON_HOURS : []) {
    if (random.chance(0.04)) continue;
    const dose = entry(hour, { type: "medication", medicine: words.iron, ...IRON_DOSE });
    yield { ...dose, skipped: random.chance(0.03) };
  }
  const isTired = slept < SHORT_NIGHT_HOURS;
  if (day === today - 1 || random.chance(isTired ? 0.5 : 0.03)) {
    yield entry(14, {
      type: "symptom",
      symptom: words.headache,
      severity: random.whole(2, 4),
      duration: minutesAsSeconds(30 * random.whole(2, 8)),
      triggers: [isTired && random.chance(0.6) ? "poorSleep" : random.pick(["stress", "screens"])],
      helped: [random.pick(["resting", "drinking", "freshAir"])],
    });
    yield entry(15, { type: "medication", medicine: words.painkiller, ...PAINKILLER_DOSE });
  }

  const workout = (activity: string, km: number, pace: number) => ({
    type: "workout",
    activity,
    distance: km,
    duration: minutesAsSeconds(km * pace),
  });
  if ((weekday === 0 || weekday === 5) && random.chance(0.85)) {
    yield entry(18, workout(words.run, random.between(4, 6) + progress * 2, 6.2 - progress / 2));
  }
  if (weekday === 2 && random.chance(0.6)) {
    yield entry(10, workout(words.ride, random.between(15, 32), 2.8));
  }
  if (weekday === 3 && random.chance(0.5)) {
    yield entry(9, { type: "workout", activity: words.yoga, duration: minutesAsSeconds(40) });
  }
  for (const [index, exercise] of weekday === 6 ? words.exercises.entries() : []) {
    const load = ([55, 40, 70][index] ?? 0) + Math.round(progress * 6) * 2.5;
    const sets = [
      { reps: 8, load: 20, warmup: true },
      ...[0, 1, 2].map(() => ({ reps: random.whole(5, 7), load })),
    ];
    for (const [place, set] of sets.entries()) {
      const at = atHour(day, 18 + (index * sets.length + place) / 20);
      yield { at, values: { type: "strength", exercise, ...set } };
    }
  }

  if (random.chance(0.95)) {
    const values = { duration: minutesAsSeconds(slept * 60), quality: Math.round(slept - 3.8) };
    yield {
      at: atHour(day, random.between(6.5, 7.2) - slept),
      values: { type: "sleep", ...values },
    };
  }
  if (day % 3 === 0) {
    yield entry(7.8, { type: "weight", weight: 74.5 - progress * 2.4 + random.between(-0.4, 0.4) });
  }
  for (const hour of day % 4 === 0 ? [8.5, 21] : []) {
    const systolic = random.whole(114, 126) + (hour < 12 ? 5 : 0);
    const diastolic = random.whole(72, 84);
    yield entry(hour, { type: "bloodPressure", systolic, diastolic, pulse: random.whole(58, 74) });
  }
  for (const hour of [8, 11, 13, 16, 19]) {
    if (!random.chance(0.85)) continue;
    yield entry(hour, { type: "water", water: random.pick([250, 330, 500]) });
  }
}

export const meDemo: DemoData = {
  days: 120,
  entriesPerDay: 9,
  *entries(input) {
    for (let day = input.from; day <= input.today; day++)
      yield* oneDay(input, day, input.random.between(6.2, 8.4));
  },
  goals: [
    { type: "atLeast", per: "day", kind: "water", fields: ["water"], amount: 1500 },
    { type: "atLeast", per: "week", kind: "workout", fields: [], amount: 3 },
  ],
  schedules: (words) => [
    {
      match: { type: ["medication"], medicine: [words.iron] },
      values: IRON_DOSE,
      rule: { type: "daily", times: IRON_HOURS.map((hour) => hour * 60) },
      supply: { amount: 46, perDose: 1, refillAt: 14 },
    },
    {
      match: { type: ["medication"], medicine: [words.painkiller] },
      values: PAINKILLER_DOSE,
      rule: { type: "asNeeded", minHours: 6, maxPerDay: 3 },
    },
  ],
};
