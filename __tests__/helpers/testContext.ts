import { findTracker } from "@/db/trackers";
import { openNodeContext } from "@/scripts/nodeContext";
import { saveEntry } from "@/services/logging/entries";
import { firstReleaseFields } from "@/services/templates/registry";
import { fieldByKey } from "@/services/trackers/fields";
import { draftFields, draftFromTemplate, regionalUnit } from "@/services/trackers/templates";
import { templateWords } from "@/services/trackers/templateWords";
import { createTracker } from "@/services/trackers/trackers";
import { toBase } from "@/services/trackers/units";

export const METRIC = { system: "metric", currency: "€" };

/** A clock that moves only when told. */
export function testClock(start = "2025-03-10T12:00:00+01:00") {
  let time = Date.parse(start);
  return {
    now: () => time,
    set: (iso) => {
      time = Date.parse(iso);
    },
    advance: (ms) => {
      time += ms;
    },
  };
}

/** A device on real SQLite with the real migrations. Its clock is `ctx.clock`. */
export async function testContext({ clock = testClock(), ...facilities } = {}) {
  return { ...(await openNodeContext({ now: clock.now, ...facilities })), clock };
}

export const loadTracker = (ctx, id) => ctx.db.read((session) => findTracker(session, id));

export async function templateTracker(ctx, key, region = METRIC) {
  const draft = draftFromTemplate(key, { language: "en", region, newId: ctx.newId });
  return loadTracker(ctx, await createTracker(ctx, draft));
}

export async function firstReleaseTracker(ctx, key, language = "en", region = METRIC) {
  const fields = draftFields(firstReleaseFields(key), {
    words: templateWords(language),
    unitOf: (one) => regionalUnit(one, region),
    idOf: ctx.newId,
  });
  const draft = draftFromTemplate(key, { language, region, newId: ctx.newId });
  return loadTracker(ctx, await createTracker(ctx, { ...draft, fields }));
}

/** Values by field key, with numbers in the field's shown unit. */
export const valuesOf = (tracker, byKey) =>
  Object.fromEntries(
    Object.entries(byKey).map(([key, value]) => {
      const field = fieldByKey(tracker.fields, key);
      return [field.id, typeof value === "number" ? toBase(value, field.unit) : value];
    }),
  );

/** Logs at an ISO time, or now. */
export const log = (ctx, tracker, byKey, at, rest = {}) =>
  saveEntry(ctx, tracker.id, {
    values: valuesOf(tracker, byKey),
    occurredAt: at && Date.parse(at),
    ...rest,
  });
