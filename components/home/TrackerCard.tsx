import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { HomeFigure } from "@/components/insights/HomeFigure";
import { DueList } from "@/components/schedules/DueList";
import { SecondTimerNotice } from "@/components/timer/SecondTimerNotice";
import { TimerPill } from "@/components/timer/TimerPill";
import { QuickAddGrid } from "@/components/tracker/QuickAddGrid";
import { Card } from "@/components/ui/Card";
import { Icon, IconBadge } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET } from "@/components/ui/theme";
import { latestEntry } from "@/db/entries";
import type { StoredTracker } from "@/db/trackers";
import { openTracker } from "@/hooks/navigation";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { useRunningTimers } from "@/hooks/useTimers";
import { canLog } from "@/services/trackers/access";
import { MINUTE } from "@/utils/time";

function LastEntry({ tracker, isBrief }: { tracker: StoredTracker; isBrief: boolean }) {
  const { format, t } = useEntryWording();
  const now = useNow(MINUTE / 4);
  const last = useLiveQuery((session) => latestEntry(session, tracker), {
    trackerId: tracker.id,
  });
  const when = last && format.relative(last.occurredAt, now);
  const text = when && !isBrief ? t("home.lastEntry", { when }) : when;
  return (
    <Text variant="caption" tone="muted" numberOfLines={1} style={styles.lastEntry}>
      {text === null ? t("home.noEntries") : text}
    </Text>
  );
}

/** The timer sits in the heading and what is due comes last, so neither moves the buttons. */
export function TrackerCard({ tracker, handle }: { tracker: StoredTracker; handle: ReactNode }) {
  const { t } = useEntryWording();
  const [timer, secondTimer] = useRunningTimers(tracker.id) ?? [];
  return (
    <Card style={styles.card}>
      <View style={[styles.heading, handle ? styles.withHandle : null]}>
        <Touchable onPress={() => openTracker(tracker.id)} style={styles.open}>
          <IconBadge name={tracker.icon} />
          <View style={styles.titles}>
            <View style={styles.name}>
              <Text variant="title" numberOfLines={1} style={styles.shrink}>
                {tracker.name}
              </Text>
              {tracker.shared && (
                <View role="img" aria-label={t(canLog(tracker) ? "home.shared" : "home.viewOnly")}>
                  <Icon name="account-multiple-outline" size={20} tone="accent" />
                </View>
              )}
              {!timer && <Icon name="chevron-right" size={20} />}
            </View>
            <LastEntry tracker={tracker} isBrief={timer !== undefined} />
          </View>
        </Touchable>
        {timer && <TimerPill tracker={tracker} timer={timer} />}
        {handle}
      </View>
      <HomeFigure tracker={tracker} />
      {canLog(tracker) && <QuickAddGrid tracker={tracker} />}
      {secondTimer && canLog(tracker) && (
        <SecondTimerNotice tracker={tracker} timer={secondTimer} />
      )}
      <DueList compact tracker={tracker} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: 10 },
  heading: { flexDirection: "row", alignItems: "center" },
  withHandle: { marginRight: -SPACE.md },
  open: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 10,
    minHeight: TARGET,
    borderRadius: RADIUS.field,
  },
  titles: { flex: 1 },
  name: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  shrink: { flexShrink: 1 },
  lastEntry: { minHeight: 16 },
});
