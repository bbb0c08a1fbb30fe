import * as fontkit from "@cantoo/fontkit";
import { PDFDocument } from "@cantoo/pdf-lib";
import type { Section } from "@/services/insights/model";
import { groupBy } from "@/services/insights/series";
import type { Size } from "@/services/photos/size";
import type { Fonts, Gallery, ReportContent, Table } from "@/services/report/model";
import { gap, headed, rule, sideBySide, stack, textLines } from "@/services/report/pdf/boxes";
import { cardRows, figureBoxes } from "@/services/report/pdf/cards";
import type { DrawingTools } from "@/services/report/pdf/charts";
import { Pages } from "@/services/report/pdf/pages";
import { type CaptionedImage, PHOTOS_PER_ROW, photoRow } from "@/services/report/pdf/photos";
import { tableLayout } from "@/services/report/pdf/tables";
import { createPrintTheme } from "@/services/report/pdf/theme";
import { Typeface } from "@/services/report/pdf/typeface";
import type { ReportWords } from "@/services/report/words";
import { sum } from "@/utils/numbers";

export interface Printing {
  paper: Size;
  fonts: Fonts;
  words: ReportWords;
  readPhoto(localPath: string): Promise<Uint8Array | null>;
  /** Awaited after each piece of work, with the share of the whole that is done. */
  advance(fraction: number): Promise<void>;
}

interface Writer extends DrawingTools, Pick<Printing, "readPhoto"> {
  document: PDFDocument;
  pages: Pages;
  did(work: number): Promise<void>;
}

/** How long each takes, in table rows. */
const WORK = { card: 30, photo: 300 };
const PART_GAP = 14;
const DETAIL_GAP = 26;

const headingOf = ({ theme, pages }: Writer, title: string) => [
  ...textLines(title, theme.heading, pages.width),
  gap(5),
];

function addTitle(writer: Writer, { title, tagline, subtitle, details }: ReportContent) {
  const { theme, pages } = writer;
  pages.add([
    ...textLines(title, theme.title, pages.width),
    ...textLines(tagline, theme.cardTitle, pages.width),
    ...textLines(subtitle, theme.muted, pages.width),
    gap(6),
    rule(pages.width, theme.primary, 1.2),
  ]);
  if (details.length > 0) {
    pages.add([gap(7), ...figureBoxes(writer, details, pages.width, DETAIL_GAP)]);
  }
}

async function addTable(writer: Writer, table: Table | null) {
  if (!table) return;
  const { theme, pages } = writer;
  const { head, rowBoxes } = tableLayout(theme, table, pages.width);
  const heading = headingOf(writer, table.title);
  pages.skip(PART_GAP);
  for (const [at, row] of table.rows.entries()) {
    if (at === 0) pages.add(headed([...heading, head], rowBoxes(row)));
    else pages.add(rowBoxes(row), head);
    await writer.did(1);
  }
  const note = [gap(2), ...textLines(table.note ?? "", theme.caption, pages.width)];
  pages.add([stack(table.rows.length > 0 ? note : [...heading, ...note])]);
}

/** Adds the cards that fit on the first page, and returns them. */
function addWhatFits(writer: Writer, sections: Section[]): Section[] {
  const { pages } = writer;
  return cardRows(writer, sections, pages.width).flatMap((row) => {
    if (pages.count > 1 || stack(row.boxes).height + PART_GAP > pages.room) return [];
    pages.skip(PART_GAP);
    pages.add(row.boxes);
    return row.sections;
  });
}

/** Returns the cards that were added whole. Of the others, only the figures are added. */
function addLeadCards(writer: Writer, sections: Section[]): Section[] {
  const whole = addWhatFits(writer, sections);
  const others = sections.filter(
    (section) => !whole.includes(section) && section.figures.length > 0,
  );
  addWhatFits(
    writer,
    others.map((section) => ({ ...section, chart: null, note: "" })),
  );
  return whole;
}

