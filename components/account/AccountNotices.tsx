import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import type { AccountNoticeList } from "@/hooks/useAccountNotices";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { acknowledgeDevice } from "@/services/accountStore";

export function AccountNotices({ notices }: { notices: AccountNoticeList }) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const { t } = useTranslation("account");
  const { screen, hasError, ended, oldKeysWork, newDevices, needsRecoveryKey } = notices;
  const toAccount =
    screen === "account"
      ? undefined
      : { label: t("trouble.open"), onPress: () => router.navigate("/account") };

  return (
    <>
      {oldKeysWork && (
        <Notice
          kind="warning"
          title={t("replace.oldKeysWork")}
          message={t("replace.oldKeysDetail")}
          action={toAccount}
        />
      )}
      {hasError && (
        <Notice
          kind="error"
          title={t("trouble.errorTitle")}
          message={t("status.errorDetail")}
          action={toAccount}
        />
      )}
      {ended && (
        <Notice
          kind="warning"
          title={t("ended.title")}
          message={t(`ended.${ended}`)}
          action={toAccount}
        />
      )}
      {newDevices.map(({ publicKey, name }) => (
        <Notice
          key={publicKey}
          icon="cellphone-link"
          title={t("devices.newTitle", { name: name || t("devices.unnamed") })}
          message={t("devices.new")}
          action={{
            label: t("devices.mine"),
            onPress: () => attempt(acknowledgeDevice(ctx, publicKey)),
          }}
        />
      ))}
      {needsRecoveryKey && (
        <Notice
          icon="key-outline"
          title={t("recovery.noticeTitle")}
          message={t("recovery.notice")}
          action={{
            label: t("recovery.show"),
            onPress: () => router.navigate("/account/recovery"),
          }}
        />
      )}
    </>
  );
}
