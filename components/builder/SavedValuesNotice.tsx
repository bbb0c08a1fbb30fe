import { useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { SwitchRow } from "@/components/ui/Row";
import { useFormat } from "@/hooks/useFormat";
import type { FieldDraft } from "@/services/trackers/draft";
import { type FieldForm, type FieldRules, fieldOf } from "@/services/trackers/fieldForm";
import { lockedSetting } from "@/services/trackers/meaning";

const EXAMPLE = 10;

interface Props {
  rules: FieldRules;
  /** The saved field, which has values. */
  stored: FieldDraft;
  onReplace: () => void;
}

/** What a new unit or scale would do to the saved values, and the ways to go on. */
export function SavedValuesNotice({ rules, stored, onReplace }: Props) {
  const { t } = useTranslation("builder");
  const format = useFormat();
  const { control, setValue } = useFormContext<FieldForm>();
  const form = useWatch({ control }) as FieldForm;
  const field = fieldOf(rules, form);
  const isNewUnit = field.type === "number" && field.unit !== stored.unit;
  const example = {
    before: format.quantity(EXAMPLE, stored.unit),
    after: format.quantity(EXAMPLE, field.unit),
  };
  return (
    <>
      {isNewUnit && stored.unit === null && <Notice message={t("number.firstUnit", example)} />}
      {isNewUnit && stored.unit !== null && (
        <RowGroup>
          <SwitchRow
            icon="pencil-outline"
            label={t("number.correctsUnit")}
            detail={t("number.correctsUnitHint", example)}
            value={form.correctsUnit}
            onChange={(corrects) => setValue("correctsUnit", corrects, { shouldDirty: true })}
          />
        </RowGroup>
      )}
      {lockedSetting(stored, field) && (
        <Button mode="tonal" label={t("replace.action")} onPress={onReplace} />
      )}
    </>
  );
}
