// What a user does with a timer. The model keeps its runs as they happened.
import { check } from "@/services/logging/__tests__/model/world";
import { elapsedSeconds } from "@/services/timers/clock";
import {
  correctTimerStart,
  discardTimer,
  listRunningTimers,
  pauseTimer,
  restoreTimer,
  runTimerOn,
  startTimer,
  stopTimer,
} from "@/services/timers/timers";
import { durationFields } from "@/services/trackers/fields";
import { DAY, MINUTE } from "@/utils/time";

const stored = async ({ ctx, tracker }) =>
  (await ctx.db.read((session) => listRunningTimers(session, tracker.id)))[0];

function endRun({ ctx, timer }) {
  timer.runs.at(-1).to ??= ctx.now();
}

const whileTiming = (action) => (world) => world.timer && action(world, world.timer);

export const timing = {
  async startTimer(world) {
    const values = { Type: world.dice.pick(["Nap", "Feed"]) };
    const [field] = durationFields(world.tracker.fields, values);
    if (world.timer || !field) return;
    const { id, trackerId } = await startTimer(world.ctx, world.tracker.id, values, field.id);
    world.timer = { id, trackerId, values, runs: [{ field, from: world.ctx.now() }] };
  },

  pause: whileTiming(async (world, timer) => {
    await pauseTimer(world.ctx, timer);
    endRun(world);
  }),

  resume: whileTiming(async (world, timer) => {
    const field = world.dice.pick(durationFields(world.tracker.fields, timer.values));
    if (!field) return;
    await runTimerOn(world.ctx, timer, field.id);
    endRun(world);
    timer.runs.push({ field, from: world.ctx.now() });
  }),

  moveStartAndBack: whileTiming(async ({ ctx, dice }, timer) => {
    const [{ from }] = timer.runs;
    await correctTimerStart(ctx, timer, from + dice.below(90) * MINUTE).catch((error) => {
      if (error.message !== "timerStartTooLate") throw error;
    });
    await correctTimerStart(ctx, timer, from);
  }),

  startEarlier: whileTiming(async ({ ctx }, timer) => {
    timer.runs[0].from -= 5 * MINUTE;
    await correctTimerStart(ctx, timer, timer.runs[0].from);
  }),

  startYearsAgo: whileTiming(async (world, timer) => {
    await correctTimerStart(world.ctx, timer, world.ctx.now() - 2000 * DAY).catch(() => {});
    const seconds = elapsedSeconds(await stored(world), world.ctx.now());
    check(seconds < 400 * 86_400, "A timer cannot have run for years", seconds);
  }),

  discardAndUndo: whileTiming(async (world) => {
    const timer = await stored(world);
    await discardTimer(world.ctx, timer);
    await restoreTimer(world.ctx, timer);
  }),

  stop: whileTiming(async (world, timer) => {
    const { id, runs, values } = timer;
    await stopTimer(world.ctx, timer);
    endRun(world);
    const meanings = { ...values };
    for (const { field, from, to } of runs) {
      meanings[field.label] = (meanings[field.label] ?? 0) + (to - from) / 1000;
    }
    const pauses = runs.slice(1).map(({ from }, index) => [runs[index].to, from]);
    const span = { start: runs[0].from, end: runs.at(-1).to, pauses };
    world.entries.set(id, { id, ...span, note: "", meanings });
    world.timer = null;
  }),
};
