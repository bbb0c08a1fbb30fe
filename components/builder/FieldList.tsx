import { router } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FieldCard } from "@/components/builder/FieldCard";
import { Button } from "@/components/ui/Button";
import { ReorderableList } from "@/components/ui/ReorderableList";
import { SPACE } from "@/components/ui/theme";
import { LIMITS } from "@/constants/limits";
import { FIELD_DEFAULTS, type ShowWhen } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useProblemText } from "@/hooks/useProblemText";
import { type FieldDraft, fieldListProblems } from "@/services/trackers/draft";
import { reorderFields } from "@/services/trackers/fieldList";
import { liveFields } from "@/services/trackers/fields";
import { type DraftFields, useFieldEditing } from "@/stores/fieldEditing";
import { showSnackbar } from "@/stores/snackbar";

type Editable = DraftFields & { color: string };

function openField({ fields, saved, color, onChange }: Editable, field: FieldDraft) {
  const stored = saved.find(({ id }) => id === field.id);
  useFieldEditing.setState({ editing: { field, fields, color, stored, onChange } });
  router.navigate("/builder/field");
}

/** Gives what is wrong with a field of the draft, in words. */
export function useFieldErrors(fields: FieldDraft[]): (field: FieldDraft) => string | undefined {
  const word = useProblemText();
  const problems = fieldListProblems(fields);
  return (field) => {
    const prefix = `fields.${fields.indexOf(field)}.`;
    const problem = problems.find(({ path }) => path.startsWith(prefix));
    return problem && word(problem);
  };
}

export function AddFieldButton({
  showWhen = null,
  ...draft
}: Editable & { showWhen?: ShowWhen | null }) {
  const { t } = useTranslation("builder");
  const { newId } = useAppContext();
  const word = useProblemText();

  function add() {
    const max = LIMITS.fieldsPerTracker;
    if (liveFields(draft.fields).length >= max) {
      showSnackbar(word({ path: "fields", code: "tooManyFields", params: { max } }));
    } else
      openField(draft, { ...FIELD_DEFAULTS, id: newId(), label: "", type: "number", showWhen });
  }

  return <Button grow mode="tonal" icon="plus" label={t("addField")} onPress={add} />;
}

interface Props extends Editable {
  /** The errors of the listed fields. */
  listed: FieldDraft[];
  /** The kind whose fields they are. */
  kind?: string;
  header: ReactNode;
  footer: ReactNode;
}

/** The scrolling body of the Builder and of a kind's editor. */
export function FieldList({ listed, kind, header, footer, ...draft }: Props) {
  const { fields, onChange } = draft;
  const errorOf = useFieldErrors(fields);
  const goesWithoutSaying = ({ showWhen }: FieldDraft) =>
    showWhen?.options.length === 1 && showWhen.options[0] === kind;
  return (
    <ReorderableList
      items={listed}
      keyOf={(field) => field.id}
      nameOf={(field) => field.label}
      gap={SPACE.sm}
      onReorder={(ordered) => onChange(reorderFields(fields, ordered))}
      header={<View style={styles.header}>{header}</View>}
      renderItem={(field, handle) => (
        <FieldCard
          field={goesWithoutSaying(field) ? { ...field, showWhen: null } : field}
          fields={fields}
          error={errorOf(field)}
          handle={handle}
          onPress={() => openField(draft, field)}
        />
      )}
      footer={<View style={styles.footer}>{footer}</View>}
    />
  );
}

const styles = StyleSheet.create({
  header: { gap: SPACE.lg, paddingBottom: SPACE.sm },
  footer: { gap: SPACE.lg, paddingTop: SPACE.xs },
});
