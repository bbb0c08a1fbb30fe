// A kind is an option of the tracker's kind field, with the fields that show for it.
import { LIMITS } from "@/constants/limits";
import { FIELD_DEFAULTS, type OptionLook } from "@/constants/model";
import type { Problem } from "@/services/errors";
import { distinctName } from "@/services/trackers/distinct";
import { type FieldDraft, fieldProblems } from "@/services/trackers/draft";
import { optionsOf } from "@/services/trackers/fieldForm";
import { removeField, setArchived } from "@/services/trackers/fieldList";
import { kindFieldOf, kindsOf, liveFields, optionLabel } from "@/services/trackers/fields";
import { lookOf } from "@/services/trackers/looks";

/** What the inputs of a kind's editor hold. `fields` are all of the tracker's. */
export interface KindForm extends OptionLook {
  label: string;
  color: string;
  fields: FieldDraft[];
}

export const fieldsOfKind = (fields: FieldDraft[], kind: string): FieldDraft[] =>
  liveFields(fields).filter((field) => kindsOf(fields, field)?.includes(kind));

/** Those that show for every kind, and those whose kinds are all gone. */
export function fieldsOfNoKind(fields: FieldDraft[]): FieldDraft[] {
  const kinds = kindFieldOf(fields)?.options ?? [];
  return liveFields(fields).filter(
    (field) => !kindsOf(fields, field)?.some((kind) => kinds.includes(kind)),
  );
}

function changeKindField(fields: FieldDraft[], change: (field: FieldDraft) => Partial<FieldDraft>) {
  const kindField = kindFieldOf(fields);
  return fields.map((field) => (field === kindField ? { ...field, ...change(field) } : field));
}

/** Rewrites the kinds for which each field shows. */
function changeTies(
  fields: FieldDraft[],
  change: (kinds: string[], field: FieldDraft) => string[],
) {
  const kindFieldId = kindFieldOf(fields)?.id;
  return fields.map((field) => {
    const tie = field.showWhen;
    if (!tie || tie.fieldId !== kindFieldId) return field;
    const options = change(tie.options, field);
    const optionalFor = change(tie.optionalFor, field).filter((kind) => options.includes(kind));
    return { ...field, showWhen: { ...tie, options, optionalFor } };
  });
}

/** Adds a kind with no name yet. A tracker's first kind brings the select that holds them. */
export function startKind(fields: FieldDraft[], selectLabel: string, newId: () => string) {
  const kind = newId();
  const taken = liveFields(fields).map(({ label }) => label);
  const label = distinctName(selectLabel, taken, LIMITS.fieldLabel);
  const withSelect: FieldDraft[] = kindFieldOf(fields)
    ? fields
    : [{ ...FIELD_DEFAULTS, id: newId(), label, type: "select", required: true }, ...fields];
  return {
    kind,
    fields: changeKindField(withSelect, ({ options, optionLabels }) => ({
      options: [...options, kind],
      optionLabels: { ...optionLabels, [kind]: "" },
    })),
  };
}

export function kindFormOf(fields: FieldDraft[], kind: string): KindForm {
  const kindField = kindFieldOf(fields) ?? FIELD_DEFAULTS;
  return { label: optionLabel(kindField, kind), ...lookOf(kindField, kind), fields };
}

/** The fields with the kind's name and look as in the form. An unchanged look is not stored. */
export const fieldsOfForm = ({ label, icon, color, fields }: KindForm, kind: string) =>
  changeKindField(fields, (field) => {
    const look = lookOf(field, kind);
    const isSame = look.icon === icon && look.color === color;
    return {
      optionLabels: { ...field.optionLabels, [kind]: label.trim() },
      optionLooks: isSame
        ? field.optionLooks
        : { ...field.optionLooks, [kind]: icon ? { icon, color } : { color } },
    };
  });

export function kindFormProblems(form: KindForm, kind: string): Problem[] {
  const kindField = kindFieldOf(fieldsOfForm(form, kind));
  if (!kindField) return [];
  // Checked as the last option, since the error for a duplicate label goes to the later one.
  const options = [...kindField.options.filter((other) => other !== kind), kind];
  const field = { ...kindField, options };
  return fieldProblems(field, [field])
    .filter(({ path }) => path === "options" || path === `options.${options.length - 1}`)
    .map((problem) => ({ ...problem, path: "label" }));
}

/** Gives a kind from `startKind` the stored value that any option typed with its label gets. */
export function assignKindValue(fields: FieldDraft[], kind: string): FieldDraft[] {
  const kindField = kindFieldOf(fields);
  if (!kindField) return fields;
  const { [kind]: label = "", ...optionLabels } = kindField.optionLabels;
  const { [kind]: look, ...looks } = kindField.optionLooks ?? {};
  const others = kindField.options.filter((other) => other !== kind);
  const settled = optionsOf({ ...kindField, options: others, optionLabels }, [
    ...others.map((value) => ({ value, label: optionLabel(kindField, value) })),
    { value: null, label },
  ]);
  const value = settled.options.at(-1) ?? kind;
  const retied = changeTies(fields, (kinds) => [
    ...new Set(kinds.map((one) => (one === kind ? value : one))),
  ]);
  const optionLooks = look ? { ...looks, [value]: look } : kindField.optionLooks;
  return changeKindField(retied, () => ({ ...settled, optionLooks }));
}

/** The fields that other kinds have, which this one can use too. */
export function shareableFields(fields: FieldDraft[], kind: string): FieldDraft[] {
  const kindField = kindFieldOf(fields);
  const isOther = (one: string) => one !== kind && kindField?.options.includes(one);
  return liveFields(fields).filter(
    ({ showWhen }) => showWhen?.fieldId === kindField?.id && showWhen?.options.some(isOther),
  );
}

/** Of the `shareableFields`, the kind uses those of `ids` and no others. */
export function shareFields(fields: FieldDraft[], kind: string, ids: string[]): FieldDraft[] {
  const shareable = shareableFields(fields, kind);
  return fields.map((field) => {
    const tie = field.showWhen;
    const isUsed = ids.includes(field.id);
    if (!tie || !shareable.includes(field) || tie.options.includes(kind) === isUsed) return field;
    const without = (kinds: string[]) => kinds.filter((one) => one !== kind);
    const options = isUsed ? [...tie.options, kind] : without(tie.options);
    return { ...field, showWhen: { ...tie, options, optionalFor: without(tie.optionalFor) } };
  });
}

/** Its entries stay. The fields that only it had are archived, or dropped if they were never saved. */
export function removeKind(fields: FieldDraft[], kind: string, savedIds: string[]): FieldDraft[] {
  const rest = changeKindField(fields, ({ options }) => ({
    options: options.filter((other) => other !== kind),
  }));
  return fieldsOfNoKind(rest)
    .filter((field) => kindsOf(rest, field)?.includes(kind))
    .reduce(
      (left, { id }) =>
        savedIds.includes(id) ? setArchived(left, id, true) : removeField(left, id),
      rest,
    );
}
