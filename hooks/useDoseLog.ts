import { useRef } from "react";
import type { TrackerWithFields } from "@/constants/model";
import { useQuickLog } from "@/hooks/useQuickLog";

const DOUBLE_TAP_MS = 700;

/** One-tap logging for a row or card on which a double tap must not record two doses. */
export function useDoseLog(tracker: TrackerWithFields): ReturnType<typeof useQuickLog> {
  const log = useQuickLog(tracker);
  const lastTap = useRef(Number.NEGATIVE_INFINITY);
  return async (values, options) => {
    if (performance.now() - lastTap.current < DOUBLE_TAP_MS) return;
    lastTap.current = performance.now();
    await log(values, options);
  };
}
