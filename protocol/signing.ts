import { ed25519 } from "@noble/curves/ed25519.js";
import { sha256 } from "@noble/hashes/sha2.js";
import { bytesToHex, concatBytes, utf8ToBytes } from "@noble/hashes/utils.js";
import { base64 } from "@scure/base";
import * as v from "valibot";
import { RELAY_LIMITS } from "./limits";
import { SignatureSchema } from "./values";

// The first signature and the first check each build a table in one go. This window makes that
// three times as quick as the default, and the later ones barely slower.
ed25519.Point.BASE.precompute(4);

/** `payload` is JSON, stored and sent as the very text that was signed. */
const signedUpTo = (size: number) =>
  v.object({ payload: v.pipe(v.string(), v.maxLength(size)), signature: SignatureSchema });

export const SignedStatementSchema = signedUpTo(RELAY_LIMITS.statementSize);
export const SignedSchema = signedUpTo(RELAY_LIMITS.signedPayloadSize);
export type Signed = v.InferOutput<typeof SignedSchema>;

/** Starts all signed, hashed or derived bytes, so that none can serve another purpose. */
export const purposeLabel = (purpose: string) => `private-tracker/${purpose}/v1\n`;

const labelled = (purpose: string, content: string | Uint8Array) =>
  concatBytes(
    utf8ToBytes(purposeLabel(purpose)),
    typeof content === "string" ? utf8ToBytes(content) : content,
  );

const hash = (purpose: string, content: string | Uint8Array) => sha256(labelled(purpose, content));

/** A user id proves itself: it is a hash of the master signing key (given in base64). */
export const userIdOf = (signingKey: string) =>
  bytesToHex(hash("user-id", base64.decode(signingKey)).subarray(0, 20));

export const hashToken = (token: string) => base64.encode(hash("token-hash", token));
export const hashTrackerKey = (key: Uint8Array) => base64.encode(hash("key-hash", key));
export const hashStatement = (statement: Signed) =>
  base64.encode(hash("statement-hash", statement.payload));

export function signText(purpose: string, text: string, secretKey: Uint8Array): string {
  return base64.encode(ed25519.sign(labelled(purpose, text), secretKey));
}

export function isSignedBy(purpose: string, signed: Signed, publicKey: string): boolean {
  return ed25519.verify(
    base64.decode(signed.signature),
    labelled(purpose, signed.payload),
    base64.decode(publicKey),
    { zip215: false },
  );
}

interface SignedDocument<Content> {
  sign(content: Content, secretKey: Uint8Array): Signed;
  /** The content if it is well formed and `publicKey` (base64) signed it; else null. */
  verify(signed: Signed, publicKey: string): Content | null;
  /** The content with no check of the signature, for a document that was verified before. */
  read(signed: Signed): Content | null;
}

export function signedDocument<Content>(
  purpose: string,
  schema: v.GenericSchema<unknown, Content>,
): SignedDocument<Content> {
  const payloadSchema = v.pipe(v.string(), v.parseJson(), schema);
  const read = ({ payload }: Signed) => {
    const result = v.safeParse(payloadSchema, payload, { abortEarly: true });
    return result.success ? result.output : null;
  };
  return {
    read,
    sign(content, secretKey) {
      // Parsing drops stray properties, which would otherwise reach the relay in the clear.
      const payload = JSON.stringify(v.parse(schema, content));
      return { payload, signature: signText(purpose, payload, secretKey) };
    },
    verify: (signed, publicKey) => (isSignedBy(purpose, signed, publicKey) ? read(signed) : null),
  };
}
