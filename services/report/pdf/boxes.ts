// A report is a list of boxes, each measured before it is drawn. A box is never split between pages.
import type { Pen, TextStyle } from "@/services/report/pdf/pen";
import { sum } from "@/utils/numbers";

export interface Box {
  height: number;
  draw(pen: Pen, x: number, y: number): void;
}

interface Cell {
  width: number;
  /** From top to bottom. */
  boxes: Box[];
}

export type Align = "left" | "center" | "right";

const LINE_HEIGHT = 1.32;
/** The share of the spare width that goes to the left of the text. */
export const ALIGNMENT = { left: 0, center: 0.5, right: 1 };

export const gap = (height: number): Box => ({ height, draw() {} });

export const rule = (width: number, color: string, height = 0.5): Box => ({
  height,
  draw: (pen, x, y) => pen.block({ x, y, width, height }, color),
});

/** A box for each line, so that a long text can run over several pages. None for no text. */
export function textLines(
  text: string,
  style: TextStyle,
  width: number,
  align: Align = "left",
): Box[] {
  if (text === "") return [];
  const { face, size } = style;
  return face.wrap(text, width / size).map((line) => ({
    height: size * LINE_HEIGHT,
    draw(pen, x, y) {
      const indent = (width - line.width * size) * ALIGNMENT[align];
      pen.text(line, { x: x + indent, y: y + size }, style);
    },
  }));
}

/** Room enough for the text not to wrap. */
export const textWidth = (text: string, { face, size }: TextStyle): number =>
  Math.ceil(size * Math.max(...face.wrap(text, Infinity).map(({ width }) => width)) + 0.1);

export const stack = (boxes: Box[]): Box => ({
  height: sum(boxes.map(({ height }) => height)),
  draw(pen, x, y) {
    let top = y;
    for (const box of boxes) {
      box.draw(pen, x, top);
      top += box.height;
    }
  },
});

export function sideBySide(cells: Cell[], between: number): Box {
  const stacks = cells.map(({ width, boxes }) => ({ width, box: stack(boxes) }));
  return {
    height: Math.max(0, ...stacks.map(({ box }) => box.height)),
    draw(pen, x, y) {
      let left = x;
      for (const { width, box } of stacks) {
        box.draw(pen, left, y);
        left += width + between;
      }
    },
  };
}

const MOST_LINES_TOGETHER = 12;

/** Cells of text as one box or, if they are very tall, as a box for each line. */
export function textRow(cells: Cell[], between: number): Box[] {
  const lines = Math.max(...cells.map(({ boxes }) => boxes.length));
  if (lines <= MOST_LINES_TOGETHER) return [sideBySide(cells, between)];
  return Array.from({ length: lines }, (_, at) =>
    sideBySide(
      cells.map(({ width, boxes }) => ({ width, boxes: boxes.slice(at, at + 1) })),
      between,
    ),
  );
}

/** As many cells to a row as fit, like words on a line. */
export function wrapCells(cells: Cell[], width: number, between: number): Box[] {
  const rows: Cell[][] = [];
  let used = Infinity;
  for (const cell of cells) {
    if (used + cell.width > width) {
      rows.push([]);
      used = 0;
    }
    rows.at(-1)?.push(cell);
    used += cell.width + between;
  }
  return rows.flatMap((row) => textRow(row, between));
}

/** Keeps a heading on the same page as the first box under it. */
export const headed = (heading: Box[], body: Box[]): Box[] => [
  stack([...heading, ...body.slice(0, 1)]),
  ...body.slice(1),
];
