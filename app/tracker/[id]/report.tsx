import { ReportScreen } from "@/components/report/ReportScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function ReportRoute() {
  return <TrackerScope>{(tracker) => <ReportScreen tracker={tracker} />}</TrackerScope>;
}
