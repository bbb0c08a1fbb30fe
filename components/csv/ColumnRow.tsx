import { useState } from "react";
import { useTranslation } from "react-i18next";
import { FIELD_ICONS } from "@/components/builder/fieldIcons";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { LIMITS } from "@/constants/limits";
import { FIELD_TYPES } from "@/constants/model";
import { useCsvWords } from "@/hooks/useCsvImport";
import { asType } from "@/services/csv/newFields";
import {
  COLUMN_ROLES,
  isNewField,
  kindFieldIn,
  newFieldOf,
  type Plan,
  withField,
  withKindUse,
  withUse,
} from "@/services/csv/plan";
import type { Column } from "@/services/csv/sheet";
import { optionLabel, shownFields } from "@/services/trackers/fields";

interface Props {
  column: Column;
  plan: Plan;
  /** What is wrong with the new field that it makes. */
  error?: string;
  onChange(plan: Plan): void;
}

const EXAMPLES = 3;
const ALL_KINDS = "";
/** The roles that are the same for every kind. */
const FILE_WIDE = ["occurredAt", "time", "subject"];
const AGGREGATES = ["total", "reading"] as const;
const ROLE_ICONS: Record<string, string> = {
  occurredAt: "calendar-outline",
  time: "clock-outline",
  subject: "account-outline",
  note: "note-text-outline",
  ignore: "cancel",
};

/** One column of the file, and what it becomes. */
export function ColumnRow({ column, plan, error, onChange }: Props) {
  const t = useCsvWords();
  const builder = useTranslation("builder").t;
  const [kind, setKind] = useState(ALL_KINDS);
  const { sheet } = plan;
  const { fields } = plan.target;
  const use = plan.uses[column.index] ?? "ignore";
  const own = newFieldOf(plan, column.index);
  const options = [
    ...COLUMN_ROLES.map((role) => ({ value: role, label: t(`role.${role}`) })),
    ...(own ? [{ value: own.id, label: t("columns.newField") }] : []),
    ...fields
      .filter(({ id }) => !isNewField(plan, id))
      .map(({ id, label, archived }) => ({
        value: id,
        label: archived ? t("columns.archived", { label }) : label,
      })),
  ];
  // Once another column gives each row's kind, this column can have a different use for each kind.
  const kindField = kindFieldIn(fields);
  const differsByKind =
    kindField &&
    use !== kindField.id &&
    plan.uses.includes(kindField.id) &&
    !FILE_WIDE.includes(use);
  const kinds = differsByKind
    ? kindField.options.map((value) => ({ value, label: optionLabel(kindField, value) }))
    : [];
  const kindUse = (value: string) => plan.kindUses[value]?.[column.index];
  const differing = kinds.filter(({ value }) => kindUse(value)).map(({ label }) => label);
  const usesOfKind = differsByKind &&
    kind !== ALL_KINDS && [
      "note",
      "ignore",
      ...shownFields(fields, { [kindField.id]: kind }).flatMap(({ id }) =>
        id === kindField.id || isNewField(plan, id) ? [] : id,
      ),
    ];
  const newField = own?.id === use ? own : undefined;
  const field = fields.find(({ id }) => id === use);
  const chosen = options.find(({ value }) => value === use)?.label;
  const fieldDetail = newField
    ? t("columns.newFieldOfType", { type: builder(`types.${newField.type}`) })
    : t("columns.intoField", { label: chosen });
  const detail = field ? fieldDetail : chosen;
  const cells = [...column.cells.keys()].slice(0, EXAMPLES).join(" · ");

  return (
    <ExpandingRow
      icon={field ? FIELD_ICONS[field.type] : ROLE_ICONS[use]}
      label={column.header}
      detail={
        differing.length > 0
          ? t("columns.byKind", { use: detail, kinds: differing.join(", ") })
          : detail
      }
      forceOpen={!!error}
    >
      {cells ? (
        <Text variant="small" tone="muted" numberOfLines={3}>
          {t("columns.examples", { cells })}
        </Text>
      ) : null}
      {differsByKind && (
        <ChipGrid
          label={t("columns.appliesTo")}
          options={[{ value: ALL_KINDS, label: t("columns.allKinds") }, ...kinds]}
          value={kind}
          onChange={setKind}
        />
      )}
      {usesOfKind ? (
        <ChipGrid
          label={t("columns.use", { column: column.header })}
          options={[
            { value: ALL_KINDS, label: t("columns.asOthers") },
            ...options.filter(({ value }) => usesOfKind.includes(value)),
          ]}
          value={kindUse(kind) ?? ALL_KINDS}
          onChange={(chosen) => onChange(withKindUse(plan, kind, column.index, chosen || null))}
        />
      ) : (
        <ChipGrid
          label={t("columns.use", { column: column.header })}
          options={options}
          value={use}
          onChange={(chosen) => onChange(withUse(plan, column.index, chosen))}
        />
      )}
      {newField && (
        <>
          <TextField
            label={t("columns.label")}
            value={newField.label}
            error={error}
            onChangeText={(label) => onChange(withField(plan, { ...newField, label }))}
          />
          <ChipGrid
            label={t("columns.type")}
            options={FIELD_TYPES.map((type) => ({ value: type, label: builder(`types.${type}`) }))}
            value={newField.type}
            onChange={(type) => onChange(withField(plan, asType(sheet, column, newField, type)))}
          />
          {newField.type === "number" && (
            <TextField
              label={t("columns.unit")}
              value={newField.unit ?? ""}
              autoCapitalize="none"
              maxLength={LIMITS.unit}
              onChangeText={(unit) =>
                onChange(withField(plan, { ...newField, unit: unit || null }))
              }
            />
          )}
          {newField.type === "number" && (
            <ChipGrid
              label={builder("number.aggregate")}
              hint={builder(`number.${newField.aggregate}Hint`)}
              options={AGGREGATES.map((value) => ({ value, label: builder(`number.${value}`) }))}
              value={newField.aggregate}
              onChange={(aggregate) => onChange(withField(plan, { ...newField, aggregate }))}
            />
          )}
        </>
      )}
    </ExpandingRow>
  );
}
