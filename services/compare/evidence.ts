// How likely chance alone is to make an outcome follow a factor as closely as it does.
import {
  errorFunction,
  gammaln,
  numericSort,
  quantileRankSorted,
  sampleCorrelation,
  sum,
} from "simple-statistics";
import type { Day } from "@/utils/time";

/** An outcome on one day, and whether the factor was there. */
export interface Observation {
  day: Day;
  value: number;
  hasFactor: boolean;
}

/** How far an outcome's usual level may move in a day, as a share of its day-to-day variance. */
const DRIFT_RATES = [0.01, 0.03, 0.1, 0.3, 1, 3];

/**
 * How far each value lies from the level that the days before it had reached (a Kalman filter
 * with one state). Good and bad weeks drop out, so that what remains is independent by day.
 * `gaps` are the days between one value and the next.
 */
function deviationsOf(gaps: readonly number[], values: readonly number[], driftRate: number) {
  const { log } = Math;
  let [level = 0] = values;
  let [uncertainty, squares, logVariances] = [1, 0, 0];
  const deviations = gaps.map((gap, at) => {
    uncertainty += driftRate * gap;
    const variance = uncertainty + 1;
    const error = (values[at + 1] ?? level) - level;
    level += (error * uncertainty) / variance;
    uncertainty /= variance;
    squares += error ** 2 / variance;
    logVariances += log(variance);
    return error / variance ** 0.5;
  });
  // Minus twice the log-likelihood per day, less a constant.
  return { deviations, driftRate, misfit: log(squares) + logVariances / gaps.length };
}

const logChoose = (all: number, chosen: number) =>
  gammaln(all + 1) - gammaln(chosen + 1) - gammaln(all - chosen + 1);

/** Fisher's exact test for an outcome that has only two values, as a two-sided mid-p value. */
function exactChance(observations: readonly Observation[], counted: number): number {
  const all = observations.length;
  const hits = observations.filter(({ value }) => value === counted);
  const withFactor = observations.filter(({ hasFactor }) => hasFactor).length;
  const both = hits.filter(({ hasFactor }) => hasFactor).length;
  const chanceOf = (overlap: number) => {
    const [hitsWithout, without] = [hits.length - overlap, all - withFactor];
    if (overlap > withFactor || hitsWithout > without) return 0;
    const ways = logChoose(withFactor, overlap) + logChoose(without, hitsWithout);
    return Math.exp(ways - logChoose(all, hits.length));
  };
  const chances = Array.from({ length: hits.length + 1 }, (_, overlap) => chanceOf(overlap));
  const tail = Math.min(sum(chances.slice(0, both)), sum(chances.slice(both + 1)));
  return 2 * tail + chanceOf(both);
}

/** `observations` are oldest first. `direction` is 1 if the outcome is higher with the factor. */
export function evidenceOf(observations: readonly Observation[]) {
  const gaps = observations.slice(1).map(({ day }, at) => day - (observations[at]?.day ?? day));
  const sorted = numericSort(observations.map(({ value }) => value));
  const distinct = new Set(sorted).size;
  if (distinct < 2) return { chance: 1, direction: 0 };
  // Ranks, so that one extreme day cannot make a link.
  const ranks = observations.map(({ value }) => quantileRankSorted(sorted, value));
  const outcome = DRIFT_RATES.map((rate) => deviationsOf(gaps, ranks, rate)).reduce((best, fit) =>
    fit.misfit < best.misfit ? fit : best,
  );
  const marks = observations.map(({ hasFactor }) => (hasFactor ? 1 : 0));
  const factor = deviationsOf(gaps, marks, outcome.driftRate);
  const correlation = sampleCorrelation(outcome.deviations, factor.deviations) || 0;
  // Fisher's transformation makes a correlation a standard normal score.
  const score = Math.atanh(Math.min(1, Math.abs(correlation))) * Math.sqrt(gaps.length - 3);
  const chance = 1 - errorFunction(score / Math.SQRT2);
  // That score overstates the evidence when two rare things coincide a few times.
  const exact = distinct === 2 ? exactChance(observations, Number(sorted[0])) : 0;
  return { chance: Math.max(chance, exact), direction: Math.sign(correlation) };
}
