/** In UTF-8, for each of a string's 16-bit units. */
export const MOST_BYTES_PER_CHARACTER = 3;

/** A buffer that the next call overwrites: a fresh one for each record costs as much as the cipher. */
export function createScratch() {
  let bytes = new Uint8Array();
  return (leastLength: number) => {
    if (bytes.length < leastLength) bytes = new Uint8Array(leastLength);
    return bytes;
  };
}
