import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import { useAppContext } from "@/hooks/useAppContext";
import { useMayBeCleared } from "@/hooks/useBackupStatus";
import { useFormat } from "@/hooks/useFormat";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useAttempt } from "@/hooks/useProblemText";
import { dismissBackupNotice, readBackupNotice } from "@/services/backup/protection";
import { dayOf, momentAt } from "@/utils/time";

/** Home's reminder that entries exist only on this device. */
export function BackupNotice() {
  const ctx = useAppContext();
  const { t } = useTranslation("backup");
  const { date } = useFormat();
  const attempt = useAttempt();
  const mayBeCleared = useMayBeCleared();
  const notice = useLiveQuery(readBackupNotice);
  if (!notice) return null;
  const { backedUpAt } = notice;
  return (
    <Card title={t("notice.title")}>
      <Text variant="small" tone="muted">
        {backedUpAt
          ? t("notice.since", { date: date(dayOf(momentAt(backedUpAt))) })
          : t("notice.never")}
        {mayBeCleared && ` ${t("mayBeCleared")}`}
      </Text>
      <View style={styles.actions}>
        <Button
          mode="text"
          label={t("notice.later")}
          onPress={() => attempt(dismissBackupNotice(ctx))}
        />
        <Button
          mode="tonal"
          label={t("notice.action")}
          onPress={() => router.navigate("/backup")}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: "row", flexWrap: "wrap", justifyContent: "flex-end", gap: SPACE.sm },
});
