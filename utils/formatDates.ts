import type { FormatSettings } from "@/utils/format";
import { DAY, type Day, dayOf, HOUR, MINUTE, type Moment, wallClock } from "@/utils/time";

const yearOf = (day: Day) => new Date(day * DAY).getUTCFullYear();

/** Every date is written from its wall clock, read as UTC, so the device's zone cannot move it. */
export function dateFormats({ locale, uses24hourClock, t }: FormatSettings) {
  function style(options: Intl.DateTimeFormatOptions) {
    let formatter: Intl.DateTimeFormat | undefined;
    return (wall: number) => {
      formatter ??= new Intl.DateTimeFormat(locale, { ...options, timeZone: "UTC" });
      return formatter.format(wall);
    };
  }
  function dayStyle(options: Intl.DateTimeFormatOptions) {
    const write = style(options);
    return (day: Day) => write(day * DAY);
  }

  const is24Hour =
    uses24hourClock ??
    !new Intl.DateTimeFormat(locale, { hour: "numeric" }).resolvedOptions().hour12;
  const cycle = { hourCycle: is24Hour ? "h23" : "h12" } as const;
  const clock = style({
    ...cycle,
    hour: is24Hour ? "2-digit" : "numeric",
    minute: "2-digit",
  });
  const hour = style({ ...cycle, hour: "numeric" });
  const date = dayStyle({ day: "numeric", month: "short", year: "numeric" });
  const thisYear = dayStyle({ weekday: "short", day: "numeric", month: "short" });
  const otherYear = dayStyle({ weekday: "short", day: "numeric", month: "short", year: "numeric" });
  const time = (moment: Moment) => clock(wallClock(moment));

  /** `Today`, `Yesterday`, `Tomorrow` or `Sat, Oct 26`, with the year if it is another. */
  function dayHeading(day: Day, today: Day): string {
    if (day === today) return t("day.today");
    if (day === today - 1) return t("day.yesterday");
    if (day === today + 1) return t("day.tomorrow");
    return yearOf(day) === yearOf(today) ? thisYear(day) : otherYear(day);
  }

  return {
    /** `22:05` or `10:05 PM`, as the clock read where it was logged. */
    time,
    /** The same, from minutes after midnight. */
    timeOfDay: (minutes: number) => clock(minutes * MINUTE),
    /** `22` or `10 PM`, for an axis. */
    hour: (hourOfDay: number) => hour(hourOfDay * HOUR),
    /** `Oct 26, 2024` */
    date,
    /** `Oct 26` */
    shortDate: dayStyle({ day: "numeric", month: "short" }),
    /** `Saturday, October 26, 2024` */
    longDate: dayStyle({ weekday: "long", day: "numeric", month: "long", year: "numeric" }),
    /** `October 2024` */
    month: dayStyle({ month: "long", year: "numeric" }),
    /** `Oct` */
    shortMonth: dayStyle({ month: "short" }),
    /** `Sat` */
    weekday: dayStyle({ weekday: "short" }),
    dayHeading,
    /** `Oct 26, 2024, 10:05 PM`; given today, `Yesterday, 10:05 PM`. */
    dateTime(moment: Moment, today?: Day): string {
      const day = dayOf(moment);
      return `${today === undefined ? date(day) : dayHeading(day, today)}, ${time(moment)}`;
    },
  };
}
