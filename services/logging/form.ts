import { dequal } from "dequal";
import type { Field, Values } from "@/constants/model";
import type { Problem } from "@/services/errors";
import { applicableValues, type PhotoDraft } from "@/services/logging/entries";
import { fromInput, type InputValue, toInput } from "@/services/logging/inputs";
import { entryProblems } from "@/services/logging/validate";
import { durationFields, isEmptyValue, shownFields } from "@/services/trackers/fields";
import type { DecimalMark } from "@/utils/numbers";
import type { Moment } from "@/utils/time";

/** An entry as the editor opens it and as it saves it. */
export interface EditedEntry extends Moment {
  id: string;
  endedAt: number | null;
  values: Values;
  note: string;
  photos: PhotoDraft[];
}

/** What the editor's inputs hold. */
export interface EntryForm {
  inputs: Record<string, InputValue>;
  moment: Moment;
  /** False until the user sets a new entry's time; until then a typed duration ends now. */
  isStartSet: boolean;
  /** The end that the user set or the entry came with. Null lets it follow the duration. */
  end: number | null;
  note: string;
  photos: PhotoDraft[];
}

export interface FormRules {
  fields: readonly Field[];
  opened: EditedEntry;
  isNew: boolean;
  mark: DecimalMark;
}

export function formOf({ fields, opened, isNew, mark }: FormRules): EntryForm {
  const { occurredAt, utcOffset, values, note, photos } = opened;
  const inputs = fields.map((field) => [field.id, toInput(field, values[field.id], mark)]);
  return {
    inputs: Object.fromEntries(inputs),
    moment: { occurredAt, utcOffset },
    isStartSet: !isNew,
    end: opened.endedAt,
    note,
    photos,
  };
}

/** The values that the inputs spell. One that was not touched keeps its stored value exactly. */
export function readInputs({ fields, opened, mark }: FormRules, inputs: EntryForm["inputs"]) {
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
  const shown = shownFields(fields, values);
  // A value that the entry came with stays, even if its field has since moved to another kind.
  const applied = applicableValues(fields, opened.values);
  const wasHidden = Object.entries(opened.values).filter(
    ([id]) => !(id in applied) && !shown.some((f) => f.id === id),
  );
  return {
    values: { ...Object.fromEntries(wasHidden), ...applicableValues(fields, values) },
    unreadable: unreadable.filter(({ path }) => shown.some(({ id }) => id === path)),
  };
}

export const entryOf = (rules: FormRules, form: EntryForm): EditedEntry => ({
  id: rules.opened.id,
  ...form.moment,
  // The write path works the end out from the start and the durations.
  endedAt: null,
  values: readInputs(rules, form.inputs).values,
  note: form.note,
  photos: form.photos,
});

const FORM_PATHS: Record<string, string> = { occurredAt: "moment", note: "note", photos: "photos" };

/** The write path's own rules, with each problem under its input's path. */
export function formProblems(rules: FormRules, form: EntryForm, now: number): Problem[] {
  const { unreadable } = readInputs(rules, form.inputs);
  const entry = { ...entryOf(rules, form), photoIds: form.photos.map(({ id }) => id) };
  const broken = entryProblems(rules.fields, entry, now).filter(
    ({ path }) => !unreadable.some((problem) => problem.path === path),
  );
  const isBackwards =
    form.end !== null &&
    form.end < entry.occurredAt &&
    durationFields(rules.fields, entry.values).length === 1;
  const end: Problem[] = isBackwards ? [{ path: "end", code: "endBeforeStart" }] : [];
  const placed = [...unreadable, ...broken].map((problem) => ({
    ...problem,
    path: FORM_PATHS[problem.path] ?? `inputs.${problem.path}`,
  }));
  return [...placed, ...end];
}
