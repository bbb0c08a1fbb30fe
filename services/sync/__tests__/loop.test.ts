import {
  cutAt,
  jot,
  newPhoto,
  photosOn,
  sharedBaby,
  twoDevices,
  until,
} from "@/__tests__/helpers/syncScenes";
import { loadTracker, templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { RelayError, RelayUnreachable, refusal, retryLater } from "@/protocol/errors";
import { signOutDevice } from "@/services/account/devices";
import { createInvite } from "@/services/sharing/invites";
import { joinTracker, previewInvite } from "@/services/sharing/join";
import { readSharing, revokeMember } from "@/services/sharing/members";
import { LONG_POLL_OVERDUE } from "@/services/sync/engine/loop";
import { SECOND } from "@/utils/time";

const started = [];
afterEach(() => Promise.all(started.splice(0).map(({ engine }) => engine.stop())));

const reaches = (device, status) => until(() => device.engine.getState().status === status);
const shows = (device, { id }, note) =>
  until(async () => (await notesOn(device, id)).includes(note));

async function start(...devices) {
  for (const device of devices) {
    started.push(device);
    await device.engine.start();
    await reaches(device, "upToDate");
  }
}

test("an entry and its photo reach the other device unasked, the entry in one request", async () => {
  const { a, b, baby } = await twoDevices();
  await start(a, b);
  const calls = [];
  a.intercept = (name, _input, forward) => calls.push(name) && forward();
  const entry = await jot(a, baby, "live", { photos: [await newPhoto(a, "bath")] });
  await shows(b, baby, "live");
  await until(async () => (await photosOn(b, entry))[0] === "bath");
  await Promise.all([reaches(a, "upToDate"), reaches(b, "upToDate")]);
  expect(calls[0]).toBe("push");
});

test("the photos of a tracker that is lost no longer count as waiting", async () => {
  const { owner, bob, baby } = await sharedBaby();
  await start(bob);
  bob.intercept = (name, _input, forward) =>
    name === "putBlob" ? Promise.reject(refusal("conflict")) : forward();
  await jot(bob, baby, "held up", { photos: [await newPhoto(bob, "bath")] });
  await until(() => bob.engine.getState().photosToSend === 1);
  await revokeMember(owner.ctx, baby.id, bob.userId);
  await owner.sync();
  await reaches(bob, "upToDate");
  expect(bob.engine.getState().photosToSend).toBe(0);
});

test("offline, changes queue; they go when the connection returns", async () => {
  const { a, b, baby } = await twoDevices();
  await start(a, b);
  a.engine.setOnline(false);
  await until(() => a.engine.getState().status === "offline");
  await jot(a, baby, "queued");
  a.timers.fire(SECOND);
  await until(() => a.engine.getState().queued === 1);
  a.engine.setOnline(true);
  await shows(b, baby, "queued");
});

test.each([
  ["errors", () => refusal("internal"), ["syncing", "error"]],
  ["a proxy's bare 403", () => new RelayError(403, "unexpected"), ["syncing", "error"]],
  ["no answer", () => new RelayUnreachable(), ["offline", "offline"]],
])("%s: retries back off from 2 s to 5 min", async (_what, failure, [early, fromFifth]) => {
  const { a, b, baby } = await twoDevices();
  await start(b);
  await jot(a, baby, "waiting");
  a.intercept = () => Promise.reject(failure());
  started.push(a);
  await a.engine.start();

  const statuses = [];
  for (const seconds of [2, 4, 8, 16, 32, 64, 128, 256, 300, 300]) {
    await until(() => a.timers.delays().includes(seconds * SECOND));
    statuses.push(a.engine.getState().status);
    a.timers.fire(seconds * SECOND);
  }
  expect(statuses).toEqual([...Array(4).fill(early), ...Array(6).fill(fromFifth)]);

  a.intercept = null;
  a.engine.setForeground(false);
  a.engine.setForeground(true);
  await shows(b, baby, "waiting");
  await reaches(a, "upToDate");
});

test("in the background the long poll ends without a failure, and a last entry still goes", async () => {
  const { a, b, baby } = await twoDevices();
  await start(a, b);
  a.engine.setForeground(false);
  await jot(a, baby, "pocketed");
  await shows(b, baby, "pocketed");
  await jot(b, baby, "meanwhile");
  await Promise.all([reaches(a, "upToDate"), reaches(b, "upToDate")]);
  expect(await notesOn(a, baby.id)).toEqual(["pocketed"]);
  a.engine.setForeground(true);
  await shows(a, baby, "meanwhile");
});

test("a device that is signed out from another turns Off", async () => {
  const { a, b } = await twoDevices();
  await start(b);
  await signOutDevice(a.engine, b.ctx.identity.deviceId);
  await reaches(b, "off");
});

test("a join and a revoke run their course while everyone is online", async () => {
  const { world, owner, bob, cat, baby } = await sharedBaby();
  const dan = await world.person("dan");
  await jot(owner, baby, "history", { photos: [await newPhoto(owner, "bath")] });
  await start(owner, bob, cat, dan);
  const { code } = await createInvite(owner.engine, baby.id, {
    role: "editor",
    ownerLabel: "Owner",
  });
  await joinTracker(dan.engine, await previewInvite(dan.engine, code), "Dan");
  await shows(dan, baby, "history");
  const sharing = () => owner.ctx.db.read((session) => readSharing(session, baby.id));
  await until(async () => (await sharing()).members.length === 4);

  await revokeMember(owner.ctx, baby.id, bob.userId);
  await jot(dan, baby, "during");
  await until(async () => (await loadTracker(bob.ctx, baby.id)) === null);
  await shows(cat, baby, "during");
  await until(async () => !(await sharing()).isReencrypting);
  for (const device of [owner, bob, cat, dan]) await reaches(device, "upToDate");
});

test("a restore under a running device is noticed at its next push", async () => {
  const { world, a, b, baby } = await twoDevices();
  await start(a);
  const backup = await world.relay.backup();
  await jot(a, baby, "lost");
  await reaches(a, "upToDate");
  await world.relay.restore(backup);
  await jot(a, baby, "next");
  await start(b);
  await shows(b, baby, "lost");
  await shows(b, baby, "next");
});

test("with the relay back, opening the app tries at once, whatever the backoff", async () => {
  const { world, a, b, baby } = await twoDevices();
  await start(b);
  await jot(a, baby, "waiting");
  a.intercept = () => Promise.reject(new RelayUnreachable());
  started.push(a);
  await a.engine.start();
  await reaches(a, "offline");
  a.intercept = null;
  a.engine.setForeground(true);
  await reaches(a, "upToDate");
  await world.sync(b);
  expect(await notesOn(b, baby.id)).toEqual(["waiting"]);
});

test("a relay that sits on the long poll is not Up to date, and a tap asks again", async () => {
  const { a } = await twoDevices();
  await start(a);
  await until(() => a.timers.delays().includes(LONG_POLL_OVERDUE));
  a.timers.fire(LONG_POLL_OVERDUE);
  expect(a.engine.getState().status).toBe("syncing");
  a.engine.syncNow();
  await reaches(a, "upToDate");
});

test("a device that lacks a photo is not Up to date, and says that it has yet to be sent", async () => {
  const { world, a, b, baby } = await twoDevices();
  await jot(a, baby, "bath", { photos: [await newPhoto(a, "splash")] });
  cutAt(a, "putBlob");
  await a.sync().catch(() => {});
  await b.sync();
  expect(b.engine.getState()).toMatchObject({ status: "syncing", photosAwaited: 1 });
  a.intercept = null;
  await world.sync(a, b);
  expect(b.engine.getState()).toMatchObject({ status: "upToDate", photosAwaited: 0 });
});

test("a busy relay is not asked again before its time, not even by a tap, and entries still go", async () => {
  const { world, a, b, baby } = await twoDevices();
  await start(a, b);
  let uploads = 0;
  a.intercept = (name, _input, forward) =>
    name === "putBlob" && ++uploads === 1 ? Promise.reject(retryLater("busy", 7)) : forward();
  const entry = await jot(a, baby, "bath", { photos: [await newPhoto(a, "splash")] });
  await until(() => a.timers.delays().includes(7 * SECOND));
  await jot(a, baby, "meanwhile");
  await shows(b, baby, "meanwhile");
  world.clock.advance(2 * SECOND);
  a.engine.syncNow();
  await until(() => a.timers.delays().includes(5 * SECOND));
  expect([uploads, a.engine.getState().status]).toEqual([1, "syncing"]);
  world.clock.advance(5 * SECOND);
  a.timers.fire(5 * SECOND);
  await until(async () => (await photosOn(b, entry))[0] === "splash");
});

describe("one tracker's failure stops no other", () => {
  async function twoTrackers() {
    const scene = await twoDevices();
    const other = await templateTracker(scene.a.ctx, "baby");
    await scene.world.sync(scene.a, scene.b);
    return { ...scene, other };
  }

  test.each([
    ["a bug", () => new TypeError()],
    ["a relay's error", () => refusal("internal")],
    ["no answer", () => new RelayUnreachable()],
    ["a refusal that no pull explains", () => refusal("conflict")],
  ])("in sending: %s", async (_what, failure) => {
    const { a, b, baby, other } = await twoTrackers();
    await start(a, b);
    a.intercept = (name, input, forward) =>
      name === "push" && input.records[0].trackerId === baby.id
        ? Promise.reject(failure())
        : forward();
    await jot(a, baby, "stuck");
    await until(() => a.timers.delays().includes(2 * SECOND));
    const entry = await jot(a, other, "goes", { photos: [await newPhoto(a, "too")] });
    await shows(b, other, "goes");
    await until(async () => (await photosOn(b, entry))[0] === "too");
    expect(a.engine.getState().status).not.toBe("upToDate");

    a.intercept = null;
    a.timers.fire(2 * SECOND);
    await shows(b, baby, "stuck");
    await reaches(a, "upToDate");
  });

  test("in storing what was pulled, which is asked for again only at its retry", async () => {
    const { a, b, baby, other } = await twoTrackers();
    const run = (sql) => b.ctx.db.write((tx) => tx.query(sql, []));
    await run(`create trigger broken before insert on entries when new.trackerId = '${baby.id}'
      begin select raise(abort, 'broken'); end`);
    await start(a, b);
    let deliveries = 0;
    b.intercept = async (_name, _input, forward) => {
      const answer = await forward();
      if (answer.records?.some(({ trackerId }) => trackerId === baby.id)) deliveries++;
      return answer;
    };
    await jot(a, baby, "stuck");
    await until(() => b.timers.delays().includes(2 * SECOND));
    await jot(a, other, "comes");
    await jot(b, other, "goes");
    await Promise.all([shows(b, other, "comes"), shows(a, other, "goes")]);
    expect(deliveries).toBeLessThanOrEqual(1);
    expect(b.engine.getState().status).toBe("syncing");

    await run("drop trigger broken");
    b.timers.fire(2 * SECOND);
    await shows(b, baby, "stuck");
    await reaches(b, "upToDate");
  });
});
