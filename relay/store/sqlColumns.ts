interface Codec {
  encode(value: never): unknown;
  decode(stored: never): unknown;
}

const json: Codec = { encode: JSON.stringify, decode: JSON.parse };
const flag: Codec = { encode: Number, decode: Boolean };
const binary: Codec = {
  encode: (text: string) => Buffer.from(text, "base64"),
  decode: (bytes: Buffer) => bytes.toString("base64"),
};

/** Columns that SQL holds in another form than the rules do. A name means the same in any table. */
const CODECS: Record<string, Codec | undefined> = {
  admission: json,
  certificate: json,
  departure: json,
  grants: json,
  invite: json,
  statement: json,
  deleted: flag,
  usedForSignUp: flag,
  ciphertext: binary,
};

export function encodeValue(column: string, value: unknown): unknown {
  const codec = CODECS[column];
  return codec && value !== null ? codec.encode(value as never) : value;
}

export function decodeRows<Row>(found: unknown[]): Row[] {
  const rows = found as Record<string, unknown>[];
  for (const column of Object.keys(rows[0] ?? {})) {
    const codec = CODECS[column];
    if (!codec) continue;
    for (const row of rows) {
      if (row[column] !== null) row[column] = codec.decode(row[column] as never);
    }
  }
  return rows as Row[];
}
