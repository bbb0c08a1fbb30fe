import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import { useAppContext } from "@/hooks/useAppContext";
import { useKeysWrappedAt } from "@/hooks/useBackupStatus";
import { useFormat } from "@/hooks/useFormat";
import { useAttempt } from "@/hooks/useProblemText";
import { setRecoveryKey } from "@/services/account/recovery";
import type { RecoveryKey } from "@/services/account/recoveryKey";
import type { Context } from "@/services/context";
import { confirm } from "@/stores/dialogs";
import { dayOf, momentAt } from "@/utils/time";

export async function showWords(ctx: Context, { areNew }: { areNew: boolean }) {
  if (areNew) await setRecoveryKey(ctx);
  router.navigate("/backup/words");
}

function KeyRow({ recoveryKey: key }: { recoveryKey: RecoveryKey | null }) {
  const ctx = useAppContext();
  const { t } = useTranslation("backup");
  const attempt = useAttempt();
  const confirmed = key?.hasAccount ? "account" : "confirmed";
  const state = key ? (key.isConfirmed ? confirmed : "unconfirmed") : "none";

  async function open() {
    if (state === "account") return router.navigate("/account");
    const question = {
      title: t("key.replaceTitle"),
      message: t("whichWords.replace"),
      confirmLabel: t("key.replace"),
    };
    if (state === "confirmed" && !(await confirm(question))) return;
    await attempt(showWords(ctx, { areNew: state !== "unconfirmed" }));
  }

  return (
    <Row icon="key-outline" label={t("key.title")} detail={t(`key.${state}`)} onPress={open} />
  );
}

interface Props {
  recoveryKey: RecoveryKey | null;
  syncedAt: number | null;
}

export function ProtectionRows({ recoveryKey, syncedAt }: Props) {
  const { t } = useTranslation("backup");
  const { date, dateTime } = useFormat();
  const wrappedAt = useKeysWrappedAt(recoveryKey);
  const system = Platform.OS === "ios" ? "ios" : "android";
  return (
    <RowGroup title={t("protection.title")}>
      <KeyRow recoveryKey={recoveryKey} />
      {Platform.OS !== "web" && (
        <Row
          icon="cellphone-arrow-down"
          label={t("protection.phone")}
          detail={
            wrappedAt
              ? `${t("protection.phoneReady", { date: date(dayOf(momentAt(wrappedAt))) })} ${t(`protection.${system}`)}`
              : t("protection.phoneNeedsKey")
          }
        />
      )}
      <Row
        icon="sync"
        label={t("protection.sync")}
        detail={
          syncedAt
            ? t("status.synced", { date: dateTime(momentAt(syncedAt)) })
            : t("protection.syncOff")
        }
        onPress={() => router.navigate("/account")}
      />
    </RowGroup>
  );
}
