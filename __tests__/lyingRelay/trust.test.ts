import { toBase64 } from "@exodus/bytes/base64.js";
import { openContent } from "@/__tests__/helpers/openContent";
import { jot, sharedBaby } from "@/__tests__/helpers/syncScenes";
import { templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { deviceCertificate } from "@/protocol/account";
import { departureNotice, inviteTerms, readAdmission, signAcceptance } from "@/protocol/admissions";
import { hashStatement, hashTrackerKey } from "@/protocol/signing";
import { trackerStatement } from "@/protocol/statements";
import { newKey } from "@/services/crypto/cipher";
import { inviteKeyPair } from "@/services/crypto/codes";
import { masterKeysOf } from "@/services/crypto/masterKeys";
import { sealRecord } from "@/services/crypto/records";
import { openGrant, sealGrant } from "@/services/crypto/trackerKeys";
import { revokeMember } from "@/services/sharing/members";
import { deleteTracker } from "@/services/trackers/trackers";
import { accessOf, falsify, masterOf, newestKeyOf, overhear, stateOf, syncWith } from "./lies";

/** The relay's own keys. */
const mole = masterKeysOf(newKey());
const moleKey = newKey();
const ADDED_AT = "2025-03-10T11:00:00.000Z";
const listing = ({ identity }, role) => ({
  ...identity,
  role,
  sealedLabel: "AAAA",
  addedAt: ADDED_AT,
});
const grantTo = ({ userId, identity }) => ({
  userId,
  deviceId: null,
  sealedKey: sealGrant(moleKey, identity.boxKey),
});

/** A next statement for the relay's key, which only the relay has signed. */
function nextStatement({ statements }, changes = {}) {
  const previous = statements.at(-1);
  const head = trackerStatement.read(previous);
  const next = {
    generation: head.generation + 1,
    keyId: crypto.randomUUID(),
    keyHash: hashTrackerKey(moleKey),
    previousHash: hashStatement(previous),
  };
  return trackerStatement.sign({ ...head, ...next, ...changes }, mole.signingSecret);
}

/** `member` joins `owner`'s tracker by an invite that the relay made and signed. */
function moleAdmission(trackerId, member, owner, realInvite) {
  const { inviteKey, inviteSecret } = inviteKeyPair(newKey());
  const terms = { trackerId, generation: 1, role: "editor", expiresAt: ADDED_AT, inviteKey };
  const invite = realInvite ?? inviteTerms.sign(terms, mole.signingSecret);
  const claim = {
    ...inviteTerms.read(invite),
    member,
    owner,
    sealedLabel: "AAAA",
    addedAt: ADDED_AT,
  };
  return { invite, ...signAcceptance(claim, { master: mole.signingSecret, invite: inviteSecret }) };
}

const withMember = (access, admission, userId = mole.userId) => ({
  ...access,
  members: [
    ...access.members,
    { userId, role: "editor", status: "active", admission, departure: null },
  ],
});
const changingMembers = (access, change) => ({
  ...access,
  members: access.members.map((member) =>
    member.admission ? { ...member, ...change(member) } : member,
  ),
});
const appending = (access, statement, { master }) => ({
  ...access,
  statements: [...access.statements, statement],
  grants: [grantTo(master)],
});

let scene;
beforeAll(async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  await jot(owner, baby, "secret");
  const [car, me] = [
    await templateTracker(owner.ctx, "car"),
    await templateTracker(owner.ctx, "me"),
  ];
  await world.share(owner, car.id, await world.person("dan"));
  await deleteTracker(owner.ctx, me.id);
  await world.sync(owner, bob, cat, owner, bob);
  const [carAccess, ended] = [await accessOf(owner, car.id), await accessOf(owner, me.id)];
  scene = { world, owner, bob, baby, carAccess, ended, ownerMaster: await masterOf(owner) };
});

