import { useEffect, useRef, useState } from "react";
import type { StoredTracker } from "@/db/trackers";
import { useAppContext } from "@/hooks/useAppContext";
import { discardShared, shareDocument } from "@/services/device/documents";
import { devicePaper } from "@/services/device/paperSize";
import type { ReportRequest } from "@/services/report/model";
import type { ReportWords } from "@/services/report/words";

export type ReportJob =
  | { state: "idle" | "failed" }
  | { state: "running"; fraction: number }
  | { state: "made"; pages: number; missingPhotos: number; lacksCharacters: boolean };

const PDF = { mimeType: "application/pdf", uti: "com.adobe.pdf" };

/** Makes a report and hands it to the share sheet. Leaving the screen cancels it. */
export function useReportJob(tracker: StoredTracker) {
  const ctx = useAppContext();
  const [job, setJob] = useState<ReportJob>({ state: "idle" });
  const running = useRef<AbortController | null>(null);
  useEffect(() => () => running.current?.abort(), []);

  async function start(request: ReportRequest, words: ReportWords) {
    running.current?.abort();
    running.current = new AbortController();
    const { signal } = running.current;
    const show = (next: ReportJob) => signal.aborted || setJob(next);
    const onProgress = (fraction: number) => show({ state: "running", fraction });
    onProgress(0);
    try {
      const { readReportFonts } = await import("@/services/device/reportFonts");
      const fonts = await readReportFonts();
      const { makeReport } = await import("@/services/report/makeReport");
      const settings = { fonts, paper: devicePaper(), words, signal, onProgress };
      const { name, bytes, ...made } = await makeReport(ctx, tracker, request, settings);
      await shareDocument({ ...PDF, name, parts: [bytes] }).finally(discardShared);
      show({ state: "made", ...made });
    } catch {
      show({ state: "failed" });
    }
  }

  /** Cancels a report that is being made, or forgets how the last one went. */
  function reset() {
    running.current?.abort();
    setJob({ state: "idle" });
  }

  return { job, start, reset };
}
