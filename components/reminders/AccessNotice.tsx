import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import { useAppContext } from "@/hooks/useAppContext";
import { openNotifierSettings } from "@/services/device/notifier";
import { askForAccess, refreshReminders, useReminders } from "@/stores/reminders";

/** Why reminders will not ring, or will ring late, with the way to put it right. */
export function AccessNotice() {
  const { t } = useTranslation("reminders");
  const ctx = useAppContext();
  const access = useReminders((reminders) => reminders.access);
  const hasFailed = useReminders((reminders) => reminders.hasFailed);
  const openSettings = openNotifierSettings;

  if (access === "unsupported") return <Notice kind="warning" message={t("access.unsupported")} />;
  if (access === "notAsked") {
    const action = { label: t("access.allow"), onPress: askForAccess };
    return <Notice kind="warning" message={t("access.notAsked")} action={action} />;
  }
  if (access === "denied" || access === "inexact") {
    if (!openSettings) return <Notice kind="warning" message={t("access.deniedInBrowser")} />;
    const action = { label: t("access.openSettings"), onPress: () => openSettings(access) };
    return <Notice kind="warning" message={t(`access.${access}`)} action={action} />;
  }
  if (!hasFailed) return null;
  const action = { label: t("access.retry"), onPress: () => refreshReminders(ctx) };
  return <Notice kind="error" message={t("access.failed")} action={action} />;
}

export const useHasAccessNotice = (): boolean =>
  useReminders(({ access = "allowed", hasFailed }) => access !== "allowed" || hasFailed);
