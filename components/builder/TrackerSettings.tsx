import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { HomeFigureRow } from "@/components/builder/HomeFigureRow";
import { LookRow } from "@/components/builder/LookRow";
import { RowGroup } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { Text } from "@/components/ui/Text";
import type { TrackerWithFields } from "@/constants/model";
import { useFormat } from "@/hooks/useFormat";
import type { TrackerDraft } from "@/services/trackers/draft";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);

interface Props {
  control: Control<TrackerDraft>;
  /** None for a new tracker, which has no figures yet. */
  stored?: TrackerWithFields;
}

export function TrackerSettings({ control, stored }: Props) {
  const { t } = useTranslation("builder");
  const format = useFormat();
  const icon = useController({ control, name: "icon" }).field;
  const color = useController({ control, name: "color" }).field;
  const dayStart = useController({ control, name: "dayStartHour" }).field;
  return (
    <RowGroup>
      <LookRow
        icon={icon.value}
        color={color.value}
        onIcon={icon.onChange}
        onColor={color.onChange}
      />
      {stored && <HomeFigureRow control={control} stored={stored} />}
      <ExpandingRow
        icon="weather-sunset-up"
        label={t("dayStart.label")}
        detail={dayStart.value ? format.timeOfDay(dayStart.value * 60) : t("dayStart.midnight")}
      >
        <Text variant="small" tone="muted">
          {t("dayStart.hint")}
        </Text>
        <ChipGrid
          label={t("dayStart.label")}
          hideLabel
          options={HOURS.map((hour) => ({ value: hour, label: format.hour(hour) }))}
          columns={3}
          value={dayStart.value}
          onChange={dayStart.onChange}
        />
      </ExpandingRow>
    </RowGroup>
  );
}
