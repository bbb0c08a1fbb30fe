import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { EntryFields } from "@/components/entry/EntryFields";
import { EntryTime } from "@/components/entry/EntryTime";
import { SaveAsButtonRow, SiblingCopyRows } from "@/components/entry/ReuseRows";
import { PhotoField } from "@/components/photos/PhotoField";
import { LoggedBy } from "@/components/sharing/LoggedBy";
import { Button } from "@/components/ui/Button";
import { RowGroup, SectionTitle } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { ExpandingRow } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import { EarlierVersionsRow } from "@/components/versions/EarlierVersionsRow";
import type { TrackerWithFields } from "@/constants/model";
import { useEntryActions } from "@/hooks/useEntryActions";
import { useEntryForm } from "@/hooks/useEntryForm";
import { useEntryWording } from "@/hooks/useEntryWording";
import { describeEntry } from "@/services/logging/describe";
import type { EditorStart } from "@/services/logging/drafts";
import { formerFields, readInputs } from "@/services/logging/form";
import { kindFieldOf, shownFields } from "@/services/trackers/fields";

interface Props {
  tracker: TrackerWithFields;
  start: EditorStart;
  /** Shown above the form. */
  notice?: string;
}

/** A longer list of kinds folds away once one is chosen, to leave room above the keyboard. */
const OPEN_KINDS = 4;

export function EntryEditor({ tracker, start, notice }: Props) {
  const { t } = useTranslation(["logging", "common"]);
  const wording = useEntryWording();
  const state = useEntryForm(tracker, start);
  const { rules, form, errors, change, keepDraft } = state;
  const [siblingIds, setSiblingIds] = useState<string[]>([]);
  const { save, remove, logAgain, failure } = useEntryActions(tracker, state, siblingIds);
  const [isAddingPhotos, setAddingPhotos] = useState(false);

  const { values } = readInputs(rules, form.inputs);
  const shown = shownFields(rules.fields, values);
  const { kind, icon } = describeEntry(wording, tracker, values);
  const kindField = kindFieldOf(rules.fields);
  const foldedKind = kind && Number(kindField?.options.length) > OPEN_KINDS ? kindField : undefined;
  // If the editor opened with a kind, the user rarely changes it, so the choice goes last.
  const [isKindLast] = useState(foldedKind !== undefined);
  const former = formerFields(rules).filter((field) => !shown.includes(field));
  const inputs = { tracker, state, values, onSubmit: isAddingPhotos ? undefined : save };
  const kindRow = foldedKind && (
    <RowGroup>
      <ExpandingRow key={kind} icon={icon} label={foldedKind.label} detail={kind ?? undefined}>
        <EntryFields {...inputs} fields={[foldedKind]} />
      </ExpandingRow>
    </RowGroup>
  );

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
      {!isKindLast && kindRow}
      <EntryFields
        key={foldedKind && kind}
        {...inputs}
        fields={shown.filter((field) => field !== foldedKind)}
      />
      <SiblingCopyRows
        tracker={tracker}
        values={values}
        chosenIds={siblingIds}
        onChange={setSiblingIds}
      />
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
      <SaveAsButtonRow tracker={tracker} values={values} />
      <LoggedBy tracker={tracker} entryId={start.opened.id} />
      {!rules.isNew && <EarlierVersionsRow trackerId={tracker.id} entryId={start.opened.id} />}
      {former.length > 0 && <SectionTitle>{t("entry.archived")}</SectionTitle>}
      {former.length > 0 && <EntryFields {...inputs} fields={former} />}
      {isKindLast && kindRow}
    </Screen>
  );
}

const styles = StyleSheet.create({ failure: { width: "100%" } });
