import type { Field } from "@/constants/model";
import type { Criterion, Rule, Schedule } from "@/constants/schedule";
import { medicineFields } from "@/services/medicines/fields";
import { FEED_KINDS } from "@/services/templates/baby/fields";
import { fieldByKey, kindFieldOf } from "@/services/trackers/fields";

/** A ready-made form of schedule, so that the editor asks only what is left open. */
export interface Purpose {
  key: "feed" | "medicine" | "service" | "other";
  /** The kinds that count. Null leaves them to the user. */
  kinds: Criterion | null;
  /** The field whose value the user has to name, such as the medicine. */
  subject: Field | null;
  /** The first is the default. */
  ruleTypes: [Rule["type"], ...Rule["type"][]];
}

const OTHER: Purpose = {
  key: "other",
  kinds: null,
  subject: null,
  ruleTypes: ["daily", "interval", "service"],
};

/** Those that a tracker's fields still allow. The last fits any tracker. */
export function purposesOf(fields: readonly Field[]): Purpose[] {
  const kindField = kindFieldOf(fields);
  const purposes: Purpose[] = [];
  function offer(purpose: Omit<Purpose, "kinds">, wanted: readonly string[] = []) {
    const anyOf = wanted.filter((kind) => kindField?.options.includes(kind));
    if (kindField && anyOf.length > 0) {
      purposes.push({ ...purpose, kinds: { fieldId: kindField.id, anyOf } });
    }
  }
  function offerFor(key: Purpose["key"], subject: Field | undefined, types: Purpose["ruleTypes"]) {
    if (subject) offer({ key, subject, ruleTypes: types }, subject.showWhen?.options.slice(0, 1));
  }
  if (kindField?.key) offer({ key: "feed", subject: null, ruleTypes: ["interval"] }, FEED_KINDS);
  offerFor("medicine", medicineFields(fields)?.name, ["daily", "interval"]);
  offerFor("service", fieldByKey(fields, "work"), ["service"]);
  return [...purposes, OTHER];
}

/** The simplest form that can show all of a saved schedule. */
export function purposeOf(fields: readonly Field[], { match, rule }: Schedule<Rule>): Purpose {
  const [first, second, ...rest] = match;
  const fits = ({ kinds, subject, ruleTypes }: Purpose) =>
    rest.length === 0 &&
    ruleTypes.includes(rule.type) &&
    first?.fieldId === kinds?.fieldId &&
    String(first?.anyOf) === String(kinds?.anyOf) &&
    second?.fieldId === subject?.id;
  return purposesOf(fields).find(fits) ?? OTHER;
}
