import * as v from "valibot";
import { GrantSchema, OpenInviteSchema, TrackerAccessSchema } from "./access";
import { DeviceInfoSchema } from "./account";
import { AcceptanceSchema, AdmissionSchema } from "./admissions";
import { RELAY_LIMITS } from "./limits";
import {
  PullPageSchema,
  PushedRecordSchema,
  PushResultSchema,
  TrackerCursorSchema,
} from "./records";
import { SignedSchema, SignedStatementSchema } from "./signing";
import {
  Bytes32Schema,
  GenerationSchema,
  InstantSchema,
  LookupSchema,
  listOf,
  MarkSchema,
  ParcelSchema,
  SealedLabelSchema,
  TokenSchema,
  UserIdSchema,
  UuidSchema,
} from "./values";

type Method = "GET" | "PUT" | "POST" | "DELETE";

/** A call's input is one object. Path parameters are taken from it; the rest is body or query. */
const route = <Input extends v.ObjectEntries, Output extends v.GenericSchema>(
  method: Method,
  path: string,
  input: Input,
  output: Output,
) => ({ method, path, input: v.object(input), output });

const { membersPerTracker, devicesPerAccount, trackersPerAccount } = RELAY_LIMITS;
const trackerId = UuidSchema;
const code = LookupSchema;
const grants = listOf(GrantSchema, membersPerTracker * (devicesPerAccount + 1));
const bytes = v.custom<Uint8Array>((input) => ArrayBuffer.isView(input), "Expected bytes");
const Done = v.object({});
const Expiry = v.object({ expiresAt: InstantSchema });

const contact = v.pipe(
  v.string(),
  v.trim(),
  v.maxLength(RELAY_LIMITS.contactLength),
  v.custom<string>((text) => /^\P{Cc}+$/u.test(String(text)), "Expected one line of text"),
);

