// Numbers that are very likely mistyped: far from their field's history, or typed in another unit.
import type { Field, TrackerWithFields } from "@/constants/model";
import { UNITS } from "@/constants/units";
import type { Session } from "@/db/database";
import { type Logged, listLogged } from "@/db/insights";
import type { EditedEntry } from "@/services/logging/form";
import { isSharedMeter, SUGGESTION_ENTRIES, sourcesFor } from "@/services/logging/suggestions";
import { fitsField } from "@/services/logging/validate";
import { medicineFields } from "@/services/medicines/fields";
import { kindFieldOf, kindOf, shownFields } from "@/services/trackers/fields";
import { dimensionOf, fromBase, toBase } from "@/services/trackers/units";
import { median } from "@/utils/numbers";
import { DAY, HOUR, SECOND } from "@/utils/time";

export interface LikelyTypo {
  field: Field;
  value: number;
  /** The field's latest value before it, if there is one. */
  last: number | null;
  /** What was probably meant, if anything fits. */
  likely: number | null;
}

/** The values that raise no question, and the one that a correction should be nearest to. */
interface Expected {
  min: number;
  max: number;
  typical: number;
}

/** A value is far from its history at this many times the largest, or this fraction of the smallest. */
const FAR = 5;
/**
 * For a reading, twice or half is already suspicious, if reading it in another unit brings it this
 * close to the last one.
 */
const NEAR_SHARE = 0.1;
/** Totals vary, so fewer than this say little. */
const MIN_TOTALS = 3;
/**
 * The kilometres that an odometer may gain without a warning: a fixed allowance, plus one for each
 * day.
 */
const METER_GAIN = { once: 3000, daily: 300 };
const HOUR_SECONDS = HOUR / SECOND;
const DAY_SECONDS = DAY / SECOND;

/**
 * The plausible range in base units, by a template field's key. It is used when the field has no
 * history.
 */
const POSSIBLE = new Map<string | null, Expected>([
  ["weight", { min: 0.2, max: 400, typical: 10 }],
  ["length", { min: 10, max: 250, typical: 60 }],
  ["head", { min: 10, max: 100, typical: 40 }],
  ["temperature", { min: 20, max: 50, typical: 37 }],
  ["amount", { min: 0, max: 1000, typical: 120 }],
]);

/** The same digits in each of the other units that the field could have. */
function inOtherUnits({ unit }: Field, value: number): number[] {
  const dimension = dimensionOf(unit);
  return Object.keys(UNITS)
    .filter((other) => other !== unit && dimensionOf(other) === dimension)
    .filter((other) => !other.startsWith("UK"))
    .map((other) => toBase(fromBase(value, unit), other));
}

const withPointMoved = ({ unit }: Field, value: number): number[] =>
  [-1, 1, -2, 2, -3, 3].map((places) =>
    toBase(Number((fromBase(value, unit) * 10 ** places).toPrecision(12)), unit),
  );

/** Without a digit that was typed twice, or with two neighbours swapped. */
function withDigitsMended({ unit }: Field, value: number): number[] {
  const text = String(fromBase(value, unit));
  const mended = [...text].slice(1).map((digit, index) => {
    const previous = text.charAt(index);
    return (
      text.slice(0, index) + (digit === previous ? digit : digit + previous) + text.slice(index + 2)
    );
  });
  return mended.map((digits) => toBase(Number(digits), unit));
}

const isWithin = ({ min, max }: Expected, value: number) => value >= min && value <= max;

function nearest(field: Field, candidates: number[], expected: Expected): number | null {
  const distance = (value: number) => Math.abs(Math.log(value / expected.typical));
  const fitting = candidates.filter(
    (value) => value > 0 && isWithin(expected, value) && fitsField(field, value),
  );
  return fitting.sort((a, b) => distance(a) - distance(b))[0] ?? null;
}

/**
 * Each check returns undefined for a plausible value, and otherwise the value that was probably
 * meant.
 */
type Verdict = number | null | undefined;

function meterVerdict(field: Field, value: number, last: number, days: number): Verdict {
  const max = last + METER_GAIN.once + METER_GAIN.daily * days;
  const expected = { min: last, max, typical: last };
  if (isWithin(expected, value)) return undefined;
  const likely =
    nearest(field, withPointMoved(field, value), expected) ??
    nearest(field, withDigitsMended(field, value), expected);
  // The template has its own warning for a reading that goes back.
  return value < last ? (likely ?? undefined) : likely;
}

