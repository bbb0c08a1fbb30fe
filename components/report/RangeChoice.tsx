import { useTranslation } from "react-i18next";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { DateTimeField } from "@/components/ui/DateTimeField";
import type { Span } from "@/services/insights/model";
import { RANGES, type Range } from "@/services/insights/periods";
import { DAY, type DayRange } from "@/utils/time";

interface Props {
  range: Range | DayRange;
  /** The days that `range` stands for. */
  days: Span;
  onChange(range: Range | DayRange): void;
}

const OWN_DATES = "dates";

export function RangeChoice({ range, days, onChange }: Props) {
  const { t } = useTranslation(["report", "insights", "logging"]);
  const hasOwnDates = typeof range !== "string";
  return (
    <>
      <ChipGrid<Range | typeof OWN_DATES>
        label={t("insights:ranges.label")}
        columns={3}
        options={[
          ...RANGES.map((value) => ({ value, label: t(`insights:ranges.${value}`) })),
          { value: OWN_DATES, label: t("ownDates") },
        ]}
        value={hasOwnDates ? OWN_DATES : range}
        onChange={(value) => onChange(value === OWN_DATES ? days : value)}
      />
      {hasOwnDates &&
        (["from", "to"] as const).map((end) => (
          <DateTimeField
            key={end}
            mode="date"
            label={t(`logging:history.${end}`)}
            wall={days[end] * DAY}
            error={end === "to" && days.to < days.from ? t("logging:history.backwards") : undefined}
            onChange={(wall) => onChange({ ...days, [end]: Math.floor(wall / DAY) })}
          />
        ))}
    </>
  );
}
