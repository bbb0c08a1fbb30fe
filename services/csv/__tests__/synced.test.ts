import { edit, twoDevices } from "@/__tests__/helpers/syncScenes";
import { entriesOn } from "@/__tests__/helpers/testWorld";
import { undoLastImport } from "@/services/csv/undo";
import { importText } from "./support";

const FILE = "Date,Type,Amount (ml)\n2025-01-13,Bottle,60\n2025-01-14,Bottle,70";

test("another device knows an imported row after an edit, and hears of the undo", async () => {
  const { world, a, b, baby: into } = await twoDevices();
  await importText(FILE, { ctx: a.ctx, into });
  await world.sync(a, b);
  await edit(b, (await entriesOn(b, into.id))[0], { note: "Edited" });
  expect((await importText(FILE, { ctx: b.ctx, into })).imported).toBe(0);

  await world.sync(b, a);
  await undoLastImport(a.ctx);
  await world.sync(a, b);
  expect([await entriesOn(a, into.id), await entriesOn(b, into.id)]).toEqual([[], []]);
});
