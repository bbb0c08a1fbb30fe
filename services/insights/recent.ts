// Home and the Tracker screen read a bounded number of entries, however many there are.
import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Logged, lastOfEachKind, listLogged } from "@/db/insights";
import type { Figure, Phrase, Span } from "@/services/insights/model";
import { todayOf } from "@/services/insights/periods";
import {
  ago,
  amountOf,
  type FigureName,
  figure,
  maybeAmount,
  measureOf,
  present,
  say,
  sayCount,
} from "@/services/insights/phrases";
import {
  addsUp,
  entriesOf,
  type FieldInKind,
  isReading,
  kindLabel,
} from "@/services/insights/scope";
import { dataOf, totalOf } from "@/services/insights/series";

/** The most entries that a summary adds up. Insights has no such limit. */
export const SUMMARY_ENTRIES = 2000;
/** How far a summary looks for the last value of a field that is often left empty. */
export const LOOK_BACK = 50;

/** Null when there are too many for a summary. */
export async function entriesWithin(
  session: Session,
  tracker: TrackerWithFields,
  days: Span,
  kind?: string,
): Promise<Logged[] | null> {
  const entries = await listLogged(session, tracker, { days, kind, limit: SUMMARY_ENTRIES + 1 });
  return entries.length > SUMMARY_ENTRIES ? null : entries;
}

export function entriesToday(session: Session, tracker: TrackerWithFields, kind?: string) {
  const today = todayOf(tracker, session.now);
  return entriesWithin(session, tracker, { from: today, to: today }, kind);
}

export const tooMany = (id: FigureName): Figure => figure(id, null, say("needs.openInsights"));

/** Newest first, leaving out what is dated later than now. */
export const latestEntries = (session: Session, tracker: TrackerWithFields, kind?: string) =>
  listLogged(session, tracker, { kind, until: session.now, limit: LOOK_BACK });

/** Time since the last entry of each kind that has one, newest first. */
export async function sinceEachKind(
  session: Session,
  tracker: TrackerWithFields,
  kinds: readonly string[],
): Promise<Figure[]> {
  if (kinds.length === 0) return [];
  return (await lastOfEachKind(session, tracker, kinds)).map((entry) => ({
    id: `since.${entry.kind}`,
    label: kindLabel(tracker, entry.kind),
    value: ago(entry, session.now),
  }));
}

export function totalToday(subject: FieldInKind, today: readonly Logged[]): Figure | null {
  const data = dataOf(entriesOf(today, subject), subject.field);
  const value = maybeAmount(measureOf(subject.field), totalOf(data));
  if (!value) return null;
  const label: Phrase = say("todayOf", { name: subject.label });
  return { id: `${subject.id}.today`, label, value, note: sayCount("entries", data.length) };
}

export function lastReading(subject: FieldInKind, latest: readonly Logged[], now: number) {
  const [entry] = entriesOf(latest, subject);
  const [datum] = dataOf(entry ? [entry] : [], subject.field);
  if (!entry || !datum) return null;
  const value = amountOf(measureOf(subject.field), datum.value);
  return { id: `${subject.id}.latest`, label: subject.label, value, note: ago(entry, now) };
}

/** Today's total or the last reading of each of these fields that has one, up to `most`. */
export async function fieldFigures(
  session: Session,
  tracker: TrackerWithFields,
  subjects: readonly FieldInKind[],
  most: number,
): Promise<Figure[]> {
  const figures: (Figure | null)[] = [];
  const today = subjects.some(({ field }) => addsUp(field))
    ? await entriesToday(session, tracker)
    : [];
  const latest = new Map<string | null, Logged[]>();
  for (const subject of subjects) {
    if (present(figures).length >= most) break;
    const { field, kind } = subject;
    if (addsUp(field)) figures.push(totalToday(subject, today ?? []));
    if (!isReading(field)) continue;
    if (!latest.has(kind))
      latest.set(kind, await latestEntries(session, tracker, kind ?? undefined));
    figures.push(lastReading(subject, latest.get(kind) ?? [], session.now));
  }
  return present(figures);
}
