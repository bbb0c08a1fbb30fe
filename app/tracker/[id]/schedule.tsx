import { useLocalSearchParams } from "expo-router";
import { ScheduleEditor } from "@/components/schedules/ScheduleEditor";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function ScheduleRoute() {
  const { open } = useLocalSearchParams<{ open?: string }>();
  return (
    <TrackerScope>{(tracker) => <ScheduleEditor tracker={tracker} open={open} />}</TrackerScope>
  );
}
