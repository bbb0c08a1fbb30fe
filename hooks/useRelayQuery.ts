import { useIsFocused } from "expo-router";
import { useEffect, useEffectEvent, useReducer, useState } from "react";
import { useAppContext } from "@/hooks/useAppContext";
import type { SyncEngine } from "@/services/sync";
import { loadEngine, statusOf, useSync } from "@/stores/sync";

/**
 * Asks the relay while the screen shows: again when `inputs` change, when the connection comes or
 * goes, and each `everyMs` if given. The last answer stays until the next.
 */
export function useRelayQuery<T>(
  query: (engine: SyncEngine) => Promise<T>,
  inputs: unknown,
  everyMs?: number,
) {
  const ctx = useAppContext();
  const isFocused = useIsFocused();
  const isOffline = useSync((sync) => statusOf(sync) === "offline");
  const [answer, setAnswer] = useState<{ value?: T; hasFailed?: boolean }>({});
  const [round, refresh] = useReducer((count: number) => count + 1, 0);
  const key = JSON.stringify([inputs, isOffline, round]);
  const ask = useEffectEvent(() => query(loadEngine(ctx)));

  // biome-ignore lint/correctness/useExhaustiveDependencies: a new key is the reason to ask again.
  useEffect(() => {
    if (!isFocused) return;
    let isActive = true;
    let timer: ReturnType<typeof setTimeout> | undefined;
    void ask()
      .then(
        (value) => isActive && setAnswer({ value }),
        () => isActive && setAnswer(({ value }) => ({ value, hasFailed: true })),
      )
      .then(() => {
        if (isActive && everyMs) timer = setTimeout(refresh, everyMs);
      });
    return () => {
      isActive = false;
      clearTimeout(timer);
    };
  }, [key, isFocused, everyMs]);

  return { ...answer, refresh };
}
