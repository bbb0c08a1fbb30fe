import { i18n } from "@/locales/index";
import { createReportWords } from "@/services/report/words";
import { createFormat } from "@/utils/format";

/** A schedule is worded by a hook of the screens, so here it reads as its type. */
export function wordsIn(language) {
  const t = i18n.getFixedT(language, "common");
  const format = createFormat({ locale: language, uses24hourClock: true, firstWeekday: 1, t });
  return createReportWords(language, format, ({ type }) => type);
}
