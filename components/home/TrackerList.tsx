import { memo, type ReactNode, type Ref, useState } from "react";
import { StyleSheet, View } from "react-native";
import { ArchivedTrackers } from "@/components/home/ArchivedTrackers";
import { CompactCard } from "@/components/home/CompactCard";
import { DueToday, VisitContext } from "@/components/home/DueToday";
import { TrackerCard } from "@/components/home/TrackerCard";
import type { ListHandle } from "@/components/ui/DragList";
import { ReorderableList } from "@/components/ui/ReorderableList";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { useDueToday } from "@/hooks/useDueToday";
import { useAttempt } from "@/hooks/useProblemText";
import { type DueGroup, scheduleIdsOf } from "@/services/home/dueToday";
import type { HomeSettings } from "@/services/home/settings";
import { reorderTrackers } from "@/services/trackers/trackers";

interface Props extends HomeSettings {
  stored: StoredTracker[];
  notices: ReactNode;
  ref: Ref<ListHandle>;
}

/** What is due today, the cards, the archived trackers and the notices, in that order. */
export function TrackerList(props: Props) {
  const { groups, visit } = useDueToday(
    props.stored.filter(({ id }) => !props.archivedIds.includes(id)),
  );
  // The cards wait, or they would jump down when what is due arrives above them.
  return <VisitContext value={visit}>{groups && <List {...props} groups={groups} />}</VisitContext>;
}

/** A visit ends just as the next screen opens, which is no time to draw every card again. */
const List = memo(function List({ ref, ...props }: Props & { groups: DueGroup[] }) {
  const { stored, archivedIds, isCompact, notices, groups } = props;
  const ctx = useAppContext();
  const attempt = useAttempt();
  const [dragged, setDragged] = useState<{ from: unknown; order: StoredTracker[] }>();
  const ordered = dragged?.from === stored ? dragged.order : stored;
  const shown = ordered.filter(({ id }) => !archivedIds.includes(id));
  const archived = ordered.filter(({ id }) => archivedIds.includes(id));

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
      header={<DueToday trackers={shown} groups={groups} />}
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
});

const styles = StyleSheet.create({ footer: { gap: SPACE.md } });
