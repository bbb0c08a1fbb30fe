// What was typed in an editor that closed without the user asking.
import { LIMITS } from "@/constants/limits";
import type { Field, TrackerWithFields } from "@/constants/model";
import type { Transaction } from "@/db/database";
import { defineSetting } from "@/db/settings";
import { findTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { addedPhotos, type EditedEntry, type EntryForm } from "@/services/logging/form";
import { canLog } from "@/services/trackers/access";
import { draftOf } from "@/services/trackers/draft";
import { insertTracker } from "@/services/trackers/trackers";

export interface EditorStart {
  opened: EditedEntry;
  isNew: boolean;
  /** What had been typed before an interruption, and the tracker as it was then. */
  form?: EntryForm;
  tracker?: TrackerWithFields;
}

type EditorDraft = EditorStart & { trackerId: string; form: EntryForm };
export type UnsavedEntry = Required<EditorDraft>;

/** An editor that was open when the system ended the app, as it may for the camera. */
export const interruptedEditor = defineSetting<EditorDraft>("interruptedEditor");

/** Drafts for trackers in which their author can no longer log. */
export const unsavedEntries = defineSetting<UnsavedEntry[]>("unsavedEntries");

async function mayLogIn(tx: Transaction, trackerId: string) {
  const tracker = await findTracker(tx, trackerId);
  return !!tracker && canLog(tracker);
}

/** Forgets any draft of this entry. */
export async function clearDraft(tx: Transaction, entryId: string): Promise<void> {
  if ((await interruptedEditor.get(tx))?.opened.id === entryId) await interruptedEditor.clear(tx);
  const unsaved = (await unsavedEntries.get(tx)) ?? [];
  const others = unsaved.filter(({ opened }) => opened.id !== entryId);
  if (others.length < unsaved.length) await unsavedEntries.set(tx, others);
}

export async function keepDraft(tx: Transaction, draft: EditorDraft): Promise<void> {
  await clearDraft(tx, draft.opened.id);
  const { tracker } = draft;
  if (await mayLogIn(tx, draft.trackerId)) return interruptedEditor.set(tx, draft);
  if (!tracker) return;
  await unsavedEntries.set(tx, [...((await unsavedEntries.get(tx)) ?? []), { ...draft, tracker }]);
}

/**
 * Removes the draft as it returns it, so that a draft which crashes the editor is not reopened at
 * every launch.
 */
export async function takeInterruptedEditor(ctx: Context): Promise<EditorDraft | undefined> {
  if (!(await ctx.db.read(interruptedEditor.get))) return undefined;
  return ctx.db.write(async (tx) => {
    const draft = await interruptedEditor.get(tx);
    await interruptedEditor.clear(tx);
    if (!draft || (await mayLogIn(tx, draft.trackerId))) return draft;
    await keepDraft(tx, draft);
    return undefined;
  });
}

/** Today's fields, in the units that the draft was typed in. */
export const fieldsFor = (tracker: TrackerWithFields, start: EditorStart): Field[] =>
  tracker.fields.map((field) => {
    const then = start.tracker?.fields.find(({ id }) => id === field.id);
    return then ? { ...field, unit: then.unit } : field;
  });

/**
 * Finds a tracker in which the draft can be finished: its own if the user may log there again, or
 * else a copy.
 */
export const reopenUnsaved = (
  ctx: Context,
  unsaved: UnsavedEntry,
  copyName: string,
): Promise<EditorDraft> =>
  ctx.db.write(async (tx) => {
    const isPossible = await mayLogIn(tx, unsaved.trackerId);
    const draft = isPossible ? unsaved : await inCopyOfTracker(tx, unsaved, copyName);
    await keepDraft(tx, draft);
    return draft;
  });

async function inCopyOfTracker(
  tx: Transaction,
  unsaved: UnsavedEntry,
  copyName: string,
): Promise<EditorDraft> {
  const name = [...copyName].slice(0, LIMITS.trackerName).join("");
  const trackerId = await insertTracker(tx, { ...draftOf(unsaved.tracker), name });
  // The photos that a stored entry came with belong to its own tracker.
  const opened = { ...unsaved.opened, photos: [] };
  const photos = addedPhotos(unsaved.opened, unsaved.form);
  return { ...unsaved, trackerId, opened, isNew: true, form: { ...unsaved.form, photos } };
}
