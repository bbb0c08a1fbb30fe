import { useState } from "react";
import { useTranslation } from "react-i18next";
import { MedicineCard } from "@/components/medicines/MedicineCard";
import { Button } from "@/components/ui/Button";
import type { StoredTracker } from "@/db/trackers";
import { useMedicines } from "@/hooks/useSchedules";
import { foldText } from "@/utils/text";

const SHOWN_AT_FIRST = 4;

/** A card for each medicine. Nothing, for a tracker that has none. */
export function MedicineCards({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("schedules");
  const [medicines, now] = useMedicines(tracker);
  const [showsAll, setShowsAll] = useState(false);
  // The cards keep the order that they had when the screen opened, so that logging a dose does not
  // move its card.
  const [order, setOrder] = useState<string[]>([]);
  const byName = new Map(medicines?.map((medicine) => [foldText(medicine.name), medicine]));
  const arrivals = [...byName.keys()].filter((name) => !order.includes(name));
  if (arrivals.length > 0) setOrder([...arrivals, ...order]);

  const ordered = order.flatMap((name) => byName.get(name) ?? []);
  const shown = showsAll ? ordered : ordered.slice(0, SHOWN_AT_FIRST);
  return (
    <>
      {shown.map((medicine) => (
        <MedicineCard
          key={foldText(medicine.name)}
          tracker={tracker}
          medicine={medicine}
          now={now}
        />
      ))}
      {shown.length < ordered.length && (
        <Button
          mode="text"
          label={t("medicines.showAll", { count: ordered.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </>
  );
}
