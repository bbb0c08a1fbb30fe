import type { ReactNode } from "react";
import { StyleSheet, View } from "react-native";
import { GoalLine } from "@/components/goals/GoalLine";
import { CardHeading } from "@/components/home/CardHeading";
import { useLastEntryText } from "@/components/home/useLastEntryText";
import { DoseTimeline } from "@/components/insights/DoseTimeline";
import { HomeFigure } from "@/components/insights/HomeFigure";
import { DueOnCard } from "@/components/schedules/DueOnCard";
import { SecondTimerNotice } from "@/components/timer/SecondTimerNotice";
import { TimerPill } from "@/components/timer/TimerPill";
import { QuickAddGrid } from "@/components/tracker/QuickAddGrid";
import { Card } from "@/components/ui/Card";
import { Icon, IconBadge } from "@/components/ui/Icon";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useRunningTimers } from "@/hooks/useTimers";
import { currentGoals } from "@/services/goals/rules";
import { leadsWithFigure } from "@/services/home/figures";
import { canLog } from "@/services/trackers/access";

/** The tracker's own screen has the rest. */
const MOST_GOALS = 3;

export interface CardProps {
  tracker: StoredTracker;
  handle: ReactNode;
  /** The ids of its schedules that Home lists above the cards. */
  listedAbove: readonly string[];
}

function Heading({ tracker, hasTimer }: { tracker: StoredTracker; hasTimer: boolean }) {
  return (
    <CardHeading
      tracker={tracker}
      badge={<IconBadge name={tracker.icon} />}
      caption={useLastEntryText(tracker, hasTimer)}
      afterName={!hasTimer && <Icon name="chevron-right" size={20} />}
    />
  );
}

/** The timer sits in the heading and what comes and goes is last, so neither moves the buttons. */
export function TrackerCard({ tracker, handle, listedAbove }: CardProps) {
  const [timer, secondTimer] = useRunningTimers(tracker.id) ?? [];
  const goals = currentGoals(tracker).slice(0, MOST_GOALS);
  return (
    <Card style={styles.card}>
      <View style={[styles.heading, handle ? styles.withHandle : null]}>
        <Heading tracker={tracker} hasTimer={timer !== undefined} />
        {timer && <TimerPill tracker={tracker} timer={timer} />}
        {handle}
      </View>
      {leadsWithFigure(tracker) && <HomeFigure tracker={tracker} />}
      {goals.map((goal) => (
        <GoalLine key={goal.id} tracker={tracker} goal={goal} />
      ))}
      {canLog(tracker) && <QuickAddGrid tracker={tracker} />}
      {secondTimer && canLog(tracker) && (
        <SecondTimerNotice tracker={tracker} timer={secondTimer} />
      )}
      <DoseTimeline plain tracker={tracker} />
      <DueOnCard tracker={tracker} listedAbove={listedAbove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, gap: 10 },
  heading: { flexDirection: "row", alignItems: "center" },
  withHandle: { marginRight: -SPACE.md },
});
