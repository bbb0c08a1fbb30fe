import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import type { Span } from "@/services/insights/model";
import { isWithin } from "@/services/insights/periods";
import { groupBy } from "@/services/insights/series";
import { doseText } from "@/services/logging/describe";
import { doseOf } from "@/services/medicines/dose";
import { medicineFields, medicineMatch, medicineOf } from "@/services/medicines/fields";
import type { Table, TableRow } from "@/services/report/model";
import type { ReportWords } from "@/services/report/words";
import { findLogged, type Logged } from "@/services/schedules/history";
import { isKnown } from "@/services/schedules/match";
import { isUndecided } from "@/services/schedules/rules";
import { foldText } from "@/utils/text";
import { boundsOf, dayOf } from "@/utils/time";

/** `doses` are those of one medicine, newest first. */
function medicineRow(
  tracker: StoredTracker,
  name: string,
  doses: Logged[],
  words: ReportWords,
): TableRow {
  const { t, format } = words;
  const { fields, dayStartHour } = tracker;
  const taken = doses.filter(({ skipped }) => !skipped);
  const byAmount = groupBy(taken, ({ values }) => {
    const dose = doseOf(fields, values);
    return dose ? doseText(words.entry, dose) : t("medicines.noAmount");
  });
  const schedules = tracker.schedules
    .filter(isKnown)
    .filter((schedule) => foldText(medicineOf(fields, schedule) ?? "") === foldText(name))
    .filter((schedule) => !isUndecided(fields, schedule));
  return {
    cells: [
      name,
      [...byAmount]
        .map(([dose, { length }]) => t("medicines.times", { count: length, dose }))
        .join(", "),
      taken[0] ? format.dateTime(taken[0]) : "",
      format.number(taken.length),
      format.number(groupBy(taken, (dose) => dayOf(dose, dayStartHour)).size),
      format.number(doses.length - taken.length),
    ],
    note: schedules
      .map(({ rule }) => t("medicines.schedule", { rule: words.rule(rule) }))
      .join("\n"),
  };
}

/** Each medicine logged on these days, the last logged first. Null if there is none. */
export async function medicinesTable(
  session: Session,
  tracker: StoredTracker,
  days: Span,
  words: ReportWords,
): Promise<Table | null> {
  const [field, match] = [medicineFields(tracker.fields)?.name, medicineMatch(tracker.fields)];
  if (!field || !match) return null;
  const nameIn = (dose?: Logged) => String(dose?.values[field.id] ?? "");
  const { earliest, latest } = boundsOf(days, tracker.dayStartHour);
  const doses = (await findLogged(session, tracker, match, { from: earliest, to: latest })).filter(
    (dose) => !dose.isRunning && nameIn(dose) && isWithin(days, dayOf(dose, tracker.dayStartHour)),
  );
  if (doses.length === 0) return null;
  const { t } = words;
  const byName = groupBy(doses, (dose) => foldText(nameIn(dose)));
  return {
    title: words.word({ key: "medicines" }),
    columns: [
      { label: field.label, weight: 11 },
      { label: t("medicines.amounts"), weight: 12 },
      { label: t("medicines.last"), weight: 11 },
      { label: t("medicines.doses"), weight: 3.5, isAmount: true },
      { label: t("medicines.days"), weight: 3.5, isAmount: true },
      { label: t("medicines.skipped"), weight: 5, isAmount: true },
    ],
    rows: [...byName.values()].map((own) => medicineRow(tracker, nameIn(own[0]), own, words)),
    note: t("medicines.note"),
  };
}
