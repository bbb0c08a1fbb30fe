import { TrackerScope } from "@/components/tracker/TrackerScope";
import { VersionsScreen } from "@/components/versions/VersionsScreen";

export default function VersionsRoute() {
  return <TrackerScope>{(tracker) => <VersionsScreen tracker={tracker} />}</TrackerScope>;
}
