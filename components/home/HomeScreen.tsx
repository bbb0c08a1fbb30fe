import { router } from "expo-router";
import { type ReactElement, useState } from "react";
import { useTranslation } from "react-i18next";
import { BackupNotice } from "@/components/backup/BackupNotice";
import { UnsavedEntries } from "@/components/entry/UnsavedEntries";
import { TrackerCard } from "@/components/home/TrackerCard";
import { useHomeNotices } from "@/components/sync/SyncNotices";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { ReorderableList } from "@/components/ui/ReorderableList";
import { Screen } from "@/components/ui/Screen";
import { TrackerTint } from "@/components/ui/TrackerTint";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { useResumeEditor } from "@/hooks/useResumeEditor";
import { useTrackers } from "@/hooks/useTracker";
import { reorderTrackers } from "@/services/trackers/trackers";

const addTracker = () => router.navigate("/new");

export function HomeScreen() {
  const { t } = useTranslation("logging");
  const trackers = useTrackers();
  const notices = useHomeNotices();
  useResumeEditor();
  const isEmpty = trackers?.length === 0;
  const noticeList = (
    <>
      <UnsavedEntries />
      {notices.list}
      <BackupNotice />
    </>
  );
  return (
    <Screen
      tab
      title={t("home.title")}
      scroll={isEmpty}
      actions={[...notices.actions, { icon: "plus", label: t("home.add"), onPress: addTracker }]}
    >
      {isEmpty && noticeList}
      {isEmpty ? <Welcome /> : trackers && <Cards stored={trackers} footer={noticeList} />}
    </Screen>
  );
}

function Welcome() {
  const { t } = useTranslation(["logging", "backup"]);
  return (
    <>
      <EmptyState
        icon="shield-lock-outline"
        title={t("home.empty.title")}
        message={t("home.empty.message")}
        action={{ icon: "plus", label: t("home.empty.action"), onPress: addTracker }}
      />
      <Button mode="text" label={t("home.empty.join")} onPress={() => router.navigate("/join")} />
      <Button
        mode="text"
        label={t("home.empty.account")}
        onPress={() => router.navigate("/account")}
      />
      <Button
        mode="text"
        label={t("backup:restore.title")}
        onPress={() => router.navigate("/backup/restore")}
      />
    </>
  );
}

function Cards({ stored, footer }: { stored: StoredTracker[]; footer: ReactElement }) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const [dragged, setDragged] = useState<{ from: unknown; order: StoredTracker[] }>();
  return (
    <ReorderableList
      items={dragged?.from === stored ? dragged.order : stored}
      footer={footer}
      keyOf={({ id }) => id}
      nameOf={({ name }) => name}
      onReorder={(order) => {
        setDragged({ from: stored, order });
        void attempt(
          reorderTrackers(
            ctx,
            order.map(({ id }) => id),
          ),
        );
      }}
      renderItem={(tracker, handle) => (
        <TrackerTint color={tracker.color}>
          <TrackerCard tracker={tracker} handle={handle} />
        </TrackerTint>
      )}
    />
  );
}
