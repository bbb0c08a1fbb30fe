import { router, useLocalSearchParams } from "expo-router";
import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { UnsavedEntries } from "@/components/entry/UnsavedEntries";
import { TrackerNotices } from "@/components/sync/SyncNotices";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { TrackerTint } from "@/components/ui/TrackerTint";
import type { StoredTracker } from "@/db/trackers";
import { useTracker } from "@/hooks/useTracker";

/** For routes under `/tracker/[id]`: loads the tracker and tints the screen, or says it is gone. */
export function TrackerScope({ children }: { children: (tracker: StoredTracker) => ReactNode }) {
  const { id } = useLocalSearchParams<{ id: string }>();
  const { t } = useTranslation("logging");
  const tracker = useTracker(id);
  if (tracker) return <TrackerTint color={tracker.color}>{children(tracker)}</TrackerTint>;
  if (tracker === undefined) return null;
  return (
    <Screen title="">
      <TrackerNotices trackerId={id} />
      <UnsavedEntries trackerId={id} />
      <EmptyState
        icon="magnify-close"
        title={t("tracker.gone.title")}
        message={t("tracker.gone.message")}
        action={{ label: t("tracker.gone.action"), onPress: () => router.dismissTo("/") }}
      />
    </Screen>
  );
}
