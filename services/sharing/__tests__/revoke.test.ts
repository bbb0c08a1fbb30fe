import { openContent } from "@/__tests__/helpers/openContent";
import {
  countOpenedBy,
  cutAt,
  edit,
  jot,
  justBefore,
  keysHeldBy,
  newPhoto,
  photosOn,
  sharedBaby,
  storedOnRelay,
} from "@/__tests__/helpers/syncScenes";
import { loadTracker, templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { findNotice, listNotices } from "@/db/sync/notices";
import { listUnsentOffered } from "@/db/sync/offers";
import { newKey } from "@/services/crypto/cipher";
import { sealRecord } from "@/services/crypto/records";
import { deleteEntry } from "@/services/logging/trash";
import { createInvite, listInvites } from "@/services/sharing/invites";
import { joinTracker, previewInvite } from "@/services/sharing/join";
import { readLabels } from "@/services/sharing/labels";
import { leaveTracker } from "@/services/sharing/leave";
import {
  cancelMemberChange,
  confirmMembers,
  readSharing,
  revokeMember,
} from "@/services/sharing/members";
import { readSyncedTracker } from "@/services/sync/engine/connection";
import { grantsFor } from "@/services/sync/keys/statements";
import { listReplacedVersions } from "@/services/versions/conflicts";

const sharingOn = ({ ctx }, { id }) => ctx.db.read((session) => readSharing(session, id));
const labelsOn = async (device, baby) =>
  (await sharingOn(device, baby)).members.map(({ label }) => label);
const generations = async (world, { id }) => [
  ...new Set((await storedOnRelay(world, "records", id)).map((record) => record.keyGeneration)),
];

test("after a revoke nothing opens with an old key, and a member who was offline loses nothing", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const own = await templateTracker(bob.ctx, "car");
  const entry = await jot(bob, baby, "bob's", { photos: [await newPhoto(bob, "bath")] });
  await deleteEntry(bob.ctx, baby.id, (await jot(bob, baby, "deleted")).id);
  await bob.sync();
  const oldKeys = await keysHeldBy(bob, baby.id);
  expect(await countOpenedBy(oldKeys, world, baby.id)).toBeGreaterThan(3);
  await jot(cat, baby, "cat's, offline");
  await jot(bob, baby, "never sent");
  await createInvite(owner.engine, baby.id, { role: "viewer", ownerLabel: "Owner" });

  await revokeMember(owner.ctx, baby.id, bob.userId);
  await jot(owner, baby, "after");
  expect((await sharingOn(owner, baby)).members[1]).toMatchObject({
    label: "Bob",
    pending: "revoke",
  });
  await world.sync(owner, bob, cat, owner);

  expect(await countOpenedBy(oldKeys, world, baby.id)).toBe(0);
  expect(await generations(world, baby)).toEqual([2]);
  expect(await listInvites(owner.engine, baby.id)).toEqual([]);
  expect(await sharingOn(owner, baby)).toMatchObject({ isReencrypting: false });
  for (const device of [owner, cat]) {
    expect(await notesOn(device, baby.id)).toEqual(["after", "bob's", "cat's, offline"]);
    expect(await photosOn(device, entry)).toEqual(["bath"]);
    expect(await labelsOn(device, baby)).toEqual(["Owner", "Cat"]);
  }
  const later = await world.link(cat);
  await later.sync();
  expect(
    (await later.ctx.db.read((session) => readLabels(session, baby.id)))(bob.userId).label,
  ).toBe("Bob");

  expect([await loadTracker(bob.ctx, baby.id), (await loadTracker(bob.ctx, own.id)).dirty]).toEqual(
    [null, false],
  );
  expect([...bob.ctx.secrets.items.keys()].filter((name) => name.includes(baby.id))).toEqual([]);
  const [notice] = await bob.ctx.db.read(listNotices);
  const unsent = await bob.ctx.db.read(async (session) => ({
    ...(await findNotice(session, notice.id)),
    entries: await listUnsentOffered(session, notice.id),
  }));
  expect(notice).toMatchObject({ kind: "lostAccess", trackerName: "Baby", unsentCount: 1 });
  expect([unsent.entries[0].note, unsent.tracker.fields.length]).toEqual([
    "never sent",
    baby.fields.length,
  ]);
});

test.each([
  ["revoke", "before"],
  ["revoke", "after"],
  ["push", "after"],
  ["putBlob", "before"],
])(
  "a revoke cut off at %s (%s) resumes, and nothing new goes under the old key",
  async (call, when) => {
    const { world, owner, bob, baby } = await sharedBaby();
    await jot(owner, baby, "old", { photos: [await newPhoto(owner, "bath")] });
    await owner.sync();
    const oldKeys = await keysHeldBy(bob, baby.id);
    const exposed = await countOpenedBy(oldKeys, world, baby.id);
    await revokeMember(owner.ctx, baby.id, bob.userId);
    await jot(owner, baby, "new");
    cutAt(owner, call, when);
    await expect(owner.sync()).rejects.toThrow();
    expect(await countOpenedBy(oldKeys, world, baby.id)).toBeLessThanOrEqual(exposed);

    owner.intercept = null;
    await owner.restart();
    await owner.sync();
    expect([await countOpenedBy(oldKeys, world, baby.id), await generations(world, baby)]).toEqual([
      0,
      [2],
    ]);
  },
);

test("two of the owner's devices revoke at once", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const tablet = await world.link(owner);
  await tablet.sync();
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await revokeMember(tablet.ctx, baby.id, cat.userId);
  justBefore(owner, "revoke", tablet.sync);
  await world.sync(owner, tablet, bob, cat);
  expect([await labelsOn(tablet, baby), await generations(world, baby)]).toEqual([["Owner"], [3]]);
  expect([await loadTracker(bob.ctx, baby.id), await loadTracker(cat.ctx, baby.id)]).toEqual([
    null,
    null,
  ]);
});

