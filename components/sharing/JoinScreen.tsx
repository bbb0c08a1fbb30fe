import { useTranslation } from "react-i18next";
import { CodeField } from "@/components/account/CodeField";
import { SignInForm } from "@/components/account/SignInForm";
import { JoinPreview } from "@/components/sharing/JoinPreview";
import { Button } from "@/components/ui/Button";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { useInviteCode } from "@/hooks/useInviteCode";

export function JoinScreen() {
  const { t } = useTranslation("sharing");
  const { task, typed, waiting, preview, scan, submit, type, refuse, restart } = useInviteCode();

  if (preview) {
    return (
      <TrackerTint color={preview.color}>
        <JoinPreview preview={preview} onBack={restart} />
      </TrackerTint>
    );
  }
  if (waiting) {
    return (
      <Screen title={t("join.title")} onBack={restart}>
        <SignInForm key={waiting.relayUrl} invite={waiting} onInviteInvalid={refuse}>
          <Notice
            icon="ticket-confirmation-outline"
            title={t("join.signInTitle")}
            message={t("join.signIn", { code: typed })}
          />
        </SignInForm>
      </Screen>
    );
  }
  return (
    <Screen
      title={t("join.title")}
      footer={<Button grow label={t("join.continue")} busy={task.isBusy} onPress={submit} />}
    >
      <Text tone="muted">{t("join.intro")}</Text>
      <CodeField
        label={t("join.code")}
        placeholder="XXXX-XXXX-XXXX"
        error={task.error}
        value={typed}
        onChangeText={type}
        onSubmitEditing={submit}
        onScan={scan}
      />
      {task.code === "inviteInvalid" && <Text tone="muted">{t("join.invalidHint")}</Text>}
    </Screen>
  );
}
