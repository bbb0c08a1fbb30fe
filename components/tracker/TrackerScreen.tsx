import type { FlashListRef } from "@shopify/flash-list";
import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { Keyboard, StyleSheet, View } from "react-native";
import { SHARED_ROW, TimerControl } from "@/components/timer/TimerControl";
import { HistoryFilters } from "@/components/tracker/HistoryFilters";
import { HistoryList } from "@/components/tracker/HistoryList";
import { QuickAddGrid } from "@/components/tracker/QuickAddGrid";
import { OverviewReads, TrackerOverview } from "@/components/tracker/TrackerOverview";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { openNewEntry } from "@/hooks/navigation";
import { NO_FILTER } from "@/hooks/useHistory";
import { useNow } from "@/hooks/useNow";
import { useTrackerMenu } from "@/hooks/useTrackerMenu";
import { useWording } from "@/hooks/useWording";
import type { HistoryItem } from "@/services/logging/history";
import { templateOf } from "@/services/templates/registry";
import { canLog } from "@/services/trackers/access";
import { dayOf, MINUTE, momentAt } from "@/utils/time";

export function TrackerScreen({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("logging");
  const [filter, setFilter] = useState(NO_FILTER);
  const menu = useTrackerMenu(tracker, filter.days);
  const today = dayOf(momentAt(useNow(MINUTE)), tracker.dayStartHour);
  const isLogger = canLog(tracker);
  const word = useWording();
  const [isEmpty, setEmpty] = useState(false);

  // While searching, only the history shows, so that the results fit above the keyboard.
  const [isHistoryAlone, setHistoryAlone] = useState(false);
  const [isFiltering, setFiltering] = useState(false);
  const list = useRef<FlashListRef<HistoryItem>>(null);
  function showHistoryAlone() {
    setHistoryAlone(true);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }
  function showAll() {
    Keyboard.dismiss();
    setHistoryAlone(false);
    setFiltering(false);
    setFilter(NO_FILTER);
    list.current?.scrollToOffset({ offset: 0, animated: false });
  }
  function toggleFilters() {
    setFiltering(!isFiltering);
    showHistoryAlone();
  }

  const header = (
    <View style={styles.header}>
      {isHistoryAlone ? (
        <HistoryFilters
          isOpen={isFiltering}
          onToggle={toggleFilters}
          tracker={tracker}
          today={today}
          filter={filter}
          onChange={setFilter}
        />
      ) : (
        <TrackerOverview tracker={tracker} isEmpty={isEmpty} />
      )}
    </View>
  );
  const subtitle = word([
    tracker.shared ? t(isLogger ? "home.shared" : "home.viewOnly") : "",
    templateOf(tracker)?.subtitle?.(tracker, today) ?? "",
  ]);
  const actions = [
    { icon: "magnify", label: t("history.openSearch"), onPress: showHistoryAlone },
    { icon: "filter-outline", label: t("history.filter"), onPress: toggleFilters },
  ];

  return (
    <Screen
      title={tracker.name}
      subtitle={isHistoryAlone ? t("history.title") : subtitle}
      actions={isHistoryAlone || isEmpty ? [] : actions}
      onBack={isHistoryAlone ? showAll : undefined}
      menu={menu}
      scroll={false}
      footer={
        // On a phone the open filter panel would cover the results.
        isFiltering ? (
          <Button grow label={t("history.show")} onPress={toggleFilters} />
        ) : (
          isLogger && (
            <>
              {!isHistoryAlone && <QuickAddGrid docked tracker={tracker} />}
              <TimerControl tracker={tracker} />
              <Button
                grow
                style={SHARED_ROW}
                icon="plus"
                label={t("tracker.add")}
                onPress={() => openNewEntry(tracker.id)}
              />
            </>
          )
        )
      }
    >
      <HistoryList
        ref={list}
        tracker={tracker}
        today={today}
        filter={filter}
        header={header}
        whileLoading={<OverviewReads tracker={tracker} />}
        onEmptyChange={setEmpty}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ header: { gap: SPACE.sm } });
