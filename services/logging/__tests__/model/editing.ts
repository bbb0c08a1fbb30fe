// What a user does in the editor. An action that does not apply just now does nothing.
import { dequal } from "dequal";
import { withPicked } from "@/components/ui/dateTime";
import { check, timedSeconds } from "@/services/logging/__tests__/model/world";
import { saveEdits } from "@/services/logging/edits";
import { entryOf, formProblems, repeatOf } from "@/services/logging/form";
import { withEnd, withInputs, withStart } from "@/services/logging/span";
import { deleteEntry, restoreEntry } from "@/services/logging/trash";
import { findLikelyTypos } from "@/services/logging/typos";
import { ratingRange, ratingSteps, shownFields } from "@/services/trackers/fields";
import { restoreReplacedVersion } from "@/services/versions/conflicts";
import { DAY, HOUR, MINUTE, momentAt, wallClock, withWallClock } from "@/utils/time";

/** An input for a field, and what the user means by it. */
function answer({ dice }, field) {
  const same = (value) => ({ input: value, meaning: value });
  if (field.type === "number") {
    const amount = Number(dice.pick(["3.455", "4.25", "5", "3.0004"]));
    return { input: String(amount), meaning: { amount, unit: field.unit } };
  }
  if (field.type === "rating") {
    const step = dice.pick(ratingSteps(field));
    return { input: step, meaning: { step, ...ratingRange(field) } };
  }
  if (field.type === "boolean") return same(dice.chance(0.5));
  if (field.type === "multiselect") return same([dice.pick(field.options)]);
  return same(dice.pick(["Café", "Müsli bar", "Home"]));
}

function fill(world, { rules, form }, fields) {
  const answers = fields.map((field) => ({ field, ...answer(world, field) }));
  const inputs = Object.fromEntries(answers.map(({ field, input }) => [field.id, input]));
  const meanings = Object.fromEntries(answers.map(({ field, meaning }) => [field.label, meaning]));
  return { form: withInputs(rules, form, inputs), meanings };
}

const checkFields = ({ tracker }) =>
  shownFields(tracker.fields, { Type: "Check" }).filter(({ id }) => id !== "Type");

/** Undefined if the form refuses a value that was just typed, as a new range may. */
async function save({ ctx, tracker }, rules, form) {
  if (formProblems(rules, form, ctx.now()).length > 0) return undefined;
  return saveEdits(ctx, tracker.id, rules.opened, entryOf(rules, form));
}

/** One turn of a phone's picker: only the date, or only the time, of `instant`. */
function pick(rules, form, input, part, instant) {
  const shown = input === "start" ? form.moment : momentAt(form.end);
  const wall = withPicked(wallClock(shown), wallClock(momentAt(instant)), part);
  if (wall === wallClock(shown)) return form;
  const moment = withWallClock(shown, wall);
  return input === "start"
    ? withStart(rules, form, moment)
    : withEnd(rules, form, moment.occurredAt, part === "time");
}

// `DateTimeField` itself remembers a picked time that the clocks skip, and has its own test.
const isSkippable = (instant) => new Date(instant).getHours() === 2;

