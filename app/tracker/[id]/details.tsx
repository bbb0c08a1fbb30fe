import { DetailsScreen } from "@/components/details/DetailsScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function DetailsRoute() {
  return <TrackerScope>{(tracker) => <DetailsScreen tracker={tracker} />}</TrackerScope>;
}
