// Any two of start, end and duration give the third. It is recomputed after every change, from the
// opened entry and the user's latest choices, so values that a picker only passed through have no
// effect.
import { dequal } from "dequal";
import type { Field, Values } from "@/constants/model";
import { durationOf } from "@/services/logging/entries";
import {
  type EntryForm,
  editableFields,
  type FormRules,
  formOf,
  openedSpan,
  readInputs,
  type TimePart,
} from "@/services/logging/form";
import { type InputValue, toInput } from "@/services/logging/inputs";
import {
  lengthAfter,
  lengthBefore,
  pausedSeconds,
  pausesWithin,
  shiftPauses,
} from "@/services/logging/pauses";
import {
  DAY,
  isSameMinute,
  type Moment,
  SECOND,
  sameZoneAt,
  wallClock,
  withWallClock,
} from "@/utils/time";

/** The field that an end time sets. An entry with several durations has no end to type. */
export function spanField(rules: FormRules, form: EntryForm): Field | undefined {
  const editable = editableFields(rules, readInputs(rules, form.inputs).values);
  const [only, another] = editable.filter(({ type }) => type === "duration");
  return another ? undefined : only;
}

const typedSeconds = (rules: FormRules, form: EntryForm) =>
  durationOf(rules.fields, readInputs(rules, form.inputs).values);

const daysBetween = (from: number, to: number) => Math.round((to - from) / DAY);

/** The same clock time on another date. */
function shiftByDays({ opened }: FormRules, instant: number, days: number): number {
  const moment = sameZoneAt(opened, instant);
  return withWallClock(moment, wallClock(moment) + days * DAY).occurredAt;
}

/**
 * If the user has not picked the end's date, the end stays where it is, unless the start moves to
 * another day.
 */
function endFor(rules: FormRules, { chosen }: EntryForm, start: number): number | null {
  const end = chosen.end ?? openedSpan(rules).end;
  if (end === null || chosen.isEndDateSet) return end;
  const days = daysBetween(rules.opened.occurredAt, start);
  const moved = shiftByDays(rules, end, days);
  // A start that is 13 hours earlier, say, makes the entry longer and does not move it.
  return days === -1 && moved < start ? end : moved;
}

/**
 * Which of start, end and duration is computed from the other two: the one that the user set
 * longest ago, or not at all.
 */
function derivedPart(rules: FormRules, form: EntryForm, field?: Field): TimePart {
  const given = form.chosen.order.filter((part) => field || part !== "end").slice(-2);
  const hasEnd = (form.chosen.end ?? openedSpan(rules).end) !== null;
  if (field && hasEnd && !given.includes("duration")) return "duration";
  if (given.includes("end")) return "start";
  // A new entry's duration ends now.
  return rules.isNew && !given.includes("start") ? "start" : "end";
}

/** The opened entry's pauses, counted from `zero`, as if it had begun at `began`. */
const pausesFrom = (rules: FormRules, form: EntryForm, began: number, zero: number) =>
  form.chosen.countsPauses ? [] : shiftPauses(openedSpan(rules).pauses, (began - zero) / SECOND);

function deriveDuration(rules: FormRules, form: EntryForm, start: Moment, field: Field): EntryForm {
  const { opened, mark } = rules;
  const openedEnd = openedSpan(rules).end;
  const end = endFor(rules, form, start.occurredAt) ?? start.occurredAt;
  const days = daysBetween(opened.occurredAt, start.occurredAt);
  const isMovedWhole = days === daysBetween(openedEnd ?? end, end);
  const began = shiftByDays(rules, opened.occurredAt, isMovedWhole ? days : 0);
  const length = (end - start.occurredAt) / SECOND;
  const pauses = pausesWithin(pausesFrom(rules, form, began, start.occurredAt), length);
  const isAsOpened =
    began === start.occurredAt &&
    end - began === Number(openedEnd) - opened.occurredAt &&
    !form.chosen.countsPauses;
  const timed = length < 0 ? undefined : Math.round(length - pausedSeconds(pauses));
  const input = toInput(field, isAsOpened ? opened.values[field.id] : timed, mark);
  const inputs = dequal(input, form.inputs[field.id])
    ? form.inputs
    : { ...form.inputs, [field.id]: input };
  return { ...form, moment: start, end, pauses, inputs };
}

function deriveEnd(rules: FormRules, form: EntryForm, start: Moment, field?: Field): EntryForm {
  const { fields, opened } = rules;
  const { occurredAt } = start;
  const timed = typedSeconds(rules, form);
  // With an End to set, the pauses keep their clock times. Without one, they move with the start.
  const days = daysBetween(opened.occurredAt, occurredAt);
  const began = field ? shiftByDays(rules, opened.occurredAt, days) : occurredAt;
  const pauses = pausesFrom(rules, form, began, occurredAt);
  const openedEnd = openedSpan(rules).end;
  const isAsOpened =
    began === occurredAt &&
    timed === durationOf(fields, opened.values) &&
    !form.chosen.countsPauses;
  const lengthMs = isAsOpened
    ? openedEnd && openedEnd - opened.occurredAt
    : timed && Math.round(lengthAfter(pauses, timed) * SECOND);
  if (lengthMs === null) return { ...form, moment: start, end: null, pauses: [] };
  const within = pausesWithin(pauses, lengthMs / SECOND);
  return { ...form, moment: start, end: occurredAt + lengthMs, pauses: within };
}

