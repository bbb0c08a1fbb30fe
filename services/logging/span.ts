// Start, end and duration are one fact in the editor: setting one moves another.
import type { Field, Values } from "@/constants/model";
import { durationOf } from "@/services/logging/entries";
import { type EntryForm, type FormRules, readInputs } from "@/services/logging/form";
import { type InputValue, toInput } from "@/services/logging/inputs";
import { durationFields } from "@/services/trackers/fields";
import { DAY, type Moment, momentAt, SECOND, wallClock } from "@/utils/time";

/** The time that a timer spent paused, which an edit keeps. */
function pausedMs({ fields, opened }: FormRules): number {
  const seconds = durationOf(fields, opened.values);
  if (opened.endedAt === null || seconds === null) return 0;
  return Math.max(0, opened.endedAt - opened.occurredAt - seconds * SECOND);
}

/** The field that an end time sets: only a kind with one duration has an end to type. */
export function spanField(rules: FormRules, form: EntryForm): Field | undefined {
  const [only, another] = durationFields(rules.fields, readInputs(rules, form.inputs).values);
  return another ? undefined : only;
}

const typedSeconds = (rules: FormRules, form: EntryForm) =>
  durationOf(rules.fields, readInputs(rules, form.inputs).values);

export function endOfForm(rules: FormRules, form: EntryForm): number | null {
  const seconds = typedSeconds(rules, form);
  if (form.end !== null || seconds === null) return form.end;
  return form.moment.occurredAt + seconds * SECOND + pausedMs(rules);
}

export function withEnd(rules: FormRules, form: EntryForm, end: number): EntryForm {
  const field = spanField(rules, form);
  if (!field) return form;
  const seconds = Math.round((end - form.moment.occurredAt - pausedMs(rules)) / SECOND);
  const input = toInput(field, Math.max(0, seconds), rules.mark);
  return { ...form, end, inputs: { ...form.inputs, [field.id]: input } };
}

/** A set end stays where it is, unless a stored entry is moved whole to another date. */
export function withStart(rules: FormRules, form: EntryForm, moment: Moment): EntryForm {
  const moved = { ...form, moment, isStartSet: true };
  if (form.end === null) return moved;
  const isDateChange = (wallClock(moment) - wallClock(form.moment)) % DAY === 0;
  const isWholeMove = isDateChange && form.end === rules.opened.endedAt;
  if (isWholeMove || !spanField(rules, form)) return { ...moved, end: null };
  return withEnd(rules, moved, form.end);
}

export function withInputs(
  rules: FormRules,
  form: EntryForm,
  inputs: Record<string, InputValue>,
): EntryForm {
  const typed = { ...form, inputs: { ...form.inputs, ...inputs } };
  const seconds = typedSeconds(rules, typed);
  if (seconds === typedSeconds(rules, form)) return typed;
  if (form.isStartSet) return { ...typed, end: null };
  const end = form.end ?? rules.opened.occurredAt;
  return { ...typed, moment: momentAt(end - (seconds ?? 0) * SECOND) };
}

/** As if the values had been typed. */
export function withValues(rules: FormRules, form: EntryForm, values: Values): EntryForm {
  const inputs = rules.fields
    .filter(({ id }) => id in values)
    .map((field) => [field.id, toInput(field, values[field.id], rules.mark)]);
  return withInputs(rules, form, Object.fromEntries(inputs));
}
