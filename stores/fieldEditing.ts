import { create } from "zustand";
import type { Field } from "@/constants/model";
import type { FieldDraft } from "@/services/trackers/draft";

/** The fields of the Builder's draft, and the way to change them. */
export interface DraftFields {
  fields: FieldDraft[];
  /** The tracker's fields as they are saved; none for a new tracker. */
  saved: Field[];
  onChange: (fields: FieldDraft[]) => void;
}

/** What the Builder hands to the field editor, which is the screen above it. */
export interface FieldEditing extends Omit<DraftFields, "saved"> {
  /** One that is being added is not among `fields`. */
  field: FieldDraft;
  color: string;
  /** The field as it is saved, if it is. */
  stored?: Field;
}

export const useFieldEditing = create<{ editing: FieldEditing | null }>(() => ({ editing: null }));
