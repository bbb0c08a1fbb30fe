import { dequal } from "dequal";
import type { Transaction } from "@/db/database";
import { hasEntries } from "@/db/entries";
import { stamp } from "@/db/records";
import { putRows } from "@/db/rows";
import { type FieldRow, fields } from "@/db/schema/records";
import { type Problem, refuseIfAny } from "@/services/errors";
import type { FieldDraft } from "@/services/trackers/draft";
import { hasOptions } from "@/services/trackers/fields";
import { refreshKindIndex } from "@/services/trackers/kindIndex";
import { dimensionOf } from "@/services/trackers/units";

/** Whether values stored under `before` would read as something else under `after`. */
export const changesMeaning = (before: FieldDraft, after: FieldDraft): boolean =>
  before.type !== after.type || dimensionOf(before.unit) !== dimensionOf(tidy(after).unit);

/** Drops settings left over from another type. */
function tidy(field: FieldDraft): FieldDraft {
  const isBounded = field.type === "number" || field.type === "rating";
  const labels = Object.entries(field.optionLabels).map(([value, label]) => [value, label.trim()]);
  return {
    id: field.id,
    key: field.key,
    label: field.label.trim(),
    type: field.type,
    unit: (field.type === "number" && field.unit?.trim()) || null,
    options: hasOptions(field) ? field.options : [],
    optionLabels: hasOptions(field) ? Object.fromEntries(labels) : {},
    min: isBounded ? field.min : null,
    max: isBounded ? field.max : null,
    required: field.required,
    showWhen: field.showWhen,
    aggregate: field.aggregate,
    faces: field.type === "rating" && field.faces,
    money: field.type === "number" ? field.money : null,
    archived: field.archived,
  };
}

const isUnchanged = (before: FieldRow, after: FieldDraft, sortIndex: number) =>
  before.sortIndex === sortIndex && dequal(tidy(before), after);

/** Makes a tracker's fields match the drafts, without changing what any stored value means. */
export async function saveFields(
  tx: Transaction,
  trackerId: string,
  stored: FieldRow[],
  drafts: FieldDraft[],
): Promise<void> {
  const problems: Problem[] = [];
  const dropped = new Map(stored.map((field) => [field.id, field]));
  const rows: FieldRow[] = [];

  for (const [sortIndex, draft] of drafts.entries()) {
    const before = dropped.get(draft.id);
    const after = tidy(draft);
    if (before && changesMeaning(before, after)) {
      const isRetyped = before.type !== after.type;
      if (await hasEntries(tx, trackerId, isRetyped ? undefined : before.id)) {
        const [part, code] = isRetyped
          ? (["type", "typeLocked"] as const)
          : (["unit", "unitLocked"] as const);
        problems.push({ path: `fields.${sortIndex}.${part}`, code });
      }
      // A new id, since another device may hold entries of the old kind.
      rows.push({ ...after, id: tx.newId(), key: null, trackerId, sortIndex, ...stamp(tx) });
      continue;
    }
    dropped.delete(draft.id);
    after.optionLabels = { ...before?.optionLabels, ...after.optionLabels };
    if (before && isUnchanged(before, after, sortIndex)) continue;
    rows.push({ ...after, trackerId, sortIndex, ...stamp(tx, before) });
  }
  refuseIfAny(problems);

  for (const field of dropped.values()) {
    if (field.archived) continue;
    // Once a field has been sent, another device may hold values for it that are not here yet.
    const mayHoldValues = field.syncedVersion > 0 || (await hasEntries(tx, trackerId, field.id));
    rows.push({ ...field, ...stamp(tx, field), archived: mayHoldValues, deleted: !mayHoldValues });
  }
  await putRows(tx, fields, rows);
  await refreshKindIndex(tx, trackerId);
}
