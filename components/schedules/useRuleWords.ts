import { useTranslation } from "react-i18next";
import type { Field } from "@/constants/model";
import type { Course, DayPattern, EveryRule, FullRule, Rule } from "@/constants/schedule";
import { useFormat } from "@/hooks/useFormat";
import { SOME_SUNDAY } from "@/services/schedules/occurrences";
import { fullRule, hasCourse } from "@/services/schedules/rules";
import { fromBase } from "@/services/trackers/units";
import { HOUR, SECOND } from "@/utils/time";

export const joined = (parts: readonly (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(" · ");

/** Says a rule in the user's language and units. */
export function useRuleWords(fields: readonly Field[]) {
  const { t } = useTranslation("schedules");
  const format = useFormat();

  const either = (first: string | null, second: string | null) =>
    first && second ? t("or", { first, second }) : (first ?? second);

  function distance(rule: Rule, base: number) {
    const meterId = rule.type === "service" ? rule.meterFieldId : null;
    const unit = fields.find(({ id }) => id === meterId)?.unit ?? null;
    return format.quantity(fromBase(base, unit), unit, 0);
  }

  const hours = (count: number) => format.duration((count * HOUR) / SECOND);

  function interval({ amount, unit }: Pick<EveryRule, "amount" | "unit">): string {
    if (unit !== "hours") {
      return unit === "days" && amount === 2
        ? t("editor.dayChoice.otherDay")
        : t(`rule.${unit}`, { count: amount });
    }
    return t("rule.every", {
      span: amount % 24 === 0 ? format.span(amount * HOUR) : hours(amount),
    });
  }

  function pattern(days: DayPattern): string {
    if (days.kind === "all") return t("rule.daily");
    if (days.kind === "nth") return interval({ amount: days.every, unit: "days" });
    if (days.kind === "cycle") return t("rule.cycle", { count: days.on, off: days.off });
    const position = (weekday: number) => (weekday + 7 - format.firstWeekday) % 7;
    const inOrder = [...days.weekdays].sort((a, b) => position(a) - position(b));
    return inOrder.map((weekday) => format.weekday(SOME_SUNDAY + weekday)).join(", ");
  }

  const course = ({ startDay, endDay, count }: Course) => [
    startDay !== null && t("rule.from", { date: format.date(startDay) }),
    endDay !== null && t("rule.until", { date: format.date(endDay) }),
    count !== null && t("rule.times", { count }),
  ];

  function timing(rule: FullRule): string {
    switch (rule.type) {
      case "every":
        return interval(rule);
      case "setTimes": {
        const times = rule.times.map(format.timeOfDay).join(", ");
        return t("rule.at", { days: pattern(rule.days), times });
      }
      case "asNeeded":
        return joined([
          t("need.asNeeded"),
          rule.minHours !== null && t("rule.apart", { span: hours(rule.minHours) }),
          rule.maxPerDay !== null && t("rule.atMost", { max: rule.maxPerDay }),
        ]);
      case "date":
        return rule.yearly
          ? t("rule.yearly", { date: format.shortDate(rule.day) })
          : t("rule.once", { date: format.date(rule.day) });
      case "service": {
        const far = rule.distance === null ? null : distance(rule, rule.distance);
        if (rule.months === null) return t("rule.every", { span: far });
        return either(t("rule.months", { count: rule.months }), far) ?? "";
      }
    }
  }

  function rule(stored: Rule): string {
    const full = fullRule(stored);
    return joined([timing(full), ...(hasCourse(full) ? course(full) : [])]);
  }

  return { rule, either, distance };
}
