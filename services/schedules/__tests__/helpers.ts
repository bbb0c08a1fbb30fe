import {
  loadTracker,
  templateTracker,
  testClock,
  testContext,
  valuesOf,
} from "@/__tests__/helpers/testContext";
import { saveEntry } from "@/services/logging/entries";
import { listDue } from "@/services/schedules/due";
import { saveSchedule } from "@/services/schedules/save";
import { fieldByKey } from "@/services/trackers/fields";
import { updateTracker } from "@/services/trackers/trackers";

export const daily = (...clocks) => ({
  type: "daily",
  times: clocks.map((clock) => Number(clock.slice(0, 2)) * 60 + Number(clock.slice(3))),
});

export const every = (hours) => ({ type: "interval", hours, regular: true });

/** A template tracker on a device whose clock reads `start`. Times with no offset are Berlin's. */
export async function scheduling(templateKey, start, region = undefined) {
  const ctx = await testContext({ clock: testClock(start) });
  const tracker = await templateTracker(ctx, templateKey, region);
  const idOf = (key) => fieldByKey(tracker.fields, key).id;
  const load = () => loadTracker(ctx, tracker.id);

  async function readAt(time, query) {
    if (time) ctx.clock.set(time);
    const current = await load();
    return ctx.db.read((session) => query(session, current));
  }
  const dueAt = async (time = undefined) => (await readAt(time, listDue))[0];

  return {
    ctx,
    tracker,
    idOf,
    load,
    readAt,
    dueAt,
    statusAt: async (time = undefined) => (await dueAt(time)).status,
    add: (match, rule, values = {}, id = ctx.newId(), rest = {}) =>
      saveSchedule(ctx, tracker.id, {
        id,
        label: "",
        match: Object.entries(match).map(([key, any]) => ({
          fieldId: idOf(key),
          anyOf: [any].flat(),
        })),
        values: valuesOf(tracker, values),
        rule,
        ...rest,
      }),
    /** Presses a schedule's button, or its Skip. */
    async tap(time, { row = 0, ...rest } = {}) {
      const { values, plannedFor } = (await readAt(time, listDue))[row];
      return saveEntry(ctx, tracker.id, { values, plannedFor, ...rest });
    },
    async changeField(key, change) {
      const draft = await load();
      const fields = draft.fields.map((field) =>
        field.key === key ? { ...field, ...change } : field,
      );
      await updateTracker(ctx, tracker.id, { ...draft, fields });
    },
  };
}
