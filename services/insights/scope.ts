import type { Field, TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import type { Logged } from "@/db/insights";
import type { Look, Section, Topic } from "@/services/insights/model";
import type { Pass } from "@/services/insights/pass";
import type { Period } from "@/services/insights/periods";
import { kindFieldOf, kindsOf, optionLabel } from "@/services/trackers/fields";

/** What the sections of the Insights screen are worked out from. */
export interface Scope extends Pass {
  session: Session;
  tracker: TrackerWithFields;
  period: Period;
  /** The one tab that is wanted for now. A template may leave out the cards of its others. */
  only?: Topic;
}

type Found = Section | Section[] | null | undefined | false;

/** Makes cards from what was gathered. It is called once, after the period's entries have gone by. */
export type Finish = () => Found | Promise<Found>;

export function kindLabel({ fields }: TrackerWithFields, kind: string | null): string {
  const kindField = kindFieldOf(fields);
  return kindField && kind !== null ? optionLabel(kindField, kind) : "";
}

export function kindLook({ fields }: TrackerWithFields, kind: string | null): Look | undefined {
  const field = kindFieldOf(fields);
  return field && kind !== null ? { field, option: kind } : undefined;
}

/** Gives cards the look of the kind that they are about. */
export function aboutKind({ tracker }: Scope, kind: string, finish: Finish): Finish {
  const look = kindLook(tracker, kind);
  return async () => [(await finish()) || []].flat().map((section) => ({ ...section, look }));
}

/**
 * A field within one of its kinds. A field that kinds share gets a figure for each, so a nap's
 * duration is never added to a pumping session's.
 */
export interface FieldInKind {
  id: string;
  field: Field;
  kind: string | null;
  label: string;
}

export function fieldsInKinds(tracker: TrackerWithFields): FieldInKind[] {
  const kindFieldId = kindFieldOf(tracker.fields)?.id;
  return tracker.fields
    .filter((field) => !field.archived && field.id !== kindFieldId)
    .flatMap((field) => {
      const kinds = kindsOf(tracker.fields, field) ?? [null];
      return kinds.map((kind) => {
        const name = field.key ?? field.id;
        const prefix = kindLabel(tracker, kind);
        const isPlain = kinds.length === 1 || prefix === field.label;
        return {
          id: kind === null ? name : `${kind}.${name}`,
          field,
          kind,
          label: isPlain ? field.label : `${prefix} · ${field.label}`,
        };
      });
    });
}

/** The entries that have a value for the field. */
export const entriesOf = (entries: readonly Logged[], { field, kind }: FieldInKind): Logged[] =>
  entries.filter((entry) => (kind === null || entry.kind === kind) && field.id in entry.values);

/** Whether a day's values add up, rather than each standing alone. */
export const addsUp = ({ type, aggregate }: Field): boolean =>
  type === "duration" || (type === "number" && aggregate === "total");

export const isReading = (field: Field): boolean =>
  field.type === "rating" || (field.type === "number" && !addsUp(field));
