import type { FlashListRef, ListRenderItemInfo } from "@shopify/flash-list";
import {
  type ReactElement,
  type RefObject,
  useDeferredValue,
  useLayoutEffect,
  useMemo,
} from "react";
import { Platform, StyleSheet, useWindowDimensions, View } from "react-native";
import { EntryRow } from "@/components/entry/EntryRow";
import { DayHeading } from "@/components/tracker/DayHeading";
import { EmptyHistory } from "@/components/tracker/EmptyHistory";
import { FirstRowsFirst } from "@/components/tracker/FirstRowsFirst";
import { TAB_STOP, useTabOrder } from "@/components/tracker/useTabOrder";
import { EmptyState } from "@/components/ui/EmptyState";
import { LIST_PADDING } from "@/components/ui/Screen";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";
import type { TrackerWithFields } from "@/constants/model";
import { useAuthors } from "@/hooks/useAuthors";
import { useEntryWording } from "@/hooks/useEntryWording";
import { type HistoryFilter, useHistory } from "@/hooks/useHistory";
import { useWording } from "@/hooks/useWording";
import { groupByDay, type HistoryItem } from "@/services/logging/history";
import type { Day } from "@/utils/time";

interface Props {
  tracker: TrackerWithFields;
  today: Day;
  filter: HistoryFilter;
  header: ReactElement;
  whileLoading: ReactElement;
  /** Told whether the tracker has no entries at all. */
  onEmptyChange: (isEmpty: boolean) => void;
  ref: RefObject<FlashListRef<HistoryItem> | null>;
}

const NO_ANCHORING = { disabled: true };
const ROW_HEIGHT = 57;
/** The height of the bar, the figures and the footer. */
const AROUND_ROWS = 400;

export function HistoryList({ ref, ...props }: Props) {
  const { tracker, today, filter, header, whileLoading, onEmptyChange } = props;
  const { format, t } = useEntryWording();
  const { colors } = useAppTheme();
  const { height } = useWindowDimensions();
  const word = useWording();
  const { page, loadMore } = useHistory(tracker, useDeferredValue(filter));
  const entries = page?.rows;
  const isFiltered = page?.isFiltered;
  const isEmpty = entries?.length === 0 && !isFiltered;
  useLayoutEffect(() => onEmptyChange(isEmpty), [isEmpty, onEmptyChange]);
  useTabOrder(ref);
  const authorOf = useAuthors([tracker]);
  const items = useMemo(
    () => groupByDay(entries ?? [], tracker.dayStartHour),
    [entries, tracker.dayStartHour],
  );

  const dayIndices = useMemo(
    () => items.flatMap(({ type }, index) => (type === "day" ? [index] : [])),
    [items],
  );

  function renderItem({ item, target }: ListRenderItemInfo<HistoryItem>) {
    if (item.type === "day") {
      return (
        <DayHeading
          title={format.dayHeading(item.day, today)}
          totals={word(page?.totals[item.day] ?? [])}
          isStuck={target === "StickyHeader"}
        />
      );
    }
    const paint = { backgroundColor: colors.surface, borderColor: colors.outlineVariant };
    return (
      <View
        {...TAB_STOP}
        style={[styles.entry, paint, item.isFirst && styles.first, item.isLast && styles.last]}
      >
        <EntryRow
          tracker={tracker}
          entry={item.entry}
          author={authorOf(item.entry)}
          extra={word(page?.extras[item.entry.id] ?? "")}
        />
      </View>
    );
  }

  if (!entries) return whileLoading;

  const empty = (
    <View style={styles.empty}>
      {isFiltered ? (
        <EmptyState
          icon="magnify"
          title={t("history.noMatch.title")}
          message={t("history.noMatch.message")}
        />
      ) : (
        <EmptyHistory tracker={tracker} />
      )}
    </View>
  );

  return (
    <FirstRowsFirst
      inSight={Math.max(2, Math.ceil((height - AROUND_ROWS) / ROW_HEIGHT))}
      ref={ref}
      data={items}
      renderItem={renderItem}
      keyExtractor={({ key }) => key}
      getItemType={({ type }) => type}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      stickyHeaderIndices={dayIndices}
      drawDistance={200}
      onEndReached={loadMore}
      onEndReachedThreshold={1.5}
      // If the list kept a row in place, a new entry above that row would scroll the buttons out of
      // view.
      maintainVisibleContentPosition={NO_ANCHORING}
      keyboardShouldPersistTaps="handled"
      // A browser treats every scroll as a drag, including the one caused when the list of results
      // gets shorter.
      keyboardDismissMode={Platform.OS === "web" ? "none" : "on-drag"}
      contentContainerStyle={LIST_PADDING}
    />
  );
}

const styles = StyleSheet.create({
  entry: { overflow: "hidden", borderWidth: 1, borderTopWidth: 0 },
  first: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  last: { borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  empty: { paddingTop: SPACE.sm },
});
