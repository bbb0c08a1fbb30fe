import type { GoalRule } from "@/constants/goals";
import type { Tracker } from "@/constants/model";
import type { Session } from "@/db/database";
import { entryClause, valuePath } from "@/db/entries";
import { DAY, type Day, type DayRange, HOUR, MINUTE } from "@/utils/time";

/** What a goal counts on each of these days that has an entry for it. */
export async function totalsByDay(
  session: Session,
  tracker: Pick<Tracker, "id" | "dayStartHour">,
  { kind, fieldIds }: Pick<GoalRule, "kind" | "fieldIds">,
  days: Required<DayRange>,
): Promise<Map<Day, number>> {
  const { sql, params } = entryClause(tracker, { kind: kind ?? undefined, days });
  const total = fieldIds.map(() => `total(json_extract("values", ?))`).join(" + ") || "count(*)";
  const rows = await session.query(
    `select cast((occurredAt + utcOffset * ${MINUTE} - ?) / ${DAY} as integer), ${total}
     from entries ${sql} and skipped = 0 group by 1`,
    [tracker.dayStartHour * HOUR, ...fieldIds.map(valuePath), ...params],
  );
  return new Map(rows.map(([day, amount]) => [Number(day), Number(amount)]));
}
