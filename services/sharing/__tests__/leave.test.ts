import {
  cutAt,
  edit,
  jot,
  newPhoto,
  offersOn,
  photosOn,
  sharedBaby,
} from "@/__tests__/helpers/syncScenes";
import { loadTracker } from "@/__tests__/helpers/testContext";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { listNotices } from "@/db/sync/notices";
import { refusal } from "@/protocol/errors";
import { leaveTracker } from "@/services/sharing/leave";
import { readSharing, revokeMember } from "@/services/sharing/members";
import { keepOffer } from "@/services/sync/recovery/noticeActions";

const jotWithPhoto = async (device, baby, note) =>
  jot(device, baby, note, { photos: [await newPhoto(device, "bath")] });
const noticesOn = ({ ctx }) => ctx.db.read(listNotices);

test("Leave sends a photo first", async () => {
  const { owner, bob, baby } = await sharedBaby();
  const entry = await jotWithPhoto(bob, baby, "last");
  expect(await leaveTracker(bob.engine, baby.id, { onlyIfSent: true })).toBe(true);
  await owner.sync();
  expect(await photosOn(owner, entry)).toEqual(["bath"]);
  expect(await noticesOn(bob)).toMatchObject([{ kind: "left", unsentCount: 0 }]);
});

test("Leave stops at a photo that the relay will not take, and then offers it back", async () => {
  const { bob, baby } = await sharedBaby();
  await jotWithPhoto(bob, baby, "last");
  bob.intercept = (name, _input, forward) =>
    name === "putBlob" ? Promise.reject(refusal("over_quota")) : forward();
  expect(await leaveTracker(bob.engine, baby.id, { onlyIfSent: true })).toBe(false);
  expect(await notesOn(bob, baby.id)).toEqual(["last"]);
  await leaveTracker(bob.engine, baby.id);
  expect([await loadTracker(bob.ctx, baby.id), await offersOn(bob)]).toEqual([
    null,
    [["last", "bath"]],
  ]);
});

test.each([
  ["push", "after"],
  ["putBlob", "before"],
  ["leave", "before"],
  ["leave", "after"],
])("a Leave cut off at %s (%s) fails, and can be repeated", async (call, when) => {
  const { owner, bob, baby } = await sharedBaby();
  const entry = await jotWithPhoto(bob, baby, "last");
  cutAt(bob, call, when);
  await expect(leaveTracker(bob.engine, baby.id, { onlyIfSent: true })).rejects.toThrow();
  expect(await notesOn(bob, baby.id)).toEqual(["last"]);
  bob.intercept = null;
  expect(await leaveTracker(bob.engine, baby.id, { onlyIfSent: true })).toBe(true);
  await owner.sync();
  const { members } = await owner.ctx.db.read((session) => readSharing(session, baby.id));
  expect([members.length, await photosOn(owner, entry)]).toEqual([2, ["bath"]]);
});

test("after a revoke, Keep as my tracker holds the entries that this person logged", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const tablet = await world.link(bob);
  await tablet.sync();
  const [owners, bobs] = [await jot(owner, baby, "owner's"), await jot(bob, baby, "bob's")];
  await jot(tablet, baby, "from bob's tablet");
  await world.sync(tablet, bob, owner, bob);
  await edit(owner, bobs, { note: "bob's, corrected" });
  await edit(bob, owners, { note: "owner's, corrected" });
  await world.sync(owner, bob);
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await world.sync(owner, bob);
  const [{ id }] = await noticesOn(bob);
  expect(await notesOn(bob, await keepOffer(bob.ctx, id, "Kept"))).toEqual([
    "bob's, corrected",
    "from bob's tablet",
  ]);
});

test("rejoining ends the old notice on each of the person's devices", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const tablet = await world.link(bob);
  const entry = await jotWithPhoto(bob, baby, "sent");
  await world.sync(bob, tablet);
  await leaveTracker(bob.engine, baby.id);
  await world.sync(owner, tablet);
  expect([...(await noticesOn(bob)), ...(await noticesOn(tablet))]).toHaveLength(2);
  await world.share(owner, baby.id, bob);
  await tablet.sync();
  for (const device of [bob, tablet]) {
    expect([await noticesOn(device), await photosOn(device, entry)]).toEqual([[], ["bath"]]);
  }
});

test("after rejoining, only what the tracker lacks stays on offer", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  await jot(bob, baby, "sent");
  await bob.sync();
  await jotWithPhoto(bob, baby, "never sent");
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await world.sync(owner, bob);
  await world.share(owner, baby.id, bob);
  expect(await noticesOn(bob)).toMatchObject([{ kind: "rejoined" }]);
  expect(await offersOn(bob)).toEqual([["never sent", "bath"]]);
});

test("a photo added to someone else's entry is offered back, since nobody may have fetched it", async () => {
  const { world, owner, bob, baby } = await sharedBaby();
  const entry = await jot(owner, baby, "owner's");
  await world.sync(owner, bob);
  await edit(bob, entry, { photos: [await newPhoto(bob, "bath")] });
  await bob.sync();
  await leaveTracker(bob.engine, baby.id);
  expect(await offersOn(bob)).toEqual([["owner's", "bath"]]);
  expect(await noticesOn(bob)).toMatchObject([{ kind: "left", unsentCount: 0 }]);
});
