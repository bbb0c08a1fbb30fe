import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listEntries, searchEntries } from "@/db/entries";
import type { Logged } from "@/db/insights";
import type { EntryRow } from "@/db/schema/records";
import type { Phrase } from "@/services/insights/model";
import { present, sayCount } from "@/services/insights/phrases";
import { addsUp, fieldsInKinds } from "@/services/insights/scope";
import { groupBy } from "@/services/insights/series";
import { entriesOn, namedTotal } from "@/services/logging/rowParts";
import { templateOf } from "@/services/templates/registry";
import { type Day, dayOf } from "@/utils/time";

export interface HistoryPage {
  rows: EntryRow[];
  /** For the day headings. A day that cannot be counted whole has an empty list. */
  totals: Record<Day, Phrase[]>;
  /** By entry id. */
  extras: Record<string, Phrase>;
  /** Whether no older entry follows. */
  isWhole: boolean;
  isFiltered: boolean;
}

type PageQuery = Parameters<typeof searchEntries>[2];

/** How many entries past a page are read to finish its last day's totals. */
const MOST_OLDER = 200;
const MOST_TOTALS = 2;

function plainTotals(tracker: TrackerWithFields, day: Day, entries: readonly Logged[]): Phrase[] {
  const own = entriesOn(day, entries);
  // A day with one entry needs no total, since its row shows the amount. Doses of different
  // medicines do not add up.
  if (own.length < 2) return [];
  const sums = fieldsInKinds(tracker)
    .filter(({ field }) => addsUp(field) && field.key !== "dose")
    .map((subject) => namedTotal(subject, own));
  return [sayCount("logging:totals.entries", own.length), ...present(sums).slice(0, MOST_TOTALS)];
}

const counted = ({ dayStartHour }: TrackerWithFields, rows: EntryRow[]): Logged[] =>
  rows.filter(({ skipped }) => !skipped).map((row) => ({ ...row, day: dayOf(row, dayStartHour) }));

async function totalsOf(
  session: Session,
  tracker: TrackerWithFields,
  rows: EntryRow[],
  kind?: string,
) {
  const last = rows.at(-1);
  if (!last) return {};
  const dayOfRow = (row: EntryRow) => dayOf(row, tracker.dayStartHour);
  const days = { from: dayOfRow(last) - 1 };
  const older = await listEntries(session, tracker, { kind, days, after: last, limit: MOST_OLDER });
  const cut = older[MOST_OLDER - 1];
  const byDay = groupBy(counted(tracker, [...rows, ...older]), ({ day }) => day);
  const totalsFor = templateOf(tracker)?.rows?.().dayTotals ?? plainTotals;
  return Object.fromEntries(
    [...new Set(rows.map(dayOfRow))].map((day) => {
      const near = [day, day - 1].flatMap((one) => byDay.get(one) ?? []);
      return [day, cut && dayOfRow(cut) >= day ? [] : totalsFor(tracker, day, near)];
    }),
  );
}

/** A page of history, with what its headings and rows add. A search's headings have no totals. */
export async function loadHistoryPage(
  session: Session,
  tracker: TrackerWithFields,
  query: PageQuery,
): Promise<HistoryPage> {
  const rows = await (query.also ? searchEntries : listEntries)(session, tracker, query);
  const notes = templateOf(tracker)?.rows?.().notes;
  return {
    rows,
    totals: query.also ? {} : await totalsOf(session, tracker, rows, query.kind),
    extras: (await notes?.(session, tracker, counted(tracker, rows))) ?? {},
    isWhole: rows.length < query.limit,
    isFiltered: [query.also, query.kind, query.days].some((part) => part !== undefined),
  };
}

/** A day that spans both pages was counted whole with the first. */
export const joinPages = (first: HistoryPage, next: HistoryPage): HistoryPage => ({
  rows: [...first.rows, ...next.rows],
  totals: { ...next.totals, ...first.totals },
  extras: { ...next.extras, ...first.extras },
  isWhole: next.isWhole,
  isFiltered: first.isFiltered,
});
