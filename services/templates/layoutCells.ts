// Small helpers for the templates' import layouts.

/** The first key whose pattern the text matches. */
export const firstMatch = (patterns: Record<string, RegExp>, text: string): string | undefined =>
  Object.keys(patterns).find((key) => patterns[key]?.test(text));

/** Several amounts as one cell, which the importer adds up. */
export const sumCell = (...amounts: string[]): string => amounts.filter(Boolean).join(" + ");

export const noteCell = (...parts: string[]): string => parts.filter(Boolean).join("\n");

/** Empty for no time at all. */
export const secondsCell = (seconds: string | number | undefined): string =>
  seconds && !/^0+([.,]0*)?$/.test(String(seconds)) ? `${seconds} s` : "";
