import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { TrashCard } from "@/components/trash/TrashCard";
import { EmptyState } from "@/components/ui/EmptyState";
import { LIST_PADDING, Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import { LIMITS } from "@/constants/limits";
import { useNow } from "@/hooks/useNow";
import { useTrash } from "@/hooks/useTrash";
import { HOUR } from "@/utils/time";

export function TrashScreen() {
  const { t } = useTranslation("trash");
  const items = useTrash();
  const now = useNow(HOUR);
  const about = t("about", { days: LIMITS.trashDays });
  return (
    <Screen title={t("title")} backTo="/settings" scroll={false}>
      {items && (
        <FlatList
          data={items}
          keyExtractor={({ tracker, entry }) => `${tracker.id}/${entry?.id}`}
          renderItem={({ item }) => (
            <TrackerTint color={item.tracker.color}>
              <TrashCard item={item} now={now} />
            </TrackerTint>
          )}
          ListHeaderComponent={items.length > 0 ? <Text tone="muted">{about}</Text> : null}
          ListEmptyComponent={
            <EmptyState icon="delete-empty-outline" title={t("empty")} message={about} />
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { ...LIST_PADDING, gap: SPACE.md } });
