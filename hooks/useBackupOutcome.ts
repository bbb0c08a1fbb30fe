import { type Href, router } from "expo-router";
import { useEffect } from "react";
import { i18n } from "@/locales/index";
import { showSnackbar } from "@/stores/snackbar";

interface JobStore {
  getState(): { step: string };
  subscribe(listener: (state: { step: string }) => void): () => void;
}

const listeners = new Map<JobStore, () => void>();

/** When the screen closes, calls `close`, or if its job still runs, tells the user of its end. */
export function useJobOutcome(store: JobStore, close: () => void, job: "backup" | "restore") {
  useEffect(() => {
    listeners.get(store)?.();
    return () => {
      if (store.getState().step !== "running") return close();
      const href: Href = job === "backup" ? "/backup" : "/backup/restore";
      const stop = store.subscribe(({ step }) => {
        if (step === "running") return;
        stop();
        const text = i18n.t(`backup:ended.${job}.${step === "idle" ? "failed" : "done"}`);
        showSnackbar(text, {
          label: i18n.t("backup:ended.open"),
          onPress: () => router.navigate(href),
        });
      });
      listeners.set(store, stop);
    };
  }, [store, close, job]);
}
