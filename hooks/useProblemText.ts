import { useLocale } from "@/hooks/useLocale";
import { type Problem, problemOf } from "@/services/errors";
import { showSnackbar } from "@/stores/snackbar";

export function useProblemText(): (problem: Problem) => string {
  const { errorText } = useLocale();
  return ({ code, params }) => errorText(code, { ...params });
}

/** Runs a write. If it fails, says why in a snackbar and resolves to undefined. */
export function useAttempt() {
  const word = useProblemText();
  return <T>(write: Promise<T>): Promise<T | undefined> =>
    write.catch((error: unknown) => {
      showSnackbar(word(problemOf(error)));
      return undefined;
    });
}
