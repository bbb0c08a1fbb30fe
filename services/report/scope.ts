// Which entries a report covers, and whether that is more than it can hold.
import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { countEntries } from "@/db/entries";
import { countPhotos, havingNoteOrPhoto, type Listing } from "@/db/report";
import type { Span } from "@/services/insights/model";
import type { Range } from "@/services/insights/periods";
import type { ReportRequest, TemplateReport } from "@/services/report/model";
import { templateOf } from "@/services/templates/registry";
import type { Day, DayRange } from "@/utils/time";

/** The whole file is built in memory. */
export const REPORT_LIMITS = { rows: 20_000, photos: 100 };

type Refusal = "empty" | "tooManyRows" | "tooManyPhotos";

const PLAIN_REPORT: TemplateReport = { firstRange: "month", leadCards: [] };

export const reportPlanOf = (tracker: TrackerWithFields): TemplateReport =>
  templateOf(tracker)?.report?.() ?? PLAIN_REPORT;

/** The entries of the template's history, of the list at the end, and of the photos after it. */
export function listingsOf(tracker: TrackerWithFields, request: ReportRequest) {
  const { days, entries, notes, photos } = request;
  const kind = reportPlanOf(tracker).history?.kind;
  const having = (parts: Parameters<typeof havingNoteOrPhoto>[0]): Listing => ({
    days,
    also: havingNoteOrPhoto(parts, kind),
  });
  return {
    history: kind === undefined ? null : { days, kind },
    list: entries ? { days } : notes || photos ? having({ notes, photos }) : null,
    photos: photos ? having({ notes: false, photos }) : null,
  };
}

/** How many entries are in the range, and why there can be no report, if so. */
export async function checkRequest(
  session: Session,
  tracker: TrackerWithFields,
  request: ReportRequest,
): Promise<{ entries: number; refusal: Refusal | null }> {
  const { history, list, photos } = listingsOf(tracker, request);
  const count = async (counter: typeof countPhotos, listing: Listing | null) =>
    listing ? counter(session, tracker, listing) : 0;
  const entries = await count(countEntries, { days: request.days });
  if (entries === 0) return { entries, refusal: "empty" };
  const rows = (await count(countEntries, history)) + (await count(countEntries, list));
  if (rows > REPORT_LIMITS.rows) return { entries, refusal: "tooManyRows" };
  const receipts = await count(countPhotos, request.receipts ? history : null);
  const pictures = receipts + (await count(countPhotos, photos));
  return { entries, refusal: pictures > REPORT_LIMITS.photos ? "tooManyPhotos" : null };
}

const DAYS_IN = { week: 7, month: 30, quarter: 91, year: 365 };

/**
 * The days of a range that ends today, or of chosen dates. A report covers those of them that
 * history reaches, so that its charts do not begin years before the first entry.
 */
export function reportDays(range: Range | DayRange, history: Span, today: Day) {
  const chosen =
    range === "all"
      ? {}
      : typeof range === "string"
        ? { from: today - DAYS_IN[range] + 1, to: today }
        : range;
  const shown: Span = { from: chosen.from ?? history.from, to: chosen.to ?? history.to };
  const covered: Span = {
    from: Math.max(shown.from, history.from),
    to: Math.min(shown.to, history.to),
  };
  return { shown, covered };
}