export const editing = {
  async logCheck(world) {
    const { rules, form: blank } = await world.openEditor();
    const kind = withInputs(rules, blank, { Type: "Check" });
    const { form, meanings } = fill(world, { rules, form: kind }, checkFields(world));
    const saved = await save(world, rules, form);
    const entry = { start: world.ctx.now(), end: null, pauses: [], note: "" };
    if (saved)
      world.entries.set(saved.id, {
        ...entry,
        id: saved.id,
        meanings: { Type: "Check", ...meanings },
      });
  },

  /** Gives any two of start, end and duration, in either order. */
  async logNap(world) {
    const slept = world.tracker.fields.find(
      ({ label, archived }) => label === "Slept" && !archived,
    );
    if (!slept) return;
    const minutes = 10 + world.dice.below(500);
    const end = world.ctx.now() - world.dice.below(900) * MINUTE;
    const start = end - minutes * MINUTE;
    const { rules, form: blank } = await world.openEditor();
    const steps = world.shuffled([
      (form) => withStart(rules, form, momentAt(start)),
      (form) => withEnd(rules, form, end),
      (form) => withInputs(rules, form, { [slept.id]: ["", `${minutes}`, ""] }),
    ]);
    const form = steps[1](steps[0](withInputs(rules, blank, { Type: "Nap" })));
    const { id } = await save(world, rules, form);
    const meanings = { Type: "Nap", Slept: minutes * 60 };
    world.entries.set(id, { id, start, end, pauses: [], note: "", meanings });
  },

  /** Corrects Start, End or both, one picker at a time, after a wrong turn of each. */
  async retime(world) {
    const { dice } = world;
    const entry = world.pickEntry(({ meanings }) => "Slept" in meanings);
    if (!entry) return;
    const near = (instant) => instant + (dice.chance(0.4) ? 0 : dice.below(241) - 120) * MINUTE;
    const wanted = { start: near(entry.start), end: near(entry.end) };
    const inputs = ["start", "end"].filter((input) => wanted[input] !== entry[input]);
    const times = [entry.start, entry.end, wanted.start, wanted.end];
    if (wanted.end <= wanted.start || times.some(isSkippable)) return;

    const { rules, form: opened } = await world.openEditor(entry.id);
    const turns = inputs.flatMap((input) => [
      [input, "date"],
      [input, "time"],
    ]);
    const inOneOrder = () => {
      let form = opened;
      for (const [input, part] of world.shuffled(turns)) {
        const wrong = wanted[input] + (part === "date" ? -3 * DAY : 7 * HOUR);
        if (dice.chance(0.3) && !isSkippable(wrong)) form = pick(rules, form, input, part, wrong);
        form = pick(rules, form, input, part, wanted[input]);
      }
      return form;
    };
    const [form, other] = [inOneOrder(), inOneOrder()];
    const results = [form, other].map((each) => entryOf(rules, each));
    check(dequal(...results), "The order of steps does not matter", results);
    await save(world, rules, form);
    const pauses = entry.pauses
      .map(([from, to]) => [Math.max(from, wanted.start), Math.min(to, wanted.end)])
      .filter(([from, to]) => to > from);
    Object.assign(entry, wanted, { pauses });
    entry.meanings.Slept = timedSeconds(entry);
  },

  async editNote(world) {
    const entry = world.pickEntry();
    if (!entry) return;
    const { rules, form } = await world.openEditor(entry.id);
    entry.note = `note ${world.dice.below(1000)}`;
    await save(world, rules, { ...form, note: entry.note });
  },

  async editValue(world) {
    const entry = world.pickEntry(({ meanings }) => meanings.Type === "Check");
    if (!entry) return;
    const editor = await world.openEditor(entry.id);
    const { values } = editor.rules.opened;
    const field = world.dice.pick(
      world.tracker.fields.filter(({ id }) => id in values && id !== "Type"),
    );
    if (!field) return;
    const { form, meanings } = fill(world, editor, [field]);
    if (dequal(form.inputs, editor.form.inputs)) return;
    if (await save(world, editor.rules, form)) Object.assign(entry.meanings, meanings);
  },

  async editAndUndo(world) {
    const entry = world.pickEntry();
    if (!entry) return;
    const { rules, form } = await world.openEditor(entry.id);
    const moved = withStart(rules, form, momentAt(entry.start - HOUR));
    const { earlierVersionId } = await save(world, rules, { ...moved, note: "a mistake" });
    await restoreReplacedVersion(world.ctx, earlierVersionId);
  },

  async deleteAndUndo({ ctx, tracker, pickEntry }) {
    const entry = pickEntry();
    if (!entry) return;
    await deleteEntry(ctx, tracker.id, entry.id);
    await restoreEntry(ctx, tracker.id, entry.id);
  },

  async logAgain(world) {
    const { ctx, tracker } = world;
    const entry = world.pickEntry(({ meanings }) => meanings.Type === "Check");
    if (!entry) return;
    const editor = await world.openEditor(entry.id);
    const { form, meanings } = fill(world, editor, checkFields(world));
    const again = repeatOf(editor.rules, form, ctx.newId(), ctx.now());
    const asNew = { ...editor.rules, isNew: true };
    if (formProblems(asNew, form, ctx.now()).length > 0) return;
    await saveEdits(ctx, tracker.id, editor.rules.opened, again);
    const repeat = {
      id: again.id,
      start: ctx.now(),
      note: "",
      meanings: { Type: "Check", ...meanings },
    };
    world.entries.set(again.id, { ...entry, ...repeat });
  },

  async typeFarTooMuch({ ctx, tracker, pickEntry, openEditor }) {
    const entry = pickEntry(({ meanings }) => "Weight" in meanings);
    if (!entry) return;
    const { values } = (await openEditor(entry.id)).rules.opened;
    const weight = tracker.fields.find(({ id, label }) => label === "Weight" && id in values);
    if (weight.archived) return;
    const slipped = {
      id: "new",
      occurredAt: ctx.now(),
      values: { Type: "Check", [weight.id]: 1e7 * values[weight.id] },
    };
    const slips = await ctx.db.read((session) => findLikelyTypos(session, tracker, slipped));
    check(slips.length === 1, "A likely slip gets a question", slipped);
  },
};
