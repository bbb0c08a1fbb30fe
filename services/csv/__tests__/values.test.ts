import { loadTracker, testContext } from "@/__tests__/helpers/testContext";
import { newFieldOf, withField } from "@/services/csv/plan";
import { customTracker, importText } from "./support";

/** Imports one cell a row into a tracker with that one field. */
async function importCells(field, cells, { header = "Value", delimiter = ";", ...options } = {}) {
  const ctx = await testContext();
  const into = await customTracker(ctx, { label: "Value", ...field });
  const rows = cells.map((cell, index) => `2025-01-${13 + index}${delimiter}"${cell}"`);
  return importText([`Date${delimiter}${header}`, ...rows].join("\n"), { ctx, into, ...options });
}

const NUMBER = { type: "number" };
const ML = { type: "number", unit: "ml" };
const DURATION = { type: "duration" };
const days = ({ entries }) => entries.map(({ at }) => at.slice(0, 10));

describe("dates", () => {
  test("one date that can only be day-first settles the others", async () => {
    const result = await importText('Date,Cost\n06/02/2025,"23,07 €"\n25/02/2025,"10,00 €"');
    expect(days(result)).toEqual(["2025-02-06", "2025-02-25"]);
    expect(result.column("Cost")).toEqual([23.07, 10]);
  });

  test("it does so from the end of a long file, and from another column", async () => {
    const early = Array.from(
      { length: 400 },
      (_, row) => `06/02/${2024 - (row % 100)} 0${row % 7}:00`,
    );
    expect(
      days(await importText(["Date", ...early, "02/25/1920", "02/26/1920"].join("\n"))).at(-1),
    ).toBe("2024-06-02");
    expect(days(await importText("Date,Added\n01/02/2025,25/02/2025"))).toEqual(["2025-02-01"]);
  });

  test("where every date could be either, the user chooses", async () => {
    const file = "Date,Cost\n01/02/2025,1\n03/02/2025,2";
    expect((await importText(file)).open).toMatchObject([
      { topic: "dateOrder", example: "01/02/2025", choices: ["day-first", "month-first"] },
    ]);
    const answered = (dateOrder) => importText(file, { answers: { dateOrder } });
    expect(days(await answered("day-first"))).toEqual(["2025-02-01", "2025-02-03"]);
    expect(days(await answered("month-first"))).toEqual(["2025-01-02", "2025-03-02"]);
  });

  test("where the dates disagree, the user chooses and the others are skipped", async () => {
    const file = "Date\n25/02/2025\n02/26/2025";
    expect((await importText(file)).open).toHaveLength(1);
    expect((await importText(file, { answers: { dateOrder: "day-first" } })).reasons).toEqual([
      [3, "badDate"],
    ]);
  });

  test.each([".", "/"])("one odd date parted by %s does not flip the others", async (mark) => {
    const file = "Date\n01.02.2024\n01.03.2024\n04.13.2024\n02.06.2024".replaceAll(".", mark);
    expect((await importText(file)).open).toMatchObject([{ topic: "dateOrder" }]);
    const settled = await importText(
      `${file}\n${"14.06.2024\n15.06.2024\n16.06.2024".replaceAll(".", mark)}`,
    );
    expect([days(settled)[0], settled.reasons]).toEqual(["2024-02-01", [[4, "badDate"]]]);
  });

  test("an order that the file settles can still be changed", async () => {
    const answers = { dateOrder: "month-first" };
    expect(days(await importText("Date\n06/02/2024\n25/02/2024", { answers }))).toEqual([
      "2024-06-02",
    ]);
  });

  test("each skipped row has its number and reason", async () => {
    const rows = [
      "2025-01-13,8:00,1",
      "",
      "2025-02-30,8:00,2",
      ",8:00,3",
      "2025-01-14,noonish,4",
      "2025-03-12,8:00,5",
      "2025-01-15,8:00,6,5",
    ];
    const { imported, reasons } = await importText(["Date,Time,Count", ...rows].join("\n"));
    expect(imported).toBe(1);
    expect(reasons).toEqual([
      [4, "badDate"],
      [5, "noDate"],
      [6, "badTime"],
      [7, "future"],
      [8, "extraCells"],
    ]);
  });
});

describe("numbers", () => {
  test("words are skipped and counted, and a number with its unit or currency is a number", async () => {
    const result = await importCells(NUMBER, ["lots", "5 mg", "$3.50", "3rd", "n/a", "-", "7"]);
    expect(result.column("Value")).toEqual([5, 3.5, undefined, undefined, 7]);
    expect(result.reasons).toEqual([
      [2, "notANumber"],
      [5, "notANumber"],
    ]);
  });

  test("a unit is converted, or its row is skipped", async () => {
    const result = await importCells(ML, ["140ml", "4 oz", "0,2 l", "4 kg", "90"]);
    expect(result.column("Value")).toEqual([140, 118.29411825, 200, 90]);
    expect(result.reasons).toEqual([[5, "wrongUnit"]]);
    const milligrams = await importCells({ ...NUMBER, unit: "mg" }, ["5 MG", "1 g"]);
    expect(milligrams.reasons).toEqual([[3, "wrongUnit"]]);
  });

  test("pounds and ounces add up", async () => {
    const { column } = await importCells({ ...NUMBER, unit: "lb" }, ["7 lb 8 oz", "8lbs, 4oz"]);
    expect(column("Value")).toEqual([7.5, 8.25]);
  });

  test("a unit in the header counts for every row", async () => {
    expect((await importCells(ML, ["4"], { header: "Value (oz)" })).column("Value")).toEqual([
      118.29411825,
    ]);
    expect((await importCells(ML, ["4"], { header: "Value (kg)" })).reasons).toEqual([
      [2, "wrongUnit"],
    ]);
  });

  test("with no unit anywhere, the field's is shown and can be changed", async () => {
    expect((await importCells(ML, ["4"])).questions).toMatchObject([
      { topic: "unit", answer: "ml" },
    ]);
    const changed = await importCells(ML, ["4"], { answers: { "unit:1": "L" } });
    expect(changed.column("Value")).toEqual([4000]);
  });

  test("1,234 is settled by another number, or else by the user", async () => {
    expect((await importCells(NUMBER, ["1,234", "2,5"])).column("Value")).toEqual([1.234, 2.5]);
    expect((await importCells(NUMBER, ["1,234", "2.5"])).column("Value")).toEqual([1234, 2.5]);
    expect((await importCells(NUMBER, ["1.234", "900"])).open).toMatchObject([
      { topic: "decimalMark" },
    ]);
    const answered = await importCells(NUMBER, ["1.234"], { answers: { decimalMark: "comma" } });
    expect(answered.column("Value")).toEqual([1234]);
  });

  test("a field's range holds, for an archived field too", async () => {
    const result = await importCells({ ...NUMBER, max: 500, archived: true }, ["600", "500"]);
    expect(result.reasons).toEqual([[2, "aboveMax"]]);
  });
});

