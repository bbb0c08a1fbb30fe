// The shapes that every layer shares. Instants are epoch milliseconds; durations are seconds.
import type { Goal } from "@/constants/goals";
import type { Schedule } from "@/constants/schedule";
import type { Role } from "@/protocol/values";

export const FIELD_TYPES = [
  "number",
  "text",
  "select",
  "multiselect",
  "boolean",
  "duration",
  "datetime",
  "rating",
] as const;
export type FieldType = (typeof FIELD_TYPES)[number];

/** The key of the select whose options are a template's kinds. */
export const KIND_FIELD_KEY = "type";

export type { Role };

/**
 * number, rating and duration hold a number; a convertible number is in its base unit.
 * select holds an option's value, multiselect a list of them, and datetime an ISO instant.
 */
export type FieldValue = number | string | string[] | boolean;
/** By field id. A field with no value has no key. */
export type Values = Record<string, FieldValue>;

/** Facts about what is tracked, such as a birth date, by the key that its template gives each. */
export type Details = Record<string, string | number>;

export interface Tracker {
  id: string;
  name: string;
  /** A Material Community Icons name. */
  icon: string;
  color: string;
  /** A key of the template registry, `none`, or one that a later release added. */
  templateKey: string;
  dayStartHour: number;
  schedules: Schedule[];
  goals: Goal[] | null;
  details: Details | null;
  /** The id of the figure that the owner chose for the Home card. */
  homeFigure: string | null;
  createdAt: number;
  /** This device's order on Home; never sent. */
  sortIndex: number;
  ownerUserId: string | null;
  /** What this device's user may do. */
  role: Role;
  shared: boolean;
}

export interface ShowWhen {
  /** A select field of the same tracker. */
  fieldId: string;
  options: string[];
  /** Those of `options` under which a required field may stay empty. */
  optionalFor: string[];
}

/** How an option is drawn in rows, buttons and charts. */
export interface OptionLook {
  icon?: string;
  color?: string;
}

export interface Field {
  id: string;
  trackerId: string;
  /** A template's stable name for the field, by which its figures find it. */
  key: string | null;
  label: string;
  type: FieldType;
  /** The unit shown: a symbol from `UNITS`, which converts, or the user's own text. */
  unit: string | null;
  /** The stored values on offer, in order. */
  options: string[];
  /** By stored value, removed options too, so that history keeps its words. */
  optionLabels: Record<string, string>;
  /** What the Builder set, by stored value. */
  optionLooks: Record<string, OptionLook> | null;
  /** What a new entry starts with. */
  defaultValue: FieldValue | null;
  /** Bounds are in the base unit, like values. */
  min: number | null;
  max: number | null;
  required: boolean;
  showWhen: ShowWhen | null;
  /** Whether a day's numbers add up (water) or each stands alone (weight). */
  aggregate: "total" | "reading";
  /** A five-step rating drawn as faces, not stars. */
  faces: boolean;
  /** Whether a number is an amount of money. Null until chosen: see `isMoney`. */
  money: boolean | null;
  sortIndex: number;
  archived: boolean;
}

/** A tracker with its fields in order, archived ones included. */
export interface TrackerWithFields extends Tracker {
  fields: Field[];
}

/** A time during which the timer was paused, in seconds from the entry's start. */
export interface Pause {
  from: number;
  to: number;
}

export interface Entry {
  id: string;
  trackerId: string;
  occurredAt: number;
  endedAt: number | null;
  pauses: Pause[] | null;
  /** Minutes east of UTC where it was logged. */
  utcOffset: number;
  values: Values;
  note: string;
  photoIds: string[];
  /** Marks a skipped dose. Its schedule stops asking for it, and no figure counts it. */
  skipped: boolean;
  /** The scheduled time that this dose was logged for, as a local time (see `wallClock`). */
  plannedFor: number | null;
  /** Who first logged it; null if that was before they had an account. */
  loggedBy: string | null;
}

export interface Photo {
  id: string;
  trackerId: string;
  entryId: string;
  /** The encrypted file's name in the file store; null until it has been fetched. */
  localPath: string | null;
  width: number;
  height: number;
}

export interface TimerSegment {
  fieldId: string;
  from: number;
  /** Null while the clock runs. */
  to: number | null;
  /** The segment's original start, kept when the timer's start is moved to after it. */
  originalFrom?: number;
}

export interface Timer {
  id: string;
  trackerId: string;
  /** The duration field being timed now. */
  fieldId: string;
  startedAt: number;
  utcOffset: number;
  state: "running" | "stopped";
  segments: TimerSegment[];
  /** What the entry starts with, such as its kind. */
  values: Values;
  startedBy: string | null;
}

/** A fresh field's settings, which templates, the Builder and imports start from. */
export const FIELD_DEFAULTS = {
  key: null,
  unit: null,
  options: [],
  optionLabels: {},
  optionLooks: null,
  defaultValue: null,
  min: null,
  max: null,
  required: false,
  showWhen: null,
  aggregate: "total",
  faces: false,
  money: null,
  archived: false,
} satisfies Partial<Field>;
