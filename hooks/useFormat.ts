import { createContext, use } from "react";
import type { Format } from "@/utils/format";

export const FormatContext = createContext<Format | null>(null);

/** Numbers, dates and durations in the user's language and region. */
export function useFormat(): Format {
  const format = use(FormatContext);
  if (!format) throw new Error("useFormat needs a UiProvider above it");
  return format;
}
