import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { FIELD_ICONS } from "@/components/builder/fieldIcons";
import { Card } from "@/components/ui/Card";
import { ErrorText } from "@/components/ui/Labelled";
import { Row } from "@/components/ui/Row";
import { SPACE } from "@/components/ui/theme";
import type { FieldDraft } from "@/services/trackers/draft";
import { optionLabel } from "@/services/trackers/fields";
import { firstFew } from "@/utils/firstFew";

/** The options under which a field shows, in a few words. Null if it always does. */
export function useShowWhenText(fields: FieldDraft[], tie: FieldDraft["showWhen"]): string | null {
  const { t } = useTranslation("builder");
  const controller = fields.find(({ id, archived }) => id === tie?.fieldId && !archived);
  if (!tie || !controller) return null;
  const labels = controller.options
    .filter((value) => tie.options.includes(value))
    .map((value) => optionLabel(controller, value));
  if (labels.length === 0) return t("tie.never");
  return t("tie.onlyFor", { options: firstFew(labels) });
}

interface Props {
  field: FieldDraft;
  fields: FieldDraft[];
  error?: string;
  handle: ReactNode;
  onPress: () => void;
}

export function FieldCard({ field, fields, error, handle, onPress }: Props) {
  const { t } = useTranslation("builder");
  const facts = [t(`types.${field.type}`), field.unit, field.required && t("required")];
  const lines = [facts.filter(Boolean).join(" · "), useShowWhenText(fields, field.showWhen)];
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Row
          icon={FIELD_ICONS[field.type]}
          label={field.label}
          detail={lines.filter(Boolean).join("\n")}
          trailing={handle ? null : undefined}
          onPress={onPress}
          style={[styles.row, !!handle && styles.besideHandle]}
        />
        {handle}
      </View>
      {error ? (
        <View style={styles.error}>
          <ErrorText>{error}</ErrorText>
        </View>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  line: { flexDirection: "row", alignItems: "center" },
  row: { flex: 1 },
  besideHandle: { paddingRight: 0 },
  error: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
