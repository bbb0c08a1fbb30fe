import type { PDFDocument } from "@cantoo/pdf-lib";
import type { Size } from "@/services/photos/size";
import type { Box } from "@/services/report/pdf/boxes";
import { Pen } from "@/services/report/pdf/pen";

const MARGIN = 40;
const FOOTER_HEIGHT = 14;

/** Places boxes down the page, and starts another when it is full. */
export class Pages {
  /** Between the margins. */
  readonly width: number;
  private readonly bottom: number;
  private readonly pens: Pen[] = [];
  private pen: Pen;
  private y = MARGIN;

  constructor(
    private readonly document: PDFDocument,
    private readonly paper: Size,
  ) {
    this.width = paper.width - 2 * MARGIN;
    this.bottom = paper.height - MARGIN - FOOTER_HEIGHT;
    this.pen = this.addPage();
  }

  get count(): number {
    return this.pens.length;
  }

  /** The height left on the current page. */
  get room(): number {
    return this.bottom - this.y;
  }

  /** `repeated`, such as a table's head, tops each page that these boxes start. */
  add(boxes: Box[], repeated?: Box): void {
    for (const box of boxes) {
      if (box.height > this.room) {
        this.turn();
        if (repeated) this.place(repeated);
      }
      this.place(box);
    }
  }

  /** Space between parts, which never starts a page. */
  skip(height: number): void {
    if (this.y > MARGIN) this.y += height;
  }

  turn(): void {
    if (this.y > MARGIN) this.pen = this.addPage();
  }

  drawFooters(footerOf: (page: number) => Box): void {
    this.pens.forEach((pen, at) => {
      footerOf(at + 1).draw(pen, MARGIN, this.bottom + FOOTER_HEIGHT);
    });
  }

  private place(box: Box): void {
    box.draw(this.pen, MARGIN, this.y);
    this.y += box.height;
  }

  private addPage(): Pen {
    const pen = new Pen(this.document.addPage([this.paper.width, this.paper.height]));
    this.pens.push(pen);
    this.y = MARGIN;
    return pen;
  }
}