describe("durations", () => {
  test("spelled ones need no question", async () => {
    expect((await importCells(DURATION, ["1:10:00", "2h 18m"])).column("Value")).toEqual([
      4200, 8280,
    ]);
  });

  test("for 11:24 the user chooses h:mm or m:ss", async () => {
    const read = (answer) =>
      importCells(DURATION, ["11:24"], { answers: { "twoParts:1": answer } });
    expect((await read()).open).toMatchObject([{ example: "11:24", choices: ["h:mm", "m:ss"] }]);
    expect((await read("h:mm")).column("Value")).toEqual([41_040]);
    expect((await read("m:ss")).column("Value")).toEqual([684]);
  });

  test.each([
    ["20:00,07:24", 41_040],
    ["20:00,20:11", 684],
  ])("the times %s settle 11:24", async (times, seconds) => {
    const { column } = await importText(`Date,Start,End,Duration\n2025-01-13,${times},11:24`);
    expect(column("Duration")).toEqual([seconds]);
  });

  test("a bare number takes its unit from the header, or else from the user", async () => {
    expect(
      (await importCells(DURATION, ["45"], { header: "Value (min)" })).column("Value"),
    ).toEqual([2700]);
    expect((await importCells(DURATION, ["45"])).open).toMatchObject([{ topic: "timeUnit" }]);
  });
});

test("booleans, ratings and lists take their usual spellings", async () => {
  const flags = await importCells({ type: "boolean" }, [
    "TRUE",
    "no",
    "1",
    "0",
    "Sí",
    "x",
    "maybe",
  ]);
  expect(flags.column("Value")).toEqual([true, false, true, false, true, true]);
  expect(flags.reasons).toEqual([[8, "notYesOrNo"]]);
  const ratings = await importCells({ type: "rating" }, ["4", "3/5", "★★", "6", "2.5"]);
  expect(ratings.column("Value")).toEqual([4, 3, 2]);
  const lists = await importCells(
    { type: "multiselect", options: ["Tea"] },
    ["tea, Cake", "cake"],
    { answers: { "option:1:cake": ":add" } },
  );
  expect(lists.column("Value")).toEqual([["Tea", "Cake"], ["Cake"]]);
});

describe("the fields proposed for a new tracker", () => {
  const fieldsOf = async (file) => {
    const { ctx, trackerId } = await importText(file);
    return (await loadTracker(ctx, trackerId)).fields;
  };

  test("follow the cells, and not a totals row", async () => {
    const fields = await fieldsOf(`Date,Weight (lb),Nap,Walk,Wet,Scale,Zip,Room
2025-01-13,150,1:10:00,400 m,1,F,08123,Hall
2025-01-14,151,2h 18m,900 m,1,F,10115,Attic
2025-01-15,149,0:20:00,1 km,0,F,20095,Porch
Total,450,,,2,,,`);
    expect(fields.map(({ label, type, unit }) => [label, type, unit])).toEqual([
      ["Weight", "number", "lb"],
      ["Nap", "duration", null],
      ["Walk", "number", "m"],
      ["Wet", "boolean", null],
      ["Scale", "select", null],
      ["Zip", "text", null],
      ["Room", "text", null],
    ]);
    expect(fields.map(({ aggregate }) => aggregate).slice(0, 3)).toEqual([
      "reading",
      "total",
      "total",
    ]);
  });

  test("have the unit that is set in the mapping, whatever the other columns are in", async () => {
    const adjust = (plan) => withField(plan, { ...newFieldOf(plan, 1), unit: "kg" });
    const file = "Date,Cargo,Gallons\n2025-01-13,40,9";
    const { ctx, trackerId, column } = await importText(file, { adjust });
    expect([column("Cargo"), (await loadTracker(ctx, trackerId)).fields[0].unit]).toEqual([
      [40],
      "kg",
    ]);
  });

  test("take 11:24 for a duration, unless the header speaks of a time of day", async () => {
    const { open } = await importText("Date,Sleep,Woke up\n2025-01-13,11:24,7:30");
    expect(open).toMatchObject([{ topic: "twoParts", column: "Sleep" }]);
  });

  test("take a number for a spreadsheet's date only under a header that names one", async () => {
    const { entries } = await importText("Start odometer,Date,End\n45000,45322.5,45322.75");
    expect(entries).toMatchObject([
      {
        at: "2024-01-31T12:00:00+01:00",
        values: { "Start odometer": 45_000, End: "2024-01-31T17:00:00.000Z" },
      },
    ]);
  });
});
