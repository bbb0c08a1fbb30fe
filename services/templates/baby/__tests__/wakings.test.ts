import { log } from "@/__tests__/helpers/testContext";
import { seededRandom } from "@/dev/demo/random";
import { byId, report, start, view } from "@/services/insights/__tests__/helpers";
import { pastWindows } from "@/services/templates/baby/nextNap";
import { stretchesOf, wakingsOf } from "@/services/templates/baby/wakings";
import { DAY, HOUR, MINUTE } from "@/utils/time";

const sleep = ({ ctx, tracker }, at, minutes) =>
  log(ctx, tracker, { type: "sleep", duration: minutes * 60 }, `2025-03-${at}:00+01:00`);

test("nights and awake windows, worked by hand", async () => {
  const baby = await start("baby");
  for (const [at, minutes] of [
    // A week earlier: 3 h, a waking, then 2 h.
    ["01T22:00", 180],
    ["02T01:30", 120],
    // A late nap, 90 min awake, then 4 h, a waking, 3 h, a waking and 2 h until 06:00.
    ["08T18:00", 30],
    ["08T20:00", 240],
    ["09T00:30", 180],
    ["09T04:00", 120],
    // 2 h awake, then a nap that both parents logged, until 09:30.
    ["09T08:00", 60],
    ["09T08:30", 60],
    // 3 h awake. The 8½ h after this nap hide a sleep that was not logged.
    ["09T12:30", 30],
    ["09T21:30", 480],
  ]) {
    await sleep(baby, at, minutes);
  }
  const cards = byId((await view(baby.ctx, baby.tracker, "week")).sections);
  const values = (id) => cards[id].figures.map(({ value }) => value.value);
  expect(values("longestStretch")).toEqual([6 * 3600, 3 * 3600]);
  expect(values("nightWakings")).toEqual([1, 1]);
  expect(values("awakeWindows")).toEqual([2 * 3600]);
  expect(cards.nightWakings.chart).toMatchObject({ step: "week", points: { length: 8 } });
});

test("a night that is not over counts in no figure", async () => {
  const baby = await start("baby", "2025-03-10T03:00:00+01:00");
  await sleep(baby, "09T20:00", 120);
  expect((await report(baby.ctx, baby.tracker)).sections.longestStretch).toBeUndefined();
});

describe("the likely next nap", () => {
  /** Three awake windows a day, of 100, 105, 110… minutes. Today the baby wakes at 11:00. */
  async function napsOn(days) {
    const baby = await start("baby", "2025-03-10T11:30:00+01:00");
    let awake = 100;
    for (const day of days) {
      let at = Date.parse(`2025-03-0${day}T06:00:00+01:00`);
      for (let nap = 0; nap < 4; nap++) {
        await log(
          baby.ctx,
          baby.tracker,
          { type: "sleep", duration: 1800 },
          new Date(at).toISOString(),
        );
        at += (30 + awake) * MINUTE;
        if (nap < 3) awake += 5;
      }
    }
    await sleep(baby, "10T10:00", 60);
    return { ...baby, nextNap: async () => (await report(baby.ctx, baby.tracker)).summary.nextNap };
  }

  test("runs from the second shortest of 15 windows to the second longest, until it has passed", async () => {
    const { ctx, nextNap } = await napsOn([4, 5, 6, 7, 8]);
    expect((await nextNap()).text).toBe("12:45–13:45");
    ctx.clock.set("2025-03-10T13:46:00+01:00");
    expect(await nextNap()).toBeUndefined();
  });

  test("needs five days", async () => {
    expect(await (await napsOn([5, 6, 7, 8])).nextNap()).toBeUndefined();
  });

  test("is not shown while the baby sleeps", async () => {
    const baby = await napsOn([4, 5, 6, 7, 8]);
    await sleep(baby, "10T11:20", 60);
    expect(await baby.nextNap()).toBeUndefined();
  });

  /** Awake windows that grow with age and through the day, and scatter with a long tail. */
  function simulatedSleeps(seed) {
    const random = seededRandom(seed);
    const sleeps = [];
    for (let day = 0; day < 90; day++) {
      let at = day * DAY + random.between(6, 7.5) * HOUR;
      sleeps.push({ occurredAt: day * DAY - 4 * HOUR, endedAt: at });
      for (let nap = 0; ; nap++) {
        const scatter = Math.exp(random.between(-0.4, 0.4) + random.between(-0.4, 0.4));
        at += (70 + day * 0.6 + nap * 8) * scatter * MINUTE;
        if (at > day * DAY + 18 * HOUR) break;
        const endedAt = at + random.between(30, 100) * MINUTE;
        if (random.chance(0.95)) sleeps.push({ occurredAt: at, endedAt });
        at = endedAt;
      }
    }
    return sleeps.map((times) => ({ ...times, utcOffset: 0, values: {} }));
  }

  test.each([1, 2, 3, 4, 5])("holds about 2 times in 3 for simulated baby %i", (seed) => {
    const wakings = wakingsOf(stretchesOf(simulatedSleeps(seed), { id: "duration" }));
    const { given, held } = pastWindows(wakings, 0);
    expect(given).toBeGreaterThan(250);
    expect(held / given).toBeGreaterThan(0.64);
    expect(held / given).toBeLessThan(0.78);
  });
});
