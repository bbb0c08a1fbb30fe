import type { StoredTracker } from "@/db/trackers";
import type { Section } from "@/services/insights/model";
import { fittedPeriod, todayOf } from "@/services/insights/periods";
import { loadSections } from "@/services/insights/sections";
import { entriesTable, historyTable, type Source } from "@/services/report/entryTables";
import { medicinesTable } from "@/services/report/medicines";
import type { Gallery, ReportContent } from "@/services/report/model";
import { listingsOf, reportPlanOf } from "@/services/report/scope";
import { templateOf } from "@/services/templates/registry";
import { detailLines } from "@/services/trackers/details";
import { dayOf, momentAt } from "@/utils/time";

/** This card says "2 hours ago", which is wrong by the time that anyone reads a report. */
const TIME_SINCE_CARD = "since";

const isNamed = (name: string, { id }: Section) =>
  name.endsWith("*") ? id.startsWith(name.slice(0, -1)) : id === name;

/** For each name, the first matching card that no earlier name has matched. */
function pickCards(names: string[], sections: Section[]): Section[] {
  const picked: Section[] = [];
  for (const name of names) {
    const card = sections.find((section) => isNamed(name, section) && !picked.includes(section));
    if (card) picked.push(card);
  }
  return picked;
}

export async function loadContent(
  source: Source & { tracker: StoredTracker },
): Promise<ReportContent> {
  const { ctx, tracker, request, words } = source;
  const { t, format } = words;
  const { days } = request;
  const { history, leadCards, leftOutCards = [], privateDetails = [] } = reportPlanOf(tracker);
  const listings = listingsOf(tracker, request);
  const today = todayOf(tracker, ctx.now());

  const period = fittedPeriod(days, { today, weekStart: format.firstWeekday });
  const leftOut = [TIME_SINCE_CARD, ...leftOutCards];
  const cards = request.figures
    ? await ctx.db.read((session) => loadSections(session, tracker, period))
    : [];
  const sections = cards
    .filter(({ chart, figures }) => chart || figures.some(({ value }) => value !== null))
    .filter((section) => !leftOut.some((name) => isNamed(name, section)));
  await source.pause();

  const details = detailLines(tracker, words)
    .filter(({ key }) => !privateDetails.includes(key))
    .map(({ key, label, text }) => ({ id: key, label, value: text }));
  const receipts: Gallery = { title: t("parts.receipts"), photos: [] };
  const photos: Gallery = { title: t("parts.photos"), photos: [] };
  const range = words.chart.days(days);
  return {
    title: tracker.name,
    tagline: words.word(templateOf(tracker)?.subtitle?.(tracker, Math.min(days.to, today)) ?? ""),
    subtitle: words.word([
      range,
      t("pdf.madeOn", { date: format.date(dayOf(momentAt(ctx.now()))) }),
    ]),
    footer: words.word([tracker.name, range]),
    color: tracker.color,
    details,
    history:
      history && listings.history
        ? await historyTable(source, history, listings.history, receipts)
        : null,
    receipts,
    medicines: await medicinesTable(ctx, tracker, days, words),
    sections,
    leadSections: pickCards(leadCards, sections),
    entries: listings.list && (await entriesTable(source, listings.list, photos, history?.kind)),
    photos,
  };
}
