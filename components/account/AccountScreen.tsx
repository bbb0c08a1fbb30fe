import { useReducer } from "react";
import { useTranslation } from "react-i18next";
import { AccountRows, showRecoveryKey } from "@/components/account/AccountRows";
import { DeviceList } from "@/components/account/DeviceList";
import { Differing } from "@/components/account/Differing";
import { LeftBehind } from "@/components/account/LeftBehind";
import { OldEntriesQuestions } from "@/components/account/OldEntriesQuestions";
import { SignInForm } from "@/components/account/SignInForm";
import { StatusCard } from "@/components/account/StatusCard";
import { Strays } from "@/components/account/Strays";
import { SyncNotices } from "@/components/sync/SyncNotices";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { useSyncNotices } from "@/hooks/useSyncNotices";
import { endSession } from "@/services/account/store";
import { useSync } from "@/stores/sync";

export function AccountScreen() {
  const { t } = useTranslation("account");
  const ctx = useAppContext();
  const attempt = useAttempt();
  const account = useSync((sync) => sync.account);
  const notices = useSyncNotices();
  const [visit, startFromTop] = useReducer((count: number) => count + 1, 0);
  if (account === undefined) return null;
  // What the other notices lead to is on this screen.
  const held = notices.held.filter(({ why }) => why === "newcomers");
  const otherNotices = <SyncNotices notices={{ ...notices, hasError: false, ended: null, held }} />;
  const frame = { title: t("title"), backTo: "/settings" } as const;

  if (account && !account.signedOut) {
    return (
      <Screen key={visit} {...frame}>
        <StatusCard />
        <OldEntriesQuestions />
        <Differing />
        <Strays />
        {otherNotices}
        <LeftBehind />
        <DeviceList key={account.userId} />
        <AccountRows account={account} onChanged={startFromTop} />
      </Screen>
    );
  }
  const why = account?.signedOut;
  return (
    <Screen key="signed out" {...frame}>
      <SignInForm onCreated={showRecoveryKey}>
        <StatusCard offReason={why && why !== "here" ? t(`ended.${why}`) : undefined} />
        {otherNotices}
      </SignInForm>
      {why === "elsewhere" && (
        <Button
          mode="text"
          label={t("ended.stayOut")}
          onPress={() => attempt(endSession(ctx, "here"))}
        />
      )}
    </Screen>
  );
}
