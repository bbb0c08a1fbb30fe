import {
  cutAt,
  edit,
  entryOn,
  jot,
  justBefore,
  storedOnRelay,
  twoDevices,
} from "@/__tests__/helpers/syncScenes";
import { loadTracker, templateTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { entriesOn, notesOn, testWorld } from "@/__tests__/helpers/testWorld";
import { listNotices } from "@/db/sync/notices";
import { listTrackers } from "@/db/trackers";
import { RelayError } from "@/protocol/errors";
import { createAccount } from "@/services/account/signIn";
import { insertEntries } from "@/services/logging/entries";
import { restoreTracker } from "@/services/logging/trackerTrash";
import { deleteEntry, eraseEntry, listTrash } from "@/services/logging/trash";
import { listRunningTimers, startTimer, stopTimer } from "@/services/timers/timers";
import { deleteTracker, updateTracker } from "@/services/trackers/trackers";
import {
  dismissReplacedVersion,
  listReplacedVersions,
  restoreReplacedVersion,
} from "@/services/versions/conflicts";
import { DAY, MINUTE } from "@/utils/time";

const replacedOn = ({ ctx }) => ctx.db.read(listReplacedVersions);
const replacedNotes = async (device) => (await replacedOn(device)).map((one) => one.content.note);
const wet = (baby) => valuesOf(baby, { type: "diaper", diaper: "wet" });

test("trackers made before signing in come along, on both devices", async () => {
  const world = testWorld();
  const [a, b] = [await world.device(), await world.device()];
  const baby = await templateTracker(a.ctx, "baby");
  const car = await templateTracker(b.ctx, "car");
  const entry = await jot(a, baby, "first");
  await createAccount(a.engine, await world.signIn(a));
  await world.link(a, b);
  await world.sync(a, b, a);

  expect((await loadTracker(a.ctx, car.id)).fields).toEqual(
    (await loadTracker(b.ctx, car.id)).fields,
  );
  expect(await entriesOn(b, baby.id)).toEqual([await entryOn(a, entry)]);
  expect(await entryOn(b, entry)).toMatchObject({ note: "first", kind: "diaper", dirty: false });
  expect(b.engine.getState()).toMatchObject({
    status: "upToDate",
    queued: 0,
    lastSyncAt: world.clock.now(),
  });
});

test("the relay holds no label, value or note, and sizes come in steps", async () => {
  const { world, a, baby } = await twoDevices();
  await jot(a, baby, "a planted secret");
  await a.sync();
  const records = await storedOnRelay(world, "records", baby.id);
  const bytes = records.map(({ ciphertext }) => Buffer.from(ciphertext, "base64"));
  expect(JSON.stringify(records) + Buffer.concat(bytes)).not.toMatch(/planted|Diaper|Baby/);
  expect(bytes.every(({ length }) => length % 208 === 16)).toBe(true);
});

test("several pages arrive whole, with progress, and the sender gets no echo", async () => {
  const { a, b, baby } = await twoDevices();
  const drafts = Array.from({ length: 2300 }, (_, n) => ({ values: wet(baby), note: `${n}` }));
  await a.ctx.db.write((tx) => insertEntries(tx, baby.id, drafts));
  await a.sync();
  const echoed = [];
  a.intercept = async (_name, _input, forward) => {
    const answer = await forward();
    echoed.push(...(answer.records ?? []));
    return answer;
  };
  await a.sync();
  const progress = [];
  b.engine.subscribe(() => progress.push(b.engine.getState().download));
  await b.sync();

  expect(echoed).toEqual([]);
  expect(await notesOn(b, baby.id)).toEqual(drafts.map(({ note }) => note).sort());
  expect(progress).toContainEqual({ done: 1000, total: 2300 });
  expect(progress.at(-1)).toBeNull();
});

test("a renamed tracker shows with the first page of a long download", async () => {
  const { world, a, baby } = await twoDevices();
  const drafts = Array.from({ length: 1100 }, () => ({ values: wet(baby) }));
  await a.ctx.db.write((tx) => insertEntries(tx, baby.id, drafts));
  await a.sync();
  await updateTracker(a.ctx, baby.id, { ...baby, name: "Mia" });
  await a.sync();
  const c = await world.link(a);
  let pages = 0;
  c.intercept = (_name, _input, forward) =>
    ++pages > 1 ? Promise.reject(new Error("cut")) : forward();
  await expect(c.sync()).rejects.toThrow("cut");
  expect((await loadTracker(c.ctx, baby.id)).name).toBe("Mia");
});

describe("conflicts", () => {
  test.each(["earlier", "later"])(
    "the later edit wins when the %s one syncs first",
    async (first) => {
      const { world, a, b, baby } = await twoDevices();
      const entry = await jot(a, baby, "start");
      await world.sync(a, b);
      for (const note of ["a1", "a2", "a3"]) await edit(a, entry, { note });
      await edit(b, entry, { note: "b" });
      const [one, resolver] = first === "earlier" ? [a, b] : [b, a];
      await world.sync(one, resolver, one);

      expect([await notesOn(a, baby.id), await notesOn(b, baby.id)]).toEqual([["b"], ["b"]]);
      expect([await replacedNotes(one), await replacedNotes(resolver)]).toEqual([
        first === "earlier" ? ["a3"] : [],
        ["a3"],
      ]);

      await restoreReplacedVersion(resolver.ctx, (await replacedOn(resolver))[0].id);
      await world.sync(resolver, one);
      expect(await notesOn(one, baby.id)).toEqual(["a3"]);
      expect([await replacedOn(a), await replacedOn(b)]).toEqual([[], []]);
    },
  );

  test("a push that loses a race is merged and sent again", async () => {
    const { world, a, b, baby } = await twoDevices();
    const entry = await jot(a, baby, "start");
    await world.sync(a, b);
    await edit(b, entry, { note: "b" });
    await edit(a, entry, { note: "a" });
    justBefore(a, "push", b.sync);
    await world.sync(a, b);
    expect([await notesOn(b, baby.id), await replacedNotes(a)]).toEqual([["a"], ["b"]]);
    await dismissReplacedVersion(a.ctx, (await replacedOn(a))[0].id);
    expect(await replacedOn(a)).toEqual([]);
  });

  test("an edit that loses to a deletion can be brought back", async () => {
    const { world, a, b, baby } = await twoDevices();
    const entry = await jot(a, baby, "start");
    await world.sync(a, b);
    await edit(b, entry, { note: "edited" });
    world.clock.advance(1000);
    await deleteEntry(a.ctx, baby.id, entry.id);
    await world.sync(a, b);
    expect(await notesOn(b, baby.id)).toEqual([]);
    await restoreReplacedVersion(b.ctx, (await replacedOn(b))[0].id);
    await world.sync(b, a);
    expect(await notesOn(a, baby.id)).toEqual(["edited"]);
    expect((await a.ctx.db.read(listTrash)).entries).toEqual([]);
  });

  test("two renames of a tracker keep the loser", async () => {
    const { world, a, b, baby } = await twoDevices();
    await updateTracker(a.ctx, baby.id, { ...baby, name: "Mia" });
    world.clock.advance(1000);
    await updateTracker(b.ctx, baby.id, { ...baby, name: "Leo" });
    await world.sync(a, b, a);
    expect((await loadTracker(a.ctx, baby.id)).name).toBe("Leo");
    await restoreReplacedVersion(b.ctx, (await replacedOn(b))[0].id);
    await world.sync(b, a);
    expect((await loadTracker(a.ctx, baby.id)).name).toBe("Mia");
  });
});

describe("the queue", () => {
  test("an edit made while its row is on the way is sent too", async () => {
    const { world, a, b, baby } = await twoDevices();
    const entry = await jot(a, baby, "sent");
    justBefore(a, "push", () => edit(a, entry, { note: "newer" }));
    await world.sync(a, b);
    expect(await notesOn(b, baby.id)).toEqual(["newer"]);
  });

  test.each(["publishTracker", "push"])("a lost answer to %s costs nothing", async (call) => {
    const { world, a, b } = await twoDevices();
    const baby = await templateTracker(a.ctx, "baby");
    const entry = await jot(a, baby, "once");
    cutAt(a, call, "after");
    await expect(a.sync()).rejects.toThrow();
    expect(a.engine.getState().status).toBe("offline");
    await edit(a, entry, { note: "twice" });
    a.intercept = null;
    await a.restart();
    await world.sync(a, b);
    expect([await notesOn(b, baby.id), await replacedOn(a)]).toEqual([["twice"], []]);
  });

  test("an unfinished import stays behind", async () => {
    const { world, a, b, baby } = await twoDevices();
    await a.ctx.db.write(async (tx) => {
      await tx.query("insert into pendingImports values ('csv', ?)", [baby.id]);
      await insertEntries(tx, baby.id, [{ values: wet(baby), note: "imported" }]);
      await tx.query("update entries set importId = 'csv' where note = 'imported'", []);
    });
    await jot(a, baby, "typed");
    await world.sync(a, b);
    expect(await notesOn(b, baby.id)).toEqual(["typed"]);
    await a.ctx.db.write((tx) => tx.query("delete from pendingImports", []));
    await world.sync(a, b);
    expect(await notesOn(b, baby.id)).toEqual(["imported", "typed"]);
  });

  test("a record that the relay will never take is set aside, and blocks nothing", async () => {
    const { world, a, b, baby } = await twoDevices();
    await jot(a, baby, "before");
    await jot(a, baby, "odd", { id: "not-a-uuid" });
    await jot(a, baby, "after");
    await world.sync(a, b);
    expect(await notesOn(b, baby.id)).toEqual(["after", "before"]);
    expect(a.engine.getState()).toMatchObject({ status: "error", setAside: 1, queued: 0 });
  });

  test("batches shrink to pass a proxy with a small limit", async () => {
    const { world, a, b, baby } = await twoDevices();
    for (const note of "abcde") await jot(a, baby, note);
    a.intercept = async (_name, { records }, forward) => {
      if (records?.length > 2) throw new RelayError(413, "unexpected");
      return forward();
    };
    await world.sync(a, b);
    expect(await notesOn(b, baby.id)).toEqual([..."abcde"]);
  });

  test("work over quota stays queued, and deleting makes room for it", async () => {
    const empty = await twoDevices();
    const [{ size }] = await storedOnRelay(empty.world, "trackers", empty.baby.id);
    // Room for the tracker and one of the two entries.
    const { world, a, b, baby } = await twoDevices({ quotaBytes: size + 4500 });
    const old = await jot(a, baby, "x".repeat(2000));
    await a.sync();
    await jot(a, baby, "y".repeat(2000));
    await a.sync();
    expect(a.engine.getState()).toMatchObject({
      status: "error",
      problem: { code: "overQuota" },
      queued: 1,
    });
    await deleteEntry(a.ctx, baby.id, old.id);
    await world.sync(a, a, b);
    expect(await notesOn(b, baby.id)).toEqual(["y".repeat(2000)]);
    expect(a.engine.getState().status).toBe("upToDate");
  });

  test("tombstones go after 90 days, but never unsent", async () => {
    const { world, a, baby } = await twoDevices();
    const [sent, unsent] = [await jot(a, baby, "sent"), await jot(a, baby, "unsent")];
    await deleteEntry(a.ctx, baby.id, sent.id);
    await eraseEntry(a.ctx, baby.id, sent.id);
    await a.sync();
    await deleteEntry(a.ctx, baby.id, unsent.id);
    await eraseEntry(a.ctx, baby.id, unsent.id);
    world.clock.advance(91 * DAY);
    await a.sync();
    expect([await entryOn(a, sent), (await entryOn(a, unsent)).dirty]).toEqual([undefined, false]);
  });
});

describe("timers", () => {
  async function napping() {
    const scene = await twoDevices();
    const timer = await startTimer(
      scene.a.ctx,
      scene.baby.id,
      valuesOf(scene.baby, { type: "sleep" }),
    );
    await scene.world.sync(scene.a, scene.b);
    scene.world.clock.advance(15 * MINUTE);
    return { ...scene, timer };
  }
  const minutesOn = async (device, { id }) =>
    (await entriesOn(device, id)).map((entry) => (entry.endedAt - entry.occurredAt) / MINUTE);

  test("a nap started on one device is stopped on the other", async () => {
    const { world, a, b, baby, timer } = await napping();
    await stopTimer(b.ctx, timer);
    await world.sync(b, a);
    expect(await a.ctx.db.read((session) => listRunningTimers(session, baby.id))).toEqual([]);
    expect(await minutesOn(a, baby)).toEqual([15]);
  });

  test.each([true, false])(
    "of two stops the earlier stands (late one first: %s)",
    async (lateFirst) => {
      const { world, a, b, baby, timer } = await napping();
      await stopTimer(a.ctx, timer);
      world.clock.advance(120 * MINUTE);
      await stopTimer(b.ctx, timer);
      await (lateFirst ? world.sync(b, a, b) : world.sync(a, b, a));
      expect([await minutesOn(a, baby), await minutesOn(b, baby)]).toEqual([[15], [15]]);
      expect([await replacedOn(a), await replacedOn(b)]).toEqual([[], []]);
    },
  );

  test("an edit beats a late stop", async () => {
    const { world, a, b, baby, timer } = await napping();
    await edit(a, await stopTimer(a.ctx, timer), { note: "woke happy" });
    world.clock.advance(MINUTE);
    await stopTimer(b.ctx, timer);
    await world.sync(b, a, b);
    expect(await notesOn(b, baby.id)).toEqual(["woke happy"]);
  });
});

describe("deleting a tracker", () => {
  test("it is erased from the relay, waits in Recently deleted, and comes back under a new id", async () => {
    const { world, a, b, baby } = await twoDevices();
    await jot(a, baby, "synced");
    await world.sync(a, b);
    await jot(b, baby, "unsent");
    await deleteTracker(a.ctx, baby.id);
    await world.sync(a, b);
    expect(await storedOnRelay(world, "records", baby.id)).toEqual([]);
    expect(await b.ctx.db.read(listNotices)).toMatchObject([
      { kind: "deletedElsewhere", trackerName: "Baby" },
    ]);

    const id = await restoreTracker(b.ctx, baby.id);
    const c = await world.link(b);
    await world.sync(b, a, c);
    expect(id).not.toBe(baby.id);
    expect(await notesOn(a, id)).toEqual(["synced", "unsent"]);
    expect(await c.ctx.db.read(listTrackers)).toMatchObject([{ id, name: "Baby" }]);
    expect([(await c.ctx.db.read(listTrash)).trackers, await c.ctx.db.read(listNotices)]).toEqual([
      [],
      [],
    ]);
  });

  test("restored before the relay has heard, it is the same tracker", async () => {
    const { world, a, b, baby } = await twoDevices();
    await deleteTracker(a.ctx, baby.id);
    expect(await restoreTracker(a.ctx, baby.id)).toBe(baby.id);
    await world.sync(a, b);
    expect(await loadTracker(b.ctx, baby.id)).not.toBeNull();
  });

  test("restored after a deletion whose answer was lost, it stays restored", async () => {
    const { world, a, b, baby } = await twoDevices();
    await jot(a, baby, "kept");
    await deleteTracker(a.ctx, baby.id);
    cutAt(a, "deleteTracker", "after");
    await expect(a.sync()).rejects.toThrow();
    a.intercept = null;
    const id = await restoreTracker(a.ctx, baby.id);
    await world.sync(a, b);
    expect([await notesOn(a, id), await notesOn(b, id)]).toEqual([["kept"], ["kept"]]);
  });
});

test("an entry that was just saved is sent without standing back for the screen", async () => {
  const { a, b, baby } = await twoDevices();
  await jot(a, baby, "at once");
  a.pace = jest.fn();
  await a.sync();
  await b.sync();
  expect(await notesOn(b, baby.id)).toEqual(["at once"]);
  expect(a.pace).not.toHaveBeenCalled();
});
