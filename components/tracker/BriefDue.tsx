import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { DueRows } from "@/components/schedules/DueRows";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useDue } from "@/hooks/useSchedules";
import { dueOnHome, isCurrent } from "@/services/schedules/due";

const MOST_ROWS = 2;

/** Shows the first due item, and a count of the other urgent ones so that none is overlooked. */
export function BriefDue({ tracker, onMore }: { tracker: StoredTracker; onMore: () => void }) {
  const { t } = useTranslation("logging");
  const [all = [], now] = useDue(tracker);
  const current = all.filter(isCurrent);
  const pressing = dueOnHome(all, now);
  const items = current.length <= MOST_ROWS ? current : pressing.slice(0, MOST_ROWS);
  const others = pressing.filter(
    (item) => !items.includes(item) && item.status.state !== "upcoming",
  );
  if (items.length === 0) return null;
  return (
    <Card style={styles.card}>
      <DueRows compact tracker={tracker} items={items} now={now} />
      {others.length > 0 && (
        <Button
          mode="text"
          icon="chevron-down"
          label={t("tracker.moreDue", { count: others.length })}
          onPress={onMore}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: 6, paddingHorizontal: SPACE.md, gap: SPACE.xs },
});
