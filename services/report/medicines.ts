import type { Entry } from "@/constants/model";
import type { StoredTracker } from "@/db/trackers";
import type { Context } from "@/services/context";
import { createNamedGroups } from "@/services/insights/groups";
import type { Span } from "@/services/insights/model";
import { groupBy } from "@/services/insights/series";
import { doseText } from "@/services/logging/describe";
import { entryPages } from "@/services/logging/entryPages";
import { type Dose, doseOf } from "@/services/medicines/dose";
import { medicineFields, medicineMatch, medicineOf } from "@/services/medicines/fields";
import type { Table, TableRow } from "@/services/report/model";
import type { ReportWords } from "@/services/report/words";
import { splitByKind } from "@/services/schedules/history";
import { isKnown, matches } from "@/services/schedules/match";
import { isUndecided } from "@/services/schedules/rules";
import { sum } from "@/utils/numbers";
import { foldText } from "@/utils/text";
import { type Day, dayOf, type Moment } from "@/utils/time";

/** What was logged of one medicine. */
interface Medicine {
  /** As it was last typed. */
  name: string;
  lastLoggedAt: number;
  lastTaken: Moment | null;
  skipped: number;
  days: Set<Day>;
  /** The doses taken, by amount. */
  amounts: Map<string, { dose: Dose | null; count: number; lastAt: number }>;
}

const newMedicine = (name: string): Medicine => ({
  name,
  lastLoggedAt: -Infinity,
  lastTaken: null,
  skipped: 0,
  days: new Set(),
  amounts: new Map(),
});

function addDose(medicine: Medicine, tracker: StoredTracker, entry: Entry, name: string) {
  const { occurredAt: at } = entry;
  if (at >= medicine.lastLoggedAt) Object.assign(medicine, { name, lastLoggedAt: at });
  if (entry.skipped) {
    medicine.skipped++;
    return;
  }
  if (at >= (medicine.lastTaken?.occurredAt ?? at)) medicine.lastTaken = entry;
  medicine.days.add(dayOf(entry, tracker.dayStartHour));
  const dose = doseOf(tracker.fields, entry.values);
  const key = JSON.stringify(dose);
  const { count = 0, lastAt = at } = medicine.amounts.get(key) ?? {};
  medicine.amounts.set(key, { dose, count: count + 1, lastAt: Math.max(at, lastAt) });
}

function medicineRow(tracker: StoredTracker, medicine: Medicine, words: ReportWords): TableRow {
  const { t, format } = words;
  const { fields } = tracker;
  const { name, lastTaken, skipped, days } = medicine;
  const amounts = [...medicine.amounts.values()].sort((a, b) => b.lastAt - a.lastAt);
  const timesOf = (some: typeof amounts) => sum(some.map(({ count }) => count));
  const byAmount = groupBy(amounts, ({ dose }) =>
    dose ? doseText(words.entry, dose) : t("medicines.noAmount"),
  );
  const schedules = tracker.schedules
    .filter(isKnown)
    .filter((schedule) => foldText(medicineOf(fields, schedule) ?? "") === foldText(name))
    .filter((schedule) => !isUndecided(fields, schedule));
  return {
    cells: [
      name,
      [...byAmount]
        .map(([dose, alike]) => t("medicines.times", { count: timesOf(alike), dose }))
        .join(", "),
      lastTaken ? format.dateTime(lastTaken) : "",
      format.number(timesOf(amounts)),
      format.number(days.size),
      format.number(skipped),
    ],
    note: schedules
      .map(({ rule }) => t("medicines.schedule", { rule: words.rule(rule) }))
      .join("\n"),
  };
}

/** Each medicine logged on these days, the last logged first. Null if there is none. */
export async function medicinesTable(
  ctx: Context,
  tracker: StoredTracker,
  days: Span,
  words: ReportWords,
): Promise<Table | null> {
  const [field, match] = [medicineFields(tracker.fields)?.name, medicineMatch(tracker.fields)];
  if (!field || !match) return null;
  const byName = createNamedGroups(newMedicine);
  for (const kind of splitByKind(tracker, match).kinds) {
    for await (const page of entryPages(ctx, tracker, { kind, days })) {
      for (const entry of page) {
        const name = String(entry.values[field.id] ?? "");
        const isDose = name !== "" && matches(tracker.fields, match, entry.values);
        if (isDose) addDose(byName.of(name), tracker, entry, name);
      }
    }
  }
  const medicines = [...byName.all.values()].sort((a, b) => b.lastLoggedAt - a.lastLoggedAt);
  if (medicines.length === 0) return null;
  const { t } = words;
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
    rows: medicines.map((medicine) => medicineRow(tracker, medicine, words)),
    note: t("medicines.note"),
  };
}
