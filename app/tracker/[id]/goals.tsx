import { GoalsScreen } from "@/components/goals/GoalsScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function GoalsRoute() {
  return <TrackerScope>{(tracker) => <GoalsScreen tracker={tracker} />}</TrackerScope>;
}
