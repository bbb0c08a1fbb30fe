import { router } from "expo-router";
import type { Values } from "@/constants/model";
import type { EditorStart } from "@/services/logging/edits";
import { hideSnackbar } from "@/stores/snackbar";

// `navigate`, not `push`, so that a double tap opens one screen.

export const openTracker = (id: string) => router.navigate(`/tracker/${id}`);

export const openTimer = (trackerId: string) => router.navigate(`/tracker/${trackerId}/timer`);

export const entryHref = (trackerId: string, entryId: string) =>
  `/tracker/${trackerId}/entry?entryId=${entryId}` as const;

export const openEntryEditor = (trackerId: string, entryId: string) =>
  router.navigate(entryHref(trackerId, entryId));

// Held here and not in the address, which a browser keeps in its history and sends on a reload.
const presets = new Map<string, Values>();

export function openNewEntry(trackerId: string, values: Values = {}): void {
  hideSnackbar();
  presets.set(trackerId, values);
  router.navigate(`/tracker/${trackerId}/entry`);
}

export const presetFor = (trackerId: string): Values => presets.get(trackerId) ?? {};

// Held here since the stored copy goes when any editor closes, also one that this replaces.
const interrupted = new Map<string, EditorStart>();

export function resumeEditor(trackerId: string, start: EditorStart): void {
  interrupted.set(trackerId, start);
  router.navigate(`/tracker/${trackerId}/entry?resume=1`);
}

export const interruptedIn = (trackerId: string) => interrupted.get(trackerId);
