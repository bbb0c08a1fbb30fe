import type { Rule } from "@/constants/schedule";
import { i18n } from "@/locales/index";
import { createChartWords } from "@/services/insights/chartWords";
import { createWording } from "@/services/insights/wording";
import type { Format } from "@/utils/format";

/** Everything that puts a report into one language. `rule` words a schedule's rule. */
export function createReportWords(language: string, format: Format, rule: (rule: Rule) => string) {
  const insights = i18n.getFixedT(language, "insights");
  return {
    language,
    format,
    rule,
    t: i18n.getFixedT(language, "report"),
    word: createWording(insights, format),
    chart: createChartWords(insights, format),
    entry: { format, t: i18n.getFixedT(language, "logging") },
  };
}

export type ReportWords = ReturnType<typeof createReportWords>;
