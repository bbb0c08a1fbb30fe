// Whether a file's dates put the day, the month or the year first.
import { DATE_ORDERS, type DateOrder, readWrittenDate } from "@/services/csv/cells/dates";
import { dayToIso } from "@/utils/time";

/** A date in digits that does not begin with a four-digit year. */
export const SHORT_DATE = /^(?:\D{2,12} )?(\d{1,2}[-/.] ?\d{1,2}[-/.] ?\d{2,4})/;

export interface DateEvidence {
  choices: DateOrder[];
  /** Undefined if the dates do not settle it. */
  order: DateOrder | undefined;
  /** A date that can be read in more than one way, if there is one. */
  ambiguous: string | undefined;
}

const dayUnder = (date: string, order: DateOrder) => readWrittenDate(date, order)?.day;

function settles(dates: string[], order: DateOrder, rival: DateOrder): boolean {
  const days = dates.map((date) => [dayUnder(date, order), dayUnder(date, rival)] as const);
  const proofs = days.flatMap(([own, other]) => (other === undefined ? (own ?? []) : []));
  const against = days.filter(([own, other]) => own === undefined && other !== undefined).length;
  const either = days.flatMap(([own, other]) =>
    own !== undefined && other !== undefined && own !== other ? own : [],
  );
  if (against === 0 && either.length === 0) return true;
  if (proofs.length !== 1 || against > 0) return proofs.length > 2 * against;
  // A single date may be a typo, so it counts only if most of the others fall in its month.
  const monthOf = (day = 0) => dayToIso(day).slice(0, 7);
  return either.filter((day) => monthOf(day) === monthOf(proofs[0])).length * 2 > either.length;
}

/** `dates` are the file's distinct short dates. */
export function inferDateOrder(dates: string[]): DateEvidence {
  const choices = DATE_ORDERS.filter(
    (order) => order !== "year-first" || dates.some((date) => dayUnder(date, order) !== undefined),
  );
  const isAmbiguous = (date: string) =>
    new Set(choices.flatMap((order) => dayUnder(date, order) ?? [])).size > 1;
  const order = choices.find((order) =>
    choices.every((rival) => rival === order || settles(dates, order, rival)),
  );
  return { choices, order, ambiguous: dates.find(isAmbiguous) };
}
