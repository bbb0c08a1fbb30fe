import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AddToDay } from "@/components/calendar/AddToDay";
import { DayEntries } from "@/components/calendar/DayEntries";
import { EmptyState } from "@/components/ui/EmptyState";
import { type DayMark, MonthCalendar } from "@/components/ui/MonthCalendar";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SPACE, themeFor, useAppTheme } from "@/components/ui/theme";
import type { Tracker } from "@/constants/model";
import { useMonthCounts } from "@/hooks/useCalendar";
import { useNow } from "@/hooks/useNow";
import { useTrackers } from "@/hooks/useTracker";
import { monthOf } from "@/utils/months";
import { type Day, dayOf, MINUTE, momentAt } from "@/utils/time";

export function CalendarScreen() {
  const { t } = useTranslation("calendar");
  const { dark } = useAppTheme();
  // After midnight, "today" stays the day before until the first tracker's day starts.
  const dayStarts = useTrackers()?.map(({ dayStartHour }) => dayStartHour);
  const today = dayOf(momentAt(useNow(MINUTE)), dayStarts?.length ? Math.min(...dayStarts) : 0);
  // Null means today, and moves on when the day changes.
  const [chosen, setChosen] = useState<Day | null>(null);
  const day = chosen ?? today;
  const month = useMonthCounts(day);
  const markColor = ({ color }: Tracker) => themeFor(color, dark).colors.mark;

  const marks = new Map<Day, DayMark>();
  const marked = new Set<Tracker>();
  for (const [markedDay, counts] of month?.counts ?? []) {
    const spoken = counts.map(({ tracker, count }) => t("count", { name: tracker.name, count }));
    const dots = counts.map(({ tracker }) => markColor(tracker));
    marks.set(markedDay, { label: spoken.join(", "), dots });
    for (const { tracker } of counts) marked.add(tracker);
  }

  if (dayStarts?.length === 0) {
    return (
      <Screen tab title={t("title")}>
        <EmptyState
          icon="calendar-blank-outline"
          title={t("noTrackers.title")}
          message={t("noTrackers.message")}
          action={{ label: t("noTrackers.action"), onPress: () => router.navigate("/new") }}
        />
      </Screen>
    );
  }

  const toToday = { icon: "calendar-today", label: t("toToday"), onPress: () => setChosen(null) };
  return (
    <Screen tab title={t("title")} actions={day === today ? [] : [toToday]}>
      <View style={styles.month}>
        <MonthCalendar
          month={day}
          today={today}
          selected={day}
          marks={marks}
          onSelect={(tapped) => setChosen(tapped === today ? null : tapped)}
          onMonthChange={(first) => setChosen(first === monthOf(today).from ? null : first)}
        />
        <View style={styles.legend}>
          {month?.trackers
            .filter((tracker) => marked.has(tracker))
            .map((tracker) => (
              <View key={tracker.id} style={styles.key}>
                <View style={[styles.dot, { backgroundColor: markColor(tracker) }]} />
                <Text variant="caption" tone="muted" style={styles.name}>
                  {tracker.name}
                </Text>
              </View>
            ))}
        </View>
      </View>
      {day <= today && <AddToDay day={day} />}
      {month && <DayEntries day={day} today={today} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  month: { gap: SPACE.sm },
  legend: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: SPACE.lg },
  key: { flexDirection: "row", alignItems: "center", gap: 6, maxWidth: "100%" },
  dot: { width: 8, height: 8, borderRadius: 4 },
  name: { flexShrink: 1 },
});
