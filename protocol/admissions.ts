import * as v from "valibot";
import { IdentitySchema } from "./account";
import { isSignedBy, SignedSchema, signedDocument, signText, userIdOf } from "./signing";
import {
  Bytes32Schema,
  base64UpTo,
  GenerationSchema,
  InstantSchema,
  InviteRoleSchema,
  SealedLabelSchema,
  SignatureSchema,
  UuidSchema,
} from "./values";

const InviteTermsSchema = v.object({
  trackerId: UuidSchema,
  generation: GenerationSchema,
  role: InviteRoleSchema,
  expiresAt: InstantSchema,
  /** The public half of the Ed25519 key that is derived from the code. */
  inviteKey: Bytes32Schema,
  /** The code's parcel key, sealed for the owner, who needs it to issue the invite again. */
  ownerCopy: v.optional(base64UpTo(256)),
  /** In an invite that was issued again: the generation whose key seals the invitee's label. */
  firstGeneration: v.optional(GenerationSchema),
  /** In the same: the key that it was issued for, since that generation may be signed again. */
  keyId: v.optional(UuidSchema),
});
type InviteTerms = v.InferOutput<typeof InviteTermsSchema>;

/** The owner lets whoever holds the invite key in. */
export const inviteTerms = signedDocument("invite", InviteTermsSchema);

/** Whether an invite was issued for this statement, and not for another. */
export const isIssuedFor = (terms: InviteTerms, statement: { generation: number; keyId: string }) =>
  terms.generation === statement.generation && (terms.keyId ?? statement.keyId) === statement.keyId;

const JoinClaimSchema = v.object({
  trackerId: UuidSchema,
  inviteKey: Bytes32Schema,
  member: IdentitySchema,
  owner: IdentitySchema,
  sealedLabel: SealedLabelSchema,
  addedAt: InstantSchema,
});
type JoinClaim = v.InferOutput<typeof JoinClaimSchema>;

export const joinClaim = signedDocument("join-claim", JoinClaimSchema);
const COUNTERSIGNATURE = "join-claim-invite";

/** The invitee's half of an admission: one claim, signed by their master key and the invite key. */
export const AcceptanceSchema = v.object({ claim: SignedSchema, inviteSignature: SignatureSchema });
export type Acceptance = v.InferOutput<typeof AcceptanceSchema>;

/**
 * The relay adds the owner's half only on accept. Were it in the preview, the holder of a cancelled
 * or expired code could put an admission together alone.
 */
export const AdmissionSchema = v.object({ ...AcceptanceSchema.entries, invite: SignedSchema });
export type Admission = v.InferOutput<typeof AdmissionSchema>;

export function signAcceptance(
  content: JoinClaim,
  secretKeys: { master: Uint8Array; invite: Uint8Array },
): Acceptance {
  const claim = joinClaim.sign(content, secretKeys.master);
  return { claim, inviteSignature: signText(COUNTERSIGNATURE, claim.payload, secretKeys.invite) };
}

export type Admitted = JoinClaim & InviteTerms & { userId: string };

/** What an admission says, with no check of its signatures. */
export function readAdmission(admission: Admission): Admitted | null {
  const claim = joinClaim.read(admission.claim);
  const terms = inviteTerms.read(admission.invite);
  if (!claim || claim.trackerId !== terms?.trackerId || claim.inviteKey !== terms.inviteKey) {
    return null;
  }
  return { ...claim, ...terms, userId: userIdOf(claim.member.signingKey) };
}

/**
 * Checks all three signatures. The caller still checks that `owner` is the pinned one, that the
 * invite key admitted nobody else, and the generation: only an admission to the newest adds a
 * member, since a later statement has either listed them or left them out.
 */
export function verifyAdmission(admission: Admission, trackerId: string): Admitted | null {
  const admitted = readAdmission(admission);
  if (admitted?.trackerId !== trackerId) return null;
  const countersigned = { payload: admission.claim.payload, signature: admission.inviteSignature };
  const isGenuine =
    inviteTerms.verify(admission.invite, admitted.owner.signingKey) &&
    joinClaim.verify(admission.claim, admitted.member.signingKey) &&
    isSignedBy(COUNTERSIGNATURE, countersigned, admitted.inviteKey);
  return isGenuine ? admitted : null;
}

/**
 * Orders one person's admissions. After a restore the relay and a device can each hold another, and
 * both settle on the later.
 */
export const isLaterAdmission = (one: Admitted, other: Admitted): boolean =>
  one.userId === other.userId &&
  (one.generation === other.generation
    ? one.addedAt + one.inviteKey > other.addedAt + other.inviteKey
    : one.generation > other.generation);

/**
 * A member's signed notice that they left. The invite key tells this membership from a later one.
 */
export const departureNotice = signedDocument(
  "departure",
  v.object({ trackerId: UuidSchema, inviteKey: Bytes32Schema }),
);
