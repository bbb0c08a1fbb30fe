import { useLocale } from "@/hooks/useLocale";
import type { Format } from "@/utils/format";

/** Numbers, dates and durations in the user's language and region. */
export const useFormat = (): Format => useLocale().format;
