// An outcome on days with and without each factor. docs/guide/compare.md has the rules.
import { mean } from "simple-statistics";
import type { DailyFigure } from "@/services/compare/dailyFigures";
import { evidenceOf, type Observation } from "@/services/compare/evidence";
import { daysToCompare, type Factor, factorsFor, valueOn } from "@/services/compare/factors";
import type { History } from "@/services/compare/history";
import type { Phrase } from "@/services/insights/model";
import { sum } from "@/utils/numbers";

/** The fewest days in all, and on each side, from which anything is concluded. */
export const FEWEST_DAYS = 20;
export const FEWEST_EACH = 5;

/**
 * The accepted chance of finding any association where there is none. It is divided among all the
 * comparisons.
 */
const FALSE_LINK_RATE = 0.06;

/**
 * Associations on the same day are more common than on the next, so they get more of that chance.
 */
const TIMINGS = [
  { timing: "sameDay", daysLater: 0, weight: 3 },
  { timing: "nextDay", daysLater: 1, weight: 1 },
] as const;

export interface Side {
  days: number;
  /** For an event, the share of these days on which it happened. Null with no days. */
  average: number | null;
}

export interface Split {
  timing: (typeof TIMINGS)[number]["timing"];
  with: Side;
  without: Side;
  verdict: "higher" | "lower" | "unclear" | "tooFew";
}

export interface Comparison {
  figure: DailyFigure;
  label: Phrase;
  /** The same day, then the next. */
  splits: Split[];
}

export const isAssociated = ({ verdict }: Split) => verdict === "higher" || verdict === "lower";

function observe(history: History, outcome: DailyFigure, factor: Factor, daysLater: number) {
  const days = new Set(daysToCompare(history, outcome, factor.figure));
  return [...days].flatMap((day): Observation[] => {
    const value = valueOn(history, outcome, day);
    const before = valueOn(history, factor.figure, day - daysLater);
    if (value === null || before === null || !days.has(day - daysLater)) return [];
    const counted = outcome.type === "event" ? (value > 0 ? 1 : 0) : value;
    return [{ day, value: counted, hasFactor: factor.holds(before) }];
  });
}

function sideOf(observations: readonly Observation[], hasFactor: boolean): Side {
  const values = observations.filter((one) => one.hasFactor === hasFactor).map((one) => one.value);
  return { days: values.length, average: values.length > 0 ? mean(values) : null };
}

function testOf(outcome: DailyFigure, observations: Observation[]) {
  const sides = { with: sideOf(observations, true), without: sideOf(observations, false) };
  const happened = observations.filter(({ value }) => value > 0).length;
  const counts = [sides.with.days, sides.without.days];
  if (outcome.type === "event") counts.push(happened, observations.length - happened);
  const isEnough = observations.length >= FEWEST_DAYS && Math.min(...counts) >= FEWEST_EACH;
  return { sides, evidence: isEnough ? evidenceOf(observations) : null };
}

/** The factors of every tracker whose id is not `leftOut`, the clearest first. */
export function compare(
  history: History,
  outcome: DailyFigure,
  leftOut: string[] = [],
): Comparison[] {
  const factors = factorsFor(history, outcome).filter(
    ({ figure }) => !leftOut.includes(figure.trackerId),
  );
  const tested = factors.map((factor) => {
    const tests = TIMINGS.map((timing) => ({
      ...timing,
      ...testOf(outcome, observe(history, outcome, factor, timing.daysLater)),
    }));
    const chance = Math.min(
      ...tests.map(({ evidence, weight }) => (evidence?.chance ?? 9) / weight),
    );
    return { factor, tests, chance };
  });
  const allWeight = sum(
    tested.flatMap(({ tests }) => tests.map(({ evidence, weight }) => (evidence ? weight : 0))),
  );
  return tested
    .filter(({ tests }) => tests.some(({ sides }) => sides.with.days > 0))
    .sort((a, b) => a.chance - b.chance)
    .map(({ factor: { figure, label }, tests }) => ({
      figure,
      label,
      splits: tests.map(({ timing, weight, sides, evidence }): Split => {
        if (!evidence) return { timing, ...sides, verdict: "tooFew" };
        const direction = Math.sign(Number(sides.with.average) - Number(sides.without.average));
        // The averages on screen must differ in the same direction as the test found.
        const isClear =
          evidence.chance <= (FALSE_LINK_RATE * weight) / allWeight &&
          evidence.direction === direction;
        const link = direction > 0 ? "higher" : "lower";
        return { timing, ...sides, verdict: isClear ? link : "unclear" };
      }),
    }));
}
