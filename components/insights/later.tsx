import { type ReactNode, useDeferredValue, useEffect, useState } from "react";
import { useHasPainted } from "@/hooks/useHasPainted";

/** Anything quicker than this needs no spinner, and one would only flash. */
const NOTICEABLE_MS = 250;

/**
 * For content that is off screen: renders it after the rest has been painted, at a lower priority
 * than taps.
 */
export function Deferred({ children }: { children: ReactNode }): ReactNode {
  const deferred = useDeferredValue(children);
  return useHasPainted() && deferred;
}

/** Shows its children once it has been on screen for a noticeable time. */
export function IfSlow({ children }: { children: ReactNode }): ReactNode {
  const [isSlow, setIsSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(setIsSlow, NOTICEABLE_MS, true);
    return () => clearTimeout(timer);
  }, []);
  return isSlow && children;
}
