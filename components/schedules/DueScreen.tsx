import { useTranslation } from "react-i18next";
import { DoseClashes } from "@/components/medicines/DoseClashes";
import { MedicineCard } from "@/components/medicines/MedicineCard";
import { ReminderSwitch } from "@/components/reminders/ReminderSwitch";
import { DueRows } from "@/components/schedules/DueRows";
import { useScheduleWords } from "@/components/schedules/useScheduleWords";
import { Button } from "@/components/ui/Button";
import { Card, RowGroup } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { StoredTracker } from "@/db/trackers";
import { openTracker } from "@/hooks/navigation";
import { useDue, useMedicines } from "@/hooks/useSchedules";
import { medicineOf } from "@/services/medicines/fields";
import { canRemind } from "@/services/schedules/upcoming";
import { foldText } from "@/utils/text";

/** One schedule as it stands now. A reminder opens this, and opening it logs nothing. */
export function DueScreen({
  tracker,
  scheduleId,
}: {
  tracker: StoredTracker;
  scheduleId?: string;
}) {
  const { t } = useTranslation("schedules");
  const words = useScheduleWords(tracker.fields);
  const [items, now] = useDue(tracker);
  const [medicines] = useMedicines(tracker);
  const item = items?.find(({ schedule }) => schedule.id === scheduleId);
  const name = item && medicineOf(tracker.fields, item.schedule);
  const medicine = medicines?.find((one) => name && foldText(one.name) === foldText(name));
  return (
    <Screen
      title={item?.name ?? t("title")}
      subtitle={tracker.name}
      backTo={`/tracker/${tracker.id}`}
    >
      <DoseClashes tracker={tracker} />
      {item && (
        <Card>
          <DueRows tracker={tracker} items={[item]} now={now} />
          <Text variant="small" tone="muted">
            {words.rule(item.schedule.rule)}
          </Text>
        </Card>
      )}
      {items && !item && <Notice message={t("gone")} />}
      {medicine && (
        <MedicineCard tracker={tracker} medicine={{ ...medicine, offersRepeat: false }} now={now} />
      )}
      {item && canRemind(tracker, item.schedule) && (
        <RowGroup>
          <ReminderSwitch tracker={tracker} schedule={item.schedule} />
        </RowGroup>
      )}
      <Button
        mode="text"
        label={t("openTracker", { name: tracker.name })}
        onPress={() => openTracker(tracker.id)}
      />
    </Screen>
  );
}
