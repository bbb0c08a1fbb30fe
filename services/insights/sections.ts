import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged } from "@/db/insights";
import { babyRules } from "@/services/insights/baby/sections";
import { carRules } from "@/services/insights/car/sections";
import { choiceShares, subjectSections, totalsContent } from "@/services/insights/fieldSections";
import { meRules } from "@/services/insights/me/sections";
import type { Section, Span, Topic } from "@/services/insights/model";
import {
  fittedPeriod,
  type Period,
  type Range,
  recentPeriod,
  todayOf,
} from "@/services/insights/periods";
import { COUNT, present, say } from "@/services/insights/phrases";
import { sinceEachKind } from "@/services/insights/recent";
import {
  type Scope,
  type Subject,
  stepByStep,
  subjectsOf,
  templateOf,
} from "@/services/insights/scope";
import { countsOf } from "@/services/insights/series";
import { standing, type TemplateRules } from "@/services/insights/templateRules";
import { kindFieldOf } from "@/services/trackers/fields";
import { createPace } from "@/utils/pace";

const plainRules: TemplateRules = {
  topics: ["overview"],
  firstRange: "month",
  topicOfKind: {},
  replaces: [],
  sections: async () => [],
};

/** Tabs that show only with something on them, since a car seldom has both. */
const OCCASIONAL_TOPICS: Topic[] = ["fuel", "charging", "more"];

const RULES = { baby: babyRules, car: carRules, me: meRules, none: plainRules };

export const firstRangeOf = (tracker: TrackerWithFields): Range =>
  RULES[templateOf(tracker)].firstRange;

async function overviewSections({ session, tracker, period, entries }: Scope): Promise<Section[]> {
  const kindField = kindFieldOf(tracker.fields);
  const rows = await sinceEachKind(session, tracker, kindField?.options ?? []);
  const kinds =
    kindField &&
    choiceShares(
      entries.filter(({ kind }) => kind !== null),
      kindField,
    );
  const title = say("sections.entries");
  const overview = { topic: "overview" as const, figures: [] };
  return present<Section>([
    rows.length > 0 && {
      ...overview,
      id: "since",
      title: say("sections.since"),
      chart: { type: "list", rows },
    },
    standing({
      ...overview,
      id: "entries",
      title,
      ...totalsContent(period, title, COUNT, countsOf(entries)),
    }),
    kinds && { ...overview, id: "kinds", title: kindField.label, chart: kinds },
  ]);
}

/** Every card of the Insights screen for a period, tab by tab. */
export async function loadSections(session: Session, tracker: TrackerWithFields, period: Period) {
  const rules = RULES[templateOf(tracker)];
  const entries = await listLogged(session, tracker, { days: period, oldestFirst: true });
  const pace = createPace();
  async function pause() {
    await pace();
    await session.giveWay();
  }
  const scope: Scope = { session, tracker, period, entries, pause };
  const topicOf = ({ kind }: Subject): Topic => {
    if (rules === plainRules) return "overview";
    return (
      (kind !== null && Object.hasOwn(rules.topicOfKind, kind) && rules.topicOfKind[kind]) || "more"
    );
  };
  // A field that the user untied from its kinds is still the one that the template reads.
  const isReplaced = ({ id, kind }: Subject) =>
    rules.replaces.some((own) => (kind === null ? own.endsWith(`.${id}`) : own === id));
  const sections = await stepByStep(scope, [
    () => rules.sections(scope),
    ...subjectsOf(tracker)
      .filter((subject) => !isReplaced(subject))
      .map((subject) => () => subjectSections(scope, subject, topicOf(subject))),
    () => overviewSections(scope),
  ]);
  return [...rules.topics, "more"].flatMap((tab) => sections.filter(({ topic }) => topic === tab));
}

const LONGEST_HISTORY_DAYS = 130 * 366;
const FURTHEST_AHEAD_DAYS = 366;

/** From the first entry to today, or to the last entry if that is later. Null with no entries. */
export async function historySpan(
  session: Session,
  tracker: TrackerWithFields,
): Promise<Span | null> {
  // Entries logged in different zones can be out of order by day, though only among neighbours.
  const ends = [
    ...(await listLogged(session, tracker, { limit: 10, oldestFirst: true })),
    ...(await listLogged(session, tracker, { limit: 10 })),
  ].map(({ day }) => day);
  if (ends.length === 0) return null;
  const today = todayOf(tracker, session.now);
  // Another member's clock may say anything, and thousands of years would take minutes to chart.
  return {
    from: Math.max(today - LONGEST_HISTORY_DAYS, Math.min(today, ...ends)),
    to: Math.min(today + FURTHEST_AHEAD_DAYS, Math.max(today, ...ends)),
  };
}

interface InsightsView {
  range: Range;
  /** How many ranges before the one that ends today. */
  back: number;
  weekStart: number;
}

export interface Insights {
  period: Period;
  hasEarlier: boolean;
  /** The tabs, in order. */
  topics: Topic[];
  sections: Section[];
}

/** Null for a tracker with no entries. */
export async function loadInsights(
  session: Session,
  tracker: TrackerWithFields,
  { range, back, weekStart }: InsightsView,
): Promise<Insights | null> {
  const history = await historySpan(session, tracker);
  if (!history) return null;
  const calendar = { today: todayOf(tracker, session.now), weekStart };
  // A history of a day or two would make one bar as wide as the chart.
  const everything = { ...history, from: Math.min(history.from, calendar.today - 6) };
  const period =
    range === "all" ? fittedPeriod(everything, calendar) : recentPeriod(range, back, calendar);
  const sections = await loadSections(session, tracker, period);
  const topics = [...RULES[templateOf(tracker)].topics, "more" as const].filter(
    (tab) => !OCCASIONAL_TOPICS.includes(tab) || sections.some(({ topic }) => topic === tab),
  );
  return { period, hasEarlier: history.from < period.from, topics, sections };
}
