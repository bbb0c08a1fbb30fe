import { useTranslation } from "react-i18next";
import { ColumnRow } from "@/components/csv/ColumnRow";
import { FixedValues } from "@/components/csv/FixedValues";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Notice } from "@/components/ui/Notice";
import { ExpandingRow } from "@/components/ui/Row";
import { Screen } from "@/components/ui/Screen";
import { TextField } from "@/components/ui/TextField";
import type { TrackerWithFields } from "@/constants/model";
import { useCsvWords } from "@/hooks/useCsvImport";
import { useProblemText } from "@/hooks/useProblemText";
import { type Plan, targetProblems } from "@/services/csv/plan";
import type { TargetChoice } from "@/services/csv/propose";
import type { Sheet } from "@/services/csv/sheet";
import { TEMPLATE_KEYS } from "@/services/templates/registry";

interface Props {
  file: Sheet;
  plan: Plan;
  trackers: TrackerWithFields[];
  onChange(plan: Plan): void;
  onTarget(choice: TargetChoice): void;
  onPick(): void;
  onNext(): void;
}

function TargetRow({
  plan: { target },
  trackers,
  onTarget,
}: Pick<Props, "plan" | "trackers" | "onTarget">) {
  const t = useCsvWords();
  const templates = useTranslation("templates").t;
  const options: { value: string; label: string; choice: TargetChoice }[] = [
    ...trackers.map((tracker) => ({ value: tracker.id, label: tracker.name, choice: tracker })),
    { value: "none", label: t("target.fromColumns"), choice: "none" },
    ...TEMPLATE_KEYS.map((key) => ({
      value: key,
      label: t("target.fromTemplate", { name: templates(`names.${key}`) }),
      choice: key,
    })),
  ];
  const chosen = options.find(({ value }) => value === (target.id ?? target.templateKey));
  return (
    <ExpandingRow icon="import" label={t("target.title")} detail={chosen?.label}>
      <ChipGrid
        hideLabel
        label={t("target.title")}
        columns={1}
        options={options}
        value={chosen?.value}
        onChange={(picked) =>
          onTarget(options.find(({ value }) => value === picked)?.choice ?? "none")
        }
      />
    </ExpandingRow>
  );
}

export function MappingStep({ file, plan, trackers, onChange, onTarget, onPick, onNext }: Props) {
  const t = useCsvWords();
  const problemText = useProblemText();
  const { sheet, target } = plan;
  const templates = useTranslation("templates").t;
  const { layout, templateKey } = file.rewritten?.known ?? {};
  // A known app's layout empties the columns that it has rewritten, and adds columns that may stay
  // empty for this file.
  const columns = sheet.known ? sheet.columns.filter(({ filled }) => filled > 0) : sheet.columns;
  const problems = targetProblems(plan);
  const errorAt = (path: string) =>
    problems.filter((problem) => problem.path === path).map(problemText)[0];
  const hasDate = plan.uses.includes("occurredAt");
  const blocker = hasDate ? errorAt("fields") : t("preview.needsDate");

  return (
    <Screen
      title={t("title")}
      subtitle={`${t("rows", { count: sheet.rowCount })} · ${sheet.fileName}`}
      actions={[{ icon: "folder-open-outline", label: t("pick.another"), onPress: onPick }]}
      footer={
        <Button
          grow
          label={t("preview.action")}
          disabled={!hasDate || problems.length > 0}
          onPress={onNext}
        />
      }
    >
      <RowGroup>
        <TargetRow plan={plan} trackers={trackers} onTarget={onTarget} />
      </RowGroup>
      {target.id === null && (
        <TextField
          label={t("target.name")}
          value={target.name}
          error={errorAt("name")}
          onChangeText={(name) => onChange({ ...plan, target: { ...target, name } })}
        />
      )}
      {layout?.app && templateKey && (
        <Notice
          kind={sheet.known ? "info" : "warning"}
          message={t(sheet.known ? "target.recognized" : "target.otherTemplate", {
            app: layout.app,
            name: templates(`names.${templateKey}`),
          })}
        />
      )}
      {blocker && <Notice kind="warning" message={blocker} />}
      <RowGroup title={t("columns.title")}>
        {columns.map((column) => (
          <ColumnRow
            key={column.index}
            column={column}
            plan={plan}
            error={errorAt(plan.uses[column.index] ?? "")}
            onChange={onChange}
          />
        ))}
      </RowGroup>
      <FixedValues plan={plan} onChange={onChange} />
    </Screen>
  );
}
