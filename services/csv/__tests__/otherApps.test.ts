import { loadTracker } from "@/__tests__/helpers/testContext";
import { withFixed, withKindUse, withUse } from "@/services/csv/plan";
import { trackerReport } from "@/services/insights/report";
import { fieldByKey } from "@/services/trackers/fields";
import { importText, US, withTemplate } from "./support";

const FUEL_LOG = `vehicle, mpg,  odometer, miles, gallons, price, fuelup_date, date_added, notes, missed_fuelup, partial_fuelup
"van",25,21000.0,300,8,3.50,2024-03-20,2024-04-01 09:00:00,"",0,0
"van",0,20700.0,200,12,3.25,2024-03-10,2024-04-01 09:01:00,"Half, no time",0,1
"van",0,20500.0,0,15.5,3.40,2024-03-01,2024-04-01 09:02:00,"",0,0`;

const FEEDS = `child,start,end,type,method,amount,notes
7,2024-05-02 03:00:00,2024-05-02 03:12:30,breast milk,left breast,,
7,2024-05-02 06:00:00,2024-05-02 06:10:00,formula,bottle,90,Drank it all`;

const MOODS = `full_date,date,weekday,time,mood,activities,note_title,note
2024-05-02,2 May,Thursday,6:50 pm,good,walk | reading,,Calm
2024-05-02,2 May,Thursday,14:58,meh,walk,,
2024-05-01,1 May,Wednesday,12:05 am,good,,,`;

describe("a fuel log", () => {
  test("fills a new Car tracker in its own units, with each fill's cost", async () => {
    const { ctx, trackerId, entries } = await importText(FUEL_LOG, { into: "car" });
    expect(entries[1]).toMatchObject({ at: "2024-03-10T00:00:00+01:00", note: "Half, no time" });
    expect(entries[1].values).toEqual({
      Type: "Fuel",
      Odometer: 20_700,
      Volume: 12,
      Cost: 39,
      "Partial fill": true,
      "Missed a fill": false,
    });
    const tracker = await loadTracker(ctx, trackerId);
    const { economy } = await ctx.db.read((session) => trackerReport(session, tracker));
    expect(economy).toMatchObject({ unit: "US mpg", average: 25 });
  });

  test("is converted for a tracker that is kept in litres and kilometres", async () => {
    const { ctx, tracker } = await withTemplate("car");
    const { entries } = await importText(FUEL_LOG, { ctx, into: tracker });
    expect(entries[2].values).toMatchObject({
      Odometer: 33_796.224,
      Volume: 30.283294272,
      Cost: 28,
    });
  });

  test.each([
    ["Price", "60.00", "30.50", [60, 30.5]],
    ["Price", "1.50", "1.60", [60, 32]],
    ["Price per litre", "170", "171", [6800, 3420]],
    ["Total cost", "1.50", "1.60", [1.5, 1.6]],
  ])("%s %s", async (header, first, second, costs) => {
    const file = `Date,Odo,Litres,${header},Full\n2024-03-01,100,40,${first},1\n2024-03-14,400,20,${second},0`;
    const { column } = await importText(file, { into: "car" });
    expect(column("Cost")).toEqual(costs);
    expect(column("Partial fill")).toEqual([false, true]);
  });

  test.each([
    ["x", [false, true, undefined, false]],
    ["no", [false, undefined, undefined, true]],
  ])(
    "an empty Full is a partial fill unless the file says no: last is %s",
    async (last, partial) => {
      const rows = ["Fuel,100,40,x", "Fuel,400,20,", "Reading,500,,", `Fuel,700,25,${last}`];
      const dated = rows.map((row, index) => `2024-03-1${index},${row}`);
      const file = ["Date,Type,Odo,Litres,Full", ...dated].join("\n");
      expect((await importText(file, { into: "car" })).column("Partial fill")).toEqual(partial);
    },
  );

  test("German headers give their units, and another currency is pointed out", async () => {
    const { ctx, tracker: into } = await withTemplate("car", US);
    const file = "Datum;Kilometerstand;Betrag;Liter;Voll\n2024-03-01;16093,44;60,50 €;40,5;nein";
    const { values, preview } = await importText(file, { ctx, into, region: US });
    expect(values).toMatchObject([{ Odometer: 10_000, Cost: 60.5, "Partial fill": true }]);
    expect(preview.warnings).toEqual([{ column: "Betrag", found: "€", own: "$" }]);
  });

  test("a price that could be either is asked about", async () => {
    const file = "Date,Odo,Litres,Price\n2024-03-01,100,40,170\n2024-03-14,400,20,171";
    expect((await importText(file, { into: "car" })).open).toMatchObject([{ topic: "price" }]);
  });
});

