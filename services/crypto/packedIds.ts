// Ids as bytes. A tracker's records repeat the same few, so each is converted once. Every function
// gives undefined for input of another form.
import { fromHex } from "@exodus/bytes/hex.js";
import { uuidFromHex } from "@/utils/ids";
import { remembering } from "@/utils/remembering";

const UUID = /^[0-9a-f]{8}(?:-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;
const UUID_DIGITS = 32;
const USER_ID = /^[0-9a-f]{40}$/;

export const packUuid = remembering((id) =>
  UUID.test(id) ? fromHex(id.replaceAll("-", "")) : undefined,
);
export const unpackUuid = remembering((hex) =>
  hex.length === UUID_DIGITS ? uuidFromHex(hex) : undefined,
);

export const packUserId = remembering((id) => (USER_ID.test(id) ? fromHex(id) : undefined));
export const unpackUserId = remembering((hex) => (USER_ID.test(hex) ? hex : undefined));

/**
 * Takes distinct UUIDs as a JSON list. Each becomes the number of first bytes that it shares with
 * the one before, then its other bytes.
 */
export const packUuidList = remembering((json) => {
  let [packed, previous] = ["", ""];
  for (const id of JSON.parse(json) as string[]) {
    if (!UUID.test(id)) return undefined;
    const hex = id.replaceAll("-", "");
    let digits = 0;
    while (digits < UUID_DIGITS && hex[digits] === previous[digits]) digits++;
    const shared = Math.floor(digits / 2);
    packed += shared.toString(16).padStart(2, "0") + hex.slice(2 * shared);
    previous = hex;
  }
  return fromHex(packed);
});

export const unpackUuidList = remembering((packed): readonly string[] | undefined => {
  const ids: string[] = [];
  for (let at = 0, hex = ""; at < packed.length; ) {
    const shared = 2 * Number.parseInt(packed.slice(at, at + 2), 16);
    const end = at + 2 + UUID_DIGITS - shared;
    if (shared > hex.length || end > packed.length) return undefined;
    hex = hex.slice(0, shared) + packed.slice(at + 2, end);
    ids.push(uuidFromHex(hex));
    at = end;
  }
  return ids;
});
