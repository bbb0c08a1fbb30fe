import * as v from "valibot";
import { SignedSchema, signedDocument } from "./signing";
import { Bytes32Schema, InstantSchema, SealedLabelSchema, UuidSchema } from "./values";

/** A person's master public keys: Ed25519 to sign and X25519 to receive. */
export const IdentitySchema = v.object({ signingKey: Bytes32Schema, boxKey: Bytes32Schema });
export type Identity = v.InferOutput<typeof IdentitySchema>;

/** The master key vouches for a device's X25519 key. */
export const deviceCertificate = signedDocument(
  "device-certificate",
  v.object({ deviceId: UuidSchema, publicKey: Bytes32Schema }),
);

/** Ties a proof to one token (`hashToken`) at one relay (`RelayClient.origin`). */
const sessionEntries = { tokenHash: Bytes32Schema, origin: v.pipe(v.string(), v.maxLength(300)) };

/** The master key claims a token for a device. `create` also succeeds if the account exists. */
export const signInProof = signedDocument(
  "sign-in",
  v.object({ ...sessionEntries, deviceId: UuidSchema, intent: v.picklist(["create", "join"]) }),
);

/** The master key asks for the account and its trackers to be erased. */
export const deletionProof = signedDocument("delete-account", v.object(sessionEntries));

/** The master key tells the device with this certified key to drop the account's keys. */
export const signOutOrder = signedDocument(
  "sign-out-device",
  v.object({ deviceId: UuidSchema, publicKey: Bytes32Schema }),
);

export const DeviceInfoSchema = v.object({
  deviceId: UuidSchema,
  certificate: SignedSchema,
  sealedName: SealedLabelSchema,
  addedAt: InstantSchema,
  /** Right to within five minutes. */
  lastSyncAt: v.nullable(InstantSchema),
});
