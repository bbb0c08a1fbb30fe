import { log, valuesOf } from "@/__tests__/helpers/testContext";
import { medicineSummaries } from "@/services/medicines/summaries";
import { daily, every, scheduling } from "@/services/schedules/__tests__/helpers";

async function cabinet(templateKey = "me", start = "2025-03-10T12:00") {
  const device = await scheduling(templateKey, start);
  const type = templateKey === "me" ? "medication" : "medicine";
  return {
    ...device,
    take: (medicine, at, dose = {}, rest = {}) =>
      log(device.ctx, device.tracker, { type, medicine, ...dose }, at, rest),
    summaries: (time = undefined) => device.readAt(time, medicineSummaries),
  };
}

const mg = (dose) => ({ dose, doseUnit: "mg" });

test.each(["me", "baby"])("in %s, `Ibuprofen` and `ibuprofen ` are one medicine", async (key) => {
  const { take, summaries, idOf } = await cabinet(key);
  await take("Ibuprofen", "2025-03-10T11:00", mg(400));
  await take("ibuprofen ", "2025-03-10T03:00", mg(200));
  await take("Ibuprofen", "2025-03-09T12:00", mg(200));
  expect(await summaries()).toMatchObject([
    {
      name: "Ibuprofen",
      last: { occurredAt: Date.parse("2025-03-10T11:00"), again: { [idOf("dose")]: 400 } },
      past24Hours: { count: 2, totals: [{ amount: 600, unit: "mg" }] },
      outcomes: null,
    },
  ]);
});

test("doses in different units, or with no amount, are never added together", async () => {
  const { take, summaries, changeField } = await cabinet();
  await take("Paracetamol", "2025-03-10T08:00", { dose: 0.1, doseUnit: "ml" });
  await take("Paracetamol", "2025-03-10T09:00", { dose: 0.2, doseUnit: "ml" });
  await take("Paracetamol", "2025-03-10T10:00", mg(500));
  await take("Paracetamol", "2025-03-10T11:00");
  const totals = [
    { amount: 500, unit: "mg" },
    { amount: 0.3, unit: "ml" },
  ];
  expect((await summaries())[0].past24Hours).toEqual({ count: 4, totals, withoutAmount: 1 });
  await changeField("doseUnit", { archived: true });
  expect((await summaries())[0].past24Hours.totals).toEqual(totals);
});

test("a skipped dose and one dated tomorrow are not the last dose", async () => {
  const { take, summaries, tracker } = await cabinet();
  await take("Iron", "2024-11-01T08:00", mg(20));
  await take("Iron", "2025-03-10T08:00", mg(30), { skipped: true });
  await take("Iron", "2025-03-11T08:00", mg(40));
  const [{ last, past24Hours }] = await summaries();
  expect(last.again).toEqual(
    valuesOf(tracker, { type: "medication", medicine: "Iron", ...mg(20) }),
  );
  expect(past24Hours).toEqual({ count: 0, totals: [], withoutAmount: 0 });
});

test("doses stand against a daily schedule, and one still waiting is not yet missed", async () => {
  const { add, tap, summaries } = await cabinet("me", "2025-03-10T12:00");
  await add({ type: "medication", medicine: "Iron" }, daily("08:00", "20:00"));
  expect(await summaries()).toMatchObject([{ name: "Iron", last: null, outcomes: [] }]);
  await tap("2025-03-10T19:40");
  await tap("2025-03-11T21:00", { skipped: true });
  await tap("2025-03-12T08:00");
  await tap("2025-03-12T08:30");
  const [{ outcomes }] = await summaries("2025-03-12T23:00");
  expect(outcomes).toEqual(["taken", "missed", "skipped", "taken"]);
  expect((await summaries("2025-04-30T12:00"))[0].outcomes).toEqual(Array(13).fill("missed"));
});

test("against an interval, a late dose is taken and a whole interval without one is missed", async () => {
  const { add, tap, summaries } = await cabinet("me", "2025-03-10T06:00");
  await add({ type: "medication", medicine: "Amoxicillin" }, every(8));
  for (const time of ["10T06:00", "10T16:00", "11T09:00"]) await tap(`2025-03-${time}`);
  expect((await summaries())[0].outcomes).toEqual(["taken", "taken", "missed", "taken"]);
});

test("there is nothing to show with no doses, or once the name is archived", async () => {
  const { take, summaries, changeField } = await cabinet();
  expect(await summaries()).toEqual([]);
  await take("Iron");
  await changeField("medicine", { archived: true });
  expect(await summaries()).toEqual([]);
});
