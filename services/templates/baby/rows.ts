import type { Field } from "@/constants/model";
import { DURATION, maybeAmount, present, say, sayCount } from "@/services/insights/phrases";
import { ofKind, totalOf } from "@/services/insights/series";
import type { Wording } from "@/services/logging/describe";
import { entriesOn, numberByKey, sleepWords } from "@/services/logging/rowParts";
import type { RowWords, TemplateRows, WordedEntry } from "@/services/logging/templateRows";
import { FEED_KINDS } from "@/services/templates/baby/fields";
import { sleepData, splitSleeps } from "@/services/templates/baby/sleep";
import { LAST_SIDE_KEY } from "@/services/timers/sides";
import { fieldByKey } from "@/services/trackers/fields";

const SIDES = ["left", "right"] as const;

const spoken = (seconds: number) => (seconds < 60 ? seconds : Math.round(seconds / 60) * 60);

/** `9 min left, then 6 min right`. The order says which side was last, where the entry does. */
function breastfeedWords(
  { format, t }: Wording,
  fields: readonly Field[],
  entry: WordedEntry,
): RowWords | undefined {
  const lastSide = entry.values[fieldByKey(fields, LAST_SIDE_KEY)?.id ?? ""];
  const fed = SIDES.flatMap((side) => {
    const seconds = numberByKey(fields, entry, side);
    return seconds
      ? { side, text: t(`rows.${side}`, { duration: format.duration(spoken(seconds)) }) }
      : [];
  });
  if (fed.length === 0) return undefined;
  const last = fed.find(({ side }) => side === lastSide);
  const first = last && fed.find((other) => other !== last);
  const text = first
    ? t("rows.andThen", { first: first.text, second: last.text })
    : fed.map((part) => part.text).join(", ");
  return { details: [text], covers: [...SIDES, ...(last ? [LAST_SIDE_KEY] : [])] };
}

export const babyRows: TemplateRows = {
  words(wording, fields, entry, kind) {
    if (kind === "sleep") return sleepWords(wording, fields, entry);
    return kind === "breastfeed" ? breastfeedWords(wording, fields, entry) : undefined;
  },
  dayTotals({ fields, dayStartHour }, day, entries) {
    const own = entriesOn(day, entries);
    const feeds = ofKind(own, ...FEED_KINDS).length;
    const diapers = ofKind(own, "diaper").length;
    const duration = fieldByKey(fields, "duration");
    const pieces = duration ? splitSleeps(ofKind(entries, "sleep"), duration, dayStartHour) : [];
    const slept = maybeAmount(DURATION, totalOf(sleepData(pieces.filter((p) => p.day === day))));
    return present([
      feeds > 0 && sayCount("logging:totals.feeds", feeds),
      slept && say("logging:totals.sleep", { duration: slept }),
      diapers > 0 && sayCount("logging:totals.diapers", diapers),
    ]);
  },
  preview: [
    { icon: "clock-outline", text: "preview.lastFeed" },
    { icon: "format-list-bulleted", text: "preview.babyDay" },
    { icon: "chart-line", text: "preview.rhythm" },
  ],
};
