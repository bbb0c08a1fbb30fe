// What a template's folder provides. docs/extending.md has the recipe for a new one.

import type { Entry, Field, TrackerWithFields, Values } from "@/constants/model";
import type { Session } from "@/db/database";
import type { Figure, Phrase, Topic } from "@/services/insights/model";
import type { Range } from "@/services/insights/periods";
import type { Finish, Scope } from "@/services/insights/scope";
import type { TemplateRows } from "@/services/logging/templateRows";
import type { TemplateReport } from "@/services/report/model";
import type { TemplateSchedules } from "@/services/schedules/templateSchedules";
import type { SetRules } from "@/services/sets/model";
import type { TemplateField } from "@/services/templates/fields";
import type { ImportHints } from "@/services/templates/importHints";
import type { Day } from "@/utils/time";

type Load<Result> = (session: Session, tracker: TrackerWithFields) => Promise<Result>;

/**
 * For each optional part that is left out, the template gets what any tracker does.
 * Larger parts are functions, so that their code first runs when they are used.
 */
export interface Template {
  /** A Material Community Icons name. */
  icon: string;
  color: string;
  /** The first is `kindField(…)`. */
  fields: TemplateField[];
  /** Icons for its kinds and other options, by option value. */
  optionIcons?: Record<string, string>;
  /** Colours for its kinds, from `TRACKER_COLORS`, by option value. */
  optionColors?: Record<string, string>;
  /** The facts that it asks for once, which are stored in `Tracker.details`. */
  details?: TemplateDetail[];
  /** The buttons offered until there is history, as values by field key. */
  firstQuickAdds?: Record<string, string | number>[];
  /** Takes the place of `firstQuickAdds` where the tracker's details call for others, in their order. */
  firstQuickAddsFor?(tracker: Pick<TrackerWithFields, "details">): Template["firstQuickAdds"];
  /** A few words under the tracker's name, such as an age. */
  subtitle?(tracker: TrackerWithFields, today: Day): Phrase | null;
  /** The editor's values that follow from the one just typed. */
  linkedValues?(typing: Typing): LinkedValues;
  /** The key of a number field whose recent readings show on one timeline with the doses. */
  timelineReading?: string;
  /** For a kind that is logged set by set: last time's values, the rest and records. */
  sets?(): SetRules;
  /** The keys of fields that What goes with what leaves out, since they only restate an outcome. */
  notCompared?: string[];
  schedules?: TemplateSchedules;
  /** The figures on its Home card, most useful first. */
  headline?: Load<Figure[]>;
  /** The figures above its history. The first one leads. */
  summary?: Load<Figure[]>;
  /** How its history reads. */
  rows?(): TemplateRows;
  warnings?(session: Session, tracker: TrackerWithFields, entry: WarnedEntry): Promise<Warning[]>;
  insights?(): TemplateInsights;
  /** What its PDF report opens with. */
  report?(): TemplateReport;
  importHints?(): ImportHints;
}

/** Its label is the `templates` string `fields.<key>`, and an option's is `options.<value>`. */
export interface TemplateDetail {
  key: string;
  /** A date is stored as a `Day`, and a number in its base unit. */
  type: "text" | "date" | "number" | "select";
  unit?: string;
  /** The key of the field whose unit or currency it shares. */
  unitFrom?: string;
  options?: string[];
}

/** An entry in the editor, just after the user changed a field. */
export interface Typing {
  fields: readonly Field[];
  values: Values;
  /** What the entry held when the editor opened. */
  opened: Values;
  /** The ids of the fields that the user set and nothing has replaced since, the latest last. */
  typed: readonly string[];
  /** The latest entries of its kind, newest first. Empty when an entry is edited. */
  recent: readonly Values[];
}

/** By field id, in base units. Undefined empties the field. */
export type LinkedValues = Record<string, number | undefined>;

/** `id` is that of the entry being edited, so that it is not compared with itself. */
export type WarnedEntry = Pick<Entry, "occurredAt" | "values"> & { id?: string };

/** Something that is probably a mistake, though the entry may still be saved. */
export interface Warning {
  code: string;
  /** The field to look at again. */
  fieldId: string;
  message: Phrase;
}

/** What a template adds to the Insights that any tracker gets. */
export interface TemplateInsights {
  /** Its tabs, in order. */
  topics: Topic[];
  /** Those of its tabs that show only when they have a card. */
  optionalTopics?: Topic[];
  /** The tab that also lists what is due. */
  schedulesTopic?: Topic;
  firstRange: Range;
  /** The tab for each kind's fields. Kinds that the user adds go under More. */
  topicOfKind: Record<string, Topic>;
  /** Fields, as `kind.fieldKey`, that get no general card, since `sections` covers them. */
  replaces: string[];
  /** Asks the scope for the entries that its cards need, and returns what then makes them. */
  sections(scope: Scope): Promise<Finish[]>;
  /** More properties for the import command's JSON report. */
  commandReport?: Load<object>;
}
