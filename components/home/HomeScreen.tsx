import { router } from "expo-router";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { BackupNotice } from "@/components/backup/BackupNotice";
import { UnsavedEntries } from "@/components/entry/UnsavedEntries";
import { TrackerList } from "@/components/home/TrackerList";
import { Welcome } from "@/components/home/Welcome";
import { useHomeNotices } from "@/components/sync/SyncNotices";
import { Button } from "@/components/ui/Button";
import type { ListHandle } from "@/components/ui/ReorderableList";
import { Screen } from "@/components/ui/Screen";
import { SPACE } from "@/components/ui/theme";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { useResumeEditor } from "@/hooks/useResumeEditor";
import { useTrackers } from "@/hooks/useTracker";
import { readHomeSettings, setCompact } from "@/services/home/settings";

/** Fewer cards than this fit on a screen as they are. */
const COMPACT_FROM = 3;

const addTracker = () => router.navigate("/new");

export function HomeScreen() {
  const { t } = useTranslation(["logging", "goals"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const trackers = useTrackers();
  const settings = useLiveQuery(readHomeSettings);
  const syncNotices = useHomeNotices();
  const list = useRef<ListHandle>(null);
  const [hasNotices, setHasNotices] = useState(false);
  useResumeEditor();

  const notices = (
    <>
      <UnsavedEntries />
      {syncNotices.list}
      <BackupNotice />
    </>
  );
  const add = { icon: "plus", label: t("home.add"), onPress: addTracker };
  if (trackers?.length === 0) {
    return (
      <Screen
        tab
        title={t("home.title")}
        actions={[...syncNotices.actions, add]}
        footer={<Button grow icon="plus" label={t("home.empty.action")} onPress={addTracker} />}
      >
        {notices}
        <Welcome />
      </Screen>
    );
  }

  // Notices follow the cards so that they move no button, and the bar points to them.
  const toNotices = {
    icon: "message-alert-outline",
    label: t("goals:home.notices"),
    onPress: () => list.current?.scrollToEnd(),
  };
  const isCompact = settings?.isCompact ?? false;
  const layout = {
    icon: isCompact ? "view-agenda-outline" : "view-sequential-outline",
    label: t(isCompact ? "goals:home.full" : "goals:home.compact"),
    onPress: () => attempt(setCompact(ctx, !isCompact)),
  };
  const actions = [
    ...(hasNotices && syncNotices.actions.length === 0 ? [toNotices] : syncNotices.actions),
    ...(isCompact || (trackers?.length ?? 0) >= COMPACT_FROM ? [layout] : []),
    add,
  ];
  return (
    <Screen tab title={t("home.title")} scroll={false} actions={actions}>
      {trackers && settings && (
        <TrackerList
          ref={list}
          stored={trackers}
          {...settings}
          notices={
            <View
              style={styles.notices}
              onLayout={({ nativeEvent }) => setHasNotices(nativeEvent.layout.height > 0)}
            >
              {notices}
            </View>
          }
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACE.md } });
