import { loadTracker } from "@/__tests__/helpers/testContext";
import { isoToDay } from "@/utils/time";
import { importText, US, withTemplate } from "./support";

/** With the target and the mapping that are proposed. */
const importKnown = (text, options) => importText(text, { into: "proposed", ...options });

const FULL = { "Partial fill": false, "Missed a fill": false };

test("Huckleberry uses its columns differently for each type", async () => {
  const { values, preview } =
    await importKnown(`Type,Start,End,Duration,Start Condition,Start Location,End Condition,Notes
Feed,2024-06-01 01:00,,,Breast Milk,Bottle,85ml,
Feed,2024-06-01 02:00,2024-06-01 02:15,00:15,00:04R,Breast,00:11L,
Feed,2024-06-01 03:00,2024-06-01 03:06,00:06,00:06R,Breast,00:00L,
Sleep,2024-06-01 04:00,2024-06-01 05:35,01:35,,,,
Diaper,2024-06-01 06:00,,green,,,"Both, pee:small",
Pump,2024-06-01 07:00,,,40ml,,55ml,
Meds,2024-06-01 08:00,,,2.5ml,Syrup,,
Growth,2024-06-01 09:00,,,4.1kg,1.75ft.in,37cm,
Tummy time,2024-06-01 10:00,2024-06-01 10:03,00:03,,,,`);
  expect(values).toMatchObject([
    { Type: "Bottle", Amount: 85, Milk: "Breast milk" },
    { Type: "Breastfeed", Left: 660, Right: 240 },
    { Type: "Breastfeed", Right: 360, "Last side": "Right" },
    { Type: "Sleep", Duration: 5700 },
    { Type: "Diaper", Diaper: "Mixed", Color: "Green" },
    { Type: "Pump", Amount: 95 },
    { Type: "Medicine", Medicine: "Syrup", Dose: 2.5, "Dose unit": "ml" },
    { Type: "Growth", Weight: 4.1, Length: 21, Head: 37 },
    { Type: "Tummy time", Duration: 180 },
  ]);
  expect(preview.leftOut).toMatchObject([{ examples: ["Both, pee:small"] }]);
});

test("Nara keeps its local times, asks which child, and gives the birth date", async () => {
  const file = `Type,Profile Name,Start Date/time,Start Date/time (Epoch),[Breastfeed] End Side,[Breastfeed] Left Duration (Seconds),[Bottle Feed] Breast Milk Volume,[Bottle Feed] Breast Milk Volume Unit,[Bottle Feed] Formula Volume,[Bottle Feed] Formula Volume Unit,[Profile] Birth Date
Combo Feed,Ada,2024-07-01 05:00:00,${Date.UTC(2024, 6, 1, 12)},LEFT.nonTimer,300,1,FLOZ,2.5,FLOZ,
Breastfeed,Bo,2024-07-01 06:00:00,${Date.UTC(2024, 6, 1, 13)},LEFT,200,,,,,
Profile,Bo,,,,,,,,,2023-01-01
Profile,Ada,,,,,,,,,2024-05-20`;
  expect((await importKnown(file)).open).toMatchObject([{ choices: ["Ada", "Bo"] }]);
  const { ctx, trackerId, entries, reasons } = await importKnown(file, {
    answers: { subject: "Ada" },
  });
  const at = "2024-07-01T05:00:00-07:00";
  expect(entries).toMatchObject([
    { at, values: { Type: "Breastfeed", Left: 300, "Last side": "Left" } },
    { at, values: { Type: "Bottle", Amount: 3.5 } },
  ]);
  expect(reasons).toEqual([[3, "otherSubject"]]);
  expect((await loadTracker(ctx, trackerId)).details).toEqual({
    birthDate: isoToDay("2024-05-20"),
  });
});

