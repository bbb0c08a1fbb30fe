import type { Field, Timer, Values } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { latestEntry } from "@/db/entries";
import { findRow, reviseRow, stamp } from "@/db/records";
import { putRows, selectRows } from "@/db/rows";
import { type EntryRow, entries, type TimerRow, timers } from "@/db/schema/records";
import type { StoredTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { refusal } from "@/services/errors";
import { entryRow } from "@/services/logging/entries";
import { closeSegments, elapsedSeconds, isPaused, segmentsFrom } from "@/services/timers/clock";
import { lastSideValues, nextSideField } from "@/services/timers/sides";
import { trackerToLogIn } from "@/services/trackers/access";
import { durationFields, kindOf } from "@/services/trackers/fields";
import { offsetAt } from "@/utils/time";

type TimerRef = Pick<Timer, "id" | "trackerId">;

/**
 * Earliest first. The first is the tracker's timer; any other was started on another device
 * while offline. One whose entry exists has been stopped, whatever a late pause says, unless
 * that entry is a deleted one that the other devices will never hear of.
 */
export const listRunningTimers = (session: Session, trackerId: string): Promise<TimerRow[]> =>
  selectRows(
    session,
    timers,
    `where trackerId = ? and deleted = 0 and not exists
       (select 1 from entries e where e.id = timers.id and e.trackerId = timers.trackerId
          and not (e.deleted = 1 and e.dirty = 0 and e.relayNonce is null))
     order by startedAt, id`,
    [trackerId],
  );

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
      ...stamp(tx),
    };
    await putRows(tx, timers, [timer]);
    return timer;
  });

const findRunning = async (session: Session, { id, trackerId }: TimerRef) =>
  (await listRunningTimers(session, trackerId)).find((timer) => timer.id === id);

const changeTimer = (
  ctx: Context,
  ref: TimerRef,
  change: (timer: TimerRow, now: number, fields: Field[]) => Partial<TimerRow> | null,
): Promise<void> =>
  ctx.db.write(async (tx) => {
    const { fields } = await trackerToLogIn(tx, ref.trackerId);
    const timer = await findRunning(tx, ref);
    if (!timer) throw refusal("timerGone");
    const changes = change(timer, tx.now, fields);
    if (changes) await reviseRow(tx, timers, timer, changes);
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

export const correctTimerStart = (ctx: Context, ref: TimerRef, startedAt: number) =>
  changeTimer(ctx, ref, (timer, now) => {
    const segments = segmentsFrom(timer, startedAt);
    if (!(startedAt <= now) || segments.length === 0) throw refusal("timerStartTooLate");
    return { startedAt, utcOffset: offsetAt(startedAt), segments };
  });

/** Ended timers are tombstones with no content. */
const ENDED = { state: "stopped", deleted: true, values: {} } as const;

export const discardTimer = (ctx: Context, ref: TimerRef) => changeTimer(ctx, ref, () => ENDED);

/**
 * Writes the entry and ends the timer in one transaction. The entry takes the timer's id and
 * version 0, so that two stops make one entry and any edit beats a late stop.
 */
export const stopTimer = (ctx: Context, ref: TimerRef): Promise<EntryRow> =>
  ctx.db.write(async (tx) => {
    const tracker = await trackerToLogIn(tx, ref.trackerId);
    const stopped = await findRow(tx, entries, ref.trackerId, ref.id);
    if (stopped && !stopped.deleted) return stopped;
    const timer = await findRunning(tx, ref);
    if (!timer) throw refusal("timerGone");

    const segments = closeSegments(timer, tx.now);
    const values = { ...timer.values, ...lastSideValues(tracker.fields, timer) };
    for (const { fieldId } of segments) {
      values[fieldId] = Math.round(elapsedSeconds(timer, tx.now, fieldId));
    }
    const entry: EntryRow = {
      ...entryRow(tx, tracker, {
        id: timer.id,
        occurredAt: timer.startedAt,
        utcOffset: timer.utcOffset,
        endedAt: segments.at(-1)?.to,
        values,
      }),
      loggedBy: timer.startedBy,
      version: 0,
    };
    await putRows(tx, entries, [entry]);
    await reviseRow(tx, timers, timer, { ...ENDED, segments });
    return entry;
  });
