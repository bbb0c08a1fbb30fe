import { EntryScreen } from "@/components/entry/EntryScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function EntryRoute() {
  return <TrackerScope>{(tracker) => <EntryScreen tracker={tracker} />}</TrackerScope>;
}