test("Baby Buddy gives a side its minutes, and a bottle may lack its amount", async () => {
  const feeds = await importKnown(`child_id,start,end,type,method,amount,notes
2,2024-02-01 01:00:00,2024-02-01 01:07:00,breast milk,right breast,,
2,2024-02-01 02:00:00,2024-02-01 02:10:00,breast milk,both breasts,,
2,2024-02-01 03:00:00,2024-02-01 03:10:00,formula,bottle,,
2,2024-02-01 04:00:00,2024-02-01 04:10:00,formula,bottle,4.5,`);
  expect(feeds.values).toEqual([
    { Type: "Breastfeed", Right: 420, "Last side": "Right" },
    { Type: "Breastfeed", Left: 300, Right: 300 },
    { Type: "Bottle", Milk: "Formula" },
    { Type: "Bottle", Milk: "Formula", Amount: 4.5 },
  ]);
  expect(feeds.questions).toMatchObject([{ topic: "unit", answer: "fl oz" }]);
  const rows = ["1,0", "0,1", "True,True", "0,0"].map((flags, day) => `2,2024-02-1${day},${flags}`);
  const diapers = await importKnown(["child_id,time,wet,solid", ...rows].join("\n"));
  expect(diapers.column("Diaper")).toEqual(["Wet", "Dirty", "Mixed", "Dry"]);
});

test("Fuelly's price is for one unit, and its trip column gives the odometer's unit", async () => {
  const { ctx, tracker: into } = await withTemplate("car");
  const file = "car_name,odometer,miles,litres,price,fuelup_date\nvan,1000,250,30,1.5,2024-03-01";
  expect((await importText(file, { ctx, into })).values).toEqual([
    { Type: "Fuel", Odometer: 1609.344, Volume: 30, Cost: 45 },
  ]);
});

test("Fuelio's sections give fills, services and expenses", async () => {
  const { values, reasons } = await importKnown(`"## Vehicle"
"Name","DistUnit","FuelUnit"
"Van","1","1"
"## Log"
"Data","Odo (mi)","Fuel (us gallons)","Full","Price (optional)","Missed"
"2024-01-02 08:00","900.0","7.5","0","24.0","0"
"## CostCategories"
"CostTypeID","Name"
"1","Serwis"
"40","Winterreifen"
"## Costs"
"CostTitle","Date","Odo","CostTypeID","Cost","isTemplate","isIncome"
"Brake pads","2024-01-03","950","1","120.0","0","0"
"","2024-01-04","0","40","300.0","0","0"
"Refund","2024-01-05","0","31","15.0","0","1"
"Wash","2024-01-06","0","6","9.0","1","0"`);
  expect(values).toEqual([
    { Type: "Fuel", Odometer: 900, Volume: 7.5, Cost: 24, ...FULL, "Partial fill": true },
    { Type: "Service", Odometer: 950, Work: ["Brakes"], Cost: 120 },
    { Type: "Service", Work: ["Tires"], Cost: 300 },
    { Type: "Expense", Category: "Insurance", Cost: -15 },
  ]);
  expect(reasons).toEqual([[16, "notAnEntry"]]);
});

test("Drivvo is read by position, despite its repeated and misquoted headers", async () => {
  const { values, questions } = await importKnown(
    `##Refuelling
"Odómetro (km)","Fecha","Combustible","Precio / L","Costo total","Volumen","Lleno","Segundo","Precio / L","Costo total","Volumen","Lleno" 2,"Notas"
"5000.0","2024-04-01 09:00:00","Diesel","1.5","45","30","Sí","","0","0","0","No",""
"5300.0","2024-04-02 09:00:00","Eléctrico","0.2","4","20","Sí","","0","0","0","No",""

##Expense
"Odómetro (km)","Fecha","Costo total","Tipo de gasto","Notas"
"0.0","2024-04-03 09:00:00","3.2","Peaje",""
##Service
"Odómetro (km)","Fecha","Costo total","Tipo de servicio","Lugar","Notas"
"5400.0","2024-04-04 09:00:00","70","Cambio de aceite","Taller",""`,
    { region: US },
  );
  expect(values).toMatchObject([
    { Type: "Fuel", Odometer: 5000, Volume: 30, Cost: 45, "Partial fill": false },
    { Type: "Charge", Energy: 20, Cost: 4 },
    { Type: "Expense", Category: "Tolls", Cost: 3.2 },
    { Type: "Service", Work: ["Oil change"], Shop: "Taller", Cost: 70 },
  ]);
  expect(questions).toEqual([]);
});

