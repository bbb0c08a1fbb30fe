import { RowGroup } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { useCsvWords } from "@/hooks/useCsvImport";
import { fixableFields, type Plan, withFixed } from "@/services/csv/plan";
import { optionLabel } from "@/services/trackers/fields";

/** The selects that no column fills. Each can be given one value for every row. */
export function FixedValues({ plan, onChange }: { plan: Plan; onChange(plan: Plan): void }) {
  const t = useCsvWords();
  const fields = fixableFields(plan);
  if (fields.length === 0) return null;
  return (
    <RowGroup title={t("fixed.title")}>
      {fields.map((field) => {
        const fixed = plan.fixed[field.id];
        return (
          <ExpandingRow
            key={field.id}
            label={field.label}
            detail={fixed ? optionLabel(field, fixed) : t("fixed.none")}
          >
            <ChipGrid
              hideLabel
              label={field.label}
              options={field.options.map((value) => ({ value, label: optionLabel(field, value) }))}
              value={fixed}
              onChange={(option) => onChange(withFixed(plan, field.id, option))}
              onClear={() => onChange(withFixed(plan, field.id, null))}
            />
          </ExpandingRow>
        );
      })}
    </RowGroup>
  );
}
