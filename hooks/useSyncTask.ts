import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { type SyncProblem, syncProblemOf } from "@/services/sync";
import { showSnackbar } from "@/stores/snackbar";

export function useSyncProblemText(): (problem: SyncProblem) => string {
  const { t } = useTranslation("account");
  return ({ code, params }) => {
    const text = t(`problems.${code}`, { ...params });
    const suggestion = params?.suggestion;
    return suggestion ? `${text} ${t("didYouMean", { suggestion })}` : text;
  };
}

/** Runs account or sharing work, one piece at a time, and keeps the reason if it fails. */
export function useSyncTask() {
  const word = useSyncProblemText();
  const [isBusy, setBusy] = useState(false);
  const [problem, setProblem] = useState<SyncProblem>();
  const isRunning = useRef(false);

  async function run(work: () => Promise<unknown>): Promise<SyncProblem | undefined> {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    setProblem(undefined);
    const failure = await work().then(() => undefined, syncProblemOf);
    isRunning.current = false;
    setBusy(false);
    setProblem(failure);
    return failure;
  }

  return {
    isBusy,
    code: problem?.code,
    params: problem?.params,
    error: problem && word(problem),
    run,
    /** For a button with no form around it to show the reason. */
    async runOrTell(work: () => Promise<unknown>) {
      const failure = await run(work);
      if (failure) showSnackbar(word(failure));
    },
    clear: () => setProblem(undefined),
  };
}
