import { useState } from "react";
import { Controller, useForm } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { FieldInput } from "@/components/entry/FieldInput";
import { DayInput } from "@/components/schedules/DayInput";
import { Button } from "@/components/ui/Button";
import { FormTextField } from "@/components/ui/FormTextField";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { TrackerWithFields } from "@/constants/model";
import { goBack } from "@/hooks/goBack";
import { useAppContext } from "@/hooks/useAppContext";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useFormat } from "@/hooks/useFormat";
import { useProblemResolver } from "@/hooks/useProblemResolver";
import { useTrackerChange } from "@/hooks/useTrackerChange";
import {
  type DetailsForm,
  detailFields,
  detailsFormOf,
  readDetails,
} from "@/services/trackers/detailsForm";
import { saveDetails } from "@/services/trackers/saveDetails";

export function DetailsEditor({ tracker }: { tracker: TrackerWithFields }) {
  const { t, i18n } = useTranslation(["builder", "common"]);
  const ctx = useAppContext();
  const saveChange = useTrackerChange(tracker.id);
  const [opened] = useState(tracker);
  const rules = { opened, language: i18n.language, mark: useFormat().decimalMark };
  const read = (form: DetailsForm) => readDetails(rules, form);
  const { control, handleSubmit, formState } = useForm<DetailsForm>({
    defaultValues: detailsFormOf(rules),
    resolver: useProblemResolver((form: DetailsForm) => read(form).problems),
  });
  const release = useDiscardGuard(formState.isDirty);
  const backTo = `/tracker/${tracker.id}` as const;

  const save = handleSubmit(async (form) => {
    const { changes, name } = read(form);
    if (!(await saveChange(() => saveDetails(ctx, tracker.id, changes, name), t("details.saved"))))
      return;
    release();
    goBack(backTo);
  });

  return (
    <Screen
      title={t("details.title")}
      cancel
      backTo={backTo}
      footer={<Button grow label={t("common:save")} busy={formState.isSubmitting} onPress={save} />}
    >
      <Text tone="muted">{t("details.intro")}</Text>
      <FormTextField control={control} name="name" label={t("name")} />
      {detailFields(rules).map(({ detail, field }) => (
        <Controller
          key={detail.key}
          control={control}
          name={`inputs.${detail.key}`}
          render={({ field: { value, onChange, ref }, fieldState: { error } }) =>
            detail.type === "date" ? (
              <DayInput
                label={field.label}
                error={error?.message}
                day={typeof value === "number" ? value : null}
                onChange={onChange}
              />
            ) : (
              <FieldInput
                ref={ref}
                field={field}
                value={value}
                error={error?.message}
                onChange={onChange}
              />
            )
          }
        />
      ))}
    </Screen>
  );
}
