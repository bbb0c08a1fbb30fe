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
import {
  fieldHasValues,
  isUnitCorrected,
  lockedSetting,
  moveNumbers,
  storesAlike,
} from "@/services/trackers/meaning";
import { moveReferences } from "@/services/trackers/references";
import { dimensionOf } from "@/services/trackers/units";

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
    optionLooks: hasOptions(field) ? field.optionLooks : null,
    defaultValue: field.defaultValue,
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

const LOCKS = {
  type: { input: "type", code: "typeLocked" },
  unit: { input: "unit", code: "unitLocked" },
  range: { input: "max", code: "rangeLocked" },
} as const;

/**
 * A field's type cannot change once the tracker has any entry. Its other settings lock only once
 * the field itself has values.
 */
const isLocked = (tx: Transaction, { trackerId, id }: FieldRow, isType: boolean) =>
  isType ? hasEntries(tx, trackerId) : fieldHasValues(tx, trackerId, id);

/** A template's figures know a field by its key, and count on what it measures. */
function keyAfter(before: FieldDraft, after: FieldDraft): string | null {
  const dimension = dimensionOf(before.unit);
  const measuresAlike = dimension === null || dimension === dimensionOf(after.unit);
  return before.type === after.type && measuresAlike ? after.key : null;
}

/** Numbers that went to a new field, since their unit was corrected. */
export interface Move {
  from: FieldDraft;
  to: FieldDraft;
}

/** Makes a tracker's fields match the drafts, without changing what any stored value means. */
export async function saveFields(
  tx: Transaction,
  trackerId: string,
  stored: FieldRow[],
  drafts: FieldDraft[],
): Promise<Move[]> {
  const problems: Problem[] = [];
  const dropped = new Map(stored.map((field) => [field.id, field]));
  const rows: FieldRow[] = [];
  const moves: Move[] = [];
  const corrected: Move[] = [];
  // Once a field has been sent, another device may hold values for it that are not here yet.
  const mayHoldValues = async (field: FieldRow) =>
    field.syncedVersion > 0 || fieldHasValues(tx, trackerId, field.id);

  for (const [sortIndex, draft] of drafts.entries()) {
    const before = dropped.get(draft.id);
    const after = tidy(draft);
    if (before) {
      const asked = { ...after, correctsUnit: draft.correctsUnit };
      const locked = lockedSetting(before, asked);
      const isRewritten = isUnitCorrected(before, asked) && !storesAlike(before, after);
      if (locked && (await isLocked(tx, before, locked === "type"))) {
        const { input, code } = LOCKS[locked];
        problems.push({ path: `fields.${sortIndex}.${input}`, code });
      }
      after.key = keyAfter(before, after);
      if (locked === "type" || ((locked || isRewritten) && (await mayHoldValues(before)))) {
        const successor = { ...after, id: tx.newId(), trackerId, sortIndex, ...stamp(tx) };
        rows.push(successor);
        if (isRewritten) moves.push({ from: before, to: successor });
        continue;
      }
      if (isRewritten) corrected.push({ from: before, to: after });
    }
    dropped.delete(draft.id);
    after.optionLabels = { ...before?.optionLabels, ...after.optionLabels };
    if (before && isUnchanged(before, after, sortIndex)) continue;
    rows.push({ ...after, trackerId, sortIndex, ...stamp(tx, before) });
  }
  refuseIfAny(problems);

  for (const field of dropped.values()) {
    if (field.archived) continue;
    const isKept = await mayHoldValues(field);
    rows.push({ ...field, ...stamp(tx, field), archived: isKept, deleted: !isKept });
  }
  await putRows(tx, fields, rows);
  for (const { from, to } of moves) await moveNumbers(tx, trackerId, from, to);
  for (const { from, to } of [...moves, ...corrected])
    await moveReferences(tx, trackerId, from, to);
  await refreshKindIndex(tx, trackerId);
  return moves;
}
