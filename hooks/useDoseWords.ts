import { useTranslation } from "react-i18next";
import type { Field } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { doseText } from "@/services/logging/describe";
import type { Conflict } from "@/services/medicines/conflicts";
import { doseOf } from "@/services/medicines/dose";
import type { Logged } from "@/services/schedules/history";
import { dayAt } from "@/services/schedules/occurrences";
import { HOUR, momentAt, SECOND } from "@/utils/time";

/** Says what was given, and why another dose is in question. */
export function useDoseWords(fields: readonly Field[]) {
  const { t } = useTranslation("schedules");
  const wording = useEntryWording();
  const { format } = wording;

  return {
    /** `5 ml · Today, 14:02 (40 min ago) · by Ann` */
    dose(logged: Logged, by: string | undefined, now: number): string {
      const amount = doseOf(fields, logged.values);
      const when = t("dose.when", {
        time: format.dateTime(momentAt(logged.occurredAt), dayAt(now)),
        relative: format.relative(logged.occurredAt, now),
      });
      return [amount && doseText(wording, amount), when, by].filter(Boolean).join(" · ");
    },
    /** The limit that a dose breaks. A likely repeat breaks none. */
    reason(conflict: Conflict): string | null {
      switch (conflict.reason) {
        case "overLimit":
          return t("guard.overLimit", { count: conflict.count, max: conflict.maxPerDay });
        case "alreadyTaken":
          return t("guard.alreadyTaken", {
            time: format.time({ occurredAt: conflict.wall, utcOffset: 0 }),
          });
        case "tooSoon": {
          const { amount, unit } = conflict;
          const span =
            unit === "hours"
              ? format.duration((amount * HOUR) / SECOND)
              : t(`span.${unit}`, { count: amount });
          return t("guard.tooSoon", { span });
        }
        case "repeat":
          return null;
      }
    },
    behind: (lastSyncAt: number | null, now: number): string =>
      lastSyncAt === null
        ? t("guard.notSyncing")
        : t("guard.behind", { when: format.dateTime(momentAt(lastSyncAt), dayAt(now)) }),
  };
}
