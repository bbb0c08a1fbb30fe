import { ButtonsScreen } from "@/components/tracker/ButtonsScreen";
import { TrackerScope } from "@/components/tracker/TrackerScope";

export default function ButtonsRoute() {
  return <TrackerScope>{(tracker) => <ButtonsScreen tracker={tracker} />}</TrackerScope>;
}
