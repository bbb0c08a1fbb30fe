import { randomUUID } from "node:crypto";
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
  rotate,
  signUp,
} from "./helpers/people";
import { DAY, onEveryRelay } from "./helpers/relays";

async function sharedWith(at, count) {
  const tracker = await createTracker(await signUp(at));
  const editors = [];
  while (editors.length < count) {
    editors.push(await signUp(at));
    await join(tracker, editors.at(-1));
  }
  return { tracker, trackerId: tracker.trackerId, owner: tracker.owner, editors };
}

async function upload(tracker, person, size) {
  const { photo, meta } = await newPhoto(tracker, person);
  const outcome = await outcomeOf(person.relay.putBlob({ ...photo, bytes: new Uint8Array(size) }));
  return { photo, meta, outcome };
}

const noncesOf = (records) => records.map((record) => record.nonce);

onEveryRelay((at) => {
  test("a blob with no photoMeta is refused", async () => {
    const {
      trackerId,
      editors: [editor],
    } = await sharedWith(at, 1);
    const photo = { trackerId, photoId: randomUUID(), generation: 1, bytes: new Uint8Array(9) };
    expect(await outcomeOf(editor.relay.putBlob(photo))).toBe("conflict");
    expect((await editor.relay.listBlobs({ trackerId })).blobs).toEqual([]);
  });

  test("what a member replaces goes on to the owner alone, for 30 days", async () => {
    const {
      tracker,
      owner,
      editors: [editor],
    } = await sharedWith(at, 1);
    const first = newRecord(tracker);
    const second = edited(first);
    const third = edited(second, { deleted: true });
    const early = follower(owner);
    await early.pull();
    await owner.relay.push({ records: [first] });
    for (const record of [second, third]) await editor.relay.push({ records: [record] });

    expect(noncesOf(await follower(owner).pullAll())).toEqual(noncesOf([first, second, third]));
    expect(noncesOf(await follower(editor).pullAll({ limit: 1 }))).toEqual([third.nonce]);
    at.advance(31 * DAY);
    await at.cleanUp();
    const page = await early.pull();
    expect([page.resets, noncesOf(page.records)]).toEqual([[], [third.nonce]]);
  });

  test("a push that replaces more than a page's worth is taken in parts", async () => {
    const {
      tracker,
      owner,
      editors: [editor],
    } = await sharedWith(at, 1);
    const large = newRecords(tracker, 3, { ciphertext: "A".repeat(RELAY_LIMITS.recordSize) });
    await owner.relay.push({ records: large });
    const records = large.map((one) => edited(one, { ciphertext: noise() }));
    expect((await editor.relay.push({ records })).refused).toEqual([
      { recordId: large[2].recordId, kind: "entry", reason: "conflict", current: null },
    ]);
    expect((await editor.relay.push({ records })).refused).toEqual([]);
  });

  test("a photo that a member deletes stays 30 days for the owner, and for good once restored", async () => {
    const {
      tracker,
      trackerId,
      owner,
      editors: [editor],
    } = await sharedWith(at, 1);
    const [restored, lost] = [await upload(tracker, owner, 9), await upload(tracker, owner, 9)];
    const tombstones = [restored, lost].map(({ meta }) => edited(meta, { deleted: true }));
    const reads = ({ relay }) =>
      Promise.all([restored, lost].map(({ photo }) => outcomeOf(relay.getBlob(photo))));
    await editor.relay.push({ records: tombstones });
    at.advance(29 * DAY);
    await owner.relay.push({ records: [edited(tombstones[1])] });
    await at.cleanUp();
    expect([await reads(owner), await reads(editor)]).toEqual([
      ["ok", "ok"],
      ["not_found", "not_found"],
    ]);
    expect((await owner.relay.listBlobs({ trackerId })).blobs).toEqual([]);

    await owner.relay.push({ records: [edited(tombstones[0], { deleted: false })] });
    at.advance(2 * DAY);
    await at.cleanUp();
    expect(await reads(owner)).toEqual(["ok", "not_found"]);
  });

  test("a kind from a newer release is stored, and passed to the devices that ask", async () => {
    const {
      tracker,
      owner,
      editors: [editor],
    } = await sharedWith(at, 1);
    const entry = newRecord(tracker);
    const others = ["goal", "reminder"].map((kind) =>
      newRecord(tracker, { kind, recordId: entry.recordId }),
    );
    expect((await editor.relay.push({ records: [...others, entry] })).refused).toEqual([]);
    expect(await follower(owner).pull({ anyKind: true })).toMatchObject({
      records: [entry],
      otherRecords: others,
    });
    expect(await follower(owner).pullAll({ limit: 1 })).toEqual([entry]);
  });
});

describe("with a quota of 1 MB", () => {
  onEveryRelay(
    (at) => {
      test("a member gets a quarter, all members three quarters, and the owner the rest", async () => {
        const { tracker, owner, editors } = await sharedWith(at, 4);
        const outcomes = [];
        for (const person of [editors[0], ...editors, owner]) {
          outcomes.push((await upload(tracker, person, 240_000)).outcome);
        }
        expect(outcomes).toEqual(["ok", "over_quota", "ok", "ok", "over_quota", "ok"]);
      });

      test("a member's share comes back when the owner deletes their photo", async () => {
        const {
          tracker,
          owner,
          editors: [editor],
        } = await sharedWith(at, 1);
        const { meta } = await upload(tracker, editor, 240_000);
        await owner.relay.push({ records: [edited(meta, { deleted: true })] });
        expect((await upload(tracker, editor, 240_000)).outcome).toBe("ok");
      });

      test("after a revoke the owner frees what it could not reseal, and nothing else", async () => {
        const {
          tracker,
          trackerId,
          owner,
          editors: [editor],
        } = await sharedWith(at, 1);
        const [own, good, late] = newRecords(tracker, 3);
        const future = newRecord(tracker, { kind: "goal" });
        await owner.relay.push({ records: [own] });
        await editor.relay.push({
          records: [good, future, newRecord(tracker, { ciphertext: noise(90_000) })],
        });
        const ownPhoto = await upload(tracker, owner, 9);
        await upload(tracker, editor, 120_000);
        const [{ pulled }] = (await follower(owner).pull()).cursor;
        await editor.relay.push({ records: [late] });
        await rotate(tracker);
        const resealed = edited(good, { keyGeneration: 2 });
        await owner.relay.push({ records: [resealed] });
        expect((await upload(tracker, owner, 900_000)).outcome).toBe("over_quota");

        const free = (generation) =>
          outcomeOf(owner.relay.freeSpace({ trackerId, generation, pulled }));
        expect([await free(1), await free(2)]).toEqual(["conflict", "ok"]);
        const { records, otherRecords } = await follower(owner).pull({ anyKind: true });
        expect(noncesOf(records.slice(0, -1))).toEqual(
          noncesOf([own, ownPhoto.meta, late, resealed]),
        );
        expect(otherRecords).toEqual([future]);
        expect((await owner.relay.listBlobs({ trackerId })).blobs).toEqual([
          { photoId: ownPhoto.photo.photoId, generation: 1 },
        ]);
        expect((await upload(tracker, owner, 900_000)).outcome).toBe("ok");
      });
    },
    { QUOTA_MB: "1" },
  );
});