describe("a baby log", () => {
  test("becomes a new tracker, with its times read as local", async () => {
    const { entries } = await importText(FEEDS);
    expect(entries[1]).toMatchObject({
      at: "2024-05-02T06:00:00+02:00",
      values: { child: 7, end: "2024-05-02T04:10:00.000Z", method: "bottle", amount: 90 },
      note: "Drank it all",
    });
  });

  test("puts no value into a field that its kind does not show, and can keep it in the note", async () => {
    const { values, preview } = await importText(FEEDS, { into: "baby" });
    expect(values).toEqual([
      { Type: "Breastfeed" },
      { Type: "Bottle", Milk: "Formula", Amount: 90 },
    ]);
    expect(preview.kinds).toEqual([
      { label: "Breastfeed", count: 1 },
      { label: "Bottle", count: 1 },
    ]);
    const leftOut = preview.leftOut.map(({ column, count }) => [column.header, count]);
    expect(leftOut).toEqual([
      ["child", 2],
      ["end", 2],
      ["type", 1],
    ]);
    const adjust = (plan) => ({ ...plan, noted: [3] });
    const { entries } = await importText(FEEDS, { into: "baby", adjust });
    expect(entries.map(({ note }) => note)).toEqual(["type: breast milk", "Drank it all"]);
  });

  test("maps a column by kind, and asks what an unknown kind is", async () => {
    const file =
      "Date,Type,Value\n2024-05-01,Bottle,90 ml\n2024-05-02,Scale,5 kg\n2024-05-03,Sleep,1h\n2024-05-04,Bath,";
    function adjust(plan) {
      const id = (key) => fieldByKey(plan.target.fields, key).id;
      const general = withUse(plan, 2, id("amount"));
      return withKindUse(
        withKindUse(general, "growth", 2, id("weight")),
        "sleep",
        2,
        id("duration"),
      );
    }
    const { open } = await importText(file, { into: "baby", adjust });
    expect(open.map(({ example }) => example)).toEqual(["Scale", "Bath"]);
    const answers = { [open[0].id]: "growth", [open[1].id]: ":omit" };
    const { values, reasons } = await importText(file, { into: "baby", adjust, answers });
    expect(values).toEqual([
      { Type: "Bottle", Amount: 90 },
      { Type: "Growth", Weight: 5 },
      { Type: "Sleep", Duration: 3600 },
    ]);
    expect(reasons).toEqual([[5, "omittedKind"]]);
  });

  test("reads sections as one table, whose section can be the kind", async () => {
    const file =
      "## Bottle\nDate,Amount (ml)\n2024-05-01,90\n\n## Growth\nWeight (kg),Date\n5,2024-05-02";
    expect((await importText(file, { into: "baby" })).values).toEqual([
      { Type: "Bottle", Amount: 90 },
      { Type: "Growth", Weight: 5 },
    ]);
  });

  test("1 and 0 make a boolean field", async () => {
    const file = "child,time,wet\n1,2024-05-02 03:00:00,1\n1,2024-05-02 04:00:00,0";
    expect((await importText(file)).entries.map(({ values }) => values)).toEqual([
      { child: 1, wet: true },
      { child: 1, wet: false },
    ]);
  });

  test("a kind that the columns do not settle is asked about, or given for every row", async () => {
    const file = "Date,Start,End\n2024-10-26,22:00,06:00";
    expect((await importText(file, { into: "baby" })).open).toMatchObject([{ topic: "kind" }]);
    const adjust = (plan) => withFixed(plan, fieldByKey(plan.target.fields, "type").id, "sleep");
    const { entries } = await importText(file, { into: "baby", adjust });
    expect(entries[0].values).toEqual({ Type: "Sleep", Duration: 9 * 3600 });
  });

  test("headers and options in another of the app's languages are understood", async () => {
    const { entries } = await importText("DATUM;ART;MENGE\n13.01.2025;Flasche;90", {
      into: "baby",
    });
    expect(entries[0].values).toEqual({ Type: "Bottle", Amount: 90 });
  });
});

describe("a mood diary", () => {
  test("has its date and its time in two columns", async () => {
    const { entries, column } = await importText(MOODS);
    expect(entries.map(({ at }) => at.slice(0, 16))).toEqual([
      "2024-05-01T00:05",
      "2024-05-02T14:58",
      "2024-05-02T18:50",
    ]);
    expect(column("activities")).toEqual([undefined, ["walk"], ["walk", "reading"]]);
  });

  test("fills a Me tracker's faces from its words", async () => {
    const { column } = await importText(MOODS, { into: "me" });
    expect(column("Mood")).toEqual([4, 3, 4]);
    expect(column("Type")).toEqual(["Mood", "Mood", "Mood"]);
  });
});
