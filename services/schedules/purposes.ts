import type { Field, TrackerWithFields } from "@/constants/model";
import type { Criterion, Rule, Schedule } from "@/constants/schedule";
import { fullRule } from "@/services/schedules/rules";
import type { ScheduleChoice } from "@/services/schedules/templateSchedules";
import { templateOf } from "@/services/templates/registry";
import { fieldByKey, kindFieldOf } from "@/services/trackers/fields";

/** A template's choice of schedule, with the fields of one tracker. */
export interface Purpose extends Omit<ScheduleChoice, "kinds" | "subjectKey"> {
  /** The kinds that count. Null leaves them to the user. */
  kinds: Criterion | null;
  /** The field that narrows it, such as the medicine's name. */
  subject: Field | null;
}

export const ANY_ENTRY: Purpose = {
  key: "other",
  icon: "calendar-clock-outline",
  kinds: null,
  subject: null,
  ruleTypes: ["setTimes", "every", "date", "asNeeded", "service"],
};

type Tracker = Pick<TrackerWithFields, "templateKey" | "fields">;

/** Those that a tracker's fields still allow. The last fits any tracker. */
export function purposesOf(tracker: Tracker): Purpose[] {
  const kindField = kindFieldOf(tracker.fields);
  const choices = templateOf(tracker)?.schedules?.choices ?? [];
  const offered = choices.flatMap(({ kinds, subjectKey, ...choice }): Purpose[] => {
    const anyOf = kinds.filter((kind) => kindField?.options.includes(kind));
    const subject = subjectKey ? fieldByKey(tracker.fields, subjectKey) : null;
    if (!kindField || anyOf.length === 0 || subject === undefined) return [];
    if (choice.option && !subject?.options.includes(choice.option)) return [];
    return [{ ...choice, kinds: { fieldId: kindField.id, anyOf }, subject }];
  });
  return [...offered, ANY_ENTRY];
}

/** The simplest form that can show all of a saved schedule. */
export function purposeOf(tracker: Tracker, { match, rule }: Schedule<Rule>): Purpose {
  const [first, second, ...rest] = match;
  const fits = ({ kinds, subject, option, ruleTypes }: Purpose) =>
    rest.length === 0 &&
    ruleTypes.includes(fullRule(rule).type) &&
    first?.fieldId === kinds?.fieldId &&
    String(first?.anyOf) === String(kinds?.anyOf) &&
    second?.fieldId === subject?.id &&
    (!option || String(second?.anyOf) === option);
  return purposesOf(tracker).find(fits) ?? ANY_ENTRY;
}

/** The word on the button that logs a dose. */
export const doseVerbOf = (tracker: Tracker) =>
  templateOf(tracker)?.schedules?.givesDoses ? "give" : "take";