test.each(["before", "after"])("an edit that lands %s its re-encryption stands", async (when) => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const entry = await jot(owner, baby, "old");
  await world.sync(owner, cat);
  await edit(cat, entry, { note: "edited" });
  await revokeMember(owner.ctx, baby.id, bob.userId);
  if (when === "before") justBefore(owner, "push", cat.sync);
  else justBefore(cat, "push", owner.sync);
  await (when === "before" ? world.sync(owner, cat) : world.sync(cat, owner));
  for (const device of [owner, cat]) {
    expect([
      await notesOn(device, baby.id),
      await device.ctx.db.read(listReplacedVersions),
    ]).toEqual([["edited"], []]);
  }
  expect(await generations(world, baby)).toEqual([2]);
});

test("a record that slips in just before the revoke is re-encrypted too", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  await jot(bob, baby, "slipped in");
  await revokeMember(owner.ctx, baby.id, bob.userId);
  justBefore(owner, "revoke", bob.sync);
  await world.sync(owner, owner);
  expect([await notesOn(owner, baby.id), await generations(world, baby)]).toEqual([
    ["slipped in"],
    [2],
  ]);
});

test("if someone joins meanwhile, the owner is asked again and nothing is sent until then", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const dan = await world.person("dan");
  const { code } = await createInvite(owner.engine, baby.id, {
    role: "viewer",
    ownerLabel: "Owner",
  });
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await jot(owner, baby, "private");
  justBefore(owner, "revoke", async () =>
    joinTracker(dan.engine, await previewInvite(dan.engine, code), "Dan"),
  );
  await world.sync(owner, bob);
  const unseen = (await sharingOn(owner, baby)).members.filter(({ isUnseen }) => isUnseen);
  expect([unseen.map(({ label }) => label), await notesOn(bob, baby.id)]).toEqual([["Dan"], []]);

  await confirmMembers(owner.ctx, baby.id);
  await world.sync(owner, dan);
  expect([await labelsOn(dan, baby), await notesOn(dan, baby.id)]).toEqual([
    ["Owner", "Cat", "Dan"],
    ["private"],
  ]);
});

test("a pending revoke can be called off", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await cancelMemberChange(owner.ctx, baby.id, bob.userId);
  await owner.sync();
  expect(await generations(world, baby)).toEqual([1]);
  await expect(revokeMember(bob.ctx, baby.id, owner.userId)).rejects.toThrow("ownerOnly");
});

test.each(["told", "not yet told"])(
  "a revoked member who was %s can be invited again",
  async (told) => {
    const { world, owner, bob, baby } = await sharedBaby();
    await revokeMember(owner.ctx, baby.id, bob.userId);
    await jot(owner, baby, "meanwhile");
    await owner.sync();
    if (told === "told") await bob.sync();
    world.clock.advance(1000);
    await world.share(owner, baby.id, bob, "viewer", "Robert");
    expect(await loadTracker(bob.ctx, baby.id)).toMatchObject({ role: "viewer" });
    expect([await notesOn(bob, baby.id), await labelsOn(owner, baby)]).toEqual([
      ["meanwhile"],
      ["Owner", "Cat", "Robert"],
    ]);
  },
);

test("someone who leaves and comes back before the owner has noticed stays", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const { code } = await createInvite(owner.engine, baby.id, {
    role: "viewer",
    ownerLabel: "Owner",
  });
  await leaveTracker(bob.engine, baby.id);
  await joinTracker(bob.engine, await previewInvite(bob.engine, code), "Bob");
  await world.sync(owner, bob);
  expect((await sharingOn(owner, baby)).members[1]).toMatchObject({ label: "Bob", role: "viewer" });
});

test.each(["putGrants", "publishTracker"])(
  "a member cannot put off their revoke by calling %s before each try",
  async (call) => {
    const { owner, bob, baby } = await sharedBaby();
    const sendGrant = () =>
      bob.engine.ask(async (conn) => {
        const { statements, members } = (await readSyncedTracker(conn, baby.id)).trust;
        const own = members.filter(({ userId }) => userId === bob.userId);
        const grants = await grantsFor(conn, newKey(), own);
        const input = { trackerId: baby.id, generation: 1, statements, admissions: [], grants };
        await conn.relay[call](input);
      });
    owner.intercept = async (name, _input, forward) => {
      if (name === "revoke") await sendGrant();
      return forward();
    };
    await revokeMember(owner.ctx, baby.id, bob.userId);
    await owner.sync();
    expect(await labelsOn(owner, baby)).toEqual(["Owner", "Cat"]);
  },
);

test("a record that this release cannot show moves to the new key unchanged", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const oldKeys = await keysHeldBy(bob, baby.id);
  const recordId = cat.ctx.newId();
  const updatedAt = "2025-03-10T10:00:00.000Z";
  const header = {
    recordId,
    trackerId: baby.id,
    kind: "entry",
    keyGeneration: 1,
    updatedAt,
    deleted: false,
  };
  const content = { version: 1, authorDeviceId: "later", values: { place: { north: 52 } } };
  const records = [{ ...header, ...sealRecord(oldKeys[0], header, content) }];
  await cat.engine.ask(({ relay }) => relay.push({ records }));
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await owner.sync();

  expect(await countOpenedBy(oldKeys, world, baby.id)).toBe(0);
  const [stored] = await world.relay.store.find("records", { trackerId: baby.id, recordId });
  expect(openContent((await keysHeldBy(owner, baby.id))[0], stored)).toEqual(content);
});
