import type { Field, TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged, visitLogged } from "@/db/insights";
import { choiceCounter } from "@/services/insights/choices";
import { fieldSections, keptWhenEmpty, totalsContent } from "@/services/insights/fieldSections";
import type { Section, Span, Topic } from "@/services/insights/model";
import { moodFieldOf } from "@/services/insights/monthDays";
import { sharesNote } from "@/services/insights/notes";
import { createPass, tallyOf } from "@/services/insights/pass";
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
  type FieldInKind,
  type Finish,
  fieldsInKinds,
  type Scope,
} from "@/services/insights/scope";
import { medicineFields } from "@/services/medicines/fields";
import { templateOf } from "@/services/templates/registry";
import type { TemplateInsights } from "@/services/templates/template";
import { kindFieldOf } from "@/services/trackers/fields";
import { createPace } from "@/utils/pace";

const plainRules: TemplateInsights = {
  topics: ["overview"],
  firstRange: "month",
  topicOfKind: {},
  replaces: [],
  sections: async () => [],
};

const rulesOf = (tracker: TrackerWithFields): TemplateInsights =>
  templateOf(tracker)?.insights?.() ?? plainRules;

export const firstRangeOf = (tracker: TrackerWithFields): Range => rulesOf(tracker).firstRange;

/** The tab that can be loaded ahead of the others: the first, unless the cards decide which that is. */
export function openingTopicOf(tracker: TrackerWithFields): Topic | undefined {
  const { topics, optionalTopics } = rulesOf(tracker);
  return topics.length > 1 && !optionalTopics ? topics[0] : undefined;
}

function topicOf(rules: TemplateInsights, kind: string | null | undefined): Topic {
  if (rules === plainRules) return "overview";
  return (kind && Object.hasOwn(rules.topicOfKind, kind) && rules.topicOfKind[kind]) || "more";
}

function overviewSections(scope: Scope): Finish {
  const { session, tracker, period } = scope;
  const kindField = kindFieldOf(tracker.fields);
  const logged = tallyOf(scope, null);
  const choices = kindField && choiceCounter(kindField);
  let withKind = 0;
  scope.onEach(null, (entry) => {
    if (entry.kind === null) return;
    withKind++;
    choices?.add(entry);
  });
  return async () => {
    const rows = await sinceEachKind(session, tracker, kindField?.options ?? []);
    const kinds = choices?.shares(withKind);
    const title = say("sections.entries");
    const overview = { topic: "overview" as const, figures: [] };
    return present<Section>([
      rows.length > 0 && {
        ...overview,
        id: "since",
        title: say("sections.since"),
        chart: { type: "list", rows },
        note: say("notes.lastLogged"),
      },
      keptWhenEmpty({
        ...overview,
        id: "entries",
        title,
        ...totalsContent(period, title, COUNT, logged.data),
      }),
      kindField &&
        kinds && {
          ...overview,
          id: "kinds",
          title: kindField.label,
          chart: kinds,
          note: sharesNote(withKind),
        },
    ]);
  };
}

/** Every card of the Insights screen for a period, tab by tab. */
export async function loadSections(
  session: Session,
  tracker: TrackerWithFields,
  period: Period,
  only?: Topic,
) {
  const rules = rulesOf(tracker);
  const pass = createPass();
  const scope: Scope = { session, tracker, period, only, onEach: pass.onEach };
  // The template still covers a field that the user has changed to show for every kind.
  const isReplaced = ({ id, kind }: FieldInKind) =>
    rules.replaces.some((own) => (kind === null ? own.endsWith(`.${id}`) : own === id));
  const finishes = [
    ...(await rules.sections(scope)),
    ...fieldsInKinds(tracker)
      .filter((subject) => !isReplaced(subject))
      .filter(({ kind }) => !only || [only, "more"].includes(topicOf(rules, kind)))
      .map((subject) => fieldSections(scope, subject, topicOf(rules, subject.kind))),
    overviewSections(scope),
  ];
  await visitLogged(session, tracker, { days: period, oldestFirst: true }, pass.add);
  pass.end();

  const pace = createPace();
  const sections: Section[] = [];
  for (const finish of finishes) {
    // A tap and its save wait for one card at most.
    await pace();
    await session.giveWay();
    sections.push(...[(await finish()) || []].flat());
  }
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

export interface InsightsView {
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
  /** The tabs that hold the cards which load their own data. */
  topicOf: Partial<Record<"medicines" | "schedules" | "moods", Topic>>;
}

/** Null for a tracker with no entries. */
export async function loadInsights(
  session: Session,
  tracker: TrackerWithFields,
  { range, back, weekStart }: InsightsView,
  only?: Topic,
): Promise<Insights | null> {
  const history = await historySpan(session, tracker);
  if (!history) return null;
  const calendar = { today: todayOf(tracker, session.now), weekStart };
  // A history of a day or two would make one bar as wide as the chart.
  const everything = { ...history, from: Math.min(history.from, calendar.today - 6) };
  const period =
    range === "all" ? fittedPeriod(everything, calendar) : recentPeriod(range, back, calendar);
  const sections = await loadSections(session, tracker, period, only);
  const rules = rulesOf(tracker);
  const optional = [...(rules.optionalTopics ?? []), "more"];
  const topics = [...rules.topics, "more" as const].filter(
    (tab) => !optional.includes(tab) || sections.some(({ topic }) => topic === tab),
  );
  const topicOfField = (field?: Field) => field && topicOf(rules, field.showWhen?.options[0]);
  return {
    period,
    hasEarlier: history.from < period.from,
    topics,
    sections,
    topicOf: {
      medicines: topicOfField(medicineFields(tracker.fields)?.name),
      moods: topicOfField(moodFieldOf(tracker)),
      schedules: rules.schedulesTopic,
    },
  };
}
