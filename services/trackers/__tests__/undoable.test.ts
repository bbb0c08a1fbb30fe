import { loadTracker, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { createGoal, deleteGoal } from "@/services/goals/save";
import { saveDetails } from "@/services/trackers/saveDetails";
import { changeWithUndo } from "@/services/trackers/undoable";

const GOAL = { type: "atLeast", per: "day", kind: "tummyTime", fieldIds: [], amount: 2 };

test("Undo brings a deleted goal back, and keeps what else has changed since", async () => {
  const ctx = await testContext();
  const { id } = await templateTracker(ctx, "baby");
  await createGoal(ctx, id, GOAL);
  const { goals } = await loadTracker(ctx, id);

  const undo = await changeWithUndo(ctx, id, () => deleteGoal(ctx, id, goals[0].id));
  await saveDetails(ctx, id, { birthDate: 20_000 });
  await undo();
  expect(await loadTracker(ctx, id)).toMatchObject({ goals, details: { birthDate: 20_000 } });
});

test("Undo is refused if it would discard a later change", async () => {
  const ctx = await testContext();
  const { id } = await templateTracker(ctx, "baby");
  const undo = await changeWithUndo(ctx, id, () => saveDetails(ctx, id, { birthDate: 20_000 }));
  await saveDetails(ctx, id, { birthDate: 20_001 });

  await expect(undo()).rejects.toThrow("changedSince");
  expect((await loadTracker(ctx, id)).details).toEqual({ birthDate: 20_001 });
});
