import { valuesOf } from "@/__tests__/helpers/testContext";
import { scheduling } from "@/services/schedules/__tests__/helpers";
import { blankForm, formOf, readForm } from "@/services/schedules/form";
import { purposeOf, purposesOf } from "@/services/schedules/purposes";
import { withAnotherTime } from "@/services/schedules/ruleForm";
import { isoToDay } from "@/utils/time";

async function editor(templateKey, purposeKey, region = undefined) {
  const device = await scheduling(templateKey, "2025-03-10T12:00", region);
  const { fields } = device.tracker;
  const purpose = purposesOf(device.tracker).find(({ key }) => key === purposeKey);
  const blank = blankForm("s", "", purpose);
  const read = ({ names = [], ...typed }, mark = ".") => {
    const subject = blank.subject && { ...blank.subject, anyOf: names };
    return readForm(fields, { ...blank, subject, ...typed }, mark, device.ctx.now());
  };
  return { ...device, fields, purpose, read };
}

test.each([
  ["baby", ["feed", "medicine", "other"]],
  ["car", ["service", "insurance", "tax", "inspection", "other"]],
  ["me", ["medicine", "other"]],
])("%s offers %j", async (key, offered) => {
  const { tracker } = await scheduling(key, "2025-03-10T12:00");
  expect(purposesOf(tracker).map((purpose) => purpose.key)).toEqual(offered);
});

test("a medicine's dose and hours take a decimal comma", async () => {
  const { read, idOf, tracker } = await editor("me", "medicine");
  const inputs = { [idOf("dose")]: "2,5", [idOf("doseUnit")]: "ml" };
  const { schedule, problems } = read({
    names: [" Syrup "],
    inputs,
    type: "every",
    amount: "4,5",
  });
  expect(problems).toEqual([]);
  expect(schedule).toMatchObject({
    match: [{ anyOf: ["medication"] }, { anyOf: ["Syrup"] }],
    values: valuesOf(tracker, { dose: 2.5, doseUnit: "ml" }),
    rule: { type: "interval", hours: 4.5 },
  });
});

test("a medicine needs a name, and a dose that is a number in range", async () => {
  const { read, idOf } = await editor("me", "medicine");
  const codes = (names, dose) =>
    read({ names, type: "setTimes", inputs: { [idOf("dose")]: dose } }).problems.map(
      ({ code }) => code,
    );
  expect(codes([" "], "lots")).toEqual(["notANumber", "required"]);
  expect(codes(["Iron"], "-1")).toEqual(["belowMin"]);
});

test("a service typed in miles is stored in km, and opens as it was typed", async () => {
  const { read, fields, purpose, tracker } = await editor("car", "service", {
    system: "us",
    currency: "$",
  });
  const typed = { months: "6", distance: "5,000", lastReading: "6540", lastDay: 19_759 };
  const { schedule, problems } = read({ names: ["oilChange"], ...typed });
  expect(problems).toEqual([]);
  expect(schedule.rule.distance).toBeCloseTo(8046.72);
  expect(purposeOf(tracker, schedule)).toEqual(purpose);
  expect(formOf(fields, schedule, purpose, ".")).toMatchObject({ ...typed, distance: "5000" });
});

test.each([
  [{}, "months", "required"],
  [{ months: "1.5" }, "months", "notWhole"],
  [{ months: "0" }, "months", "outOfRange"],
  [{ distance: "0" }, "distance", "notAboveZero"],
  [{ distance: "far" }, "distance", "notANumber"],
  [{ months: "6", lastReading: "-4" }, "lastReading", "belowMin"],
  [{ months: "6", lastDay: isoToDay("2025-03-11") }, "lastDay", "notYet"],
  [{ months: "6", lastDay: isoToDay("0202-03-11") }, "lastDay", "badDate"],
])("a service with %j is refused at %s", async (typed, path, code) => {
  const { read } = await editor("car", "service");
  expect(read({ names: ["tires"], ...typed }).problems).toMatchObject([{ path, code }]);
});

test("added times never repeat one another", () => {
  let times = [8 * 60];
  expect(withAnotherTime(times)).toEqual([8 * 60, 20 * 60]);
  while (times.length < 24) times = withAnotherTime(times);
  expect(new Set(times).size).toBe(24);
});
