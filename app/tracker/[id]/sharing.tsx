import { SharingScreen } from "@/components/sharing/SharingScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function SharingRoute() {
  return <TrackerScope>{(tracker) => <SharingScreen tracker={tracker} />}</TrackerScope>;
}
