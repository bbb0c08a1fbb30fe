import { useTranslation } from "react-i18next";
import { Adherence } from "@/components/medicines/Adherence";
import { useScheduleWords } from "@/components/schedules/useScheduleWords";
import { Button } from "@/components/ui/Button";
import { Card, FigureRow } from "@/components/ui/Card";
import type { StoredTracker } from "@/db/trackers";
import { useAuthors } from "@/hooks/useAuthors";
import { useFormat } from "@/hooks/useFormat";
import { useQuickLog } from "@/hooks/useQuickLog";
import type { MedicineSummary } from "@/services/medicines/summaries";
import { doseVerbOf } from "@/services/schedules/purposes";
import { canLog } from "@/services/trackers/access";
import { dayOf, momentAt } from "@/utils/time";

interface Props {
  tracker: StoredTracker;
  medicine: MedicineSummary;
  now: number;
}

export function MedicineCard({ tracker, medicine, now }: Props) {
  const { t } = useTranslation("schedules");
  const format = useFormat();
  const words = useScheduleWords(tracker.fields);
  const log = useQuickLog(tracker);
  const { name, last, past24Hours, outcomes, notBefore, offersRepeat } = medicine;
  const authorOf = useAuthors([tracker]);
  const author = last && authorOf({ trackerId: tracker.id, loggedBy: last.loggedBy });
  const { count, totals, withoutAmount } = past24Hours;

  const amounts = totals.map(words.dose);
  if (amounts.length > 0 && withoutAmount > 0) {
    amounts.push(t("medicines.withoutAmount", { count: withoutAmount }));
  }
  const lastDetail = last && [
    ...(last.dose ? [words.dose(last.dose)] : []),
    format.dateTime(last, dayOf(momentAt(now))),
    ...(author ? [t("dose.by", { name: author })] : []),
  ];
  const action = t(`medicines.${doseVerbOf(tracker)}Again`);
  const again = last && words.withDose(name, last.again);
  return (
    <Card
      title={name}
      trailing={
        last &&
        again &&
        offersRepeat &&
        canLog(tracker) && (
          <Button
            mode="tonal"
            label={action}
            aria-label={t("medicines.again", { action, name: again })}
            onPress={() => log(last.again, { label: again })}
          />
        )
      }
    >
      <FigureRow
        label={t("medicines.lastDose")}
        value={last ? format.relative(last.occurredAt, now) : t("medicines.noDose")}
        detail={lastDetail?.join(" · ")}
      />
      <FigureRow
        label={t("medicines.past24Hours")}
        value={t("medicines.doses", { count })}
        detail={amounts.length > 0 ? t("medicines.total", { total: amounts.join(" + ") }) : ""}
      />
      {notBefore !== null && (
        <FigureRow label={t("medicines.notBefore")} value={words.instant(notBefore, now)} />
      )}
      {outcomes && outcomes.length > 0 && <Adherence outcomes={outcomes} />}
    </Card>
  );
}
