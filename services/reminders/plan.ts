import type { Session } from "@/db/database";
import { listTrackers, type StoredTracker } from "@/db/trackers";
import { readArchivedIds } from "@/services/home/settings";
import { type ReminderChoices, readChoices, scheduleKey } from "@/services/reminders/choices";
import { longRunLimit } from "@/services/reminders/longTimers";
import type { Reminder, TimerNotification } from "@/services/reminders/notifier";
import { type ReminderT, scheduleText } from "@/services/reminders/wording";
import { listUpcoming } from "@/services/schedules/upcoming";
import { elapsedSeconds, isPaused } from "@/services/timers/clock";
import { listRunningTimers } from "@/services/timers/timers";
import { DAY, offsetAt, SECOND } from "@/utils/time";

/** Past the longest interval that a schedule can have. */
const LOOK_AHEAD = 21 * 366 * DAY;

/** More than can be pending, so that the limit is still noticed. Wording the rest would only take time. */
const MOST_AHEAD = 64;

export interface Plan {
  /** Ordered by time. Those in the past have already rung, and are still not done. */
  reminders: Reminder[];
  timers: TimerNotification[];
}

/** A group is all the reminders of one thing, such as a schedule's doses, whenever they ring. */
export const reminderGroupOf = (reminderId: string) =>
  reminderId.slice(0, reminderId.lastIndexOf("@"));

export const reminderAt = (
  subject: string,
  at: number,
  content: Pick<Reminder, "title" | "body" | "target">,
): Reminder => ({
  id: `${subject}@${at}`,
  at,
  utcOffset: offsetAt(at),
  isSnoozed: false,
  ...content,
});

interface Planning {
  session: Session;
  choices: ReminderChoices;
  t: ReminderT;
}

async function planSchedules({ session, choices, t }: Planning, tracker: StoredTracker) {
  const isChosen = (scheduleId: string) => choices.schedules[scheduleKey(tracker.id, scheduleId)];
  if (!tracker.schedules.some(({ id }) => isChosen(id))) return [];
  const upcoming = await listUpcoming(session, tracker, session.now + LOOK_AHEAD);
  const chosen = upcoming.filter(({ scheduleId }) => isChosen(scheduleId));
  const rung = chosen.filter(({ at }) => at <= session.now).length;
  return chosen.slice(0, rung + MOST_AHEAD).map((item) =>
    reminderAt(`${item.kind}/${scheduleKey(tracker.id, item.scheduleId)}`, item.at, {
      ...scheduleText(t, tracker, item, choices.showsNames),
      target: { trackerId: tracker.id, scheduleId: item.scheduleId },
    }),
  );
}

async function planTimer({ session, choices, t }: Planning, tracker: StoredTracker): Promise<Plan> {
  const plan: Plan = { reminders: [], timers: [] };
  const [timer] = await listRunningTimers(session, tracker.id);
  if (!timer) return plan;

  const subject = `timer/${tracker.id}/${timer.id}`;
  const target = { timerIn: tracker.id };
  const named = (text: string) => (choices.showsNames ? `${text} · ${tracker.name}` : text);
  const countsFrom = isPaused(timer)
    ? null
    : Math.round(session.now - elapsedSeconds(timer, session.now) * SECOND);
  if (choices.showsRunningTimers) {
    const title = named(t(countsFrom === null ? "timers.paused" : "timers.running"));
    plan.timers.push({ id: subject, title, countsFrom, target });
  }
  if (choices.remindsOfLongTimers && countsFrom !== null) {
    const at = countsFrom + Math.round(await longRunLimit(session, tracker, timer));
    const text = { title: named(t("timers.running")), body: t("text.longTimer") };
    plan.reminders.push(reminderAt(subject, at, { ...text, target }));
  }
  return plan;
}

/** What this device's choices ask for, before the system's limits are applied. */
export async function planReminders(session: Session, t: ReminderT): Promise<Plan> {
  const planning = { session, choices: await readChoices(session), t };
  const plan: Plan = { reminders: [], timers: [] };
  const archivedIds = await readArchivedIds(session);
  for (const tracker of await listTrackers(session)) {
    const { reminders, timers } = await planTimer(planning, tracker);
    const due = archivedIds.includes(tracker.id) ? [] : await planSchedules(planning, tracker);
    plan.reminders.push(...reminders, ...due);
    plan.timers.push(...timers);
    await session.giveWay();
  }
  plan.reminders.sort((a, b) => a.at - b.at);
  return plan;
}
