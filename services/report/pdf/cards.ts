// An Insights card, on paper.
import type { Chart, Figure, Section, Shares } from "@/services/insights/model";
import {
  type Box,
  gap,
  headed,
  rule,
  sideBySide,
  stack,
  textLines,
  textRow,
  textWidth,
  wrapCells,
} from "@/services/report/pdf/boxes";
import { type DrawingTools, plotBoxes, rhythmBoxes } from "@/services/report/pdf/charts";

const BETWEEN = 6;

/** A longer label or note wraps. */
const WIDEST_CAPTION = 75;

/** Labelled values, side by side as far as they fit. */
export function figureBoxes(
  { theme, words }: DrawingTools,
  figures: Figure[],
  width: number,
  between = 10,
): Box[] {
  const cells = figures.map((figure) => {
    const [label, note] = [words.word(figure.label), words.word(figure.note ?? "")];
    const value = words.word(figure.value ?? { key: "unknown" });
    const captions = [label, note].map((text) =>
      Math.min(WIDEST_CAPTION, textWidth(text, theme.caption)),
    );
    const room = Math.min(width, Math.max(textWidth(value, theme.figure), ...captions));
    return {
      width: room,
      boxes: [
        ...textLines(label, theme.caption, room),
        ...textLines(value, theme.figure, room),
        ...textLines(note, theme.caption, room),
        gap(3),
      ],
    };
  });
  return wrapCells(cells, width, between);
}

/** In a list at least this wide, a row's note sits beside its label and not under it. */
const WIDE_LIST = 400;

function listBoxes({ theme, words }: DrawingTools, rows: Figure[], width: number): Box[] {
  const isWide = width >= WIDE_LIST;
  const columns = isWide ? 3 : 2;
  const room = (width - BETWEEN * (columns - 1)) / columns;
  return rows.flatMap(({ label, value, note = "" }) => {
    const texts = [
      textLines(words.word(label), theme.body, room),
      ...(isWide ? [textLines(words.word(note), theme.muted, room)] : []),
      textLines(words.word(value ?? ""), theme.strong, room, "right"),
    ];
    const cells = texts.map((boxes) => ({ width: room, boxes }));
    const [first = gap(0), ...rest] = textRow(cells, BETWEEN);
    const under = isWide ? [] : textLines(words.word(note), theme.caption, width);
    return headed([rule(width, theme.hairline), gap(2), first], [...rest, ...under, gap(2)]);
  });
}

function shareBoxes({ theme, words }: DrawingTools, { parts }: Shares, width: number): Box[] {
  const [labelWidth, valueWidth] = [width * 0.6, width * 0.4];
  return parts.flatMap(({ label, amount, share }) => {
    const value = words.word([amount, words.format.percent(share)]);
    const cells = [
      { width: labelWidth, boxes: textLines(words.word(label), theme.body, labelWidth) },
      { width: valueWidth, boxes: textLines(value, theme.strong, valueWidth, "right") },
    ];
    const bar: Box = {
      height: 6,
      draw(pen, x, y) {
        pen.block({ x, y, width, height: 3 }, theme.track);
        pen.block({ x, y, width: width * Math.min(1, Math.max(0, share)), height: 3 }, theme.mark);
      },
    };
    const lines = textRow(cells, 0);
    return [...lines.slice(0, -1), stack([...lines.slice(-1), bar])];
  });
}

function chartBoxes(tools: DrawingTools, chart: Chart | null, width: number): Box[] {
  switch (chart?.type) {
    case "bars":
    case "line":
      return plotBoxes(tools, chart, width);
    case "rhythm":
      return rhythmBoxes(tools, chart, width);
    case "shares":
      return shareBoxes(tools, chart, width);
    case "list":
      return listBoxes(tools, chart.rows, width);
    default:
      return [];
  }
}

/** Its title, figures and picture stay on one page; a list can run on. */
function cardBoxes(
  tools: DrawingTools,
  { title, figures, chart, note = "" }: Section,
  width: number,
) {
  const { theme, words } = tools;
  const top = [
    ...textLines(words.word(title), theme.cardTitle, width),
    gap(3),
    ...figureBoxes(tools, figures, width),
  ];
  const explanation = textLines(words.word(note), theme.caption, width);
  return headed(top, [...chartBoxes(tools, chart, width), stack([gap(2), ...explanation])]);
}

const COLUMN_GAP = 22;
const TALLEST_HALF = 320;

interface CardRow {
  sections: Section[];
  boxes: Box[];
}

/** Cards two abreast. A daily rhythm or a long list takes the whole width. */
export function cardRows(tools: DrawingTools, sections: Section[], width: number): CardRow[] {
  const half = (width - COLUMN_GAP) / 2;
  const rows: CardRow[] = [];
  let open: { row: CardRow; left: Box[] } | null = null;
  for (const section of sections) {
    const boxes = section.chart?.type === "rhythm" ? null : cardBoxes(tools, section, half);
    if (!boxes || stack(boxes).height > TALLEST_HALF) {
      rows.push({ sections: [section], boxes: cardBoxes(tools, section, width) });
    } else if (open) {
      const cells = [open.left, boxes].map((card) => ({ width: half, boxes: card }));
      open.row.sections.push(section);
      open.row.boxes = [sideBySide(cells, COLUMN_GAP)];
      open = null;
    } else {
      open = { row: { sections: [section], boxes: [stack(boxes)] }, left: boxes };
      rows.push(open.row);
    }
  }
  return rows;
}
