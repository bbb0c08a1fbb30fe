import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { AccessNotice } from "@/components/reminders/AccessNotice";
import { ExpandingRow, SwitchRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { useChangeChoices, useReminderChoices } from "@/hooks/useReminders";
import { notifier, ringsWhenClosed } from "@/services/device/notifier";

function ReminderSettings() {
  const { t } = useTranslation("reminders");
  const choices = useReminderChoices();
  const change = useChangeChoices();
  if (!choices) return null;

  const switchFor = (name: "showsNames" | "showsRunningTimers" | "remindsOfLongTimers") => (
    <SwitchRow
      label={t(`settings.${name}`)}
      detail={t(`settings.${name}Detail`)}
      value={choices[name]}
      onChange={(isOn) => change({ [name]: isOn }, isOn && name !== "showsNames")}
      style={styles.row}
    />
  );
  const needsAccess =
    Object.values(choices.schedules).includes(true) ||
    choices.remindsOfLongTimers ||
    (notifier.canShowTimers && choices.showsRunningTimers);
  return (
    <>
      <Text variant="small" tone="muted">
        {ringsWhenClosed ? t("settings.about") : `${t("settings.about")} ${t("browser")}`}
      </Text>
      {needsAccess && <AccessNotice />}
      {switchFor("showsNames")}
      {notifier.canShowTimers && switchFor("showsRunningTimers")}
      {switchFor("remindsOfLongTimers")}
    </>
  );
}

export function RemindersRow() {
  const { t } = useTranslation("reminders");
  return (
    <ExpandingRow icon="bell-outline" label={t("title")}>
      <ReminderSettings />
    </ExpandingRow>
  );
}

const styles = StyleSheet.create({ row: { paddingHorizontal: 0, paddingVertical: 0 } });
