import { useLocalSearchParams } from "expo-router";
import { GoalEditor } from "@/components/goals/GoalEditor";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function GoalRoute() {
  const { goal } = useLocalSearchParams<{ goal?: string }>();
  return <TrackerScope>{(tracker) => <GoalEditor tracker={tracker} goalId={goal} />}</TrackerScope>;
}
