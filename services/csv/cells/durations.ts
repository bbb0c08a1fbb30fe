import { keyword, spellings } from "@/services/csv/cells/words";

export const SECONDS_IN = { seconds: 1, minutes: 60, hours: 3600, days: 86400 } as const;
export type TimeUnit = keyof typeof SECONDS_IN;

const TIME_UNITS = spellings<TimeUnit>([
  ["seconds", "s|sec|secs|second|seconds|seg|segundo|segundos|sek|sekunde|sekunden"],
  ["minutes", "m|min|mins|minute|minutes|minuto|minutos|minuten"],
  ["hours", "h|hr|hrs|hour|hours|hora|horas|std|stunde|stunden"],
  ["days", "d|day|days|dia|dias|tag|tage"],
]);

export const timeUnitNamed = (name: string): TimeUnit | undefined => TIME_UNITS.get(keyword(name));

/** `11:24`, which is hours and minutes to some apps and minutes and seconds to others. */
export const TWO_PARTS = /^(\d+):([0-5]\d)$/;
const CLOCK = /^(?:(\d+) days?,? )?(?:(\d+):)?(\d+):([0-5]\d(?:[.,]\d+)?)$/;
const PART = /(\d+(?:[.,]\d+)?) ?([a-z]*)\.?(?:[ ,]*(?:and|und|y) |[ ,]*)/g;

const decimal = (digits = "0") => Number(digits.replace(",", "."));

function readParts(text: string): number | null {
  let [seconds, length] = [0, 0];
  let previous: number | undefined;
  for (const [whole, digits, name = ""] of text.matchAll(PART)) {
    const unit = TIME_UNITS.get(name);
    // In `1h30` the last part takes the next unit down.
    const implied = !name && (previous === 3600 || previous === 60) ? previous / 60 : undefined;
    const size = unit ? SECONDS_IN[unit] : implied;
    if (size === undefined || size >= (previous ?? Number.POSITIVE_INFINITY)) return null;
    seconds += decimal(digits) * size;
    length += whole.length;
    previous = size;
  }
  return length > 0 && length === text.length ? Math.round(seconds) : null;
}

/** Seconds, from a spelling that names its own units: `1:10:00`, `2h 18m` or `PT45M`. */
export function readSpelledDuration(cell: string): number | null {
  if (cell.length > 64 || TWO_PARTS.test(cell)) return null;
  const text = keyword(cell).replace(/\s+/g, " ");
  const clock = CLOCK.exec(text);
  if (!clock) return readParts(text.replace(/^p(\d+d)?t/, "$1"));
  const [days = 0, hours = 0, minutes = 0, seconds = 0] = clock
    .slice(1)
    .map((part) => decimal(part));
  if (clock[2] !== undefined && minutes > 59) return null;
  return Math.round(((days * 24 + hours) * 60 + minutes) * 60 + seconds);
}
