import { placeOf, timeAxis, valueAxis } from "@/services/insights/axes";
import type { Plot, Rhythm, RhythmMark } from "@/services/insights/model";
import { RHYTHM_PLACES } from "@/services/insights/seriesColors";
import {
  ALIGNMENT,
  type Align,
  type Box,
  gap,
  stack,
  textLines,
  textWidth,
  wrapCells,
} from "@/services/report/pdf/boxes";
import type { Area, Pen, Position } from "@/services/report/pdf/pen";
import type { PrintTheme } from "@/services/report/pdf/theme";
import type { ReportWords } from "@/services/report/words";
import { DAY, HOUR } from "@/utils/time";

/** What every part of a report is drawn with. */
export interface DrawingTools {
  theme: PrintTheme;
  words: ReportWords;
}

const PLOT_HEIGHT = 62;
const AXIS_LINE = 12;
const LABEL_ROOM = 100;
const WIDEST_BAR = 18;

/** An axis label, whose left edge, middle or right edge is at `x`, and whose middle is at `y`. */
function drawLabel(
  pen: Pen,
  { caption }: PrintTheme,
  text: string,
  { x, y }: Position,
  align: Align,
) {
  const left = x - LABEL_ROOM * ALIGNMENT[align];
  stack(textLines(text, caption, LABEL_ROOM, align)).draw(pen, left, y - caption.size * 0.65);
}

function legend({ caption }: PrintTheme, items: { label: string; color: string }[], width: number) {
  const swatch = 9;
  const cells = items.map(({ label, color }) => {
    const room = Math.min(width - swatch, textWidth(label, caption));
    const text = stack(textLines(label, caption, room));
    const item: Box = {
      height: text.height,
      draw(pen, x, y) {
        pen.block({ x, y: y + 1.5, width: 6, height: 6 }, color);
        text.draw(pen, x + swatch, y);
      },
    };
    return { width: swatch + room, boxes: [item] };
  });
  return wrapCells(cells, width, 9);
}

type Marks = (
  pen: Pen,
  plot: Plot,
  area: Area,
  yOf: (value: number) => number,
  colors: string[],
) => void;

const drawBars: Marks = (pen, { points }, area, yOf, colors) => {
  const slot = area.width / points.length;
  const width = Math.min(WIDEST_BAR, slot * 0.7);
  points.forEach(({ values }, at) => {
    const x = area.x + (at + 0.5) * slot - width / 2;
    const reached = { above: 0, below: 0 };
    colors.forEach((color, series) => {
      const value = values[series];
      if (!value) return;
      const side = value > 0 ? "above" : "below";
      const [start, end] = [yOf(reached[side]), yOf(reached[side] + value)];
      pen.block({ x, y: Math.min(start, end), width, height: Math.abs(end - start) }, color);
      reached[side] += value;
    });
  });
};

/** As on the screen, a line is only dotted where it crosses days with nothing logged. */
const drawLines: Marks = (pen, plot, area, yOf, colors) => {
  colors.forEach((color, series) => {
    let last: (Position & { at: number }) | undefined;
    plot.points.forEach((point, at) => {
      const value = point.values[series] ?? null;
      if (value === null) return;
      const dot = { at, x: area.x + area.width * placeOf(plot, point), y: yOf(value) };
      if (last) pen.line([last, dot], color, 1, at - last.at > 1);
      pen.dot(dot, plot.points.length > 40 ? 1.8 : 3, color);
      last = dot;
    });
  });
};

export function plotBoxes({ theme, words }: DrawingTools, plot: Plot, width: number): Box[] {
  const axis = valueAxis(plot);
  const labels = axis.ticks.map((tick) => words.format.number(tick, 6));
  const gutter = Math.max(...labels.map((label) => textWidth(label, theme.caption))) + 4;
  const colors = plot.places?.map(theme.series) ?? [theme.mark];
  const time = timeAxis(plot, () => Math.floor((width - gutter) / 38));
  const isAverage = plot.isPerDay && plot.step !== "day";
  const unit = words.word([
    words.chart.unit(plot, axis),
    isAverage ? { key: "chart.averageDay" } : "",
  ]);
  const picture: Box = {
    height: PLOT_HEIGHT + AXIS_LINE,
    draw(pen, x, y) {
      const area = { x: x + gutter, y, width: width - gutter, height: PLOT_HEIGHT };
      const yOf = (value: number) => y + (PLOT_HEIGHT * (axis.max - value)) / (axis.max - axis.min);
      labels.forEach((label, at) => {
        const level = y + PLOT_HEIGHT * (1 - at / (labels.length - 1));
        pen.block({ ...area, y: level - 0.2, height: 0.4 }, theme.hairline);
        drawLabel(pen, theme, label, { x: area.x - 4, y: level }, "right");
      });
      (plot.type === "bars" ? drawBars : drawLines)(pen, plot, area, yOf, colors);
      for (const span of time.spans) {
        const middle = { x: area.x + area.width * placeOf(plot, span), y: y + PLOT_HEIGHT + 7 };
        drawLabel(pen, theme, words.chart.tick(span, time.step, plot), middle, "center");
      }
    },
  };
  const series = colors.map((color, at) => ({ color, label: words.word(plot.series[at] ?? "") }));
  return [
    stack([...textLines(unit, theme.caption, width), gap(5), picture]),
    ...(plot.places ? legend(theme, series, width) : []),
  ];
}

const RHYTHM = { gutter: 38, rowHeight: 9, band: 5 };

export function rhythmBoxes({ theme, words }: DrawingTools, rhythm: Rhythm, width: number): Box[] {
  const { rows, dayStartHour } = rhythm;
  const { gutter, rowHeight, band } = RHYTHM;
  const dayWidth = width - gutter;
  const colorOf = (activity: RhythmMark["activity"]) => theme.series(RHYTHM_PLACES[activity]);
  const picture: Box = {
    height: AXIS_LINE + rows.length * rowHeight + 2,
    draw(pen, x, y) {
      for (let hours = 0; hours < 24; hours += 3) {
        const left = x + gutter + (dayWidth * hours) / 24;
        const label = words.format.hour((dayStartHour + hours) % 24);
        drawLabel(pen, theme, label, { x: left, y: y + 4 }, "center");
        pen.block(
          { x: left, y: y + 9, width: 0.4, height: rows.length * rowHeight },
          theme.hairline,
        );
      }
      rows.forEach(({ day, marks }, at) => {
        const top = y + AXIS_LINE + at * rowHeight;
        const xOf = (wall: number) =>
          x + gutter + (dayWidth * (wall - day * DAY - dayStartHour * HOUR)) / DAY;
        drawLabel(pen, theme, words.format.shortDate(day), { x, y: top + band / 2 }, "left");
        pen.block({ x: x + gutter, y: top, width: dayWidth, height: band }, theme.track);
        for (const { activity, from, to } of marks) {
          const [left, color] = [xOf(from), colorOf(activity)];
          const length = Math.max(1.2, xOf(to) - left);
          if (activity === "diaper") pen.dot({ x: left, y: top + band + 1.6 }, 2.2, color);
          else pen.block({ x: left, y: top, width: length, height: band }, color);
        }
      });
    },
  };
  const items = (["night", "nap", "feed", "diaper"] as const).map((activity) => ({
    label: words.word({ key: `activities.${activity}` }),
    color: colorOf(activity),
  }));
  return [stack([picture, ...legend(theme, items, width)])];
}
