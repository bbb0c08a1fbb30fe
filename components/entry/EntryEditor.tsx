import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EntryFields } from "@/components/entry/EntryFields";
import { EntryTime } from "@/components/entry/EntryTime";
import { ValueList } from "@/components/entry/ValueList";
import { PhotoField } from "@/components/photos/PhotoField";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { ExpandingRow } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import type { TrackerWithFields } from "@/constants/model";
import { useEntryActions } from "@/hooks/useEntryActions";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useEntryWording } from "@/hooks/useEntryWording";
import { describeEntry } from "@/services/logging/describe";
import type { EditorStart } from "@/services/logging/edits";
import { readInputs } from "@/services/logging/form";
import { kindFieldOf, shownFields } from "@/services/trackers/fields";

interface Props {
  tracker: TrackerWithFields;
  start: EditorStart;
  /** Shown above the form. */
  notice?: string;
}

export function EntryEditor({ tracker, start, notice }: Props) {
  const { t } = useTranslation(["logging", "common"]);
  const wording = useEntryWording();
  const state = useEntryForm(tracker, start);
  const { rules, form, methods, change, keepDraft } = state;
  const { save, remove, logAgain, failure } = useEntryActions(tracker, state);
  const [isAddingPhotos, setAddingPhotos] = useState(false);
  const { errors } = methods.formState;

  const { values } = readInputs(rules, form.inputs);
  const shown = shownFields(rules.fields, values);
  const { kind } = describeEntry(wording, tracker, values);
  // A kind that is already chosen is rarely changed, so it waits at the end.
  const [settledKind] = useState(() => (kind ? kindFieldOf(rules.fields) : undefined));
  const leftOver = rules.fields.filter((field) => field.id in values && !shown.includes(field));
  const inputs = { tracker, state, values, onSubmit: isAddingPhotos ? undefined : save };

  return (
    <Screen
      cancel
      title={kind ?? t(rules.isNew ? "entry.new" : "entry.title")}
      subtitle={tracker.name}
      backTo={`/tracker/${tracker.id}`}
      actions={
        rules.isNew ? [] : [{ icon: "delete-outline", label: t("common:delete"), onPress: remove }]
      }
      footer={
        <>
          {failure && (
            <View style={styles.failure}>
              <Notice kind="error" message={failure} />
            </View>
          )}
          {!rules.isNew && (
            <Button
              grow
              mode="outlined"
              icon="repeat"
              label={t("entry.logAgain")}
              disabled={isAddingPhotos}
              onPress={logAgain}
            />
          )}
          <Button grow icon="check" label={t("common:save")} busy={isAddingPhotos} onPress={save} />
        </>
      }
    >
      {notice ? <Notice message={notice} /> : null}
      <EntryFields {...inputs} fields={shown.filter((field) => field !== settledKind)} />
      <EntryTime state={state} />
      <TextField
        multiline
        label={t("entry.note")}
        value={form.note}
        error={errors.note?.message}
        onChangeText={(note) => change((current) => ({ ...current, note }))}
      />
      <PhotoField
        trackerId={tracker.id}
        value={form.photos}
        onChange={(photos) => change((current) => ({ ...current, photos }))}
        onBeforeCamera={keepDraft}
        onBusyChange={setAddingPhotos}
      />
      {leftOver.length > 0 && (
        <ValueList title={t("entry.archived")} fields={leftOver} values={values} />
      )}
      {settledKind && (
        <RowGroup>
          <ExpandingRow
            icon="shape-outline"
            label={settledKind.label}
            detail={kind ?? undefined}
            forceOpen={errors.inputs?.[settledKind.id] !== undefined}
          >
            <EntryFields {...inputs} fields={[settledKind]} />
          </ExpandingRow>
        </RowGroup>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ failure: { width: "100%" } });
