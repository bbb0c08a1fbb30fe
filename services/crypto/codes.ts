import { toBase64 } from "@exodus/bytes/base64.js";
import { ed25519 } from "@noble/curves/ed25519.js";
import { scryptAsync } from "@noble/hashes/scrypt.js";
import { bytesToHex, randomBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { LIFETIMES } from "@/protocol/limits";
import { bindingOf, deriveKey, KEY_BYTES } from "@/services/crypto/cipher";

const CODE_LENGTHS = { invite: 12, link: 20 } as const;
export type CodeKind = keyof typeof CODE_LENGTHS;

const CROCKFORD = "0123456789ABCDEFGHJKMNPQRSTVWXYZ";
const STRETCH = { N: 2 ** 13, r: 8, p: 1, dkLen: KEY_BYTES };
const QR_TARGETS: Record<CodeKind, string> = {
  invite: "privatetracker://join?",
  link: "privatetracker://account/link?",
};

type CodeReading =
  | { code: string }
  | { fault: "codeCharacter"; character: string }
  | { fault: "codeLength"; length: number; expected: number };

export const newCode = (kind: CodeKind): string =>
  Array.from(randomBytes(CODE_LENGTHS[kind]), (byte) => CROCKFORD[byte % 32]).join("");

/** In groups of four, as it is shown. */
export const formatCode = (code: string): string => code.replace(/(.{4})(?=.)/g, "$1-");

/** Case, spaces, dashes, and letters that look like 0 or 1 do not matter. */
function readBareCode(kind: CodeKind, typed: string): CodeReading {
  const code = typed.replace(/[\s-]/g, "").replace(/O/g, "0").replace(/[IL]/g, "1");
  const character = [...code].find((letter) => !CROCKFORD.includes(letter));
  if (character) return { fault: "codeCharacter", character };
  const expected = CODE_LENGTHS[kind];
  return code.length === expected
    ? { code }
    : { fault: "codeLength", length: code.length, expected };
}

/** Also finds a code among other words, if it is in groups as it is shown, or is the only match. */
export function readCode(kind: CodeKind, typed: string): CodeReading {
  const text = typed
    .normalize("NFKC")
    .toUpperCase()
    .replace(/[\u200b-\u200f]/g, "")
    .replace(/[\u2010-\u2015]/g, "-");
  const whole = readBareCode(kind, text);
  if ("code" in whole) return whole;
  const words = (text.match(/[0-9A-Z]+(-[0-9A-Z]+)*/g) ?? []).filter(
    (word) => word.replaceAll("-", "").length === CODE_LENGTHS[kind],
  );
  const grouped = words.filter((word) => /^(\w{4}-)+\w{4}$/.test(word));
  const [found, ...others] = new Set(grouped.length > 0 ? grouped : words);
  return found && others.length === 0 ? readBareCode(kind, found) : whole;
}

/** Numbers the 48-hour periods. An invite's salt is the period in which its owner made it. */
export const invitePeriodAt = (now: number): number => Math.floor(now / LIFETIMES.invite);

/**
 * An invite code is short enough to be guessed offline, so each guess is made to cost, and tests
 * only the invites of one `period`. Those of the first release had none.
 */
export const codeSecret = async (kind: CodeKind, code: string, period?: number) =>
  kind === "invite"
    ? scryptAsync(code, bindingOf("invite-code", period ?? ""), STRETCH)
    : deriveKey(utf8ToBytes(code), "link-code");

/** The relay gets only `lookup`, from which the other keys cannot be derived. */
export const codeKeys = (secret: Uint8Array) => ({
  lookup: bytesToHex(deriveKey(secret, "code-lookup").subarray(0, 16)),
  parcelKey: deriveKey(secret, "code-parcel"),
});

export function inviteKeyPair(secret: Uint8Array) {
  const inviteSecret = deriveKey(secret, "code-signing");
  return { inviteSecret, inviteKey: toBase64(ed25519.getPublicKey(inviteSecret)) };
}

export interface QrContent {
  kind: CodeKind;
  relayUrl: string;
  code: string;
}

/** A link into the app, never to the relay: a page that the relay serves could read the code. */
export const formatQr = ({ kind, relayUrl, code }: QrContent): string =>
  `${QR_TARGETS[kind]}${new URLSearchParams({ relay: relayUrl, code })}`;

/** Null for any other QR code. The address is as it came: check it before use. */
export function readQr(text: string): QrContent | null {
  const link = text.trim();
  const kind = (["invite", "link"] as const).find((name) => link.startsWith(QR_TARGETS[name]));
  if (!kind) return null;
  const query = new URLSearchParams(link.slice(QR_TARGETS[kind].length));
  const relayUrl = query.get("relay");
  const reading = readCode(kind, query.get("code") ?? "");
  return relayUrl && "code" in reading ? { kind, relayUrl, code: reading.code } : null;
}
