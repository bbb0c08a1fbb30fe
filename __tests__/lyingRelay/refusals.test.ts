import { edit, jot, newPhoto, offersOn, sharedBaby } from "@/__tests__/helpers/syncScenes";
import { templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { listNotices } from "@/db/sync/notices";
import { listUnsentOffered } from "@/db/sync/offers";
import { ERROR_STATUS, RelayError, refusal } from "@/protocol/errors";
import { createLinkCode } from "@/services/account/devices";
import { joinWithLinkCode, signBackIn } from "@/services/account/signIn";
import { sweepPhotos } from "@/services/photos/sweep";
import { createInvite } from "@/services/sharing/invites";
import { joinTracker, previewInvite } from "@/services/sharing/join";
import { accessOf, falsify, stateOf } from "./lies";

function refuse(device, callName, error) {
  device.intercept = (name, _input, forward) =>
    name === callName ? Promise.reject(error) : forward();
}

const withoutToken = ({ trackers, secrets: { token, ...secrets } }) => ({ trackers, secrets });

describe.each(["pull", "push"])("a made-up refusal of a %s", (callName) => {
  test("costs the owner no tracker, key or entry, whatever its code", async () => {
    const { world, owner, bob, baby } = await sharedBaby();
    const codes = Object.keys(ERROR_STATUS);
    for (const code of codes) {
      await jot(owner, baby, code);
      const before = withoutToken(await stateOf(owner));
      refuse(owner, callName, refusal(code, code, [baby.id]));
      await owner.sync().catch(() => {});
      expect(withoutToken(await stateOf(owner))).toEqual(before);
      owner.intercept = null;
      await owner.restart();
      if (!owner.ctx.secrets.items.has("token")) await signBackIn(owner.engine);
    }
    await world.sync(owner, bob);
    expect(await notesOn(bob, baby.id)).toEqual(codes.sort());
  });

  test("as 403 takes only a member's shared tracker, and offers back what was unsent", async () => {
    const { world, owner, bob, baby } = await sharedBaby();
    const car = await templateTracker(bob.ctx, "car");
    const edited = await jot(owner, baby, "the owner's");
    await world.sync(owner, bob);
    await edit(bob, edited, { note: "unsent edit" });
    await jot(bob, baby, "unsent entry", { photos: [await newPhoto(bob, "unsent photo")] });
    const me = await templateTracker(bob.ctx, "me");

    refuse(bob, callName, refusal("no_access", "", [baby.id, car.id, me.id]));
    await bob.sync().catch(() => {});
    expect((await stateOf(bob)).trackers.map(({ id }) => id)).toEqual([car.id, me.id]);
    const [notice] = await bob.ctx.db.read(listNotices);
    const entries = await bob.ctx.db.read((session) => listUnsentOffered(session, notice.id));
    expect(entries.map(({ note }) => note).sort()).toEqual(["unsent edit", "unsent entry"]);
    await sweepPhotos(bob.ctx);
    expect(await offersOn(bob)).toEqual([["unsent edit"], ["unsent entry", "unsent photo"]]);
  });

  test("as a proxy's bare 403 takes nothing", async () => {
    const { bob, baby } = await sharedBaby();
    await jot(bob, baby, "unsent");
    const before = await stateOf(bob);
    refuse(bob, callName, new RelayError(403, "unexpected"));
    await expect(bob.sync()).rejects.toThrow("unexpected");
    expect(await stateOf(bob)).toEqual(before);
  });
});

test("a push that is acknowledged and dropped, and then a 403, costs no entry", async () => {
  const { bob, baby } = await sharedBaby();
  await jot(bob, baby, "swallowed");
  bob.intercept = async (name, input, forward) =>
    name === "push" ? { written: input.after, refused: [] } : forward();
  await bob.sync();
  refuse(bob, "pull", refusal("no_access", "", [baby.id]));
  await bob.sync().catch(() => {});
  expect(await offersOn(bob)).toEqual([["swallowed"]]);
});

describe("a swapped parcel", () => {
  let world, owner, bob, baby, bobsCar;
  beforeAll(async () => {
    ({ world, owner, bob, baby } = await sharedBaby());
    bobsCar = await templateTracker(bob.ctx, "car");
  });
  const invite = (device, { id }) =>
    createInvite(device.engine, id, { role: "editor", ownerLabel: "Owner" });

  test("links a device to nobody else's account", async () => {
    await createLinkCode(bob.engine);
    const [{ parcel }] = await world.relay.store.find("links", { userId: bob.userId });
    const { code } = await createLinkCode(owner.engine);
    const tablet = await world.device();
    falsify(tablet, "fetchLink", () => ({ parcel }));
    const joining = joinWithLinkCode(tablet.engine, await world.signIn(tablet), code);
    await expect(joining).rejects.toThrow("linkInvalid");
    expect([tablet.userId, tablet.ctx.secrets.items.size]).toEqual([null, 0]);
  });

  test("neither shows nor joins another tracker than the code's", async () => {
    const [other] = await world.relay.store.find("invites", {
      code: (await invite(bob, bobsCar)).id,
    });
    const { code } = await invite(owner, baby);
    const dan = await world.person("dan");
    const before = await stateOf(dan);
    falsify(dan, "previewInvite", (answer) => ({ ...answer, preview: other.preview }));
    await expect(previewInvite(dan.engine, code)).rejects.toThrow("inviteInvalid");

    const tracker = { ...(await accessOf(bob, bobsCar.id)), trackerId: baby.id };
    falsify(dan, "acceptInvite", () => ({ keyParcel: other.keyParcel, tracker }));
    const joining = joinTracker(dan.engine, await previewInvite(dan.engine, code), "Dan");
    await expect(joining).rejects.toThrow("inviteInvalid");
    expect(await stateOf(dan)).toEqual(before);
  });
});
