// What a user does in the Builder. A change may be refused; one that is saved must harm no entry.
import { Refusal } from "@/services/errors";
import { check } from "@/services/logging/__tests__/model/world";
import { field } from "@/services/logging/__tests__/support";
import { undoTrackerEdit, updateTracker } from "@/services/trackers/trackers";

const liveField = ({ tracker }, label) =>
  tracker.fields.find((each) => each.label === label && !each.archived);

/** Resolves to whether the change stands: it may be refused, or undone. */
async function build(world, fields) {
  const { ctx, tracker, dice } = world;
  try {
    const edit = await updateTracker(ctx, tracker.id, { ...tracker, fields });
    if (dice.chance(0.75)) return true;
    await undoTrackerEdit(ctx, tracker.id, edit);
  } catch (error) {
    if (!(error instanceof Refusal && /Locked$|duplicateLabel/.test(error.message))) throw error;
  }
  await world.reload();
  const settings = (list) =>
    list
      .filter(({ archived }) => !archived)
      .map(({ id, unit, min, max, required }) => [id, unit, min, max, required]);
  const [before, after] = [tracker, world.tracker].map((each) =>
    JSON.stringify(settings(each.fields)),
  );
  check(before === after, "A refused or undone change leaves the fields as they were", {
    before,
    after,
  });
  return false;
}

function change(world, label, changes) {
  const target = liveField(world, label);
  const fields = world.tracker.fields.map((old) => (old === target ? { ...old, ...changes } : old));
  return !!target && build(world, fields);
}

/** The user says what the numbers in the live field of this label are. */
async function declareUnit(world, label, changes) {
  const target = liveField(world, label);
  if (!target) return;
  const holders = [];
  for (const entry of world.entries.values()) {
    const { values } = (await world.openEditor(entry.id)).rules.opened;
    if (target.id in values) holders.push(entry);
  }
  if (!(await change(world, label, changes))) return;
  for (const { meanings } of holders) meanings[label] = { ...meanings[label], unit: changes.unit };
}

export const building = {
  changeScale(world) {
    const [min, max] = world.dice.pick([
      [0, 4],
      [1, 3],
      [1, 10],
    ]);
    return change(world, "Mood", { min, max });
  },
  renameUnit: (world) => change(world, "Pills", { unit: world.dice.pick(["mcg", "g", "IU"]) }),
  convertUnit: (world) =>
    change(world, "Weight", { unit: world.dice.pick(["lb", "g", "kg", "ml"]) }),
  async giveUnit(world) {
    if (liveField(world, "Count")?.unit !== null) return;
    await declareUnit(world, "Count", { unit: world.dice.pick(["mi", "km", "pages"]) });
  },
  correctUnit: (world) =>
    liveField(world, "Count")?.unit &&
    declareUnit(world, "Count", { unit: world.dice.pick(["L", "°F", "laps"]), correctsUnit: true }),
  narrowRange: (world) => change(world, "Pills", { max: 4.5 }),
  removeOption: (world) =>
    change(world, "Tags", { options: ["Red"], optionLabels: { Blue: "Blue" } }),
  tieToAnotherKind: (world) =>
    change(world, "Place", { showWhen: { fieldId: "Type", options: ["Feed"], optionalFor: [] } }),
  addRequired(world) {
    const showWhen = { fieldId: "Type", options: ["Check"], optionalFor: [] };
    const added = field(`New${world.steps.length}`, "text", { required: true, showWhen });
    return build(world, [...world.tracker.fields, added]);
  },
  deleteField(world) {
    const label =
      world.timer?.runs.at(-1).field.label ?? world.dice.pick(["Place", "Mood", "Count"]);
    const target = liveField(world, label);
    return build(
      world,
      world.tracker.fields.filter((old) => old !== target),
    );
  },
  restoreField(world) {
    const { fields } = world.tracker;
    const target = world.dice.pick(fields.filter(({ archived }) => archived));
    return build(
      world,
      fields.map((old) => (old === target ? { ...old, archived: false } : old)),
    );
  },
};
