// Import this only with import(): it brings in the PDF libraries.
import type { StoredTracker } from "@/db/trackers";
import type { JobOptions } from "@/services/backup/job";
import type { Context } from "@/services/context";
import { readPhoto } from "@/services/photos/photoFiles";
import { loadContent } from "@/services/report/content";
import type { ReportRequest } from "@/services/report/model";
import { type Printing, writePdf } from "@/services/report/pdf/document";
import { createPace } from "@/utils/pace";
import { dayToIso } from "@/utils/time";

type Settings = JobOptions & Pick<Printing, "paper" | "fonts" | "words">;

/** Of the progress bar: reading comes first, then drawing, and saving takes what is left. */
const SHARES = { reading: 0.25, drawing: 0.65 };

/** Makes a PDF in memory, for a request that `checkRequest` allows. Throws once it is cancelled. */
export async function makeReport(
  ctx: Context,
  tracker: StoredTracker,
  request: ReportRequest,
  { signal, onProgress, ...printing }: Settings,
) {
  const pace = createPace();
  let percent = 0;
  async function pause(fraction = 0) {
    const reached = Math.floor(100 * fraction);
    if (reached > percent) onProgress?.(reached / 100);
    percent = Math.max(percent, reached);
    await pace();
    if (signal?.aborted) throw new Error("The report was cancelled");
  }

  const content = await loadContent({ ctx, tracker, request, words: printing.words, pause });
  await pause(SHARES.reading);
  const pdf = await writePdf(content, {
    ...printing,
    readPhoto: (localPath) => readPhoto(ctx, localPath),
    advance: (drawn) => pause(SHARES.reading + SHARES.drawing * drawn),
  });
  await pause(1);
  const { from, to } = request.days;
  return { ...pdf, name: `${tracker.name} ${dayToIso(from)} – ${dayToIso(to)}.pdf` };
}
