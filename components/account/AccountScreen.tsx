import { useFocusEffect } from "expo-router";
import { useCallback, useReducer } from "react";
import { useTranslation } from "react-i18next";
import { AccountRows, showRecoveryKey } from "@/components/account/AccountRows";
import { DeviceList } from "@/components/account/DeviceList";
import { LeftBehind } from "@/components/account/LeftBehind";
import { OldEntriesQuestions } from "@/components/account/OldEntriesQuestions";
import { SignInForm } from "@/components/account/SignInForm";
import { SyncStatusPanel } from "@/components/account/SyncStatusPanel";
import { UnsyncedRecords } from "@/components/account/UnsyncedRecords";
import { ViewerDifferences } from "@/components/account/ViewerDifferences";
import { SyncNotices } from "@/components/sync/SyncNotices";
import { Button } from "@/components/ui/Button";
import { Screen } from "@/components/ui/Screen";
import { useAccountNotices } from "@/hooks/useAccountNotices";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { useSyncNotices } from "@/hooks/useSyncNotices";
import { updateAccount } from "@/services/accountStore";
import { useSync } from "@/stores/sync";

export function AccountScreen() {
  const { t } = useTranslation("account");
  const ctx = useAppContext();
  const attempt = useAttempt();
  const account = useSync((sync) => sync.account);
  const notices = useSyncNotices();
  const [visit, startFromTop] = useReducer((count: number) => count + 1, 0);
  const accountNotices = useAccountNotices("account");
  useFocusEffect(useCallback(() => useSync.getState().running?.engine.syncNow(), []));
  if (account === undefined) return null;
  // The other notices only link to this screen, so they are left out here.
  const held = notices.held.filter(({ why }) => why === "newcomers");
  const otherNotices = <SyncNotices notices={{ ...notices, held }} account={accountNotices} />;
  const frame = { title: t("title"), backTo: "/settings" } as const;

  if (account && !account.signedOut) {
    return (
      <Screen key={visit} {...frame}>
        <SyncStatusPanel />
        <OldEntriesQuestions />
        <ViewerDifferences />
        <UnsyncedRecords />
        {otherNotices}
        <LeftBehind />
        <DeviceList key={account.userId} />
        <AccountRows account={account} onChanged={startFromTop} />
      </Screen>
    );
  }
  const why = account?.signedOut;
  const offReason = why && why !== "here" ? t(`ended.${why}`) : undefined;
  return (
    <Screen key="signed out" {...frame}>
      <SignInForm onCreated={showRecoveryKey}>
        <SyncStatusPanel offReason={offReason} />
        {otherNotices}
      </SignInForm>
      {offReason && !account?.isEndSeen && (
        <Button
          mode="text"
          label={t("ended.stayOut")}
          onPress={() => attempt(ctx.db.write((tx) => updateAccount(tx, { isEndSeen: true })))}
        />
      )}
    </Screen>
  );
}
