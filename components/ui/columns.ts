/** The fewest columns that need no more rows than `most` would: 11 make 4, 4 and 3, not 5, 5 and 1. */
export const evenColumns = (count: number, most: number): number =>
  Math.ceil(count / Math.ceil(count / most)) || 1;

/** The letters that must fit on a line: a long label can wrap, but a word should not. */
export const longestWord = (labels: readonly string[]): number =>
  Math.max(0, ...labels.flatMap((label) => label.split(/\s/).map((word) => word.length)));
