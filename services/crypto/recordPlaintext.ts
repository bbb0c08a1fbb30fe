// The bytes that a record is sealed as. docs/security.md describes both formats.
import { Decoder, Encoder } from "@msgpack/msgpack";
import { packProperties, unpackProperties } from "@/services/crypto/packedProperties";
import { padded, paddedJson, parseJson } from "@/services/crypto/padding";

/** Version 0.1.0 reads only JSON. */
export type RecordFormat = "json" | "packed";

export interface Plaintext {
  format: RecordFormat;
  content: unknown;
}

/** A packed everyday entry of any kind fits in one block, so its size does not tell the kind. */
const BLOCK_BYTES = 208;
/**
 * A larger record is packed as one JSON text. The decoder allocates each list before it reads it,
 * so long lists nested in a large record would let a member use up the others' memory.
 */
const MOST_LISTED_BYTES = 4 * BLOCK_BYTES;
/** JSON starts with an ASCII character, and a MessagePack list never does. */
const LAST_ASCII = 0x7f;

const encoder = new Encoder();
const decoder = new Decoder({ maxArrayLength: MOST_LISTED_BYTES, maxMapLength: 0 });
const largeDecoder = new Decoder({ maxArrayLength: 1, maxMapLength: 0 });

/** The next call overwrites the result. */
export function toPlaintext(content: Record<string, unknown>, format: RecordFormat): Uint8Array {
  if (format === "json") return paddedJson(content, BLOCK_BYTES);
  const listed = encoder.encodeSharedRef(packProperties(content));
  const isLarge = listed.length > MOST_LISTED_BYTES;
  return padded(isLarge ? encoder.encodeSharedRef([JSON.stringify(content)]) : listed, BLOCK_BYTES);
}

/** If the bytes are malformed, it throws or the content is undefined. */
export function fromPlaintext(bytes: Uint8Array): Plaintext {
  if (Number(bytes[0]) <= LAST_ASCII) return { format: "json", content: parseJson(bytes) };
  const [list] = (bytes.length > MOST_LISTED_BYTES ? largeDecoder : decoder).decodeMulti(bytes);
  return { format: "packed", content: unpackProperties(list) };
}
