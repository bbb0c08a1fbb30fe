import { useLocale } from "@/hooks/useLocale";
import type { Word } from "@/services/insights/wording";

export const useWording = (): Word => useLocale().word;
