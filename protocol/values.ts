import * as v from "valibot";
import { RELAY_LIMITS } from "./limits";

// Valibot's own messages repeat the value that they refuse, so each check here brings its own.
const matching = (pattern: RegExp, expected: string) =>
  v.custom<string>(
    (input) => typeof input === "string" && pattern.test(input),
    `Expected ${expected}`,
  );

// Every record passes here, and this is four times as fast as one anchored pattern.
function isBase64(text: string) {
  const unpadded = text.length - (text.endsWith("==") ? 2 : text.endsWith("=") ? 1 : 0);
  const hasPadInside = text.slice(0, unpadded).includes("=");
  return unpadded > 0 && text.length % 4 === 0 && !hasPadInside && !/[^A-Za-z0-9+/=]/.test(text);
}

export const base64UpTo = (characters: number) =>
  v.custom<string>(
    (input) => typeof input === "string" && input.length <= characters && isBase64(input),
    `Expected base64 of at most ${characters} characters`,
  );

/** A list whose length is checked before its items are. */
export const listOf = <Item extends v.GenericSchema>(item: Item, most: number, least = 0) =>
  v.pipe(
    v.custom<v.InferInput<Item>[]>(
      (input) => Array.isArray(input) && input.length >= least && input.length <= most,
      `Expected a list of ${least} to ${most} items`,
    ),
    v.array(item),
  );

export const UuidSchema = matching(/^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/, "a UUID");
export const UserIdSchema = matching(/^[0-9a-f]{40}$/, "a user id");
/** What stands for an invite or link code on the wire: 16 bytes derived from it, in hex. */
export const LookupSchema = matching(/^[0-9a-f]{32}$/, "32 hex digits");
/** A public key or a SHA-256 hash. */
export const Bytes32Schema = matching(
  /^[A-Za-z0-9+/]{42}[AEIMQUYcgkosw048]=$/,
  "32 bytes in base64",
);
export const SignatureSchema = matching(/^[A-Za-z0-9+/]{85}[AQgw]==$/, "64 bytes in base64");
export const NonceSchema = matching(/^[A-Za-z0-9+/]{32}$/, "24 bytes in base64");
export const InstantSchema = matching(
  /^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d(\.\d{3})?Z$/,
  "an ISO 8601 time in UTC",
);
/** Made by the relay and only handed back to it: a revision or a position. */
export const MarkSchema = matching(/^[0-9a-f.]{1,80}$/, "a mark that the relay gave");
export const KindSchema = matching(/^[a-z][A-Za-z]{0,23}$/, "a kind of 1 to 24 letters");
export const TokenSchema = matching(/^[\w-]{1,128}$/, "a token");

export const GenerationSchema = v.custom<number>(
  (input) => Number.isInteger(input) && Number(input) >= 1 && Number(input) < 2 ** 31,
  "Expected a whole number from 1",
);
export const ParcelSchema = base64UpTo(RELAY_LIMITS.parcelSize);
export const SealedLabelSchema = base64UpTo(RELAY_LIMITS.sealedLabelSize);

export const RoleSchema = v.picklist(["owner", "editor", "viewer"]);
export type Role = v.InferOutput<typeof RoleSchema>;

export const InviteRoleSchema = v.picklist(["editor", "viewer"]);
export type InviteRole = v.InferOutput<typeof InviteRoleSchema>;
