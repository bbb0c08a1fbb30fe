import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { GoalRing } from "@/components/goals/GoalRing";
import { useGoalLook } from "@/components/goals/useGoalLook";
import { CardHeading } from "@/components/home/CardHeading";
import type { CardProps } from "@/components/home/TrackerCard";
import { useLastEntryText } from "@/components/home/useLastEntryText";
import { DueOnCard } from "@/components/schedules/DueOnCard";
import { SecondTimerNotice } from "@/components/timer/SecondTimerNotice";
import { TimerPill } from "@/components/timer/TimerPill";
import { QuickAddGrid } from "@/components/tracker/QuickAddGrid";
import { IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { SPACE } from "@/components/ui/theme";
import type { KnownGoal } from "@/constants/goals";
import type { StoredTracker } from "@/db/trackers";
import { useMainQuickAdd } from "@/hooks/useButtons";
import { useFigures } from "@/hooks/useFigures";
import { useGoalQuery } from "@/hooks/useGoals";
import { useRunningTimers } from "@/hooks/useTimers";
import { useWording } from "@/hooks/useWording";
import { loadProgress } from "@/services/goals/progress";
import { currentGoals } from "@/services/goals/rules";
import { leadsWithFigure, loadHomeFigures } from "@/services/home/figures";
import { canLog } from "@/services/trackers/access";

function GoalHeading({ tracker, goal }: { tracker: StoredTracker; goal: KnownGoal }) {
  const { t } = useTranslation("goals");
  const [progress] = useGoalQuery(tracker, goal, loadProgress);
  const { name, standing, streakLength, ring } = useGoalLook(tracker, goal, progress);
  const about = name === tracker.name ? standing : `${name} · ${standing}`;
  return (
    <CardHeading
      tracker={tracker}
      badge={<GoalRing {...ring} icon={tracker.icon} />}
      caption={streakLength ? `${about}\n${t("streakOf", { length: streakLength })}` : about}
      isCompact
    />
  );
}

function FigureHeading({ tracker }: { tracker: StoredTracker }) {
  const word = useWording();
  const [lead] = useFigures(tracker, loadHomeFigures, tracker.homeFigure) ?? [];
  const lastEntry = useLastEntryText(tracker);
  return (
    <CardHeading
      tracker={tracker}
      badge={<IconBadge name={tracker.icon} size={40} />}
      caption={lead?.value ? `${word(lead.label)}: ${word(lead.value)}\n${lastEntry}` : lastEntry}
      isCompact
    />
  );
}

/** One row for a tracker. A lone button is in the row, and several open in place. */
export function CompactCard({ tracker, handle, listedAbove }: CardProps) {
  const { t } = useTranslation("goals");
  const [timer, secondTimer] = useRunningTimers(tracker.id) ?? [];
  const [isOpen, setOpen] = useState(false);
  const main = useMainQuickAdd(tracker);
  const action =
    main && !isOpen
      ? { icon: "plus", label: `${tracker.name}: ${main.label}`, onPress: main.onPress }
      : {
          icon: isOpen ? "chevron-up" : "chevron-down",
          label: t("home.buttonsOf", { name: tracker.name }),
          "aria-expanded": isOpen,
          onPress: () => setOpen(!isOpen),
        };
  const [goal] = leadsWithFigure(tracker) ? [] : currentGoals(tracker);
  return (
    <Card style={styles.card}>
      <View style={[styles.heading, handle ? styles.withHandle : null]}>
        {goal ? <GoalHeading tracker={tracker} goal={goal} /> : <FigureHeading tracker={tracker} />}
        {canLog(tracker) && <IconButton tonal {...action} />}
        {handle}
      </View>
      {isOpen && canLog(tracker) && <QuickAddGrid tracker={tracker} />}
      {timer && (
        <View style={styles.timer}>
          <TimerPill grow tracker={tracker} timer={timer} />
        </View>
      )}
      {secondTimer && canLog(tracker) && (
        <SecondTimerNotice tracker={tracker} timer={secondTimer} />
      )}
      <DueOnCard withoutLater tracker={tracker} listedAbove={listedAbove} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACE.md, paddingVertical: SPACE.sm, gap: SPACE.sm },
  heading: { flexDirection: "row", alignItems: "center", minHeight: 54 },
  timer: { flexDirection: "row" },
  withHandle: { marginRight: -SPACE.md },
});
