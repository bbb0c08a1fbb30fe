// A tracker that starts from a starter or from another tracker, and so may come with goals.
import type { GoalInput } from "@/constants/goals";
import type { TrackerWithFields } from "@/constants/model";
import type { Context } from "@/services/context";
import { canCount, currentGoals, inputOf } from "@/services/goals/rules";
import { addGoal } from "@/services/goals/save";
import { asField, draftOf, type FieldDraft, type TrackerDraft } from "@/services/trackers/draft";
import { removeField } from "@/services/trackers/fieldList";
import { insertTracker } from "@/services/trackers/trackers";
import { dimensionOf } from "@/services/trackers/units";

export interface NewTracker {
  draft: TrackerDraft;
  goals: GoalInput[];
}

/**
 * Schedules and details stay behind, since a dose or a birth date belongs to one person. The field
 * ids are kept: they need be unique only within a tracker.
 */
export function copyOf(tracker: TrackerWithFields): NewTracker {
  const draft = draftOf(tracker);
  const archived = draft.fields.filter((field) => field.archived);
  const fields = archived.reduce((left, { id }) => removeField(left, id), draft.fields);
  return { draft: { ...draft, fields }, goals: currentGoals(tracker).map(inputOf) };
}

/** The goals that still mean the same with the fields as the user has left them. */
export function keptGoals({ draft, goals }: NewTracker, fields: FieldDraft[]): GoalInput[] {
  const measuresAlike = (id: string) => {
    const [was, is] = [draft.fields, fields].map((list) => list.find((field) => field.id === id));
    return was && is && dimensionOf(was.unit) === dimensionOf(is.unit);
  };
  const tracker = { fields: fields.map(asField), schedules: [] };
  return goals.filter((goal) => goal.fieldIds.every(measuresAlike) && canCount(tracker, goal));
}

/** Returns its id. */
export const saveNewTracker = (ctx: Context, { draft, goals }: NewTracker, weekStart: number) =>
  ctx.db.write(async (tx) => {
    const id = await insertTracker(tx, draft);
    for (const goal of goals) await addGoal(tx, id, goal, weekStart);
    return id;
  });
