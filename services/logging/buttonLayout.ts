// Which buttons a tracker shows, and in what order. Only the user changes the layout, and it is not
// synced.

import type { Field, TrackerWithFields, Values } from "@/constants/model";
import type { Session, Transaction } from "@/db/database";
import { defineSetting } from "@/db/settings";
import { findTrackerRow } from "@/db/trackers";
import type { Context } from "@/services/context";
import { buttonId, planOf, type QuickAdd, quickAddsOf } from "@/services/logging/quickAdd";
import { entryProblems } from "@/services/logging/validate";
import { templateOf } from "@/services/templates/registry";
import { withDefaults } from "@/services/trackers/defaults";
import { hasOptions, shownFields } from "@/services/trackers/fields";

export type Place = "pinned" | "more" | "hidden";

export interface ButtonLayout {
  /** The values of the buttons that were made from entries. */
  saved: Values[];
  /** Group ids. Those that are not listed follow. */
  order: string[];
  /** By group id. One that is not listed is where it starts out. */
  places: Record<string, Place>;
}

/** One button, or a rating's steps, which are pinned and moved together. */
export interface ButtonGroup {
  id: string;
  buttons: QuickAdd[];
  place: Place;
  rating?: Field;
  isSaved: boolean;
}

export const NO_LAYOUT: ButtonLayout = { saved: [], order: [], places: {} };
/** Together with the More button, this many fill two rows of three. */
const PINNED_AT_FIRST = 5;

const layouts = defineSetting<Record<string, ButtonLayout>>("buttons");

export const readLayout = async (session: Session, trackerId: string): Promise<ButtonLayout> =>
  (await layouts.get(session))?.[trackerId] ?? NO_LAYOUT;

/** Whether the fields still ask for each of these values. */
function isOffered(fields: readonly Field[], values: Values): boolean {
  const shown = shownFields(fields, values);
  return Object.entries(values).every(([id, value]) => {
    const field = shown.find((one) => one.id === id);
    if (!field) return false;
    return !hasOptions(field) || [value].flat().every((one) => field.options.includes(String(one)));
  });
}

/** The buttons that start out pinned, in their order. */
function firstButtons(tracker: TrackerWithFields, all: QuickAdd[]): QuickAdd[] {
  const template = templateOf(tracker);
  const presets = template?.firstQuickAddsFor?.(tracker) ?? template?.firstQuickAdds ?? [];
  const keyOf = (id: string) => tracker.fields.find((field) => field.id === id)?.key ?? id;
  const first = presets.flatMap((preset) =>
    all.filter(({ values }) =>
      Object.entries(values).every(([id, value]) => preset[keyOf(id)] === value),
    ),
  );
  return first.length > 0 ? first : all.slice(0, PINNED_AT_FIRST);
}

/** Every button of a tracker, hidden ones too, in the user's order. */
export function buttonGroups(tracker: TrackerWithFields, layout: ButtonLayout): ButtonGroup[] {
  const all = quickAddsOf(tracker.fields);
  const first = firstButtons(tracker, all);
  const groups = new Map<string, ButtonGroup>();
  for (const button of new Set([...first, ...all])) {
    const rating = button.choice?.field.type === "rating" ? button.choice.field : undefined;
    const id = rating?.id ?? button.id;
    const place = layout.places[id] ?? (first.includes(button) ? "pinned" : "more");
    const group = groups.get(id) ?? { id, buttons: [], place, rating, isSaved: false };
    group.buttons.push(button);
    groups.set(id, group);
  }
  for (const values of layout.saved) {
    const id = buttonId(values);
    if (all.some((button) => button.id === id) || !isOffered(tracker.fields, values)) continue;
    const buttons = [{ id, values, choice: null }];
    groups.set(id, { id, buttons, place: layout.places[id] ?? "pinned", isSaved: true });
  }
  return [...new Set([...layout.order, ...groups.keys()])].flatMap((id) => groups.get(id) ?? []);
}

export const groupWith = (groups: readonly ButtonGroup[], values: Values) =>
  groups.find(({ buttons }) => buttons.some(({ id }) => id === buttonId(values)));

