import { create } from "zustand";
import type { FieldDraft } from "@/services/trackers/draft";
import type { DraftFields } from "@/stores/fieldEditing";

/** What the Builder hands to the kind editor, which is the screen above it. */
export interface KindEditing extends DraftFields {
  kind: string;
  /** For a kind that is being added: the draft's fields with it in them. */
  started?: FieldDraft[];
  /** The tracker's, for a kind that has none. */
  icon: string;
}

export const useKindEditing = create<{ editing: KindEditing | null }>(() => ({ editing: null }));
