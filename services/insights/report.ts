import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { i18n } from "@/locales/index";
import type { Chart, Figure, Phrase, Section, Step } from "@/services/insights/model";
import { todayOf } from "@/services/insights/periods";
import { historySpan, loadSections } from "@/services/insights/sections";
import { withoutNoise } from "@/services/insights/series";
import { loadSummary } from "@/services/insights/summary";
import { createWording, type Word } from "@/services/insights/wording";
import { templateOf } from "@/services/templates/registry";
import { createFormat } from "@/utils/format";
import { dayToIso } from "@/utils/time";

export function englishWording(): Word {
  const t = i18n.getFixedT("en", "common");
  const format = createFormat({ locale: "en", uses24hourClock: true, firstWeekday: 1, t });
  return createWording(i18n.getFixedT("en", "insights"), format);
}

function numberIn(phrase: Phrase | null) {
  if (phrase === null || typeof phrase === "string") return {};
  if ("secondsAgo" in phrase) return { value: phrase.secondsAgo, unit: "s ago" };
  if (!("value" in phrase)) return {};
  return {
    value: withoutNoise(phrase.value),
    unit: phrase.per ? `${phrase.unit}/${phrase.per}` : phrase.unit,
  };
}

const figureJson = (word: Word, { id, label, value, note }: Figure) => ({
  id,
  label: word(label),
  ...numberIn(value),
  text: value === null ? null : word(value),
  note: note && word(note),
});

function chartJson(word: Word, chart: Chart | null) {
  if (chart?.type === "list") return { rows: chart.rows.map((row) => figureJson(word, row)) };
  if (chart?.type === "shares") {
    return {
      shares: chart.parts.map(({ label, amount, share }) => ({
        label: word(label),
        ...numberIn(amount),
        share: withoutNoise(share),
      })),
    };
  }
  if (!chart || chart.type === "rhythm") return {};
  return {
    unit: chart.measure.unit,
    series: chart.series.map(word),
    isAverageDay: (chart.isPerDay && chart.step !== "day") || undefined,
    points: chart.points
      .filter(({ values }) => values.some((value) => value !== null))
      .map(({ from, to, values }) => ({
        from: dayToIso(from),
        to: dayToIso(to),
        values: values.map(withoutNoise),
      })),
  };
}

const sectionJson = (word: Word, { id, title, figures, chart, note }: Section) => ({
  id,
  title: word(title),
  note: note && word(note),
  figures: figures.map((figure) => figureJson(word, figure)),
  ...chartJson(word, chart),
});

/**
 * The numbers behind a tracker's cards and charts over all of its history, as plain JSON in its
 * own units. Durations are in seconds, and a step with nothing logged has no point.
 */
export async function trackerReport(
  session: Session,
  tracker: TrackerWithFields,
  step: Step = "day",
) {
  const word = englishWording();
  const span = await historySpan(session, tracker);
  const today = todayOf(tracker, session.now);
  const sections = span
    ? await loadSections(session, tracker, { ...span, today, weekStart: 1, step })
    : [];
  return {
    summary: (await loadSummary(session, tracker)).map((figure) => figureJson(word, figure)),
    ...(await templateOf(tracker)?.insights?.().commandReport?.(session, tracker)),
    sections: sections
      .filter(({ chart }) => chart?.type !== "rhythm")
      .map((section) => sectionJson(word, section)),
  };
}