async function addTopics(writer: Writer, sections: Section[]) {
  const { pages, words } = writer;
  for (const [topic, cards] of groupBy(sections, (section) => section.topic)) {
    const heading = headingOf(writer, words.word({ key: `topics.${topic}` }));
    for (const [at, row] of cardRows(writer, cards, pages.width).entries()) {
      pages.skip(PART_GAP);
      pages.add(at === 0 ? headed(heading, row.boxes) : row.boxes);
      await writer.did(WORK.card * row.sections.length);
    }
  }
}

/** Returns how many of the photos could not be read. */
async function addGallery(writer: Writer, { title, photos }: Gallery): Promise<number> {
  const { document, pages } = writer;
  let missing = 0;
  for (let at = 0; at < photos.length; at += PHOTOS_PER_ROW) {
    const images: CaptionedImage[] = [];
    for (const { caption, localPath } of photos.slice(at, at + PHOTOS_PER_ROW)) {
      const bytes = localPath ? await writer.readPhoto(localPath) : null;
      // Another member's device may have sent something that is no JPEG.
      const image = bytes && (await document.embedJpg(bytes).catch(() => null));
      if (!image) missing++;
      images.push({ caption, image });
      await writer.did(WORK.photo);
    }
    const row = [photoRow(writer, images, pages.width)];
    if (at === 0) pages.skip(PART_GAP);
    pages.add(at === 0 ? headed(headingOf(writer, title), row) : row);
  }
  return missing;
}

function addFooters({ theme, pages, words }: Writer, { footer }: ReportContent) {
  const [left, right] = [pages.width * 0.8, pages.width * 0.2];
  const name = textLines(footer, theme.caption, left).slice(0, 1);
  pages.drawFooters((page) => {
    const number = words.t("pdf.page", { page, pages: pages.count });
    const cells = [
      { width: left, boxes: name },
      { width: right, boxes: textLines(number, theme.caption, right, "right") },
    ];
    return sideBySide(cells, 0);
  });
}

function workIn({ history, medicines, entries, sections, receipts, photos }: ReportContent) {
  const rows = sum([history, medicines, entries].map((table) => table?.rows.length ?? 0));
  const pictures = receipts.photos.length + photos.photos.length;
  return rows + WORK.card * sections.length + WORK.photo * pictures;
}

export async function writePdf(content: ReportContent, printing: Printing) {
  const { paper, fonts, words, readPhoto, advance } = printing;
  const document = await PDFDocument.create({ updateMetadata: false });
  document.setTitle(content.footer);
  document.setLanguage(words.format.locale);
  document.registerFontkit(fontkit);
  const regular = new Typeface(await document.embedFont(fonts.regular, { subset: true }));
  const bold = new Typeface(await document.embedFont(fonts.bold, { subset: true }));
  const theme = createPrintTheme(content.color, regular, bold);
  const pages = new Pages(document, paper);
  const total = workIn(content);
  let done = 0;
  function did(work: number) {
    done += work;
    return advance(done / total);
  }
  const writer: Writer = { document, pages, theme, words, readPhoto, did };

  addTitle(writer, content);
  await addTable(writer, content.history);
  await addTable(writer, content.medicines);
  const led = addLeadCards(writer, content.leadSections);
  let missingPhotos = await addGallery(writer, content.receipts);
  const rest = content.sections.filter((section) => !led.includes(section));
  // A template's first page can be handed over by itself.
  if (rest.length > 0 && (led.length > 0 || content.history)) pages.turn();
  await addTopics(writer, rest);
  await addTable(writer, content.entries);
  missingPhotos += await addGallery(writer, content.photos);

  const lacksCharacters = regular.lacksCharacters || bold.lacksCharacters;
  if (lacksCharacters) {
    pages.skip(PART_GAP);
    pages.add(textLines(words.t("pdf.lacksCharacters"), theme.caption, pages.width));
  }
  addFooters(writer, content);
  // Saving compresses each page, so it gives the thread up often.
  const bytes = await document.save({ objectsPerTick: 8 });
  return { bytes, pages: pages.count, missingPhotos, lacksCharacters };
}
