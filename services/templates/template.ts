// What a template's folder provides. docs/extending.md has the recipe for a new one.

import type { Entry, TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import type { Story } from "@/services/demo/story";
import type { Figure, Phrase, Section, Topic } from "@/services/insights/model";
import type { Range } from "@/services/insights/periods";
import type { Scope } from "@/services/insights/scope";
import type { TemplateSchedules } from "@/services/schedules/templateSchedules";
import type { TemplateField } from "@/services/templates/fields";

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
  schedules?: TemplateSchedules;
  /** The figures on its Home card, most useful first. */
  headline?: Load<Figure[]>;
  /** The figures above its history. The first one leads. */
  summary?: Load<Figure[]>;
  warnings?(session: Session, tracker: TrackerWithFields, entry: WarnedEntry): Promise<Warning[]>;
  insights?(): TemplateInsights;
  importHints?(): ImportHints;
  /** Made-up entries for the demo, the benchmarks and the tests that every template gets. */
  demo(): Story;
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

/** `id` is that of the entry being edited, so that it is not compared with itself. */
export type WarnedEntry = Pick<Entry, "occurredAt" | "values"> & { id?: string };

/** Something that is probably a slip, though the entry may still be saved. */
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
  sections(scope: Scope): Promise<Section[]>;
  /** More properties for the import command's JSON report. */
  commandReport?: Load<object>;
}

/** What other apps' files call its fields and options, by field key and by option value. */
export interface ImportHints {
  fields: Record<string, string[]>;
  options: Record<string, string[]>;
}
