import { createContext, type ReactNode, use, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DueRows } from "@/components/schedules/DueRows";
import { Card, Divider, SectionTitle } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useDue } from "@/hooks/useSchedules";
import { type DueGroup, scheduleIdsOf } from "@/services/home/dueToday";
import type { DueItem } from "@/services/schedules/due";

/** Counts the visits to Home. */
export const VisitContext = createContext(0);

interface GroupProps {
  tracker: StoredTracker;
  /** As they stood when the visit began. */
  chosen: DueItem[];
}

/** It does not shrink during a visit, so that no button slides under a thumb once a row is done. */
function KeptHeight({ children }: { children: ReactNode }) {
  const visit = use(VisitContext);
  const [tallest, setTallest] = useState({ visit, height: 0 });
  const kept = tallest.visit === visit ? tallest.height : 0;
  return (
    <View style={{ minHeight: kept }}>
      <View
        style={styles.rows}
        onLayout={({ nativeEvent: { layout } }) =>
          layout.height > kept && setTallest({ visit, height: layout.height })
        }
      >
        {children}
      </View>
    </View>
  );
}

function Group({ tracker, chosen }: GroupProps) {
  const [all = chosen, now] = useDue(tracker);
  const scheduleIds = scheduleIdsOf(chosen);
  const items = all.filter(({ schedule }) => scheduleIds.includes(schedule.id));
  return (
    <View role="group" aria-label={tracker.name}>
      <View style={styles.name}>
        <Icon name={tracker.icon} size={20} tone="accent" />
        <Text variant="label" tone="accent" numberOfLines={1} style={styles.shrink}>
          {tracker.name}
        </Text>
      </View>
      <KeptHeight>
        <DueRows compact tracker={tracker} items={items} now={now} />
      </KeptHeight>
    </View>
  );
}

interface Props {
  trackers: StoredTracker[];
  groups: DueGroup[];
}

/** What is due today or overdue, in every tracker. */
export function DueToday({ trackers, groups }: Props) {
  const { t } = useTranslation("goals");
  const shown = groups.flatMap(({ trackerId, items }) =>
    trackers.filter(({ id }) => id === trackerId).map((tracker) => ({ tracker, chosen: items })),
  );
  if (shown.length === 0) return null;
  return (
    <View style={styles.section}>
      <SectionTitle>{t("home.dueToday")}</SectionTitle>
      <Card style={styles.card}>
        {shown.map((group, index) => (
          <TrackerTint key={group.tracker.id} color={group.tracker.color}>
            {index > 0 && <Divider />}
            <Group {...group} />
          </TrackerTint>
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: SPACE.sm, paddingBottom: SPACE.lg },
  card: { padding: SPACE.md, paddingBottom: SPACE.sm, gap: SPACE.sm },
  name: { flexDirection: "row", alignItems: "center", gap: SPACE.sm, paddingBottom: SPACE.xs },
  shrink: { flexShrink: 1 },
  rows: { gap: SPACE.xs },
});
