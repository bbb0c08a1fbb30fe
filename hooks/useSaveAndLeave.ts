import type { Href } from "expo-router";
import { useRef } from "react";
import { goBack } from "@/hooks/goBack";
import { useTrackerChange } from "@/hooks/useTrackerChange";

/**
 * Saves a change to a tracker and closes its editor, past the question that `release` lifts.
 * Resolves to whether it did. A second tap does nothing unless the first failed, since it would go
 * back once more.
 */
export function useSaveAndLeave(trackerId: string, backTo: Href, release: () => void) {
  const saveChange = useTrackerChange(trackerId);
  const isLeaving = useRef(false);
  return async function saveAndLeave(write: () => Promise<void>, message: string) {
    if (isLeaving.current) return false;
    isLeaving.current = true;
    isLeaving.current = await saveChange(write, message);
    if (!isLeaving.current) return false;
    release();
    goBack(backTo);
    return true;
  };
}
