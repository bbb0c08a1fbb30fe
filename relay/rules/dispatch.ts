import * as v from "valibot";
import { refusal } from "@/protocol/errors";
import { type CallName, ROUTES } from "@/protocol/routes";
import { hashToken } from "@/protocol/signing";
import { getBlob, listBlobs, putBlob } from "./blobs";
import type { Caller, Facilities, Rule } from "./call";
import { finishErasures } from "./deletions";
import { deleteAccount } from "./erasure";
import { freeSpace } from "./freeSpace";
import { deleteTracker, revoke } from "./generations";
import { acceptInvite, cancelInvite, createInvite, listInvites, previewInvite } from "./invites";
import { cancelLink, createLink, fetchLink } from "./links";
import { getTracker, leave, putGrants } from "./members";
import { publishTracker } from "./publish";
import { pull } from "./pull";
import { push } from "./push";
import { findCaller, listDevices, registerDevice, removeDevice, signIn, signOut } from "./sessions";

/** All that a provisional token may do. */
const TOKEN_RULES = { signOut, registerDevice, fetchLink, previewInvite };
type TokenCallName = keyof typeof TOKEN_RULES;
type DeviceCallName = Exclude<CallName, TokenCallName | "signIn">;

/** For a rule that may delete a tracker: it answers once the tracker's content is gone. */
const thenErase =
  <Name extends "publishTracker" | "deleteTracker">(rule: Rule<Name>): Rule<Name> =>
  async (call, input) => {
    const output = await rule(call, input);
    await finishErasures(call.store, [input.trackerId]);
    return output;
  };

const DEVICE_RULES: { [Name in DeviceCallName]: Rule<Name> } = {
  deleteAccount,
  listDevices,
  removeDevice,
  createLink,
  cancelLink,
  publishTracker: thenErase<"publishTracker">(publishTracker),
  getTracker,
  putGrants,
  revoke,
  leave,
  deleteTracker: thenErase<"deleteTracker">(deleteTracker),
  freeSpace,
  createInvite,
  listInvites,
  cancelInvite,
  acceptInvite,
  push,
  pull,
  putBlob,
  getBlob,
  listBlobs,
};

const isTokenCall = (name: CallName): name is TokenCallName => name in TOKEN_RULES;

/** Comes before the body is read, so that a stranger costs one look-up. Null for a sign-in. */
export async function identify(
  facilities: Facilities,
  name: CallName,
  token: string | undefined,
): Promise<Caller | null> {
  if (name === "signIn") return null;
  if (!token) throw refusal("unknown_token", "Sign in first");
  const caller = await findCaller(facilities, hashToken(token));
  if (!caller.device && !isTokenCall(name)) throw refusal("device_required");
  return caller;
}

/** The reason names the field and never repeats its value. */
function parseInput(name: CallName, raw: unknown) {
  const result = v.safeParse(ROUTES[name].input, raw, { abortEarly: true });
  if (result.success) return result.output;
  const [issue] = result.issues;
  const expected =
    issue.type === "custom" ? issue.message : `Expected ${issue.expected ?? "a value"}`;
  const reason = issue.input === undefined ? "Missing" : expected;
  throw refusal("bad_request", `${v.getDotPath(issue) ?? "body"}: ${reason}`);
}

export async function dispatch(
  facilities: Facilities,
  request: {
    name: CallName;
    caller: Caller | null;
    input: unknown;
    hangUp: Promise<unknown>;
    reserve?: (bytes: number) => void;
  },
): Promise<object> {
  const { name, caller, hangUp, reserve = () => {} } = request;
  // The schema and the rule are chosen by the same name, which the types cannot follow.
  const input = parseInput(name, request.input) as never;
  if (name === "signIn") return signIn(facilities, input);
  if (!caller) throw refusal("unknown_token");

  if (isTokenCall(name)) return TOKEN_RULES[name]({ ...facilities, ...caller }, input);
  const { tokenHash, device } = caller;
  if (!device) throw refusal("device_required");
  // Spreading these is slow enough to show in a profile.
  const { store, waiters, policy, now, randomHex } = facilities;
  const { userId } = device;
  const call = {
    store,
    waiters,
    policy,
    now,
    randomHex,
    tokenHash,
    device,
    userId,
    hangUp,
    reserve,
  };
  return DEVICE_RULES[name](call, input);
}
