import { useTranslation } from "react-i18next";
import { joined, useRuleWords } from "@/components/schedules/useRuleWords";
import type { Field, Values } from "@/constants/model";
import type { Rule } from "@/constants/schedule";
import { useEntryWording } from "@/hooks/useEntryWording";
import { doseText } from "@/services/logging/describe";
import { type Dose, doseOf } from "@/services/medicines/dose";
import type { DueItem } from "@/services/schedules/due";
import { dayAt } from "@/services/schedules/occurrences";
import type { AsNeededStatus, DayStatus, ServiceStatus } from "@/services/schedules/status";
import { momentAt } from "@/utils/time";

/** Says how a schedule stands, in the user's language and units. */
export function useScheduleWords(fields: readonly Field[]) {
  const { t } = useTranslation("schedules");
  const wording = useEntryWording();
  const { format } = wording;
  const { rule, either, distance } = useRuleWords(fields);

  /** The time alone if it is today. */
  function instant(at: number, now: number): string {
    const [moment, today] = [momentAt(at), dayAt(now)];
    const time = format.time(moment);
    if (dayAt(at) === today) return time;
    return dayAt(at) === today - 1 ? t("yesterdayAt", { time }) : format.dateTime(moment, today);
  }

  function onDay(stored: Rule, status: DayStatus | ServiceStatus, now: number): string {
    const state = t(`state.${status.state}`);
    const left = "distanceLeft" in status ? status.distanceLeft : null;
    const far = left === null ? null : { distance: distance(stored, Math.abs(left)) };
    const over = far && Number(left) < 0 && t("distanceOver", far);
    const date = status.dueDay === null ? null : format.date(status.dueDay);
    if (status.dueDay !== null && status.dueDay < dayAt(now)) {
      return joined([t("overdueSince", { when: date }), over]);
    }
    if (status.dueDay === dayAt(now) && !over) return t("dueToday");
    const when = over || either(date, far && t("distanceLeft", far));
    return when ? t("status", { state, when }) : state;
  }

  function asNeeded({ state, notBefore }: AsNeededStatus, now: number): string {
    if (notBefore !== null) return t("notBefore", { when: instant(notBefore, now) });
    return t(state === "asNeeded" ? "need.asNeeded" : "need.question");
  }

  function describeStatus({ schedule, status, last }: DueItem, now: number): string {
    if (last?.isRunning) return t("state.running");
    if ("notBefore" in status) return asNeeded(status, now);
    if ("dueDay" in status) return onDay(schedule.rule, status, now);
    if (status.state === "unstarted" && last) return t("startsWithNext");
    const state = t(`state.${status.state}`);
    if (status.dueAt === null) return state;
    const when = instant(status.dueAt, now);
    return status.state === "overdue" ? t("overdueSince", { when }) : t("status", { state, when });
  }

  /** The meter's reading at which a service falls due, and about when that will be reached. */
  function dueReading({ schedule, status }: DueItem): string | null {
    if (!("dueReading" in status) || status.dueReading === null) return null;
    const { distanceDay } = status;
    return joined([
      t("dueReading", { reading: distance(schedule.rule, status.dueReading) }),
      distanceDay !== undefined && t("atRecentPace", { date: format.date(distanceDay) }),
    ]);
  }

  return {
    dose: (dose: Dose) => doseText(wording, dose),
    rule,
    instant,
    status: describeStatus,
    dueReading,
    supply: ({ supply }: DueItem) =>
      supply &&
      joined([
        t(supply.isLow ? "supply.low" : "supply.left", { left: format.number(supply.left) }),
        !!supply.daysLeft && t("supply.lasts", { count: supply.daysLeft }),
      ]),
    /** `Ibuprofen · 200 mg` */
    withDose(name: string, values: Values): string {
      const dose = doseOf(fields, values);
      return joined([name, dose && doseText(wording, dose)]);
    },
  };
}
