import { rewrite } from "@/__tests__/helpers/rewrite";
import { edit, entryOn, jot, sharedBaby } from "@/__tests__/helpers/syncScenes";
import { loadTracker } from "@/__tests__/helpers/testContext";
import { deleteEntry } from "@/services/logging/trash";
import { revokeMember } from "@/services/sharing/members";
import { updateTracker } from "@/services/trackers/trackers";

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
  [{ values: null }],
  [{ photoIds: [1] }],
  [{ occurredAt: 9e15 }],
  [{ utcOffset: 1e9 }],
  [{ version: "9" }],
  [{ lineage: [] }],
])("the malformed %j is repaired by a device with a good copy", async (changes) => {
  const { world, owner, bob } = scene;
  const entry = await syncedEntry();
  const readBack = await rewrite(world, bob, entry, changes);
  await owner.sync();
  expect(await readBack()).toMatchObject({ note: "good", version: 1 });
  expect(owner.engine.getState().unreadable).toBe(0);
});

describe.each([5, Number.MAX_VALUE])("at version %d, an entry dated", (version) => {
  test.each(["9000-01-01T00:00:00.000Z", "9999-12-31T23:59:59.999Z", "2100-01-01T00:00:00.000Z"])(
    "%s can still be edited and deleted",
    async (updatedAt) => {
      const { world, owner, bob, cat, baby } = scene;
      const entry = await syncedEntry();
      await rewrite(world, bob, entry, { note: "false", version }, { updatedAt });
      await world.sync(owner, cat);
      expect((await entryOn(cat, entry)).note).toBe("false");
      await edit(owner, entry, { note: "true" });
      await world.sync(owner, cat, owner);
      expect([(await entryOn(owner, entry)).note, (await entryOn(cat, entry)).note]).toEqual([
        "true",
        "true",
      ]);
      await deleteEntry(cat.ctx, baby.id, entry.id);
      await world.sync(cat, owner);
      expect((await entryOn(owner, entry)).deleted).toBe(true);
    },
  );
});

describe("from a newer release", () => {
  test("a tracker of an unknown template shows, and keeps its key through an edit", async () => {
    const { world, owner, baby } = await sharedBaby();
    const readBack = await rewrite(
      world,
      owner,
      { trackerId: baby.id, id: baby.id },
      { templateKey: "garden" },
    );
    await owner.sync();
    await updateTracker(owner.ctx, baby.id, {
      ...(await loadTracker(owner.ctx, baby.id)),
      name: "Mia",
    });
    await owner.sync();
    expect(await readBack()).toMatchObject({ name: "Mia", templateKey: "garden" });
  });

  test("a field of an unknown type is not asked for, and keeps its type through an edit", async () => {
    const { world, owner, baby } = await sharedBaby();
    const id = owner.ctx.newId();
    const content = { label: "Place", type: "location", sortIndex: 99 };
    const readBack = await rewrite(world, owner, baby.fields.at(-1), content, { recordId: id });
    await owner.sync();
    const tracker = await loadTracker(owner.ctx, baby.id);
    expect(tracker.fields.at(-1)).toMatchObject({ id, label: "Place", archived: true });
    await updateTracker(owner.ctx, baby.id, {
      ...tracker,
      fields: [tracker.fields.at(-1), ...tracker.fields.slice(0, -1)],
    });
    await owner.sync();
    expect(await readBack()).toMatchObject({ type: "location", archived: false, sortIndex: 0 });
  });

  test("an entry with an unknown form of value shows, and keeps it through an edit", async () => {
    const { world, owner, bob } = scene;
    const entry = await syncedEntry();
    const values = { ...entry.values, place: { lat: 1 } };
    const readBack = await rewrite(world, bob, entry, { values, note: "newer" });
    await owner.sync();
    expect(await entryOn(owner, entry)).toEqual(
      expect.objectContaining({ note: "newer", values: entry.values }),
    );
    await edit(owner, entry, { note: "edited" });
    await owner.sync();
    expect(await readBack()).toMatchObject({ note: "edited", values });
  });

  test("a record of an unknown kind holds up no other, and follows a change of key", async () => {
    const { world, owner, bob, cat, baby } = await sharedBaby();
    const entry = await jot(bob, baby, "known");
    await bob.sync();
    const header = { kind: "comment", recordId: bob.ctx.newId() };
    const readBack = await rewrite(world, bob, entry, { text: "hello" }, header);
    await owner.sync();
    expect((await entryOn(owner, entry)).note).toBe("known");
    await revokeMember(owner.ctx, baby.id, cat.userId);
    await world.sync(owner, owner);
    expect(await readBack(owner)).toMatchObject({ text: "hello" });
  });
});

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
