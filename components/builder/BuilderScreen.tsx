import { useTranslation } from "react-i18next";
import { TrackerForm } from "@/components/builder/TrackerForm";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useTracker } from "@/hooks/useTracker";
import { canManage } from "@/services/trackers/access";

function EditTracker({ trackerId }: { trackerId: string }) {
  const { t } = useTranslation(["builder", "errors"]);
  const tracker = useTracker(trackerId);
  if (tracker && canManage(tracker)) return <TrackerForm stored={tracker} />;
  return (
    <Screen title={t("editTitle")}>
      {tracker !== undefined && (
        <Notice message={t(tracker ? "errors:ownerOnly" : "errors:trackerGone")} />
      )}
    </Screen>
  );
}

export function BuilderScreen({ trackerId }: { trackerId?: string }) {
  return trackerId ? <EditTracker trackerId={trackerId} /> : <TrackerForm />;
}
