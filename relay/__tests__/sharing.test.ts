import { verifyAdmission } from "@/protocol/admissions";
import { sizeOfChain } from "@/protocol/chains";
import { RELAY_LIMITS } from "@/protocol/limits";
import {
  acceptance,
  createTracker,
  draftInvite,
  follower,
  grantsFor,
  invite,
  join,
  newCode,
  newPerson,
  newRecord,
  nextStatement,
  noise,
  outcomeOf,
  pause,
  publication,
  rotate,
  rotation,
  signUp,
} from "./helpers/people";
import { HOUR, onEveryRelay } from "./helpers/relays";

async function ownerAndGuest(at) {
  const [owner, guest] = [await signUp(at), await signUp(at)];
  const tracker = await createTracker(owner);
  return { owner, guest, tracker, trackerId: tracker.trackerId };
}

const memberOf = (access, { userId }) => access.members.find((member) => member.userId === userId);

onEveryRelay((at) => {
  test("a preview gives no access; accepting releases the key and the whole history", async () => {
    const { owner, guest, tracker, trackerId } = await ownerAndGuest(at);
    const record = newRecord(tracker);
    await owner.relay.push({ records: [record] });
    const draft = await invite(tracker, "viewer");
    const { code, preview, keyParcel } = draft.request;
    const open = { expiresAt: expect.any(String) };
    expect(await owner.relay.listInvites({ trackerId })).toEqual({
      invites: [{ ...open, code, role: "viewer", invite: draft.request.invite }],
    });
    expect(await guest.relay.previewInvite({ code })).toEqual({ ...open, preview });
    expect(await follower(guest).pullAll()).toEqual([]);

    const joined = await guest.relay.acceptInvite(acceptance(draft, guest));
    expect(joined.keyParcel).toBe(keyParcel);
    const { admission } = memberOf(await owner.relay.getTracker({ trackerId }), guest);
    expect(verifyAdmission(admission, trackerId)).toMatchObject({
      userId: guest.userId,
      role: "viewer",
    });
    expect(await follower(guest).pullAll()).toEqual([record]);
    expect((await owner.relay.listInvites({ trackerId })).invites).toEqual([]);
  });

  test("a cut-off join gets its parcel again, even days later, until it has its own grant", async () => {
    const { guest, tracker, trackerId } = await ownerAndGuest(at);
    const draft = await invite(tracker);
    const accept = () => guest.relay.acceptInvite(acceptance(draft, guest));
    await accept();
    at.advance(100 * HOUR);
    expect((await accept()).keyParcel).toBe(draft.request.keyParcel);
    const grants = grantsFor([guest]);
    await guest.relay.putGrants({ trackerId, generation: 1, grants });
    expect(await accept()).toMatchObject({ keyParcel: null, tracker: { grants } });
  });

  test.each([
    ["49 hours old", () => at.advance(49 * HOUR)],
    [
      "cancelled",
      ({ owner, trackerId }, { code }) => owner.relay.cancelInvite({ trackerId, code }),
    ],
    ["from before a revoke", ({ tracker }) => rotate(tracker)],
    ["unknown", (_, draft) => Object.assign(draft.request, { code: newCode() })],
    [
      "used",
      async (_, draft) => {
        const other = await signUp(at);
        await other.relay.acceptInvite(acceptance(draft, other));
      },
    ],
  ])("an invite that is %s gets 410", async (_, spoil) => {
    const scene = await ownerAndGuest(at);
    const draft = await invite(scene.tracker);
    await spoil(scene, draft);
    const request = acceptance(draft, scene.guest);
    const gone = { status: 410, code: "gone", message: "Invite no longer valid" };
    await expect(scene.guest.relay.previewInvite({ code: request.code })).rejects.toMatchObject(
      gone,
    );
    await expect(scene.guest.relay.acceptInvite(request)).rejects.toMatchObject(gone);
  });

  test("an invite is not spent by its lookup id alone, another's claim, or a member", async () => {
    const { owner, guest, tracker } = await ownerAndGuest(at);
    const draft = await invite(tracker);
    const withoutKey = acceptance({ ...draft, secretKey: newPerson().secretKey }, guest);
    const falseOwner = acceptance({ ...draft, owner: guest }, guest);
    for (const request of [withoutKey, falseOwner, acceptance(draft, newPerson())]) {
      expect(await outcomeOf(guest.relay.acceptInvite(request))).toBe("bad_signature");
    }
    expect(await outcomeOf(owner.relay.acceptInvite(acceptance(draft, owner)))).toBe(
      "already_member",
    );
    at.advance(47 * HOUR);
    expect(await outcomeOf(guest.relay.acceptInvite(acceptance(draft, guest)))).toBe("ok");
  });

  test("of several people who redeem one code at once, one joins", async () => {
    const { owner, guest, tracker, trackerId } = await ownerAndGuest(at);
    const guests = [guest, await signUp(at), await signUp(at)];
    const draft = await invite(tracker);
    const requests = guests.map((person) => acceptance(draft, person));
    const outcomes = await Promise.all(
      guests.map(({ relay }, index) => outcomeOf(relay.acceptInvite(requests[index]))),
    );
    expect(outcomes.sort()).toEqual(["gone", "gone", "ok"]);
    expect((await owner.relay.getTracker({ trackerId })).members).toHaveLength(2);
  });

  test("open invites are limited", async () => {
    const { tracker } = await ownerAndGuest(at);
    for (let count = 0; count < RELAY_LIMITS.invitesPerTracker; count++) await invite(tracker);
    expect(await outcomeOf(invite(tracker))).toBe("too_many");
  });

  test("a revoked member is told at once which tracker went; their others sync on", async () => {
    const { guest, tracker, trackerId } = await ownerAndGuest(at);
    const own = await createTracker(guest);
    const { admission } = await join(tracker, guest);
    const device = follower(guest);
    await device.pull();
    const waiting = device.pull({ wait: 25 }).catch((error) => error);
    await pause(30);
    await rotate(tracker);
    expect(await waiting).toMatchObject({
      status: 403,
      code: "no_access",
      trackerIds: [trackerId],
    });

    device.marks.delete(trackerId);
    const record = newRecord(own);
    await guest.relay.push({ records: [record] });
    expect(await device.pull()).toMatchObject({ records: [record], trackers: [] });
    const replay = publication({ trackerId, statements: tracker.statements.slice(0, 1) }, [
      admission,
    ]);
    expect(await outcomeOf(guest.relay.publishTracker(replay))).toBe("no_access");

    await join(tracker, guest, "viewer");
    expect(memberOf((await device.pull()).trackers[0], guest)).toMatchObject({
      status: "active",
      role: "viewer",
    });
  });

  test("of two revokes at once one commits, and it may be repeated", async () => {
    const { owner, guest, tracker, trackerId } = await ownerAndGuest(at);
    await join(tracker, guest);
    const requests = [await rotation(tracker), await rotation(tracker, [[guest, "viewer"]])];
    const attempt = () => Promise.all(requests.map((one) => outcomeOf(owner.relay.revoke(one))));
    const outcomes = await attempt();
    expect([...outcomes].sort()).toEqual(["conflict", "ok"]);
    expect(await attempt()).toEqual(outcomes);
    const winner = requests[outcomes.indexOf("ok")];
    expect(await owner.relay.getTracker({ trackerId })).toMatchObject({
      statements: [tracker.statements[0], winner.statement],
      grants: [winner.grants[0]],
    });
  });

  test("a revoke that has not seen a new member, or leaves one keyless, changes nothing", async () => {
    const { owner, guest, tracker, trackerId } = await ownerAndGuest(at);
    const stale = await rotation(tracker);
    await join(tracker, guest);
    expect(await outcomeOf(owner.relay.revoke(stale))).toBe("conflict");
    const request = await rotation(tracker, [[guest, "viewer"]]);
    expect(await outcomeOf(owner.relay.revoke({ ...request, grants: grantsFor([owner]) }))).toBe(
      "bad_request",
    );
    const forged = nextStatement({ ...tracker, owner: guest });
    expect(await outcomeOf(owner.relay.revoke({ ...request, statement: forged }))).toBe(
      "bad_signature",
    );
    expect((await guest.relay.getTracker({ trackerId })).statements).toHaveLength(1);
  });

  test("a revoke goes through although a member has left since it was signed", async () => {
    const { owner, guest, tracker, trackerId } = await ownerAndGuest(at);
    const { departure } = await join(tracker, guest);
    const request = await rotation(tracker, [[guest, "viewer"]]);
    await guest.relay.leave({ trackerId, departure });
    expect(memberOf(await owner.relay.revoke(request), guest).status).toBe("left");
  });

  test("a role change takes effect with its generation, and each sees only their own grants", async () => {
    const { owner, guest, tracker, trackerId } = await ownerAndGuest(at);
    await join(tracker, guest);
    const oldInvite = draftInvite(tracker).request;
    await rotate(tracker, [[guest, "viewer"]]);
    expect(await outcomeOf(guest.relay.push({ records: [newRecord(tracker)] }))).toBe("wrong_role");
    expect(await outcomeOf(owner.relay.createInvite(oldInvite))).toBe("conflict");
    expect(await guest.relay.getTracker({ trackerId })).toMatchObject({
      grants: [{ userId: guest.userId }],
      devices: [{ userId: guest.userId }],
    });
    expect((await owner.relay.getTracker({ trackerId })).devices).toHaveLength(2);
    const put = (generation, to) =>
      outcomeOf(guest.relay.putGrants({ trackerId, generation, grants: grantsFor([to]) }));
    const stranger = { ...guest, userId: "0".repeat(40) };
    expect([await put(2, stranger), await put(1, guest)]).toEqual(["wrong_role", "conflict"]);
    const { grants } = await owner.relay.getTracker({ trackerId });
    await put(2, owner);
    expect((await owner.relay.getTracker({ trackerId })).grants).toEqual(grants);
  });

  test("a statement does not add someone who never accepted", async () => {
    const { guest, tracker } = await ownerAndGuest(at);
    await rotate(tracker, [[guest, "editor"]]);
    expect((await follower(guest).pull()).trackers).toEqual([]);
  });

  test("leaving ends access at once, and the owner gets the signed notice", async () => {
    const { owner, guest, tracker, trackerId } = await ownerAndGuest(at);
    const { admission, departure } = await join(tracker, guest);
    await guest.relay.leave({ trackerId, departure });
    await owner.relay.publishTracker(publication(tracker, [admission]));
    expect(await outcomeOf(guest.relay.getTracker({ trackerId }))).toBe("no_access");
    expect(memberOf(await owner.relay.getTracker({ trackerId }), guest)).toMatchObject({
      status: "left",
      departure,
    });

    await join(tracker, guest);
    expect(await outcomeOf(guest.relay.leave({ trackerId, departure }))).toBe("bad_signature");
  });

  test("deleting erases a tracker for members; the owner sees the statement and can undo it", async () => {
    const { owner, guest, tracker, trackerId } = await ownerAndGuest(at);
    await join(tracker, guest);
    await owner.relay.push({ records: [newRecord(tracker)] });
    const statement = nextStatement(tracker, [], { deleted: true });
    for (const _ of [1, 2]) await owner.relay.deleteTracker({ trackerId, statement });
    tracker.statements.push(statement);
    expect(await outcomeOf(guest.relay.getTracker({ trackerId }))).toBe("no_access");
    expect(await follower(owner).pull()).toMatchObject({
      records: [],
      trackers: [{ statements: tracker.statements }],
    });
    expect(await outcomeOf(owner.relay.push({ records: [newRecord(tracker)] }))).toBe("conflict");

    tracker.statements.push(nextStatement(tracker));
    await owner.relay.publishTracker(publication(tracker));
    const record = newRecord(tracker);
    await owner.relay.push({ records: [record] });
    expect(await follower(owner).pullAll()).toEqual([record]);
    expect(await outcomeOf(guest.relay.getTracker({ trackerId }))).toBe("no_access");
  });

  test("a chain drops its oldest statements at the size that one body can bring back", async () => {
    const owner = await signUp(at);
    const tracker = await createTracker(owner);
    const { trackerId, statements } = tracker;
    const listed = [owner, ...Array.from({ length: 49 }, newPerson)].map((person) => ({
      ...person.identity,
      role: person === owner ? "owner" : "viewer",
      sealedLabel: noise(750),
      addedAt: "2027-01-01T00:00:00.000Z",
    }));
    while (sizeOfChain(statements) <= RELAY_LIMITS.chainSize) {
      statements.push(nextStatement(tracker, [], { members: listed }));
    }
    const statement = statements.pop();
    await owner.relay.publishTracker(publication(tracker));
    const access = await owner.relay.revoke({ ...(await rotation(tracker)), statement });
    expect(access.statements.at(-1)).toEqual(statement);
    expect(access.statements).not.toContainEqual(statements[0]);
    expect(sizeOfChain(access.statements)).toBeLessThanOrEqual(RELAY_LIMITS.chainSize);

    const publish = (chain) =>
      outcomeOf(owner.relay.publishTracker(publication({ trackerId, statements: chain })));
    expect(await publish(access.statements)).toBe("ok");
    expect(await publish([statement])).toBe("bad_signature");
  });

  test("a tracker's id cannot be taken over", async () => {
    const { guest, trackerId } = await ownerAndGuest(at);
    expect(await outcomeOf(createTracker(guest, trackerId))).toBe("tracker_taken");
  });
});
