import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { Button } from "@/components/ui/Button";
import { Card, Divider, RowGroup } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Notice } from "@/components/ui/Notice";
import { ExpandingRow, Row } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import { TextField } from "@/components/ui/TextField";
import { type SignInOptions, useSignIn } from "@/hooks/useSignIn";
import type { SyncProblemCode } from "@/services/sync";

const VERBATIM = { autoCapitalize: "none", autoCorrect: false, spellCheck: false } as const;

const INPUT_OF: Partial<Record<SyncProblemCode, "contact" | "relayUrl" | "signUpCode">> = {
  contactRequired: "contact",
  labelTooLong: "contact",
  badAddress: "relayUrl",
  insecureAddress: "relayUrl",
  httpsOnAndroid: "relayUrl",
  httpsInBrowser: "relayUrl",
  localhostOnPhone: "relayUrl",
  signUpCodeNeeded: "signUpCode",
};

interface Props extends SignInOptions {
  /**
   * The reasons to sign in. They are hidden at the second step, so that both of its choices fit on
   * the screen.
   */
  children: ReactNode;
}

/**
 * The sign-in form. It is embedded in each screen that needs an account, so that screen keeps its
 * state, such as an invite.
 */
export function SignInForm({ children, ...options }: Props) {
  const { t } = useTranslation("account");
  const flow = useSignIn(options);
  const { task, form, attempt } = flow;
  const faulty = task.code && INPUT_OF[task.code];
  const input = (name: keyof typeof form) => ({
    ...VERBATIM,
    value: form[name],
    error: faulty === name ? task.error : undefined,
    onChangeText: (text: string) => flow.change({ [name]: text }),
    onSubmitEditing: attempt ? flow.create : flow.signIn,
  });

  const aboveButtons = (
    <>
      {flow.needsSignUpCode && (
        <TextField
          label={t("signIn.signUpCode")}
          hint={t("signIn.signUpCodeHint")}
          {...input("signUpCode")}
        />
      )}
      {task.error && !faulty ? <Notice kind="error" message={task.error} /> : null}
    </>
  );

  if (attempt) {
    return (
      <>
        <RowGroup>
          <Row
            icon="account-outline"
            label={attempt.contact}
            detail={attempt.relayUrl}
            aria-label={`${attempt.contact}. ${t("signIn.change")}`}
            trailing={<Icon name="pencil-outline" />}
            disabled={task.isBusy}
            onPress={flow.restart}
          />
        </RowGroup>
        <Card title={t("signIn.question")}>
          <Text variant="small" tone="muted">
            {t("signIn.createDetail")}
          </Text>
          {aboveButtons}
          <Button label={t("signIn.create")} busy={task.isBusy} onPress={flow.create} />
          <Divider />
          <Text variant="small" tone="muted">
            {t("signIn.existingDetail")}
          </Text>
          <Button
            mode="tonal"
            label={t("signIn.existing")}
            disabled={task.isBusy}
            onPress={flow.link}
          />
        </Card>
      </>
    );
  }
  return (
    <>
      {children}
      <TextField
        label={t("signIn.contact")}
        hint={t("signIn.contactHint")}
        inputMode="email"
        autoComplete="email"
        returnKeyType="go"
        {...input("contact")}
      />
      <RowGroup>
        <ExpandingRow
          icon="server-outline"
          label={t("signIn.relayRow")}
          detail={form.relayUrl || t("signIn.noRelay")}
          forceOpen={faulty === "relayUrl" || form.relayUrl === ""}
        >
          <TextField
            label={t("signIn.relay")}
            hint={t("signIn.relayHint")}
            inputMode="url"
            {...input("relayUrl")}
          />
        </ExpandingRow>
      </RowGroup>
      {aboveButtons}
      <Button label={t("signIn.action")} busy={task.isBusy} onPress={flow.signIn} />
      {flow.canResume && (
        <Button mode="text" label={t("signIn.other")} onPress={flow.signInElsewhere} />
      )}
    </>
  );
}
