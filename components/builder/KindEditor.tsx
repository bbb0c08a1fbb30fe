import { useController, useForm, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { EditorPreview } from "@/components/builder/EditorPreview";
import { AddFieldButton, FieldList } from "@/components/builder/FieldList";
import { LookRow } from "@/components/builder/LookRow";
import { useCloseEditor } from "@/components/builder/useCloseEditor";
import { Button } from "@/components/ui/Button";
import { RowGroup, SectionTitle } from "@/components/ui/Card";
import { MultiChipGrid } from "@/components/ui/ChipGrid";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import { ExpandingRow, Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { useProblemResolver } from "@/hooks/useProblemResolver";
import type { FieldDraft } from "@/services/trackers/draft";
import { kindFieldOf } from "@/services/trackers/fields";
import {
  assignKindValue,
  fieldsOfForm,
  fieldsOfKind,
  type KindForm,
  kindFormOf,
  kindFormProblems,
  removeKind,
  shareableFields,
  shareFields,
} from "@/services/trackers/kinds";
import type { KindEditing } from "@/stores/kindEditing";
import { hideSnackbar } from "@/stores/snackbar";

/** A kind's name, look and fields. The Builder's draft changes only on Done. */
export function KindEditor(props: KindEditing) {
  const { kind, started, saved } = props;
  const { t } = useTranslation(["builder", "common"]);
  const opened = kindFormOf(started ?? props.fields, kind);
  const { control, handleSubmit, formState } = useForm<KindForm>({
    defaultValues: opened,
    resolver: useProblemResolver((form: KindForm) => kindFormProblems(form, kind)),
  });
  const label = useWatch({ control, name: "label" });
  const icon = useController({ control, name: "icon" }).field;
  const color = useController({ control, name: "color" }).field;
  const typed = useController({ control, name: "fields" }).field;
  const { leaveWith, leaveWithUndo } = useCloseEditor(props, formState.isDirty);

  const look = { icon: icon.value, color: color.value };
  const shownLabel = label.trim() || t("kind.new");
  const fields = fieldsOfForm({ ...look, label: shownLabel, fields: typed.value }, kind);
  const kindField = kindFieldOf(fields);
  const own = fieldsOfKind(fields, kind);
  const shareable = shareableFields(fields, kind);

  function onChange(next: FieldDraft[]) {
    // Hides any Undo that is still showing, since it would restore a list that lacks this change.
    hideSnackbar();
    typed.onChange(next);
  }

  const finish = handleSubmit((form) => {
    const edited = fieldsOfForm(form, kind);
    leaveWith(started ? assignKindValue(edited, kind) : edited);
  });

  function remove() {
    const savedIds = saved.map(({ id }) => id);
    leaveWithUndo(removeKind(props.fields, kind, savedIds), t("deleted", { label: opened.label }));
  }

  const draft = { fields, saved, color: color.value, onChange };
  const tie = kindField && { fieldId: kindField.id, options: [kind], optionalFor: [] };
  return (
    <TrackerTint color={color.value}>
      <Screen
        title={t(started ? "kind.new" : "kind.edit")}
        cancel
        scroll={false}
        footer={
          <>
            <AddFieldButton {...draft} showWhen={tie} />
            <Button grow label={t("common:done")} onPress={finish} />
          </>
        }
      >
        <FieldList
          {...draft}
          listed={own}
          kind={kind}
          header={
            <>
              <FormTextField
                control={control}
                name="label"
                label={t("kind.label")}
                placeholder={started && t("kind.example")}
                autoFocus={!!started}
              />
              <RowGroup>
                <LookRow
                  icon={icon.value ?? props.icon}
                  color={color.value}
                  onIcon={icon.onChange}
                  onColor={color.onChange}
                />
              </RowGroup>
              <SectionTitle>{t("fields")}</SectionTitle>
            </>
          }
          footer={
            <>
              {own.length === 0 && <Notice message={t("kind.noFields")} />}
              <RowGroup>
                {shareable.length > 0 && (
                  <ExpandingRow icon="link-variant" label={t("kind.share")}>
                    <MultiChipGrid
                      label={t("kind.share")}
                      hideLabel
                      options={shareable.map((field) => ({ value: field.id, label: field.label }))}
                      value={own.map(({ id }) => id)}
                      onChange={(ids) => onChange(shareFields(fields, kind, ids))}
                    />
                  </ExpandingRow>
                )}
                <EditorPreview fields={fields} kind={kind} />
              </RowGroup>
              {!started && kindField && kindField.options.length > 1 && (
                <RowGroup>
                  <Row
                    destructive
                    icon="trash-can-outline"
                    label={t("kind.remove")}
                    detail={t("kind.removeHint")}
                    trailing={null}
                    onPress={remove}
                  />
                </RowGroup>
              )}
            </>
          }
        />
      </Screen>
    </TrackerTint>
  );
}
