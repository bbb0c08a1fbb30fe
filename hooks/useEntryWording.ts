import { useTranslation } from "react-i18next";
import { useFormat } from "@/hooks/useFormat";
import type { Wording } from "@/services/logging/describe";

export function useEntryWording(): Wording {
  return { format: useFormat(), t: useTranslation("logging").t };
}
