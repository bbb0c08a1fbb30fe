import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DueRow } from "@/components/schedules/DueRow";
import { Card, Divider } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { schedulesHref } from "@/hooks/navigation";
import { useDue } from "@/hooks/useSchedules";
import { dueOnHome } from "@/services/schedules/due";
import { isTemplateKey } from "@/services/templates/registry";
import { canManage } from "@/services/trackers/access";

interface Props {
  tracker: StoredTracker;
  /** For a Home card: only what is pressing, with no frame and no way to the schedules. */
  compact?: boolean;
}

function DueRows({ tracker, compact }: Props) {
  const [all = [], now] = useDue(tracker);
  const items = compact ? dueOnHome(all, now) : all;
  if (items.length === 0) return null;
  return (
    <View style={compact ? styles.rows : [styles.rows, styles.framed]}>
      {compact && <Divider />}
      {items.map((item) => (
        <DueRow key={item.schedule.id} tracker={tracker} item={item} now={now} compact={compact} />
      ))}
      {!compact && <Divider />}
    </View>
  );
}

/** When each of a tracker's schedules is next due, with the buttons that log it. */
export function DueList({ tracker, compact }: Props) {
  const { t } = useTranslation("schedules");
  const hasSchedules = tracker.schedules.length > 0;
  if (compact) return hasSchedules ? <DueRows tracker={tracker} compact /> : null;
  if (!hasSchedules && !canManage(tracker)) return null;
  return (
    <Card style={styles.card}>
      {hasSchedules && <DueRows tracker={tracker} />}
      <Row
        leading={<Icon name="calendar-clock-outline" size={20} tone="accent" />}
        style={styles.link}
        label={
          hasSchedules
            ? t("title")
            : t(`setUp.${isTemplateKey(tracker.templateKey) ? tracker.templateKey : "none"}`)
        }
        detail={hasSchedules ? t("nothingRingsShort") : undefined}
        onPress={() => router.navigate(schedulesHref(tracker.id))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  link: { gap: SPACE.sm },
  rows: { gap: SPACE.sm },
  framed: { paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