/** Every call of `RelayClient`, where each is explained. */
export const ROUTES = {
  signIn: route(
    "POST",
    "/auth/signin",
    { contact },
    v.object({ token: TokenSchema, userId: UserIdSchema, needsSignUpCode: v.boolean() }),
  ),
  signOut: route("POST", "/auth/signout", {}, Done),
  deleteAccount: route(
    "POST",
    "/auth/delete",
    { proof: SignedSchema, departures: listOf(SignedSchema, trackersPerAccount) },
    Done,
  ),

  registerDevice: route(
    "PUT",
    "/devices",
    {
      signingKey: Bytes32Schema,
      certificate: SignedSchema,
      proof: SignedSchema,
      sealedName: SealedLabelSchema,
      linkCode: v.optional(code),
      inviteCode: v.optional(code),
      signUpCode: v.optional(v.pipe(v.string(), v.maxLength(200))),
    },
    v.object({ userId: UserIdSchema }),
  ),
  listDevices: route("GET", "/devices", {}, v.object({ devices: v.array(DeviceInfoSchema) })),
  removeDevice: route(
    "POST",
    "/devices/:deviceId/signout",
    { deviceId: UuidSchema, order: v.optional(SignedSchema) },
    Done,
  ),

  createLink: route("PUT", "/links/:code", { code, parcel: ParcelSchema }, Expiry),
  fetchLink: route("GET", "/links/:code", { code }, v.object({ parcel: ParcelSchema })),
  cancelLink: route("DELETE", "/links/:code", { code }, Done),

  publishTracker: route(
    "PUT",
    "/trackers/:trackerId",
    {
      trackerId,
      statements: listOf(SignedStatementSchema, RELAY_LIMITS.statementsPerTracker, 1),
      admissions: listOf(AdmissionSchema, membersPerTracker),
      grants,
    },
    TrackerAccessSchema,
  ),
  getTracker: route(
    "GET",
    "/trackers/:trackerId",
    { trackerId },
    v.object({
      ...TrackerAccessSchema.entries,
      devices: v.array(v.object({ userId: UserIdSchema, certificate: SignedSchema })),
    }),
  ),
  putGrants: route(
    "PUT",
    "/trackers/:trackerId/grants",
    { trackerId, generation: GenerationSchema, grants },
    Done,
  ),
  revoke: route(
    "POST",
    "/trackers/:trackerId/revoke",
    {
      trackerId,
      revision: MarkSchema,
      statement: SignedStatementSchema,
      grants,
      /** Open invites to keep under the new key. All others end. */
      invites: v.optional(
        listOf(
          v.object({ code, invite: SignedSchema, keyParcel: ParcelSchema }),
          RELAY_LIMITS.invitesPerTracker,
        ),
      ),
    },
    TrackerAccessSchema,
  ),
  leave: route("POST", "/trackers/:trackerId/leave", { trackerId, departure: SignedSchema }, Done),
  deleteTracker: route(
    "POST",
    "/trackers/:trackerId/delete",
    { trackerId, statement: SignedStatementSchema },
    TrackerAccessSchema,
  ),
  freeSpace: route(
    "POST",
    "/trackers/:trackerId/free",
    {
      trackerId,
      generation: GenerationSchema,
      pulled: MarkSchema,
      anyKind: v.optional(v.boolean()),
    },
    Done,
  ),

  createInvite: route(
    "POST",
    "/trackers/:trackerId/invites",
    { trackerId, code, invite: SignedSchema, preview: ParcelSchema, keyParcel: ParcelSchema },
    Expiry,
  ),
  listInvites: route(
    "GET",
    "/trackers/:trackerId/invites",
    { trackerId },
    v.object({ invites: v.array(OpenInviteSchema) }),
  ),
  cancelInvite: route("DELETE", "/trackers/:trackerId/invites/:code", { trackerId, code }, Done),
  previewInvite: route(
    "GET",
    "/invites/:code",
    { code },
    v.object({ preview: ParcelSchema, expiresAt: InstantSchema }),
  ),
  acceptInvite: route(
    "POST",
    "/invites/:code/accept",
    { code, ...AcceptanceSchema.entries },
    v.object({ keyParcel: v.nullable(ParcelSchema), tracker: TrackerAccessSchema }),
  ),

  push: route(
    "PUT",
    "/records",
    {
      records: listOf(PushedRecordSchema, RELAY_LIMITS.batchRecords, 1),
      after: v.nullish(MarkSchema),
    },
    PushResultSchema,
  ),
  pull: route(
    "GET",
    "/records",
    {
      since: listOf(TrackerCursorSchema, trackersPerAccount),
      anyKind: v.optional(v.boolean()),
      wait: v.optional(v.pipe(v.number(), v.minValue(0), v.maxValue(RELAY_LIMITS.waitSeconds))),
      limit: v.optional(
        v.pipe(v.number(), v.integer(), v.minValue(1), v.maxValue(RELAY_LIMITS.batchRecords)),
      ),
    },
    PullPageSchema,
  ),

  putBlob: route(
    "PUT",
    "/blobs/:photoId",
    { photoId: UuidSchema, trackerId, generation: GenerationSchema, bytes },
    Done,
  ),
  getBlob: route(
    "GET",
    "/blobs/:photoId",
    { photoId: UuidSchema, trackerId },
    v.object({ generation: GenerationSchema, bytes }),
  ),
  listBlobs: route(
    "GET",
    "/blobs",
    { trackerId, after: v.optional(UuidSchema) },
    v.object({
      blobs: v.array(v.object({ photoId: UuidSchema, generation: GenerationSchema })),
      more: v.boolean(),
    }),
  ),
};

/** Takes a pull as a JSON body, for a cursor that is too long for a URL. */
export const LONG_PULL_PATH = "/records/pull";
/** `removeDevice` as a DELETE, which has no body and so no order. */
export const DEVICE_PATH = "/devices/:deviceId";
/** A smaller body crosses in a few packets either way, and compressing it only adds delay. */
export const COMPRESS_FROM_BYTES = 8192;
/** Carries the generation beside a blob's bytes. */
export const GENERATION_HEADER = "x-key-generation";

export type CallName = keyof typeof ROUTES;
export type CallInput<Name extends CallName> = v.InferOutput<(typeof ROUTES)[Name]["input"]>;
export type CallOutput<Name extends CallName> = v.InferOutput<(typeof ROUTES)[Name]["output"]>;

export const CALL_NAMES = Object.keys(ROUTES) as CallName[];
