import { useState } from "react";
import { useTranslation } from "react-i18next";
import { QuickAddGrid } from "@/components/tracker/QuickAddGrid";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { useArchivedIds } from "@/hooks/useArchive";
import { useNow } from "@/hooks/useNow";
import { useTrackers } from "@/hooks/useTracker";
import { sameTimeOn } from "@/services/logging/history";
import { canLog } from "@/services/trackers/access";
import { type Day, MINUTE } from "@/utils/time";

/**
 * Every tracker's buttons, which log on the chosen day. The panel stays open when another day is
 * chosen.
 */
export function AddToDay({ day }: { day: Day }) {
  const { t } = useTranslation("calendar");
  const [isOpen, setOpen] = useState(false);
  const now = useNow(MINUTE);
  const archivedIds = useArchivedIds();
  const trackers =
    useTrackers()?.filter((one) => canLog(one) && !archivedIds?.includes(one.id)) ?? [];
  if (trackers.length === 0) return null;
  return (
    <>
      <Button
        mode="tonal"
        icon={isOpen ? "chevron-up" : "plus"}
        label={t("add")}
        aria-expanded={isOpen}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen &&
        trackers.map((tracker) => (
          <TrackerTint key={tracker.id} color={tracker.color}>
            <Card title={tracker.name}>
              <QuickAddGrid tracker={tracker} at={sameTimeOn(day, now, tracker.dayStartHour)} />
            </Card>
          </TrackerTint>
        ))}
    </>
  );
}
