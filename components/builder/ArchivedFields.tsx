import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { FIELD_ICONS } from "@/components/builder/fieldIcons";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { ExpandingRow, Row } from "@/components/ui/Row";
import type { FieldDraft } from "@/services/trackers/draft";

interface Props {
  fields: FieldDraft[];
  onRestore: (field: FieldDraft) => void;
}

export function ArchivedFields({ fields, onRestore }: Props) {
  const { t } = useTranslation("builder");
  if (fields.length === 0) return null;
  return (
    <RowGroup>
      <ExpandingRow
        icon="archive-outline"
        label={t("archived.title", { count: fields.length })}
        detail={t("archived.hint")}
      >
        {fields.map((field) => (
          <Row
            key={field.id}
            icon={FIELD_ICONS[field.type]}
            label={field.label}
            detail={t(`types.${field.type}`)}
            style={styles.flush}
            trailing={
              <Button
                mode="text"
                label={t("archived.restore")}
                aria-label={t("archived.restoreNamed", { label: field.label })}
                onPress={() => onRestore(field)}
              />
            }
          />
        ))}
      </ExpandingRow>
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  flush: { minHeight: 0, paddingHorizontal: 0, paddingVertical: 0 },
});