/** What a button made from an entry fills in: no date, and nothing that is not asked for any more. */
export function buttonValues(fields: readonly Field[], values: Values): Values {
  const kept = shownFields(fields, values).filter(({ type }) => type !== "datetime");
  return Object.fromEntries(
    Object.entries(values).filter(([id]) => kept.some((field) => field.id === id)),
  );
}

/** Whether the values make a complete, valid entry that is not empty. */
export const canBeButton = (fields: readonly Field[], values: Values): boolean =>
  Object.keys(values).length > 0 &&
  isOffered(fields, values) &&
  planOf(fields, values) === "save" &&
  entryProblems(fields, { values, occurredAt: 0, note: "" }, 0).length === 0;

/** A saved button logs exactly its values. The others add the fields' defaults. */
export const valuesToLog = (fields: readonly Field[], { choice, values }: QuickAdd): Values =>
  choice || Object.keys(values).length === 0 ? withDefaults(fields, values) : values;

export const changeLayout = (
  ctx: Context,
  trackerId: string,
  change: (layout: ButtonLayout) => ButtonLayout,
) =>
  ctx.db.write(async (tx) => {
    const all = await layouts.get(tx);
    await layouts.set(tx, { ...all, [trackerId]: change(all?.[trackerId] ?? NO_LAYOUT) });
  });

export const withPlace = (layout: ButtonLayout, id: string, place: Place): ButtonLayout => ({
  ...layout,
  places: { ...layout.places, [id]: place },
});

/** Pins a button with these values after the others, so that none of them moves. */
export const pinValues = (ctx: Context, tracker: TrackerWithFields, values: Values) =>
  changeLayout(ctx, tracker.id, (layout) => {
    const groups = buttonGroups(tracker, layout);
    const known = groupWith(groups, values);
    if (known?.place === "pinned") return layout;
    const id = known?.id ?? buttonId(values);
    return {
      ...withPlace(layout, id, "pinned"),
      saved: known ? layout.saved : [...layout.saved, values],
      order: [...groups.filter((group) => group !== known).map((group) => group.id), id],
    };
  });

/** A button's id contains its values, so the id is removed too. */
export const withoutButton = (
  { saved, order, places }: ButtonLayout,
  id: string,
): ButtonLayout => ({
  saved: saved.filter((values) => buttonId(values) !== id),
  order: order.filter((other) => other !== id),
  places: Object.fromEntries(Object.entries(places).filter(([other]) => other !== id)),
});

export async function forgetButtons(tx: Transaction, trackerId: string): Promise<void> {
  const { [trackerId]: own, ...others } = (await layouts.get(tx)) ?? {};
  if (own) await layouts.set(tx, others);
}

/** A saved button holds values, which must not outlast a tracker that was left or taken away. */
export async function forgetButtonsOfGoneTrackers(ctx: Context): Promise<void> {
  for (const id in await ctx.db.read(layouts.get)) {
    if (await ctx.db.read((session) => findTrackerRow(session, id))) continue;
    await ctx.db.write((tx) => forgetButtons(tx, id));
  }
}

/** Updates this device's saved buttons when a number field is replaced or its unit changes. */
export async function retargetButtons(
  tx: Transaction,
  trackerId: string,
  fromId: string,
  toId: string,
  convert: (value: number) => number,
): Promise<void> {
  const all = await layouts.get(tx);
  const layout = all?.[trackerId];
  if (!layout) return;
  const newIds = new Map<string, string>();
  const saved = layout.saved.map((values) => {
    const { [fromId]: value, ...rest } = values;
    if (typeof value !== "number") return values;
    const moved = { ...rest, [toId]: convert(value) };
    newIds.set(buttonId(values), buttonId(moved));
    return moved;
  });
  const renamed = (id: string) => newIds.get(id) ?? id;
  const places = Object.fromEntries(
    Object.entries(layout.places).map(([id, place]) => [renamed(id), place]),
  );
  await layouts.set(tx, {
    ...all,
    [trackerId]: { saved, order: layout.order.map(renamed), places },
  });
}
