import { scryptSync } from "node:crypto";
import fc from "fast-check";
import {
  codeKeys,
  codeSecret,
  formatCode,
  formatQr,
  newCode,
  readCode,
  readQr,
} from "@/services/crypto/codes";
import { readRecoveryWords, wordsOfSeed } from "@/services/crypto/recoveryWords";

test("a code reads the same however it is typed", () => {
  expect(formatCode("01ABCDEFGH12")).toBe("01AB-CDEF-GH12");
  for (const typed of ["01AB-CDEF-GH12", " oiab cdef ghl2\n", "OLAB–CDEF—GHI2", "０1ABCDEFGH12"]) {
    expect(readCode("invite", typed)).toEqual({ code: "01ABCDEFGH12" });
  }
});

test.each([
  "Here is the code: 01AB-CDEF-GH12",
  "Relationship tracker, code «01ab–cdef–gh12». See you on 2025-03-10!",
  "Der Code ist 01ABCDEFGH12.",
])("a code is found in %s", (text) => {
  expect(readCode("invite", text)).toEqual({ code: "01ABCDEFGH12" });
});

test.each(["01AB-CDEF-GH12 or 01AB-CDEF-GH13", "Link with 01AB-CDEF-GH12-3456-789A"])(
  "no invite code is guessed from %s",
  (text) => expect(readCode("invite", text)).toHaveProperty("fault"),
);

test("a wrong length or character is named", () => {
  expect(readCode("link", "01AB-CDEF-GH12")).toEqual({
    fault: "codeLength",
    length: 12,
    expected: 20,
  });
  expect(readCode("invite", "01AB-CDEF-GHU2")).toEqual({ fault: "codeCharacter", character: "U" });
});

test.each(["invite", "link"])("a QR code carries a new %s code and its relay", (kind) => {
  const content = { kind, relayUrl: "http://192.168.1.4:8080", code: newCode(kind) };
  expect(readQr(formatQr(content))).toEqual(content);
  expect(readQr(formatQr(content).slice(0, -1))).toBeNull();
  expect(readQr(`https://example.com/?${formatQr(content)}`)).toBeNull();
});

test("no text makes a reader throw", () => {
  fc.assert(
    fc.property(fc.string({ unit: "binary" }), (text) => {
      expect(readQr(`privatetracker://join?${text}`)).toBeNull();
      expect(readCode("link", text)).toHaveProperty("fault");
      expect(readRecoveryWords(text)).toHaveProperty("fault");
    }),
    { seed: 1 },
  );
});

test("an invite code is stretched by scrypt, with its period as salt", async () => {
  const secret = await codeSecret("invite", "01ABCDEFGH12", 10_078);
  const expected = scryptSync("01ABCDEFGH12", "private-tracker/invite-code/v1\n10078", 32, {
    N: 2 ** 13,
    r: 8,
    p: 1,
  });
  expect([...secret]).toEqual([...expected]);
  const { lookup, parcelKey } = codeKeys(secret);
  expect(Buffer.from(parcelKey).toString("hex")).not.toContain(lookup);
});

describe("recovery words", () => {
  const seed = new Uint8Array(32).fill(0x7f);
  const words = wordsOfSeed(seed);
  const changed = (position, word) => words.with(position - 1, word).join(" ");

  test("they are BIP-39's, and read back from a numbered list", () => {
    expect(words.slice(-4)).toEqual(["wave", "sausage", "worth", "title"]);
    const list = words.map((word, index) => `${index + 1}. ${word.toUpperCase()},`).join("\n");
    expect([...readRecoveryWords(list).seed]).toEqual([...seed]);
  });

  test("a mistake is pointed out", () => {
    expect(readRecoveryWords(changed(6, "sausgae"))).toEqual({
      fault: "unknownWord",
      position: 6,
      word: "sausgae",
      suggestion: "sausage",
    });
    expect(readRecoveryWords(words.slice(1).join(" "))).toEqual({ fault: "wordCount", count: 23 });
    expect(readRecoveryWords(changed(2, "winter"))).toEqual({ fault: "wordsMismatch" });
  });
});
