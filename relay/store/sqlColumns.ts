interface Codec {
  encode(value: never): unknown;
  decode(stored: never): unknown;
}

const json: Codec = { encode: JSON.stringify, decode: JSON.parse };
const flag: Codec = { encode: Number, decode: Boolean };
const binary = (encoding: "base64" | "hex"): Codec => ({
  encode: (text: string) => Buffer.from(text, encoding),
  decode: (bytes: Buffer) => bytes.toString(encoding),
});

const uuid: Codec = {
  encode: (id: string) => Buffer.from(id.replaceAll("-", ""), "hex"),
  decode(bytes: Buffer) {
    const hex = bytes.toString("hex");
    return `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20)}`;
  },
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
  ciphertext: binary("base64"),
  nonce: binary("base64"),
  key: binary("hex"),
  writerId: binary("hex"),
  recordId: uuid,
  trackerId: uuid,
};

/** The database works these out from a record's key, and refuses a value for them. */
export const isGenerated = (table: string, column: string): boolean =>
  table === "records" && (column === "trackerId" || column === "recordId");

const codecOf = (table: string, column: string) =>
  (table === "records" ? RECORD_CODECS : CODECS)[column];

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
