import { useTranslation } from "react-i18next";
import { TrackerForm } from "@/components/builder/TrackerForm";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useTracker, useTrackers } from "@/hooks/useTracker";
import { canManage } from "@/services/trackers/access";

/** With neither id, it builds a new tracker. */
interface BuilderParams {
  trackerId?: string;
  /** The id of the tracker to duplicate. */
  copyOf?: string;
}

export function BuilderScreen({ trackerId, copyOf }: BuilderParams) {
  const { t } = useTranslation(["builder", "errors"]);
  const others = useTrackers();
  const tracker = useTracker(trackerId ?? copyOf ?? "");
  if (!others) return null;
  if (!trackerId && !copyOf) return <TrackerForm others={others} />;
  if (tracker && !trackerId) return <TrackerForm others={others} original={tracker} />;
  if (tracker && canManage(tracker)) return <TrackerForm others={others} stored={tracker} />;
  return (
    <Screen title={t(trackerId ? "editTitle" : "newTitle")}>
      {tracker !== undefined && (
        <Notice message={t(tracker ? "errors:ownerOnly" : "errors:trackerGone")} />
      )}
    </Screen>
  );
}
