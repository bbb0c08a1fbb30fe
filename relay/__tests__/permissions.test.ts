import { randomUUID } from "node:crypto";
import { CALL_NAMES } from "@/protocol/routes";
import {
  acceptance,
  createTracker,
  deletionBy,
  draftInvite,
  grantsFor,
  invite,
  join,
  newCode,
  newPerson,
  newPhoto,
  newRecord,
  nextStatement,
  noise,
  outcomeOf,
  publication,
  registration,
  rotate,
  rotation,
  signIn,
  signUp,
} from "./helpers/people";
import { onEveryRelay } from "./helpers/relays";

const CALLERS = ["noToken", "provisional", "stranger", "revoked", "viewer", "editor", "owner"];

// What each caller gets, in the order above.
const NO_DEVICE = ["unknown_token", "device_required"];
const OUTSIDERS = [...NO_DEVICE, "unknown_tracker", "no_access"];
const ANYONE = Array(7).fill("ok");
const ANY_TOKEN = ["unknown_token", ...Array(6).fill("ok")];
const ANY_DEVICE = [...NO_DEVICE, ...Array(5).fill("ok")];
const MEMBERS = [...OUTSIDERS, "ok", "ok", "ok"];
const WRITERS = [...OUTSIDERS, "wrong_role", "ok", "ok"];
const OWNER = [...OUTSIDERS, "wrong_role", "wrong_role", "ok"];

const idOnly = ({ trackerId }) => ({ trackerId });

const ROUTE_TABLE = {
  signIn: [ANYONE, () => ({ contact: "pat" })],
  signOut: [ANY_TOKEN, () => ({})],
  deleteAccount: [ANY_DEVICE, (_, me) => ({ proof: deletionBy(me), departures: [] })],
  registerDevice: [
    ANY_TOKEN,
    (_, me) => registration(me, me.token, { origin: me.relay.origin, deviceId: me.deviceId }),
  ],
  listDevices: [ANY_DEVICE, () => ({})],
  removeDevice: [ANY_DEVICE, () => ({ deviceId: randomUUID() })],
  createLink: [ANY_DEVICE, () => ({ code: newCode(), parcel: noise() })],
  fetchLink: [
    ANY_TOKEN,
    async ({ owner }) => {
      const code = newCode();
      await owner.relay.createLink({ code, parcel: noise() });
      return { code };
    },
  ],
  cancelLink: [ANY_DEVICE, () => ({ code: newCode() })],
  publishTracker: [MEMBERS, (tracker) => publication(tracker)],
  getTracker: [MEMBERS, idOnly],
  putGrants: [
    MEMBERS,
    (tracker, me) => ({ ...idOnly(tracker), generation: 2, grants: grantsFor([me]) }),
  ],
  revoke: [OWNER, (tracker) => rotation(tracker)],
  leave: [
    [...OUTSIDERS, "ok", "ok", "wrong_role"],
    (tracker, me) => ({ ...idOnly(tracker), departure: me.departure ?? tracker.statements[0] }),
  ],
  deleteTracker: [
    OWNER,
    (tracker) => ({ ...idOnly(tracker), statement: nextStatement(tracker, [], { deleted: true }) }),
  ],
  freeSpace: [
    OWNER,
    async (tracker) => {
      const [{ pulled }] = (await tracker.owner.relay.pull({ since: [] })).cursor;
      return { ...idOnly(tracker), generation: 2, pulled };
    },
  ],
  createInvite: [OWNER, (tracker) => draftInvite(tracker).request],
  listInvites: [OWNER, idOnly],
  cancelInvite: [OWNER, (tracker) => ({ ...idOnly(tracker), code: newCode() })],
  previewInvite: [ANY_TOKEN, async (tracker) => ({ code: (await invite(tracker)).code })],
  acceptInvite: [
    [...NO_DEVICE, "ok", "ok", ...Array(3).fill("already_member")],
    async (tracker, me) => acceptance(await invite(tracker), me),
  ],
  push: [WRITERS, (tracker) => ({ records: [newRecord(tracker)] })],
  pull: [
    [...NO_DEVICE, "ok", "no_access", "ok", "ok", "ok"],
    (tracker) => ({ since: [{ ...idOnly(tracker), revision: null, pulled: null, written: null }] }),
  ],
  putBlob: [
    WRITERS,
    async (tracker) => ({ ...(await newPhoto(tracker)).photo, bytes: new Uint8Array(3) }),
  ],
  getBlob: [MEMBERS, (tracker) => ({ ...idOnly(tracker), photoId: tracker.photoId })],
  listBlobs: [MEMBERS, idOnly],
};

async function sharedTracker(at) {
  const people = { noToken: { ...newPerson(), token: "none", relay: at.connect(at.origin) } };
  people.provisional = { ...newPerson(), ...(await signIn(at)) };
  for (const name of CALLERS.slice(2)) people[name] = await signUp(at);
  const { owner, editor, viewer, revoked } = people;
  const tracker = { ...(await createTracker(owner)), photoId: randomUUID() };
  for (const person of [editor, viewer, revoked])
    Object.assign(person, await join(tracker, person));
  await rotate(tracker, [
    [editor, "editor"],
    [viewer, "viewer"],
  ]);
  const { trackerId, photoId } = tracker;
  await owner.relay.push({
    records: [newRecord(tracker, { kind: "photoMeta", recordId: photoId })],
  });
  await owner.relay.putBlob({ trackerId, photoId, generation: 2, bytes: new Uint8Array(3) });
  return { people, tracker };
}

test("the table has every route", () => {
  expect(Object.keys(ROUTE_TABLE)).toEqual(CALL_NAMES);
});

onEveryRelay((at) => {
  test.each(CALL_NAMES)("%s answers each kind of caller as it should", async (name) => {
    const [expected, inputFor] = ROUTE_TABLE[name];
    const { people, tracker } = await sharedTracker(at);
    const outcomes = [];
    for (const caller of CALLERS) {
      const me = people[caller];
      outcomes.push(await outcomeOf(me.relay[name](await inputFor(tracker, me))));
    }
    expect(outcomes).toEqual(expected);
  });

  test("a stranger's pull holds nothing of a tracker that it names", async () => {
    const { people, tracker } = await sharedTracker(at);
    const page = await people.stranger.relay.pull(ROUTE_TABLE.pull[1](tracker));
    expect(page).toMatchObject({
      unknown: [tracker.trackerId],
      trackers: [],
      records: [],
      cursor: [],
    });
  });
});
