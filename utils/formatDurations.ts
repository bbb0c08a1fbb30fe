import type { FormatSettings } from "@/utils/format";
import { twoDigits } from "@/utils/numbers";
import { DAY, MINUTE, SECOND } from "@/utils/time";

function partsOf(seconds: number) {
  const whole = Math.max(0, Math.floor(seconds));
  return { h: Math.floor(whole / 3600), min: Math.floor(whole / 60) % 60, s: whole % 60 };
}

export function durationFormats({ t }: FormatSettings) {
  // Looked up once: a list writes hundreds of these.
  const symbols = { h: t("duration.hours"), min: t("duration.minutes"), s: t("duration.seconds") };

  /** `1 h 10 min`, `12 min`, `4 min 30 s`. Seconds show only under ten minutes. */
  function duration(seconds: number): string {
    const parts = partsOf(seconds < 600 ? Math.round(seconds) : Math.round(seconds / 60) * 60);
    const written = (["h", "min", "s"] as const)
      .filter((unit) => parts[unit] > 0)
      .map((unit) => `${parts[unit]} ${symbols[unit]}`);
    return written.join(" ") || `0 ${symbols.min}`;
  }

  const wholeMinutes = (ms: number) => duration(Math.floor(ms / MINUTE) * (MINUTE / SECOND));
  const wholeDays = (ms: number) => ({ count: Math.floor(ms / DAY) });
  const isLong = (ms: number) => ms >= 2 * DAY;

  return {
    duration,
    /** `1:10:05`, `04:30` */
    stopwatch(seconds: number): string {
      const { h, min, s } = partsOf(seconds);
      return `${h > 0 ? `${h}:` : ""}${twoDigits(min)}:${twoDigits(s)}`;
    },
    /** Milliseconds to the minute, and in days from two days on: `2 h 5 min`, `3 days`. */
    span: (ms: number): string =>
      isLong(ms) ? t("duration.days", wholeDays(ms)) : wholeMinutes(ms),
    /** `just now`, `2 h 5 min ago`, `3 days ago`, `in 40 min` */
    relative(instant: number, now: number): string {
      const ms = Math.abs(now - instant);
      if (ms < MINUTE) return t("relative.now");
      const past = instant < now;
      if (isLong(ms)) return t(past ? "relative.daysAgo" : "relative.inDays", wholeDays(ms));
      return t(past ? "relative.ago" : "relative.in", { span: wholeMinutes(ms) });
    },
  };
}
