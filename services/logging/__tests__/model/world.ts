// A device with one tracker, and the model: what its user believes each entry to hold.
import { loadTracker, testContext } from "@/__tests__/helpers/testContext";
import { createDice } from "@/__tests__/simulation/dice";
import { customTracker, field } from "@/services/logging/__tests__/support";
import { blankEntry, openEntry } from "@/services/logging/edits";
import { formOf } from "@/services/logging/form";

const onlyFor = (kind) => ({ showWhen: { fieldId: "Type", options: [kind], optionalFor: [] } });
const FIELDS = [
  field("Type", "select", { options: ["Nap", "Feed", "Check"], required: true }),
  field("Slept", "duration", onlyFor("Nap")),
  field("Left", "duration", onlyFor("Feed")),
  field("Right", "duration", onlyFor("Feed")),
  field("Pills", "number", { unit: "mg", ...onlyFor("Check") }),
  field("Count", "number", onlyFor("Check")),
  field("Weight", "number", { unit: "kg", aggregate: "reading", ...onlyFor("Check") }),
  field("Mood", "rating", onlyFor("Check")),
  field("Done", "boolean", { required: true, ...onlyFor("Check") }),
  field("Place", "text", onlyFor("Check")),
  field("Tags", "multiselect", { options: ["Red", "Blue"], ...onlyFor("Check") }),
];

/**
 * A model entry has `start` and `end`, `pauses` as pairs of instants, a `note`, and `meanings` by
 * field label: seconds, `{ amount, unit }`, `{ step, min, max }`, or the value itself.
 */
export async function createWorld(seed) {
  const ctx = await testContext();
  // The stories cross the night when the clocks go forward.
  ctx.clock.set("2025-03-29T18:00+01:00");
  const world = {
    ctx,
    dice: createDice(`edits ${seed}`),
    tracker: await customTracker(ctx, FIELDS),
    entries: new Map(),
    timer: null,
    steps: [],
    async reload() {
      world.tracker = await loadTracker(ctx, world.tracker.id);
    },
    shuffled: (list) =>
      list
        .map((item) => [world.dice.below(1e6), item])
        .sort(([a], [b]) => a - b)
        .map(([, item]) => item),
    pickEntry: (test = () => true) => world.dice.pick([...world.entries.values()].filter(test)),
    /** With no id, on a new entry. */
    async openEditor(id) {
      const { tracker } = world;
      const opened = id
        ? (await ctx.db.read((session) => openEntry(session, tracker.id, id))).opened
        : blankEntry(ctx.newId(), ctx.now(), {});
      const rules = { fields: tracker.fields, opened, isNew: !id, mark: "." };
      return { rules, form: formOf(rules) };
    },
  };
  return world;
}

export function check(isTrue, rule, detail) {
  if (!isTrue) throw new Error(`${rule}: ${JSON.stringify(detail)}`);
}

/** The seconds from `start` to `end` that are in no pause. */
export const timedSeconds = ({ start, end, pauses }) =>
  pauses.reduce(
    (left, [from, to]) => left - Math.max(0, Math.min(to, end) - Math.max(from, start)),
    end - start,
  ) / 1000;
