import type { TFunction } from "i18next";
import { createContext, use } from "react";
import type { Word } from "@/services/insights/wording";
import type { Wording } from "@/services/logging/describe";
import type { Format } from "@/utils/format";

/** What nearly every component words its text with. It is made once, since `useTranslation` is not cheap. */
export interface Locale {
  format: Format;
  entryWording: Wording;
  word: Word;
  errorText: TFunction<"errors">;
}

export const LocaleContext = createContext<Locale | null>(null);

export function useLocale(): Locale {
  const locale = use(LocaleContext);
  if (!locale) throw new Error("useLocale needs a UiProvider above it");
  return locale;
}
