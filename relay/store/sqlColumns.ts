import type { Column } from "./tables";

interface Codec {
  encode(value: never): unknown;
  decode(stored: never): unknown;
  /** Stored as bytes and read as hex: a driver's buffer for each value costs more than the query. */
  isBytes?: true;
}

const json: Codec = { encode: JSON.stringify, decode: JSON.parse };
const flag: Codec = { encode: Number, decode: Boolean };
const hex: Codec = {
  isBytes: true,
  encode: (digits: string) => Buffer.from(digits, "hex"),
  decode: (digits: string) => digits.toLowerCase(),
};
/** Spares a page two buffers for each record. */
const scratch = Buffer.alloc(4096);
const base64: Codec = {
  isBytes: true,
  encode: (text: string) => Buffer.from(text, "base64"),
  decode: (digits: string) =>
    digits.length <= 2 * scratch.length
      ? scratch.toString("base64", 0, scratch.write(digits, "hex"))
      : Buffer.from(digits, "hex").toString("base64"),
};
const uuid: Codec = {
  isBytes: true,
  encode: (id: string) => Buffer.from(id.replaceAll("-", ""), "hex"),
  decode: (id: string) =>
    `${id.slice(0, 8)}-${id.slice(8, 12)}-${id.slice(12, 16)}-${id.slice(16, 20)}-${id.slice(20)}`.toLowerCase(),
};

type Codecs = Record<string, Codec | undefined>;

/** Columns that SQL holds in another form than the rules do. */
const CODECS: Codecs = {
  admission: json,
  certificate: json,
  departure: json,
  grants: json,
  invite: json,
  signOutOrder: json,
  statement: json,
  deleted: flag,
  usedForSignUp: flag,
  isGuest: flag,
};

/** Records are many, so whatever they hold as hex or base64 is stored as bytes. */
const RECORD_CODECS: Codecs = {
  deleted: flag,
  ciphertext: base64,
  nonce: base64,
  key: hex,
  writerId: hex,
  recordId: uuid,
  trackerId: uuid,
  kind: undefined,
  seq: undefined,
  size: undefined,
  keyGeneration: undefined,
  updatedAt: undefined,
  expiresAt: undefined,
} satisfies Record<Column<"records">, Codec | undefined>;

/** The database works these out from a record's key, and refuses a value for them. */
export const isGenerated = (table: string, column: string): boolean =>
  table === "records" && (column === "trackerId" || column === "recordId");

const codecOf = (table: string, column: string) =>
  (table === "records" ? RECORD_CODECS : CODECS)[column];

/** The columns to select when none are named, or null if `*` will do. */
export const allColumnsOf = (table: string) =>
  table === "records" ? Object.keys(RECORD_CODECS) : null;

export const isReadAsHex = (table: string, column: string) => codecOf(table, column)?.isBytes;

const unchanged = (value: unknown) => value;

export function encoderOf(table: string, column: string): (value: unknown) => unknown {
  const codec = codecOf(table, column);
  return codec ? (value) => (value === null ? null : codec.encode(value as never)) : unchanged;
}

export function decodeRows<Row>(table: string, found: unknown[]): Row[] {
  const rows = found as Record<string, unknown>[];
  for (const column of Object.keys(rows[0] ?? {})) {
    const codec = codecOf(table, column);
    if (!codec) continue;
    for (const row of rows) {
      if (row[column] !== null) row[column] = codec.decode(row[column] as never);
    }
  }
  return rows as Row[];
}
