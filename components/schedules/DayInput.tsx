import { DateTimeField } from "@/components/ui/DateTimeField";
import type { LabelledProps } from "@/components/ui/Labelled";
import { DAY, type Day } from "@/utils/time";

interface Props extends LabelledProps {
  day: Day | null;
  onChange(day: Day | null): void;
}

export function DayInput({ day, onChange, ...labelled }: Props) {
  return (
    <DateTimeField
      {...labelled}
      mode="date"
      wall={day === null ? null : day * DAY}
      onChange={(wall) => onChange(Math.floor(wall / DAY))}
      onClear={() => onChange(null)}
    />
  );
}
