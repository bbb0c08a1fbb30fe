import fc from "fast-check";
import * as v from "valibot";
import { base64UpTo } from "@/protocol/values";

test("the fast base64 check agrees with the plain pattern", () => {
  const plain = /^(?=.)([A-Za-z0-9+/]{4})*([A-Za-z0-9+/]{2}==|[A-Za-z0-9+/]{3}=)?$/;
  const text = fc.string({ unit: fc.constantFrom(..."AAAz9+/===_\n"), maxLength: 12 });
  const property = fc.property(text, (input) => {
    expect(v.is(base64UpTo(8), input)).toBe(plain.test(input) && input.length <= 8);
  });
  fc.assert(property, { seed: 1, numRuns: 3000 });
});
