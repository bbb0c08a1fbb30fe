import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { ArchivedFields } from "@/components/builder/ArchivedFields";
import { EditorPreview } from "@/components/builder/EditorPreview";
import { AddFieldButton, FieldList } from "@/components/builder/FieldList";
import { KindList } from "@/components/builder/KindList";
import { StarterPicker } from "@/components/builder/StarterPicker";
import { TrackerSettings } from "@/components/builder/TrackerSettings";
import { UpgradeCard } from "@/components/details/UpgradeCard";
import { GoalPreview } from "@/components/goals/GoalPreview";
import { Button } from "@/components/ui/Button";
import { RowGroup, SectionTitle } from "@/components/ui/Card";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { type BuilderStart, useTrackerForm } from "@/hooks/useTrackerForm";
import { deviceRegion } from "@/services/device/region";
import { asField, type FieldDraft } from "@/services/trackers/draft";
import { setArchived } from "@/services/trackers/fieldList";
import { kindFieldOf, liveFields } from "@/services/trackers/fields";
import { fieldsOfNoKind } from "@/services/trackers/kinds";
import { upgradeOf } from "@/services/trackers/upgrade";
import { hideSnackbar } from "@/stores/snackbar";

export function TrackerForm(start: BuilderStart) {
  const { stored, original } = start;
  const { t } = useTranslation(["builder", "common"]);
  const { control, isSaving, save, starters, goals } = useTrackerForm(start);
  const [name, icon, color] = useWatch({ control, name: ["name", "icon", "color"] });
  const { value: fields, onChange: setFields } = useController({ control, name: "fields" }).field;
  const isBlank = !stored && !original;
  const upgrade = stored && upgradeOf({ ...stored, fields }, deviceRegion());

  function onChange(next: FieldDraft[]) {
    // Hides any Undo that is still showing, since it would restore a list that lacks this change.
    hideSnackbar();
    setFields(next);
  }

  const draft = { fields, saved: stored?.fields ?? [], onChange };
  return (
    <TrackerTint color={color}>
      <Screen
        title={t(stored ? "editTitle" : "newTitle")}
        cancel
        backTo={stored ? `/tracker/${stored.id}` : "/"}
        scroll={false}
        footer={
          <>
            <AddFieldButton {...draft} color={color} />
            <Button grow label={t("common:save")} busy={isSaving} onPress={save} />
          </>
        }
      >
        <FieldList
          {...draft}
          color={color}
          listed={fieldsOfNoKind(fields)}
          header={
            <>
              {original && (
                <Notice icon="content-copy" message={t("copy", { name: original.name })} />
              )}
              <FormTextField
                control={control}
                name="name"
                label={t("name")}
                autoFocus={isBlank}
                placeholder={isBlank ? t("nameExample") : undefined}
              />
              {starters && <StarterPicker {...starters} />}
              {goals.map((goal) => (
                <GoalPreview
                  key={JSON.stringify(goal)}
                  tracker={{ name, fields: fields.map(asField) }}
                  goal={goal}
                />
              ))}
              <TrackerSettings control={control} stored={stored} />
              {upgrade && (
                <UpgradeCard upgrade={upgrade} onPress={() => onChange(upgrade.fields)} />
              )}
              <SectionTitle>{t(kindFieldOf(fields) ? "everyEntry" : "fields")}</SectionTitle>
            </>
          }
          footer={
            <>
              {liveFields(fields).length === 0 && <Notice message={t("noFields")} />}
              <KindList {...draft} icon={icon} />
              {liveFields(fields).length > 0 && (
                <RowGroup>
                  <EditorPreview fields={fields} />
                </RowGroup>
              )}
              <ArchivedFields
                fields={fields.filter((field) => field.archived)}
                onRestore={({ id }) => onChange(setArchived(fields, id, false))}
              />
            </>
          }
        />
      </Screen>
    </TrackerTint>
  );
}
