import { jot, newPhoto, photosOn, sharedBaby } from "@/__tests__/helpers/syncScenes";
import { valuesOf } from "@/__tests__/helpers/testContext";
import { entriesOn, notesOn } from "@/__tests__/helpers/testWorld";
import { migrate } from "@/db/migrate";
import { StorageError } from "@/db/storageError";
import { listNotices } from "@/db/sync/notices";
import { OFFER_SLICE } from "@/db/sync/offers";
import { listTrackers } from "@/db/trackers";
import migrations from "@/drizzle/migrations.json";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { runHousekeeping } from "@/services/housekeeping";
import { insertEntries } from "@/services/logging/entries";
import { changeRole, revokeMember } from "@/services/sharing/members";
import { dismissNotice, keepOffer, matchOthers } from "@/services/sync";

const MANY = 2 * OFFER_SLICE + 7;

/** Many share one time, so that a slice ends among them. Returns their notes. */
async function logMany({ ctx }, baby, name) {
  const values = valuesOf(baby, { type: "diaper", diaper: "wet" });
  const drafts = Array.from({ length: MANY }, (_, index) => ({
    values,
    occurredAt: ctx.now() - (index % 3),
    note: `${name} ${index}`,
  }));
  await ctx.db.write((tx) => insertEntries(tx, baby.id, drafts));
  return drafts.map(({ note }) => note);
}

const noticesOn = ({ ctx }) => ctx.db.read(listNotices);
const countOn = async ({ ctx }, table) =>
  (await ctx.db.read(({ query }) => query(`select count(*) from ${table}`, [])))[0][0];

/** Runs `work` until `isTime`, fails every write from then on, and starts the app again. */
async function cutOff(device, isTime, work) {
  const { db } = device.ctx;
  const write = db.write.bind(db);
  let isCut = false;
  db.write = async (change) => {
    isCut ||= await isTime();
    if (isCut) throw new StorageError("failed", "cut off");
    return write(change);
  };
  await work().catch(() => {});
  expect(isCut).toBe(true);
  await device.restart();
}

const hasOffered = (device) => async () => (await countOn(device, "offeredEntries")) > 0;

/** Bob has yet to hear that he is revoked. */
async function revokedBob() {
  const scene = await sharedBaby();
  const { world, owner, bob, baby } = scene;
  await logMany(owner, baby, "the owner's");
  const sent = await logMany(bob, baby, "sent");
  await world.sync(owner, bob);
  const unsent = await logMany(bob, baby, "unsent");
  await jot(bob, baby, "photo", { photos: [await newPhoto(bob, "park")] });
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await owner.sync();
  return { ...scene, notes: [...sent, ...unsent, "photo"].sort() };
}

test("losing a tracker and keeping its offer both finish at the next launch, with each entry once", async () => {
  const { bob, notes } = await revokedBob();
  await cutOff(bob, hasOffered(bob), bob.sync);
  expect(await countOn(bob, "offeredEntries")).toBeLessThanOrEqual(OFFER_SLICE);
  expect([await bob.ctx.db.read(listTrackers), await noticesOn(bob)]).toEqual([[], []]);

  await runHousekeeping(bob.ctx);
  const [notice] = await noticesOn(bob);
  expect(notice).toMatchObject({ offeredCount: 2 * MANY + 1, unsentCount: MANY + 1 });
  expect([await countOn(bob, "entries"), await countOn(bob, "trackers")]).toEqual([0, 0]);

  const hasKeptSome = async () => (await countOn(bob, "entries")) > 0;
  await cutOff(bob, hasKeptSome, () => keepOffer(bob.ctx, notice.id, "Kept"));
  expect(await countOn(bob, "entries")).toBe(OFFER_SLICE);
  await expect(keepOffer(bob.ctx, notice.id, "Twice")).rejects.toThrow();

  await Promise.all([runHousekeeping(bob.ctx), dismissNotice(bob.ctx, notice.id), bob.sync()]);
  const [kept, ...others] = await bob.ctx.db.read(listTrackers);
  expect(await notesOn(bob, kept.id)).toEqual(notes);
  const withPhoto = (await entriesOn(bob, kept.id)).find(({ note }) => note === "photo");
  expect(await photosOn(bob, withPhoto)).toEqual(["park"]);
  expect([others, await countOn(bob, "notices")]).toEqual([[], 0]);
});

test("joining again in the middle of a removal leaves only the unsent entries on offer", async () => {
  const { world, owner, bob, baby } = await revokedBob();
  await cutOff(bob, hasOffered(bob), bob.sync);
  await world.share(owner, baby.id, bob);
  expect(await notesOn(bob, baby.id)).toEqual(await notesOn(owner, baby.id));
  const notices = await noticesOn(bob);
  expect(notices).toMatchObject([
    { kind: "rejoined", offeredCount: MANY + 1, unsentCount: MANY + 1 },
  ]);

  await dismissNotice(bob.ctx, notices[0].id);
  expect([await countOn(bob, "notices"), await countOn(bob, "offeredEntries")]).toEqual([0, 0]);
});

test("a new viewer is offered the unsent entries, and then those that a restore has lost", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const shared = await logMany(owner, baby, "shared");
  await world.sync(owner, bob);
  const backup = await world.relay.backup();
  await logMany(bob, baby, "lost");
  await bob.sync();
  await world.relay.restore(backup);
  await logMany(bob, baby, "unsent");
  await changeRole(owner.ctx, baby.id, bob.userId, "viewer");
  await owner.sync();

  await cutOff(bob, hasOffered(bob), bob.sync);
  await bob.sync();
  await matchOthers(bob.engine, baby.id);
  await bob.sync();
  expect(await noticesOn(bob)).toMatchObject([
    { kind: "madeViewer", offeredCount: MANY },
    { kind: "matchedOthers", offeredCount: MANY },
  ]);
  expect(await notesOn(bob, baby.id)).toEqual(shared.sort());
});

test("an offer stored by the first release keeps its tracker and knows its unsent entries", async () => {
  const driver = openNodeDriver();
  await driver.exec(`${migrations.slice(0, 2).flat().join("\n")} pragma user_version = 2`);
  const tracker = { name: "Bébé", fields: [] };
  const [sent, unsent] = ["sent", 'un"sent ✓'].map((note) => ({
    id: "e",
    values: { a: 0.1 },
    note,
  }));
  await driver.query(
    `insert into notices (id, kind, trackerId, trackerName, people, createdAt, unsentCount, unsent)
     values ('n', 'left', 't', '', '[]', 0, 1, ?), ('m', 'lostAccess', 't', '', '[]', 0, 0, null)`,
    [JSON.stringify({ tracker, entries: [unsent] })],
  );
  await driver.query(
    "insert into offeredEntries (noticeId, photos, entry) select 'n', '[]', value from json_each(?)",
    [JSON.stringify([sent, unsent])],
  );
  await migrate(driver);
  expect(await driver.query("select tracker from notices order by rowid", [])).toEqual([
    [JSON.stringify(tracker)],
    [null],
  ]);
  expect(await driver.query("select entry ->> 'note', isUnsent from offeredEntries", [])).toEqual([
    [sent.note, 0],
    [unsent.note, 1],
  ]);
});
