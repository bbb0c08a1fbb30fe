import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { DueRows } from "@/components/schedules/DueRows";
import { Card, Divider } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Row } from "@/components/ui/Row";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { schedulesHref } from "@/hooks/navigation";
import { useDue } from "@/hooks/useSchedules";
import { isCurrent } from "@/services/schedules/due";
import { templateOf } from "@/services/templates/registry";
import { canManage } from "@/services/trackers/access";

function CurrentRows({ tracker }: { tracker: StoredTracker }) {
  const [all = [], now] = useDue(tracker);
  const items = all.filter(isCurrent);
  if (items.length === 0) return null;
  return (
    <View style={styles.rows}>
      <DueRows tracker={tracker} items={items} now={now} />
      <Divider />
    </View>
  );
}

/** When each of a tracker's schedules is next due, with the buttons that log it. */
export function DueList({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("schedules");
  const hasSchedules = tracker.schedules.length > 0;
  const setUp = templateOf(tracker)?.schedules?.setUp ?? "any";
  if (!hasSchedules && !canManage(tracker)) return null;
  return (
    <Card style={styles.card}>
      {hasSchedules && <CurrentRows tracker={tracker} />}
      <Row
        leading={<Icon name="calendar-clock-outline" size={20} tone="accent" />}
        style={styles.link}
        label={hasSchedules ? t("title") : t(`setUp.${setUp}`)}
        onPress={() => router.navigate(schedulesHref(tracker.id))}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  link: { gap: SPACE.sm },
  rows: { gap: SPACE.sm, paddingHorizontal: SPACE.lg, paddingTop: SPACE.md },
});
