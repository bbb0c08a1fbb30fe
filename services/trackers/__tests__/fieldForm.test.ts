import { loadTracker, log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { TEMPLATE_KEYS } from "@/services/templates/registry";
import {
  convertBound,
  fieldFormOf,
  fieldFormProblems,
  fieldOf,
} from "@/services/trackers/fieldForm";
import { putField, removeField, reorderFields, replaceField } from "@/services/trackers/fieldList";
import { fieldByKey, ratingRange } from "@/services/trackers/fields";
import { updateTracker } from "@/services/trackers/trackers";

const field = (settings) => ({
  ...FIELD_DEFAULTS,
  id: "a",
  label: "A",
  type: "number",
  ...settings,
});

function edit(opened, typed, more = {}) {
  const rules = { opened, others: [], mark: ".", ...more };
  const form = { ...fieldFormOf(rules), ...typed };
  const problems = fieldFormProblems(rules, form).map(({ path, code }) => `${path} ${code}`);
  return { saved: fieldOf(rules, form), problems };
}

const added = (...labels) => labels.map((label) => ({ value: null, label }));

test.each(TEMPLATE_KEYS)("opening and closing each field of %s changes nothing", async (key) => {
  const tracker = await templateTracker(await testContext(), key, { system: "us", currency: "$" });
  for (const opened of tracker.fields) {
    const { saved, problems } = edit(opened, {});
    expect(problems).toEqual([]);
    expect(saved).toEqual(
      opened.type === "rating" ? { ...opened, ...ratingRange(opened) } : opened,
    );
  }
});

describe("bounds", () => {
  test("are typed in the field's unit and stored in the base unit", () => {
    const { saved } = edit(field(), { unit: "L", min: "0,5", max: "2" }, { mark: "," });
    expect([saved.min, saved.max]).toEqual([500, 2000]);
  });

  test("keep their meaning when the unit is switched", () => {
    expect(convertBound("0", "°C", "°F", ".")).toBe("32");
    expect(convertBound("500", "kg", "lb", ",")).toBe("1102,31");
    expect(convertBound("500", "kg", "km", ".")).toBe("500");
  });

  test.each([
    [{ min: "lots" }, "min notANumber"],
    [{ min: "9", max: "5" }, "max maxBelowMin"],
    [{ max: "99999999999999" }, "max numberTooLarge"],
    [{ type: "rating", highest: "11" }, "highest ratingRange"],
    [{ type: "rating", lowest: "" }, "lowest notANumber"],
  ])("%j is refused", (typed, problem) => {
    expect(edit(field(), typed).problems).toEqual([problem]);
  });

  test("left over from another type do not count", () => {
    expect(edit(field(), { type: "text", min: "lots" }).problems).toEqual([]);
  });
});

test("a unit that cannot read the saved numbers is refused", () => {
  const opened = field({ unit: "kg" });
  expect(edit(opened, { unit: "lb" }, { withValues: opened }).problems).toEqual([]);
  expect(edit(opened, { unit: "km" }, { withValues: opened }).problems).toEqual([
    "unit unitLocked",
  ]);
});

test("a label that another live field has is refused", () => {
  const others = [field({ id: "b", label: "Weight" })];
  expect(edit(field(), { label: " weight" }, { others }).problems).toEqual([
    "label duplicateLabel",
  ]);
});

describe("options", () => {
  const drinks = field({ type: "select", options: ["Tea"], optionLabels: { old: "Juice" } });

  test("a renamed one keeps its value, and a new one of the old name gets another", () => {
    const options = [{ value: "Tea", label: "Green tea" }, ...added("Tea")];
    const { saved } = edit(drinks, { options });
    expect(saved.options).toEqual(["Tea", "Tea 2"]);
    expect(saved.optionLabels).toEqual({ Tea: "Green tea", "Tea 2": "Tea", old: "Juice" });
  });

  test("a removed one that is typed again gets its old value back", () => {
    expect(edit(drinks, { options: added("juice") }).saved.options).toEqual(["old"]);
  });

  test("blank new rows are dropped, and errors still name the right row", () => {
    const typed = { type: "multiselect", options: added("", "a", "b;c", "A") };
    expect(edit(field(), typed).problems).toEqual([
      "options.2.label optionSemicolon",
      "options.3.label duplicateOption",
    ]);
    expect(edit(drinks, { options: added(" ") }).problems).toEqual(["options.root needsOption"]);
  });
});

describe("the list of fields", () => {
  const kind = field({ id: "kind", type: "select", options: ["x"] });
  const tied = field({ showWhen: { fieldId: "kind", options: ["x"], optionalFor: [] } });

  test("ties end when their select is deleted or becomes something else", () => {
    const untied = { ...tied, showWhen: null };
    expect(removeField([kind, tied], "kind")).toEqual([untied]);
    expect(putField([kind, tied], { ...kind, type: "text" }, () => "new")[1]).toEqual(untied);
  });

  test("reordering leaves archived fields where they were", () => {
    const archived = field({ id: "old", archived: true });
    expect(reorderFields([kind, archived, tied], [tied, kind])).toEqual([tied, archived, kind]);
  });

  test("a field whose type is locked can be replaced under the same label", async () => {
    const ctx = await testContext();
    const baby = await templateTracker(ctx, "baby");
    await log(ctx, baby, { type: "bottle", amount: 90 });
    const amount = fieldByKey(baby.fields, "amount");
    const fields = replaceField(baby.fields, edit(amount, { type: "text" }).saved, ctx.newId);
    await updateTracker(ctx, baby.id, { ...baby, fields });

    const named = (await loadTracker(ctx, baby.id)).fields.filter((f) => f.label === "Amount");
    expect(named).toMatchObject([
      { type: "text", archived: false, key: null },
      { type: "number", archived: true, id: amount.id },
    ]);
  });
});
