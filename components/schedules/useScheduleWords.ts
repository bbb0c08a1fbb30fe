import { useTranslation } from "react-i18next";
import type { Field, Values } from "@/constants/model";
import type { Rule } from "@/constants/schedule";
import { useEntryWording } from "@/hooks/useEntryWording";
import { doseText } from "@/services/logging/describe";
import { type Dose, doseOf } from "@/services/medicines/dose";
import type { DueItem } from "@/services/schedules/due";
import type { ServiceStatus, TimedStatus } from "@/services/schedules/status";
import { fromBase } from "@/services/trackers/units";
import { dayOf, HOUR, momentAt, SECOND } from "@/utils/time";

/** Says a schedule's rule and standing in the user's language and units. */
export function useScheduleWords(fields: readonly Field[]) {
  const { t } = useTranslation("schedules");
  const wording = useEntryWording();
  const { format } = wording;

  const either = (first: string | null, second: string | null) =>
    first && second ? t("or", { first, second }) : (first ?? second);

  function distance(rule: Rule, base: number) {
    const meterId = rule.type === "service" ? rule.meterFieldId : null;
    const unit = fields.find(({ id }) => id === meterId)?.unit ?? null;
    return format.quantity(fromBase(base, unit), unit, 0);
  }

  function describeRule(rule: Rule): string {
    if (rule.type === "daily") {
      return t("rule.daily", { times: rule.times.map(format.timeOfDay).join(", ") });
    }
    if (rule.type === "interval") {
      const inDays = rule.hours % 24 === 0;
      const ms = rule.hours * HOUR;
      return t("rule.every", { span: inDays ? format.span(ms) : format.duration(ms / SECOND) });
    }
    const far = rule.distance === null ? null : distance(rule, rule.distance);
    if (rule.months === 1) return either(t("rule.monthly"), far) ?? "";
    const months = rule.months === null ? null : t("rule.months", { count: rule.months });
    return t("rule.every", { span: either(months, far) });
  }

  function whenTimed({ dueAt }: TimedStatus, now: number) {
    if (dueAt === null) return null;
    const [moment, today] = [momentAt(dueAt), dayOf(momentAt(now))];
    const time = format.time(moment);
    if (dayOf(moment) === today) return time;
    if (dayOf(moment) === today - 1) return t("yesterdayAt", { time });
    return format.dateTime(moment, today);
  }

  function whenService(rule: Rule, { dueDay, distanceLeft }: ServiceStatus) {
    const date = dueDay === null ? null : format.date(dueDay);
    if (distanceLeft === null) return date;
    const far = { distance: distance(rule, Math.abs(distanceLeft)) };
    if (distanceLeft < 0) return t("distanceOver", far);
    return either(date, t("distanceLeft", far));
  }

  function describeStatus({ schedule, status, last }: DueItem, now: number): string {
    if (last?.isRunning) return t("state.running");
    const state = t(`state.${status.state}`);
    const when = "dueAt" in status ? whenTimed(status, now) : whenService(schedule.rule, status);
    if (!when) return state;
    const isLate = "dueAt" in status && status.state === "overdue";
    return isLate ? t("overdueSince", { when }) : t("status", { state, when });
  }

  return {
    dose: (dose: Dose) => doseText(wording, dose),
    rule: describeRule,
    status: describeStatus,
    /** The meter's reading at which a service falls due. */
    dueReading: ({ schedule, status }: DueItem) =>
      "dueReading" in status && status.dueReading !== null
        ? t("dueReading", { reading: distance(schedule.rule, status.dueReading) })
        : null,
    /** `Ibuprofen · 200 mg` */
    withDose(name: string, values: Values): string {
      const dose = doseOf(fields, values);
      return dose ? `${name} · ${doseText(wording, dose)}` : name;
    },
  };
}
