import fc from "fast-check";
import { readRelayAddress } from "@/services/account/address";
import { formatCode, formatQr, readCode, readQr } from "@/services/crypto/codes";
import { SyncError } from "@/services/sync/engine/errors";
import { MANY_RUNS, spliced, splices } from "./fuzzing";

const LENGTHS = { invite: 12, link: 20 };
const CANONICAL = "[0-9A-HJKMNP-TV-Z]";
const unit = fc.constantFrom(..."0123456789ABCDEFGHJKMNPQRSTVWXYZ");
const codes = fc.oneof(
  ...Object.entries(LENGTHS).map(([kind, length]) =>
    fc.tuple(fc.constant(kind), fc.string({ unit, minLength: length, maxLength: length })),
  ),
);

test("a mistyped code is named as such, or reads as a code of the right form", () =>
  fc.assert(
    fc.property(codes, splices("binary"), ([kind, code], splice) => {
      const reading = readCode(kind, spliced(formatCode(code), ...splice));
      if ("fault" in reading) expect(reading.fault).toMatch(/^code(Length|Character)$/);
      else expect(reading.code).toMatch(RegExp(`^${CANONICAL}{${LENGTHS[kind]}}$`));
    }),
    MANY_RUNS,
  ));

test("a changed QR code is refused, or names a bare origin that is safe to call", () =>
  fc.assert(
    fc.property(
      codes,
      fc.oneof(
        fc.webUrl({ authoritySettings: { withUserInfo: true, withPort: true, withIPv4: true } }),
        fc.string(),
      ),
      splices("grapheme-ascii"),
      ([kind, code], relayUrl, splice) => {
        const content = readQr(spliced(formatQr({ kind, relayUrl, code }), ...splice));
        if (!content) return;
        expect(readCode(kind, content.code)).toEqual({ code: content.code });
        let origin;
        try {
          origin = readRelayAddress(content.relayUrl);
        } catch (error) {
          return expect(error).toBeInstanceOf(SyncError);
        }
        expect(new URL(origin).origin).toBe(origin);
        expect(origin).toMatch(
          /^https:|^http:\/\/((10|127|172|192)\.[\d.]+|.*local(host)?)(:\d+)?$/,
        );
      },
    ),
    MANY_RUNS,
  ));
