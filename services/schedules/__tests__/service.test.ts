import { log } from "@/__tests__/helpers/testContext";
import { scheduling } from "@/services/schedules/__tests__/helpers";
import { listDue } from "@/services/schedules/due";
import { fromBase, toBase } from "@/services/trackers/units";
import { dayToIso, isoToDay } from "@/utils/time";

async function oilChanges(start, rule = {}, region = undefined) {
  const car = await scheduling("car", start, region);
  const base = { type: "service", months: 6, distance: 5000, lastDay: null, lastReading: null };
  const meterFieldId = car.idOf("odometer");
  await car.add({ type: "service", work: "oilChange" }, { ...base, meterFieldId, ...rule });
  const note = (values, at) => log(car.ctx, car.tracker, values, at);
  return {
    ...car,
    service: (odometer, at = undefined, work = ["filters", "oilChange"]) =>
      note({ type: "service", work, ...(odometer && { odometer }) }, at),
    driveTo: (odometer, at = undefined) => note({ type: "reading", odometer }, at),
    stateAt: async (time = undefined) => (await car.statusAt(time)).state,
  };
}

test("an oil change on 2024-02-06 at 6,540 is due on 2024-08-06 or at 11,540", async () => {
  const car = await oilChanges("2024-02-06T12:00");
  expect(await car.stateAt()).toBe("unstarted");
  await car.service(6540);
  const dueDay = isoToDay("2024-08-06");
  const expected = {
    state: "upcoming",
    dueDay,
    dueReading: 11_540,
    distanceLeft: 5000,
    lacksReading: null,
  };
  expect(await car.statusAt()).toEqual(expected);

  expect(await car.stateAt("2024-07-06T12:00")).toBe("upcoming");
  expect(await car.stateAt("2024-07-07T00:00")).toBe("soon");
  expect(await car.stateAt("2024-08-06T23:59")).toBe("due");
  for (const later of ["2024-08-07T00:00", "2027-01-01T12:00"]) {
    expect(await car.statusAt(later)).toEqual({ ...expected, state: "overdue" });
  }
});

test.each([
  ["km", undefined],
  ["mi", { system: "us", currency: "$" }],
])("it is soon within a tenth of the distance, in %s", async (unit, region) => {
  const car = await oilChanges("2024-02-06T12:00", { distance: toBase(5000, unit) }, region);
  await car.service(6540);
  expect(fromBase((await car.statusAt()).dueReading, unit)).toBe(11_540);
  car.ctx.clock.set("2024-03-01T12:00");
  const states = [];
  for (const odometer of [11_039, 11_040, 11_540, 11_541]) {
    await car.driveTo(odometer);
    states.push(await car.stateAt());
  }
  expect(states).toEqual(["upcoming", "soon", "due", "overdue"]);
});

test("it counts from when the work was really done, and only that work", async () => {
  const car = await oilChanges("2024-10-20T12:00");
  await car.service(12_900, "2024-10-01T12:00");
  await car.service(6540, "2024-02-06T12:00");
  await car.service(13_400, "2024-10-15T12:00", ["tires"]);
  await car.service(13_900, "2024-10-21T10:00");
  const expected = { dueDay: isoToDay("2025-04-01"), dueReading: 17_900, distanceLeft: 4500 };
  expect(await car.statusAt()).toMatchObject(expected);
});

test.each([
  ["2023-08-31", 6, "2024-02-29"],
  ["2024-08-31", 6, "2025-02-28"],
  ["2024-02-29", 12, "2025-02-28"],
  ["2024-12-31", 1, "2025-01-31"],
])("%s and %i months is %s", async (done, months, due) => {
  const car = await oilChanges(`${done}T00:30`, { months });
  await car.service(100);
  const { dueDay, state } = await car.statusAt();
  expect([dayToIso(dueDay), state]).toEqual([due, "upcoming"]);
});

test("work done before the app was used counts until a later entry", async () => {
  const noted = { lastDay: isoToDay("2024-02-06"), lastReading: 6540 };
  const car = await oilChanges("2024-05-01T12:00", noted);
  await car.service(1500, "2023-08-01T12:00");
  await car.driveTo(9000, "2024-04-01T12:00");
  const expected = { dueDay: isoToDay("2024-08-06"), dueReading: 11_540, distanceLeft: 2540 };
  expect(await car.statusAt()).toMatchObject(expected);
  await car.service(9500);
  expect(await car.statusAt()).toMatchObject({
    dueDay: isoToDay("2024-11-01"),
    dueReading: 14_500,
  });
});

test("a service with no odometer counts from the reading before it", async () => {
  const car = await oilChanges("2024-03-01T12:00");
  await car.driveTo(6400, "2024-02-01T12:00");
  await car.service(null, "2024-02-06T12:00");
  await car.driveTo(7000, "2024-02-20T12:00");
  expect(await car.statusAt()).toMatchObject({ dueReading: 11_400, distanceLeft: 4400 });
});

test("with the odometer archived, only the months count", async () => {
  const car = await oilChanges("2024-02-06T12:00");
  await car.service(6540);
  await car.changeField("odometer", { archived: true });
  expect(await car.statusAt()).toMatchObject({ dueDay: isoToDay("2024-08-06"), dueReading: null });
});

test("Last done with a date and no odometer goes by the date alone, and asks for the odometer", async () => {
  const noted = { months: 12, distance: 15_000, lastDay: isoToDay("2024-06-05") };
  const car = await oilChanges("2025-01-05T12:00", noted);
  await car.driveTo(48_000);
  expect(await car.statusAt()).toEqual({
    state: "upcoming",
    dueDay: isoToDay("2025-06-05"),
    dueReading: null,
    distanceLeft: null,
    lacksReading: "rule",
  });
  await car.driveTo(39_000, "2024-06-08T12:00");
  expect(await car.statusAt()).toMatchObject({ dueReading: 54_000, lacksReading: null });
});

test("fifty services that were never done read what one does, and not all of history", async () => {
  const car = await oilChanges("2025-03-10T12:00");
  async function reads() {
    const spans = [];
    await car.readAt(undefined, (session, tracker) => {
      const query = (sql, params) => {
        if (sql.includes("from entries")) spans.push(params.filter(Number.isFinite));
        return session.query(sql, params);
      };
      return listDue({ ...session, query }, tracker);
    });
    return spans;
  }
  const ofOne = await reads();
  expect(Math.min(...ofOne.flat())).toBeGreaterThan(Date.parse("2021-12-01"));
  const { rule } = (await car.load()).schedules[0];
  for (let count = 1; count < 50; count++) {
    await car.add({ type: "service", work: count % 2 ? "tires" : "brakes" }, rule);
  }
  expect(await reads()).toEqual(ofOne);
});
