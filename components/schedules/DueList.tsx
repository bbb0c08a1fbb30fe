import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DoseClashes } from "@/components/medicines/DoseClashes";
import { DueRows } from "@/components/schedules/DueRows";
import { Card, Divider } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { schedulesHref } from "@/hooks/navigation";
import { useDue } from "@/hooks/useSchedules";
import { dueOnHome, isCurrent } from "@/services/schedules/due";
import { templateOf } from "@/services/templates/registry";
import { canManage } from "@/services/trackers/access";

interface Props {
  tracker: StoredTracker;
  /** For a Home card: only what is pressing, with no frame and no way to the schedules. */
  compact?: boolean;
}

function CurrentRows({ tracker, compact }: Props) {
  const [all = [], now] = useDue(tracker);
  const items = compact ? dueOnHome(all, now) : all.filter(isCurrent);
  if (items.length === 0) return null;
  return (
    <View style={compact ? styles.rows : [styles.rows, styles.framed]}>
      {compact && <Divider />}
      <DueRows tracker={tracker} items={items} now={now} compact={compact} />
      {!compact && <Divider />}
    </View>
  );
}

/** When each of a tracker's schedules is next due, with the buttons that log it. */
export function DueList({ tracker, compact }: Props) {
  const { t } = useTranslation("schedules");
  const hasSchedules = tracker.schedules.length > 0;
  const rows = hasSchedules && <CurrentRows tracker={tracker} compact={compact} />;
  const setUp = templateOf(tracker)?.schedules?.setUp ?? "any";
  return (
    <>
      <DoseClashes tracker={tracker} />
      {compact && rows}
      {!compact && (hasSchedules || canManage(tracker)) && (
        <Card style={styles.card}>
          {rows}
          <Row
            leading={<Icon name="calendar-clock-outline" size={20} tone="accent" />}
            style={styles.link}
            label={hasSchedules ? t("title") : t(`setUp.${setUp}`)}
            onPress={() => router.navigate(schedulesHref(tracker.id))}
          />
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  link: { gap: SPACE.sm },
  rows: { gap: SPACE.sm },
  framed: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
