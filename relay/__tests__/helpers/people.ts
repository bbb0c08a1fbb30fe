import { randomBytes, randomUUID } from "node:crypto";
import { ed25519 } from "@noble/curves/ed25519.js";
import { deletionProof, deviceCertificate, signInProof } from "@/protocol/account";
import { departureNotice, inviteTerms, signAcceptance } from "@/protocol/admissions";
import type { ConnectRelay } from "@/protocol/client";
import { hashStatement, hashToken, userIdOf } from "@/protocol/signing";
import { trackerStatement } from "@/protocol/statements";

// Signatures are real. Whatever the relay cannot open is random bytes.
export const noise = (bytes = 32) => randomBytes(bytes).toString("base64");
export const newCode = () => randomBytes(16).toString("hex");
const INSTANT = "2027-01-01T00:00:00.000Z";

interface Address {
  origin: string;
  connect: ConnectRelay;
}

function keyPair() {
  const { secretKey, publicKey } = ed25519.keygen();
  return { secretKey, signingKey: Buffer.from(publicKey).toString("base64") };
}

export function newPerson() {
  const { secretKey, signingKey } = keyPair();
  return { secretKey, identity: { signingKey, boxKey: noise() }, userId: userIdOf(signingKey) };
}

export function registration(
  person,
  token,
  { origin, intent = "create", deviceId = randomUUID() },
) {
  const proof = { tokenHash: hashToken(token), origin, deviceId, intent };
  return {
    signingKey: person.identity.signingKey,
    certificate: deviceCertificate.sign({ deviceId, publicKey: noise() }, person.secretKey),
    proof: signInProof.sign(proof, person.secretKey),
    sealedName: noise(),
  };
}

export async function signIn({ origin, connect }: Address, contact = "pat@example.org") {
  const { token } = await connect(origin).signIn({ contact });
  return { token, relay: connect(origin, token) };
}

/** A person on one registered device. */
export async function signUp(address: Address, person = newPerson(), { intent, ...codes } = {}) {
  const { token, relay } = await signIn(address);
  const deviceId = randomUUID();
  const device = registration(person, token, { origin: address.origin, intent, deviceId });
  await relay.registerDevice({ ...device, ...codes });
  return { ...person, token, relay, deviceId };
}

export const deletionBy = ({ token, relay, secretKey }) =>
  deletionProof.sign({ tokenHash: hashToken(token), origin: relay.origin }, secretKey);

export const grantsFor = (people) =>
  people.map(({ userId }) => ({ userId, deviceId: null, sealedKey: noise(80) }));

/** `members` are `[person, role]` pairs beside the owner. */
export function nextStatement(tracker, members = [], changes = {}) {
  const { trackerId, owner, statements } = tracker;
  const previous = statements.at(-1);
  const content = {
    trackerId,
    generation: statements.length + 1,
    keyId: randomUUID(),
    keyHash: noise(),
    previousHash: previous ? hashStatement(previous) : null,
    sealedPreviousKey: previous ? noise(72) : null,
    members: [[owner, "owner"], ...members].map(([{ identity }, role]) => ({
      ...identity,
      role,
      sealedLabel: noise(),
      addedAt: INSTANT,
    })),
    deleted: false,
    ...changes,
  };
  return trackerStatement.sign(content, owner.secretKey);
}

export const publication = ({ trackerId, statements }, admissions = [], grants = []) => ({
  trackerId,
  statements,
  admissions,
  grants,
});

export async function createTracker(owner, trackerId = randomUUID()) {
  const tracker = { trackerId, owner, statements: [] };
  tracker.statements.push(nextStatement(tracker));
  await owner.relay.publishTracker(publication(tracker, [], grantsFor([owner])));
  return tracker;
}

export async function rotation(tracker, members = [], changes = {}) {
  const { trackerId, owner } = tracker;
  const { revision } = await owner.relay.getTracker({ trackerId });
  const grants = grantsFor([owner, ...members.map(([person]) => person)]);
  return { trackerId, revision, statement: nextStatement(tracker, members, changes), grants };
}

