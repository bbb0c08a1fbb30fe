// What the rules hand to the screens: plain data, with numbers in the units that the user sees.

import type { ParseKeys } from "i18next";
import type { Field } from "@/constants/model";
import type strings from "@/locales/en/insights.json";
import type { Day } from "@/utils/time";

export interface Measure {
  /** A duration is in seconds. */
  kind: "number" | "duration" | "money" | "rating";
  unit: string | null;
  /** The most decimals worth showing. */
  digits: number;
  /** The unit that a price is for, such as `L`. */
  per?: string;
  /** A rating's highest step. */
  outOf?: number;
  /** The number field that it comes from, so that a value reads as it was typed. */
  field?: Field;
}

export interface Amount extends Measure {
  value: number;
  /** A change, written with its plus sign. */
  isSigned?: boolean;
}

/** One of the `insights` strings, with what fills it. */
export interface Wording {
  key: ParseKeys<["insights", "logging", "meFigures", "goals", "compare", "starters"]>;
  params?: Record<string, Phrase>;
  count?: number;
}

/** Anything that a screen puts into words. A string is the user's own text; a list is joined. */
export type Phrase =
  | string
  | Amount
  | Wording
  | { secondsAgo: number }
  | { day: Day }
  | { wallClock: number }
  | { sentences: Phrase[] }
  | Phrase[];

export interface Figure {
  id: string;
  label: Phrase;
  /** Null when it cannot be worked out; the note then says what it needs. */
  value: Phrase | null;
  note?: Phrase;
}

export type Step = "day" | "week" | "month" | "year";

/** Both ends are included. */
export interface Span {
  from: Day;
  to: Day;
}

/** The option, usually a kind, whose colour something is drawn in. `lookOf` gives the colour. */
export interface Look {
  field: Field;
  option: string;
}

export interface LabelledSpan extends Span {
  /** Such as the age on that day. */
  label?: Phrase;
}

export interface Point extends LabelledSpan {
  /** One for each series. Null is a gap: nothing was logged. */
  values: (number | null)[];
}

export interface Plot extends Span {
  type: "bars" | "line";
  measure: Measure;
  series: Phrase[];
  /**
   * Each series' index among all that the plot can have, so that it keeps its colour when another
   * is missing.
   */
  places?: number[];
  /** For each series that is a kind. */
  looks?: (Look | undefined)[];
  /** Labels for the time axis, in place of dates. */
  ticks?: LabelledSpan[];
  /** How long a point lasts. */
  step: Step;
  points: Point[];
  /** Whether a point is its average day, rather than its total or its mean. */
  isPerDay?: boolean;
  /** A fixed value axis, for ratings. */
  scale?: { min: number; max: number };
  /** Icons to draw on the value axis, by step, for a rating with faces. */
  icons?: Record<number, string | undefined>;
}

export interface Shares {
  type: "shares";
  /** Largest first, unless the choices have an order of their own. */
  parts: { label: Phrase; amount: Amount; share: number; look?: Look }[];
}

export interface RhythmMark {
  activity: "night" | "nap" | "feed" | "diaper";
  /** The clock times at which it starts and ends. */
  from: number;
  to: number;
}

export interface Rhythm {
  type: "rhythm";
  dayStartHour: number;
  looks?: Record<"sleep" | "feed" | "diaper", Look | undefined>;
  /** Newest first. */
  rows: { day: Day; marks: RhythmMark[] }[];
}

interface FigureList {
  type: "list";
  rows: Figure[];
}

export type Chart = Plot | Shares | Rhythm | FigureList;

/** A tab of the Insights screen. */
export type Topic = keyof typeof strings.topics;

/** A choice on a card, which `chooseFigureSetting` stores under its name. */
export interface FigureSetting {
  name: string;
  label: Phrase;
  options: readonly string[];
  value: string;
}

/** One card of the Insights screen. */
export interface Section {
  id: string;
  topic: Topic;
  title: Phrase;
  /** For a card about one kind. */
  look?: Look;
  figures: Figure[];
  /** Null when there is nothing to draw; the note then says what it needs. */
  chart: Chart | null;
  /** What the card counts, and what it leaves out. */
  note?: Phrase;
  setting?: FigureSetting;
}
