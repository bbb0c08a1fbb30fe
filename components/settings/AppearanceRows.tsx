import { useTranslation } from "react-i18next";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Labelled } from "@/components/ui/Labelled";
import { ExpandingRow } from "@/components/ui/Row";
import { Swatch, SwatchGroup } from "@/components/ui/Swatch";
import { COLOR_THEMES, type ColorTheme } from "@/constants/themes";
import { LANGUAGES } from "@/locales/languages";
import { APPEARANCES, type Preferences, usePreferences } from "@/stores/preferences";

export function LanguageRow() {
  const { t } = useTranslation("settings");
  const language = usePreferences((preferences) => preferences.language);
  const names = { system: t("automatic"), ...LANGUAGES };
  const choices = Object.keys(names) as Preferences["language"][];
  return (
    <ExpandingRow icon="translate" label={t("language")} detail={names[language]}>
      <ChipGrid
        label={t("language")}
        hideLabel
        options={choices.map((value) => ({ value, label: names[value] }))}
        value={language}
        onChange={(chosen) => usePreferences.setState({ language: chosen })}
      />
    </ExpandingRow>
  );
}

export function ThemeRow() {
  const { t } = useTranslation(["settings", "common"]);
  const { appearance, colorTheme } = usePreferences();
  const themes = Object.keys(COLOR_THEMES) as ColorTheme[];
  return (
    <ExpandingRow
      icon="palette-outline"
      label={t("theme.title")}
      detail={`${t(`common:themes.${colorTheme}`)} · ${t(`theme.${appearance}`)}`}
    >
      <ChipGrid
        label={t("theme.appearance")}
        columns={3}
        options={APPEARANCES.map((value) => ({ value, label: t(`theme.${value}`) }))}
        value={appearance}
        onChange={(chosen) => usePreferences.setState({ appearance: chosen })}
      />
      <Labelled label={t("theme.color")}>
        <SwatchGroup label={t("theme.color")}>
          {themes.map((name) => (
            <Swatch
              key={name}
              label={t(`common:themes.${name}`)}
              color={COLOR_THEMES[name]}
              selected={name === colorTheme}
              onPress={() => usePreferences.setState({ colorTheme: name })}
            />
          ))}
        </SwatchGroup>
      </Labelled>
    </ExpandingRow>
  );
}
