import {
  atHour,
  type DemoData,
  type DemoEntry,
  type DemoInput,
  type DemoSchedule,
  type KeyedValues,
  minutesAsSeconds,
} from "@/dev/demo/model";
import type { Random } from "@/dev/demo/random";
import { FEED_KINDS } from "@/services/templates/baby/fields";
import { DAY, type Day, MINUTE, momentAt, SECOND, wallClock } from "@/utils/time";

/** Ages in days. */
const FIRST_SOLIDS_AGE = 160;
const MILESTONE_AGES = [44, 88, 115, 150];
const VACCINE_AGES = [58, 114];
const BIRTH_WEIGHT = 3.1;
/** Hours from the start of yesterday, with the temperature then. */
const FEVER = [
  [14, 38.1],
  [18.5, 38.8],
  [22, 37.9],
  [27, 38.6],
  [31.5, 37.8],
  [36, 37.4],
] as const;

/** From 0 at birth towards 1, quickly at first. */
const maturity = (ageDays: number) => 1 - Math.exp(-ageDays / 200);

function isNight(instant: number): boolean {
  const share = (wallClock(momentAt(instant)) % DAY) / DAY;
  return share > 19 / 24 || share < 5.5 / 24;
}

function breastfeed(random: Random, startsLeft: boolean): KeyedValues {
  const [first, second] = startsLeft ? (["left", "right"] as const) : (["right", "left"] as const);
  const values = { type: "breastfeed", [first]: minutesAsSeconds(random.between(8, 15)) };
  if (random.chance(0.4)) return { ...values, lastSide: first };
  return { ...values, [second]: minutesAsSeconds(random.between(4, 9)), lastSide: second };
}

/** Feed, change, play and sleep, over and over. */
function* rounds({ random, words, from, today }: DemoInput): Generator<DemoEntry> {
  const birth = atHour(from, 0);
  const end = atHour(today + 1, 0);
  let at = birth;
  let lastSide = "right";
  const wait = (min: number, max: number) => {
    at += Math.round(random.between(min, max) * MINUTE);
  };
  while (at < end) {
    const grown = maturity((at - birth) / DAY);
    if (random.chance(0.25)) {
      const amount = Math.round(7 + grown * 14 + random.between(-2, 2)) * 10;
      const milk = random.chance(0.7) ? "breastMilk" : "formula";
      yield { at, values: { type: "bottle", amount, milk } };
    } else {
      const values = breastfeed(random, lastSide === "right");
      lastSide = String(values.lastSide);
      yield { at, values };
    }
    wait(25, 32);
    if (random.chance(0.9)) {
      const diaper = random.pick(["wet", "wet", "wet", "wet", "dirty", "dirty", "mixed"]);
      const diaperColor = random.pick(["yellow", "yellow", "yellow", "brown", "green"]);
      yield { at, values: { type: "diaper", diaper, ...(diaper !== "wet" && { diaperColor }) } };
    }
    wait(4, 12);
    if (!isNight(at)) {
      if (random.chance(0.25)) {
        yield { at, values: { type: "tummyTime", duration: random.whole(180, 720) } };
      }
      wait(25, 45 + grown * 70);
    }
    const minutes = isNight(at) ? random.between(140, 200) + grown * 170 : random.between(45, 105);
    const duration = minutesAsSeconds(minutes);
    const note = random.chance(0.03) ? random.pick(words.babyNotes) : undefined;
    yield { at, values: { type: "sleep", duration }, note };
    at += duration * SECOND;
    wait(3, 12);
  }
}

function* routine({ random, words, from, today }: DemoInput, day: Day): Generator<DemoEntry> {
  const age = day - from;
  const near = (hour: number) => atHour(day, hour + random.between(-0.3, 0.6));
  if (day === today || random.chance(0.95)) {
    const values = { type: "medicine", medicine: words.vitamin, dose: 1, doseUnit: "drops" };
    yield { at: near(9), values };
  }
  if (random.chance(0.9)) {
    const [leftAmount, rightAmount] = [random.whole(8, 14) * 10, random.whole(6, 11) * 10];
    const values = { leftAmount, rightAmount, duration: random.whole(720, 1200) };
    yield { at: near(10.5), values: { type: "pump", ...values } };
  }
  if ((today - day) % 30 === 5) {
    yield { at: near(20), values: { type: "milkStore", inStore: random.whole(9, 14) * 100 } };
  }
  const milestone = words.milestones[MILESTONE_AGES.indexOf(age)];
  if (milestone) yield { at: near(15), values: { type: "milestone", milestone } };
  const vaccine = words.vaccines[VACCINE_AGES.indexOf(age)];
  if (vaccine) yield { at: near(10), values: { type: "vaccination", vaccine } };
  if (age >= FIRST_SOLIDS_AGE) {
    // A new food every fourth day.
    const tried = words.foods.slice(0, 1 + (age - FIRST_SOLIDS_AGE) / 4);
    const food = random.chance(0.6) ? String(tried.at(-1)) : random.pick(tried);
    const reaction = [random.pick(["liked", "liked", "liked", "refused"])];
    yield { at: near(12), values: { type: "solids", food, reaction } };
  }
  if (age % 10 === 0) {
    const grown = maturity(age);
    const weight = BIRTH_WEIGHT + grown * random.between(7.3, 7.4);
    const values = { weight, length: 50 + grown * 29, head: 34.5 + grown * 13.5 };
    yield { at: near(11), values: { type: "growth", ...values } };
  }
  if (age % 30 > 27 && day < today - 1) {
    const temperature = random.between(36.8, 38.1);
    yield { at: near(17), values: { type: "temperature", temperature } };
  }
}

/** The demo ends with a fever, so that it shows readings and doses on one timeline. */
function* fever({ words, today }: DemoInput): Generator<DemoEntry> {
  for (const [hour, temperature] of FEVER) {
    yield { at: atHour(today - 1, hour), values: { type: "temperature", temperature } };
    if (temperature < 38.5) continue;
    const values = { type: "medicine", medicine: words.feverMedicine };
    yield { at: atHour(today - 1, hour + 0.2), values };
  }
}

export const babyDemo: DemoData = {
  // Long enough for the first solids.
  days: 178,
  entriesPerDay: 17,
  *entries(input) {
    yield* rounds(input);
    for (let day = input.from; day <= input.today; day++) yield* routine(input, day);
    yield* fever(input);
  },
  details: (birthDate) => ({ birthDate, dueDate: birthDate + 16, birthWeight: BIRTH_WEIGHT }),
  schedules: (words): DemoSchedule[] => [
    {
      label: words.feed,
      match: { type: FEED_KINDS },
      rule: { type: "interval", hours: 3 },
    },
    {
      match: { type: ["medicine"], medicine: [words.vitamin] },
      values: { dose: 1, doseUnit: "drops" },
      rule: { type: "daily", times: [9 * 60] },
    },
  ],
};
