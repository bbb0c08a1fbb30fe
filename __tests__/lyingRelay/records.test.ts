import { openContent } from "@/__tests__/helpers/openContent";
import { edit, entryOn, jot, newPhoto, photosOn, sharedBaby } from "@/__tests__/helpers/syncScenes";
import { loadTracker, templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { newKey } from "@/services/crypto/cipher";
import { sealBlob, sealRecord } from "@/services/crypto/records";
import { deleteEntry, restoreEntry } from "@/services/logging/trash";
import { changeRole } from "@/services/sharing/members";
import { listOldEntriesQuestions } from "@/services/sync/recovery/refetch";
import { listReplacedVersions } from "@/services/versions/conflicts";
import { falsify, newestKeyOf, recordOf, stateOf, syncWith } from "./lies";

let world, owner, bob, baby, car;
beforeAll(async () => {
  ({ world, owner, bob, baby } = await sharedBaby());
  car = await templateTracker(owner.ctx, "car");
  await owner.sync();
});
afterEach(() => {
  owner.intercept = null;
});

/** An entry of Bob's that the owner has. */
async function sharedEntry(note, rest) {
  const entry = await jot(bob, baby, note, rest);
  await world.sync(bob, owner);
  return entry;
}

const flipped = (base64) => (base64[0] === "A" ? "B" : "A") + base64.slice(1);
const madeUp = (header, content) => ({ ...header, ...sealRecord(newKey(), header, content) });
const STAMPS = { version: 99, authorDeviceId: "relay" };

describe("a record", () => {
  test.each([
    ["with one bit changed", (real) => ({ ...real, ciphertext: flipped(real.ciphertext) })],
    ["cut short", (real) => ({ ...real, ciphertext: real.ciphertext.slice(0, -24) })],
    ["under another nonce", (real) => ({ ...real, nonce: flipped(real.nonce) })],
    ["dated later", (real) => ({ ...real, updatedAt: "2030-01-01T00:00:00.000Z" })],
    ["marked as deleted", (real) => ({ ...real, deleted: true })],
    ["of another generation", (real) => ({ ...real, keyGeneration: 2 })],
    ["of another kind", (real) => ({ ...real, kind: "timer" })],
    ["under another entry's id", (real, other) => ({ ...real, recordId: other.recordId })],
    ["with another's content", (real, { nonce, ciphertext }) => ({ ...real, nonce, ciphertext })],
    ["under a new id", (real) => ({ ...real, recordId: crypto.randomUUID() })],
    ["moved to another tracker", (real) => ({ ...real, trackerId: car.id })],
    [
      "sealed by the relay",
      (real) => madeUp(real, { ...STAMPS, occurredAt: 0, utcOffset: 0, values: {} }),
    ],
    ["deleted by the relay", (real) => madeUp({ ...real, deleted: true }, STAMPS)],
  ])("%s changes nothing", async (_, forge) => {
    const other = await sharedEntry("other");
    const entry = await sharedEntry("first");
    await edit(bob, entry, { note: "an edit that the owner has yet to pull" });
    await bob.sync();
    const forged = forge(await recordOf(world, entry), await recordOf(world, other));
    const before = await stateOf(owner);

    // Left to itself, the owner's repair would fetch Bob's true edit as a conflict.
    owner.intercept = async (name, _input, forward) => {
      if (name === "push") return { written: null, refused: [] };
      return name === "pull" ? { ...(await forward()), records: [forged] } : forward();
    };
    await owner.sync();
    expect(await stateOf(owner)).toEqual(before);
  });
});

test("a garbled copy that makes the owner send an older one undoes no edit", async () => {
  const entry = await sharedEntry("first");
  await edit(bob, entry, { note: "second" });
  await bob.sync();
  const real = await recordOf(world, entry);
  const garbled = { ...real, ciphertext: flipped(real.ciphertext) };
  falsify(owner, "pull", (page) => ({ ...page, records: [garbled] }));
  await owner.sync();
  owner.intercept = null;
  await world.sync(bob, owner);
  for (const device of [owner, bob]) expect((await entryOn(device, entry)).note).toBe("second");
});

describe("a true record played again", () => {
  const replays = {
    "in a pull": (old) => syncWith(owner, { records: [old] }),
    "after a made-up restore": (old) =>
      syncWith(owner, { resets: [{ trackerId: baby.id, reason: "restored" }], records: [old] }),
    async "as a push's conflict"(old) {
      await jot(owner, baby, "something to push");
      falsify(owner, "push", (result) => {
        owner.intercept = null;
        const { recordId, kind } = old;
        return { ...result, refused: [{ recordId, kind, reason: "conflict", current: old }] };
      });
      await owner.sync();
    },
  };

  describe.each(Object.entries(replays))("%s", (_, replay) => {
    test("undoes no edit, deletion or restore", async () => {
      const entry = await sharedEntry("first");
      const history = [];
      for (const [step, note] of [
        [() => edit(bob, entry, { note: "second" }), "second"],
        [() => deleteEntry(bob.ctx, baby.id, entry.id), null],
        [() => restoreEntry(bob.ctx, baby.id, entry.id), "second"],
      ]) {
        history.push(await recordOf(world, entry));
        await step();
        await world.sync(bob, owner);
        for (const old of history) {
          await replay(old);
          await bob.sync();
          for (const device of [owner, bob]) {
            const row = await entryOn(device, entry);
            expect(row.deleted ? null : row.note).toBe(note);
          }
        }
      }
      expect(await owner.ctx.db.read(listReplacedVersions)).toEqual([]);
    });
  });
});

test.each([
  ["restored", []],
  ["expired", [1]],
])("withholding everything as %s deletes nothing", async (reason, questions) => {
  const { world, owner, baby } = await sharedBaby();
  await jot(owner, baby, "kept");
  await owner.sync();
  const before = await stateOf(owner);
  falsify(owner, "pull", (page) => ({
    ...page,
    resets: [{ trackerId: baby.id, reason }],
    records: [],
  }));
  await owner.sync();
  expect(await stateOf(owner)).toEqual(before);
  const asked = await owner.ctx.db.read(listOldEntriesQuestions);
  expect(asked.map(({ count }) => count)).toEqual(questions);

  const tablet = await world.link(owner);
  await tablet.sync();
  expect(await notesOn(tablet, baby.id)).toEqual(["kept"]);
});

test("an editor who is made a viewer is not led to a version before the last synced one", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const entry = await jot(owner, baby, "first");
  await owner.sync();
  const old = await recordOf(world, entry);
  await edit(owner, entry, { note: "second" });
  await world.sync(owner, bob);
  await edit(bob, entry, { note: "unsent" });
  await changeRole(owner.ctx, baby.id, bob.userId, "viewer");
  await owner.sync();
  const second = await recordOf(world, entry);

  falsify(bob, "pull", (page) => ({ ...page, records: [old] }));
  await bob.sync();
  expect(await notesOn(bob, baby.id)).toEqual(["unsent"]);
  await syncWith(bob, { records: [second] });
  const resets = [{ trackerId: baby.id, reason: "restored" }];
  falsify(bob, "pull", (page) => ({ ...page, resets, records: [old] }));
  await bob.sync();
  expect(await notesOn(bob, baby.id)).toEqual(["second"]);
});

