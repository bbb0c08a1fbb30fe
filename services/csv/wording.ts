// The text of an import's questions and reasons, for the screens and the command line alike.
import type { TFunction } from "i18next";
import type csv from "@/locales/en/csv.json";
import { ADD, OMIT } from "@/services/csv/optionReader";
import type { Question } from "@/services/csv/plan";
import { CSV_LIMITS, type CsvRefusal, type SkippedRow } from "@/services/csv/problems";
import type { ImportResult } from "@/services/csv/runImport";
import { optionLabel } from "@/services/trackers/fields";

export type CsvWords = TFunction<["csv", "errors"]>;

const QUOTED_LENGTH = 40;

export const refusalText = (t: CsvWords, { code, params }: CsvRefusal): string =>
  t(`refusal.${code}`, { max: params.max, row: params.row });

const reasonText = (t: CsvWords, { reason }: SkippedRow): string =>
  typeof reason === "string"
    ? t(`skip.${reason}`, { max: CSV_LIMITS.addedOptions })
    : t(`errors:${reason.code}`, { ...reason.params });

export const shorten = (cell: string): string =>
  cell.length > QUOTED_LENGTH ? `${cell.slice(0, QUOTED_LENGTH)}…` : cell;

export function skipText(t: CsvWords, skip: SkippedRow): string {
  const { column, cell } = skip;
  const why = reasonText(t, skip);
  if (!column) return why;
  return cell ? t("skipInCell", { column, cell: shorten(cell), why }) : `${column}: ${why}`;
}

/** The skipped rows by reason and column, the largest group first. */
export function groupSkips(t: CsvWords, skipped: SkippedRow[]) {
  const groups = new Map<string, { reason: string; rows: SkippedRow[] }>();
  for (const skip of skipped) {
    const key = `${typeof skip.reason === "string" ? skip.reason : skip.reason.code} ${skip.column}`;
    const group = groups.get(key) ?? { reason: skipText(t, { ...skip, cell: "" }), rows: [] };
    groups.set(key, group);
    group.rows.push(skip);
  }
  return [...groups.values()].sort((a, b) => b.rows.length - a.rows.length);
}

export const questionText = (t: CsvWords, { topic, column, example, field }: Question): string =>
  t(`question.${topic}`, {
    column,
    field: field?.label,
    example: topic === "option" ? shorten(example) : example,
  });

export function choiceText(t: CsvWords, { topic, field }: Question, choice: string): string {
  if (topic === "unit" || topic === "subject") return choice;
  if (field && choice !== ADD && choice !== OMIT) return optionLabel(field, choice);
  // i18next reads a colon as the end of a namespace.
  return t(`choice.${choice.replace(":", "") as keyof typeof csv.choice}`);
}

export const summaryText = (t: CsvWords, { imported, skipped }: ImportResult): string =>
  t("result.summary", { imported, skipped: skipped.length });
