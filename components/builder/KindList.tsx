import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useFieldErrors } from "@/components/builder/FieldList";
import { RowGroup } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { ErrorText } from "@/components/ui/Labelled";
import { Row } from "@/components/ui/Row";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import { LIMITS } from "@/constants/limits";
import { useAppContext } from "@/hooks/useAppContext";
import { kindFieldOf } from "@/services/trackers/fields";
import { fieldsOfKind, kindFormOf, startKind } from "@/services/trackers/kinds";
import type { DraftFields } from "@/stores/fieldEditing";
import { type KindEditing, useKindEditing } from "@/stores/kindEditing";

function openKind(editing: KindEditing) {
  useKindEditing.setState({ editing });
  router.navigate("/builder/kind");
}

/** Each kind with its look and its fields, and the way to add one. `icon` is the tracker's. */
export function KindList(draft: DraftFields & { icon: string }) {
  const { t } = useTranslation("builder");
  const { newId } = useAppContext();
  const { fields } = draft;
  const errorOf = useFieldErrors(fields);
  const kinds = kindFieldOf(fields)?.options ?? [];

  function add() {
    const { kind, fields: started } = startKind(fields, t("kind.select"), newId);
    openKind({ ...draft, kind, started });
  }

  return (
    <RowGroup title={kinds.length > 0 ? t("kind.all") : undefined}>
      {kinds.map((kind) => {
        const { label, icon = draft.icon, color } = kindFormOf(fields, kind);
        const own = fieldsOfKind(fields, kind);
        const error = own.map(errorOf).find(Boolean);
        return (
          <TrackerTint key={kind} color={color}>
            <Row
              leading={<IconBadge name={icon} size={36} />}
              label={label}
              detail={own.map((field) => field.label).join(", ")}
              onPress={() => openKind({ ...draft, kind })}
            />
            {error ? (
              <View style={styles.error}>
                <ErrorText>{error}</ErrorText>
              </View>
            ) : null}
          </TrackerTint>
        );
      })}
      {kinds.length < LIMITS.optionsPerField && (
        <Row
          icon="plus"
          label={t("kind.add")}
          detail={kinds.length === 0 ? t("kind.about") : undefined}
          onPress={add}
        />
      )}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  error: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.md },
});
