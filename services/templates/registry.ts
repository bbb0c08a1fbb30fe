// The one place that lists the templates. Code outside this folder reaches them only through it.
import { KIND_FIELD_KEY, type OptionLook, type TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { baby } from "@/services/templates/baby";
import { car } from "@/services/templates/car";
import type { TemplateField } from "@/services/templates/fields";
import firstRelease from "@/services/templates/firstRelease.json";
import { me } from "@/services/templates/me";
import type { Template, WarnedEntry, Warning } from "@/services/templates/template";
import type { TrackerDraft } from "@/services/trackers/draft";
import { kindFieldOf } from "@/services/trackers/fields";

/** In the Template Picker's order. A key is stored in its trackers, so it never changes. */
export const TEMPLATES = { baby, car, me } satisfies Record<string, Template>;

export type TemplateKey = keyof typeof TEMPLATES;
export const TEMPLATE_KEYS = Object.keys(TEMPLATES) as TemplateKey[];

/** False for `none`, and for a template from a later release. */
const isTemplateKey = (key: string): key is TemplateKey => Object.hasOwn(TEMPLATES, key);

/** A template's rules tell entries apart by Type. Without that field, the tracker is like any other. */
export const templateOf = ({
  templateKey,
  fields,
}: Pick<TrackerDraft, "templateKey" | "fields">): Template | undefined =>
  isTemplateKey(templateKey) && kindFieldOf(fields)?.key === KIND_FIELD_KEY
    ? TEMPLATES[templateKey]
    : undefined;

/** A template's fields as the first release made them, to tell a user's changes from the template's. */
export const firstReleaseFields = (key: string): TemplateField[] | undefined =>
  (firstRelease as Record<string, TemplateField[]>)[key];

const OPTION_ICONS = new Map(
  Object.values(TEMPLATES).flatMap(({ optionIcons = {} }) => Object.entries(optionIcons)),
);

const OPTION_COLORS = new Map(
  Object.values(TEMPLATES).flatMap(({ optionColors = {} }) => Object.entries(optionColors)),
);

/** An option value that two templates share looks the same in both. */
export const templateLook = (value: string): OptionLook => ({
  icon: OPTION_ICONS.get(value),
  color: OPTION_COLORS.get(value),
});

/** What the tracker's template finds odd in an entry that is about to be saved. */
export const entryWarnings = async (
  session: Session,
  tracker: TrackerWithFields,
  entry: WarnedEntry,
): Promise<Warning[]> => (await templateOf(tracker)?.warnings?.(session, tracker, entry)) ?? [];
