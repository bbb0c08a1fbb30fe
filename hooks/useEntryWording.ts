import { useLocale } from "@/hooks/useLocale";
import type { Wording } from "@/services/logging/describe";

export const useEntryWording = (): Wording => useLocale().entryWording;
