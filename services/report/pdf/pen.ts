import {
  beginText,
  drawObject,
  endMarkedContent,
  endText,
  fill,
  LineCapStyle,
  LineJoinStyle,
  lineTo,
  moveText,
  moveTo,
  type PDFFont,
  PDFHexString,
  type PDFImage,
  type PDFName,
  PDFOperator,
  PDFOperatorNames,
  type PDFPage,
  popGraphicsState,
  pushGraphicsState,
  rectangle,
  scale,
  setDashPattern,
  setFillingRgbColor,
  setFontAndSize,
  setLineCap,
  setLineJoin,
  setLineWidth,
  setStrokingRgbColor,
  showText,
  stroke,
  translate,
} from "@cantoo/pdf-lib";
import type { Line, Typeface } from "@/services/report/pdf/typeface";

export interface TextStyle {
  face: Typeface;
  size: number;
  /** As `#RRGGBB`, like every colour here. */
  color: string;
}

export interface Position {
  x: number;
  y: number;
}

export interface Area extends Position {
  width: number;
  height: number;
}

const short = (value: number) => Math.round(value * 100) / 100;

function channelsOf(color: string): [number, number, number] {
  const channel = (at: number) => short(Number.parseInt(color.slice(at, at + 2), 16) / 255);
  return [channel(1), channel(3), channel(5)];
}

/** Draws on one page, in points from its top left corner. */
export class Pen {
  private readonly pageHeight: number;
  private readonly fontNames = new Map<PDFFont, PDFName>();
  private fillColor = "";

  constructor(private readonly page: PDFPage) {
    this.pageHeight = page.getHeight();
    page.pushOperators(setLineCap(LineCapStyle.Round), setLineJoin(LineJoinStyle.Round));
  }

  /** `y` is the baseline. */
  text({ hex, original }: Line, { x, y }: Position, { face, size, color }: TextStyle): void {
    if (hex === "") return;
    this.fillWith(color);
    if (original) {
      const { context } = this.page.doc;
      const properties = context.obj({ ActualText: PDFHexString.fromText(original) }).toString();
      this.page.pushOperators(
        PDFOperator.of(PDFOperatorNames.BeginMarkedContentSequence, ["/Span", properties]),
      );
    }
    this.page.pushOperators(
      beginText(),
      setFontAndSize(this.nameOf(face.font), size),
      moveText(short(x), this.up(y)),
      showText(PDFHexString.of(hex)),
      endText(),
    );
    if (original) this.page.pushOperators(endMarkedContent());
  }

  block({ x, y, width, height }: Area, color: string): void {
    this.fillWith(color);
    this.page.pushOperators(
      rectangle(short(x), this.up(y + height), short(width), short(height)),
      fill(),
    );
  }

  line(points: Position[], color: string, thickness: number, isDotted = false): void {
    this.page.pushOperators(
      setStrokingRgbColor(...channelsOf(color)),
      setLineWidth(thickness),
      setDashPattern(isDotted ? [0.1, 2.5] : [], 0),
      ...points.map(({ x, y }, at) => (at === 0 ? moveTo : lineTo)(short(x), this.up(y))),
      stroke(),
    );
  }

  dot({ x, y }: Position, diameter: number, color: string): void {
    this.line(
      [
        { x, y },
        { x: x + 0.02, y },
      ],
      color,
      diameter,
    );
  }

  image(image: PDFImage, { x, y, width, height }: Area): void {
    this.page.pushOperators(
      pushGraphicsState(),
      translate(x, this.up(y + height)),
      scale(width, height),
      drawObject(this.page.node.newXObject("Photo", image.ref)),
      popGraphicsState(),
    );
  }

  private up(y: number): number {
    return short(this.pageHeight - y);
  }

  private fillWith(color: string): void {
    if (color !== this.fillColor) this.page.pushOperators(setFillingRgbColor(...channelsOf(color)));
    this.fillColor = color;
  }

  private nameOf(font: PDFFont): PDFName {
    const name = this.fontNames.get(font) ?? this.page.node.newFontDictionary("Font", font.ref);
    this.fontNames.set(font, name);
    return name;
  }
}
