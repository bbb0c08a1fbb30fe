import { useTranslation } from "react-i18next";
import { AccountRows, showRecoveryKey } from "@/components/account/AccountRows";
import { DeviceList } from "@/components/account/DeviceList";
import { SignInForm } from "@/components/account/SignInForm";
import { StatusCard } from "@/components/account/StatusCard";
import { LeftBehind, OldEntriesQuestions } from "@/components/account/Undecided";
import { SyncNotices } from "@/components/sync/SyncNotices";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { useSyncNotices } from "@/hooks/useSyncNotices";
import { endSession } from "@/services/account/store";
import { useSync } from "@/stores/sync";

export function AccountScreen() {
  const { t } = useTranslation(["account", "sharing"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const account = useSync((sync) => sync.account);
  const notices = useSyncNotices();
  if (account === undefined) return null;
  // What the other notices lead to is on this screen.
  const held = notices.held.filter(({ hasNewcomers }) => hasNewcomers);
  const dismiss = {
    label: t("sharing:notices.dismiss"),
    onPress: () => attempt(endSession(ctx, "here")),
  };
  const signedOut = account?.signedOut;
  return (
    <Screen title={t("title")} backTo="/settings">
      <StatusCard />
      {signedOut && signedOut !== "here" && (
        <Notice
          kind={signedOut === "accountDeleted" ? "info" : "warning"}
          message={t(`ended.${signedOut}`)}
          action={signedOut === "elsewhere" ? dismiss : undefined}
        />
      )}
      <SyncNotices notices={{ ...notices, hasError: false, ended: null, held }} />
      {account && !signedOut ? (
        <>
          <OldEntriesQuestions />
          <DeviceList key={account.userId} />
          <LeftBehind />
          <AccountRows account={account} />
        </>
      ) : (
        <SignInForm onCreated={showRecoveryKey} />
      )}
    </Screen>
  );
}
