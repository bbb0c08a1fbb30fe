import type { PDFImage } from "@cantoo/pdf-lib";
import { type Box, gap, sideBySide, textLines } from "@/services/report/pdf/boxes";
import type { DrawingTools } from "@/services/report/pdf/charts";

export const PHOTOS_PER_ROW = 2;
const BETWEEN = 16;
/** Two rows to a page, which leaves a receipt large enough to read. */
const TALLEST = 290;

export interface CaptionedImage {
  caption: string;
  /** Null if this device does not have it. */
  image: PDFImage | null;
}

function imageBox(image: PDFImage, width: number): Box {
  const size = image.scaleToFit(width, TALLEST);
  return { height: size.height, draw: (pen, x, y) => pen.image(image, { x, y, ...size }) };
}

export function photoRow(
  { theme, words }: DrawingTools,
  photos: CaptionedImage[],
  pageWidth: number,
): Box {
  const width = (pageWidth - BETWEEN * (PHOTOS_PER_ROW - 1)) / PHOTOS_PER_ROW;
  const cells = photos.map(({ caption, image }) => ({
    width,
    boxes: [
      ...textLines(caption, theme.strong, width),
      gap(3),
      ...(image
        ? [imageBox(image, width)]
        : textLines(words.t("pdf.photoMissing"), theme.muted, width)),
      gap(10),
    ],
  }));
  return sideBySide(cells, BETWEEN);
}
