import { draftOf, type TrackerDraft } from "@/services/trackers/draft";
import { removeField } from "@/services/trackers/fieldList";

/**
 * The start of another tracker like this one. Schedules and details stay behind, since a dose or a
 * birth date belongs to one person. Field ids need be unique only within a tracker.
 */
export function copyOf(tracker: TrackerDraft): TrackerDraft {
  const archived = tracker.fields.filter((field) => field.archived);
  const fields = archived.reduce((left, { id }) => removeField(left, id), tracker.fields);
  return { ...draftOf(tracker), fields };
}