function deriveStart(rules: FormRules, form: EntryForm, start: Moment, field?: Field): EntryForm {
  const { opened } = rules;
  const timed = typedSeconds(rules, form);
  if (timed === null) return { ...form, moment: start, end: null, pauses: [] };
  const openedEnd = openedSpan(rules).end ?? opened.occurredAt;
  const end = (field && form.chosen.end) ?? openedEnd;
  const began = shiftByDays(rules, opened.occurredAt, daysBetween(openedEnd, end));
  const occurredAt =
    end - Math.round(lengthBefore(pausesFrom(rules, form, began, end), timed) * SECOND);
  const pauses = pausesWithin(
    pausesFrom(rules, form, began, occurredAt),
    (end - occurredAt) / SECOND,
  );
  return { ...form, moment: sameZoneAt(opened, occurredAt), end, pauses };
}

function derive(rules: FormRules, form: EntryForm): EntryForm {
  const { occurredAt, utcOffset } = form.chosen.start ?? rules.opened;
  const start = { occurredAt, utcOffset };
  const field = spanField(rules, form);
  const part = derivedPart(rules, form, field);
  if (field && part === "duration") return deriveDuration(rules, form, start, field);
  return (part === "start" ? deriveStart : deriveEnd)(rules, form, start, field);
}

function choose(
  rules: FormRules,
  form: EntryForm,
  part: TimePart,
  choices: Partial<EntryForm["chosen"]>,
) {
  const order = [...form.chosen.order.filter((other) => other !== part), part];
  return derive(rules, { ...form, chosen: { ...form.chosen, ...choices, order } });
}

// Pickers show no seconds. If the user picks the original minute again, the original seconds are
// restored.
export function withStart(rules: FormRules, form: EntryForm, moment: Moment): EntryForm {
  const isBack = isSameMinute(moment.occurredAt, rules.opened.occurredAt);
  const { occurredAt, utcOffset } = isBack ? rules.opened : moment;
  return choose(rules, form, "start", { start: { occurredAt, utcOffset } });
}

/** With `isTimeOnly`, the user picked a clock time and said nothing of the date. */
export function withEnd(rules: FormRules, form: EntryForm, picked: number, isTimeOnly = false) {
  if (!spanField(rules, form)) return form;
  const openedEnd = openedSpan(rules).end;
  const isEndDateSet = form.chosen.isEndDateSet || !isTimeOnly || openedEnd === null;
  // Such an end is kept on the date that it opened with, from where `endFor` moves it.
  const shownDays = daysBetween(form.chosen.end ?? openedEnd ?? picked, form.end ?? picked);
  const end = isEndDateSet ? picked : shiftByDays(rules, picked, -shownDays);
  const isBack = openedEnd !== null && isSameMinute(end, openedEnd);
  return choose(rules, form, "end", { end: isBack ? openedEnd : end, isEndDateSet });
}

export const withPausesCounted = (rules: FormRules, form: EntryForm, countsPauses: boolean) =>
  derive(rules, { ...form, chosen: { ...form.chosen, countsPauses } });

export function withInputs(
  rules: FormRules,
  form: EntryForm,
  inputs: Record<string, InputValue>,
): EntryForm {
  const typed = { ...form, inputs: { ...form.inputs, ...inputs } };
  const types = rules.fields.filter(({ id }) => id in inputs).map(({ type }) => type);
  if (types.includes("duration")) {
    const end = form.chosen.end && endFor(rules, form, form.moment.occurredAt);
    return choose(rules, typed, "duration", { end, isEndDateSet: true });
  }
  // Another kind may have other durations.
  return types.includes("select") ? derive(rules, typed) : typed;
}

/** A draft, with any field that is newer than it. One from the first release has no `chosen`. */
export function resumedForm(rules: FormRules, draft: EntryForm): EntryForm {
  const fresh = formOf(rules);
  const form = { ...fresh, ...draft, inputs: { ...fresh.inputs, ...draft.inputs } };
  if (draft.chosen) return form;
  return withStart(rules, choose(rules, form, "duration", {}), draft.moment);
}

/** As if the values had been typed. */
export function withValues(rules: FormRules, form: EntryForm, values: Partial<Values>): EntryForm {
  const inputs = rules.fields
    .filter(({ id }) => id in values)
    .map((field) => [field.id, toInput(field, values[field.id], rules.mark)]);
  return withInputs(rules, form, Object.fromEntries(inputs));
}
