import { ExportScreen } from "@/components/csv/ExportScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function ExportRoute() {
  return <TrackerScope>{(tracker) => <ExportScreen tracker={tracker} />}</TrackerScope>;
}
