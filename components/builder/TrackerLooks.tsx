import { type Control, useController } from "react-hook-form";
import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { Swatch, SwatchGroup } from "@/components/ui/Swatch";
import { Text } from "@/components/ui/Text";
import { TRACKER_COLORS } from "@/constants/themes";
import { TRACKER_ICONS } from "@/constants/trackerIcons";
import { useFormat } from "@/hooks/useFormat";
import type { TrackerDraft } from "@/services/trackers/draft";

const HOURS = Array.from({ length: 24 }, (_, hour) => hour);
const ICON_NAMES = Object.keys(TRACKER_ICONS) as (keyof typeof TRACKER_ICONS)[];
const COLOR_NAMES = Object.keys(TRACKER_COLORS) as (keyof typeof TRACKER_COLORS)[];

/** Icon, colour and the hour at which the day starts. */
export function TrackerLooks({ control }: { control: Control<TrackerDraft> }) {
  const { t } = useTranslation("builder");
  const format = useFormat();
  const icon = useController({ control, name: "icon" }).field;
  const color = useController({ control, name: "color" }).field;
  const dayStart = useController({ control, name: "dayStartHour" }).field;
  const iconName = ICON_NAMES.find((name) => TRACKER_ICONS[name] === icon.value);
  const colorName = COLOR_NAMES.find((name) => TRACKER_COLORS[name] === color.value);
  const chosen = [iconName && t(`icons.${iconName}`), colorName && t(`colors.${colorName}`)];
  return (
    <RowGroup>
      <ExpandingRow
        icon={icon.value}
        label={t("looks")}
        detail={chosen.filter(Boolean).join(" · ")}
      >
        <SwatchGroup label={t("color")}>
          {COLOR_NAMES.map((name) => (
            <Swatch
              key={name}
              label={t(`colors.${name}`)}
              color={TRACKER_COLORS[name]}
              selected={name === colorName}
              onPress={() => color.onChange(TRACKER_COLORS[name])}
            />
          ))}
        </SwatchGroup>
        <SwatchGroup label={t("icon")}>
          {ICON_NAMES.map((name) => (
            <Swatch
              key={name}
              label={t(`icons.${name}`)}
              icon={TRACKER_ICONS[name]}
              selected={name === iconName}
              onPress={() => icon.onChange(TRACKER_ICONS[name])}
            />
          ))}
        </SwatchGroup>
      </ExpandingRow>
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
