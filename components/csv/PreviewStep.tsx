import { Button } from "@/components/ui/Button";
import { Card, FigureRow, SectionTitle } from "@/components/ui/Card";
import { Chip, ChipGrid } from "@/components/ui/ChipGrid";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import type { Field } from "@/constants/model";
import { useCsvWords, useImportPreview } from "@/hooks/useCsvImport";
import { useEntryWording } from "@/hooks/useEntryWording";
import { type Plan, withAnswer } from "@/services/csv/plan";
import type { Preview } from "@/services/csv/preview";
import { type ImportedEntry, isSkipped } from "@/services/csv/rowReader";
import { choiceText, questionText, shorten, skipText } from "@/services/csv/wording";
import { valueText } from "@/services/logging/describe";

interface Props {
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

type PartProps = Pick<Props, "plan" | "onChange"> & { preview: Preview };

function Questions({ plan, preview, onChange }: PartProps) {
  const t = useCsvWords();
  return (
    <Card title={t("preview.questions")}>
      {preview.questions.map((question) => (
        <ChipGrid
          key={question.id}
          label={questionText(t, question)}
          hint={question.answer ? undefined : t("preview.open")}
          options={question.choices.map((value) => ({
            value,
            label: choiceText(t, question, value),
          }))}
          value={plan.answers[question.id] ?? question.answer}
          onChange={(answer) => onChange(withAnswer(plan, question.id, answer))}
        />
      ))}
    </Card>
  );
}

function Outcome({ preview: { kinds, entries, skipped } }: Pick<PartProps, "preview">) {
  const t = useCsvWords();
  const counts = [
    ...(kinds.length > 0 ? kinds : [{ label: t("preview.entries"), count: entries }]),
    ...(skipped > 0 ? [{ label: t("preview.skippedRows"), count: skipped }] : []),
  ];
  return (
    <Card title={t("preview.outcome")}>
      {counts.map(({ label, count }) => (
        <FigureRow key={label} label={label} value={t("rows", { count })} />
      ))}
    </Card>
  );
}

function LeftOut({ plan, preview, onChange }: PartProps) {
  const t = useCsvWords();
  return (
    <Card title={t("preview.leftOut")}>
      <Text variant="small" tone="muted">
        {t("preview.leftOutHint")}
      </Text>
      {preview.leftOut.map(({ column: { index, header }, count, examples }) => {
        const isNoted = plan.noted.includes(index);
        const noted = isNoted
          ? plan.noted.filter((other) => other !== index)
          : [...plan.noted, index];
        return (
          <Chip
            key={index}
            label={`${header} (${t("rows", { count })}): ${shorten(examples.join(" · "))}`}
            selected={isNoted}
            onPress={() => onChange({ ...plan, noted })}
          />
        );
      })}
    </Card>
  );
}

export function PreviewStep({ plan, error, onChange, onBack, onImport }: Props) {
  const t = useCsvWords();
  const { preview, isCurrent } = useImportPreview(plan);

  return (
    <Screen
      title={t("preview.title")}
      subtitle={plan.target.name}
      onBack={onBack}
      footer={
        <Button
          grow
          label={t("import", { count: plan.sheet.rowCount })}
          disabled={!isCurrent || !preview?.isReady}
          onPress={onImport}
        />
      }
    >
      {error && <Notice kind="error" message={error} />}
      {!preview && <Text tone="muted">{t("preview.reading")}</Text>}
      {preview && preview.questions.length > 0 && (
        <Questions plan={plan} preview={preview} onChange={onChange} />
      )}
      {preview?.warnings.map((warning) => (
        <Notice
          key={warning.column}
          kind="warning"
          message={t("preview.currency", { ...warning })}
        />
      ))}
      {preview && !preview.isReady && <Text tone="muted">{t("preview.waiting")}</Text>}
      {preview?.isReady && (
        <>
          <Outcome preview={preview} />
          {preview.leftOut.length > 0 && (
            <LeftOut plan={plan} preview={preview} onChange={onChange} />
          )}
          <SectionTitle>{t("preview.firstRows")}</SectionTitle>
          {preview.rows.map(({ position, result }) =>
            isSkipped(result) ? (
              <Notice
                key={position}
                kind="warning"
                title={t("preview.skipped", { row: result.row })}
                message={skipText(t, result)}
              />
            ) : (
              <EntryCard key={position} fields={preview.fields} entry={result} />
            ),
          )}
        </>
      )}
    </Screen>
  );
}
