import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { CompareLink } from "@/components/compare/CompareLink";
import { GoalCards } from "@/components/goals/GoalCards";
import { Deferred } from "@/components/insights/later";
import { MonthCard } from "@/components/insights/MonthCard";
import { SectionCard } from "@/components/insights/SectionCard";
import { DoseClashes } from "@/components/medicines/DoseClashes";
import { MedicineCards } from "@/components/medicines/MedicineCards";
import { DueList } from "@/components/schedules/DueList";
import { EmptyState } from "@/components/ui/EmptyState";
import type { StoredTracker } from "@/db/trackers";
import { useMedicines } from "@/hooks/useSchedules";
import type { Topic } from "@/services/insights/model";
import { moodFieldOf } from "@/services/insights/monthDays";
import type { Insights } from "@/services/insights/sections";

/** As many cards as a phone shows before any scrolling. */
const IN_SIGHT = 2;

interface Props {
  tracker: StoredTracker;
  insights: Insights;
  topic: Topic;
  /** Left out when the range already holds all of history. */
  onShowAll?: () => void;
}

/** A medicine's card lists its doses, which "Nothing in this range" below it would contradict. */
function UnlessMedicines({ tracker, children }: { tracker: StoredTracker; children: ReactNode }) {
  const [medicines] = useMedicines(tracker);
  return medicines?.length === 0 && children;
}

/** The cards of one tab. */
export function TopicCards({ tracker, insights, topic, onShowAll }: Props) {
  const { t } = useTranslation("insights");
  const { period, topicOf } = insights;
  const sections = insights.sections.filter((section) => section.topic === topic);
  const mood = topic === topicOf.moods ? moodFieldOf(tracker) : undefined;
  const isFirstTab = topic === insights.topics[0];
  const hasCalendar = topic === "overview" || mood;
  const cards = sections.map((section) => (
    <SectionCard key={section.id} section={section} trackerId={tracker.id} />
  ));
  const blocks = [
    ...cards.slice(0, 1),
    isFirstTab && <CompareLink key="compare" trackerId={tracker.id} />,
    hasCalendar && (
      <MonthCard
        key={period.to}
        tracker={tracker}
        today={period.today}
        firstMonth={Math.min(period.to, period.today)}
        mood={mood}
      />
    ),
    ...cards.slice(1),
  ].filter(Boolean);
  const nothing = cards.length === 0 && (
    <EmptyState
      icon="calendar-search"
      title={t("empty.range")}
      message={t("empty.rangeMessage")}
      action={onShowAll && { label: t("empty.showAll"), onPress: onShowAll }}
    />
  );
  return (
    <>
      {topic === "overview" && <GoalCards tracker={tracker} />}
      {topic === topicOf.medicines && <DoseClashes tracker={tracker} />}
      {topic === topicOf.medicines && <MedicineCards tracker={tracker} />}
      {topic === topicOf.schedules && <DueList tracker={tracker} />}
      {blocks.slice(0, IN_SIGHT)}
      <Deferred>{blocks.slice(IN_SIGHT)}</Deferred>
      {topic === topicOf.medicines ? (
        <UnlessMedicines tracker={tracker}>{nothing}</UnlessMedicines>
      ) : (
        nothing
      )}
    </>
  );
}
