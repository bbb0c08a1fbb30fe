import { loadTracker, log, METRIC, testContext } from "@/__tests__/helpers/testContext";
import { seedTracker } from "@/dev/demo/seed";
import { valueAxis } from "@/services/insights/axes";
import { RANGES } from "@/services/insights/periods";
import { TEMPLATES } from "@/services/templates/registry";
import { edit, editField, newField, pointsOf, report, start, view } from "./helpers";

async function seeded(template) {
  const ctx = await testContext();
  const days = template === "baby" ? 9 : 120;
  const id = await seedTracker(ctx, template, { days }, { language: "en", region: METRIC });
  return { ctx, tracker: await loadTracker(ctx, id) };
}

/** Every number in each summary figure and section, whatever its label or place. */
async function numbers(ctx, tracker) {
  const { summary, sections } = await report(ctx, tracker);
  const within = (part) =>
    typeof part === "number"
      ? [part]
      : part && typeof part === "object"
        ? Object.values(part).flatMap(within)
        : [];
  const named = [
    ...Object.values(summary).map((part) => [`summary:${part.id}`, part]),
    ...Object.entries(sections),
  ];
  return Object.fromEntries(named.map(([id, part]) => [id, within(part).sort((a, b) => a - b)]));
}

function expectFinite(part) {
  if (typeof part === "number") expect(Number.isFinite(part)).toBe(true);
  else if (part && typeof part === "object") Object.values(part).forEach(expectFinite);
}

describe.each(Object.keys(TEMPLATES))("%s", (template) => {
  const hasOwnInsights = !!TEMPLATES[template].insights;

  test("renaming and reordering fields and options changes no number", async () => {
    const { ctx, tracker } = await seeded(template);
    const before = await numbers(ctx, tracker);
    const fields = [...tracker.fields].reverse().map((field, index) => ({
      ...field,
      label: `Field ${index}`,
      options: [...field.options].reverse(),
      optionLabels: Object.fromEntries(field.options.map((value) => [value, `My ${value}`])),
    }));
    expect(Object.keys(before).length).toBeGreaterThan(hasOwnInsights ? 10 : 2);
    expect(await numbers(ctx, await edit(ctx, tracker, { fields }))).toEqual(before);
  });

  test("archiving a field can hide a number, and never changes one", async () => {
    const { ctx, tracker } = await seeded(template);
    const before = await numbers(ctx, tracker);
    // These regroup without their field: one side is all of nursing, and expenses lose their category.
    const regrouped = { left: "nursing", right: "nursing", category: "costsByCategory" };
    for (const { key } of tracker.fields.filter((field) => field.key !== "type")) {
      const after = await numbers(ctx, await editField(ctx, tracker, key, { archived: true }));
      for (const [id, values] of Object.entries(after)) {
        if (id === regrouped[key]) continue;
        expect({ key, id, values: before[id] }).toEqual({
          key,
          id,
          values: expect.arrayContaining(values),
        });
      }
      expect(after.entries).toEqual(before.entries);
    }
  });

  test("without Type it gets the figures of any tracker", async () => {
    const { ctx, tracker } = await seeded(template);
    const plain = await editField(ctx, tracker, "type", { archived: true });
    expect((await report(ctx, plain)).summary.lastEntry.value).toBeGreaterThanOrEqual(0);
    expect((await view(ctx, plain, "month")).topics).toEqual(["overview"]);
  });

  test("an added kind and field get figures of their own", async () => {
    const { ctx, tracker: original } = await start(template);
    const [type, ...rest] = original.fields;
    const showWhen = { fieldId: type.id, options: ["walk"], optionalFor: [] };
    const steps = newField("steps", "number", { key: null, showWhen });
    const tracker = await edit(ctx, original, {
      fields: [{ ...type, options: [...type.options, "walk"] }, ...rest, steps],
    });
    await log(ctx, tracker, {}, undefined, { values: { [type.id]: "walk", steps: 400 } });
    const { summary, sections } = await report(ctx, tracker);
    expect([summary["walk.steps.today"].value, summary["since.walk"].value]).toEqual([400, 0]);
    expect(pointsOf(sections["walk.steps"])).toEqual({ "2025-03-10": [400] });
    expect((await view(ctx, tracker, "week")).topics).toContain(
      hasOwnInsights ? "more" : "overview",
    );
  });

  test("with no entries, the lead figure says what it needs", async () => {
    const { ctx, tracker } = await start(template);
    expect(Object.values((await report(ctx, tracker)).summary)).toEqual([
      expect.objectContaining({ text: null, note: expect.any(String) }),
    ]);
    expect(await view(ctx, tracker, "week")).toBeNull();
  });

  test.each(["2025-03-10T09:00:00+01:00", "2025-03-11T09:00:00+01:00"])(
    "entries of zeros at %s give only finite numbers",
    async (at) => {
      const { ctx, tracker } = await start(template);
      const least = { number: 0, duration: 0, rating: 1, text: "x", boolean: false };
      const values = Object.fromEntries(
        tracker.fields.map(({ key, type, options }) => [
          key,
          least[type] ?? (type === "select" ? options[0] : options),
        ]),
      );
      for (const type of [...tracker.fields[0].options, ...tracker.fields[0].options])
        await log(ctx, tracker, { ...values, type }, at);
      expect(JSON.stringify(await report(ctx, tracker))).not.toMatch(/NaN|Infinity|∞|\{\{/);
      for (const range of RANGES) {
        const { sections } = await view(ctx, tracker, range);
        expectFinite(sections);
        for (const { chart } of sections) if (chart?.points) expectFinite(valueAxis(chart));
      }
    },
  );
});
