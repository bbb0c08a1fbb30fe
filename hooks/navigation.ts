import { router } from "expo-router";
import type { Values } from "@/constants/model";
import type { EditorStart } from "@/services/logging/drafts";
import { hideSnackbar } from "@/stores/snackbar";

// `navigate`, not `push`, so that a double tap opens one screen.

export const openTracker = (id: string) => router.navigate(`/tracker/${id}`);

export function openTimer(trackerId: string): void {
  // Hides the snackbar, since an Undo of something else would seem to undo the timer.
  hideSnackbar();
  router.navigate(`/tracker/${trackerId}/timer`);
}

export const schedulesHref = (trackerId: string) => `/tracker/${trackerId}/schedules` as const;

export const entryHref = (trackerId: string, entryId: string) =>
  `/tracker/${trackerId}/entry?entryId=${entryId}` as const;

export const openEntryEditor = (trackerId: string, entryId: string) =>
  router.navigate(entryHref(trackerId, entryId));

// Held here and not in the address, which a browser keeps in its history and sends on a reload.
const presets = new Map<string, { values: Values; at?: number }>();

/** `at` is when it happened, or ended if it has a duration. By default that is now. */
export function openNewEntry(trackerId: string, values: Values = {}, at?: number): void {
  presets.set(trackerId, { values, at });
  router.navigate(`/tracker/${trackerId}/entry`);
}

export const presetFor = (trackerId: string) => presets.get(trackerId) ?? { values: {} };

export const openButtons = (trackerId: string) => router.navigate(`/tracker/${trackerId}/buttons`);

// Kept in memory, since any editor that closes deletes the stored draft, including the editor that
// this one replaces.
const interrupted = new Map<string, EditorStart>();

export function resumeEditor(trackerId: string, start: EditorStart): void {
  interrupted.set(trackerId, start);
  router.navigate(`/tracker/${trackerId}/entry?resume=1`);
}

export const interruptedIn = (trackerId: string) => interrupted.get(trackerId);
