import { type ReactNode, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ArchivedTrackers } from "@/components/home/ArchivedTrackers";
import { CompactCard } from "@/components/home/CompactCard";
import { DueToday } from "@/components/home/DueToday";
import { TrackerCard } from "@/components/home/TrackerCard";
import { type ListHandle, ReorderableList } from "@/components/ui/ReorderableList";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { useDueToday } from "@/hooks/useDueToday";
import { useAttempt } from "@/hooks/useProblemText";
import { scheduleIdsOf } from "@/services/home/dueToday";
import type { HomeSettings } from "@/services/home/settings";
import { reorderTrackers } from "@/services/trackers/trackers";

interface Props extends HomeSettings {
  stored: StoredTracker[];
  notices: ReactNode;
  ref: Ref<ListHandle>;
}

/** What is due today, the cards, the archived trackers and the notices, in that order. */
export function TrackerList({ stored, archivedIds, isCompact, notices, ref }: Props) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const [dragged, setDragged] = useState<{ from: unknown; order: StoredTracker[] }>();
  const ordered = dragged?.from === stored ? dragged.order : stored;
  const shown = ordered.filter(({ id }) => !archivedIds.includes(id));
  const archived = ordered.filter(({ id }) => archivedIds.includes(id));
  const { groups, visit } = useDueToday(shown);
  // The cards wait, or they would jump down when what is due arrives above them.
  if (!groups) return null;

  function reorder(moved: StoredTracker[]) {
    const order = [...moved, ...archived];
    setDragged({ from: stored, order });
    const ids = order.map(({ id }) => id);
    void attempt(reorderTrackers(ctx, ids));
  }

  const Card = isCompact ? CompactCard : TrackerCard;
  return (
    <ReorderableList
      ref={ref}
      items={shown}
      gap={isCompact ? SPACE.sm : SPACE.lg}
      header={<DueToday trackers={shown} groups={groups} visit={visit} />}
      footer={
        <View style={styles.footer}>
          <ArchivedTrackers trackers={archived} />
          {notices}
        </View>
      }
      keyOf={({ id }) => id}
      nameOf={({ name }) => name}
      onReorder={reorder}
      renderItem={(tracker, handle) => {
        const listed = groups.find(({ trackerId }) => trackerId === tracker.id)?.items;
        return (
          <TrackerTint color={tracker.color}>
            <Card tracker={tracker} handle={handle} listedAbove={scheduleIdsOf(listed)} />
          </TrackerTint>
        );
      }}
    />
  );
}

const styles = StyleSheet.create({ footer: { gap: SPACE.md } });
