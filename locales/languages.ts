/** Each under its own name, so that anyone can find theirs. */
export const LANGUAGES = { en: "English", es: "Español", de: "Deutsch" } as const;
export type Language = keyof typeof LANGUAGES;

const isLanguage = (code: string | null): code is Language =>
  code !== null && Object.hasOwn(LANGUAGES, code);

export const firstSupportedLanguage = (codes: (string | null)[]): Language =>
  codes.find(isLanguage) ?? "en";
