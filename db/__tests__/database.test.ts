import { mkdtempSync, readFileSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { settings } from "@/db/schema/local";
import { defineSetting } from "@/db/settings";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { problemOf } from "@/services/errors";

const greeting = defineSetting("greeting");
const scratchFile = () => join(mkdtempSync(join(tmpdir(), "tracker-db-")), "device.db");

test("a failed write changes nothing, tells no watcher and leaves the queue working", async () => {
  const { db } = await testContext();
  const heard = [];
  db.subscribe((changes) => heard.push(...changes));
  const failed = db.write(async (tx) => {
    await greeting.set(tx, "lost");
    throw new Error("stop");
  });
  const read = db.read(greeting.get);
  await expect(failed).rejects.toThrow("stop");
  expect(await read).toBeUndefined();
  expect(heard).toEqual([]);

  await db.write((tx) => greeting.set(tx, "kept"));
  expect(heard).toEqual([{ table: greeting.table, trackerId: null }]);
});

test.each([
  ["read", "saved meanwhile"],
  ["write", undefined],
])("a %s that gives way then finds %s", async (method, expected) => {
  const { db } = await testContext();
  const long = db[method](async (session) => {
    await session.giveWay();
    return greeting.get(session);
  });
  await db.write((tx) => greeting.set(tx, "saved meanwhile"));
  expect(await long).toBe(expected);
});

test("an error never quotes a bound value", async () => {
  const { db } = await testContext();
  const insert = (tx) => tx.orm.insert(settings).values({ key: "k", value: "a private note" });
  await db.write(async (tx) => void (await insert(tx)));
  const error = await db.write(async (tx) => void (await insert(tx))).catch((thrown) => thrown);
  expect(error.message).toMatch(/UNIQUE/);
  expect(`${error.stack}${JSON.stringify(error)}`).not.toContain("private note");
});

test("a full disk is named, and what was saved before stays", async () => {
  const driver = openNodeDriver();
  const ctx = await testContext({ driver });
  const me = await templateTracker(ctx, "me");
  await driver.exec("pragma max_page_count = 1");
  let [saved, error] = [0, null];
  while (!error && saved < 100) {
    await log(ctx, me, { type: "mood", mood: 3 }, undefined, { note: "x".repeat(2000) }).then(
      () => saved++,
      (thrown) => {
        error = thrown;
      },
    );
  }
  expect(problemOf(error).code).toBe("storageFull");
  expect(await ctx.db.read((session) => listEntries(session, me))).toHaveLength(saved);
});

test("a device keeps its id over a restart", async () => {
  const file = scratchFile();
  const first = await testContext({ driver: openNodeDriver(file) });
  await first.db.close();
  expect((await testContext({ driver: openNodeDriver(file) })).identity).toEqual(first.identity);
});

test("a file that is no database is refused and left as it is", async () => {
  const file = scratchFile();
  const bytes = "not a database ".repeat(500);
  writeFileSync(file, bytes);
  await expect(testContext({ driver: openNodeDriver(file) })).rejects.toMatchObject({
    fault: "damaged",
  });
  expect(readFileSync(file, "utf8")).toBe(bytes);
});

test("a database from a later release is refused", async () => {
  const driver = openNodeDriver();
  await driver.exec("pragma user_version = 999");
  await expect(testContext({ driver })).rejects.toMatchObject({ fault: "newerVersion" });
});
