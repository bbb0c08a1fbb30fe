import type { TFunction } from "i18next";
import { dateFormats } from "@/utils/formatDates";
import { durationFormats } from "@/utils/formatDurations";
import { numberFormats } from "@/utils/formatNumbers";

export interface FormatSettings {
  locale: string;
  /** Null leaves it to the locale. */
  uses24hourClock: boolean | null;
  /** 0 is Sunday. A browser gives null, which also leaves it to the locale. */
  firstWeekday: number | null;
  t: TFunction<"common">;
}

type WeekAware = Intl.Locale & { getWeekInfo?: () => { firstDay: number } };

/** Monday, where the engine does not know. */
function firstWeekdayOf(locale: string): number {
  const known: WeekAware | undefined = Intl.Locale && new Intl.Locale(locale);
  return (known?.getWeekInfo?.().firstDay ?? 1) % 7;
}

export function createFormat(settings: FormatSettings) {
  const { locale, firstWeekday } = settings;
  return {
    locale,
    firstWeekday: firstWeekday ?? firstWeekdayOf(locale),
    ...numberFormats(settings),
    ...dateFormats(settings),
    ...durationFormats(settings),
  };
}

export type Format = ReturnType<typeof createFormat>;
