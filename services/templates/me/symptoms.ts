import type { Field, TrackerWithFields } from "@/constants/model";
import { type Logged, listLogged } from "@/db/insights";
import { choiceShares, readingsContent } from "@/services/insights/fieldSections";
import type { Figure, Section, Span } from "@/services/insights/model";
import { emptyNote, sharesNote } from "@/services/insights/notes";
import { isWithin } from "@/services/insights/periods";
import {
  amountOf,
  COUNT,
  DURATION,
  known,
  maybeAmount,
  measureOf,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import type { Scope } from "@/services/insights/scope";
import { dataOf, groupBy, highestOf, meanOf, plotOf } from "@/services/insights/series";
import { sleepEnd } from "@/services/templates/baby/sleep";
import { inWeeks } from "@/services/templates/me/weeks";
import { fieldByKey } from "@/services/trackers/fields";
import { median } from "@/utils/numbers";
import { foldText } from "@/utils/text";
import { type Day, dayOf } from "@/utils/time";

const MOST_SYMPTOMS = 20;
const MONTH_DAYS = 30;
/** A shorter stretch is not scaled up to a month. */
const FEWEST_DAYS = 28;
/** How long before the days counted a symptom may have begun. */
const LONGEST_DAYS = 7;

interface Symptom {
  id: string;
  name: string;
  /** Those in the range, oldest first. */
  logged: Logged[];
  /** Every day on which it began or went on, some before the range too. */
  days: Day[];
}

function daysOf(tracker: TrackerWithFields, entries: Logged[]): Day[] {
  const duration = tracker.fields.find(({ key }) => key === "duration");
  const days = new Set<Day>();
  for (const entry of entries) {
    const end = (duration && sleepEnd(entry, duration)) ?? entry.occurredAt;
    // One that ends as a day starts does not reach into it.
    const last = dayOf({ ...entry, occurredAt: end - 1 }, tracker.dayStartHour);
    for (let day = entry.day; day <= Math.max(entry.day, last); day++) days.add(day);
  }
  return [...days];
}

const countIn = ({ days }: Symptom, span: Span) => days.filter((day) => isWithin(span, day)).length;

function frequencyFigure(symptom: Symptom, span: Span): Figure {
  const [count, length] = [countIn(symptom, span), span.to - span.from + 1];
  const note = sayCount("meFigures:symptom.daysOf", length, { days: amountOf(COUNT, count) });
  const id = length < FEWEST_DAYS ? "days" : "daysAMonth";
  const value = amountOf(COUNT, id === "days" ? count : (count * MONTH_DAYS) / length);
  return { id, label: say(`meFigures:symptom.${id}`), value, note };
}

/** The last month against the one before, once the tracker has been in use for both. */
function trendFigure(symptom: Symptom, lastDay: Day, firstUse: Day): Figure | null {
  if (lastDay - firstUse + 1 < 2 * MONTH_DAYS) return null;
  const monthTo = (to: Day) => countIn(symptom, { from: to - MONTH_DAYS + 1, to });
  const [last, before] = [monthTo(lastDay), monthTo(lastDay - MONTH_DAYS)];
  const change = Math.abs(last - before) < 2 ? "same" : last > before ? "more" : "fewer";
  return {
    id: "trend",
    label: say("meFigures:symptom.trend"),
    value: say(`meFigures:symptom.${change}`),
    note: say("meFigures:symptom.months", {
      last: amountOf(COUNT, last),
      before: amountOf(COUNT, before),
    }),
  };
}

function daysSection({ tracker, period }: Scope, symptom: Symptom, firstUse: Day): Section {
  const { id, name, logged, days } = symptom;
  const [severity, duration] = ["severity", "duration"].map((key) =>
    fieldByKey(tracker.fields, key),
  );
  const to = Math.max(Math.min(period.to, period.today), logged.at(-1)?.day ?? period.from);
  const span = { from: Math.max(period.from, Math.min(firstUse, to)), to };
  const severities = dataOf(logged, severity);
  const worst = severity && maybeAmount(measureOf(severity), highestOf(severities));
  const length = median(dataOf(logged, duration).map(({ value }) => value));
  const weeks = inWeeks(period);
  const data = days.filter((day) => day <= to).map((day) => ({ day, value: 1 }));
  const series = [{ label: say("meFigures:symptom.days"), data }];
  return {
    id: `symptom.${id}`,
    topic: "health",
    title: name,
    figures: known([
      frequencyFigure(symptom, span),
      trendFigure(symptom, to, firstUse),
      worst && {
        id: "severity",
        label: severity.label,
        value: maybeAmount(measureOf(severity), meanOf(severities)),
        note: say("meFigures:symptom.worst", { value: worst }),
      },
      {
        id: "length",
        label: say("meFigures:symptom.length"),
        value: maybeAmount(DURATION, length),
      },
    ]),
    chart: plotOf(weeks, { type: "bars", fold: "total", measure: COUNT, series }),
    note: sentences(
      say("meFigures:symptom.note"),
      worst && say("meFigures:symptom.severityNote"),
      weeks !== period && say("notes.wholeWeeks"),
    ),
  };
}

function severitySection({ period }: Scope, { id, name, logged }: Symptom, severity: Field) {
  const data = dataOf(logged, severity);
  if (data.length === 0) return null;
  const content = readingsContent(period, severity, data);
  const note = sentences(content.note, emptyNote(severity, logged.length, data.length));
  const title = [name, severity.label];
  return { ...content, id: `severity.${id}`, topic: "health", title, note } satisfies Section;
}

/** Its triggers, or what helped. */
function choicesSection({ id, name, logged }: Symptom, field: Field): Section | null {
  const chart = logged.length > 1 ? choiceShares(logged, field) : null;
  const note = sentences(sharesNote(logged.length, name), say("notes.several"));
  const title = [name, field.label];
  return chart && { id: `${field.key}.${id}`, topic: "health", title, figures: [], chart, note };
}

/** The cards of each symptom, the most often logged first. */
export async function symptomSections(scope: Scope): Promise<Section[]> {
  const { session, tracker, period } = scope;
  const [symptom, severity, triggers, helped] = ["symptom", "severity", "triggers", "helped"].map(
    (key) => fieldByKey(tracker.fields, key),
  );
  if (!symptom) return [];
  const from = Math.min(inWeeks(period).from, period.to - 2 * MONTH_DAYS) - LONGEST_DAYS;
  const query = { kind: "symptom", days: { from, to: period.to }, oldestFirst: true };
  const entries = await listLogged(session, tracker, query);
  const [first] = await listLogged(session, tracker, { limit: 1, oldestFirst: true });
  const nameIn = (entry?: Logged) => String(entry?.values[symptom.id] ?? "").trim();
  const symptoms = [...groupBy(entries, (entry) => foldText(nameIn(entry)))]
    .map(([id, all]): Symptom => {
      const logged = all.filter(({ day }) => isWithin(period, day));
      return { id, name: nameIn(all.at(-1)), logged, days: daysOf(tracker, all) };
    })
    .filter(({ id, logged }) => id !== "" && logged.length > 0)
    .sort((a, b) => b.logged.length - a.logged.length);
  const sections = symptoms
    .slice(0, MOST_SYMPTOMS)
    .flatMap((one) =>
      present<Section>([
        daysSection(scope, one, first?.day ?? period.from),
        severity && severitySection(scope, one, severity),
        ...present([triggers, helped]).map((field) => choicesSection(one, field)),
      ]),
    );
  const last = sections.at(-1);
  if (last && symptoms.length > MOST_SYMPTOMS) {
    const more = sayCount("notes.moreSymptoms", symptoms.length - MOST_SYMPTOMS);
    last.note = sentences(last.note, more);
  }
  return sections;
}
