import { useFocusEffect } from "expo-router";
import { useCallback, useEffect, useState } from "react";
import { useAppContext } from "@/hooks/useAppContext";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import type { RecoveryKey } from "@/services/account/recoveryKey";
import { readProtection } from "@/services/backup/protection";
import { mayBeCleared } from "@/services/device/storage";
import { wrapKeys } from "@/services/device/wrappedKeys";

export const useProtection = () => useLiveQuery(readProtection);

export function useMayBeCleared(): boolean {
  const [isAtRisk, setAtRisk] = useState(false);
  // Asked at each visit, since a browser decides only after the first save.
  useFocusEffect(useCallback(() => void mayBeCleared().then(setAtRisk, () => {}), []));
  return isAtRisk;
}

/** Since when the phone's own backup opens with these words. Null if it does not. */
export function useKeysWrappedAt(key: RecoveryKey | null): number | null {
  const ctx = useAppContext();
  const [wrappedAt, setWrappedAt] = useState<number | null>(null);
  useEffect(() => {
    if (key) void wrapKeys(ctx, key).then(setWrappedAt, () => setWrappedAt(null));
  }, [ctx, key]);
  return key?.isConfirmed ? wrappedAt : null;
}
