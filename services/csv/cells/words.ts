/** Lower case with no accents or full-width forms: how keywords and headers are compared. */
export const plain = (text: string): string =>
  text
    .normalize("NFKD")
    .replace(/[\u0300-\u036f]/g, "")
    .toLowerCase();

/** `fuelUp_Date` gives fuel, up and date. */
export const wordsOf = (text: string): string[] =>
  plain(text.replace(/([a-z])([A-Z])/g, "$1 $2")).match(/[\p{L}\d]+/gu) ?? [];

/** The same for any spelling of the same words. */
export const keyOf = (text: string): string => wordsOf(text).join("");

/** Turns each value's spellings, separated by `|`, into a look-up by spelling. */
export const spellings = <T>(table: [T, string][]): Map<string, T> =>
  new Map(table.flatMap(([value, list]) => list.split("|").map((word) => [word, value])));

export const keyword = (cell: string): string => plain(cell).trim().replace(/\.$/, "");

const BOOLEANS = spellings([
  [true, "true|yes|y|t|1|1.0|1,0|x|on|checked|✓|✔|✔️|✅|si|verdadero|ja|j|wahr"],
  [false, "false|no|n|f|0|0.0|0,0|off|unchecked|✗|❌|falso|nein|falsch"],
]);

export const readBoolean = (cell: string): boolean | undefined => BOOLEANS.get(keyword(cell));

const MOODS = spellings([
  [1, "awful|terrible|very bad|horrible|lausig"],
  [2, "bad|mal|schlecht"],
  [3, "meh|ok|okay|neutral|regular"],
  [4, "good|bien|gut"],
  [5, "rad|great|very good|increible|genial|super"],
]);

/** The step, of five, that mood diaries mean by a word. */
export const readMood = (cell: string): number | undefined => MOODS.get(keyword(cell));

const PLACEHOLDER = /^([-–—?]+|#?n\/a|na|n\.\s?a\.|n\/d|s\/d|k\.\s?a\.|null|nan)$/i;

/** What people and apps write in a cell that has no value. */
export const isPlaceholder = (cell: string): boolean => PLACEHOLDER.test(cell);
