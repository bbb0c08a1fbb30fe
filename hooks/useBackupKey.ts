import { useEffect, useState } from "react";
import { useAppContext } from "@/hooks/useAppContext";
import { type RecoveryKey, watchRecoveryKey } from "@/services/account/recoveryKey";

/** The key that backups are made with. Undefined while it loads, and null if there is none. */
export function useBackupKey(): RecoveryKey | null | undefined {
  const ctx = useAppContext();
  const [key, setKey] = useState<RecoveryKey | null>();
  useEffect(() => watchRecoveryKey(ctx, setKey), [ctx]);
  return key;
}
