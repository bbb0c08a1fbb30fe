// Other devices may change a tracker while its Builder is open, so only the user's changes are saved.
import { dequal } from "dequal";
import type { ShowWhen } from "@/constants/model";
import type { FieldDraft, TrackerDraft } from "@/services/trackers/draft";
import { isTemplateWord } from "@/services/trackers/templateWords";
import { foldText } from "@/utils/text";

type Rebase<T> = (opened: T, edited: T, stored: T) => T;

const whole = <T>(opened: T, edited: T, stored: T): T => (dequal(opened, edited) ? stored : edited);

function byKey<T extends object>(opened: T, edited: T, stored: T): T {
  const changed = Object.entries(edited).filter(
    ([key, value]) => !dequal(value, opened[key as keyof T]),
  );
  return { ...stored, ...Object.fromEntries(changed) };
}

/** Both sides' additions and removals count. The order is the user's, if they changed it. */
const byItem: Rebase<string[]> = (opened, edited, stored) => {
  if (dequal(opened, stored)) return edited;
  const left = opened.filter((item) => edited.includes(item));
  const isReordered = left.some((item, index) => item !== edited[index]);
  const all = new Set(isReordered ? [...edited, ...stored] : [...stored, ...edited]);
  return [...all].filter(
    (item) => !opened.includes(item) || (edited.includes(item) && stored.includes(item)),
  );
};

const rebaseTie: Rebase<ShowWhen | null> = (opened, edited, stored) =>
  opened && edited?.fieldId === opened.fieldId && stored?.fieldId === opened.fieldId
    ? {
        fieldId: opened.fieldId,
        options: byItem(opened.options, edited.options, stored.options),
        optionalFor: byItem(opened.optionalFor, edited.optionalFor, stored.optionalFor),
      }
    : whole(opened, edited, stored);

/** One side's minimum may be above the other's maximum, so a scale is taken whole from one side. */
const scaleOf = ({ min, max, faces }: FieldDraft) => ({ min, max, faces });

const rebaseField: Rebase<FieldDraft> = (opened, edited, stored) => ({
  ...byKey(opened, edited, stored),
  ...whole(scaleOf(opened), scaleOf(edited), scaleOf(stored)),
  options: byItem(opened.options, edited.options, stored.options),
  optionLabels: byKey(opened.optionLabels, edited.optionLabels, stored.optionLabels),
  optionLooks:
    edited.optionLooks && stored.optionLooks
      ? byKey(opened.optionLooks ?? {}, edited.optionLooks, stored.optionLooks)
      : whole(opened.optionLooks, edited.optionLooks, stored.optionLooks),
  showWhen: rebaseTie(opened.showWhen, edited.showWhen, stored.showWhen),
});

export const rebaseFields: Rebase<FieldDraft[]> = (opened, edited, stored) => {
  const idsOf = (fields: FieldDraft[]) => fields.map(({ id }) => id);
  const fields = byItem(idsOf(opened), idsOf(edited), idsOf(stored)).flatMap((id) => {
    const [was, mine, theirs] = [opened, edited, stored].map((fields) =>
      fields.find((field) => field.id === id),
    );
    return was && mine && theirs ? rebaseField(was, mine, theirs) : (mine ?? theirs ?? []);
  });
  // A template's field may be shown in another language than it is stored in. If the user has
  // given its stored label to another field, it takes the label that they saw.
  const hasDuplicateLabel = ({ id, label }: FieldDraft) =>
    edited.some((other) => other.id !== id && foldText(other.label) === foldText(label));
  return fields.map((field) => {
    const seen =
      isTemplateWord("fields", field.key, field.label) && edited.find(({ id }) => id === field.id);
    return seen && hasDuplicateLabel(field) ? { ...field, label: seen.label } : field;
  });
};

/** The tracker as it is `stored` now, with the changes that made `edited` out of `opened`. */
export const rebaseDraft: Rebase<TrackerDraft> = (opened, edited, stored) => ({
  ...byKey(opened, edited, stored),
  fields: rebaseFields(opened.fields, edited.fields, stored.fields),
});
