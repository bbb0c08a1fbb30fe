import { useLocalSearchParams } from "expo-router";
import { DueScreen } from "@/components/schedules/DueScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function DueRoute() {
  const { schedule } = useLocalSearchParams<{ schedule?: string }>();
  return (
    <TrackerScope>
      {(tracker) => <DueScreen tracker={tracker} scheduleId={schedule} />}
    </TrackerScope>
  );
}
