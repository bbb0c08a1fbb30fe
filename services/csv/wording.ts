// Words an import's questions and reasons, for the screens and the command line alike.
import type { TFunction } from "i18next";
import type { Field } from "@/constants/model";
import type csv from "@/locales/en/csv.json";
import type { Question } from "@/services/csv/plan";
import { CSV_LIMITS, type CsvRefusal, type SkippedRow } from "@/services/csv/problems";
import type { ImportResult } from "@/services/csv/runImport";
import { kindFieldOf, optionLabel } from "@/services/trackers/fields";

export type CsvWords = TFunction<["csv", "errors"]>;

const QUOTED_LENGTH = 40;

export const refusalText = (t: CsvWords, { code, params }: CsvRefusal): string =>
  t(`refusal.${code}`, { max: params.max, row: params.row });

export function skipText(t: CsvWords, { reason, column, cell }: SkippedRow): string {
  const why =
    typeof reason === "string"
      ? t(`skip.${reason}`, { max: CSV_LIMITS.addedOptions })
      : t(`errors:${reason.code}`, { ...reason.params });
  if (!column) return why;
  if (!cell) return `${column}: ${why}`;
  const shown = cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell;
  return t("skipInCell", { column, cell: shown, why });
}

export const questionText = (t: CsvWords, { topic, column, example }: Question): string =>
  t(`question.${topic}`, { column, example });

export function choiceText(
  t: CsvWords,
  { topic }: Question,
  choice: string,
  fields: Field[],
): string {
  if (topic === "unit") return choice;
  const kindField = topic === "kind" && kindFieldOf(fields);
  if (kindField) return optionLabel(kindField, choice);
  // i18next reads a colon as the end of a namespace.
  return t(`choice.${choice.replace(":", "") as keyof typeof csv.choice}`);
}

export const summaryText = (t: CsvWords, { imported, skipped }: ImportResult): string =>
  t("result.summary", { imported, skipped: skipped.length });
