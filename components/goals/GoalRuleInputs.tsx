import { useTranslation } from "react-i18next";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { GOAL_PERIODS, GOAL_TYPES } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import { COUNT_ONE, type GoalForm, goalKinds, summableFields } from "@/services/goals/form";
import { kindFieldOf, optionLabel } from "@/services/trackers/fields";
import { lookOf } from "@/services/trackers/looks";

interface Props {
  tracker: TrackerWithFields;
  form: GoalForm;
  change(changes: Partial<GoalForm>): void;
}

/** The choices of a new goal. One that has a single option is not asked. */
export function GoalRuleInputs({ tracker, form, change }: Props) {
  const { t } = useTranslation("goals");
  const kindField = kindFieldOf(tracker.fields);
  const kinds = goalKinds(tracker);
  const measures = [[], ...summableFields(tracker.fields, form.kind)].map((fields, index) => {
    const sum = fields[0]?.type === "duration" ? t("editor.time") : fields[0]?.label;
    return { value: index, label: sum ?? t("editor.count"), ids: fields.map(({ id }) => id) };
  });
  const measure = measures.findIndex(({ ids }) => ids[0] === form.fieldIds[0]);
  const hasTarget = form.type !== "daysSince";

  function chooseKind(index: number) {
    const kind = kinds[index] ?? null;
    if (kind !== form.kind) change({ kind, ...(form.fieldIds.length > 0 && COUNT_ONE) });
  }

  function chooseMeasure(index: number) {
    if (index === measure) return;
    change(index === 0 ? COUNT_ONE : { fieldIds: measures[index]?.ids, amount: null });
  }

  return (
    <>
      {kindField && kinds.length > 1 && (
        <ChipGrid
          label={t("editor.kind")}
          hint={kinds.includes(null) ? undefined : t("noDoses")}
          options={kinds.map((kind, value) =>
            kind === null
              ? { value, label: t("editor.everyEntry") }
              : { value, label: optionLabel(kindField, kind), icon: lookOf(kindField, kind).icon },
          )}
          value={kinds.indexOf(form.kind)}
          onChange={chooseKind}
        />
      )}
      <ChipGrid
        label={t("editor.type")}
        options={GOAL_TYPES.map((value) => ({ value, label: t(`editor.types.${value}`) }))}
        value={form.type}
        onChange={(type) => change({ type })}
      />
      {hasTarget && measures.length > 1 && (
        <ChipGrid
          label={t("editor.measure")}
          options={measures}
          value={measure}
          onChange={chooseMeasure}
        />
      )}
      {hasTarget && (
        <ChipGrid
          label={t("editor.per")}
          options={GOAL_PERIODS.map((value) => ({ value, label: t(`per.${value}`) }))}
          value={form.per}
          onChange={(per) => change({ per })}
        />
      )}
    </>
  );
}