function durationVerdict(field: Field, value: number, history: number[]): Verdict {
  // A night's sleep is far longer than a nap and still normal. So a duration is suspicious only if
  // it is over a day, and longer than earlier ones.
  const max = Math.max(DAY_SECONDS, 2 * Math.max(0, ...history));
  if (value <= max) return undefined;
  // A wrong date, or minutes typed as hours.
  const candidates = [value % DAY_SECONDS, ...(value % HOUR_SECONDS === 0 ? [value / 60] : [])];
  return nearest(field, candidates, { min: 0, max, typical: median(history) ?? 4 * HOUR_SECONDS });
}

function numberVerdict(field: Field, value: number, history: number[]): Verdict {
  const [last] = history;
  const isReading = field.aggregate === "reading";
  const otherUnits = inOtherUnits(field, value);
  const candidates = [...withPointMoved(field, value), ...otherUnits];
  const possible = dimensionOf(field.unit) ? POSSIBLE.get(field.key) : undefined;

  if (last === undefined || (!isReading && history.length < MIN_TOTALS)) {
    if (!possible || isWithin(possible, value) || history.includes(value)) return undefined;
    return nearest(field, otherUnits, possible) ?? nearest(field, candidates, possible);
  }
  const typical = isReading ? last : (median(history) ?? last);
  const around = (times: number): Expected => ({
    min: Math.min(...history) / times,
    max: Math.max(...history) * times,
    typical,
  });
  if (isReading && !isWithin(around(2), value)) {
    const near = { min: last * (1 - NEAR_SHARE), max: last * (1 + NEAR_SHARE), typical };
    const likely = nearest(field, otherUnits, near);
    if (likely !== null) return likely;
  }
  return isWithin(around(FAR), value) ? undefined : nearest(field, candidates, around(2));
}

/** Only what differs from the values `before` is looked at. */
export async function findLikelyTypos(
  session: Session,
  tracker: TrackerWithFields,
  entry: Pick<EditedEntry, "id" | "occurredAt" | "values">,
  before: EditedEntry["values"] = {},
): Promise<LikelyTypo[]> {
  const { fields } = tracker;
  const typed = shownFields(fields, entry.values).filter(
    ({ id, type }) =>
      (type === "number" || type === "duration") &&
      Number(entry.values[id]) > 0 &&
      entry.values[id] !== before[id],
  );
  if (typed.length === 0) return [];

  const earlier = async (kind?: string) => {
    const query = { kind, until: entry.occurredAt, limit: SUGGESTION_ENTRIES };
    return (await listLogged(session, tracker, query)).filter(({ id }) => id !== entry.id);
  };
  const ofKind = await earlier(kindOf(kindFieldOf(fields)?.id, entry.values) ?? undefined);
  const isOdometer = (field: Field) =>
    isSharedMeter(field) && dimensionOf(field.unit) === "distance";
  const ofAnyKind: Logged[] = typed.some(isOdometer) ? await earlier() : [];

  return typed.flatMap((field): LikelyTypo[] => {
    const value = Number(entry.values[field.id]);
    const typo = (last: number | undefined, likely: Verdict) =>
      likely === undefined ? [] : [{ field, value, last: last ?? null, likely }];

    if (isOdometer(field)) {
      const previous = ofAnyKind.find(({ values }) => Number(values[field.id]) > 0);
      if (!previous) return [];
      const last = Number(previous.values[field.id]);
      const days = (entry.occurredAt - previous.occurredAt) / DAY;
      return typo(last, meterVerdict(field, value, last, days));
    }
    const sources = sourcesFor(
      fields,
      field,
      ofKind.map(({ values }) => values),
      entry.values,
    );
    const history = sources.map((values) => Number(values[field.id])).filter((old) => old > 0);
    const likely = (field.type === "duration" ? durationVerdict : numberVerdict)(
      field,
      value,
      history,
    );
    // The app never proposes a larger dose.
    const isLargerDose = field === medicineFields(fields)?.dose && Number(likely) > value;
    return typo(history[0], isLargerDose ? null : likely);
  });
}