const LIES = {
  "a key of its own": (access, { master }) => ({ ...access, grants: [grantTo(master)] }),
  "a next generation": (access, on) => appending(access, nextStatement(access), on),
  "a next generation under the owner's last signature": (access, on) =>
    appending(access, { ...nextStatement(access), signature: access.statements[0].signature }, on),
  "another key in the owner's statement": (access, { master }) => {
    const { payload } = nextStatement(access, { generation: 1, previousHash: null });
    return {
      ...access,
      statements: [{ ...access.statements[0], payload }],
      grants: [grantTo(master)],
    };
  },
  "a new owner": (access, { master }) => {
    const members = [listing(mole, "owner"), listing(master, "editor")];
    const statements = [nextStatement(access, { members, previousHash: null })];
    return { ...access, statements, grants: [grantTo(master)] };
  },
  "another tracker's statements and key": ({ trackerId }) => ({ ...scene.carAccess, trackerId }),
  "no statements at all": (access) => ({ ...access, statements: [], members: [] }),
  "a deletion": (access, on) =>
    appending(
      access,
      nextStatement(access, { deleted: true, members: [listing(scene.ownerMaster, "owner")] }),
      on,
    ),
  "another tracker's deletion": (access, on) => appending(access, scene.ended.statements[1], on),
  "a member": (access) => withMember(access, null),
  "a member by its own invite": (access) =>
    withMember(access, moleAdmission(access.trackerId, mole.identity, scene.ownerMaster.identity)),
  "a member who names it as the owner": (access) =>
    withMember(access, moleAdmission(access.trackerId, mole.identity, mole.identity)),
  "a member by an invite whose code it lacks": (access) => {
    const { invite } = access.members.find(({ admission }) => admission).admission;
    return withMember(
      access,
      moleAdmission(access.trackerId, mole.identity, scene.ownerMaster.identity, invite),
    );
  },
  "another tracker's member": (access) => {
    const { admission, userId } = scene.carAccess.members.find((member) => member.admission);
    return withMember(access, admission, userId);
  },
  "its own receiving key in a member's admission": (access) =>
    changingMembers(access, ({ admission }) => {
      const { boxKey } = readAdmission(admission).member;
      const payload = admission.claim.payload.replace(boxKey, mole.identity.boxKey);
      return { admission: { ...admission, claim: { ...admission.claim, payload } } };
    }),
  "other roles": (access) => changingMembers(access, () => ({ role: "viewer" })),
  "that the members are gone": (access) => changingMembers(access, () => ({ status: "removed" })),
  "that the members left": (access) =>
    changingMembers(access, ({ admission }) => ({
      status: "left",
      departure: departureNotice.sign(readAdmission(admission), mole.signingSecret),
    })),
};

describe.each(["owner", "bob"])("on the device of %s, a relay makes up", (who) => {
  test.each(Object.entries(LIES))("%s in vain", async (_, lie) => {
    const { baby, [who]: device } = scene;
    const [before, key] = [await stateOf(device), await newestKeyOf(device, baby.id)];
    const told = lie(await accessOf(device, baby.id), { master: await masterOf(device) });
    await syncWith(device, { trackers: [{ ...told, revision: "11e5" }] });
    expect(await stateOf(device)).toEqual(before);

    const pushes = overhear(device, "push");
    await jot(device, baby, "next");
    await device.sync();
    device.intercept = null;
    expect(pushes.map(({ records }) => openContent(key, records[0]).note)).toEqual(["next"]);
    await scene.world.sync(scene.owner, scene.bob);
  });
});

