import { createHash, createPublicKey, verify } from "node:crypto";
import fc from "fast-check";
import { deletionProof, signInProof } from "@/protocol/account";
import { verifyAdmission } from "@/protocol/admissions";
import { formatCursor, splitCursor } from "@/protocol/records";
import { hashToken } from "@/protocol/signing";
import { verifyStatement } from "@/protocol/statements";
import {
  acceptance,
  draftInvite,
  newPerson,
  nextStatement,
} from "@/relay/__tests__/helpers/people";

const trackerId = "00000000-0000-4000-8000-000000000001";
const otherId = "00000000-0000-4000-8000-000000000002";
const [owner, guest] = [newPerson(), newPerson()];
const ownerKey = owner.identity.signingKey;
const first = nextStatement({ trackerId, owner, statements: [] });
const tracker = { trackerId, owner, statements: [first] };
const session = { tokenHash: hashToken("token"), origin: "https://relay.example" };

test("the signed and hashed bytes are the documented ones, as OpenSSL sees them", () => {
  const rawKey = Buffer.from(ownerKey, "base64");
  const jwk = { kty: "OKP", crv: "Ed25519", x: rawKey.toString("base64url") };
  const bytes = Buffer.from(`private-tracker/tracker-statement/v1\n${first.payload}`);
  const signature = Buffer.from(first.signature, "base64");
  expect(verify(null, bytes, createPublicKey({ key: jwk, format: "jwk" }), signature)).toBe(true);
  const digest = createHash("sha256").update("private-tracker/user-id/v1\n").update(rawKey);
  expect(owner.userId).toBe(digest.digest("hex").slice(0, 40));
});

test("a signature serves one purpose, and a stray property is not signed", () => {
  const signIn = signInProof.sign(
    { ...session, deviceId: otherId, intent: "join", seed: "secret" },
    owner.secretKey,
  );
  expect(signInProof.verify(signIn, ownerKey)).toMatchObject(session);
  expect(deletionProof.verify(signIn, ownerKey)).toBeNull();
  expect(signIn.payload).not.toContain("secret");
});

test("a statement must be the pinned owner's next one for this tracker", () => {
  const check = (signed) => verifyStatement(signed, { trackerId, ownerKey, previous: first });
  const second = nextStatement(tracker, [[guest, "viewer"]]);
  expect(check(second).generation).toBe(2);
  for (const signed of [
    first,
    { ...second, payload: second.payload.replace("viewer", "editor") },
    nextStatement({ ...tracker, owner: guest }),
    nextStatement({ ...tracker, trackerId: otherId }),
    nextStatement({ ...tracker, statements: [second] }),
    nextStatement(tracker, [], { generation: 1 }),
    nextStatement(tracker, [[guest, "owner"]]),
    nextStatement(tracker, [
      [guest, "viewer"],
      [guest, "editor"],
    ]),
  ]) {
    expect(check(signed)).toBeNull();
  }
  expect(verifyStatement(second, { trackerId, ownerKey, previous: undefined })).toBeNull();
});

test("an admission needs the owner's, the member's and the invite's signatures", () => {
  const draft = draftInvite(tracker);
  const admission = { ...acceptance(draft, guest), invite: draft.request.invite };
  const { secretKey } = newPerson();
  expect(verifyAdmission(admission, trackerId).userId).toBe(guest.userId);
  expect(verifyAdmission(admission, otherId)).toBeNull();
  for (const change of [
    { invite: { ...admission.invite, signature: first.signature } },
    { invite: draftInvite(tracker).request.invite },
    acceptance(draft, { ...guest, secretKey }),
    acceptance({ ...draft, secretKey }, guest),
  ]) {
    expect(verifyAdmission({ ...admission, ...change }, trackerId)).toBeNull();
  }
});

test("a cursor survives its trip through a URL", () => {
  const mark = fc.option(fc.stringMatching(/^[0-9a-f.]{1,40}$/));
  const cursor = fc.array(
    fc.record({ trackerId: fc.uuid(), revision: mark, pulled: mark, written: mark }),
  );
  const property = fc.property(cursor, (marks) => {
    expect(splitCursor(encodeURIComponent(formatCursor(marks)))).toEqual(marks);
  });
  fc.assert(property, { seed: 1 });
});
