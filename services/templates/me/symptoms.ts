import type { Field } from "@/constants/model";
import { type Logged, listLogged } from "@/db/insights";
import { choiceCounter } from "@/services/insights/choices";
import { readingsContent } from "@/services/insights/fieldSections";
import { createNamedGroups } from "@/services/insights/groups";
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
import type { Finish, Scope } from "@/services/insights/scope";
import { plotOf, shownNumber, textOf } from "@/services/insights/series";
import { Tally } from "@/services/insights/tally";
import { sleepEnd } from "@/services/templates/baby/sleep";
import { inWeeks } from "@/services/templates/me/weeks";
import { fieldByKey } from "@/services/trackers/fields";
import { median } from "@/utils/numbers";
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
  /** Every day on which it began or went on, some before the range too. */
  days: Set<Day>;
  // The rest is of its entries in the range.
  count: number;
  lastDay: Day;
  severities: Tally;
  lengths: number[];
  /** Its triggers, and what helped. */
  choices: { field: Field; counter: ReturnType<typeof choiceCounter> }[];
}

/** The symptoms by their folded names. `earlier` are entries from before the range. */
function gatherSymptoms(scope: Scope, nameField: Field, earlier: Logged[]) {
  const { fields, dayStartHour } = scope.tracker;
  const [severity, duration, ...chosen] = ["severity", "duration", "triggers", "helped"].map(
    (key) => fieldByKey(fields, key),
  );
  // Archived or not, it says on which days a symptom went on.
  const anyDuration = fields.find(({ key }) => key === "duration");
  const symptoms = createNamedGroups(
    (id): Symptom => ({
      id,
      name: id,
      days: new Set(),
      count: 0,
      lastDay: scope.period.from,
      severities: new Tally(),
      lengths: [],
      choices: present(chosen).map((field) => ({ field, counter: choiceCounter(field) })),
    }),
  );
  function add(entry: Logged) {
    const name = textOf(entry, nameField);
    const symptom = symptoms.of(name);
    symptom.name = name;
    const end = (anyDuration && sleepEnd(entry, anyDuration)) ?? entry.occurredAt;
    // One that ends as a day starts does not reach into it.
    const last = dayOf({ occurredAt: end - 1, utcOffset: entry.utcOffset }, dayStartHour);
    for (let day = entry.day; day <= Math.max(entry.day, last); day++) symptom.days.add(day);
    if (!isWithin(scope.period, entry.day)) return;

    symptom.count++;
    symptom.lastDay = entry.day;
    symptom.severities.add(entry.day, shownNumber(entry, severity));
    const length = shownNumber(entry, duration);
    if (length !== null) symptom.lengths.push(length);
    for (const { counter } of symptom.choices) counter.add(entry);
  }
  scope.onEach("symptom", add, earlier);
  return symptoms.all;
}

const countIn = ({ days }: Symptom, span: Span) =>
  [...days].filter((day) => isWithin(span, day)).length;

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
  const { id, name, days, lastDay, severities, lengths } = symptom;
  const severity = fieldByKey(tracker.fields, "severity");
  const to = Math.max(Math.min(period.to, period.today), lastDay);
  const span = { from: Math.max(period.from, Math.min(firstUse, to)), to };
  const worst = severity && maybeAmount(measureOf(severity), severities.highest);
  const weeks = inWeeks(period);
  const data = [...days].filter((day) => day <= to).map((day) => ({ day, value: 1 }));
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
        value: maybeAmount(measureOf(severity), severities.mean),
        note: say("meFigures:symptom.worst", { value: worst }),
      },
      {
        id: "length",
        label: say("meFigures:symptom.length"),
        value: maybeAmount(DURATION, median(lengths)),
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

function severitySection({ period }: Scope, symptom: Symptom, severity: Field) {
  const { id, name, count, severities } = symptom;
  if (severities.count === 0) return null;
  const content = readingsContent(period, severity, severities);
  const note = sentences(content.note, emptyNote(severity, count, severities.count));
  const title = [name, severity.label];
  return { ...content, id: `severity.${id}`, topic: "health", title, note } satisfies Section;
}

const choicesSections = ({ id, name, count, choices }: Symptom) =>
  choices.map(({ field, counter }): Section | null => {
    const chart = count > 1 ? counter.shares(count) : null;
    const note = sentences(sharesNote(count, name), say("notes.several"));
    const title = [name, field.label];
    return chart && { id: `${field.key}.${id}`, topic: "health", title, figures: [], chart, note };
  });

/** The cards of each symptom, the most often logged first. */
export async function symptomSections(scope: Scope, nameField: Field): Promise<Finish> {
  const { session, tracker, period } = scope;
  const severity = fieldByKey(tracker.fields, "severity");
  const from = Math.min(inWeeks(period).from, period.to - 2 * MONTH_DAYS) - LONGEST_DAYS;
  const query = { kind: "symptom", days: { from, to: period.from - 1 }, oldestFirst: true };
  const gathered = gatherSymptoms(scope, nameField, await listLogged(session, tracker, query));
  const [first] = await listLogged(session, tracker, { limit: 1, oldestFirst: true });
  return () => {
    const symptoms = [...gathered.values()]
      .filter(({ id, count }) => id !== "" && count > 0)
      .sort((a, b) => b.count - a.count);
    const sections = symptoms
      .slice(0, MOST_SYMPTOMS)
      .flatMap((one) =>
        present<Section>([
          daysSection(scope, one, first?.day ?? period.from),
          severity && severitySection(scope, one, severity),
          ...choicesSections(one),
        ]),
      );
    const last = sections.at(-1);
    if (last && symptoms.length > MOST_SYMPTOMS) {
      const more = sayCount("notes.moreSymptoms", symptoms.length - MOST_SYMPTOMS);
      last.note = sentences(last.note, more);
    }
    return sections;
  };
}
