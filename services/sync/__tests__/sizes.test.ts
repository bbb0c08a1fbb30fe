// The relay sees each record's size, which must not tell it what kind of entry was logged.
import { edit, jot, sharedBaby, storedOnRelay } from "@/__tests__/helpers/syncScenes";
import {
  firstReleaseTracker,
  loadTracker,
  log,
  templateTracker,
  valuesOf,
} from "@/__tests__/helpers/testContext";
import { testWorld } from "@/__tests__/helpers/testWorld";
import { newestKeyOf, recordOf } from "@/__tests__/lyingRelay/lies";
import { demoDataOf, demoEntries } from "@/dev/demo/generate";
import { openRecord } from "@/services/crypto/records";
import { insertEntries } from "@/services/logging/entries";
import { pauseTimer, runTimerOn, startTimer, stopTimer } from "@/services/timers/timers";
import { fieldByKey } from "@/services/trackers/fields";
import { upgradeTracker } from "@/services/trackers/upgrade";
import { MINUTE } from "@/utils/time";

const SEALED_BYTES = 224;
/** Its units leave no amount whole, so numbers take the most room. */
const US = { system: "us", currency: "$" };

async function entrySizes(world, tracker) {
  const records = await storedOnRelay(world, "records", tracker.id);
  const entries = records.filter(({ kind }) => kind === "entry");
  return [...new Set(entries.map(({ ciphertext }) => Buffer.byteLength(ciphertext, "base64")))];
}

async function upgradedTracker(ctx, key, region) {
  const { id } = await firstReleaseTracker(ctx, key, "en", region);
  await upgradeTracker(ctx, id, region);
  return loadTracker(ctx, id);
}

describe.each([
  ["made today", templateTracker],
  ["from version 0.1.0", upgradedTracker],
])("in a tracker %s", (_, makeTracker) => {
  test.each(["baby", "car", "me"])("months of %s entries are all one size", async (templateKey) => {
    const world = testWorld();
    const { ctx, sync } = await world.person();
    const tracker = await makeTracker(ctx, templateKey, US);
    const options = {
      templateKey,
      fields: tracker.fields,
      language: "en",
      now: ctx.now(),
      seed: 1,
    };
    const drafts = demoEntries(options, { days: demoDataOf(templateKey).days });
    await ctx.db.write((tx) => insertEntries(tx, tracker.id, drafts));
    await sync();
    expect(await entrySizes(world, tracker)).toEqual([SEALED_BYTES]);
  });
});

test("so are a timed feed with a pause, and a bottle with a note, after someone else's edit", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  await jot(owner, baby, "");
  await world.sync(owner, bob);
  const timer = await startTimer(bob.ctx, baby.id, valuesOf(baby, { type: "breastfeed" }));
  world.clock.advance(10 * MINUTE);
  await pauseTimer(bob.ctx, timer);
  world.clock.advance(5 * MINUTE);
  await runTimerOn(bob.ctx, timer, fieldByKey(baby.fields, "right").id);
  world.clock.advance(10 * MINUTE);
  const feed = await stopTimer(bob.ctx, timer);
  const bottle = await log(bob.ctx, baby, { type: "bottle", amount: 90, milk: "formula" });
  await world.sync(bob, owner);
  await edit(owner, feed, { occurredAt: feed.occurredAt - MINUTE });
  await edit(owner, bottle, { note: "Fell asleep half-way" });
  await owner.sync();
  expect(await entrySizes(world, baby)).toEqual([SEALED_BYTES]);
});

test("a member packs entries only once the owner has, who may still be on version 0.1.0", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const key = await newestKeyOf(bob, baby.id);
  const formats = [];
  for (const device of [bob, bob, owner, bob]) {
    const entry = await jot(device, baby, "");
    await world.sync(device, owner, bob);
    formats.push(openRecord(key, await recordOf(world, entry)).format);
  }
  expect(formats).toEqual(["json", "json", "packed", "packed"]);
});
