import { useEffect } from "react";
import { useTranslation } from "react-i18next";
import { AppState, BackHandler, Keyboard, StyleSheet, View } from "react-native";
import { ThemeProvider } from "react-native-paper";
import { FullPage } from "@/components/shell/FullPage";
import { Button } from "@/components/ui/Button";
import { IconBadge } from "@/components/ui/Icon";
import { Heading } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import { useChosenTheme } from "@/components/ui/UiProvider";
import { isBehindSystemScreen } from "@/services/device/systemScreen";
import { unlock } from "@/stores/lock";

/**
 * Prompts once each time the user returns to the app. The prompt itself changes the app's state,
 * which must not count as a return.
 */
function usePromptOnReturn() {
  useEffect(() => {
    let isDue = true;
    const follow = (state: string) => {
      if (state === "background" && !isBehindSystemScreen()) isDue = true;
      if (state !== "active" || !isDue) return;
      isDue = false;
      Keyboard.dismiss();
      void unlock();
    };
    follow(AppState.currentState);
    const watch = AppState.addEventListener("change", follow);
    return () => watch.remove();
  }, []);
}

export function LockScreen() {
  const { t } = useTranslation("settings");
  usePromptOnReturn();

  // Android's Back would otherwise act on the screens underneath.
  useEffect(() => {
    const back = BackHandler.addEventListener("hardwareBackPress", () => {
      BackHandler.exitApp();
      return true;
    });
    return () => back.remove();
  }, []);

  return (
    <ThemeProvider theme={useChosenTheme()}>
      <View style={StyleSheet.absoluteFill}>
        <FullPage
          footer={
            <Button icon="lock-open-variant-outline" label={t("lock.unlock")} onPress={unlock} />
          }
        >
          <View style={styles.centred}>
            <IconBadge name="lock-outline" size={96} />
            <Heading aria-level={1} variant="title" center>
              {t("lock.locked")}
            </Heading>
          </View>
        </FullPage>
      </View>
    </ThemeProvider>
  );
}

const styles = StyleSheet.create({ centred: { alignItems: "center", gap: SPACE.xl } });
