import { readFileSync } from "node:fs";
import * as fontkit from "@cantoo/fontkit";
import { PDFDocument } from "@cantoo/pdf-lib";
import fc from "fast-check";
import { Typeface } from "@/services/report/pdf/typeface";

async function openTypeface(name = "DejaVuSansCondensed") {
  const document = await PDFDocument.create();
  document.registerFontkit(fontkit);
  const file = readFileSync(require.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
  return { document, face: new Typeface(await document.embedFont(file, { subset: true })) };
}

test.each(["DejaVuSansCondensed", "DejaVuSansCondensed-Bold"])(
  "in %s, any text wraps within its width and can be saved",
  async (name) => {
    const { document, face } = await openTypeface(name);
    const unit = fc.oneof(
      fc.string({ unit: "grapheme", maxLength: 2 }),
      fc.integer({ min: 0x591, max: 0x6ff }).map((code) => String.fromCodePoint(code)),
      fc.constantFrom(" ", "\n", "\uD83D", "\u200D", "\0", "1"),
    );
    const fits = (text) => face.wrap(text, 12).every(({ width }) => width <= 12.001);
    fc.assert(fc.property(fc.string({ unit, maxLength: 60 }), fits), { seed: 1, numRuns: 200 });
    expect(fits(String.fromCodePoint(...face.font.getCharacterSet()))).toBe(true);
    expect((await document.save()).length).toBeGreaterThan(100_000);
  },
);

test("Hebrew words run from right to left, and a number among them does not", async () => {
  const { face } = await openTypeface();
  const glyphs = (...parts) => parts.map((part) => face.wrap(part, Infinity)[0].hex).join("");
  const [fever, today] = ["חום", "היום"];
  expect(glyphs(`Note ${fever} 38.5 ${today}`)).toBe(
    glyphs("Note ", ...[...today].reverse(), " 38.5 ", ...[...fever].reverse()),
  );
});
