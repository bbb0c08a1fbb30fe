import de from "@/locales/de/templates.json";
import en from "@/locales/en/templates.json";
import es from "@/locales/es/templates.json";

export type TemplateWords = Record<"names" | "fields" | "options", Record<string, string>>;

export const TEMPLATE_WORDS: Record<string, TemplateWords> = { en, es, de };

export const templateWords = (language: string): TemplateWords => TEMPLATE_WORDS[language] ?? en;

/** Whether a label is the template's own, in any language. */
export const isTemplateWord = (part: keyof TemplateWords, key: string | null, label: string) =>
  key !== null && Object.values(TEMPLATE_WORDS).some((words) => words[part][key] === label);