test("Spritmonitor's codes mark partial and first fills, and its costs are a second file", async () => {
  const fills = await importKnown(`Date;Odometer;Quantity;Total price;Currency;Type;Tires;Fuel
03.04.2024;1900,00;30,00;50,10;"EUR";1;1;7
02.04.2024;1400,00;10,50;17,00;"EUR";2,00;1;7
01.04.2024;1000,00;41,00;70,00;"EUR";3;1;7`);
  expect(fills.entries[0].at).toMatch(/^2024-04-01/);
  expect(fills.values).toMatchObject([
    { "Missed a fill": true },
    { Volume: 10.5, "Partial fill": true },
    { Cost: 50.1, ...FULL },
  ]);
  const costs = await importKnown(
    'Date;Odometer;Cost type;Total price;Currency;Note\n05.04.2024;;Tax;88,00;"EUR";""',
  );
  expect(costs.values).toEqual([{ Type: "Expense", Category: "Tax", Cost: 88 }]);
});

test("Strong's rows are sets or runs, and a rest timer is neither", async () => {
  const { values, reasons } =
    await importKnown(`Date;Workout Name;Exercise Name;Set Order;Weight;Weight Unit;Reps;Distance;Distance Unit;Seconds
2024-05-01 07:00:00;A;Row;W;45;lbs;12;;;0
2024-05-01 07:00:00;A;Row;1;82,5;lbs;6;;;0
2024-05-01 07:00:00;A;Row;Rest Timer;0;;0;;;90
2024-05-01 07:00:00;A;Run;1;0;;0;3;km;1200`);
  expect(values).toEqual([
    { Type: "Strength", Exercise: "Row", Sets: 1, Reps: 12, Load: 45, "Warm-up set": true },
    { Type: "Strength", Exercise: "Row", Sets: 1, Reps: 6, Load: 82.5 },
    { Type: "Workout", Activity: "Run", Distance: 3, Duration: 1200 },
  ]);
  expect(reasons).toEqual([[4, "notAnEntry"]]);
});

test("Hevy goes into the existing tracker, converted from the unit in its header", async () => {
  const { ctx } = await withTemplate("me");
  const file =
    'start_time,exercise_title,set_type,weight_lbs,reps\n"4 Jan 2024, 18:00",Squat,normal,100,5';
  expect((await importKnown(file, { ctx })).values).toEqual([
    { Type: "Strength", Exercise: "Squat", Sets: 1, Reps: 5, Load: 45.359237 },
  ]);
});

test("Daylio's activities become options, and a custom mood is asked about", async () => {
  const file = `full_date,date,weekday,time,mood,activities,note_title,note
2024-05-01,1 May,Wednesday,9:05 pm,good,work | chess,Title,One<br>Two
2024-05-02,2 May,Thursday,08:00,sleepy,,,`;
  const { open } = await importKnown(file);
  expect(open).toMatchObject([{ example: "sleepy" }]);
  expect((await importKnown(file, { answers: { [open[0].id]: "2" } })).entries).toMatchObject([
    {
      at: "2024-05-01T21:05:00+02:00",
      values: { Mood: 4, Activities: ["Work", "chess"] },
      note: "Title\nOne\nTwo",
    },
    { values: { Mood: 2 } },
  ]);
});

test("a blood pressure in one cell fills both fields", async () => {
  const { values } = await importText("Tag,Blutdruck,Puls\n2024-01-05,128/82,-", { into: "me" });
  expect(values).toEqual([{ Type: "Blood pressure", Systolic: 128, Diastolic: 82 }]);
});
