// Values that several car apps write alike.
import { readBoolean } from "@/services/csv/cells/words";
import type { Cells } from "@/services/templates/importHints";
import { firstMatch, noteCell } from "@/services/templates/layoutCells";

const WORK = {
  oilChange: /\boil\b(?! filter)|öl(?!filter)|aceite/i,
  tires: /\bt[iy]res?\b|reifen|neum[aá]tico|llanta/i,
  brakes: /brake|brems|freno/i,
  inspection: /inspe[ck]|supervisory|\bmot\b|tüv|\bitv\b|hauptuntersuchung/i,
  battery: /batter|bater[ií]a/i,
  filters: /filt(er|ro)/i,
  repair: /repair|reparat|reparaci/i,
};
const SERVICE = /servic|maintenance|wartung|mantenimiento/i;
const CATEGORIES = {
  insurance: /insurance|versicherung|seguro/i,
  parking: /park|aparcamiento|estacionamiento/i,
  tax: /\btax|registration|steuer|zulassung|impuesto/i,
  tolls: /toll|maut|peaje/i,
  wash: /wash|wäsche|lavado/i,
};

/** A service, with the kinds of work that its text names. The text itself goes into the note. */
export const serviceCells = (text: string, notes: string): Cells => ({
  type: "service",
  work: Object.entries(WORK)
    .flatMap(([work, pattern]) => (pattern.test(text) ? work : []))
    .join(";"),
  note: noteCell(text, notes),
});

/** A service or an expense, by the name of the app's category. One that is unknown goes into the note. */
export function costCells(name: string, title: string, notes: string): Cells {
  const category = firstMatch(CATEGORIES, name);
  if (category) return { type: "expense", category, note: noteCell(title, notes) };
  if (firstMatch(WORK, name)) return serviceCells(noteCell(name, title), notes);
  if (SERVICE.test(name)) return serviceCells(title, notes);
  return { type: "expense", category: "other", note: noteCell(name, title, notes) };
}

export const chargeCells = (quantity: string): Cells => ({ type: "charge", energy: quantity });

/** From a column that marks the full fills. A word that is neither yes nor no is kept, and skips its row. */
export function partialCell(full: string): string {
  const isFull = readBoolean(full) ?? (/^(sim|oui|tak|да)$/i.test(full) || undefined);
  if (isFull !== undefined) return String(!isFull);
  return /^(não|non|nie|нет)$/i.test(full) ? "true" : full;
}
