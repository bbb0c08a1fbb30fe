import { TimerScreen } from "@/components/timer/TimerScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function TimerRoute() {
  return <TrackerScope>{(tracker) => <TimerScreen tracker={tracker} />}</TrackerScope>;
}
