import { useTranslation } from "react-i18next";
import { Notice } from "@/components/ui/Notice";
import type { ReportJob } from "@/hooks/useReportJob";

/** How the last report went. The share sheet does not say whether it was sent. */
export function ReportOutcome({ job }: { job: ReportJob }) {
  const { t } = useTranslation("report");
  if (job.state === "failed") return <Notice kind="error" message={t("failed")} />;
  if (job.state !== "made") return null;
  const made = t("made", { count: job.pages });
  const gaps = [
    job.missingPhotos > 0 && t("missingPhotos", { count: job.missingPhotos }),
    job.lacksCharacters && t("lacksCharacters"),
  ].filter(Boolean);
  if (gaps.length > 0) return <Notice kind="warning" title={made} message={gaps.join(" ")} />;
  return <Notice icon="check" message={made} />;
}
