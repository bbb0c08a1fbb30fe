import type { ParseKeys } from "i18next";
import type { Entry, Field, FieldValue, TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import type { Logged } from "@/db/insights";
import type { Phrase } from "@/services/insights/model";
import type { Wording } from "@/services/logging/describe";
import type { Day } from "@/utils/time";

export type WordedEntry = Pick<Entry, "occurredAt" | "utcOffset" | "endedAt" | "values">;

export interface RowWording extends Wording {
  valueText(field: Field, value: FieldValue): string;
}

/** A template's own words for some of an entry's values. The others follow in the usual way. */
export interface RowWords {
  /** In place of the kind's name. */
  title?: string;
  details?: string[];
  /** After the other values. */
  lastDetails?: string[];
  /** The keys of the fields that these words stand for. */
  covers: string[];
}

/** A line of what an empty tracker will show. */
export interface PreviewLine {
  icon: string;
  text: ParseKeys<"logging">;
}

/** How a template's history reads. */
export interface TemplateRows {
  words?(
    wording: RowWording,
    fields: readonly Field[],
    entry: WordedEntry,
    kind: string | null,
  ): RowWords | undefined;
  /** For a day's heading. `entries` holds that day's and the day before's. */
  dayTotals(tracker: TrackerWithFields, day: Day, entries: readonly Logged[]): Phrase[];
  /** What rows add from other entries, by entry id. `entries` are newest first. */
  notes?(
    session: Session,
    tracker: TrackerWithFields,
    entries: readonly Logged[],
  ): Promise<Record<string, Phrase>>;
  /** The kind that is logged in sets, whose newest entry one tap repeats. */
  repeatedKind?: string;
  preview: PreviewLine[];
}
