import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { gunzipSync } from "node:zlib";
import { twoDevices } from "@/__tests__/helpers/syncScenes";
import {
  firstReleaseTracker,
  loadTracker,
  log,
  METRIC,
  testContext,
} from "@/__tests__/helpers/testContext";
import { listTrackers } from "@/db/trackers";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { field } from "@/services/logging/__tests__/support";
import { firstReleaseFields, TEMPLATE_KEYS, TEMPLATES } from "@/services/templates/registry";
import { fieldByKey } from "@/services/trackers/fields";
import { draftFromTemplate } from "@/services/trackers/templates";
import { updateTracker } from "@/services/trackers/trackers";
import { upgradeOf, upgradeTracker } from "@/services/trackers/upgrade";
import { listReplacedVersions } from "@/services/versions/conflicts";

const US = { system: "us", currency: "$" };

/** By key: the changes to a field, or null to delete it. */
function change(ctx, tracker, changes, added = []) {
  const kept = tracker.fields.filter(({ key }) => changes[key] !== null);
  const fields = [...kept.map((one) => ({ ...one, ...changes[one.key] })), ...added];
  return updateTracker(ctx, tracker.id, { ...tracker, fields });
}

async function upgraded(ctx, { id }, region = METRIC) {
  await upgradeTracker(ctx, id, region);
  return loadTracker(ctx, id);
}

const settingsOf = ({ fields }) =>
  fields.map(({ key, label, unit, options, optionLabels, min, max, required, showWhen }) => [
    [key, label, unit, options, optionLabels, min, max, required],
    [showWhen?.options, showWhen?.optionalFor],
  ]);

test.each(TEMPLATE_KEYS.filter(firstReleaseFields))(
  "an untouched %s becomes today's template, in its own language and units",
  async (key) => {
    const ctx = await testContext();
    const old = await firstReleaseTracker(ctx, key, "de", US);
    const tracker = await upgraded(ctx, old);
    const today = draftFromTemplate(key, { language: "de", region: US, newId: ctx.newId });
    expect(settingsOf(tracker)).toEqual(settingsOf(today));
    for (const { key, id } of old.fields) expect(fieldByKey(tracker.fields, key).id).toBe(id);
    expect(upgradeOf(tracker, METRIC)).toBeNull();
    expect(upgradeOf({ ...today, createdAt: 0 }, METRIC)).toBeNull();
  },
);

test("the owner's names, deletions and own fields and kinds stay", async () => {
  const ctx = await testContext();
  const old = await firstReleaseTracker(ctx, "baby");
  const { options, optionLabels } = fieldByKey(old.fields, "type");
  const type = {
    options: [...options.filter((kind) => kind !== "pump"), "Milestone"],
    optionLabels: { ...optionLabels, Milestone: "Milestone" },
  };
  const changes = { type, head: null, food: { label: "Meal" }, milk: { archived: true } };
  await change(ctx, old, changes, [field("Reaction", "text")]);
  const { fields } = await upgraded(ctx, old);

  expect(fieldByKey(fields, "type").options.sort()).toEqual(
    [...type.options, "milkStore", "vaccination"].sort(),
  );
  expect(fieldByKey(fields, "food").label).toBe("Meal");
  const absent = ["head", "milk", "leftAmount", "reaction", "milestone"];
  expect(absent.filter((key) => fieldByKey(fields, key))).toEqual([]);
  expect(fields.filter(({ label }) => label === "Reaction")).toMatchObject([{ type: "text" }]);
  expect(fieldByKey(fields, "vaccine")).toBeDefined();
});

test("a new field that is deleted afterwards is not offered again", async () => {
  const ctx = await testContext();
  const car = await upgraded(ctx, await firstReleaseTracker(ctx, "car"));
  await change(ctx, car, { station: null });
  expect(upgradeOf(await loadTracker(ctx, car.id), METRIC)).toBeNull();
});

test("a car takes refunds, unless its owner set the lowest cost", async () => {
  const ctx = await testContext();
  const [plain, strict] = [
    await firstReleaseTracker(ctx, "car"),
    await firstReleaseTracker(ctx, "car"),
  ];
  await change(ctx, strict, { cost: { min: 1 } });
  const refund = { type: "expense", cost: -20 };
  await expect(log(ctx, plain, refund)).rejects.toThrow("belowMin");
  await expect(log(ctx, await upgraded(ctx, plain), refund)).resolves.toBeDefined();
  await expect(log(ctx, await upgraded(ctx, strict), refund)).rejects.toThrow("belowMin");
});

test("two devices that upgrade offline get each field once, and no conflict", async () => {
  const { world, a, b } = await twoDevices();
  const old = await firstReleaseTracker(a.ctx, "baby");
  await world.sync(a, b);
  await upgraded(a.ctx, old);
  const onB = await upgraded(b.ctx, old, US);
  const entry = await log(b.ctx, onB, { type: "vaccination", vaccine: "MMR" });
  await world.sync(a, b);

  for (const { ctx } of [a, b]) {
    const { fields } = await loadTracker(ctx, old.id);
    expect(fields.map(({ key }) => key)).toEqual(TEMPLATES.baby.fields.map(({ key }) => key));
    expect(entry.values[fieldByKey(fields, "vaccine").id]).toBe("MMR");
    expect(await ctx.db.read(listReplacedVersions)).toEqual([]);
  }
});

test("the trackers in a database that the first release wrote get every new field", async () => {
  const scratch = mkdtempSync(`${tmpdir()}/upgrade-`);
  const stored = readFileSync("__tests__/fixtures/format1/device.db.gz");
  writeFileSync(`${scratch}/device.db`, gunzipSync(stored));
  const ctx = await testContext({ driver: openNodeDriver(`${scratch}/device.db`) });
  const olds = (await ctx.db.read(listTrackers)).filter(
    ({ role, templateKey }) => role === "owner" && templateKey in TEMPLATES,
  );
  expect(olds.length).toBeGreaterThan(0);
  for (const old of olds) {
    const { fields } = await upgraded(ctx, old);
    const keys = TEMPLATES[old.templateKey].fields.map(({ key }) => key);
    expect(fields.map(({ key }) => key).filter(Boolean)).toEqual(keys);
    expect(fields.map(({ id }) => id)).toEqual(
      expect.arrayContaining(old.fields.map(({ id }) => id)),
    );
  }
  rmSync(scratch, { recursive: true });
});
