import { dequal } from "dequal";
import type { Field, Pause, Values } from "@/constants/model";
import type { Problem } from "@/services/errors";
import { durationOf, type PhotoDraft } from "@/services/logging/entries";
import { fromInput, type InputValue, toInput } from "@/services/logging/inputs";
import { pausesOf } from "@/services/logging/pauses";
import { entryProblems } from "@/services/logging/validate";
import { defaultOf } from "@/services/trackers/defaults";
import { isEmptyValue, shownFields } from "@/services/trackers/fields";
import type { DecimalMark } from "@/utils/numbers";
import { type Moment, momentAt, SECOND } from "@/utils/time";

/** An entry as the editor opens it and as it saves it. */
export interface EditedEntry extends Moment {
  id: string;
  endedAt: number | null;
  pauses?: Pause[] | null;
  values: Values;
  note: string;
  photos: PhotoDraft[];
}

export type TimePart = "start" | "end" | "duration";

/** What the user said about the time. `span.ts` works the rest out from this alone. */
interface TimeChoices {
  /** The parts that were set, the latest last. */
  order: TimePart[];
  start: Moment | null;
  end: number | null;
  /**
   * Whether the user picked the end's date. Until then, the end follows when the start moves to
   * another date.
   */
  isEndDateSet: boolean;
  countsPauses: boolean;
}

/** What the editor's inputs hold. */
export interface EntryForm {
  inputs: Record<string, InputValue>;
  moment: Moment;
  end: number | null;
  pauses: Pause[];
  chosen: TimeChoices;
  note: string;
  photos: PhotoDraft[];
}

export interface FormRules {
  fields: readonly Field[];
  opened: EditedEntry;
  isNew: boolean;
  mark: DecimalMark;
}

/** The end and pauses that the entry came with. */
export function openedSpan({ fields, opened }: FormRules): Pick<EntryForm, "end" | "pauses"> {
  const timed = durationOf(fields, opened.values);
  if (timed === null) return { end: opened.endedAt, pauses: [] };
  const end = opened.endedAt ?? opened.occurredAt + timed * SECOND;
  return { end, pauses: pausesOf((end - opened.occurredAt) / SECOND, timed, opened.pauses) };
}

export function formOf(rules: FormRules): EntryForm {
  const { fields, opened, mark } = rules;
  const { occurredAt, utcOffset, values, note, photos } = opened;
  // A new entry's hidden fields hold their defaults, ready for a change of kind.
  const shown = shownFields(fields, values);
  const startOf = (field: Field) =>
    values[field.id] ?? (rules.isNew && !shown.includes(field) ? defaultOf(field) : undefined);
  const inputs = fields.map((field) => [field.id, toInput(field, startOf(field), mark)]);
  return {
    inputs: Object.fromEntries(inputs),
    moment: { occurredAt, utcOffset },
    ...openedSpan(rules),
    chosen: { order: [], start: null, end: null, isEndDateSet: false, countsPauses: false },
    note,
    photos,
  };
}

/** The fields that the entry has a value in, though they were archived or moved to another kind. */
export function formerFields({ fields, opened }: FormRules): Field[] {
  const shown = shownFields(fields, opened.values);
  return fields.filter((field) => field.id in opened.values && !shown.includes(field));
}

export const editableFields = (rules: FormRules, values: Values): Field[] => [
  ...new Set([...shownFields(rules.fields, values), ...formerFields(rules)]),
];

/**
 * The values parsed from the inputs, without those typed under another kind. An untouched input
 * keeps its stored value exactly.
 */
export function readInputs(rules: FormRules, inputs: EntryForm["inputs"]) {
  const { fields, opened, mark } = rules;
  const values: Values = { ...opened.values };
  const unreadable: Problem[] = [];
  for (const field of fields) {
    const input = inputs[field.id];
    if (dequal(input ?? null, toInput(field, opened.values[field.id], mark))) continue;
    const { value, problem } = fromInput(field, input, mark);
    if (value === undefined || isEmptyValue(value)) delete values[field.id];
    else values[field.id] = value;
    if (problem) unreadable.push({ path: field.id, code: problem });
  }
  const editable = editableFields(rules, values);
  const hiddenIds = fields.filter((field) => !editable.includes(field)).map(({ id }) => id);
  for (const id of hiddenIds) delete values[id];
  return { values, unreadable: unreadable.filter(({ path }) => !hiddenIds.includes(path)) };
}

export function entryOf(rules: FormRules, form: EntryForm): EditedEntry {
  const { values } = readInputs(rules, form.inputs);
  return {
    id: rules.opened.id,
    ...form.moment,
    endedAt: form.end,
    pauses: form.pauses.length > 0 ? form.pauses : null,
    values,
    note: form.note,
    photos: form.photos,
  };
}

export const addedPhotos = (opened: EditedEntry, { photos }: EntryForm): PhotoDraft[] =>
  photos.filter(({ id }) => !opened.photos.some((photo) => photo.id === id));

/** For Log again: a new entry with the form's values, and the time, note and photos if they are new. */
export function repeatOf(rules: FormRules, form: EntryForm, id: string, now: number): EditedEntry {
  const edited = entryOf(rules, form);
  const shownIds = shownFields(rules.fields, edited.values).map((field) => field.id);
  const values = Object.fromEntries(
    Object.entries(edited.values).filter(([fieldId]) => shownIds.includes(fieldId)),
  );
  const isTimeSet = form.chosen.order.some((part) => part !== "duration");
  const endingNow = momentAt(now - (durationOf(rules.fields, values) ?? 0) * SECOND);
  return {
    ...edited,
    ...(!isTimeSet && { ...endingNow, endedAt: null, pauses: null }),
    id,
    values,
    note: form.note === rules.opened.note ? "" : form.note,
    photos: addedPhotos(rules.opened, form),
  };
}

export const endsBeforeStart = ({ end, moment }: EntryForm): boolean =>
  end !== null && end < moment.occurredAt;

const FORM_PATHS: Record<string, string> = { occurredAt: "moment", note: "note", photos: "photos" };

/** The write path's own rules, with each problem under its input's path. */
export function formProblems(rules: FormRules, form: EntryForm, now: number): Problem[] {
  const { unreadable } = readInputs(rules, form.inputs);
  const entry = { ...entryOf(rules, form), photoIds: form.photos.map(({ id }) => id) };
  const before = rules.isNew ? undefined : rules.opened;
  const broken = entryProblems(rules.fields, entry, now, before).filter(
    ({ path }) => !unreadable.some((problem) => problem.path === path),
  );
  const placed = [...unreadable, ...broken].map((problem) => ({
    ...problem,
    path: FORM_PATHS[problem.path] ?? `inputs.${problem.path}`,
  }));
  const isBackwards = form.chosen.order.length > 0 && endsBeforeStart(form);
  return isBackwards ? [...placed, { path: "end", code: "endBeforeStart" }] : placed;
}
