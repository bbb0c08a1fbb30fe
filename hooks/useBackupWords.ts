import { useState } from "react";
import { useSyncTask } from "@/hooks/useSyncTask";
import { readRecoveryWords } from "@/services/crypto/recoveryWords";
import { typingError } from "@/services/sync";

/**
 * The state of a field for all 24 words. `tryWords` resolves to false for well-formed words that
 * are not the right ones, and `wrongWords` is then the error.
 */
export function useTypedWords(
  tryWords: (seed: Uint8Array) => Promise<boolean>,
  wrongWords: string,
) {
  const task = useSyncTask();
  const [text, setText] = useState("");
  const [isWrong, setWrong] = useState(false);
  return {
    text,
    isBusy: task.isBusy,
    error: task.error ?? (isWrong ? wrongWords : undefined),
    setText(typed: string) {
      task.clear();
      setWrong(false);
      setText(typed);
    },
    submit: () =>
      task.run(async () => {
        const reading = readRecoveryWords(text);
        if ("fault" in reading) throw typingError(reading);
        setWrong(!(await tryWords(reading.seed)));
      }),
  };
}

export type TypedWords = ReturnType<typeof useTypedWords>;
