import { text } from "node:stream/consumers";
import { loadTracker, METRIC, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { FIELD_DEFAULTS } from "@/constants/model";
import { listEntries } from "@/db/entries";
import { listTrackers } from "@/db/trackers";
import { momentToIso } from "@/services/csv/cells/dates";
import { exportTracker } from "@/services/csv/export";
import { shownValue } from "@/services/csv/format";
import { previewImport } from "@/services/csv/preview";
import { proposePlan, proposeTarget } from "@/services/csv/propose";
import { runImport } from "@/services/csv/runImport";
import { openSheet } from "@/services/csv/sheet";
import { createTracker } from "@/services/trackers/trackers";

export const US = { system: "us", currency: "$" };

export const sheetOf = (content, name = "log.csv") =>
  openSheet({ name, bytes: typeof content === "string" ? Buffer.from(content) : content });

export const planFor = (ctx, sheet, target = "none", region = METRIC) =>
  proposePlan(sheet, target, { language: "en", region, newId: ctx.newId });

export async function customTracker(ctx, ...fields) {
  const drafts = fields.map((field) => ({ ...FIELD_DEFAULTS, id: ctx.newId(), ...field }));
  const look = {
    name: "Log",
    icon: "star",
    color: "#336699",
    templateKey: "none",
    dayStartHour: 0,
  };
  return loadTracker(ctx, await createTracker(ctx, { ...look, fields: drafts }));
}

export async function withTemplate(key, region = METRIC) {
  const ctx = await testContext();
  return { ctx, tracker: await templateTracker(ctx, key, region) };
}

/** Oldest first, with values by label as they are shown. */
export async function shownEntries(ctx, trackerId) {
  const tracker = trackerId && (await loadTracker(ctx, trackerId));
  const entries = tracker ? await ctx.db.read((session) => listEntries(session, tracker)) : [];
  return entries.reverse().map((entry) => ({
    at: momentToIso(entry),
    values: Object.fromEntries(
      tracker.fields
        .filter(({ id }) => id in entry.values)
        .map((field) => [field.label, shownValue(field, entry.values[field.id])]),
    ),
    note: entry.note,
    skipped: entry.skipped,
  }));
}

export async function exported(ctx, trackerId, days) {
  const { name, parts } = exportTracker(ctx, await loadTracker(ctx, trackerId), days);
  return { name, text: await text(parts) };
}

/** Imports with the proposed mapping. While a question is open, it only reports the questions. */
export async function importText(content, options = {}) {
  const { into, name, region, answers = {}, adjust = (plan) => plan } = options;
  const ctx = options.ctx ?? (await testContext());
  const sheet = await sheetOf(content, name);
  const chosen = into === "proposed" ? proposeTarget(sheet, await ctx.db.read(listTrackers)) : into;
  const target = into?.id ? await loadTracker(ctx, into.id) : chosen;
  const plan = adjust({ ...planFor(ctx, sheet, target, region), answers });
  const preview = await previewImport(plan, ctx.now());
  const { questions, isReady } = preview;
  const open = questions.filter(({ answer }) => answer === undefined);
  if (!isReady) return { open, questions };
  const result = await runImport(ctx, plan);
  const entries = await shownEntries(ctx, result.trackerId);
  const column = (label) => entries.map(({ values }) => values[label]);
  const reasons = result.skipped.map(({ row, reason }) => [row, reason.code ?? reason]);
  const values = entries.map((entry) => entry.values);
  return { ...result, ctx, preview, values, open, questions, entries, column, reasons };
}
