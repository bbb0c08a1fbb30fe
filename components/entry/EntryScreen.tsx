import { router, useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { EntryEditor } from "@/components/entry/EntryEditor";
import { EntryViewer } from "@/components/entry/EntryViewer";
import { UnsavedEntries } from "@/components/entry/UnsavedEntries";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import type { TrackerWithFields } from "@/constants/model";
import { interruptedIn, presetFor } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { blankEntry, openEntry } from "@/services/logging/edits";
import { durationOf } from "@/services/logging/entries";
import { canLog } from "@/services/trackers/access";
import { withDefaults } from "@/services/trackers/defaults";
import { SECOND } from "@/utils/time";

interface Props {
  tracker: TrackerWithFields;
}

export function EntryScreen({ tracker }: Props) {
  const { entryId, resume } = useLocalSearchParams<{ entryId?: string; resume?: string }>();
  const interrupted = resume && interruptedIn(tracker.id);
  if (interrupted && canLog(tracker)) {
    return <EntryEditor key={interrupted.opened.id} tracker={tracker} start={interrupted} />;
  }
  if (entryId) return <StoredEntry key={entryId} tracker={tracker} entryId={entryId} />;
  if (!canLog(tracker)) return <NoEntry tracker={tracker} reason="errors:viewOnly" />;
  return <NewEntry tracker={tracker} />;
}

function NewEntry({ tracker }: Props) {
  const { newId, now } = useAppContext();
  const [opened] = useState(() => {
    const { values: preset, at = now() } = presetFor(tracker.id);
    const values = withDefaults(tracker.fields, preset);
    return blankEntry(newId(), at - (durationOf(tracker.fields, values) ?? 0) * SECOND, values);
  });
  return <EntryEditor tracker={tracker} start={{ opened, isNew: true }} />;
}

function StoredEntry({ tracker, entryId }: Props & { entryId: string }) {
  const { t } = useTranslation("logging");
  // The editor keeps the entry as it was when opened. A viewer's read-only screen follows later
  // changes.
  const found = useLiveQuery((session) => openEntry(session, tracker.id, entryId), {
    ignoresCommits: canLog(tracker),
    trackerId: tracker.id,
  });
  if (found === undefined) return null;
  if (found === null) return <NoEntry tracker={tracker} reason="logging:entry.gone" />;
  const { row, opened } = found;
  const notice = row.skipped ? t("entry.skippedNotice") : undefined;
  if (!canLog(tracker)) return <EntryViewer tracker={tracker} entry={opened} notice={notice} />;
  return <EntryEditor tracker={tracker} start={{ opened, isNew: false }} notice={notice} />;
}

function NoEntry({
  tracker,
  reason,
}: Props & { reason: "errors:viewOnly" | "logging:entry.gone" }) {
  const { t } = useTranslation(["logging", "errors"]);
  const href = `/tracker/${tracker.id}` as const;
  return (
    <Screen title={tracker.name} backTo={href}>
      <UnsavedEntries trackerId={tracker.id} />
      <EmptyState
        icon="information-outline"
        title={t(reason)}
        action={{ label: t("entry.toTracker"), onPress: () => router.dismissTo(href) }}
      />
    </Screen>
  );
}
