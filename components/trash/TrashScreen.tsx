import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet, View } from "react-native";
import { RestoreAllCard } from "@/components/trash/RestoreAllCard";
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
  const trash = useTrash();
  const now = useNow(HOUR);
  const about = t("about", { days: LIMITS.trashDays });
  return (
    <Screen title={t("title")} backTo="/settings" scroll={false}>
      {trash && (
        <FlatList
          data={trash.items}
          onEndReached={trash.showMore}
          keyExtractor={({ tracker, entry }) => `${tracker.id}/${entry?.id}`}
          renderItem={({ item }) => (
            <TrackerTint color={item.tracker.color}>
              <TrashCard item={item} now={now} />
            </TrackerTint>
          )}
          ListHeaderComponent={
            trash.items.length > 0 ? (
              <View style={styles.header}>
                <Text tone="muted">{about}</Text>
                {trash.groups.map((group) => (
                  <TrackerTint
                    key={`${group.tracker.id}/${group.entry.authorDeviceId}`}
                    color={group.tracker.color}
                  >
                    <RestoreAllCard {...group} />
                  </TrackerTint>
                ))}
              </View>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState icon="delete-empty-outline" title={t("empty")} message={about} />
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { ...LIST_PADDING, gap: SPACE.md },
  header: { gap: SPACE.md },
});
