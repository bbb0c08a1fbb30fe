import { router } from "expo-router";
import { useState } from "react";
import { useAccountQuestions } from "@/hooks/useAccountQuestions";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { readRelayAddress } from "@/services/account/address";
import { beginSignIn, createAccount, signBackIn } from "@/services/account/signIn";
import { canSignBackIn } from "@/services/accountStore";
import { defaultRelayUrl } from "@/services/device/relayAddress";
import type { SignInAttempt } from "@/services/relay/session";
import { syncProblemOf } from "@/services/sync";
import { useSignInAttempt } from "@/stores/signIn";
import { loadEngine, useSync } from "@/stores/sync";

export interface SignInOptions {
  /** The invite that led here. It names the relay, and stands in for a sign-up code. */
  invite?: { code: string; relayUrl: string };
  onCreated?: () => void;
  /** The invite turned out to be used, cancelled or mistyped. */
  onInviteInvalid?: () => void;
}

export function useSignIn({ invite, onCreated, onInviteInvalid }: SignInOptions) {
  const ctx = useAppContext();
  const account = useSync((sync) => sync.account);
  const task = useSyncTask();
  const { askToBring, askToPutBack } = useAccountQuestions();
  const [form, setForm] = useState({
    contact: account?.contact ?? "",
    relayUrl: invite?.relayUrl ?? account?.relayUrl ?? defaultRelayUrl(),
    signUpCode: "",
  });
  const [attempt, setAttempt] = useState<SignInAttempt>();

  const canResume =
    !!account &&
    canSignBackIn(account) &&
    account.contact.toLowerCase() === form.contact.trim().toLowerCase() &&
    (!invite || invite.relayUrl === account.relayUrl);
  const begin = async () => setAttempt(await beginSignIn(loadEngine(ctx), form));
  const resume = () =>
    signBackIn(loadEngine(ctx), form).catch(async (error: unknown) => {
      if (syncProblemOf(error).code !== "unknownAccount") throw error;
      const isSameRelay = readRelayAddress(form.relayUrl) === account?.relayUrl;
      const answer = isSameRelay ? await askToPutBack() : "afresh";
      if (answer === "afresh") await begin();
      else if (answer) await signBackIn(loadEngine(ctx), { ...form, putsAccountBack: true });
    });

  async function create(begun: SignInAttempt) {
    const options = await askToBring();
    if (!options) return;
    const { signUpCode } = form;
    await createAccount(loadEngine(ctx), begun, {
      ...options,
      signUpCode,
      inviteCode: invite?.code,
    });
    onCreated?.();
  }

  const wasAskedForCode = task.code === "signUpCodeNeeded" || form.signUpCode !== "";
  const isForgotten = canResume && account.signedOut === "relayForgot";
  return {
    task,
    form,
    attempt,
    canResume,
    needsSignUpCode: wasAskedForCode || isForgotten || (!!attempt?.needsSignUpCode && !invite),
    change(changes: Partial<typeof form>) {
      // The sign-up code's field shows only while that refusal is the current error.
      if (task.code !== "signUpCodeNeeded") task.clear();
      setForm({ ...form, ...changes });
    },
    signIn: () => task.run(canResume ? resume : begin),
    signInElsewhere: () => task.run(begin),
    async create() {
      const problem = attempt && (await task.run(() => create(attempt)));
      if (problem?.code === "inviteInvalid") onInviteInvalid?.();
    },
    link() {
      useSignInAttempt.setState({ attempt });
      router.navigate("/account/link");
    },
    restart() {
      task.clear();
      setAttempt(undefined);
    },
  };
}
