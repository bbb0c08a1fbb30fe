// Changes to a draft's list of fields. None is saved until the whole draft is.
import type { FieldDraft } from "@/services/trackers/draft";

/** Fields that showed only for some options of field `id` show always. */
const untie = (fields: FieldDraft[], id: string) =>
  fields.map((field) => (field.showWhen?.fieldId === id ? { ...field, showWhen: null } : field));

/** Adds the field, or replaces the one with its id. */
export function putField(fields: FieldDraft[], field: FieldDraft, newId: () => string) {
  const before = fields.find(({ id }) => id === field.id);
  if (!before) return [...fields, field];
  if (before.type === field.type) return fields.map((kept) => (kept === before ? field : kept));
  // Changing the type creates a new field. It gets its id here, so that other fields' `showWhen`
  // can refer to it.
  const retyped = { ...field, id: newId(), key: null };
  return untie(
    fields.map((kept) => (kept === before ? retyped : kept)),
    before.id,
  );
}

/** Archives the field of this id, and puts `field` in its place as a new one. */
export const replaceField = (fields: FieldDraft[], field: FieldDraft, newId: () => string) =>
  fields.flatMap((kept) =>
    kept.id === field.id
      ? [
          { ...field, id: newId(), key: null },
          { ...kept, archived: true },
        ]
      : [kept],
  );

/**
 * Other fields keep their `showWhen` on an archived field, so that it works again when the field is
 * restored.
 */
export const setArchived = (fields: FieldDraft[], id: string, archived: boolean) =>
  fields.map((field) => (field.id === id ? { ...field, archived } : field));

export const removeField = (fields: FieldDraft[], id: string) =>
  untie(
    fields.filter((field) => field.id !== id),
    id,
  );

/** The fields in `ordered` swap places among themselves. The others keep theirs. */
export function reorderFields(fields: FieldDraft[], ordered: FieldDraft[]): FieldDraft[] {
  const queue = [...ordered];
  const isMoved = (field: FieldDraft) => ordered.some(({ id }) => id === field.id);
  return fields.map((field) => (isMoved(field) ? (queue.shift() ?? field) : field));
}
