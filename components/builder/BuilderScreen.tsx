import { useState } from "react";
import { useTranslation } from "react-i18next";
import { TrackerForm } from "@/components/builder/TrackerForm";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import type { TrackerWithFields } from "@/constants/model";
import { TRACKER_COLORS } from "@/constants/themes";
import { TRACKER_ICONS } from "@/constants/trackerIcons";
import { useTracker } from "@/hooks/useTracker";
import { canManage } from "@/services/trackers/access";
import type { TrackerDraft } from "@/services/trackers/draft";

const BLANK: TrackerDraft = {
  name: "",
  icon: TRACKER_ICONS.notebook,
  color: TRACKER_COLORS.teal,
  templateKey: "none",
  dayStartHour: 0,
  fields: [],
};

function StoredForm({ stored }: { stored: TrackerWithFields }) {
  // Changes from other devices do not reach into a form that is open.
  const [{ name, icon, color, templateKey, dayStartHour, fields }] = useState(stored);
  const opened = { name, icon, color, templateKey, dayStartHour, fields };
  return <TrackerForm opened={opened} stored={stored} />;
}

function EditTracker({ trackerId }: { trackerId: string }) {
  const { t } = useTranslation(["builder", "errors"]);
  const tracker = useTracker(trackerId);
  if (tracker && canManage(tracker)) return <StoredForm stored={tracker} />;
  return (
    <Screen title={t("editTitle")}>
      {tracker !== undefined && (
        <Notice message={t(tracker ? "errors:ownerOnly" : "errors:trackerGone")} />
      )}
    </Screen>
  );
}

export function BuilderScreen({ trackerId }: { trackerId?: string }) {
  return trackerId ? <EditTracker trackerId={trackerId} /> : <TrackerForm opened={BLANK} />;
}
