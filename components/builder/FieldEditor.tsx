import { useEffect, useState } from "react";
import { FormProvider, useController, useForm, useFormContext, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { DefaultRow } from "@/components/builder/DefaultRow";
import {
  FacesRow,
  MoneyRow,
  NumberSettings,
  RatingRange,
  UnitSetting,
} from "@/components/builder/NumberSettings";
import { OptionsEditor } from "@/components/builder/OptionsEditor";
import { SavedValuesNotice } from "@/components/builder/SavedValuesNotice";
import { ShowWhenRow } from "@/components/builder/ShowWhenRow";
import { TypePicker } from "@/components/builder/TypePicker";
import { useCloseEditor } from "@/components/builder/useCloseEditor";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import { Row, SwitchRow } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useProblemResolver } from "@/hooks/useProblemResolver";
import { takesDefault } from "@/services/trackers/defaults";
import type { FieldDraft } from "@/services/trackers/draft";
import {
  type FieldForm,
  type FieldRules,
  fieldFormOf,
  fieldFormProblems,
  fieldOf,
} from "@/services/trackers/fieldForm";
import { putField, removeField, replaceField, setArchived } from "@/services/trackers/fieldList";
import { hasOptions } from "@/services/trackers/fields";
import type { FieldEditing } from "@/stores/fieldEditing";
import { showSnackbar } from "@/stores/snackbar";

interface Props extends FieldEditing {
  trackerHasEntries: boolean;
  fieldHasValues: boolean;
}

const FIELDS_IN_SIGHT = 3;

/** Changing one input can fix an error in another, as a lower minimum or a first option does. */
function Revalidate() {
  const { control, trigger } = useFormContext<FieldForm>();
  const inputs = JSON.stringify(useWatch({ control }));
  useEffect(() => {
    if (inputs) void trigger();
  }, [inputs, trigger]);
  return null;
}

export function FieldEditor(props: Props) {
  const { field, fields, stored, trackerHasEntries, fieldHasValues } = props;
  const { t } = useTranslation(["builder", "common"]);
  const { newId } = useAppContext();
  const [replacing, setReplacing] = useState(false);
  const isNew = !fields.some(({ id }) => id === field.id);
  const hasValues = fieldHasValues && !replacing;
  const rules: FieldRules = {
    opened: field,
    others: fields.filter(({ id, archived }) => id !== field.id && !archived),
    withValues: hasValues ? stored : undefined,
    mark: useFormat().decimalMark,
  };
  const form = useForm<FieldForm>({
    defaultValues: fieldFormOf(rules),
    resolver: useProblemResolver((inputs: FieldForm) => fieldFormProblems(rules, inputs)),
  });
  const { control, handleSubmit, formState } = form;
  const type = useWatch({ control, name: "type" });
  const required = useController({ control, name: "required" }).field;
  const { leaveWith, leaveWithUndo } = useCloseEditor(props, formState.isDirty);

  const takeOut = (next: FieldDraft[], done: "archived.done" | "deleted") =>
    leaveWithUndo(next, t(done, { label: field.label }));

  const finish = () =>
    handleSubmit((inputs) => {
      leaveWith((replacing ? replaceField : putField)(fields, fieldOf(rules, inputs), newId));
      // In a long list, the field may be added outside the visible part.
      if (isNew && rules.others.length >= FIELDS_IN_SIGHT) {
        showSnackbar(t("added", { label: inputs.label.trim() }));
      }
    })();

  return (
    <FormProvider {...form}>
      {formState.isSubmitted && <Revalidate key={String(replacing)} />}
      <Screen
        title={t(isNew || replacing ? "newField" : "editField")}
        cancel
        footer={<Button grow label={t("common:done")} onPress={finish} />}
      >
        {replacing && (
          <Notice icon="archive-outline" message={t("replace.notice", { label: field.label })} />
        )}
        <FormTextField control={control} name="label" label={t("label")} autoFocus={isNew} />
        <TypePicker
          open={isNew || replacing}
          locked={trackerHasEntries}
          onReplace={() => setReplacing(true)}
        />
        {type === "number" && <UnitSetting />}
        {type === "rating" && <RatingRange />}
        {rules.withValues && (
          <SavedValuesNotice
            rules={rules}
            stored={rules.withValues}
            onReplace={() => setReplacing(true)}
          />
        )}
        {type === "number" && <NumberSettings />}
        {hasOptions({ type }) && <OptionsEditor hasValues={hasValues} />}
        <RowGroup>
          {type === "number" && <MoneyRow />}
          {type === "rating" && <FacesRow />}
          <SwitchRow
            icon="asterisk"
            label={t("required")}
            value={required.value}
            onChange={required.onChange}
          />
          {takesDefault({ type, key: rules.opened.key }) && <DefaultRow rules={rules} />}
          <ShowWhenRow others={rules.others} />
        </RowGroup>
        {!isNew && !replacing && (
          <RowGroup>
            {stored && (
              <Row
                icon="archive-outline"
                label={t("archived.action")}
                detail={t(hasValues ? "archived.insteadOfDelete" : "archived.actionHint")}
                trailing={null}
                onPress={() => takeOut(setArchived(fields, field.id, true), "archived.done")}
              />
            )}
            {!hasValues && (
              <Row
                destructive
                icon="trash-can-outline"
                label={t("deleteField")}
                trailing={null}
                onPress={() => takeOut(removeField(fields, field.id), "deleted")}
              />
            )}
          </RowGroup>
        )}
      </Screen>
    </FormProvider>
  );
}
