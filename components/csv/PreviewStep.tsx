import { Button } from "@/components/ui/Button";
import { Card, FigureRow, SectionTitle } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { Field } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useCsvWords } from "@/hooks/useCsvImport";
import { useEntryWording } from "@/hooks/useEntryWording";
import { columnsUsedAs, type Plan, withAnswer } from "@/services/csv/plan";
import { type ImportedEntry, isSkipped, previewImport } from "@/services/csv/rowReader";
import type { Sheet } from "@/services/csv/sheet";
import { choiceText, questionText, skipText } from "@/services/csv/wording";
import { valueText } from "@/services/logging/describe";

interface Props {
  sheet: Sheet;
  plan: Plan;
  error: string | null;
  onChange(plan: Plan): void;
  onBack(): void;
  onImport(): void;
}

function EntryCard({ fields, entry }: { fields: Field[]; entry: ImportedEntry }) {
  const wording = useEntryWording();
  return (
    <Card title={wording.format.dateTime(entry)}>
      {entry.skipped && <Text>{wording.t("entry.skipped")}</Text>}
      {fields.map((field) => {
        const value = entry.values[field.id];
        return (
          value !== undefined && (
            <FigureRow
              key={field.id}
              label={field.label}
              value={valueText(wording, field, value)}
            />
          )
        );
      })}
      {entry.note ? (
        <Text variant="small" tone="muted" numberOfLines={4}>
          {entry.note}
        </Text>
      ) : null}
    </Card>
  );
}

export function PreviewStep({ sheet, plan, error, onChange, onBack, onImport }: Props) {
  const t = useCsvWords();
  const ctx = useAppContext();
  const { fields, questions, rows, isReady } = previewImport(sheet, plan, ctx.now());
  const leftOut = columnsUsedAs(sheet, plan, "ignore").filter(({ filled }) => filled > 0);

  return (
    <Screen
      title={t("preview.title")}
      subtitle={plan.target.name}
      onBack={onBack}
      footer={
        <Button
          grow
          label={t("import", { count: sheet.rowCount })}
          disabled={!isReady}
          onPress={onImport}
        />
      }
    >
      {error && <Notice kind="error" message={error} />}
      {questions.length > 0 && (
        <Card title={t("question.title")}>
          {questions.map((question) => (
            <ChipGrid
              key={question.id}
              label={questionText(t, question)}
              hint={question.answer ? undefined : t("question.open")}
              options={question.choices.map((value) => ({
                value,
                label: choiceText(t, question, value, fields),
              }))}
              value={question.answer}
              onChange={(answer) => onChange(withAnswer(plan, question.id, answer))}
            />
          ))}
        </Card>
      )}
      {leftOut.length > 0 && (
        <Notice
          message={t("preview.leftOut", {
            columns: leftOut.map(({ header }) => header).join(", "),
          })}
        />
      )}
      <SectionTitle>{t("preview.firstRows")}</SectionTitle>
      {!isReady && <Text tone="muted">{t("preview.waiting")}</Text>}
      {isReady &&
        rows.map(({ number, result }) =>
          isSkipped(result) ? (
            <Notice
              key={number}
              kind="warning"
              title={t("preview.skipped", { row: number })}
              message={skipText(t, result)}
            />
          ) : (
            <EntryCard key={number} fields={fields} entry={result} />
          ),
        )}
    </Screen>
  );
}
