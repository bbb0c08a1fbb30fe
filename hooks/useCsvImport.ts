import { router, useIsFocused } from "expo-router";
import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useProblemText } from "@/hooks/useProblemText";
import type { Plan } from "@/services/csv/plan";
import { type Preview, previewImport } from "@/services/csv/preview";
import { CsvRefusal, MAX_CSV_BYTES } from "@/services/csv/problems";
import { proposePlan, proposeTarget, type TargetChoice } from "@/services/csv/propose";
import { openSheet, type Sheet } from "@/services/csv/sheet";
import { refusalText, summaryText } from "@/services/csv/wording";
import { pickDocument } from "@/services/device/documents";
import { deviceRegion } from "@/services/device/region";
import { dismissImportResult, startImport, useImportJob } from "@/stores/csvImport";
import { showSnackbar } from "@/stores/snackbar";

export const useCsvWords = () => useTranslation(["csv", "errors"]).t;

/** The file and the plan for it, from picking to the start of the import. */
export function useCsvImport(trackers: TrackerWithFields[] = [], firstTarget?: TargetChoice) {
  const ctx = useAppContext();
  const t = useCsvWords();
  const { language } = useTranslation().i18n;
  const problemText = useProblemText();
  const [draft, setDraft] = useState<{ file: Sheet; plan: Plan; isEdited?: true } | null>(null);
  const [isReading, setIsReading] = useState(false);
  const [error, setError] = useState<string | null>(null);

  const isFocused = useIsFocused();
  const isShowing = useRef(false);
  useEffect(() => {
    isShowing.current = isFocused;
    return () => {
      if (isShowing.current) dismissImportResult();
      isShowing.current = false;
    };
  }, [isFocused]);

  function propose(file: Sheet, choice: TargetChoice = proposeTarget(file, trackers)) {
    const settings = { language, region: deviceRegion(), newId: ctx.newId };
    setDraft({ file, plan: proposePlan(file, choice, settings) });
  }

  async function pick() {
    try {
      const file = await pickDocument(MAX_CSV_BYTES);
      if (!file) return;
      setDraft(null);
      setError(null);
      setIsReading(true);
      propose(await openSheet(file), firstTarget);
    } catch (fault) {
      setError(fault instanceof CsvRefusal ? refusalText(t, fault) : t("pick.failed"));
    }
    setIsReading(false);
  }

  async function start() {
    if (!draft || useImportJob.getState().progress) return;
    setError(null);
    const outcome = await startImport(ctx, draft.plan);
    if (!outcome) return showSnackbar(t("progress.cancelled"));
    if ("code" in outcome) {
      const message = `${t("progress.failed")}. ${problemText(outcome)}`;
      return isShowing.current ? setError(message) : showSnackbar(message);
    }
    if (outcome.imported > 0) setDraft(null);
    if (isShowing.current) return;
    const details = { label: t("result.details"), onPress: () => router.navigate("/import") };
    showSnackbar(summaryText(t, outcome), details);
  }

  return {
    draft,
    isReading,
    error,
    pick,
    start,
    setPlan: (plan: Plan) => setDraft(draft && { ...draft, plan, isEdited: true }),
    setTarget: (choice: TargetChoice) => draft && propose(draft.file, choice),
  };
}

/** The previous preview stays on screen while a changed plan is being checked. */
export function useImportPreview(plan: Plan) {
  const ctx = useAppContext();
  const [last, setLast] = useState<{ plan: Plan; preview: Preview }>();
  useEffect(() => {
    const controller = new AbortController();
    void previewImport(plan, ctx.now(), controller.signal).then((preview) => {
      if (!controller.signal.aborted) setLast({ plan, preview });
    });
    return () => controller.abort();
  }, [ctx, plan]);
  return { preview: last?.preview, isCurrent: last?.plan === plan };
}
