import type { Table, TableRow } from "@/services/report/model";
import {
  type Box,
  gap,
  headed,
  rule,
  stack,
  textLines,
  textRow,
} from "@/services/report/pdf/boxes";
import type { TextStyle } from "@/services/report/pdf/pen";
import type { PrintTheme } from "@/services/report/pdf/theme";
import { sum } from "@/utils/numbers";

const BETWEEN = 8;

/** A table's head, and a function that lays out one row. */
export function tableLayout(theme: PrintTheme, { columns, noteColumn = 0 }: Table, width: number) {
  const room = width - BETWEEN * (columns.length - 1);
  const whole = sum(columns.map(({ weight }) => weight));
  const widths = columns.map(({ weight }) => (room * weight) / whole);
  const noteIndent = sum(widths.slice(0, noteColumn)) + BETWEEN * noteColumn;

  const lineUp = (texts: string[], style: TextStyle) =>
    textRow(
      widths.map((cellWidth, at) => ({
        width: cellWidth,
        boxes: textLines(
          texts[at] ?? "",
          style,
          cellWidth,
          columns[at]?.isAmount ? "right" : "left",
        ),
      })),
      BETWEEN,
    );
  const noteLines = (note: string) =>
    textLines(note, theme.muted, width - noteIndent).map(
      ({ height, draw }): Box => ({ height, draw: (pen, x, y) => draw(pen, x + noteIndent, y) }),
    );

  return {
    head: stack([
      ...lineUp(
        columns.map(({ label }) => label),
        theme.caption,
      ),
      gap(2),
    ]),
    rowBoxes({ cells, note = "", isStrong, continues }: TableRow): Box[] {
      const lines = [...lineUp(cells, isStrong ? theme.strong : theme.body), ...noteLines(note)];
      const padded = [...lines.slice(0, -1), stack([...lines.slice(-1), gap(2)])];
      return continues ? padded : headed([rule(width, theme.hairline), gap(2)], padded);
    },
  };
}
