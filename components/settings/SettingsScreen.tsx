import Constants from "expo-constants";
import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { BackupRow, RestoreRow } from "@/components/backup/BackupRows";
import { RemindersRow } from "@/components/reminders/RemindersRow";
import { LanguageRow, ThemeRow } from "@/components/settings/AppearanceRows";
import { DeleteAllRow } from "@/components/settings/DeleteAllRow";
import { LockRow } from "@/components/settings/LockRow";
import { PrivacyRow } from "@/components/settings/PrivacyRow";
import { SyncRow } from "@/components/sync/SyncRow";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";

export function SettingsScreen() {
  const { t } = useTranslation(["settings", "common"]);
  return (
    <Screen tab title={t("common:tabs.settings")}>
      <RowGroup title={t("groups.sync")}>
        <SyncRow />
        <Row
          icon="account-multiple-plus-outline"
          label={t("join")}
          onPress={() => router.navigate("/join")}
        />
      </RowGroup>
      <RowGroup title={t("groups.app")}>
        <LockRow />
        <RemindersRow />
        <LanguageRow />
        <ThemeRow />
      </RowGroup>
      <RowGroup title={t("groups.data")}>
        <BackupRow />
        <RestoreRow />
        <Row
          icon="file-import-outline"
          label={t("import")}
          onPress={() => router.navigate("/import")}
        />
        <Row icon="delete-restore" label={t("trash")} onPress={() => router.navigate("/trash")} />
        <PrivacyRow />
        <DeleteAllRow />
      </RowGroup>
      <Text center variant="caption" tone="muted">
        {t("version", { version: Constants.expoConfig?.version })}
      </Text>
    </Screen>
  );
}
