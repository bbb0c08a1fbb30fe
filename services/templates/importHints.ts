/** What other apps' files call its fields and options, by field key and by option value. */
export interface ImportHints {
  fields: Record<string, string[]>;
  options: Record<string, string[]>;
}
