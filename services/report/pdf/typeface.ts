import type { PDFFont } from "@cantoo/pdf-lib";

/** Glyph numbers in hexadecimal, and their width at a font size of 1. */
interface Glyphs {
  hex: string;
  width: number;
}

export interface Line extends Glyphs {
  /** Set where the font lacks a character, so that copying the line still gives what was typed. */
  original?: string;
}

const REPLACEMENT = "\uFFFD";
/** Controls, direction marks, joiners, variation selectors and skin tones. */
const INVISIBLE = /[\p{Cc}\p{Cf}]|[\uFE00-\uFE0F]|[\u{1F3FB}-\u{1F3FF}]/gu;
const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/;

// Hebrew and Arabic, without their digits, which run from left to right.
const RTL = "\\u0591-\\u065F\\u066E-\\u06EF\\u06FA-\\u06FF\\uFB1D-\\uFDFF\\uFE70-\\uFEFC";
const NUMBER = "[\\d\\u0660-\\u0669\\u06F0-\\u06F9]+";
const RTL_LETTER = new RegExp(`[${RTL}]`);
const RTL_PHRASE = new RegExp(`([${RTL}](?:[^A-Za-z\\u00C0-\\u052F]*[${RTL}])?)`, "u");
const RTL_PIECE = new RegExp(`[${RTL}]+|${NUMBER}(?:[.,:/]${NUMBER})*|.`, "gu");
const MIRRORED: Record<string, string> = { "(": ")", ")": "(", "[": "]", "]": "[" };

/** Characters from left to right. A right-to-left word stays whole, for the font to join and turn. */
function visualOrder(text: string): string[] {
  if (!RTL_LETTER.test(text)) return [...text];
  return text
    .split(RTL_PHRASE)
    .flatMap((part, index) =>
      index % 2 === 0
        ? [...part]
        : (part.match(RTL_PIECE) ?? [])
            .reverse()
            .flatMap((piece) => (RTL_LETTER.test(piece) ? piece : [...(MIRRORED[piece] ?? piece)])),
    );
}

/** Turns any text into lines of one font's glyphs. */
export class Typeface {
  lacksCharacters = false;
  private readonly covered: Set<number>;
  // The font's own layout is far too slow on a phone to run for every word.
  private readonly pieces = new Map<string, Glyphs & { isLacking: boolean }>();

  constructor(readonly font: PDFFont) {
    this.covered = new Set(font.getCharacterSet());
  }

  /** `width` is in multiples of the font size. A word that is wider than that is broken. */
  wrap(text: string, width: number): Line[] {
    return text
      .normalize("NFC")
      .split(LINE_BREAK)
      .flatMap((paragraph) => {
        const visible = paragraph.replace(/\t/g, " ").replace(INVISIBLE, "");
        const whole = this.line(visible);
        if (whole.width <= width) return whole;
        return this.breakUp(visible, width).map((part) => this.line(part));
      });
  }

  private breakUp(paragraph: string, width: number): string[] {
    const lines: string[] = [];
    let [line, used] = ["", 0];
    const space = this.line(" ").width;
    for (const word of paragraph.split(" ")) {
      for (const part of this.line(word).width > width ? word : [word]) {
        const needed = this.line(part).width;
        if (used + needed > width && line !== "") {
          lines.push(line.trimEnd());
          [line, used] = ["", 0];
        }
        line += part;
        used += needed;
      }
      line += " ";
      used += space;
    }
    return [...lines, line.trimEnd()];
  }

  private line(text: string): Line {
    const line: Line = { hex: "", width: 0 };
    for (const piece of visualOrder(text)) {
      const { hex, width, isLacking } = this.pieces.get(piece) ?? this.encode(piece);
      line.hex += hex;
      line.width += width;
      if (isLacking) line.original = text;
    }
    return line;
  }

  private encode(piece: string) {
    const shown = [...piece]
      .map((character) =>
        this.covered.has(character.codePointAt(0) ?? 0) ? character : REPLACEMENT,
      )
      .join("");
    const glyphs = {
      hex: this.font.encodeText(shown).asString(),
      width: this.font.widthOfTextAtSize(shown, 1),
      isLacking: shown !== piece,
    };
    this.lacksCharacters ||= glyphs.isLacking;
    this.pieces.set(piece, glyphs);
    return glyphs;
  }
}
