import { router } from "expo-router";
import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StepDialog } from "@/components/account/StepDialog";
import { RowGroup } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";
import type { Step } from "@/hooks/useAccountStep";
import type { Account } from "@/services/accountStore";

export const showRecoveryKey = () => router.navigate("/account/recovery");

interface Props {
  account: Account;
  /** After signing out, replacing the keys or deleting the account. */
  onChanged: () => void;
}

export function AccountRows({ account, onChanged }: Props) {
  const { t } = useTranslation("account");
  const [asked, setAsked] = useState<Step>();
  const opens = (step: Step) => ({
    label: t(`${step}.action`),
    trailing: null,
    onPress: () => setAsked(step),
  });
  function finish() {
    setAsked(undefined);
    onChanged();
    if (asked === "replace") showRecoveryKey();
  }
  return (
    <>
      <RowGroup title={t("groups.account")}>
        <Row icon="account-outline" label={account.contact} detail={account.relayUrl} />
        <Row
          icon="key-outline"
          label={t("recovery.title")}
          detail={t(account.hasUnconfirmedWords ? "recovery.unconfirmed" : "recovery.confirmed")}
          onPress={showRecoveryKey}
        />
        <Row icon="logout" {...opens("signOut")} />
      </RowGroup>
      <RowGroup title={t("groups.safety")}>
        <Row icon="key-change" detail={t("replace.detail")} {...opens("replace")} />
        <Row
          destructive
          icon="cloud-remove-outline"
          detail={t("erase.detail")}
          {...opens("erase")}
        />
      </RowGroup>
      {asked && <StepDialog step={asked} onDone={finish} onClose={() => setAsked(undefined)} />}
    </>
  );
}
