import { StyleSheet, View } from "react-native";
import { DoseClashes } from "@/components/medicines/DoseClashes";
import { DueRows } from "@/components/schedules/DueRows";
import { Divider } from "@/components/ui/Card";
import { SPACE } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useDue } from "@/hooks/useSchedules";
import { type DueItem, dueOnHome } from "@/services/schedules/due";

interface Props {
  tracker: StoredTracker;
  /** The ids of the schedules that Home lists above the cards. */
  listedAbove: readonly string[];
  /** Leaves out next times that ask for nothing yet. */
  withoutLater?: boolean;
}

const isLater = ({ status, supply }: DueItem) =>
  (status.state === "upcoming" || status.state === "unstarted") && !supply?.isLow;

function Rows({ tracker, listedAbove, withoutLater }: Props) {
  const [all = [], now] = useDue(tracker);
  const items = dueOnHome(all, now).filter(
    (item) => !listedAbove.includes(item.schedule.id) && !(withoutLater && isLater(item)),
  );
  if (items.length === 0) return null;
  return (
    <View style={styles.rows}>
      <Divider />
      <DueRows compact tracker={tracker} items={items} now={now} />
    </View>
  );
}

/** The end of a Home card: clashing doses, waits, low supplies and a few next times. */
export function DueOnCard(props: Props) {
  const { tracker, listedAbove } = props;
  return (
    <>
      <DoseClashes tracker={tracker} />
      {tracker.schedules.some(({ id }) => !listedAbove.includes(id)) && <Rows {...props} />}
    </>
  );
}

const styles = StyleSheet.create({ rows: { gap: SPACE.sm } });
