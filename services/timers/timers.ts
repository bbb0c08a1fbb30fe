import { LIMITS } from "@/constants/limits";
import type { Field, Timer, Values } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { latestEntry } from "@/db/entries";
import { findRow, reviseRow, stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import { type EntryRow, entries, type TimerRow, timers } from "@/db/schema/records";
import { listUnstoppedTimers } from "@/db/timers";
import type { StoredTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { entryRow } from "@/services/logging/entries";
import {
  closeSegments,
  countedSegments,
  elapsedSeconds,
  isPaused,
  pausesIn,
  segmentsFrom,
} from "@/services/timers/clock";
import { groupDuplicates } from "@/services/timers/duplicates";
import { lastSideValues, nextSideField } from "@/services/timers/sides";
import { trackerToLogIn } from "@/services/trackers/access";
import { durationFields, kindOf } from "@/services/trackers/fields";
import { startsAsJson } from "@/services/trackers/recordFormat";
import { isSameMinute, offsetAt, SECOND } from "@/utils/time";

type TimerRef = Pick<Timer, "id" | "trackerId">;

const listTimerGroups = async (session: Session, trackerId: string) =>
  groupDuplicates(await listUnstoppedTimers(session, trackerId));

/** The first is the tracker's timer. Any other was started on another device while offline. */
export const listRunningTimers = async (session: Session, trackerId: string): Promise<TimerRow[]> =>
  (await listTimerGroups(session, trackerId)).map(([timer]) => timer);

async function firstField(tx: Transaction, tracker: StoredTracker, values: Values) {
  const timed = durationFields(tracker.fields, values);
  if (timed.length < 2) return timed[0];
  const kind = kindOf(tracker.kindFieldId, values) ?? undefined;
  const last = await latestEntry(tx, tracker, { kind });
  return (last && nextSideField(tracker.fields, last.values)) ?? timed[0];
}

/** `values` holds the kind. With no `fieldId`, it times the side whose turn it is. */
export const startTimer = (
  ctx: Context,
  trackerId: string,
  values: Values,
  fieldId?: string,
): Promise<TimerRow> =>
  ctx.db.write(async (tx) => {
    const tracker = await trackerToLogIn(tx, trackerId);
    if ((await listRunningTimers(tx, trackerId)).length > 0) throw refusal("timerRunning");
    const field = fieldId
      ? durationFields(tracker.fields, values).find(({ id }) => id === fieldId)
      : await firstField(tx, tracker, values);
    if (!field) throw refusal("nothingToTime");
    const timer: TimerRow = {
      id: tx.newId(),
      trackerId,
      fieldId: field.id,
      startedAt: tx.now,
      utcOffset: offsetAt(tx.now),
      state: "running",
      segments: [{ fieldId: field.id, from: tx.now, to: null }],
      values,
      startedBy: tx.identity.userId,
      staysJson: startsAsJson(tracker),
      ...stamp(tx),
    };
    await putRows(tx, timers, [timer]);
    return timer;
  });

/** The timer that the user sees, followed by its duplicates. */
async function mustFindRunning(session: Session, { id, trackerId }: TimerRef) {
  const groups = await listTimerGroups(session, trackerId);
  const group = groups.find((timers) => timers.some((timer) => timer.id === id));
  if (!group) throw refusal("timerGone");
  return group;
}

/** Ended timers are tombstones with no content. */
const ENDED = { state: "stopped", deleted: true, values: {} } as const;

async function endTimers(tx: Transaction, rows: TimerRow[]) {
  for (const row of rows) await reviseRow(tx, timers, row, ENDED);
}

const changeTimer = (
  ctx: Context,
  ref: TimerRef,
  change: (timer: TimerRow, now: number, fields: Field[]) => Partial<TimerRow> | null,
): Promise<void> =>
  ctx.db.write(async (tx) => {
    const { fields } = await trackerToLogIn(tx, ref.trackerId);
    const [timer, ...duplicates] = await mustFindRunning(tx, ref);
    const changes = change(timer, tx.now, fields);
    if (!changes) return;
    await reviseRow(tx, timers, timer, changes);
    // After this change, its duplicates might no longer be recognized as duplicates of it.
    await endTimers(tx, duplicates);
  });

export const pauseTimer = (ctx: Context, ref: TimerRef) =>
  changeTimer(ctx, ref, (timer, now) =>
    isPaused(timer) ? null : { segments: closeSegments(timer, now) },
  );

/** Resumes a paused timer, or switches it to another duration field of its kind. */
export const runTimerOn = (ctx: Context, ref: TimerRef, fieldId: string) =>
  changeTimer(ctx, ref, (timer, now, fields) => {
    if (fieldId === timer.fieldId) {
      if (!isPaused(timer)) return null;
    } else if (!durationFields(fields, timer.values).some(({ id }) => id === fieldId)) {
      throw refusal("nothingToTime");
    }
    return { fieldId, segments: [...closeSegments(timer, now), { fieldId, from: now, to: null }] };
  });

export const correctTimerStart = (ctx: Context, ref: TimerRef, picked: number) =>
  changeTimer(ctx, ref, (timer, now) => {
    // Pickers show no seconds. If the user picks the original minute again, the original seconds
    // are restored.
    const original = timer.segments[0]?.originalFrom;
    const startedAt = original !== undefined && isSameMinute(picked, original) ? original : picked;
    const pausedAt = timer.segments.at(-1)?.to ?? Infinity;
    if (!(startedAt <= now && startedAt < pausedAt)) throw refusal("timerStartTooLate");
    if (now - startedAt > LIMITS.durationSeconds * SECOND) throw refusal("timerStartTooEarly");
    return { startedAt, utcOffset: offsetAt(startedAt), segments: segmentsFrom(timer, startedAt) };
  });

export const discardTimer = (ctx: Context, ref: TimerRef) => changeTimer(ctx, ref, () => ENDED);

/** Undoes a discard. It takes the timer as it was, since a tombstone holds nothing. */
export const restoreTimer = (ctx: Context, timer: Timer): Promise<void> =>
  ctx.db.write(async (tx) => {
    await trackerToLogIn(tx, timer.trackerId);
    const row = await findRow(tx, timers, timer.trackerId, timer.id);
    if (!row) throw refusal("timerGone");
    const { fieldId, startedAt, utcOffset, state, segments, values, startedBy } = timer;
    const content = { fieldId, startedAt, utcOffset, state, segments, values, startedBy };
    await reviseRow(tx, timers, row, { ...content, deleted: false });
  });

/**
 * Writes the entry and ends the timer in one transaction. The entry takes the timer's id and
 * version 0, so that two stops make one entry and any edit beats a late stop.
 */
export const stopTimer = (ctx: Context, ref: TimerRef): Promise<EntryRow> =>
  ctx.db.write(async (tx) => {
    const tracker = await trackerToLogIn(tx, ref.trackerId);
    const stopped = await findRow(tx, entries, ref.trackerId, ref.id);
    if (stopped && !stopped.deleted) return stopped;
    const [timer, ...duplicates] = await mustFindRunning(tx, ref);

    const segments = closeSegments(timer, tx.now);
    const values = { ...timer.values, ...lastSideValues(tracker.fields, timer) };
    for (const { fieldId } of countedSegments(timer)) {
      values[fieldId] = Math.round(elapsedSeconds(timer, tx.now, fieldId));
    }
    const pauses = pausesIn(timer);
    const entry: EntryRow = {
      ...entryRow(tx, tracker, {
        id: timer.id,
        occurredAt: timer.startedAt,
        utcOffset: timer.utcOffset,
        endedAt: segments.at(-1)?.to,
        pauses: pauses.length > 0 ? pauses : null,
        values,
      }),
      loggedBy: timer.startedBy,
      staysJson: timer.staysJson,
      version: 0,
    };
    await putRows(tx, entries, [entry]);
    await reviseRow(tx, timers, timer, { ...ENDED, segments });
    await endTimers(tx, duplicates);
    return entry;
  });
