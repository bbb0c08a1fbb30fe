import { router } from "expo-router";
import { useController, useWatch } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { ArchivedFields } from "@/components/builder/ArchivedFields";
import { FieldCard } from "@/components/builder/FieldCard";
import { TrackerLooks } from "@/components/builder/TrackerLooks";
import { Button } from "@/components/ui/Button";
import { SectionTitle } from "@/components/ui/Card";
import { FormTextField } from "@/components/ui/FormTextField";
import { Notice } from "@/components/ui/Notice";
import { ReorderableList } from "@/components/ui/ReorderableList";
import { Screen } from "@/components/ui/Screen";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import { LIMITS } from "@/constants/limits";
import { FIELD_DEFAULTS, type TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useProblemText } from "@/hooks/useProblemText";
import { useTrackerForm } from "@/hooks/useTrackerForm";
import { type FieldDraft, fieldListProblems } from "@/services/trackers/draft";
import { reorderLive, setArchived } from "@/services/trackers/fieldList";
import { useFieldEditing } from "@/stores/fieldEditing";
import { hideSnackbar, showSnackbar } from "@/stores/snackbar";

/** `stored` is the tracker as it is saved now; none while a new one is being built. */
export function TrackerForm({ stored }: { stored?: TrackerWithFields }) {
  const { t } = useTranslation(["builder", "common"]);
  const ctx = useAppContext();
  const word = useProblemText();
  const { control, isSaving, save } = useTrackerForm(stored);
  const color = useWatch({ control, name: "color" });
  const { value: fields, onChange } = useController({ control, name: "fields" }).field;
  const live = fields.filter((field) => !field.archived);
  const problems = fieldListProblems(fields);
  const backTo = stored ? (`/tracker/${stored.id}` as const) : "/";

  function errorOf(field: FieldDraft) {
    const prefix = `fields.${fields.indexOf(field)}.`;
    const problem = problems.find(({ path }) => path.startsWith(prefix));
    return problem && word(problem);
  }

  function setFields(next: FieldDraft[]) {
    // An Undo that is still on offer would bring back a list without this change.
    hideSnackbar();
    onChange(next);
  }

  function edit(field: FieldDraft) {
    const saved = stored?.fields.find(({ id }) => id === field.id);
    useFieldEditing.setState({
      editing: { field, fields, color, stored: saved, onChange: setFields },
    });
    router.navigate("/builder/field");
  }

  function add() {
    const max = LIMITS.fieldsPerTracker;
    if (live.length < max) edit({ ...FIELD_DEFAULTS, id: ctx.newId(), label: "", type: "number" });
    else showSnackbar(word({ path: "fields", code: "tooManyFields", params: { max } }));
  }

  return (
    <TrackerTint color={color}>
      <Screen
        title={t(stored ? "editTitle" : "newTitle")}
        cancel
        backTo={backTo}
        scroll={false}
        footer={
          <>
            <Button grow mode="tonal" icon="plus" label={t("addField")} onPress={add} />
            <Button grow label={t("common:save")} busy={isSaving} onPress={save} />
          </>
        }
      >
        <ReorderableList
          items={live}
          keyOf={(field) => field.id}
          nameOf={(field) => field.label}
          gap={SPACE.sm}
          onReorder={(ordered) => setFields(reorderLive(fields, ordered))}
          header={
            <View style={styles.header}>
              <FormTextField
                control={control}
                name="name"
                label={t("name")}
                autoFocus={!stored}
                placeholder={stored ? undefined : t("nameExample")}
              />
              <TrackerLooks control={control} />
              <SectionTitle>{t("fields")}</SectionTitle>
            </View>
          }
          renderItem={(field, handle) => (
            <FieldCard
              field={field}
              fields={fields}
              error={errorOf(field)}
              handle={handle}
              onPress={() => edit(field)}
            />
          )}
          footer={
            <View style={styles.footer}>
              <Notice message={t(live.length === 0 ? "noFields" : "builtIn")} />
              <ArchivedFields
                fields={fields.filter((field) => field.archived)}
                onRestore={({ id }) => setFields(setArchived(fields, id, false))}
              />
            </View>
          }
        />
      </Screen>
    </TrackerTint>
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.lg, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.sm },
});
