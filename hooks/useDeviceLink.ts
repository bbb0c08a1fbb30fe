import { useTranslation } from "react-i18next";
import { goBack } from "@/hooks/goBack";
import { useAccountQuestions } from "@/hooks/useAccountQuestions";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { beginSignIn, joinWithLinkCode, joinWithRecoveryKey } from "@/services/account/signIn";
import type { SignInAttempt } from "@/services/relay/session";
import { useSignInAttempt } from "@/stores/signIn";
import { showSnackbar } from "@/stores/snackbar";
import { loadEngine } from "@/stores/sync";

/** Every way of signing in returns to the screen that asked for the sign-in. */
export function useDeviceLink(attempt: SignInAttempt) {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const { askToBring, acceptQr } = useAccountQuestions();

  async function enter(join: typeof joinWithLinkCode, typed: string, begun = attempt) {
    if (!(await join(loadEngine(ctx), begun, typed, askToBring))) return;
    useSignInAttempt.setState({ attempt: null });
    showSnackbar(t("link.done"));
    goBack("/account");
  }

  async function enterByQr(text: string) {
    const content = await acceptQr(text, "link", attempt.relayUrl);
    if (!content) return;
    const { relayUrl, code } = content;
    const begun =
      relayUrl === attempt.relayUrl
        ? attempt
        : await beginSignIn(loadEngine(ctx), { ...attempt, relayUrl });
    await enter(joinWithLinkCode, code, begun);
  }

  return {
    task,
    withCode: (typed: string) => task.run(() => enter(joinWithLinkCode, typed)),
    withWords: (typed: string) => task.run(() => enter(joinWithRecoveryKey, typed)),
    withQr: (text: string) => task.run(() => enterByQr(text)),
  };
}
