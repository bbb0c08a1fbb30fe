import { randomBytes } from "node:crypto";
import { readdirSync, readFileSync } from "node:fs";
import path from "node:path";
import { createStandIn } from "@/dev/relay/standIn";
import { SLICE_ROWS } from "@/relay/rules/deletions";
import { DATABASES, queryAll } from "./helpers/databases";
import {
  createTracker,
  deletionBy,
  edited,
  follower,
  newPhoto,
  newRecord,
  newRecords,
  nextStatement,
  noise,
  outcomeOf,
  publication,
  signUp,
} from "./helpers/people";
import { realRelay } from "./helpers/relays";

const deleteAccount = (person) =>
  person.relay.deleteAccount({ proof: deletionBy(person), departures: [] });

async function deleteTracker(tracker) {
  const statement = nextStatement(tracker, [], { deleted: true });
  tracker.statements.push(statement);
  await tracker.owner.relay.deleteTracker({ trackerId: tracker.trackerId, statement });
}

function bringBack(tracker) {
  const statements = [...tracker.statements, nextStatement(tracker)];
  return tracker.owner.relay.publishTracker(publication({ ...tracker, statements }));
}

async function addPhoto(tracker, bytes) {
  await tracker.owner.relay.putBlob({ ...(await newPhoto(tracker)).photo, bytes });
  return bytes;
}

const filesOf = ({ environment: { DATA_DIR } }) =>
  Buffer.concat(readdirSync(DATA_DIR).map((name) => readFileSync(path.join(DATA_DIR, name))));

describe.each(Object.entries(DATABASES))("on %s", (name, newDatabase) => {
  let at;
  beforeEach(async () => {
    at = await realRelay(newDatabase);
  });
  afterEach(() => at.close());
  const count = async (table) =>
    (await queryAll(at.environment, `select 1 from "${table}"`)).length;

  test.each([
    ["an account", (tracker) => deleteAccount(tracker.owner)],
    ["a tracker", deleteTracker],
  ])("while %s is deleted, others write; afterwards its rows are gone", async (_, remove) => {
    const [tracker, other] = [
      await createTracker(await signUp(at)),
      await createTracker(await signUp(at)),
    ];
    for (let batch = 0; batch < 10; batch++) {
      await tracker.owner.relay.push({ records: newRecords(tracker, 1000) });
      await addPhoto(tracker, randomBytes(1_000_000));
    }
    let isDone = false;
    const deletion = remove(tracker).finally(() => {
      isDone = true;
    });
    const leftAfterWrites = [];
    while (!isDone) {
      await other.owner.relay.push({ records: [newRecord(other)] });
      leftAfterWrites.push((await count("records")) - leftAfterWrites.length - 1);
    }
    await deletion;

    expect(leftAfterWrites.some((left) => left > 0 && left < 10_000)).toBe(true);
    expect(await count("records")).toBe(leftAfterWrites.length);
    expect([await count("blobs"), await count("erasures")]).toEqual([0, 0]);
    if (name === "SQLite") expect(filesOf(at).length).toBeLessThan(500_000);
  });

  test("a contact is in no table", async () => {
    await signUp(at);
    await at.connect(at.origin).signIn({ contact: "pat@example.org" });
    for (const table of ["accounts", "signIns", "devices"]) {
      const rows = await queryAll(at.environment, `select * from "${table}"`);
      expect([rows.length, JSON.stringify(rows).includes("pat@")]).toEqual([1, false]);
    }
  });
});

test.each([
  ["a small database, at once", 0],
  ["a large one, from the next start", 3],
])("nothing of a deleted account is left in SQLite's files: in %s", async (_, largePhotos) => {
  const at = await realRelay(DATABASES.SQLite);
  try {
    const [tracker, other] = [
      await createTracker(await signUp(at)),
      await createTracker(await signUp(at)),
    ];
    const { owner, trackerId } = tracker;
    const traces = [
      owner.userId,
      owner.deviceId,
      owner.identity.signingKey,
      trackerId,
      Buffer.from(trackerId.replaceAll("-", ""), "hex"),
    ];
    for (let round = 0; round < 60; round++) {
      const records = newRecords(tracker, 1 + ((round * 7) % 40));
      const edits = records
        .slice(0, 5)
        .map((one) => edited(one, { ciphertext: noise(50 * round + 30) }));
      await owner.relay.push({ records });
      await other.owner.relay.push({ records: newRecords(other, 1 + (round % 9)) });
      await owner.relay.push({ records: edits });
      traces.push(
        ...[...records, ...edits].map((one) =>
          Buffer.from(one.ciphertext, "base64").subarray(0, 16),
        ),
      );
      if (round % 10 === 0)
        traces.push((await addPhoto(tracker, randomBytes(50_000))).subarray(-16));
    }
    const found = () => {
      // Without the runs of zeros, which are most of the large file.
      const files = Buffer.from(
        filesOf(at)
          .toString("latin1")
          .replace(/\0{100,}/g, "\0"),
        "latin1",
      );
      return traces.filter((trace) => files.includes(trace));
    };
    expect(found().length).toBeGreaterThan(1000);
    for (let count = 0; count < largePhotos; count++)
      await addPhoto(other, new Uint8Array(12_000_000));
    await deleteAccount(owner);
    if (largePhotos > 0) await at.cleanUp();
    expect(found()).toEqual([]);
  } finally {
    await at.close();
  }
});

test("a deletion that is cut off keeps the tracker closed until the clean-up finishes it", async () => {
  const { connect, store, cleanUp } = createStandIn();
  const tracker = await createTracker(await signUp({ origin: "https://relay.test", connect }));
  await tracker.owner.relay.push({ records: newRecords(tracker, 2 * SLICE_ROWS) });
  const { write } = store;
  jest
    .spyOn(store, "write")
    .mockImplementationOnce(write)
    .mockImplementationOnce(write)
    .mockRejectedValueOnce(new Error("cut off"));
  await expect(deleteTracker(tracker)).rejects.toThrow("cut off");

  expect(await store.find("records", {})).toHaveLength(SLICE_ROWS);
  expect(await follower(tracker.owner).pullAll()).toEqual([]);
  expect(await outcomeOf(bringBack(tracker))).toBe("busy");
  await cleanUp();
  expect(await store.find("records", {})).toEqual([]);
  expect(await outcomeOf(bringBack(tracker))).toBe("ok");
});
