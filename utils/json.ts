/** For plain data whose keys come in the same order. Null and undefined count as the same. */
export const isSameJson = (a: unknown, b: unknown): boolean =>
  JSON.stringify(a ?? null) === JSON.stringify(b ?? null);
