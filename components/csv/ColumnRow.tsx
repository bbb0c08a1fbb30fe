import { useTranslation } from "react-i18next";
import { FIELD_ICONS } from "@/components/builder/fieldIcons";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { FIELD_TYPES } from "@/constants/model";
import { useCsvWords } from "@/hooks/useCsvImport";
import { asType } from "@/services/csv/newFields";
import { COLUMN_ROLES, isFromColumns, type Plan, withField, withUse } from "@/services/csv/plan";
import type { Column, Sheet } from "@/services/csv/sheet";

interface Props {
  sheet: Sheet;
  column: Column;
  plan: Plan;
  /** What is wrong with the new field that it makes. */
  error?: string;
  onChange(plan: Plan): void;
}

const EXAMPLES = 3;
const AGGREGATES = ["total", "reading"] as const;
const ROLE_ICONS: Record<string, string> = {
  occurredAt: "calendar-outline",
  time: "clock-outline",
  note: "note-text-outline",
  ignore: "cancel",
};

/** One column of the file, and what it becomes. */
export function ColumnRow({ sheet, column, plan, error, onChange }: Props) {
  const t = useCsvWords();
  const builder = useTranslation("builder").t;
  const { fields } = plan.target;
  const use = plan.uses[column.index] ?? "ignore";
  const own = isFromColumns(plan.target) ? fields[column.index] : undefined;
  const options = [
    ...COLUMN_ROLES.map((role) => ({ value: role, label: t(`role.${role}`) })),
    ...(own
      ? [{ value: own.id, label: t("columns.newField") }]
      : fields.map(({ id, label, archived }) => ({
          value: id,
          label: archived ? t("columns.archived", { label }) : label,
        }))),
  ];
  const newField = own?.id === use ? own : undefined;
  const field = fields.find(({ id }) => id === use);
  const chosen = options.find(({ value }) => value === use)?.label;
  const fieldDetail = newField
    ? t("columns.newFieldOfType", { type: builder(`types.${newField.type}`) })
    : t("columns.intoField", { label: chosen });
  const cells = [...column.cells.keys()].slice(0, EXAMPLES).join(" · ");

  return (
    <ExpandingRow
      icon={field ? FIELD_ICONS[field.type] : ROLE_ICONS[use]}
      label={column.header}
      detail={field ? fieldDetail : chosen}
      forceOpen={!!error}
    >
      {cells ? (
        <Text variant="small" tone="muted" numberOfLines={3}>
          {t("columns.examples", { cells })}
        </Text>
      ) : null}
      <ChipGrid
        label={t("columns.use", { column: column.header })}
        options={options}
        value={use}
        onChange={(chosen) => onChange(withUse(plan, column.index, chosen))}
      />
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
