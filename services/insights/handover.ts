// "Since you last looked": what the other members logged that this device has not shown yet.
import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listEntries } from "@/db/entries";
import type { EntryRow } from "@/db/schema/records";
import { defineSetting } from "@/db/settings";
import type { Context } from "@/services/context";
import type { Amount, Phrase } from "@/services/insights/model";
import { amountOf, DURATION, measureOf, present } from "@/services/insights/phrases";
import { addsUp, kindLabel } from "@/services/insights/scope";
import { groupBy, storedNumber } from "@/services/insights/series";
import { medicineFields } from "@/services/medicines/fields";
import { readLabels } from "@/services/sharing/labels";
import { liveFields } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";
import { foldText } from "@/utils/text";
import { DAY } from "@/utils/time";

const MOST_ENTRIES = 200;
/**
 * An entry that is back-dated or syncs late still counts as unseen if it is dated at most this long
 * before the user last looked.
 */
const LATE_BY = 2 * DAY;

/** When the user looked, and the ids of the entries near that time that they had been shown. */
interface LastLook {
  at: number;
  seen: string[];
}

const lastLooked = defineSetting<Record<string, LastLook>>("lastLooked");

export interface HandoverLine {
  id: string;
  /** A kind, or a medicine by its name. */
  label: Phrase;
  count: number;
  /** The time and the first amount that add up. Doses are never added. */
  totals: Amount[];
  last: EntryRow;
}

export interface Handover {
  /** Medicines first, then the latest first. */
  lines: HandoverLine[];
  authors: string[];
  /** Whether older entries were left out. */
  isCut: boolean;
  isFirstLook: boolean;
  /** What `markLooked` stores once this has been seen. */
  look: LastLook;
}

function totalsOf({ fields }: TrackerWithFields, entries: readonly EntryRow[]): Amount[] {
  const totals = liveFields(fields)
    .filter(addsUp)
    .flatMap((field) => {
      const numbers = present(entries.map((entry) => storedNumber(entry, field)));
      return numbers.length > 0 ? { field, total: sum(numbers) } : [];
    });
  const times = totals.filter(({ field }) => field.type === "duration");
  const amount = totals.find(({ field }) => field.type === "number");
  return present([
    amount && amountOf(measureOf(amount.field), fromBase(amount.total, amount.field.unit)),
    times.length > 0 && amountOf(DURATION, sum(times.map(({ total }) => total))),
  ]);
}

function linesOf(tracker: TrackerWithFields, entries: readonly EntryRow[]): HandoverLine[] {
  const nameId = medicineFields(tracker.fields)?.name.id ?? "";
  const medicineIn = ({ values }: EntryRow) => String(values[nameId] ?? "");
  const doses = entries.filter(medicineIn);
  const others = entries.filter((entry) => !medicineIn(entry));
  const groups = [
    ...groupBy(doses, (entry) => `medicine.${foldText(medicineIn(entry))}`),
    ...groupBy(others, ({ kind }) => `kind.${kind}`),
  ];
  return groups.flatMap(([id, group]) => {
    const [last] = group;
    if (!last) return [];
    const label = medicineIn(last) || kindLabel(tracker, last.kind) || tracker.name;
    const totals = medicineIn(last) ? [] : totalsOf(tracker, group);
    return { id, label, count: group.length, totals, last };
  });
}

export async function loadHandover(
  session: Session,
  tracker: TrackerWithFields,
): Promise<Handover> {
  const { now } = session;
  const before = (await lastLooked.get(session))?.[tracker.id];
  const latest = await listEntries(session, tracker, { limit: MOST_ENTRIES });
  const authorOf = await readLabels(session, tracker.id);
  const seen = new Set(before?.seen);
  const news = latest.filter(
    ({ id, occurredAt, skipped, loggedBy }) =>
      before &&
      occurredAt >= before.at - LATE_BY &&
      !seen.has(id) &&
      !skipped &&
      !authorOf(loggedBy).isMe,
  );
  const near = latest.filter(({ occurredAt }) => occurredAt >= now - LATE_BY);
  return {
    lines: linesOf(tracker, news),
    authors: [...new Set(news.map(({ loggedBy }) => authorOf(loggedBy).label))].filter(Boolean),
    isCut:
      !!before && latest.length === MOST_ENTRIES && Number(latest.at(-1)?.occurredAt) > before.at,
    isFirstLook: !before,
    look: { at: now, seen: near.map(({ id }) => id) },
  };
}

export const markLooked = (ctx: Context, trackerId: string, look: LastLook) =>
  ctx.db.write(async (tx) =>
    lastLooked.set(tx, { ...(await lastLooked.get(tx)), [trackerId]: look }),
  );
