import { dequal } from "dequal";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ActivityIndicator, ScrollView, StyleSheet, View } from "react-native";
import { Segments, Tabs } from "@/components/insights/Choices";
import { IfSlow } from "@/components/insights/later";
import { Pager } from "@/components/insights/Pager";
import { TopicCards } from "@/components/insights/TopicCards";
import { EmptyState } from "@/components/ui/EmptyState";
import { Screen } from "@/components/ui/Screen";
import { COLUMN, SPACE, useAppTheme } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { openNewEntry } from "@/hooks/navigation";
import { useFormat } from "@/hooks/useFormat";
import { useInsights } from "@/hooks/useInsights";
import type { Topic } from "@/services/insights/model";
import { RANGES, type Range } from "@/services/insights/periods";
import { firstRangeOf } from "@/services/insights/sections";
import { canLog } from "@/services/trackers/access";

export function InsightsScreen({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("insights");
  const { colors } = useAppTheme();
  const weekStart = useFormat().firstWeekday;
  const [{ range, back }, setView] = useState({ range: firstRangeOf(tracker), back: 0 });
  const [chosenTopic, setTopic] = useState<Topic | null>(null);
  const view = { range, back, weekStart };
  const loaded = useInsights(tracker, view);
  const insights = loaded?.insights;
  const spinner = (
    <ActivityIndicator aria-label={t("loading")} color={colors.primary} style={styles.wait} />
  );
  const frame = {
    title: t("title"),
    subtitle: tracker.name,
    backTo: `/tracker/${tracker.id}` as const,
  };
  const chooseRange = (chosen: Range) => setView({ range: chosen, back: 0 });

  if (!insights) {
    return (
      <Screen {...frame}>
        {insights === undefined ? (
          <IfSlow>{spinner}</IfSlow>
        ) : (
          <EmptyState
            icon="chart-box-outline"
            title={t("empty.title")}
            message={t("empty.message")}
            action={
              canLog(tracker)
                ? {
                    label: t("empty.action"),
                    icon: "plus",
                    onPress: () => openNewEntry(tracker.id),
                  }
                : undefined
            }
          />
        )}
      </Screen>
    );
  }

  // The open tab stays listed even if this range has no cards for it.
  const topics = [...new Set([...insights.topics, ...(chosenTopic ? [chosenTopic] : [])])];
  const topic = chosenTopic ?? topics[0] ?? "overview";
  const hasTopic = !loaded.only || loaded.only === topic;
  const ranges = RANGES.map((value) => ({ value, label: t(`ranges.${value}`) }));
  return (
    <Screen
      {...frame}
      scroll={false}
      footer={
        <Segments label={t("ranges.label")} options={ranges} value={range} onChange={chooseRange} />
      }
    >
      <View style={COLUMN}>
        {topics.length > 1 && (
          <Tabs
            label={t("topicsLabel")}
            options={topics.map((value) => ({ value, label: t(`topics.${value}`) }))}
            value={topic}
            onChange={setTopic}
          />
        )}
        <Pager
          insights={insights}
          back={back}
          onChange={(next) => setView({ range, back: next })}
        />
      </View>
      <View style={styles.fill}>
        <ScrollView key={topic} contentContainerStyle={styles.cards}>
          {hasTopic && (
            <TopicCards
              tracker={tracker}
              insights={insights}
              topic={topic}
              onShowAll={insights.hasEarlier || back > 0 ? () => chooseRange("all") : undefined}
            />
          )}
        </ScrollView>
        {!(hasTopic && dequal(loaded.view, view)) && (
          <IfSlow>
            <View style={[StyleSheet.absoluteFill, { backgroundColor: colors.background }]}>
              {spinner}
            </View>
          </IfSlow>
        )}
      </View>
    </Screen>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  wait: { marginTop: SPACE.xl },
  cards: { ...COLUMN, padding: SPACE.lg, paddingTop: 0, gap: SPACE.lg },
});
