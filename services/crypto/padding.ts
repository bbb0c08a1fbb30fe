// Plaintext is padded with spaces to whole blocks, so that its size says little. Each result is
// overwritten by the next.
import { utf8toString } from "@exodus/bytes/utf8.js";
import { createScratch, MOST_BYTES_PER_CHARACTER } from "@/services/crypto/scratch";

const SPACE = 0x20;

const scratch = createScratch();
const encoder = new TextEncoder();

const fillBlocks = (bytes: Uint8Array, used: number, blockBytes: number) =>
  bytes.subarray(0, Math.ceil(used / blockBytes) * blockBytes).fill(SPACE, used);

export function padded(content: Uint8Array, blockBytes: number): Uint8Array {
  const bytes = scratch(content.length + blockBytes);
  bytes.set(content);
  return fillBlocks(bytes, content.length, blockBytes);
}

export function paddedJson(value: unknown, blockBytes: number): Uint8Array {
  const text = JSON.stringify(value);
  const bytes = scratch(text.length * MOST_BYTES_PER_CHARACTER + blockBytes);
  return fillBlocks(bytes, encoder.encodeInto(text, bytes).written, blockBytes);
}

export const parseJson = (bytes: Uint8Array): unknown => JSON.parse(utf8toString(bytes));
