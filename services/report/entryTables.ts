// The two tables that list entries one by one: a template's history, and the list at the end.

import type { Entry, Field, TrackerWithFields } from "@/constants/model";
import { listPhotoRows } from "@/db/entries";
import type { Listing } from "@/db/report";
import type { Context } from "@/services/context";
import { present } from "@/services/insights/phrases";
import { storedNumber, withoutNoise } from "@/services/insights/series";
import { describeEntry, numberText, valueText } from "@/services/logging/describe";
import { entryPages } from "@/services/logging/entryPages";
import type {
  Gallery,
  ReportRequest,
  Table,
  TableRow,
  TemplateReport,
} from "@/services/report/model";
import type { ReportWords } from "@/services/report/words";
import { isMoney, kindFieldOf } from "@/services/trackers/fields";
import { sum } from "@/utils/numbers";
import { dayOf } from "@/utils/time";

export interface Source {
  ctx: Context;
  tracker: TrackerWithFields;
  request: ReportRequest;
  words: ReportWords;
  /** Awaited between small pieces of work. */
  pause(): Promise<void>;
}

async function readOldestFirst({ ctx, tracker, pause }: Source, listing: Listing) {
  const entries: Entry[] = [];
  for await (const page of entryPages(ctx, tracker, listing)) {
    entries.push(...page);
    await pause();
  }
  return entries;
}

/** Adds an entry's photos to a gallery, and returns the names by which its row refers to them. */
async function addPhotos(
  { ctx, words }: Source,
  entry: Entry,
  gallery: Gallery,
  noun: "receipt" | "photo",
) {
  if (entry.photoIds.length === 0) return [];
  const stored = await ctx.db.read((session) => listPhotoRows(session, entry.trackerId, entry.id));
  return entry.photoIds.map((id) => {
    const name = words.t(`pdf.${noun}`, { number: gallery.photos.length + 1 });
    gallery.photos.push({
      caption: words.word([name, words.format.dateTime(entry)]),
      localPath: stored.find((photo) => photo.id === id)?.localPath ?? null,
    });
    return name;
  });
}

const lines = (...parts: (string | false)[]) => parts.filter(Boolean).join("\n");

function totalRow({ words }: Source, fields: Field[], entries: Entry[]): TableRow | null {
  const totals = fields.map((field) => {
    const amounts = isMoney(field)
      ? present(entries.map((entry) => storedNumber(entry, field)))
      : [];
    return amounts.length > 1 ? numberText(words, field, Number(withoutNoise(sum(amounts)))) : "";
  });
  return totals.some(Boolean) ? { cells: [words.t("pdf.total"), ...totals], isStrong: true } : null;
}

export async function historyTable(
  source: Source,
  { title, columns }: NonNullable<TemplateReport["history"]>,
  listing: Listing,
  receipts: Gallery,
): Promise<Table> {
  const { tracker, request, words } = source;
  // Archived fields too: their values are still part of the history.
  const fields = present(columns.map((key) => tracker.fields.find((field) => field.key === key)));
  const others = tracker.fields.filter(
    (field) => !fields.includes(field) && field !== kindFieldOf(tracker.fields),
  );
  const entries = (await readOldestFirst(source, listing)).filter(({ skipped }) => !skipped);
  const rows: TableRow[] = [];
  for (const entry of entries) {
    const textOf = (field: Field) => {
      const value = entry.values[field.id];
      return value === undefined ? "" : valueText(words.entry, field, value);
    };
    const more = others.filter(textOf).map((field) => `${field.label}: ${textOf(field)}`);
    const photos = request.receipts ? await addPhotos(source, entry, receipts, "receipt") : [];
    rows.push({
      cells: [words.format.date(dayOf(entry)), ...fields.map(textOf)],
      note: lines(words.word([...more, ...photos]), request.notes && entry.note),
    });
    await source.pause();
  }
  return {
    title: words.t(`histories.${title}`),
    columns: [
      { label: words.t("pdf.date"), weight: 1 },
      ...fields.map(({ label, type }, at) => ({
        label,
        weight: type === "number" ? 1 : 2,
        isAmount: type === "number" && at === fields.length - 1,
      })),
    ],
    noteColumn: 1,
    rows: present([...rows, totalRow(source, fields, entries)]),
    note: rows.length === 0 ? words.t("pdf.noHistory") : undefined,
  };
}

/** Null if no entry is listed. The photos of `receiptKind` are left to the history. */
export async function entriesTable(
  source: Source,
  listing: Listing,
  gallery: Gallery,
  receiptKind?: string,
): Promise<Table | null> {
  const { tracker, request, words } = source;
  const { t, format } = words;
  const kindField = kindFieldOf(tracker.fields);
  const rows: TableRow[] = [];
  let lastDay: number | undefined;
  for (const entry of await readOldestFirst(source, listing)) {
    const { kind, details } = describeEntry(words.entry, tracker, entry.values);
    const isReceipt =
      receiptKind !== undefined && entry.values[kindField?.id ?? ""] === receiptKind;
    const photos =
      request.photos && !isReceipt ? await addPhotos(source, entry, gallery, "photo") : [];
    const skipped = entry.skipped ? words.entry.t("entry.skipped") : "";
    const day = dayOf(entry);
    rows.push({
      cells: [
        format.date(day),
        format.time(entry),
        ...(kindField ? [kind ?? ""] : []),
        words.word([skipped, ...details, ...photos]),
      ],
      note: request.notes ? entry.note : "",
      continues: day === lastDay,
    });
    lastDay = day;
    await source.pause();
  }
  if (rows.length === 0) return null;
  return {
    title: t(request.entries ? "pdf.entries" : "pdf.entriesWithExtras"),
    columns: [
      { label: t("pdf.date"), weight: 7 },
      { label: t("pdf.time"), weight: 5 },
      ...(kindField ? [{ label: kindField.label, weight: 9 }] : []),
      { label: t("pdf.entry"), weight: kindField ? 29 : 38 },
    ],
    noteColumn: 2,
    rows,
  };
}
