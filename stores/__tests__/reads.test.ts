import { log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { latestEntry } from "@/db/entries";
import { sharedReads, startRead } from "@/stores/reads";

test("a read is kept for its inputs, until its own tracker's entries change", async () => {
  const ctx = await testContext();
  const [baby, twin] = [await templateTracker(ctx, "baby"), await templateTracker(ctx, "baby")];
  const reads = sharedReads(ctx.db);
  const read = startRead(ctx.db, (session) => latestEntry(session, baby), baby.id);
  await reads.keep("latest", "inputs", read).result;

  await log(ctx, twin, { type: "bottle", amount: 90 });
  expect(reads.find("latest", "inputs").answer).toEqual({ value: null });
  expect(reads.find("latest", "other inputs")).toBeUndefined();
  await log(ctx, baby, { type: "bottle", amount: 90 });
  expect(reads.find("latest", "inputs")).toBeUndefined();
});

test("a read that failed is not kept", async () => {
  const { db } = await testContext();
  const read = startRead(db, () => Promise.reject(new Error("no answer")));
  await expect(sharedReads(db).keep("latest", "inputs", read).result).rejects.toThrow("no answer");
  expect(sharedReads(db).find("latest", "inputs")).toBeUndefined();
});
