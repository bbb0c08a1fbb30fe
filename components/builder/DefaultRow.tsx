import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldInput } from "@/components/entry/FieldInput";
import { ExpandingRow } from "@/components/ui/Row";
import { useEntryWording } from "@/hooks/useEntryWording";
import { valueText } from "@/services/logging/describe";
import { defaultOf } from "@/services/trackers/defaults";
import { asField, fieldProblems } from "@/services/trackers/draft";
import { type FieldForm, type FieldRules, fieldOf } from "@/services/trackers/fieldForm";

/** The value that a new entry starts with, asked with the field's own input. */
export function DefaultRow({ rules }: { rules: FieldRules }) {
  const { t } = useTranslation("builder");
  const wording = useEntryWording();
  const { control } = useFormContext<FieldForm>();
  const form = useWatch({ control }) as FieldForm;
  const { field: input, fieldState } = useController({ control, name: "defaultInput" });
  const field = asField({ ...fieldOf(rules, form), label: t("default.label") });
  const value = defaultOf(field);
  const error = fieldState.error?.message;
  // An invalid scale is not drawn, since a half-typed one could have any number of steps.
  const isDrawable = field.type !== "rating" || fieldProblems(field, [field]).length === 0;
  return (
    <ExpandingRow
      icon="auto-fix"
      label={t("default.title")}
      detail={value === undefined ? t("default.none") : valueText(wording, field, value)}
      forceOpen={!!error}
    >
      {isDrawable && (
        <FieldInput field={field} value={input.value} error={error} onChange={input.onChange} />
      )}
    </ExpandingRow>
  );
}
