import { useTranslation } from "react-i18next";
import { PartSwitches } from "@/components/report/PartSwitches";
import { RangeChoice } from "@/components/report/RangeChoice";
import { ReportOutcome } from "@/components/report/ReportOutcome";
import { useRuleWords } from "@/components/schedules/useRuleWords";
import { Button } from "@/components/ui/Button";
import { LeadCard } from "@/components/ui/Card";
import { Notice } from "@/components/ui/Notice";
import { ProgressBar } from "@/components/ui/ProgressBar";
import { Screen } from "@/components/ui/Screen";
import type { StoredTracker } from "@/db/trackers";
import { useFormat } from "@/hooks/useFormat";
import { useReportJob } from "@/hooks/useReportJob";
import { useReportRequest } from "@/hooks/useReportRequest";
import { REPORT_LIMITS } from "@/services/report/scope";
import { createReportWords } from "@/services/report/words";

export function ReportScreen({ tracker }: { tracker: StoredTracker }) {
  const { t, i18n } = useTranslation(["report", "common", "insights"]);
  const format = useFormat();
  const { rule } = useRuleWords(tracker.fields);
  const { range, setRange, shownDays, parts, setParts, request, check, isAllowed } =
    useReportRequest(tracker);
  const { job, start, reset } = useReportJob(tracker);
  const heading = {
    title: t("menu"),
    subtitle: tracker.name,
    backTo: `/tracker/${tracker.id}`,
  } as const;

  if (job.state === "running") {
    return (
      <Screen
        key="running"
        {...heading}
        footer={<Button grow mode="outlined" label={t("common:cancel")} onPress={reset} />}
      >
        <LeadCard label={t("progress")} value={format.percent(job.fraction)}>
          <ProgressBar label={t("progress")} fraction={job.fraction} />
        </LeadCard>
      </Screen>
    );
  }

  const refusal = check?.refusal;
  return (
    <Screen
      {...heading}
      footer={
        <Button
          grow
          icon="export-variant"
          label={t("action")}
          disabled={!isAllowed}
          onPress={() => start(request, createReportWords(i18n.language, format, rule))}
        />
      }
    >
      <ReportOutcome job={job} />
      <LeadCard
        label={t("inRange")}
        value={check ? t("insights:entries", { count: check.entries }) : "\u00A0"}
        detail={t("unencrypted")}
      />
      <RangeChoice range={range} days={shownDays} onChange={setRange} />
      {refusal && shownDays.from <= shownDays.to && (
        <Notice kind="warning" message={t(`refusals.${refusal}`, REPORT_LIMITS)} />
      )}
      <PartSwitches tracker={tracker} parts={parts} onChange={setParts} />
    </Screen>
  );
}
