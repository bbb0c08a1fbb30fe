import type strings from "@/locales/en/report.json";
import type { Figure, Section, Span } from "@/services/insights/model";
import type { Range } from "@/services/insights/periods";

/** What a template's report opens with. A card is named by its id, or by the start of it and `*`. */
export interface TemplateReport {
  firstRange: Range;
  /** The first page has as many of these cards as fit. Each name stands for one card. */
  leadCards: string[];
  /** Cards that are private, only true for the moment, or a repeat of the heading or `history`. */
  leftOutCards?: string[];
  /** The keys of details to leave out of the report, such as the purchase price. */
  privateDetails?: string[];
  /** A table of one kind's entries, before the cards. Their photos are the receipts. */
  history?: {
    title: keyof typeof strings.histories;
    kind: string;
    /** Field keys. */
    columns: string[];
  };
}

/** The parts of a report that can be switched off. */
export interface Parts {
  figures: boolean;
  receipts: boolean;
  entries: boolean;
  notes: boolean;
  photos: boolean;
}

export interface ReportRequest extends Parts {
  days: Span;
}

/** TrueType files. */
export interface Fonts {
  regular: Uint8Array;
  bold: Uint8Array;
}

export interface Column {
  label: string;
  /** Its width, relative to the others'. */
  weight: number;
  isAmount?: boolean;
}

export interface TableRow {
  cells: string[];
  /** Runs under the cells, from the table's `noteColumn`. */
  note?: string;
  isStrong?: boolean;
  /** No line parts it from the row above. */
  continues?: boolean;
}

export interface Table {
  title: string;
  columns: Column[];
  noteColumn?: number;
  rows: TableRow[];
  /** What it counts, or why it is empty. */
  note?: string;
}

export interface Gallery {
  title: string;
  /** `localPath` is null for a photo that this device has not fetched. */
  photos: { caption: string; localPath: string | null }[];
}

/** Everything that a report says, before it is laid out. */
export interface ReportContent {
  title: string;
  /** Such as the age on the range's last day. */
  tagline: string;
  subtitle: string;
  footer: string;
  color: string;
  details: Figure[];
  history: Table | null;
  receipts: Gallery;
  medicines: Table | null;
  sections: Section[];
  /** Those of `sections` that the template wants on the first page. */
  leadSections: Section[];
  entries: Table | null;
  photos: Gallery;
}
