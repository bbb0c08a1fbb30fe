import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ExpandingRow } from "@/components/ui/Row";
import { Swatch, SwatchGroup } from "@/components/ui/Swatch";
import { TRACKER_COLORS } from "@/constants/themes";
import { TRACKER_ICONS } from "@/constants/trackerIcons";

const ICON_NAMES = Object.keys(TRACKER_ICONS) as (keyof typeof TRACKER_ICONS)[];
const COLOR_NAMES = Object.keys(TRACKER_COLORS) as (keyof typeof TRACKER_COLORS)[];

const nameOfIcon = (icon: string) => ICON_NAMES.find((name) => TRACKER_ICONS[name] === icon);

interface Props {
  icon: string;
  color: string;
  onIcon: (icon: string) => void;
  onColor: (color: string) => void;
}

/** The icon and colour of a tracker or a kind. */
export function LookRow({ icon, color, onIcon, onColor }: Props) {
  const { t } = useTranslation("builder");
  // A template's kind may have an icon that the picker lacks. It is added, so that the user can
  // choose it again.
  const [original] = useState(nameOfIcon(icon) ? null : icon);
  const iconName = nameOfIcon(icon);
  const colorName = COLOR_NAMES.find((name) => TRACKER_COLORS[name] === color);
  const chosen = [iconName && t(`icons.${iconName}`), colorName && t(`colors.${colorName}`)];
  return (
    <ExpandingRow icon={icon} label={t("looks")} detail={chosen.filter(Boolean).join(" · ")}>
      <SwatchGroup label={t("color")}>
        {COLOR_NAMES.map((name) => (
          <Swatch
            key={name}
            label={t(`colors.${name}`)}
            color={TRACKER_COLORS[name]}
            selected={name === colorName}
            onPress={() => onColor(TRACKER_COLORS[name])}
          />
        ))}
      </SwatchGroup>
      <SwatchGroup label={t("icon")}>
        {original && (
          <Swatch
            label={t("originalIcon")}
            icon={original}
            selected={icon === original}
            onPress={() => onIcon(original)}
          />
        )}
        {ICON_NAMES.map((name) => (
          <Swatch
            key={name}
            label={t(`icons.${name}`)}
            icon={TRACKER_ICONS[name]}
            selected={name === iconName}
            onPress={() => onIcon(TRACKER_ICONS[name])}
          />
        ))}
      </SwatchGroup>
    </ExpandingRow>
  );
}
