// Adds to a tracker from the first release the fields and options that its template has gained
// since.
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, utf8ToBytes } from "@noble/hashes/utils.js";
import { KIND_FIELD_KEY, type Tracker } from "@/constants/model";
import type { Region } from "@/constants/units";
import type { Context } from "@/services/context";
import { refuseIfAny } from "@/services/errors";
import type { TemplateField } from "@/services/templates/fields";
import { firstReleaseFields, templateOf } from "@/services/templates/registry";
import { trackerToManage } from "@/services/trackers/access";
import { type FieldDraft, fieldListProblems } from "@/services/trackers/draft";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";
import { storedWords } from "@/services/trackers/language";
import { rebaseFields } from "@/services/trackers/rebase";
import { saveFields } from "@/services/trackers/saveFields";
import { draftFields, regionalUnit } from "@/services/trackers/templates";
import { uuidFromHex, withStem } from "@/utils/ids";
import { foldText } from "@/utils/text";

type Upgradable = Pick<Tracker, "templateKey" | "createdAt"> & { fields: FieldDraft[] };

export interface Upgrade {
  /** All of the tracker's fields afterwards. */
  fields: FieldDraft[];
  /** The labels of the kinds and fields that it adds. */
  added: string[];
}

/** Every device works out the same id, so two that upgrade offline make one field. */
const derivedId = (...parts: (string | number)[]) =>
  uuidFromHex(bytesToHex(sha256(utf8ToBytes(parts.join("/")))));

/** Leaves out a new option that the user has already added in their own way. */
function withoutDuplicateOptions(field: FieldDraft, own: FieldDraft | undefined): FieldDraft {
  if (!own) return field;
  const labels = own.options.map((value) => foldText(optionLabel(own, value)));
  const options = field.options.filter(
    (value) => own.options.includes(value) || !labels.includes(foldText(optionLabel(field, value))),
  );
  return { ...field, options };
}

/** Null if there is nothing to add, or if the tracker has had it before. */
export function upgradeOf(tracker: Upgradable, region: Region): Upgrade | null {
  const own = tracker.fields;
  const [template, first] = [templateOf(tracker), firstReleaseFields(tracker.templateKey)];
  const kindField = fieldByKey(own, KIND_FIELD_KEY);
  if (!template || !first || !kindField) return null;
  const isNew = (key: string | null) => key !== null && !first.some((field) => field.key === key);
  if (own.some(({ key }) => isNew(key))) return null;

  const ownField = (key: string) => fieldByKey(own, key) ?? own.find((field) => field.key === key);
  const unitOf = (field: TemplateField) => {
    const alike = field.measures && first.find(({ measures }) => measures === field.measures);
    return (alike && ownField(alike.key)?.unit) ?? regionalUnit(field, region);
  };
  const stem = derivedId(kindField.id, tracker.createdAt);
  const idOf = (key: string) =>
    ownField(key)?.id ?? withStem(stem, derivedId(kindField.id, tracker.createdAt, key));
  const source = { words: storedWords(own), unitOf, idOf };
  // What the user changed since the first release's template is applied to the current one.
  const merged = rebaseFields(
    draftFields(first, source),
    own,
    draftFields(template.fields, source),
  );

  const before = (field: FieldDraft) => own.find(({ id }) => id === field.id);
  const distinct = merged.map((field) => withoutDuplicateOptions(field, before(field)));
  const kinds = fieldByKey(distinct, KIND_FIELD_KEY) ?? kindField;
  const labels = own.filter(({ archived }) => !archived).map(({ label }) => foldText(label));
  const isWanted = ({ label, showWhen }: FieldDraft) =>
    !labels.includes(foldText(label)) &&
    (!showWhen || showWhen.options.some((kind) => kinds.options.includes(kind)));
  const fields = distinct.filter((field) => before(field) || isWanted(field));

  const added = new Set([
    ...kinds.options
      .filter((kind) => !kindField.options.includes(kind))
      .map((kind) => optionLabel(kinds, kind)),
    ...fields.filter((field) => !before(field)).map(({ label }) => label),
  ]);
  return added.size > 0 ? { fields, added: [...added] } : null;
}

/** Doing it twice changes nothing. */
export const upgradeTracker = (ctx: Context, id: string, region: Region): Promise<void> =>
  ctx.db.write(async (tx) => {
    const tracker = await trackerToManage(tx, id);
    const upgrade = upgradeOf(tracker, region);
    if (!upgrade) return;
    refuseIfAny(fieldListProblems(upgrade.fields));
    await saveFields(tx, id, tracker.fields, upgrade.fields);
  });
