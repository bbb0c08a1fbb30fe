// Recognizes another app's export, and rewrites its rows so that each field has a column.
import { isUnitName, readDigits } from "@/services/csv/cells/amounts";
import { isPlaceholder, keyOf } from "@/services/csv/cells/words";
import { BRACKETED, splitHeader } from "@/services/csv/headers";
import type { Row } from "@/services/csv/problems";
import { rowsOf, type Table } from "@/services/csv/table";
import type { ColumnName, Layout, LayoutRow } from "@/services/templates/importHints";
import { TEMPLATE_KEYS, TEMPLATES, type TemplateKey } from "@/services/templates/registry";

export interface KnownLayout {
  templateKey: TemplateKey;
  layout: Layout;
  /** The roles and field keys of the columns that follow the file's own. */
  added: string[];
}

/** By subject, what a file says about the tracker itself. */
export type FileDetails = Map<string, Record<string, string | number>>;

const ADDED_ROLES = ["occurredAt", "subject", "note"];

/** The columns that have one of the names in `a|b`, in that order. */
export const columnsNamed = (headers: string[], names: string): number[] =>
  names.split("|").flatMap((name) =>
    headers.flatMap((header, index) => {
      const spellings = [header, BRACKETED.exec(header)?.[1] ?? header];
      return spellings.map(keyOf).includes(keyOf(name)) ? index : [];
    }),
  );

export function findLayout({ headers, sections, isOwnFormat }: Table): KnownLayout | undefined {
  const fits = (layout: Layout) =>
    layout.headers.every((names) => columnsNamed(headers, names).length > 0) &&
    (!layout.section || columnsNamed([...(sections?.keys() ?? [])], layout.section).length > 0);
  for (const templateKey of isOwnFormat ? [] : TEMPLATE_KEYS) {
    const { importHints, fields } = TEMPLATES[templateKey];
    const layout = importHints?.().layouts?.find(fits);
    const added = [...ADDED_ROLES, ...fields.map(({ key }) => key)];
    if (layout) return { templateKey, layout, added };
  }
}

/** Returns the view of a row that a layout reads. Taking a cell empties it in `unused`. */
function rowViewer({ headers, sections }: Table) {
  const named = new Map<string, number[]>();
  const units = headers.map((header) => splitHeader(header).unit);
  return (cells: string[], unused: string[]): LayoutRow => {
    const section = (sections && cells[0]) ?? "";
    if (sections) unused[0] = "";
    function indexOf(name: ColumnName): number {
      if (typeof name === "number") return sections ? (sections.get(section)?.[name] ?? -1) : name;
      const found = named.get(name) ?? columnsNamed(headers, name);
      named.set(name, found);
      return found.find((index) => cells[index]) ?? found[0] ?? -1;
    }
    function peek(name: ColumnName) {
      const cell = cells[indexOf(name)] ?? "";
      return isPlaceholder(cell) ? "" : cell;
    }
    function take(name: ColumnName) {
      const cell = peek(name);
      if (cell) unused[indexOf(name)] = "";
      return cell;
    }
    function code(name: ColumnName) {
      const cell = take(name);
      return String((cell && readDigits(cell, cell.includes(",") ? "," : ".")) ?? cell);
    }
    function amount(name: ColumnName, unit?: string) {
      const cell = take(name);
      if (!cell || readDigits(cell, ".") === 0) return "";
      const stated = /\d$/.test(cell) && (unit || units[indexOf(name)]);
      return stated && isUnitName(stated) ? `${cell} ${stated}` : cell;
    }
    return { section, peek, take, code, amount, header: (name) => headers[indexOf(name)] ?? "" };
  };
}

/** One row for each entry: the cells that the layout did not use, then the `added` ones. */
export function* rewrittenRows(
  table: Table,
  { layout, added }: KnownLayout,
  details?: FileDetails,
): Generator<Row> {
  const rewrite = layout.rewriter();
  const view = rowViewer(table);
  const width = table.headers.length;
  for (const { number, cells: original } of rowsOf(table)) {
    if (original.slice(width).some(Boolean)) {
      yield { number, cells: [], skip: "extraCells" };
      continue;
    }
    const unused = table.headers.map((_, index) => original[index] ?? "");
    for (const result of [rewrite(view(original, unused))].flat()) {
      if (result === "notAnEntry") yield { number, cells: [], skip: result };
      else if (typeof result.details === "object")
        details?.set(result.subject ?? "", result.details);
      else {
        const cells = result as Record<string, string | undefined>;
        yield { number, original, cells: unused.concat(added.map((key) => cells[key] ?? "")) };
        // A row that makes two entries leaves its other cells with the first.
        unused.fill("");
      }
    }
  }
}
