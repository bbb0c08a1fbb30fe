import { router, useLocalSearchParams } from "expo-router";
import { useTranslation } from "react-i18next";
import { FlatList, StyleSheet } from "react-native";
import { EmptyState } from "@/components/ui/EmptyState";
import { LIST_PADDING, Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import { VersionCard } from "@/components/versions/VersionCard";
import { LIMITS } from "@/constants/limits";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { useVersionAuthor } from "@/hooks/useVersionAuthor";
import { canLog } from "@/services/trackers/access";
import { restoreReplacedVersion } from "@/services/versions/conflicts";
import { readEntryHistory } from "@/services/versions/history";
import { showSnackbar } from "@/stores/snackbar";

/** An entry as it is, and below it the versions that it has replaced. */
export function VersionsScreen({ tracker }: { tracker: StoredTracker }) {
  const { entryId = "" } = useLocalSearchParams<{ entryId?: string }>();
  const { t } = useTranslation(["trash", "common"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const authorOf = useVersionAuthor(tracker);
  const history = useLiveQuery(
    (session) => readEntryHistory(session, tracker.id, entryId),
    { trackerId: tracker.id },
    entryId,
  );
  const { current, earlier = [] } = history ?? {};
  const trackerHref = `/tracker/${tracker.id}` as const;
  const about = t("versions.about", { days: LIMITS.trashDays });

  async function restore(id: string) {
    await restoreReplacedVersion(ctx, id);
    // The editor underneath still shows the version that has just been replaced.
    router.dismissTo(trackerHref);
    const undo = current && {
      label: t("common:undo"),
      onPress: () => attempt(restoreReplacedVersion(ctx, current.id)),
    };
    showSnackbar(t("versions.restored"), undo);
  }

  return (
    <Screen title={t("versions.title")} subtitle={tracker.name} backTo={trackerHref} scroll={false}>
      {history && (
        <FlatList
          data={current && earlier.length > 0 ? [current, ...earlier] : earlier}
          keyExtractor={({ id }, index) => `${index}/${id}`}
          renderItem={({ item }) => (
            <VersionCard
              tracker={tracker}
              version={item}
              isCurrent={item === current}
              comparedTo={item === current ? earlier[0] : current}
              author={authorOf(item)}
              onRestore={
                item !== current && canLog(tracker) ? () => attempt(restore(item.id)) : undefined
              }
            />
          )}
          ListFooterComponent={
            earlier.length > 0 ? (
              <Text variant="small" tone="muted">
                {about}
              </Text>
            ) : null
          }
          ListEmptyComponent={
            <EmptyState icon="history" title={t("versions.empty")} message={about} />
          }
          contentContainerStyle={styles.list}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ list: { ...LIST_PADDING, gap: SPACE.md } });
