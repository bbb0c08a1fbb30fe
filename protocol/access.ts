import * as v from "valibot";
import { AdmissionSchema } from "./admissions";
import { SignedSchema, SignedStatementSchema } from "./signing";
import {
  base64UpTo,
  InstantSchema,
  InviteRoleSchema,
  LookupSchema,
  MarkSchema,
  RoleSchema,
  UserIdSchema,
  UuidSchema,
} from "./values";

/** The newest tracker key in a sealed box, for one device or (deviceId null) the master key. */
export const GrantSchema = v.object({
  userId: UserIdSchema,
  deviceId: v.nullable(UuidSchema),
  sealedKey: base64UpTo(256),
});
export type Grant = v.InferOutput<typeof GrantSchema>;

/** A member as the relay reports them. Only the signed parts prove anything. */
const MemberInfoSchema = v.object({
  userId: UserIdSchema,
  role: RoleSchema,
  /** `left` has no access but is still in the statement or admitted: the owner should rotate. */
  status: v.picklist(["active", "left", "removed"]),
  /** Their latest admission, kept for good: it pins the owner on their own new devices. */
  admission: v.nullable(AdmissionSchema),
  departure: v.nullable(SignedSchema),
  /** They are active, and the relay holds no grant to their master key. */
  lacksGrant: v.optional(v.boolean()),
});
export type MemberInfo = v.InferOutput<typeof MemberInfoSchema>;

/** Who is in a tracker, and the caller's way to its key. */
export const TrackerAccessSchema = v.object({
  trackerId: UuidSchema,
  /** Changes whenever anything else here does. */
  revision: MarkSchema,
  /** The whole chain, oldest first. */
  statements: v.array(SignedStatementSchema),
  members: v.array(MemberInfoSchema),
  /** The caller's own, for the newest generation. */
  grants: v.array(GrantSchema),
});
export type TrackerAccess = v.InferOutput<typeof TrackerAccessSchema>;

export const OpenInviteSchema = v.object({
  code: LookupSchema,
  role: InviteRoleSchema,
  /** The owner's signed terms. */
  invite: SignedSchema,
  expiresAt: InstantSchema,
});
