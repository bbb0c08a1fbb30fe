import { sharedBaby } from "@/__tests__/helpers/syncScenes";
import { loadTracker, log } from "@/__tests__/helpers/testContext";
import { loadHandover, markLooked } from "@/services/insights/handover";
import { HOUR } from "@/utils/time";
import { word } from "./helpers";

test("sums up what others logged since the last look, entries that synced late too", async () => {
  const { owner, bob, baby } = await sharedBaby();
  const { ctx } = owner;
  const tracker = await loadTracker(ctx, baby.id);
  const load = () => ctx.db.read((session) => loadHandover(session, tracker));
  const look = async () => markLooked(ctx, baby.id, (await load()).look);
  const lines = async () =>
    (await load()).lines.map(({ label, count, totals }) => word([label, `${count}`, ...totals]));
  async function sync() {
    await bob.sync();
    await owner.sync();
  }
  async function later(device, values) {
    ctx.clock.advance(HOUR);
    await log(device.ctx, baby, values);
  }

  await later(bob, { type: "bottle", amount: 50 });
  await sync();
  expect(await load()).toMatchObject({ isFirstLook: true, lines: [] });
  // Logged offline before the look.
  await later(bob, { type: "bottle", amount: 90 });
  ctx.clock.advance(HOUR);
  await look();

  await later(owner, { type: "diaper", diaper: "wet" });
  await later(bob, { type: "medicine", medicine: "Paracetamol", dose: 2 });
  await later(bob, { type: "bottle", amount: 120 });
  await later(bob, { type: "breastfeed", left: 600, right: 300 });
  await sync();
  expect(await lines()).toEqual([
    "Paracetamol · 1",
    "Breastfeed · 1 · 15 min",
    "Bottle · 2 · 210\u00A0ml",
  ]);
  expect((await load()).authors).toHaveLength(1);

  await look();
  expect(await lines()).toEqual([]);
});
