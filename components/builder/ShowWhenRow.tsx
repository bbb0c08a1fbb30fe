import { useController, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { useShowWhenText } from "@/components/builder/FieldCard";
import { ChipGrid, MultiChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { FieldDraft } from "@/services/trackers/draft";
import type { FieldForm } from "@/services/trackers/fieldForm";
import { optionLabel } from "@/services/trackers/fields";

const ALWAYS = "";

/** Makes the field show only when another field has one of the chosen options. */
export function ShowWhenRow({ others }: { others: FieldDraft[] }) {
  const { t } = useTranslation("builder");
  const { control } = useFormContext<FieldForm>();
  const { field, fieldState } = useController({ control, name: "showWhen" });
  const required = useWatch({ control, name: "required" });
  const tie = field.value;
  const error = fieldState.error?.message;
  const selects = others.filter(({ type }) => type === "select");
  const controller = selects.find(({ id }) => id === tie?.fieldId);
  const options = controller?.options.map((value) => ({
    value,
    label: optionLabel(controller, value),
  }));
  const shownFor = options?.filter(({ value }) => tie?.options.includes(value)) ?? [];

  function tieTo(fieldId: string) {
    if (fieldId === ALWAYS) field.onChange(null);
    else if (fieldId !== tie?.fieldId) field.onChange({ fieldId, options: [], optionalFor: [] });
  }

  return (
    <ExpandingRow
      icon="eye-outline"
      label={t("tie.title")}
      detail={useShowWhenText(others, tie) ?? t("tie.always")}
      forceOpen={!!error}
    >
      {selects.length === 0 ? (
        <Text variant="small" tone="muted">
          {t("tie.needsSelect")}
        </Text>
      ) : (
        <ChipGrid
          label={t("tie.dependsOn")}
          options={[
            { value: ALWAYS, label: t("tie.nothing") },
            ...selects.map(({ id, label }) => ({ value: id, label })),
          ]}
          value={controller?.id ?? ALWAYS}
          error={controller ? undefined : error}
          onChange={tieTo}
        />
      )}
      {tie && controller && options && (
        <MultiChipGrid
          label={t("tie.showFor", { label: controller.label })}
          options={options}
          value={tie.options}
          error={error}
          onChange={(chosen) => field.onChange({ ...tie, options: chosen })}
        />
      )}
      {tie && required && shownFor.length > 0 && (shownFor.length > 1 || tie.optionalFor[0]) ? (
        <MultiChipGrid
          label={t("tie.optionalFor")}
          options={shownFor}
          value={tie.optionalFor}
          onChange={(chosen) => field.onChange({ ...tie, optionalFor: chosen })}
        />
      ) : null}
    </ExpandingRow>
  );
}
