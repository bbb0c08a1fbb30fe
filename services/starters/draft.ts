import type { GoalInput } from "@/constants/goals";
import { KIND_FIELD_KEY } from "@/constants/model";
import de from "@/locales/de/starters.json";
import en from "@/locales/en/starters.json";
import es from "@/locales/es/starters.json";
import type { Context } from "@/services/context";
import { addGoal } from "@/services/goals/save";
import { type RegionalAmount, STARTERS, type StarterKey } from "@/services/starters/starters";
import type { FieldDraft, TrackerDraft } from "@/services/trackers/draft";
import { fieldByKey } from "@/services/trackers/fields";
import { draftFields, regionalUnit, type TemplateSettings } from "@/services/trackers/templates";
import type { TemplateWords } from "@/services/trackers/templateWords";
import { insertTracker } from "@/services/trackers/trackers";
import { dimensionOf, toBase } from "@/services/trackers/units";

const WORDS: Record<string, TemplateWords> = { en, es, de };

export interface StarterDraft {
  key: StarterKey;
  draft: TrackerDraft;
  goal: GoalInput | null;
}

/** A starter in the user's language and units. */
export function draftFromStarter(key: StarterKey, settings: TemplateSettings): StarterDraft {
  const { language, region, newId } = settings;
  const { icon, color, kindIcons = {}, defaults = {}, goal, ...starter } = STARTERS[key];
  const words: TemplateWords = WORDS[language] ?? en;
  const keyed = draftFields(starter.fields, {
    words,
    unitOf: (field) => regionalUnit(field, region),
    idOf: () => newId(),
  });
  const inBase = (amount: RegionalAmount, unit: string | null = null) =>
    toBase(
      typeof amount === "number" ? amount : amount[region.system === "us" ? "us" : "metric"],
      unit,
    );
  const looks = Object.entries(kindIcons).map(([kind, name]) => [kind, { icon: name }]);
  // With a key, a field would be taken for a template's.
  const fields = keyed.map((field): FieldDraft => {
    const usual = defaults[field.key ?? ""];
    return {
      ...field,
      key: null,
      optionLooks: field.key === KIND_FIELD_KEY ? Object.fromEntries(looks) : null,
      defaultValue: usual === undefined ? null : inBase(usual, field.unit),
    };
  });
  const measured = goal?.field ? fieldByKey(keyed, goal.field) : undefined;
  const name = words.names[key] ?? key;
  return {
    key,
    draft: { name, icon, color, templateKey: "none", dayStartHour: 0, homeFigure: null, fields },
    goal: goal
      ? {
          type: goal.type,
          per: goal.per,
          kind: null,
          fieldIds: measured ? [measured.id] : [],
          amount: inBase(goal.amount, measured?.unit),
        }
      : null,
  };
}

/** The starter's goal, unless the field that it adds up is gone or measures something else. */
export function goalFor({ draft, goal }: StarterDraft, fields: FieldDraft[]): GoalInput | null {
  const isKept = (id: string) => {
    const [was, is] = [draft.fields, fields].map((list) => list.find((field) => field.id === id));
    return was && is && dimensionOf(was.unit) === dimensionOf(is.unit);
  };
  return goal?.fieldIds.every(isKept) ? goal : null;
}

/** Returns the new tracker's id. */
export const createWithGoal = (
  ctx: Context,
  draft: TrackerDraft,
  goal: GoalInput | null,
  weekStart: number,
): Promise<string> =>
  ctx.db.write(async (tx) => {
    const id = await insertTracker(tx, draft);
    if (goal) await addGoal(tx, id, goal, weekStart);
    return id;
  });
