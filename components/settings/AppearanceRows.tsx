import { useTranslation } from "react-i18next";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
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
      <ChipGrid
        label={t("theme.color")}
        options={themes.map((value) => ({ value, label: t(`common:themes.${value}`) }))}
        value={colorTheme}
        onChange={(chosen) => usePreferences.setState({ colorTheme: chosen })}
      />
    </ExpandingRow>
  );
}
