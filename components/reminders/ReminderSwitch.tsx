import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { AccessNotice, useHasAccessNotice } from "@/components/reminders/AccessNotice";
import { SwitchRow } from "@/components/ui/Row";
import { SPACE } from "@/components/ui/theme";
import type { Schedule } from "@/constants/schedule";
import type { StoredTracker } from "@/db/trackers";
import { useChangeChoices, useReminderChoices } from "@/hooks/useReminders";
import { ringsWhenClosed } from "@/services/device/notifier";
import { scheduleKey } from "@/services/reminders/choices";
import { scheduleName } from "@/services/schedules/match";
import { canRemind } from "@/services/schedules/upcoming";

interface Props {
  tracker: StoredTracker;
  schedule: Schedule;
}

/** This device's choice for one schedule, as a row of a `RowGroup`. */
export function ReminderSwitch({ tracker, schedule }: Props) {
  const { t } = useTranslation("reminders");
  const choices = useReminderChoices();
  const change = useChangeChoices();
  const hasNotice = useHasAccessNotice();
  if (!canRemind(tracker, schedule)) return null;

  const key = scheduleKey(tracker.id, schedule.id);
  const isOn = choices?.schedules[key] ?? false;
  const row = {
    icon: isOn ? "bell-ring-outline" : "bell-off-outline",
    label: t("switch"),
    detail: ringsWhenClosed ? undefined : t("browserShort"),
    "aria-label": t("switchNamed", { name: scheduleName(tracker, schedule) }),
  };
  return (
    <View>
      <SwitchRow
        {...row}
        value={isOn}
        onChange={(isWanted) => change({ schedules: { [key]: isWanted } }, isWanted)}
      />
      {isOn && hasNotice && (
        <View style={styles.notice}>
          <AccessNotice />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.lg },
});
