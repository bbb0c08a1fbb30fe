import { useTranslation } from "react-i18next";
import { CodeCard } from "@/components/account/CodeCard";
import { Working } from "@/components/account/Working";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { useLinkCode } from "@/hooks/useLinkCode";

export function LinkCodeScreen() {
  const { t } = useTranslation(["account", "common"]);
  const { shown, error, make } = useLinkCode();
  return (
    <Screen title={t("linkCode.title")} backTo="/account">
      {error ? (
        <EmptyState
          icon="cloud-off-outline"
          title={t("code.notMade")}
          message={error}
          action={{ label: t("common:retry"), onPress: make }}
        />
      ) : (
        <>
          <Text tone="muted">{t("linkCode.steps")}</Text>
          {shown ? <CodeCard shown={shown} onRenew={make} /> : <Working label={t("code.making")} />}
          <Notice icon="shield-key-outline" message={t("linkCode.warning")} />
        </>
      )}
    </Screen>
  );
}
