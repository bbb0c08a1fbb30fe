import { RELAY_LIMITS } from "@/protocol/limits";
import {
  createTracker,
  edited,
  follower,
  join,
  newPhoto,
  newRecord,
  newRecords,
  noise,
  outcomeOf,
  pause,
  rotate,
  signUp,
} from "./helpers/people";
import { onEveryRelay } from "./helpers/relays";

const idsOf = (records) => records.map((record) => record.recordId);

async function twoDevices(at) {
  const owner = await signUp(at);
  const tracker = await createTracker(owner);
  const [phone, tablet] = [follower(owner), follower(await signUp(at, owner))];
  await Promise.all([phone.pull(), tablet.pull()]);
  return { owner, tracker, phone, tablet, trackerId: tracker.trackerId };
}

onEveryRelay((at) => {
  test("records arrive whole, in order, page by page, and once", async () => {
    const { tracker, phone, tablet } = await twoDevices(at);
    const records = newRecords(tracker, 1003);
    await phone.push(records.slice(0, 1000));
    await phone.push(records.slice(1000));
    expect(await tablet.pull({ limit: 3 })).toMatchObject({
      records: records.slice(0, 3),
      more: true,
      remaining: 1000,
    });
    expect(await tablet.pullAll({ limit: 333 })).toEqual(records.slice(3));
    expect(await tablet.pull()).toMatchObject({
      records: [],
      cursor: [],
      trackers: [],
      more: false,
    });
  });

  test("a device is spared its own writes, and misses nobody else's", async () => {
    const { tracker, phone, tablet } = await twoDevices(at);
    const [before, after] = newRecords(tracker, 2);
    await tablet.push([before]);
    await phone.push(newRecords(tracker, 2));
    await phone.push(newRecords(tracker, 2));
    await tablet.push([after]);
    expect(await phone.pullAll({ limit: 1 })).toEqual([before, after]);
  });

  test("a push replaces only the copy that it names, and a repeat is acknowledged", async () => {
    const { tracker, phone, tablet } = await twoDevices(at);
    const [original, other] = newRecords(tracker, 2);
    await phone.push([original]);
    const [first, second] = [edited(original), edited(original)];
    for (const _ of [1, 2]) expect((await phone.push([first])).refused).toEqual([]);

    const { replaces: _, ...current } = first;
    const { recordId, kind } = original;
    expect((await tablet.push([second, other])).refused).toEqual([
      { recordId, kind, reason: "conflict", current },
    ]);
    expect(await phone.pullAll()).toEqual([other]);
  });

  test("of edits that race, one is stored; of new records that race, none is missed", async () => {
    const { owner, tracker, phone, tablet } = await twoDevices(at);
    const original = newRecord(tracker);
    await phone.push([original]);
    const fresh = newRecords(tracker, 20);
    const seen = [];
    const results = await Promise.all(
      fresh.map(async (record, index) => {
        const result = await owner.relay.push({ records: [edited(original), record] });
        if (index % 4 === 0) seen.push(...(await tablet.pullAll()));
        return result;
      }),
    );
    seen.push(...(await tablet.pullAll()));
    expect(results.filter(({ refused }) => refused.length === 0)).toHaveLength(1);
    expect(new Set(idsOf(seen))).toEqual(new Set(idsOf([original, ...fresh])));
  });

  test("one id may be both a timer and an entry", async () => {
    const { tracker, phone, tablet } = await twoDevices(at);
    const timer = newRecord(tracker, { kind: "timer" });
    const both = [timer, newRecord(tracker, { recordId: timer.recordId })];
    await phone.push(both);
    expect(await tablet.pullAll()).toEqual(both);
  });

  test("a record that cannot be taken does not block the rest", async () => {
    const { tracker, tablet } = await twoDevices(at);
    const editor = await signUp(at);
    await join(tracker, editor);
    await rotate(tracker, [[editor, "editor"]]);
    const good = newRecord(tracker, { ciphertext: "A".repeat(RELAY_LIMITS.recordSize) });
    const bad = [
      newRecord(tracker, { kind: "field" }),
      newRecord(tracker, { kind: "tracker" }),
      newRecord(tracker, { keyGeneration: 1 }),
      newRecord(tracker, { keyGeneration: 3 }),
      newRecord(tracker, { ciphertext: "A".repeat(RELAY_LIMITS.recordSize + 4) }),
    ];
    const { refused } = await editor.relay.push({ records: [...bad, good] });
    expect(refused.map(({ reason }) => reason)).toEqual([
      "role",
      "role",
      "generation",
      "generation",
      "too_large",
    ]);
    expect(idsOf(await tablet.pullAll())).toEqual([good.recordId]);
  });

  test("a malformed batch changes nothing", async () => {
    const { owner, tracker, tablet } = await twoDevices(at);
    const record = newRecord(tracker);
    for (const second of [
      record,
      newRecord(await createTracker(owner)),
      newRecord(tracker, { nonce: "x" }),
    ]) {
      expect(await outcomeOf(owner.relay.push({ records: [record, second] }))).toBe("bad_request");
    }
    expect(await outcomeOf(owner.relay.push({ records: newRecords(tracker, 1001) }))).toBe(
      "bad_request",
    );
    expect(await tablet.pullAll()).toEqual([]);
  });

  test("large records make short pages and short conflict replies", async () => {
    const { tracker, phone, tablet } = await twoDevices(at);
    const large = newRecords(tracker, 3, { ciphertext: "A".repeat(RELAY_LIMITS.recordSize) });
    await phone.push(large);
    expect(idsOf((await tablet.pull()).records)).toEqual(idsOf(large.slice(0, 2)));
    const { refused } = await tablet.push(
      large.map(({ recordId }) => newRecord(tracker, { recordId })),
    );
    expect(refused.map(({ current }) => current !== null)).toEqual([true, true, false]);
  });

  test("a waiting device wakes on a write or a new tracker", async () => {
    const { owner, tracker, phone, tablet } = await twoDevices(at);
    for (const change of [() => phone.push([newRecord(tracker)]), () => createTracker(owner)]) {
      const waiting = tablet.pull({ wait: 25 });
      await pause(30);
      await change();
      expect((await waiting).cursor).toHaveLength(1);
    }
  });

  test("a wait ends empty when its time is up, and at once when it is aborted", async () => {
    const { tablet } = await twoDevices(at);
    const held = tablet.pull({ wait: 0.3 });
    expect(await Promise.race([held, pause(100).then(() => "held")])).toBe("held");
    expect((await held).cursor).toEqual([]);

    const controller = new AbortController();
    const aborted = outcomeOf(tablet.pull({ wait: 25 }, controller.signal));
    await pause(30);
    controller.abort();
    expect(await aborted).toBe("RelayUnreachable");
  });

  test("a cursor of 200 trackers works", async () => {
    const owner = await signUp(at);
    const device = follower(owner);
    let last = null;
    for (let count = 0; count < 200; count++) last = await createTracker(owner);
    await device.pullAll();
    expect(device.marks.size).toBe(200);
    const record = newRecord(last);
    await owner.relay.push({ records: [record] });
    expect(await device.pull()).toMatchObject({ records: [record], trackers: [] });
  });

  test("a blob is kept as sent, replaced only by the owner's re-encryption, and deleted with its photo", async () => {
    const { owner, tracker, trackerId, phone } = await twoDevices(at);
    const editor = await signUp(at);
    await join(tracker, editor);
    const { photo, meta } = await newPhoto(tracker);
    const put = ({ relay }, generation, byte) =>
      outcomeOf(
        relay.putBlob({
          ...photo,
          generation,
          bytes: Uint8Array.of(0, byte, 255, 0).subarray(1, 3),
        }),
      );
    const stored = async () => {
      const { generation, bytes } = await editor.relay.getBlob(photo);
      return [generation, ...bytes];
    };

    expect(await outcomeOf(stored())).toBe("not_found");
    await put(editor, 1, 1);
    await put(owner, 1, 2);
    await rotate(tracker, [[editor, "editor"]]);
    await put(editor, 2, 3);
    expect(await put(owner, 1, 4)).toBe("conflict");
    expect(await stored()).toEqual([1, 1, 255]);
    await put(owner, 2, 5);
    expect(await stored()).toEqual([2, 5, 255]);
    expect(await owner.relay.listBlobs({ trackerId })).toEqual({
      blobs: [{ photoId: photo.photoId, generation: 2 }],
      more: false,
    });
    expect((await owner.relay.listBlobs({ trackerId, after: photo.photoId })).blobs).toEqual([]);

    const elsewhere = { ...photo, trackerId: (await createTracker(editor)).trackerId };
    expect(await outcomeOf(editor.relay.getBlob(elsewhere))).toBe("not_found");

    await phone.push([edited(meta, { keyGeneration: 2, deleted: true })]);
    expect(await outcomeOf(owner.relay.getBlob(photo))).toBe("not_found");
    expect(await put(editor, 2, 6)).toBe("gone");
  });

  test("the largest photo fits, and one byte more does not", async () => {
    const { owner, tracker } = await twoDevices(at);
    const { photo } = await newPhoto(tracker);
    const put = (size) => outcomeOf(owner.relay.putBlob({ ...photo, bytes: new Uint8Array(size) }));
    expect(await put(RELAY_LIMITS.blobBytes)).toBe("ok");
    expect(await put(RELAY_LIMITS.blobBytes + 1)).toBe("too_large");
  });
});

describe("with a quota of 1 MB", () => {
  onEveryRelay(
    (at) => {
      test("the owner's bytes count across trackers and writers, and deleting makes room", async () => {
        const { owner, tracker, phone, tablet } = await twoDevices(at);
        const [other, editor] = [await createTracker(owner), await signUp(at)];
        await join(other, editor);
        const first = newRecord(tracker, { ciphertext: noise(700_000) });
        const second = { records: [newRecord(other, { ciphertext: noise(150_000) })] };
        const { photo, meta } = await newPhoto(other);
        await phone.push([first]);
        await expect(editor.relay.push(second)).rejects.toMatchObject({
          status: 507,
          code: "over_quota",
        });
        expect(
          await outcomeOf(editor.relay.putBlob({ ...photo, bytes: new Uint8Array(150_000) })),
        ).toBe("over_quota");
        expect(idsOf(await tablet.pullAll()).sort()).toEqual(idsOf([first, meta]).sort());

        await phone.push([edited(first, { deleted: true, ciphertext: noise() })]);
        expect(await outcomeOf(editor.relay.push(second))).toBe("ok");
      });
    },
    { QUOTA_MB: "1" },
  );
});
