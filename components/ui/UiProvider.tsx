import "@/hooks/browserBack";
import { useCalendars, useLocales } from "expo-localization";
import { DarkTheme, DefaultTheme, ThemeProvider as NavigationTheme } from "expo-router";
import { StatusBar } from "expo-status-bar";
import { type ReactNode, useLayoutEffect, useMemo } from "react";
import { Platform, StyleSheet, useColorScheme, View } from "react-native";
import { PaperProvider } from "react-native-paper";
import { QuestionDialog } from "@/components/ui/Dialog";
import { GestureRoot } from "@/components/ui/GestureRoot";
import { KeyboardProvider } from "@/components/ui/keyboard";
import { type AppTheme, themeFor } from "@/components/ui/theme";
import { COLOR_THEMES } from "@/constants/themes";
import { type Locale, LocaleContext } from "@/hooks/useLocale";
import { i18n } from "@/locales/index";
import { firstSupportedLanguage } from "@/locales/languages";
import { expectTap } from "@/services/backgroundPace";
import { createWording } from "@/services/insights/wording";
import { useIsCovered } from "@/stores/dialogs";
import { usePreferences } from "@/stores/preferences";
import { createFormat } from "@/utils/format";

/** The chosen language, written the way the device's region writes dates and numbers. */
function useChosenLocale(): Locale {
  const chosen = usePreferences((preferences) => preferences.language);
  const locales = useLocales();
  const [{ uses24hourClock, firstWeekday }] = useCalendars();
  const language =
    chosen === "system" ? firstSupportedLanguage(locales.map((one) => one.languageCode)) : chosen;
  const region = locales[0].regionCode;

  useLayoutEffect(() => {
    if (i18n.language !== language) void i18n.changeLanguage(language);
    if (Platform.OS === "web") document.documentElement.lang = language;
  }, [language]);

  return useMemo(() => {
    const format = createFormat({
      locale: region ? `${language}-${region}` : language,
      uses24hourClock,
      // The device counts Sunday as 1.
      firstWeekday: firstWeekday && firstWeekday - 1,
      t: i18n.getFixedT(language, "common"),
    });
    return {
      format,
      entryWording: { format, t: i18n.getFixedT(language, "logging") },
      word: createWording(i18n.getFixedT(language, "insights"), format),
      errorText: i18n.getFixedT(language, "errors"),
    };
  }, [language, region, uses24hourClock, firstWeekday]);
}

export function useChosenTheme() {
  const { colorTheme, appearance } = usePreferences();
  const system = useColorScheme();
  const dark = (appearance === "system" ? system : appearance) === "dark";
  return themeFor(COLOR_THEMES[colorTheme], dark);
}

function navigationThemeOf({ dark, colors }: AppTheme) {
  return {
    ...(dark ? DarkTheme : DefaultTheme),
    colors: {
      primary: colors.primary,
      background: colors.background,
      card: colors.surface,
      text: colors.onSurface,
      border: colors.outlineVariant,
      notification: colors.error,
    },
  };
}

/** Observes every touch without becoming its responder. */
function noteTouch() {
  expectTap();
  return false;
}

/** Keeps a screen reader inside an open dialog. */
function Screens({ children }: { children: ReactNode }) {
  return (
    <View
      aria-hidden={useIsCovered()}
      collapsable={false}
      onStartShouldSetResponderCapture={noteTouch}
      style={styles.fill}
    >
      {children}
    </View>
  );
}

/** Gestures, keyboard, safe areas, language, theme and dialogs for everything inside it. */
export function UiProvider({ children }: { children: ReactNode }) {
  const locale = useChosenLocale();
  const theme = useChosenTheme();
  const navigationTheme = useMemo(() => navigationThemeOf(theme), [theme]);
  return (
    <GestureRoot style={[styles.fill, { backgroundColor: theme.colors.background }]}>
      <KeyboardProvider>
        <LocaleContext value={locale}>
          <PaperProvider theme={theme}>
            <NavigationTheme value={navigationTheme}>
              <StatusBar style={theme.dark ? "light" : "dark"} />
              <Screens>{children}</Screens>
              <QuestionDialog />
            </NavigationTheme>
          </PaperProvider>
        </LocaleContext>
      </KeyboardProvider>
    </GestureRoot>
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
