import { dequal } from "dequal";
import { defineSetting } from "@/db/settings";
import type { Context } from "@/services/context";
import type { Notifier, Reminder } from "@/services/reminders/notifier";
import { type Plan, planReminders, reminderAt, reminderGroupOf } from "@/services/reminders/plan";
import { notifierLabels, type ReminderT, SNOOZE_MINUTES } from "@/services/reminders/wording";
import { type Day, dayOf, MINUTE, momentAt, offsetAt, startOfDay } from "@/utils/time";

/** iOS keeps 64. One more is the request to open the app, and the rest is room for snoozes. */
export const MOST_PENDING = 58;
const IDLE_REQUEST_HOUR = 12;

const lastUsedDay = defineSetting<Day>("reminders.lastUsedDay");

/** From when the system may take the app for unused. */
async function idleFrom(ctx: Context, { idleDays }: Notifier, isInUse: boolean): Promise<number> {
  if (idleDays === Infinity) return Infinity;
  const today = dayOf(momentAt(ctx.now()));
  const saved = await ctx.db.read(lastUsedDay.get);
  const day = isInUse ? today : (saved ?? today);
  if (day !== saved) await ctx.db.write((tx) => lastUsedDay.set(tx, day));
  return startOfDay(day + idleDays, IDLE_REQUEST_HOUR);
}

/** Cuts the list to what the system keeps, and asks for the app to be opened where it would go silent. */
function withinLimits(all: Reminder[], now: number, idleAt: number, room: number, t: ReminderT) {
  const firstDropped = all.filter(({ at }) => at > now)[room];
  const kept = firstDropped ? all.slice(0, all.indexOf(firstDropped)) : all;
  const outlastsIdle = all.some(({ at }) => at > idleAt);
  const times = [firstDropped?.at ?? Infinity, outlastsIdle ? idleAt : Infinity];
  const rung = times.filter((at) => at <= now);
  const next = Math.min(...times.filter((at) => at > now));
  const text = { title: t("text.openTitle"), body: t("text.open"), target: null };
  const requests = [...rung, next]
    .filter(Number.isFinite)
    .map((at) => reminderAt("open", at, text));
  return [...kept, ...requests];
}

/** The groups that have rung and still need doing, each with its current text. */
const openGroups = (reminders: Reminder[], now: number) =>
  new Map(reminders.filter(({ at }) => at <= now).map((one) => [reminderGroupOf(one.id), one]));

export function snoozed(reminder: Reminder, now: number): Reminder {
  const at = now + SNOOZE_MINUTES * MINUTE;
  return { ...reminder, at, utcOffset: offsetAt(at), isSnoozed: true };
}

interface Update {
  t: ReminderT;
  /** False in a background run. */
  isInUse: boolean;
}

/** Makes the system's pending and shown notifications match the data. Returns the whole plan. */
export async function updateReminders(
  ctx: Context,
  notifier: Notifier,
  { t, isInUse }: Update,
): Promise<Plan> {
  const [pending, shownIds] = await Promise.all([notifier.listPending(), notifier.listShownIds()]);
  const { plan, now } = await ctx.db.read(async (session) => ({
    plan: await planReminders(session, t),
    now: session.now,
  }));
  const idleAt = plan.reminders.length > 0 ? await idleFrom(ctx, notifier, isInUse) : Infinity;

  // A snooze, or an inexact alarm that is late, stays for as long as what it reminds of is not
  // done.
  const stillOpen = openGroups(plan.reminders, now);
  const carried = pending.flatMap((one) => {
    const open = stillOpen.get(reminderGroupOf(one.id));
    if (!open) return [];
    if (one.at <= now) return one;
    if (!one.isSnoozed) return [];
    return { ...one, title: open.title, body: open.body, utcOffset: offsetAt(one.at) };
  });
  const room = Math.max(0, MOST_PENDING - carried.length);
  const limited = withinLimits(plan.reminders, now, idleAt, room, t);
  const wanted = [...carried, ...limited.filter(({ at }) => at > now)];

  const wantedIds = new Set(wanted.map(({ id }) => id));
  const pendingById = new Map(pending.map((one) => [one.id, one]));
  const open = openGroups(limited, now);
  const timers = notifier.canShowTimers ? plan.timers : [];
  const labels = notifierLabels(t);

  await notifier.cancelPending([...pendingById.keys()].filter((id) => !wantedIds.has(id)));
  await notifier.removeShown(
    shownIds.filter(
      (id) => !open.has(reminderGroupOf(id)) && !timers.some((timer) => timer.id === id),
    ),
  );
  await notifier.schedule(
    wanted.filter((one) => !dequal(one, pendingById.get(one.id))),
    labels,
  );
  await notifier.showTimers(timers, labels);
  return plan;
}