export async function rotate(tracker, members = []) {
  const request = await rotation(tracker, members);
  const access = await tracker.owner.relay.revoke(request);
  tracker.statements.push(request.statement);
  return access;
}

export function draftInvite({ trackerId, owner, statements }, role = "editor") {
  const { secretKey, signingKey: inviteKey } = keyPair();
  const terms = { trackerId, generation: statements.length, role, expiresAt: INSTANT, inviteKey };
  const invite = inviteTerms.sign(terms, owner.secretKey);
  const request = { trackerId, code: newCode(), invite, preview: noise(), keyParcel: noise() };
  return { request, code: request.code, secretKey, inviteKey, owner };
}

export async function invite(tracker, role = "editor") {
  const draft = draftInvite(tracker, role);
  await tracker.owner.relay.createInvite(draft.request);
  return draft;
}

export function acceptance({ request, inviteKey, secretKey, owner }, person) {
  const claim = {
    trackerId: request.trackerId,
    inviteKey,
    member: person.identity,
    owner: owner.identity,
    sealedLabel: noise(),
    addedAt: INSTANT,
  };
  const keys = { master: person.secretKey, invite: secretKey };
  return { code: request.code, ...signAcceptance(claim, keys) };
}

export async function join(tracker, person, role = "editor") {
  const draft = await invite(tracker, role);
  const joined = await person.relay.acceptInvite(acceptance(draft, person));
  const { admission } = joined.tracker.members.find(({ userId }) => userId === person.userId);
  const notice = { trackerId: tracker.trackerId, inviteKey: draft.inviteKey };
  return { admission, departure: departureNotice.sign(notice, person.secretKey) };
}

export const newRecord = ({ trackerId, statements }, changes = {}) => ({
  recordId: randomUUID(),
  trackerId,
  kind: "entry",
  keyGeneration: statements.length,
  nonce: noise(24),
  ciphertext: noise(80),
  updatedAt: INSTANT,
  deleted: false,
  ...changes,
});

export const newRecords = (tracker, count, changes = {}) =>
  Array.from({ length: count }, () => newRecord(tracker, changes));

/** Pushes a photo's record, and returns what `putBlob` and `getBlob` need beside the bytes. */
export async function newPhoto(tracker, { relay } = tracker.owner) {
  const meta = newRecord(tracker, { kind: "photoMeta" });
  await relay.push({ records: [meta] });
  const { trackerId, recordId: photoId, keyGeneration: generation } = meta;
  return { meta, photo: { trackerId, photoId, generation } };
}

export const edited = (record, changes = {}) => ({
  ...record,
  nonce: noise(24),
  replaces: record.nonce,
  ...changes,
});

/** Keeps a cursor as a device does. */
export function follower({ relay }) {
  const marks = new Map();
  const update = (trackerId, change) => {
    const blank = { trackerId, revision: null, pulled: null, written: null };
    marks.set(trackerId, { ...blank, ...marks.get(trackerId), ...change });
  };
  async function pull(options = {}, signal = undefined) {
    const page = await relay.pull({ since: [...marks.values()], ...options }, signal);
    for (const { trackerId } of page.resets) update(trackerId, { written: null });
    for (const at of page.cursor) update(at.trackerId, at);
    return page;
  }
  return {
    marks,
    pull,
    async pullAll(options = {}) {
      const pages = [await pull(options)];
      while (pages.at(-1).more) pages.push(await pull(options));
      return pages.flatMap((page) => page.records);
    },
    async push(records) {
      const [{ trackerId }] = records;
      const result = await relay.push({ records, after: marks.get(trackerId)?.written });
      update(trackerId, { written: result.written });
      return result;
    },
  };
}

/** `ok`, or the code that the call was refused with. */
export const outcomeOf = (call: Promise<unknown>) =>
  call.then(
    () => "ok",
    (error) => error.code ?? error.name,
  );

export const pause = (milliseconds: number) => new Promise((go) => setTimeout(go, milliseconds));
