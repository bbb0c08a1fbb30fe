import { InviteScreen } from "@/components/sharing/InviteScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function InviteRoute() {
  return <TrackerScope>{(tracker) => <InviteScreen tracker={tracker} />}</TrackerScope>;
}
