import { loadTracker, log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { listPendingImports } from "@/db/imports";
import { listTrackers } from "@/db/trackers";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { undoUnfinishedImports } from "@/services/csv/pending";
import { withUse } from "@/services/csv/plan";
import { runImport } from "@/services/csv/runImport";
import { undoLastImport } from "@/services/csv/undo";
import { saveEntry } from "@/services/logging/entries";
import { listTrash } from "@/services/logging/trash";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";
import { customTracker, importText, planFor, sheetOf, shownEntries, withTemplate } from "./support";

const HEADER = "occurredAt,Type,Amount,Milk\n";
const bottles = (count, milk = "Goat") =>
  HEADER +
  Array.from({ length: count }, (_, n) => `2025-01-13T10:00:00+01:00,Bottle,${n},${milk}\n`).join(
    "",
  );

const milkOf = async (ctx, id) => fieldByKey((await loadTracker(ctx, id)).fields, "milk");
const offered = (field) => field.options.map((value) => optionLabel(field, value));
const setRole = (ctx, role) =>
  ctx.db.write((tx) => tx.query("update trackers set role = ?", [role]));

async function start(ctx, target, controls, file = bottles(1500)) {
  const sheet = await sheetOf(file);
  return runImport(ctx, planFor(ctx, sheet, target), controls);
}

/** A database whose 5th insert of entries meets `fault`. */
function faultyDriver(fault) {
  const driver = openNodeDriver();
  let inserts = 0;
  const query = (sql, params) =>
    sql.startsWith("insert into entries") && ++inserts === 5 ? fault() : driver.query(sql, params);
  return { driver, faulty: { ...driver, query } };
}

async function expectUntouched(ctx, tracker) {
  expect(await shownEntries(ctx, tracker.id)).toEqual([]);
  const { options, optionLabels } = fieldByKey(tracker.fields, "milk");
  const milk = await milkOf(ctx, tracker.id);
  expect([milk.options, milk.optionLabels]).toEqual([options, optionLabels]);
  expect(await ctx.db.read(listPendingImports)).toEqual([]);
}

describe("duplicates", () => {
  test("the same file twice adds nothing the second time, and says why", async () => {
    const { ctx, tracker: into } = await withTemplate("baby");
    expect((await importText(bottles(600), { ctx, into })).imported).toBe(600);
    const again = await importText(bottles(601), { ctx, into });
    expect(again.imported).toBe(1);
    expect(again.skipped.map(({ reason }) => reason)).toEqual(Array(600).fill("duplicate"));
    expect(offered(await milkOf(ctx, into.id))).toEqual(["Breast milk", "Formula", "Goat"]);
  });

  test("identical rows are as many entries, however far apart", async () => {
    const { ctx, tracker: into } = await withTemplate("baby");
    const same = (count) => HEADER + "2025-01-13T10:00:00+01:00,Bottle,90,\n".repeat(count);
    expect((await importText(same(2), { ctx, into })).imported).toBe(2);
    expect((await importText(same(600), { ctx, into })).imported).toBe(598);
  });
});

const THREE = "Date,Amount (ml),Milk\n2025-01-13,60,Formula\n2025-01-14,70,\n2025-01-15,80,";

async function editNewest(ctx, tracker) {
  const [entry] = await ctx.db.read((session) => listEntries(session, tracker));
  const { [fieldByKey(tracker.fields, "milk").id]: _, ...values } = entry.values;
  await saveEntry(ctx, tracker.id, { id: entry.id, occurredAt: entry.occurredAt + 1, values });
}

test("importing again adds nothing after an edit, or with another mapping", async () => {
  const { ctx, tracker: into } = await withTemplate("baby");
  const answers = { kind: "bottle" };
  expect((await importText(THREE, { ctx, into, answers })).imported).toBe(3);
  await editNewest(ctx, into);
  const adjust = (plan) => withUse(plan, 2, "note");
  expect((await importText(THREE, { ctx, into, answers, adjust })).imported).toBe(0);
});

describe("undoing a finished import", () => {
  test("removes only its entries and options, and keeps an edited one in Recently deleted", async () => {
    const { ctx, tracker: into } = await withTemplate("baby");
    await importText(THREE.replaceAll("2025", "2024"), { ctx, into });
    await log(ctx, into, { type: "bottle", amount: 5 }, "2024-06-01T10:00:00Z");
    await importText(bottles(2300), { ctx, into });
    await editNewest(ctx, into);
    await undoLastImport(ctx);
    const amounts = (await shownEntries(ctx, into.id)).map(({ values }) => values.Amount);
    expect(amounts).toEqual([60, 70, 80, 5]);
    expect((await ctx.db.read(listTrash)).entries).toHaveLength(1);
    expect(offered(await milkOf(ctx, into.id))).toEqual(["Breast milk", "Formula"]);
    // The entries may have synced, so each leaves a tombstone to send.
    const sql = "select count(*) from entries where deleted = 1 and dirty = 1";
    expect(await ctx.db.read(({ query }) => query(sql, []))).toEqual([[2300]]);
    expect((await importText(bottles(2300), { ctx, into })).imported).toBe(2300);
  });

  test("removes the tracker that it created", async () => {
    const { ctx } = await importText(THREE);
    await undoLastImport(ctx);
    expect(await ctx.db.read(listTrackers)).toEqual([]);
  });
});

describe("all or nothing", () => {
  test("cancelling takes back the entries and the added options", async () => {
    const { ctx, tracker } = await withTemplate("baby");
    const controller = new AbortController();
    const onProgress = (rows) => rows > 1000 && controller.abort();
    expect(await start(ctx, tracker, { onProgress, signal: controller.signal })).toBeNull();
    await expectUntouched(ctx, tracker);
  });

  test("a failed write takes back a new tracker too", async () => {
    const { faulty } = faultyDriver(() => Promise.reject(new Error("database or disk is full")));
    const ctx = await testContext({ driver: faulty });
    await expect(start(ctx, "none")).rejects.toMatchObject({ fault: "full" });
    expect(await ctx.db.read(listTrackers)).toEqual([]);
    expect(await ctx.db.read(listTrash)).toEqual({ trackers: [], entries: [] });
    expect(await ctx.db.read(({ query }) => query("select count(*) from entries", []))).toEqual([
      [0],
    ]);
  });

  test("an import cut short by the app closing is taken back at the next launch", async () => {
    let close;
    const closed = new Promise((resolve) => {
      close = resolve;
    });
    const { driver, faulty } = faultyDriver(() => new Promise(() => close()));
    const before = await testContext({ driver: faulty });
    const tracker = await templateTracker(before, "baby");
    void start(before, tracker);
    await closed;
    await driver.exec("rollback");

    const ctx = await testContext({ driver });
    expect(await shownEntries(ctx, tracker.id)).toHaveLength(1000);
    await undoUnfinishedImports(ctx);
    await expectUntouched(ctx, tracker);
  });

  test("what is logged meanwhile does not wait for the import, and outlives it", async () => {
    const ctx = await testContext();
    const controller = new AbortController();
    let progress = 0;
    const logThenCancel = async () => {
      const [tracker] = await ctx.db.read(listTrackers);
      await log(ctx, tracker, { type: "bottle", amount: 60 });
      controller.abort();
      return tracker.id;
    };
    let logged;
    const onProgress = (rows) => {
      progress = rows;
      logged ??= logThenCancel();
    };
    await start(ctx, "baby", { onProgress, signal: controller.signal }, bottles(5000));
    expect(progress).toBeLessThanOrEqual(1000);
    expect(await shownEntries(ctx, await logged)).toMatchObject([{ values: { Amount: 60 } }]);
  });

  test("a file with no good row leaves no new tracker", async () => {
    const { ctx, trackerId, reasons } = await importText(`${HEADER}never,Bottle,1,`);
    expect([trackerId, reasons]).toEqual([null, [[2, "badDate"]]]);
    expect(await ctx.db.read(listTrackers)).toEqual([]);
  });

  test("nothing is written while a question is open", async () => {
    const ctx = await testContext();
    await expect(start(ctx, "none", {}, "Date\n01/02/2025")).rejects.toMatchObject({
      code: "unanswered",
    });
  });
});

describe("options and roles", () => {
  test("only rows that are imported add options", async () => {
    const { ctx, tracker: into } = await withTemplate("baby");
    await importText(`${bottles(1)}2025-01-14,Bottle,-5,Oat`, { ctx, into });
    expect(Object.values((await milkOf(ctx, into.id)).optionLabels)).toEqual([
      "Breast milk",
      "Formula",
      "Goat",
    ]);
  });

  test("options past a field's limit are kept in history and not offered", async () => {
    const ctx = await testContext();
    const into = await customTracker(ctx, { label: "Place", type: "select", options: ["Home"] });
    const places = Array.from({ length: 40 }, (_, n) => `Town ${n}`);
    const { column } = await importText(
      `Date,Place\n${places.map((place) => `2025-01-13,${place}\n`).join("")}`,
      {
        ctx,
        into,
        answers: {
          "options:1": ":add",
          ...Object.fromEntries(places.map((place) => [`option:1:${place.toLowerCase()}`, ":add"])),
        },
      },
    );
    expect(column("Place")).toEqual(places);
    expect(offered((await loadTracker(ctx, into.id)).fields[0])).toEqual([
      "Home",
      ...places.slice(0, 29),
    ]);
  });

  test("an editor imports but adds no option, and a viewer cannot import", async () => {
    const { ctx, tracker: into } = await withTemplate("baby");
    await setRole(ctx, "editor");
    const file = `${bottles(1)}2025-01-14,Bottle,5,formula`;
    const { open } = await importText(file, { ctx, into });
    expect(open).toMatchObject([{ example: "Goat", choices: ["breastMilk", "formula", ":omit"] }]);
    const answers = { [open[0].id]: ":omit" };
    const { column } = await importText(file, { ctx, into, answers });
    expect(column("Milk")).toEqual([undefined, "Formula"]);
    await setRole(ctx, "viewer");
    await expect(importText(bottles(1, ""), { ctx, into })).rejects.toThrow("viewOnly");
  });
});
