import type { Field, FieldValue, Values } from "@/constants/model";
import type { Rule, Schedule } from "@/constants/schedule";
import { babyDemo } from "@/dev/demo/baby";
import { carDemo } from "@/dev/demo/car";
import { meDemo } from "@/dev/demo/me";
import type { DemoData, DemoEntry, KeyedValues } from "@/dev/demo/model";
import { seededRandom } from "@/dev/demo/random";
import { demoWords } from "@/dev/demo/words";
import type { EntryDraft } from "@/services/logging/entries";
import type { TemplateKey } from "@/services/templates/registry";
import { fromBase, toBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";
import { dayOf, momentAt, SECOND } from "@/utils/time";

const DEMO_DATA: Record<TemplateKey, DemoData> = { baby: babyDemo, car: carDemo, me: meDemo };

export const demoDataOf = (key: TemplateKey): DemoData => DEMO_DATA[key];

/**
 * If more entries are wanted than fit in this many days, the same days are generated several times.
 */
const MOST_DAYS_PER_RUN = 20 * 365;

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

/** Either a number of days with the template's usual entries, or an exact number of entries. */
export type DemoSize = { days: number } | { entries: number };

interface DemoOptions {
  templateKey: TemplateKey;
  fields: readonly Pick<Field, "id" | "key" | "type" | "unit">[];
  language: string;
  now: number;
  seed: number;
}

function fieldFor({ fields }: DemoOptions, key: string) {
  const field = fields.find((candidate) => candidate.key === key);
  if (!field) throw new Error(`The template has no field "${key}"`);
  return field;
}

/** Rounds as someone would have typed it, in the unit that they see. */
function asTyped(
  { key, type, unit }: DemoOptions["fields"][number],
  value: FieldValue,
): FieldValue {
  if (type !== "number" || typeof value !== "number") return value;
  const steps = STEPS[String(key)] ?? 10;
  return toBase(Math.round(fromBase(value, unit) * steps) / steps, unit);
}

function valuesFor(options: DemoOptions, keyed: KeyedValues): Values {
  const values: Values = {};
  for (const [key, value] of Object.entries(keyed)) {
    const field = fieldFor(options, key);
    values[field.id] = asTyped(field, value);
  }
  return values;
}

const endOf = ({ at, values }: DemoEntry) =>
  at + sum([values.duration, values.left, values.right].map((part) => Number(part ?? 0))) * SECOND;

function generateDays(
  { templateKey, language, now }: DemoOptions,
  days: number,
  seed: number,
): DemoEntry[] {
  const today = dayOf(momentAt(now));
  const input = { random: seededRandom(seed), words: demoWords(language), today };
  const generated = demoDataOf(templateKey).entries({ ...input, from: today - days + 1 });
  return [...generated].filter((entry) => endOf(entry) <= now);
}

function generateAtLeast(options: DemoOptions, count: number): DemoEntry[] {
  const needed = Math.ceil(count / demoDataOf(options.templateKey).entriesPerDay) + 1;
  let generated: DemoEntry[] = [];
  for (let run = 0; generated.length < count; run++) {
    generated = generated.concat(
      generateDays(options, Math.min(needed, MOST_DAYS_PER_RUN), options.seed + run),
    );
  }
  return generated;
}

/** Oldest first, ending at `now`. The same options give the same entries. */
export function demoEntries(options: DemoOptions, size: DemoSize) {
  const generated =
    "days" in size
      ? generateDays(options, size.days, options.seed)
      : generateAtLeast(options, size.entries);
  return generated
    .sort((a, b) => a.at - b.at)
    .slice("entries" in size ? generated.length - size.entries : 0)
    .map(({ at, values, ...rest }) => {
      return { occurredAt: at, values: valuesFor(options, values), ...rest } satisfies EntryDraft;
    });
}

function ruleFor(options: DemoOptions, rule: Rule): Rule {
  if (rule.type !== "service" || !rule.meterFieldId) return rule;
  const { id, unit } = fieldFor(options, rule.meterFieldId);
  const inThousands = (base: number) =>
    toBase(Math.round(fromBase(base, unit) / 1000) * 1000, unit);
  return { ...rule, meterFieldId: id, distance: rule.distance && inThousands(rule.distance) };
}

export const demoGoals = (options: DemoOptions) =>
  (demoDataOf(options.templateKey).goals ?? []).map(({ fields, ...goal }) => ({
    ...goal,
    fieldIds: fields.map((key) => fieldFor(options, key).id),
  }));

export function demoSchedules(
  options: DemoOptions,
  since: number,
  newId: () => string,
): Schedule[] {
  const idOf = (key: string) => fieldFor(options, key).id;
  return demoDataOf(options.templateKey)
    .schedules(demoWords(options.language), dayOf(momentAt(options.now)))
    .map(({ label = "", match, values = {}, rule, supply }) => ({
      id: newId(),
      label,
      match: Object.entries(match).map(([key, anyOf]) => ({ fieldId: idOf(key), anyOf })),
      values: valuesFor(options, values),
      rule: ruleFor(options, rule),
      since,
      ...(supply && { supply: { ...supply, countedAt: options.now } }),
    }));
}