test.each([
  ["lists the user", () => null],
  ["has admitted the user", (id, master) => moleAdmission(id, master.identity, mole.identity)],
])("a tracker of the relay's own that %s does not appear", async (_, admit) => {
  const { bob, baby } = scene;
  const [before, master, trackerId] = [
    await stateOf(bob),
    await masterOf(bob),
    crypto.randomUUID(),
  ];
  const members = [listing(mole, "owner"), listing(master, "editor")];
  const first = { trackerId, generation: 1, previousHash: null, members };
  const statements = [nextStatement(await accessOf(bob, baby.id), first)];
  const access = { trackerId, revision: "1", statements, members: [], grants: [grantTo(master)] };
  const header = {
    trackerId,
    recordId: trackerId,
    kind: "tracker",
    keyGeneration: 1,
    updatedAt: ADDED_AT,
    deleted: false,
  };
  await syncWith(bob, {
    trackers: [withMember(access, admit(trackerId, master), master.userId)],
    records: [{ ...header, ...sealRecord(moleKey, header, { ...baby, version: 1 }) }],
  });
  expect(await stateOf(bob)).toEqual(before);
});

test("a newly linked device takes no key but the owner's", async () => {
  const { world, bob, baby } = scene;
  const tablet = await world.link(bob);
  const grants = [grantTo(await masterOf(bob))];
  falsify(tablet, "pull", (page) => ({
    ...page,
    trackers: page.trackers.map((access) => ({ ...access, grants })),
  }));
  await tablet.sync();
  expect((await stateOf(tablet)).trackers).toEqual([]);

  tablet.intercept = null;
  await tablet.restart();
  await tablet.sync();
  expect(await notesOn(tablet, baby.id)).toEqual(await notesOn(bob, baby.id));
});

describe("around a revoke", () => {
  test("the new key goes to no member or device that the relay made up", async () => {
    const { owner, bob, cat, baby } = await sharedBaby();
    const device = { deviceId: crypto.randomUUID(), publicKey: toBase64(mole.box.publicKey) };
    const certificate = deviceCertificate.sign(device, mole.signingSecret);
    const admission = moleAdmission(baby.id, mole.identity, (await masterOf(owner)).identity);
    falsify(owner, "getTracker", (access) => ({
      ...withMember(access, admission),
      devices: [
        ...access.devices,
        ...[owner, bob, mole].map(({ userId }) => ({ userId, certificate })),
      ],
    }));
    const revokes = overhear(owner, "revoke");
    await revokeMember(owner.ctx, baby.id, cat.userId);
    await owner.sync();
    const [{ grants, statement }] = revokes;
    expect(trackerStatement.read(statement).members).toHaveLength(2);
    expect(grants.map(({ sealedKey }) => openGrant(sealedKey, mole.box))).toEqual([
      null,
      null,
      null,
      null,
    ]);
  });

  test("if the relay only pretends to commit it, nothing more is sent", async () => {
    const { owner, cat, baby } = await sharedBaby();
    const unchanged = await accessOf(owner, baby.id);
    owner.intercept = async (name, _input, forward) => (name === "revoke" ? unchanged : forward());
    const pushes = overhear(owner, "push");
    await revokeMember(owner.ctx, baby.id, cat.userId);
    await jot(owner, baby, "not for Cat");
    await expect(owner.sync()).rejects.toThrow("relayFailed");
    expect(pushes).toEqual([]);
  });

  test("neither the old key nor the old admission can be played again", async () => {
    const { world, owner, bob, cat, baby } = await sharedBaby();
    const oldKey = await newestKeyOf(cat, baby.id);
    const old = [await accessOf(owner, baby.id), await accessOf(bob, baby.id)];
    await revokeMember(owner.ctx, baby.id, cat.userId);
    await world.sync(owner, bob);
    for (const [index, device] of [owner, bob].entries()) {
      await device.sync();
      const before = await stateOf(device);
      const readmitted = { ...(await accessOf(device, baby.id)), members: old[index].members };
      await syncWith(device, { trackers: [old[index], readmitted] });
      expect(await stateOf(device)).toEqual(before);
      const pushes = overhear(device, "push");
      await jot(device, baby, "not for Cat");
      await device.sync();
      expect(pushes.map(({ records }) => openContent(oldKey, records[0]))).toEqual([undefined]);
    }
  });
});
