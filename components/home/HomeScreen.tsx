import { router } from "expo-router";
import { type ReactNode, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { createStore, type StoreApi, useStore } from "zustand";
import { BackupNotice } from "@/components/backup/BackupNotice";
import { UnsavedEntries } from "@/components/entry/UnsavedEntries";
import { TrackerList } from "@/components/home/TrackerList";
import { Welcome } from "@/components/home/Welcome";
import { useHomeNotices } from "@/components/sync/SyncNotices";
import type { AppBarProps } from "@/components/ui/AppBar";
import { Button } from "@/components/ui/Button";
import type { ListHandle } from "@/components/ui/DragList";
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

interface ListScreenProps extends Required<Pick<AppBarProps, "title" | "actions">> {
  /** A store, so that a notice that appears redraws the bar and not every card. */
  hasNotices: StoreApi<boolean>;
  /** The actions that lead the bar while there are notices. */
  withNotices: NonNullable<AppBarProps["actions"]>;
  children: ReactNode;
}

function ListScreen({ hasNotices, withNotices, actions, ...screen }: ListScreenProps) {
  const first = useStore(hasNotices) ? withNotices : [];
  return <Screen tab scroll={false} {...screen} actions={[...first, ...actions]} />;
}

export function HomeScreen() {
  const { t } = useTranslation(["logging", "goals"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const trackers = useTrackers();
  const settings = useLiveQuery(readHomeSettings);
  const syncNotices = useHomeNotices();
  const list = useRef<ListHandle>(null);
  const [hasNotices] = useState(() => createStore(() => false));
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
    ...syncNotices.actions,
    ...(isCompact || (trackers?.length ?? 0) >= COMPACT_FROM ? [layout] : []),
    add,
  ];
  return (
    <ListScreen
      title={t("home.title")}
      actions={actions}
      hasNotices={hasNotices}
      withNotices={syncNotices.actions.length > 0 ? [] : [toNotices]}
    >
      {trackers && settings && (
        <TrackerList
          ref={list}
          stored={trackers}
          {...settings}
          notices={
            <View
              style={styles.notices}
              onLayout={({ nativeEvent }) => hasNotices.setState(nativeEvent.layout.height > 0)}
            >
              {notices}
            </View>
          }
        />
      )}
    </ListScreen>
  );
}

const styles = StyleSheet.create({ notices: { gap: SPACE.md } });
