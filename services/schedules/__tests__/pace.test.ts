import { log } from "@/__tests__/helpers/testContext";
import { scheduling } from "@/services/schedules/__tests__/helpers";
import { dayToIso } from "@/utils/time";

test("a distance comes due on the day that the last 90 days' pace reaches it", async () => {
  const car = await scheduling("car", "2025-03-01T12:00");
  const rule = { type: "service", months: null, distance: 5000, lastDay: null, lastReading: null };
  await car.add(
    { type: "service", work: "oilChange" },
    { ...rule, meterFieldId: car.idOf("odometer") },
  );
  const note = (values, day) => log(car.ctx, car.tracker, values, `${day}T11:00:00+01:00`);
  const read = (odometer, day) => note({ type: "reading", odometer }, day);
  async function dueOn(time = undefined) {
    const { distanceDay } = await car.statusAt(time);
    return distanceDay && dayToIso(distanceDay);
  }
  await note({ type: "service", work: ["oilChange"], odometer: 10_000 }, "2024-06-01");
  await read(14_000, "2025-03-01");
  await read(13_900, "2025-02-24");
  expect(await dueOn()).toBeUndefined();

  // 1,000 km in 20 days, and 1,000 to go.
  await read(13_000, "2025-02-09");
  expect(await dueOn()).toBe("2025-03-21");
  expect(await dueOn("2025-04-02T12:00")).toBe("2025-04-02");
  await read(15_001, "2025-04-01");
  expect(await dueOn()).toBeUndefined();
});
