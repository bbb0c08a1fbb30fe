import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useWording } from "@/hooks/useWording";
import { entryWarnings } from "@/services/templates/registry";
import type { WarnedEntry } from "@/services/templates/template";

/** Gives a function that says, in words, what looks like a slip in an entry about to be saved. */
export function useEntryWarnings(tracker: TrackerWithFields) {
  const { db } = useAppContext();
  const word = useWording();
  return async (entry: WarnedEntry): Promise<string[]> => {
    const warnings = await db.read((session) => entryWarnings(session, tracker, entry));
    return warnings.map(({ message }) => word(message));
  };
}
