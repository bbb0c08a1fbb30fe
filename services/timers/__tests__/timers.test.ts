import { log, templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { putRows } from "@/db/rows";
import { timers } from "@/db/schema/records";
import { saveEntry } from "@/services/logging/entries";
import { elapsedSeconds, isLongRunning } from "@/services/timers/clock";
import {
  correctTimerStart,
  discardTimer,
  listRunningTimers,
  pauseTimer,
  runTimerOn,
  startTimer,
  stopTimer,
} from "@/services/timers/timers";
import { fieldByKey } from "@/services/trackers/fields";
import { HOUR, MINUTE } from "@/utils/time";

let ctx;
let baby;
const idOf = (key) => fieldByKey(baby.fields, key).id;
const start = (type, tracker = baby) => startTimer(ctx, tracker.id, valuesOf(tracker, { type }));
const running = () => ctx.db.read((session) => listRunningTimers(session, baby.id));
const history = () => ctx.db.read((session) => listEntries(session, baby));

beforeEach(async () => {
  ctx = await testContext();
  baby = await templateTracker(ctx, "baby");
});

test("a sleep over the night when the clocks go back lasts 9 hours", async () => {
  ctx.clock.set("2024-10-26T22:00+02:00");
  const timer = await start("sleep");
  ctx.clock.set("2024-10-27T06:00+01:00");
  const entry = await stopTimer(ctx, timer);
  expect(entry.values[idOf("duration")]).toBe(9 * 3600);
  expect(entry.utcOffset).toBe(120);
});

test("a pause counts towards the end but not the duration, also after an edit", async () => {
  const timer = await start("sleep");
  ctx.clock.advance(10 * MINUTE);
  await pauseTimer(ctx, timer);
  ctx.clock.advance(5 * MINUTE);
  await runTimerOn(ctx, timer, timer.fieldId);
  ctx.clock.advance(10 * MINUTE);
  const entry = await stopTimer(ctx, timer);
  expect(entry.values[idOf("duration")]).toBe(1200);
  expect(entry.endedAt - entry.occurredAt).toBe(25 * MINUTE);

  const edited = await saveEntry(ctx, baby.id, { id: entry.id, values: entry.values, note: "ok" });
  expect(edited.endedAt).toBe(entry.endedAt);
  expect([entry.version, edited.version]).toEqual([0, 1]);
});

test("a timer stopped while paused ends when it was paused", async () => {
  const timer = await start("sleep");
  ctx.clock.advance(10 * MINUTE);
  await pauseTimer(ctx, timer);
  ctx.clock.advance(HOUR);
  expect((await stopTimer(ctx, timer)).endedAt).toBe(timer.startedAt + 10 * MINUTE);
});

test("stopping again, even hours later, leaves one entry of 15 minutes", async () => {
  const timer = await start("sleep");
  ctx.clock.advance(15 * MINUTE);
  await Promise.all([stopTimer(ctx, timer), stopTimer(ctx, timer)]);
  ctx.clock.advance(3 * HOUR);
  await stopTimer(ctx, timer);
  expect((await history()).map(({ values }) => values[idOf("duration")])).toEqual([900]);
  expect(await running()).toEqual([]);
});

test("each tracker has one timer, and keeps its own time", async () => {
  const me = await templateTracker(ctx, "me");
  const nap = await start("sleep");
  await expect(start("pump")).rejects.toThrow("timerRunning");
  ctx.clock.advance(5 * MINUTE);
  const workout = await start("workout", me);
  ctx.clock.advance(5 * MINUTE);
  expect([nap, workout].map((timer) => elapsedSeconds(timer, ctx.now()))).toEqual([600, 300]);
});

test("nursing switches sides, notes the last, and starts on the other one next time", async () => {
  const timer = await start("breastfeed");
  ctx.clock.advance(4 * MINUTE);
  await runTimerOn(ctx, timer, idOf("right"));
  ctx.clock.advance(6 * MINUTE);
  await runTimerOn(ctx, timer, idOf("left"));
  ctx.clock.advance(MINUTE);
  await expect(runTimerOn(ctx, timer, idOf("duration"))).rejects.toThrow("nothingToTime");
  expect((await stopTimer(ctx, timer)).values).toEqual(
    valuesOf(baby, { type: "breastfeed", left: 300, right: 360, lastSide: "left" }),
  );
  await log(ctx, baby, { type: "bottle", amount: 60 });
  expect((await start("breastfeed")).fieldId).toBe(idOf("right"));
});

test("the start can be corrected either way, but not past now", async () => {
  const timer = await start("sleep");
  ctx.clock.advance(10 * MINUTE);
  await correctTimerStart(ctx, timer, timer.startedAt - 5 * MINUTE);
  expect(elapsedSeconds((await running())[0], ctx.now())).toBe(900);
  await correctTimerStart(ctx, timer, timer.startedAt + 8 * MINUTE);
  expect(elapsedSeconds((await running())[0], ctx.now())).toBe(120);
  await expect(correctTimerStart(ctx, timer, ctx.now() + 1)).rejects.toThrow("timerStartTooLate");
});

test("a clock set back gives no negative duration", async () => {
  const timer = await start("sleep");
  ctx.clock.advance(-HOUR);
  const entry = await stopTimer(ctx, timer);
  expect([entry.values[idOf("duration")], entry.endedAt]).toEqual([0, entry.occurredAt]);
});

test("discarding logs nothing", async () => {
  const timer = await start("sleep");
  await discardTimer(ctx, timer);
  expect([await running(), await history()]).toEqual([[], []]);
  await expect(stopTimer(ctx, timer)).rejects.toThrow("timerGone");
});

test("a timer counts as forgotten after 24 hours", async () => {
  const timer = await start("sleep");
  expect(isLongRunning(timer, timer.startedAt + 24 * HOUR)).toBe(false);
  expect(isLongRunning(timer, timer.startedAt + 24 * HOUR + 1)).toBe(true);
});

test("moving the start later and back restores each side, and years ago is refused", async () => {
  ctx.clock.advance(41_000);
  const timer = await start("breastfeed");
  ctx.clock.advance(10 * MINUTE);
  await runTimerOn(ctx, timer, idOf("right"));
  ctx.clock.advance(5 * MINUTE);
  const sides = async () => {
    const [current] = await running();
    return ["left", "right"].map((key) => elapsedSeconds(current, ctx.now(), idOf(key)) / 60);
  };
  await correctTimerStart(ctx, timer, timer.startedAt + 12 * MINUTE);
  expect(await sides()).toEqual([0, 3]);
  await correctTimerStart(ctx, timer, timer.startedAt - 41_000);
  expect(await sides()).toEqual([10, 5]);
  await expect(correctTimerStart(ctx, timer, Date.parse("2018-03-10"))).rejects.toThrow(
    "timerStartTooEarly",
  );
});

describe("a timer that another device started while offline", () => {
  async function arrive(type, minutesLater) {
    const first = await start("sleep");
    ctx.clock.advance(minutesLater * MINUTE);
    const [startedAt, values] = [ctx.now(), valuesOf(baby, { type })];
    const segments = [{ fieldId: first.fieldId, from: startedAt, to: null }];
    await ctx.db.write((tx) =>
      putRows(tx, timers, [{ ...first, id: "other", startedAt, values, segments }]),
    );
    ctx.clock.advance(30 * MINUTE);
    return first;
  }

  test.each([["first"], ["other"]])("is the same nap, whether the %s is stopped", async (which) => {
    const first = await arrive("sleep", 2);
    expect(await running()).toMatchObject([{ id: first.id }]);
    await stopTimer(ctx, which === "first" ? first : { ...first, id: "other" });
    expect(await running()).toEqual([]);
    expect(await history()).toMatchObject([{ values: { [idOf("duration")]: 32 * 60 } }]);
  });

  test.each([
    ["pump", 2],
    ["sleep", 300],
  ])("stays for the user to settle if it times %s from %i min later", async (type, minutes) => {
    await stopTimer(ctx, await arrive(type, minutes));
    expect(await running()).toMatchObject([{ id: "other" }]);
  });
});
