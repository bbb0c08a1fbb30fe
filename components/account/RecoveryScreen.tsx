import type { Href } from "expo-router";
import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { RecoveryWords } from "@/components/account/RecoveryWords";
import { WordCheck } from "@/components/account/WordCheck";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { goBack } from "@/hooks/goBack";
import { useAppContext } from "@/hooks/useAppContext";
import { recoveryWords } from "@/services/account/recovery";

export function RecoveryScreen({ backTo = "/account" }: { backTo?: Href }) {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const [words, setWords] = useState<string[] | null>();
  const [isChecking, setChecking] = useState(false);
  useEffect(() => void recoveryWords(ctx).then(setWords), [ctx]);

  const leave = () => goBack(backTo);

  if (words === undefined) return null;
  if (isChecking) return <WordCheck onDone={leave} onBack={() => setChecking(false)} />;
  const footer = words && (
    <>
      <Button mode="text" label={t("recovery.later")} onPress={leave} />
      <Button grow label={t("recovery.written")} onPress={() => setChecking(true)} />
    </>
  );
  return (
    <Screen title={t("recovery.title")} backTo={backTo} footer={footer}>
      {words ? (
        <>
          <Text>{t("recovery.intro")}</Text>
          <RecoveryWords words={words} />
          <Notice icon="eye-off-outline" message={t("recovery.warning")} />
        </>
      ) : (
        <EmptyState
          icon="key-outline"
          title={t("recovery.goneTitle")}
          message={t("recovery.gone")}
        />
      )}
    </Screen>
  );
}
