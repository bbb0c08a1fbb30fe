import type { Field, TrackerWithFields, Values } from "@/constants/model";
import type { Session } from "@/db/database";
import { recentValues } from "@/db/entries";
import { templateOf } from "@/services/templates/registry";
import {
  isEmptyValue,
  isRequired,
  kindFieldOf,
  liveFields,
  ratingSteps,
  shownFields,
} from "@/services/trackers/fields";

/** One button: the values that it fills in. */
export interface QuickAdd {
  id: string;
  values: Values;
  /** The field and value that name it; none for a tracker's one plain button. */
  choice: { field: Field; value: string | number } | null;
}

/** How far back "most used" looks. */
const RECENT_ENTRIES = 150;
/** A template's default buttons get a starting score and extra weight, so only an unused one is dropped. */
const HEAD_START = 2.5;
const FIRST_WEIGHT = 4;
/** With More, these fill two rows of three. A rating's steps take a row of their own. */
const SLOTS = 5;
const SLOTS_PER_RATING = 3;

const missingFields = (fields: readonly Field[], values: Values) =>
  shownFields(fields, values).filter(
    (field) => isEmptyValue(values[field.id]) && isRequired(fields, field, values),
  );

const choicesOf = (field: Field): (string | number)[] => {
  if (field.type === "select") return field.options;
  return field.type === "rating" ? ratingSteps(field) : [];
};

const buttonsFor = (field: Field, base: Values = {}): QuickAdd[] =>
  choicesOf(field).map((value) => {
    const values = { ...base, [field.id]: value };
    return { id: JSON.stringify(values), values, choice: { field, value } };
  });

/** Every button, in the tracker's own order. A kind that needs only one more choice gets a button for each. */
export function quickAddsOf(fields: readonly Field[]): QuickAdd[] {
  const kindField = kindFieldOf(fields);
  const roots = liveFields(fields).filter((field) => !field.showWhen);
  if (!kindField) {
    const rating = roots.find((field) => field.type === "rating");
    return rating ? buttonsFor(rating) : [{ id: "{}", values: {}, choice: null }];
  }
  const kinds = buttonsFor(kindField).flatMap((kind) => {
    const [needed, ...others] = missingFields(fields, kind.values);
    const isOwn = needed?.showWhen?.options.length === 1 && others.length === 0;
    const choices = isOwn ? buttonsFor(needed, kind.values) : [];
    return choices.length > 0 ? choices : [kind];
  });
  const otherSelects = roots.filter((field) => field.type === "select" && field !== kindField);
  return [...kinds, ...otherSelects.flatMap((field) => buttonsFor(field))];
}

/** What a tap does with these values. */
export function planOf(fields: readonly Field[], values: Values): "save" | "timer" | "editor" {
  const shown = shownFields(fields, values);
  const empty = shown.filter((field) => isEmptyValue(values[field.id]));
  const durations = shown.filter((field) => field.type === "duration");
  const isTimed = durations.some((field) => field.showWhen || field.required || field === shown[0]);
  if (isTimed && durations.every((field) => empty.includes(field))) return "timer";
  if (missingFields(fields, values).length > 0) return "editor";
  // An entry that would say nothing, such as Growth with no measurement, needs the editor too.
  const tied = shown.filter((field) => field.showWhen);
  const telling = tied.length > 0 ? tied : shown;
  return telling.length > 0 && telling.every((field) => empty.includes(field)) ? "editor" : "save";
}

const matches = (button: QuickAdd, values: Values) =>
  Object.entries(button.values).every(([id, value]) => values[id] === value);

function firstButtons(tracker: TrackerWithFields, all: QuickAdd[]): QuickAdd[] {
  const { fields } = tracker;
  const presets = templateOf(tracker)?.firstQuickAdds ?? [];
  const keyOf = (id: string) => fields.find((field) => field.id === id)?.key ?? id;
  const first = all.filter(({ values }) =>
    presets.some((preset) =>
      Object.entries(values).every(([id, value]) => preset[keyOf(id)] === value),
    ),
  );
  return first.length > 0 ? first : all;
}

/** The ids of the buttons that a card carries. A rating's steps come together or not at all. */
export function mostUsed(tracker: TrackerWithFields, recent: Values[]): string[] {
  const all = quickAddsOf(tracker.fields);
  const first = firstButtons(tracker, all);
  const groups = new Map<string, { ids: string[]; score: number }>();
  for (const button of all) {
    const key = button.choice?.field.type === "rating" ? button.choice.field.id : button.id;
    const group = groups.get(key) ?? { ids: [], score: first.includes(button) ? HEAD_START : 0 };
    group.ids.push(button.id);
    const uses = recent.filter((values) => matches(button, values)).length;
    group.score += first.includes(button) ? uses * FIRST_WEIGHT : uses;
    groups.set(key, group);
  }

  const chosen: string[] = [];
  let free = SLOTS;
  // A rating goes first, or single buttons would leave no room for its row.
  const isRating = ({ ids }: { ids: string[] }) => Number(ids.length > 1);
  const ranked = [...groups.values()].sort(
    (a, b) => isRating(b) - isRating(a) || b.score - a.score,
  );
  for (const { ids, score } of ranked) {
    const slots = ids.length > 1 ? SLOTS_PER_RATING : 1;
    if (score === 0 || slots > free) continue;
    chosen.push(...ids);
    free -= slots;
  }
  return chosen;
}

export const loadMostUsed = async (session: Session, tracker: TrackerWithFields) =>
  mostUsed(tracker, await recentValues(session, tracker, { limit: RECENT_ENTRIES }));
