// Which changes to a field would make its saved values read as something else.
import type { Values } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { hasEntries, listEntries } from "@/db/entries";
import { stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import { entries } from "@/db/schema/records";
import { hasValue } from "@/db/search";
import { listUnstoppedTimers } from "@/db/timers";
import type { FieldDraft } from "@/services/trackers/draft";
import { ratingRange } from "@/services/trackers/fields";
import { dimensionOf, fromBase, toBase } from "@/services/trackers/units";

/** Counts a running timer too, which is about to save its values. */
export async function fieldHasValues(session: Session, trackerId: string, fieldId: string) {
  const isTimed = (await listUnstoppedTimers(session, trackerId)).some(
    ({ segments, values }) => fieldId in values || segments.some((run) => run.fieldId === fieldId),
  );
  return isTimed || hasEntries(session, trackerId, fieldId);
}

/**
 * Whether the user is correcting a wrong unit, so that the saved numbers keep their digits and are
 * not converted.
 */
export const isUnitCorrected = (before: FieldDraft, after: FieldDraft): boolean =>
  before.type === "number" &&
  after.type === "number" &&
  before.unit !== after.unit &&
  (before.unit === null || after.correctsUnit === true);

/** The setting that cannot change like this while the field has values. */
export function lockedSetting(before: FieldDraft, after: FieldDraft) {
  if (before.type !== after.type) return "type";
  if (before.type === "rating") {
    const [was, is] = [ratingRange(before), ratingRange(after)];
    return was.min === is.min && was.max === is.max ? null : "range";
  }
  if (before.unit === after.unit || isUnitCorrected(before, after)) return null;
  const dimension = dimensionOf(before.unit);
  return dimension !== null && dimension === dimensionOf(after.unit) ? null : "unit";
}

export type Measured = Pick<FieldDraft, "id" | "unit">;

/** Numbers are stored in base units, so some corrections of a unit have to rewrite them. */
export const storesAlike = (a: Measured, b: Measured): boolean =>
  [0, 1].every((number) => toBase(number, a.unit) === toBase(number, b.unit));

/** From a number stored for `from` to the one that reads the same in `to`. */
export const withSameDigits = (from: Measured, to: Measured) => (stored: number) =>
  toBase(fromBase(stored, from.unit), to.unit);

export function withValueMoved(values: Values, from: Measured, to: Measured): Values {
  const { [from.id]: number, ...rest } = values;
  return typeof number === "number"
    ? { ...rest, [to.id]: withSameDigits(from, to)(number) }
    : values;
}

const PAGE = 1000;

/**
 * Gives each entry's number to another field, with the same digits in that field's unit. The id
 * differs so that an entry still on its way from another device is never read in the wrong unit.
 */
export async function moveNumbers(
  tx: Transaction,
  trackerId: string,
  from: Measured,
  to: Measured,
) {
  const tracker = { id: trackerId, dayStartHour: 0 };
  const query = { also: hasValue(from.id), limit: PAGE };
  let page = await listEntries(tx, tracker, query);
  while (page.length > 0) {
    const moved = page.map((row) => {
      const values = withValueMoved(row.values, from, to);
      return values === row.values ? row : { ...row, values, ...stamp(tx, row) };
    });
    await putRows(tx, entries, moved);
    page = await listEntries(tx, tracker, { ...query, after: page.at(-1) });
  }
}
