import { KIND_FIELD_KEY } from "@/constants/model";
import de from "@/locales/de/starters.json";
import en from "@/locales/en/starters.json";
import es from "@/locales/es/starters.json";
import { type RegionalAmount, STARTERS, type StarterKey } from "@/services/starters/starters";
import type { FieldDraft } from "@/services/trackers/draft";
import { fieldByKey } from "@/services/trackers/fields";
import type { NewTracker } from "@/services/trackers/newTracker";
import { draftFields, regionalUnit, type TemplateSettings } from "@/services/trackers/templates";
import type { TemplateWords } from "@/services/trackers/templateWords";
import { toBase } from "@/services/trackers/units";
import { withStem } from "@/utils/ids";

const WORDS: Record<string, TemplateWords> = { en, es, de };

export interface StarterDraft extends NewTracker {
  key: StarterKey;
}

/** A starter in the user's language and units. */
export function draftFromStarter(key: StarterKey, settings: TemplateSettings): StarterDraft {
  const { language, region, newId } = settings;
  const { icon, color, kindIcons = {}, defaults = {}, goal, ...starter } = STARTERS[key];
  const words: TemplateWords = WORDS[language] ?? en;
  const stem = newId();
  const keyed = draftFields(starter.fields, {
    words,
    unitOf: (field) => regionalUnit(field, region),
    idOf: () => withStem(stem, newId()),
  });
  const inBase = (amount: RegionalAmount, unit: string | null = null) =>
    toBase(
      typeof amount === "number" ? amount : amount[region.system === "us" ? "us" : "metric"],
      unit,
    );
  const looks = Object.entries(kindIcons).map(([kind, name]) => [kind, { icon: name }]);
  // With a key, a field would be taken for a template's. A treatment needs one, to count as a dose.
  const fields = keyed.map((field): FieldDraft => {
    const usual = defaults[field.key ?? ""];
    return {
      ...field,
      key: field.key === "treatment" ? "medicine" : null,
      optionLooks: field.key === KIND_FIELD_KEY ? Object.fromEntries(looks) : null,
      defaultValue: usual === undefined ? null : inBase(usual, field.unit),
    };
  });
  const measured = goal?.field ? fieldByKey(keyed, goal.field) : undefined;
  const name = words.names[key] ?? key;
  return {
    key,
    draft: { name, icon, color, templateKey: "none", dayStartHour: 0, homeFigure: null, fields },
    goals: goal
      ? [
          {
            type: goal.type,
            per: goal.per,
            kind: null,
            fieldIds: measured ? [measured.id] : [],
            amount: inBase(goal.amount, measured?.unit),
          },
        ]
      : [],
  };
}
