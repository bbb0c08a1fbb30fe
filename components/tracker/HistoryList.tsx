import { FlashList, type FlashListRef } from "@shopify/flash-list";
import { type ReactElement, type RefObject, useDeferredValue, useMemo } from "react";
import { Platform, StyleSheet, View } from "react-native";
import { EntryRow } from "@/components/entry/EntryRow";
import { TAB_STOP, useTabOrder } from "@/components/tracker/useTabOrder";
import { SectionTitle } from "@/components/ui/Card";
import { EmptyState } from "@/components/ui/EmptyState";
import { LIST_PADDING } from "@/components/ui/Screen";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";
import type { TrackerWithFields } from "@/constants/model";
import { useAuthors } from "@/hooks/useAuthors";
import { useEntryWording } from "@/hooks/useEntryWording";
import { type HistoryFilter, useHistory } from "@/hooks/useHistory";
import { groupByDay, type HistoryItem } from "@/services/logging/history";
import { canLog } from "@/services/trackers/access";
import type { Day } from "@/utils/time";

interface Props {
  tracker: TrackerWithFields;
  today: Day;
  filter: HistoryFilter;
  header: ReactElement;
  ref: RefObject<FlashListRef<HistoryItem> | null>;
}

const NO_ANCHORING = { disabled: true };

export function HistoryList({ tracker, today, filter, header, ref }: Props) {
  const { format, t } = useEntryWording();
  const { colors } = useAppTheme();
  const { entries, loadMore } = useHistory(tracker, useDeferredValue(filter));
  useTabOrder(ref);
  const authorOf = useAuthors([tracker]);
  const items = useMemo(
    () => groupByDay(entries ?? [], tracker.dayStartHour),
    [entries, tracker.dayStartHour],
  );

  function renderItem({ item }: { item: HistoryItem }) {
    if (item.type === "day") {
      return (
        <View style={styles.day}>
          <SectionTitle>{format.dayHeading(item.day, today)}</SectionTitle>
        </View>
      );
    }
    const paint = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
    return (
      <View
        {...TAB_STOP}
        style={[styles.entry, paint, item.isFirst && styles.first, item.isLast && styles.last]}
      >
        <EntryRow tracker={tracker} entry={item.entry} author={authorOf(item.entry)} />
      </View>
    );
  }

  const isFiltered = filter.search.trim() !== "" || filter.kind !== undefined || !!filter.days;
  const emptyMessage = canLog(tracker) ? "history.empty.message" : "history.empty.viewer";
  const empty = entries && (
    <View style={styles.empty}>
      <EmptyState
        icon={isFiltered ? "magnify" : "playlist-plus"}
        title={t(isFiltered ? "history.noMatch.title" : "history.empty.title")}
        message={t(isFiltered ? "history.noMatch.message" : emptyMessage)}
      />
    </View>
  );

  return (
    <FlashList
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      drawDistance={200}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      // Anchored to a row, the list would scroll the buttons away when a new entry goes above it.
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      // A browser takes any scroll for a drag, also the one that a shorter list of results causes.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={LIST_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  day: { paddingTop: SPACE.lg, paddingBottom: SPACE.sm },
  entry: { overflow: "hidden", borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  empty: { paddingTop: SPACE.lg },
});
