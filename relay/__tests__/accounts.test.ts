import { randomUUID } from "node:crypto";
import { deviceCertificate, signOutOrder } from "@/protocol/account";
import { RELAY_LIMITS } from "@/protocol/limits";
import {
  acceptance,
  createTracker,
  deletionBy,
  follower,
  invite,
  join,
  newCode,
  newPerson,
  newRecord,
  noise,
  outcomeOf,
  pause,
  publication,
  registration,
  signIn,
  signUp,
} from "./helpers/people";
import { HOUR, onEveryRelay } from "./helpers/relays";

onEveryRelay((at) => {
  test("a contact gives nothing: not the account, nor whether there is one", async () => {
    const pat = await signUp(at);
    const answer = (contact) => at.connect(at.origin).signIn({ contact });
    const [known, unknown] = [await answer("pat@example.org"), await answer("nobody")];
    expect(Object.keys(known)).toEqual(Object.keys(unknown));
    expect(known.userId).not.toBe(pat.userId);
    expect(await outcomeOf(at.connect(at.origin, known.token).listDevices({}))).toBe(
      "device_required",
    );
    expect((await signUp(at)).userId).not.toBe(pat.userId);
    expect((await pat.relay.listDevices({})).devices).toHaveLength(1);
  });

  test("joining needs an account that exists", async () => {
    const person = newPerson();
    await expect(signUp(at, person, { intent: "join" })).rejects.toMatchObject({
      status: 401,
      code: "unknown_account",
    });
    await signUp(at, person);
    const second = await signUp(at, person, { intent: "join" });
    expect((await second.relay.listDevices({})).devices).toHaveLength(2);
  });

  test("a proof holds for one token and one master key, and may be repeated", async () => {
    const [person, first, second] = [newPerson(), await signIn(at), await signIn(at)];
    const device = registration(person, first.token, at);
    const { signingKey } = newPerson().identity;
    expect(await outcomeOf(second.relay.registerDevice(device))).toBe("bad_signature");
    expect(await outcomeOf(first.relay.registerDevice({ ...device, signingKey }))).toBe(
      "bad_signature",
    );
    for (const _ of [1, 2]) {
      expect(await first.relay.registerDevice(device)).toEqual({ userId: person.userId });
    }
    const other = await signUp(at);
    const takeOver = registration(other, first.token, at);
    expect(await outcomeOf(first.relay.registerDevice(takeOver))).toBe("unknown_token");
  });

  test("an unclaimed token ends after an hour", async () => {
    const { token, relay } = await signIn(at);
    at.advance(HOUR);
    expect(await outcomeOf(relay.registerDevice(registration(newPerson(), token, at)))).toBe(
      "unknown_token",
    );
  });

  test("signing out ends the token and takes the device off the list", async () => {
    const phone = await signUp(at);
    const tablet = await signUp(at, phone);
    await tablet.relay.signOut({});
    expect(await outcomeOf(tablet.relay.listDevices({}))).toBe("unknown_token");
    expect((await phone.relay.listDevices({})).devices).toMatchObject([
      { deviceId: phone.deviceId },
    ]);
  });

  test("a device that another signs out hears so at once, and a stranger cannot do it", async () => {
    const phone = await signUp(at);
    const tablet = await signUp(at, phone);
    await (await signUp(at)).relay.removeDevice({ deviceId: tablet.deviceId });
    await follower(tablet).pull();
    const { devices } = await phone.relay.listDevices({});
    expect(devices.find((one) => one.deviceId === tablet.deviceId).lastSyncAt).not.toBeNull();

    const waiting = outcomeOf(follower(tablet).pull({ wait: 25 }));
    await pause(50);
    await phone.relay.removeDevice({ deviceId: tablet.deviceId });
    expect(await waiting).toBe("signed_out");
  });

  test("one device too many signs out the stalest, so recovery always works", async () => {
    const first = await signUp(at);
    let last = first;
    for (let count = 0; count < RELAY_LIMITS.devicesPerAccount; count++) {
      at.advance(1);
      last = await signUp(at, first);
    }
    expect(await outcomeOf(first.relay.listDevices({}))).toBe("signed_out");
    expect((await last.relay.listDevices({})).devices).toHaveLength(RELAY_LIMITS.devicesPerAccount);
  });

  test("a link parcel goes to one token, until it is spent", async () => {
    const [phone, code, parcel] = [await signUp(at), newCode(), noise()];
    await phone.relay.createLink({ code, parcel });
    const { token, relay } = await signIn(at);
    for (const _ of [1, 2]) expect(await relay.fetchLink({ code })).toEqual({ parcel });
    expect(await outcomeOf((await signIn(at)).relay.fetchLink({ code }))).toBe("gone");
    await relay.registerDevice({ ...registration(phone, token, at), linkCode: code });
    await expect(relay.fetchLink({ code })).rejects.toMatchObject({ status: 410 });
  });

  test.each([
    ["ten minutes pass", () => at.advance(600_000)],
    ["it is cancelled", (relay, code) => relay.cancelLink({ code })],
    ["a newer one is made", (relay) => relay.createLink({ code: newCode(), parcel: noise() })],
    ["its maker signs out", (relay) => relay.signOut({})],
  ])("a link is gone once %s", async (_, end) => {
    const [phone, code] = [await signUp(at), newCode()];
    await phone.relay.createLink({ code, parcel: noise() });
    await end(phone.relay, code);
    expect(await outcomeOf((await signIn(at)).relay.fetchLink({ code }))).toBe("gone");
  });

  test("deleting an account erases its trackers and keeps what it wrote in others'", async () => {
    const [pat, sam] = [await signUp(at), await signUp(at)];
    const tablet = await signUp(at, pat);
    const [own, theirs] = [await createTracker(pat), await createTracker(sam)];
    await join(own, sam);
    const { admission, departure } = await join(theirs, pat);
    const kept = newRecord(theirs);
    await pat.relay.push({ records: [kept] });
    await pat.relay.push({ records: [newRecord(own)] });

    const forged = deletionBy({ ...pat, secretKey: sam.secretKey });
    expect(await outcomeOf(pat.relay.deleteAccount({ proof: forged, departures: [] }))).toBe(
      "bad_signature",
    );
    await pat.relay.deleteAccount({ proof: deletionBy(pat), departures: [departure] });

    expect(await outcomeOf(follower(tablet).pull())).toBe("account_deleted");
    expect(await outcomeOf(signUp(at, pat, { intent: "join" }))).toBe("unknown_account");
    await expect(sam.relay.getTracker({ trackerId: own.trackerId })).rejects.toMatchObject({
      trackerIds: [own.trackerId],
    });
    const page = await follower(sam).pull();
    expect(page.records).toEqual([kept]);
    expect(page.trackers[0].members).toContainEqual(
      expect.objectContaining({ status: "left", departure }),
    );

    // Whoever still has the seed can make the account again, and finds nothing in it.
    const thief = await signUp(at, pat);
    expect(await outcomeOf(thief.relay.publishTracker(publication(theirs, [admission])))).toBe(
      "no_access",
    );
    await createTracker(thief, own.trackerId);
    expect(await follower(thief).pullAll()).toEqual([]);
  });
});

