/** The form in which two typed names count as the same: `Ibuprofen` and `ibuprofen `. */
export const foldText = (text: string): string =>
  text.normalize("NFC").trim().replace(/\s+/g, " ").toLowerCase();
