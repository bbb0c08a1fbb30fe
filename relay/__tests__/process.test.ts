import { randomBytes } from "node:crypto";
import Database from "better-sqlite3";
import { SETTINGS_HELP } from "@/relay/settings";
import { connectRelay } from "@/services/relay/httpClient";
import { DATABASES, runSql } from "./helpers/databases";
import {
  createTracker,
  follower,
  newPhoto,
  newRecord,
  newRecords,
  outcomeOf,
  pause,
  signUp,
} from "./helpers/people";
import { runCli, spawnRelay } from "./helpers/process";

const undo = [];
afterEach(async () => {
  for (const step of undo.splice(0).reverse()) await step();
});

async function open(newDatabase) {
  const { environment, drop } = await newDatabase();
  undo.push(drop);
  const start = async () => {
    const relay = await spawnRelay({ ...environment, RATE_LIMIT: "0" });
    undo.push(() => relay.stop("SIGKILL"));
    return relay;
  };
  return { environment, start };
}

const through = (relay, person) => ({ relay: connectRelay(relay.origin, person.token) });

test("--help lists every setting", async () => {
  const { status, output } = await runCli({}, "--help").ended;
  expect(status).toBe(0);
  for (const name of Object.keys(SETTINGS_HELP)) expect(output).toContain(name);
});

test("a bad start names its cause in a line, with no trace", async () => {
  const { environment, start } = await open(DATABASES.SQLite);
  const { port } = new URL((await start()).origin);
  for (const [settings, message] of [
    [{ PORT: "eighty" }, /^PORT must be a whole number/],
    [{ PORT: port }, /^That port is in use/],
    [{ DATA_DIR: "package.json" }, /^Cannot open the database in DATA_DIR/],
    [{ WEB_DIR: "protocol" }, /^WEB_DIR must be a folder that holds index.html/],
  ]) {
    const { status, output } = await runCli({ ...environment, ...settings }).ended;
    expect([status, output.trim().split("\n")]).toEqual([1, [expect.stringMatching(message)]]);
  }
});

test("a database of a newer version is named, and not opened", async () => {
  const { environment, start } = await open(DATABASES.SQLite);
  await (await start()).stop();
  const file = new Database(`${environment.DATA_DIR}/relay.db`);
  file
    .exec("insert into kysely_migration values ('9999_later', '2099-01-01T00:00:00.000Z')")
    .close();
  const { status, output } = await runCli(environment).ended;
  expect([status, output]).toEqual([1, expect.stringContaining("a newer version of the relay")]);
});

describe.each(Object.entries(DATABASES))("on %s", (_, newDatabase) => {
  test("a kill in mid-write loses nothing that was acknowledged, and leaves no half batch", async () => {
    const { start } = await open(newDatabase);
    let relay = await start();
    const owner = await signUp(relay);
    const tracker = await createTracker(owner);
    const { trackerId } = tracker;
    const [batches, photos] = [[], []];

    for (const delay of [0, 7, 19]) {
      const client = through(relay, owner).relay;
      let killed = null;
      const keepWriting = async () => {
        for (let round = 0; ; round++) {
          const batch = { records: newRecords(tracker, 300), isAcknowledged: false };
          batches.push(batch);
          await client.push({ records: batch.records });
          batch.isAcknowledged = true;
          const photo = {
            ...(await newPhoto(tracker, { relay: client })).photo,
            bytes: randomBytes(200_000),
          };
          await client.putBlob(photo);
          photos.push(photo);
          if (round === 1) killed ??= pause(delay).then(() => relay.stop("SIGKILL"));
        }
      };
      expect(await Promise.all([1, 2, 3].map(() => outcomeOf(keepWriting())))).toEqual(
        Array(3).fill("RelayUnreachable"),
      );
      await killed;
      relay = await start();
    }

    const reader = through(relay, owner);
    const stored = new Set((await follower(reader).pullAll()).map((record) => record.recordId));
    for (const { records, isAcknowledged } of batches) {
      const found = records.filter((record) => stored.has(record.recordId)).length;
      expect(isAcknowledged ? [300] : [0, 300]).toContain(found);
    }
    for (const { photoId, bytes } of photos) {
      expect(bytes.equals((await reader.relay.getBlob({ trackerId, photoId })).bytes)).toBe(true);
    }
  });

  test("a stop answers the waiting devices and exits cleanly", async () => {
    const relay = await (await open(newDatabase)).start();
    const waiting = follower(await signUp(relay)).pull({ wait: 25 });
    await pause(500);
    expect((await relay.stop()).status).toBe(0);
    expect((await waiting).records).toEqual([]);
  });
});

(DATABASES.PostgreSQL ? test : test.skip)(
  "a write through one process wakes a device on another, also after their connections broke",
  async () => {
    const { environment, start } = await open(DATABASES.PostgreSQL);
    const [first, second] = await Promise.all([start(), start()]);
    const owner = await signUp(first);
    const tracker = await createTracker(owner);
    const device = follower(through(second, owner));
    await device.pull();
    const breakConnections = () =>
      runSql(
        environment.DATABASE_URL,
        `select pg_terminate_backend(pid, 5000) from pg_stat_activity
         where datname = current_database() and pid <> pg_backend_pid()`,
      );

    for (const meanwhile of [() => {}, breakConnections]) {
      const waiting = device.pull({ wait: 25 });
      await pause(500);
      await meanwhile();
      const record = newRecord(tracker);
      await owner.relay.push({ records: [record] });
      expect((await waiting).records).toEqual([record]);
    }
  },
);
