import { useEffect } from "react";
import type { Context } from "@/services/context";
import { followAccount, isSignedIn, loadEngine, useSync } from "@/stores/sync";

export function useSyncLifetime(ctx: Context): void {
  useEffect(() => followAccount(ctx), [ctx]);
}

/** Undefined unless the device is signed in. Resolves once the relay has acknowledged it. */
export function useDeleteSynced(ctx: Context): (() => Promise<void>) | undefined {
  async function deleteSynced() {
    const { deleteSyncedData } = await import("@/services/account/deletion");
    await deleteSyncedData(loadEngine(ctx));
  }
  return useSync(isSignedIn) ? deleteSynced : undefined;
}
