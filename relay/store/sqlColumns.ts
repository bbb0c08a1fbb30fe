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
  ciphertext: binary("base64"),
  key: binary("hex"),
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
