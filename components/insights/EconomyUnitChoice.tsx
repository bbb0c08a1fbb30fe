import { useTranslation } from "react-i18next";
import { Segments } from "@/components/insights/Choices";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useFigures } from "@/hooks/useFigures";
import { useAttempt } from "@/hooks/useProblemText";
import { chooseEconomyUnit, ECONOMY_UNITS, economyUnitOf } from "@/services/insights/car/economy";

export function EconomyUnitChoice({ tracker }: { tracker: TrackerWithFields }) {
  const { t } = useTranslation("insights");
  const ctx = useAppContext();
  const attempt = useAttempt();
  const unit = useFigures(tracker, economyUnitOf);
  if (!unit) return null;
  return (
    <Segments
      label={t("economyUnit")}
      options={ECONOMY_UNITS.map((value) => ({ value, label: value }))}
      value={unit}
      onChange={(chosen) => attempt(chooseEconomyUnit(ctx, tracker.id, chosen))}
    />
  );
}
