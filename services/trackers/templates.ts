import { FIELD_DEFAULTS, type Field, KIND_FIELD_KEY } from "@/constants/model";
import { REGIONAL_UNITS, type Region } from "@/constants/units";
import type { TemplateField } from "@/services/templates/fields";
import { TEMPLATES, type TemplateKey } from "@/services/templates/registry";
import type { FieldDraft, TrackerDraft } from "@/services/trackers/draft";
import { type TemplateWords, templateWords } from "@/services/trackers/templateWords";
import { withStem } from "@/utils/ids";

export interface TemplateSettings {
  language: string;
  region: Region;
  newId(): string;
}

export function regionalUnit({ measures, unit }: TemplateField, region: Region): Field["unit"] {
  if (!measures) return unit ?? null;
  return measures === "money" ? region.currency : REGIONAL_UNITS[measures][region.system];
}

interface FieldSource {
  words: Omit<TemplateWords, "names">;
  unitOf(field: TemplateField): Field["unit"];
  idOf(key: string): string;
}

export function draftFields(fields: TemplateField[], source: FieldSource): FieldDraft[] {
  const { words, unitOf, idOf } = source;
  const kindFieldId = idOf(KIND_FIELD_KEY);
  return fields.map((field) => {
    const { measures, kinds, optionalFor = [], options = [], ...settings } = field;
    return {
      ...FIELD_DEFAULTS,
      ...settings,
      id: field.key === KIND_FIELD_KEY ? kindFieldId : idOf(field.key),
      label: words.fields[field.key] ?? field.key,
      unit: unitOf(field),
      money: measures === "money" ? true : null,
      options,
      optionLabels: Object.fromEntries(
        options.map((value) => [value, words.options[value] ?? value]),
      ),
      showWhen: kinds ? { fieldId: kindFieldId, options: kinds, optionalFor } : null,
    };
  });
}

/** A template in the user's language and units. From here on it is theirs, like any tracker. */
export function draftFromTemplate(
  templateKey: TemplateKey,
  { language, region, newId }: TemplateSettings,
): TrackerDraft {
  const { icon, color, fields } = TEMPLATES[templateKey];
  const words = templateWords(language);
  const stem = newId();
  return {
    name: words.names[templateKey] ?? templateKey,
    icon,
    color,
    templateKey,
    dayStartHour: 0,
    fields: draftFields(fields, {
      words,
      unitOf: (field) => regionalUnit(field, region),
      idOf: () => withStem(stem, newId()),
    }),
  };
}
