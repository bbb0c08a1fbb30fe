import { xchacha20poly1305 } from "@noble/ciphers/chacha.js";
import sodium from "libsodium-wrappers";
import { newKey, openValue, sealValue } from "@/services/crypto/cipher";
import { boxKeyPair, masterKeysOf, movedTrackerId } from "@/services/crypto/masterKeys";
import { openBlob, openRecord, sealBlob, sealRecord } from "@/services/crypto/records";
import { openBox, sealBox } from "@/services/crypto/sealedBox";
import { openGrant, sealGrant } from "@/services/crypto/trackerKeys";

const hex = (text) => new Uint8Array(Buffer.from(text, "hex"));
const utf8 = (text) => new Uint8Array(Buffer.from(text));

beforeAll(() => sodium.ready);

test("the cipher gives the vector of draft-irtf-cfrg-xchacha-03, A.3.1", () => {
  const key = hex("808182838485868788898a8b8c8d8e8f909192939495969798999a9b9c9d9e9f");
  const nonce = hex("404142434445464748494a4b4c4d4e4f5051525354555657");
  const plain = utf8(
    "Ladies and Gentlemen of the class of '99: If I could offer you only one tip for the future, sunscreen would be it.",
  );
  const sealed = xchacha20poly1305(key, nonce, hex("50515253c0c1c2c3c4c5c6c7")).encrypt(plain);
  expect(Buffer.from(sealed).toString("hex")).toBe(
    "bd6d179d3e83d43b9576579493c0e939572a1700252bfaccbed2902c21396cbb731c7f1b0b4aa6440bf3a82f4eda7e39" +
      "ae64c6708c54c216cb96b72e1213b4522f8c9ba40db5d945b11b69b982c1bb9e3f3fac2bc369488f76b2383565d3fff9" +
      "21f9664c97637da9768812f615c68b13b52e" +
      "c0875924c1c7987947deafd8780acf49",
  );
});

test("sealed JSON is libsodium's XChaCha20-Poly1305, both ways", () => {
  const key = newKey();
  const sealed = Buffer.from(sealValue(key, { note: "naïve 😴" }, "binding"), "base64");
  const [nonce, ours] = [sealed.subarray(0, 24), sealed.subarray(24)];
  const plain = sodium.crypto_aead_xchacha20poly1305_ietf_decrypt(
    null,
    ours,
    "binding",
    nonce,
    key,
  );
  expect([plain.length, JSON.parse(Buffer.from(plain).toString())]).toEqual([
    64,
    { note: "naïve 😴" },
  ]);
  const theirs = sodium.crypto_aead_xchacha20poly1305_ietf_encrypt(
    "[1]",
    "binding",
    null,
    nonce,
    key,
  );
  expect(openValue(key, Buffer.concat([nonce, theirs]).toString("base64"), "binding")).toEqual([1]);
});

test("sealed boxes open in libsodium, and libsodium's open here", () => {
  const [pair, message] = [boxKeyPair(newKey()), newKey()];
  const ours = sealBox(message, pair.publicKey);
  expect([...sodium.crypto_box_seal_open(ours, pair.publicKey, pair.secretKey)]).toEqual([
    ...message,
  ]);
  const theirs = sodium.crypto_box_seal(message, pair.publicKey);
  expect([...openBox(theirs, pair)]).toEqual([...message]);
  expect(() => openBox(theirs, boxKeyPair(newKey()))).toThrow();
});

test("a public key of low order gets a grant that holds nothing", () => {
  const grant = sealGrant(newKey(), Buffer.alloc(32).toString("base64"));
  expect(Buffer.from(grant, "base64")).toHaveLength(32);
  expect(openGrant(grant, boxKeyPair(newKey()))).toBeNull();
});

test("a record opens only with every part of its header, and no nonce comes twice", () => {
  const key = newKey();
  const header = {
    trackerId: "t",
    kind: "entry",
    recordId: "r",
    keyGeneration: 1,
    updatedAt: "2025-01-01T00:00:00.000Z",
    deleted: false,
  };
  const record = { ...header, ...sealRecord(key, header, { note: "x" }) };
  expect(openRecord(key, record)).toEqual({ format: "json", content: { note: "x" } });
  const changes = {
    trackerId: "u",
    kind: "timer",
    recordId: "s",
    keyGeneration: 2,
    updatedAt: "2025-01-01T00:00:00Z",
    deleted: true,
    ciphertext: "not base64",
  };
  for (const [name, value] of Object.entries(changes)) {
    expect(openRecord(key, { ...record, [name]: value })).toBeUndefined();
  }
  const nonces = Array.from({ length: 500 }, () => sealRecord(key, header, {}).nonce);
  expect(new Set(nonces).size).toBe(500);
});

test("a photo opens only as that photo of that tracker and generation", async () => {
  const [key, header] = [newKey(), { trackerId: "t", photoId: "p", generation: 1 }];
  const sealed = await sealBlob(key, header, utf8("jpeg"));
  expect(await openBlob(key, header, sealed)).toEqual(utf8("jpeg"));
  for (const change of [{ trackerId: "u" }, { photoId: "q" }, { generation: 2 }]) {
    expect(await openBlob(key, { ...header, ...change }, sealed)).toBeNull();
  }
});

test("a seed always gives the same account, or no recovery key would work", () => {
  const seed = new Uint8Array(32).fill(7);
  const { userId, identity } = masterKeysOf(seed);
  expect({ userId, ...identity, moved: movedTrackerId(seed, "old") }).toMatchInlineSnapshot(`
{
  "boxKey": "hO4RTZ2kk6fVo3gaC3RhRI7dlPjlxRsh6e7ZKLvDKAM=",
  "moved": "7c8bb5d6-c7f6-8a72-87be-69abeda9c359",
  "signingKey": "1yX6tKn4bsw6ZsptrCB7PRsMz2eEFe7tUimwtTINTK4=",
  "userId": "34a505a0ee3de49ba494f3eeb318e67bdfedcd41",
}
`);
});
