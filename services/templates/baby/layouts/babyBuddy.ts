// Baby Buddy exports one file for each kind, which is told by its columns.
import { secondsBetween } from "@/services/csv/cells/dates";
import { readBoolean } from "@/services/csv/cells/words";
import { diaperOf, takeColor, takeMilk } from "@/services/templates/baby/layouts/cells";
import type { Cells, Layout, LayoutRow } from "@/services/templates/importHints";
import { secondsCell } from "@/services/templates/layoutCells";

function elapsed(row: LayoutRow): number | undefined {
  const seconds = secondsBetween(row.peek("start"), row.peek("end"));
  if (seconds !== undefined) for (const column of ["end", "duration"]) row.take(column);
  return seconds;
}

function feeding(row: LayoutRow): Cells {
  const method = row.take("method").toLowerCase();
  if (/^solid/i.test(row.peek("type"))) return { type: row.take("type") };
  if (!method.includes("breast")) {
    // The cell is not taken, so that "fortified" shows as left out.
    const fortified = /^fortified breast/i.test(row.peek("type")) ? "breastMilk" : undefined;
    return { type: method, milk: takeMilk(row, "type") ?? fortified, amount: row.take("amount") };
  }
  takeMilk(row, "type");
  const seconds = elapsed(row) ?? 0;
  const side = /^(left|right)/.exec(method)?.[1];
  if (side) return { type: "breastfeed", [side]: secondsCell(seconds), lastSide: side };
  // The file has only the total for both breasts. Halves keep the nursing time right.
  const half = Math.floor(seconds / 2);
  return { type: "breastfeed", left: secondsCell(seconds - half), right: secondsCell(half) };
}

function diaper(row: LayoutRow): Cells {
  const [wet = "", solid = ""] = ["wet", "solid"].map((column) => row.take(column));
  const [isWet, isDirty] = [wet, solid].map((cell) => readBoolean(cell || "no"));
  const isRead = isWet !== undefined && isDirty !== undefined;
  const contents = isRead ? diaperOf(isWet, isDirty) : `wet ${wet}, solid ${solid}`;
  return { type: "diaper", diaper: contents, diaperColor: takeColor(row, "color") };
}

const timed = (row: LayoutRow, type: string): Cells => ({
  type,
  duration: secondsCell(elapsed(row)),
});

const file = (headers: string[], read: (row: LayoutRow) => Cells): Layout => ({
  app: "Baby Buddy",
  headers: ["child_id", ...headers],
  columns: {
    occurredAt: "start|time|date",
    subject: "child_first_name|child_id",
    note: "notes|milestone",
  },
  rewriter: () => read,
});

export const babyBuddy: Layout[] = [
  file(["start", "method"], feeding),
  file(["time", "wet", "solid"], diaper),
  file(["start", "nap"], (row) => timed(row, "sleep")),
  file(["start", "milestone"], (row) => timed(row, "tummyTime")),
  file(["start", "amount"], (row) => ({ ...timed(row, "pump"), amount: row.take("amount") })),
  file(["time", "temperature"], (row) => ({
    type: "temperature",
    temperature: row.take("temperature"),
  })),
  file(["date", "weight"], (row) => ({ type: "growth", weight: row.take("weight") })),
  file(["date", "height"], (row) => ({ type: "growth", length: row.take("height") })),
  file(["date", "head_circumference"], (row) => ({
    type: "growth",
    head: row.take("head_circumference"),
  })),
];
