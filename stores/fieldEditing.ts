import { create } from "zustand";
import type { FieldDraft } from "@/services/trackers/draft";

/** What the Builder hands to the field editor, which is the screen above it. */
export interface FieldEditing {
  field: FieldDraft;
  /** The whole draft's fields. A field that is being added is not among them. */
  fields: FieldDraft[];
  color: string;
  /** The field as it is saved, if it is. */
  stored?: FieldDraft & { trackerId: string };
  onChange: (fields: FieldDraft[]) => void;
}

export const useFieldEditing = create<{ editing: FieldEditing | null }>(() => ({ editing: null }));
