import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useAppContext } from "@/hooks/useAppContext";
import { useSyncTask } from "@/hooks/useSyncTask";
import { deleteSyncedData, replaceKeys } from "@/services/account/deletion";
import { signOut } from "@/services/account/signIn";
import { showSnackbar } from "@/stores/snackbar";
import { loadEngine } from "@/stores/sync";

export type Step = "signOut" | "replace" | "erase";

/** Signs out, replaces the keys or deletes the synced data. Unmounting cancels a download. */
export function useAccountStep(step: Step, onDone: () => void) {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const task = useSyncTask();
  const [signUpCode, setSignUpCode] = useState("");
  const [hasDownloaded, setHasDownloaded] = useState(false);
  const [wouldLoseData, setWouldLoseData] = useState(false);
  const download = useRef<AbortController>(null);
  useEffect(() => () => download.current?.abort(), []);

  async function act(): Promise<string> {
    const engine = loadEngine(ctx);
    if (step === "signOut") return signOut(engine).then(() => t("signOut.done"));
    download.current = new AbortController();
    setHasDownloaded(wouldLoseData);
    const options = {
      skipsDownload: wouldLoseData,
      signal: download.current.signal,
      onDownloaded: () => setHasDownloaded(true),
    };
    if (step === "erase") return deleteSyncedData(engine, options).then(() => t("erase.done"));
    const { isOldAccountDeleted } = await replaceKeys(engine, { ...options, signUpCode });
    return t(isOldAccountDeleted ? "replace.done" : "replace.oldKeysWork");
  }

  async function take() {
    const problem = await task.run(async () => {
      showSnackbar(await act());
      onDone();
    });
    if (problem?.code === "notAllReceived") setWouldLoseData(true);
  }

  const isDownloading = task.isBusy && step !== "signOut" && !hasDownloaded;
  return { task, take, signUpCode, setSignUpCode, isDownloading, wouldLoseData };
}
