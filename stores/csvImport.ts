// The import under way. It lives here so that it goes on when the user leaves its screen to log.
import { create } from "zustand";
import type { Context } from "@/services/context";
import type { Plan } from "@/services/csv/plan";
import { type ImportResult, runImport } from "@/services/csv/runImport";
import { type Problem, problemOf } from "@/services/errors";

export interface ImportProgress {
  rows: number;
  total: number;
  controller: AbortController;
}

interface ImportState {
  progress: ImportProgress | null;
  result: ImportResult | null;
}

export const useImportJob = create<ImportState>(() => ({ progress: null, result: null }));

export const dismissImportResult = (): void => useImportJob.setState({ result: null });

/** Resolves to the result, to what went wrong, or to null if it was cancelled. */
export async function startImport(
  ctx: Context,
  plan: Plan,
): Promise<ImportResult | Problem | null> {
  const controller = new AbortController();
  const onProgress = (rows: number) =>
    useImportJob.setState({ progress: { rows, total: plan.sheet.rowCount, controller } });
  onProgress(0);
  try {
    const result = await runImport(ctx, plan, { onProgress, signal: controller.signal });
    useImportJob.setState({ progress: null, result });
    return result;
  } catch (error) {
    useImportJob.setState({ progress: null });
    return problemOf(error);
  }
}
