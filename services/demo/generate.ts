import type { Field, FieldValue, Values } from "@/constants/model";
import type { Rule, Schedule } from "@/constants/schedule";
import { seededRandom } from "@/services/demo/random";
import type { DemoEntry, KeyedValues, Story } from "@/services/demo/story";
import { demoWords } from "@/services/demo/words";
import type { EntryDraft } from "@/services/logging/entries";
import { TEMPLATES, type TemplateKey } from "@/services/templates/registry";
import { fromBase, toBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";
import { dayOf, momentAt, SECOND } from "@/utils/time";

export const storyOf = (key: TemplateKey): Story => TEMPLATES[key].demo();

/** More entries than fit in this many days come from several stories over the same days. */
const LONGEST_STORY = 20 * 365;

/** How many steps a whole unit is typed in, by field key. The rest are typed in tenths. */
const STEPS: Record<string, number> = {
  volume: 100,
  cost: 100,
  weight: 100,
  amount: 2,
  leftAmount: 2,
  rightAmount: 2,
  tariff: 100,
  batteryFrom: 1,
  batteryTo: 1,
  load: 2,
  water: 1,
  odometer: 1,
};

/** A span of days at the story's own pace, or an exact number of entries. */
export type DemoSize = { days: number } | { entries: number };

interface Script {
  templateKey: TemplateKey;
  fields: readonly Pick<Field, "id" | "key" | "type" | "unit">[];
  language: string;
  now: number;
  seed: number;
}

function fieldFor({ fields }: Script, key: string) {
  const field = fields.find((candidate) => candidate.key === key);
  if (!field) throw new Error(`The template has no field "${key}"`);
  return field;
}

/** Rounds as someone would have typed it, in the unit that they see. */
function asTyped({ key, type, unit }: Script["fields"][number], value: FieldValue): FieldValue {
  if (type !== "number" || typeof value !== "number") return value;
  const steps = STEPS[String(key)] ?? 10;
  return toBase(Math.round(fromBase(value, unit) * steps) / steps, unit);
}

function valuesFor(script: Script, keyed: KeyedValues): Values {
  const values: Values = {};
  for (const [key, value] of Object.entries(keyed)) {
    const field = fieldFor(script, key);
    values[field.id] = asTyped(field, value);
  }
  return values;
}

const endOf = ({ at, values }: DemoEntry) =>
  at + sum([values.duration, values.left, values.right].map((part) => Number(part ?? 0))) * SECOND;

function tell({ templateKey, language, now }: Script, days: number, seed: number): DemoEntry[] {
  const today = dayOf(momentAt(now));
  const setting = { random: seededRandom(seed), words: demoWords(language), today };
  const told = storyOf(templateKey).entries({ ...setting, from: today - days + 1 });
  return [...told].filter((entry) => endOf(entry) <= now);
}

function tellAtLeast(script: Script, count: number): DemoEntry[] {
  const needed = Math.ceil(count / storyOf(script.templateKey).entriesPerDay) + 1;
  let told: DemoEntry[] = [];
  for (let run = 0; told.length < count; run++) {
    told = told.concat(tell(script, Math.min(needed, LONGEST_STORY), script.seed + run));
  }
  return told;
}

/** Oldest first, ending at `now`. The same script gives the same entries. */
export function demoEntries(script: Script, size: DemoSize) {
  const told =
    "days" in size ? tell(script, size.days, script.seed) : tellAtLeast(script, size.entries);
  return told
    .sort((a, b) => a.at - b.at)
    .slice("entries" in size ? told.length - size.entries : 0)
    .map(({ at, values, ...rest }) => {
      return { occurredAt: at, values: valuesFor(script, values), ...rest } satisfies EntryDraft;
    });
}

function ruleFor(script: Script, rule: Rule): Rule {
  if (rule.type !== "service" || !rule.meterFieldId) return rule;
  const { id, unit } = fieldFor(script, rule.meterFieldId);
  const inThousands = (base: number) =>
    toBase(Math.round(fromBase(base, unit) / 1000) * 1000, unit);
  return { ...rule, meterFieldId: id, distance: rule.distance && inThousands(rule.distance) };
}

export const demoGoals = (script: Script) =>
  (storyOf(script.templateKey).goals ?? []).map(({ fields, ...goal }) => ({
    ...goal,
    fieldIds: fields.map((key) => fieldFor(script, key).id),
  }));

export function demoSchedules(script: Script, since: number, newId: () => string): Schedule[] {
  const idOf = (key: string) => fieldFor(script, key).id;
  return storyOf(script.templateKey)
    .schedules(demoWords(script.language), dayOf(momentAt(script.now)))
    .map(({ label = "", match, values = {}, rule, supply }) => ({
      id: newId(),
      label,
      match: Object.entries(match).map(([key, anyOf]) => ({ fieldId: idOf(key), anyOf })),
      values: valuesFor(script, values),
      rule: ruleFor(script, rule),
      since,
      ...(supply && { supply: { ...supply, countedAt: script.now } }),
    }));
}
