import { loadTracker, log } from "@/__tests__/helpers/testContext";
import { loadDoseTimeline } from "@/services/insights/doseTimeline";
import { scheduling } from "@/services/schedules/__tests__/helpers";

test("the timeline follows a reading or a dose for 24 hours, and a daily vitamin does not start it", async () => {
  const baby = await scheduling("baby", "2025-03-10T12:00");
  const { ctx } = baby;
  await baby.add({ type: "medicine", medicine: "Vitamin D" }, { type: "daily", times: [540] });
  const tracker = await loadTracker(ctx, baby.tracker.id);
  const note = (values, time, rest = {}) =>
    log(ctx, tracker, values, `2025-03-10T${time}:00+01:00`, rest);
  const give = (medicine, time, rest = {}) => note({ type: "medicine", medicine }, time, rest);
  const load = () => ctx.db.read((session) => loadDoseTimeline(session, tracker));

  await give("vitamin d", "09:00");
  await give("Ibuprofen", "09:30", { skipped: true });
  expect(await load()).toBeNull();

  await note({ type: "temperature", temperature: 38.9 }, "03:00");
  await give("paracetamol", "03:10");
  await give("Paracetamol", "10:00");
  await note({ type: "temperature", temperature: 37.8 }, "11:00");
  const { readings, doses, lastDoses } = await load();
  expect(readings.map(({ amount }) => amount.value)).toEqual([37.8, 38.9]);
  expect(doses.map(({ name }) => name)).toEqual(["Paracetamol", "vitamin d", "paracetamol"]);
  expect(lastDoses).toEqual([doses[0]]);

  ctx.clock.set("2025-03-11T11:01:00+01:00");
  expect(await load()).toBeNull();
});
