import {
  edit,
  entryOn,
  jot,
  keysHeldBy,
  sharedBaby,
  storedOnRelay,
} from "@/__tests__/helpers/syncScenes";
import { loadTracker } from "@/__tests__/helpers/testContext";
import { openRecord, sealRecord } from "@/services/crypto/records";

/** Someone who holds the key writes a record again, as another release or a mischief-maker might. */
async function rewrite(world, writer, { trackerId, id }, changes, headerChanges = {}) {
  const [key] = await keysHeldBy(writer, trackerId);
  const stored = (await storedOnRelay(world, "records", trackerId)).find(
    ({ recordId }) => recordId === id,
  );
  const plain = openRecord(key, stored);
  const header = { ...stored, ...headerChanges, replaces: stored.nonce };
  const record = { ...header, ...sealRecord(key, header, { ...plain, version: 5, ...changes }) };
  await writer.engine.ask(({ relay }) => relay.push({ records: [record] }));
  return () =>
    storedOnRelay(world, "records", trackerId).then((all) =>
      openRecord(
        key,
        all.find(({ recordId }) => recordId === id),
      ),
    );
}

let scene;
beforeAll(async () => {
  scene = await sharedBaby();
});

async function syncedEntry() {
  const entry = await jot(scene.owner, scene.baby, "good");
  await scene.owner.sync();
  return entry;
}

test("properties from a later release survive an edit here", async () => {
  const { world, owner, bob } = scene;
  const entry = await syncedEntry();
  const readBack = await rewrite(world, bob, entry, { place: { lat: 1 } });
  await owner.sync();
  await edit(owner, entry, { note: "edited" });
  await owner.sync();
  expect(await readBack()).toMatchObject({ note: "edited", place: { lat: 1 }, version: 6 });
});

test("a record that breaks the form's rules is still taken", async () => {
  const { world, owner, bob } = scene;
  const entry = await syncedEntry();
  await rewrite(world, bob, entry, { values: { unknownField: 9e20 }, note: "x".repeat(3000) });
  await owner.sync();
  expect((await entryOn(owner, entry)).values).toEqual({ unknownField: 9e20 });
});

test.each([
  [{ note: 5 }],
  [{ values: { field: { nested: true } } }],
  [{ values: null }],
  [{ photoIds: [1] }],
  [{ occurredAt: 9e15 }],
  [{ utcOffset: 1e9 }],
  [{ version: "9" }],
  [{ lineage: [] }],
  [{}, { updatedAt: "9999-12-31T23:59:59.999Z" }],
])(
  "the malformed %j %j is hidden and counted, and an edit replaces it",
  async (...[changes, header]) => {
    const { world, owner, bob } = scene;
    const entry = await syncedEntry();
    const readBack = await rewrite(world, bob, entry, changes, header);
    await owner.sync();
    expect([(await entryOn(owner, entry)).version, owner.engine.getState().unreadable]).toEqual([
      1, 1,
    ]);
    await edit(owner, entry, { note: "healed" });
    await owner.sync();
    expect([(await readBack()).note, owner.engine.getState().unreadable]).toEqual(["healed", 0]);
  },
);

test("no record deletes a tracker or gives a rating endless steps", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const [first] = baby.fields;
  await rewrite(world, owner, { trackerId: baby.id, id: baby.id }, {}, { deleted: true });
  await rewrite(world, owner, first, { type: "rating", max: 1e12 });
  await bob.sync();
  expect((await loadTracker(bob.ctx, baby.id)).fields.map(({ type }) => type)).toEqual(
    baby.fields.map(({ type }) => type),
  );
  expect(bob.engine.getState().unreadable).toBe(2);
});
