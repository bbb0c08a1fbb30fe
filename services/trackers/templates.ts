import { FIELD_DEFAULTS, KIND_FIELD_KEY } from "@/constants/model";
import { REGIONAL_UNITS, type Region } from "@/constants/units";
import type { TemplateField } from "@/services/templates/fields";
import { TEMPLATES, type TemplateKey } from "@/services/templates/registry";
import type { FieldDraft, TrackerDraft } from "@/services/trackers/draft";
import { templateWords } from "@/services/trackers/templateWords";

export interface TemplateSettings {
  language: string;
  region: Region;
  newId(): string;
}

function unitOf({ measures, unit }: TemplateField, region: Region): string | null {
  if (!measures) return unit ?? null;
  return measures === "money" ? region.currency : REGIONAL_UNITS[measures][region.system];
}

/** A template in the user's language and units. From here on it is theirs, like any tracker. */
export function draftFromTemplate(
  templateKey: TemplateKey,
  { language, region, newId }: TemplateSettings,
): TrackerDraft {
  const { icon, color, fields } = TEMPLATES[templateKey];
  const words = templateWords(language);
  const kindFieldId = newId();

  const toDraft = (field: TemplateField): FieldDraft => {
    const { measures, kinds, optionalFor = [], options = [], ...settings } = field;
    return {
      ...FIELD_DEFAULTS,
      ...settings,
      id: field.key === KIND_FIELD_KEY ? kindFieldId : newId(),
      label: words.fields[field.key] ?? field.key,
      unit: unitOf(field, region),
      money: measures === "money" ? true : null,
      options,
      optionLabels: Object.fromEntries(
        options.map((value) => [value, words.options[value] ?? value]),
      ),
      showWhen: kinds ? { fieldId: kindFieldId, options: kinds, optionalFor } : null,
    };
  };
  const name = words.names[templateKey] ?? templateKey;
  return { name, icon, color, templateKey, dayStartHour: 0, fields: fields.map(toDraft) };
}
