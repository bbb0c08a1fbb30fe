import * as v from "valibot";
import { IdentitySchema } from "./account";
import { RELAY_LIMITS } from "./limits";
import { hashStatement, type Signed, signedDocument } from "./signing";
import {
  Bytes32Schema,
  GenerationSchema,
  InstantSchema,
  listOf,
  ParcelSchema,
  RoleSchema,
  SealedLabelSchema,
  UuidSchema,
} from "./values";

const StatementMemberSchema = v.object({
  ...IdentitySchema.entries,
  role: RoleSchema,
  sealedLabel: SealedLabelSchema,
  addedAt: InstantSchema,
});

const StatementSchema = v.object({
  trackerId: UuidSchema,
  generation: GenerationSchema,
  keyId: UuidSchema,
  /** `hashTrackerKey` of this generation's key. */
  keyHash: Bytes32Schema,
  /** `hashStatement` of the statement before; null in the first. */
  previousHash: v.nullable(Bytes32Schema),
  /** The previous key, encrypted under this one. */
  sealedPreviousKey: v.nullable(ParcelSchema),
  members: listOf(StatementMemberSchema, RELAY_LIMITS.membersPerTracker, 1),
  deleted: v.boolean(),
});
export type Statement = v.InferOutput<typeof StatementSchema>;

/** The owner's signed description of one generation of a tracker: its key and its members. */
export const trackerStatement = signedDocument("tracker-statement", StatementSchema);

export const ownerOf = (statement: Statement) =>
  statement.members.find((member) => member.role === "owner");

/**
 * Checks one statement of a tracker's chain, and returns null if it fails. Generations rise but may
 * skip, which lets the statement that settles a fork outrank both branches. `mayStartLate` is
 * for a chain that has dropped its oldest statements.
 */
export function verifyStatement(
  signed: Signed,
  expected: {
    trackerId: string;
    ownerKey: string;
    previous: Signed | undefined;
    mayStartLate?: boolean;
  },
): Statement | null {
  const { trackerId, ownerKey, previous, mayStartLate } = expected;
  const statement = trackerStatement.verify(signed, ownerKey);
  if (statement?.trackerId !== trackerId) return null;

  const { members } = statement;
  const owners = members.filter((member) => member.role === "owner");
  if (owners.length !== 1 || owners[0]?.signingKey !== ownerKey) return null;
  if (new Set(members.map((member) => member.signingKey)).size !== members.length) return null;

  if (!previous) return statement.previousHash === null || mayStartLate ? statement : null;
  const before = trackerStatement.read(previous);
  const follows =
    before !== null &&
    statement.generation > before.generation &&
    statement.previousHash === hashStatement(previous);
  return follows ? statement : null;
}