test("a field that comes with another type keeps the one that it had", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const field = baby.fields.find(({ type }) => type === "number");
  const [real, key] = [await recordOf(world, field, "field"), await newestKeyOf(bob, baby.id)];
  const content = { ...openContent(key, real), type: "text", version: 2 };
  await syncWith(owner, { records: [{ ...real, ...sealRecord(key, real, content) }] });
  expect((await loadTracker(owner.ctx, baby.id)).fields).toContainEqual(
    expect.objectContaining({ id: field.id, type: "number", version: 1 }),
  );
  expect(owner.engine.getState().unreadable).toBe(1);
});

describe("a blob", () => {
  const blobOf = async (photoId) =>
    (await world.relay.store.find("blobs", { trackerId: baby.id, photoId }))[0];

  test.each([
    [
      "with one bit changed",
      ({ bytes }) => ({ bytes: bytes.map((byte, at) => byte ^ (at === 30)) }),
    ],
    ["that lacks its last chunk", ({ bytes }) => ({ bytes: bytes.slice(0, 20 + 65536 + 16) })],
    ["that is empty", () => ({ bytes: new Uint8Array() })],
    ["of another photo", (_real, other) => ({ bytes: other.bytes })],
    ["of another generation", () => ({ generation: 2 })],
    [
      "sealed by the relay",
      async (real) => ({ bytes: await sealBlob(newKey(), real, real.bytes) }),
    ],
  ])("%s is not shown, and the true one still arrives", async (_, forge) => {
    const large = "x".repeat(70_000);
    const photos = [await newPhoto(bob, large), await newPhoto(bob, "other")];
    const entry = await jot(bob, baby, "with photos", { photos });
    await bob.sync();
    const forged = await forge(await blobOf(photos[0].id), await blobOf(photos[1].id));
    falsify(owner, "getBlob", (blob, { photoId }) =>
      photoId === photos[0].id ? { ...blob, ...forged } : blob,
    );
    await owner.sync();
    expect(await photosOn(owner, entry)).toEqual([null, "other"]);

    owner.intercept = null;
    await owner.engine.fetchPhoto(baby.id, photos[0].id);
    expect(await photosOn(owner, entry)).toEqual([large, "other"]);
  });
});