onEveryRelay((at) => {
  test("a device that is signed out by order gets the order, and returns only with a new key", async () => {
    const pat = await signUp(at);
    const { origin } = at;
    const deviceId = randomUUID();
    const register = async (certificate?) => {
      const { token, relay } = await signIn(at);
      const device = {
        ...registration(pat, token, { origin, deviceId }),
        ...(certificate && { certificate }),
      };
      await relay.registerDevice(device);
      return { relay, certificate: device.certificate };
    };
    const lost = await register();
    const target = deviceCertificate.read(lost.certificate);
    const forged = signOutOrder.sign(target, newPerson().secretKey);
    expect(await outcomeOf(pat.relay.removeDevice({ deviceId, order: forged }))).toBe(
      "bad_signature",
    );

    const order = signOutOrder.sign(target, pat.secretKey);
    await pat.relay.removeDevice({ deviceId, order });
    await expect(lost.relay.listDevices({})).rejects.toMatchObject({ code: "signed_out", order });
    await expect(register(lost.certificate)).rejects.toMatchObject({ code: "signed_out", order });
    expect(await outcomeOf(register())).toBe("ok");
  });
});

describe("with a sign-up code", () => {
  const signUpCode = randomUUID();
  onEveryRelay(
    (at) => {
      test("a new account needs the code, and a further device does not", async () => {
        expect((await at.connect(at.origin).signIn({ contact: "pat" })).needsSignUpCode).toBe(true);
        expect(await outcomeOf(signUp(at))).toBe("signup_closed");
        expect(await outcomeOf(signUp(at, newPerson(), { signUpCode: "guess" }))).toBe(
          "signup_closed",
        );
        const pat = await signUp(at, newPerson(), { signUpCode });
        expect(await outcomeOf(signUp(at, pat))).toBe("ok");
      });

      test("a guest's invite opens no account, but admits someone who has one", async () => {
        const host = await signUp(at, newPerson(), { signUpCode });
        const { code: inviteCode } = await invite(await createTracker(host));
        const draft = await invite(
          await createTracker(await signUp(at, newPerson(), { inviteCode })),
        );
        expect(await outcomeOf(signUp(at, newPerson(), { inviteCode: draft.code }))).toBe(
          "signup_closed",
        );
        expect(await outcomeOf(host.relay.acceptInvite(acceptance(draft, host)))).toBe("ok");
      });

      test("a live invite opens one account", async () => {
        const tracker = await createTracker(await signUp(at, newPerson(), { signUpCode }));
        const [first, second] = [await invite(tracker), await invite(tracker)];
        const attempt = ({ code }) => outcomeOf(signUp(at, newPerson(), { inviteCode: code }));
        expect((await Promise.all([attempt(first), attempt(first)])).sort()).toEqual([
          "gone",
          "ok",
        ]);
        at.advance(49 * HOUR);
        expect(await attempt(second)).toBe("gone");
      });
    },
    { SIGNUP_CODE: signUpCode },
  );
});
