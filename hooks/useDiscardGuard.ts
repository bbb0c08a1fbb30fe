import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useEffect, useRef } from "react";
import { Platform } from "react-native";
import { i18n } from "@/locales/index";
import { confirm } from "@/stores/dialogs";

export const confirmDiscard = (): Promise<boolean> =>
  confirm({
    title: i18n.t("discard.title"),
    message: i18n.t("discard.message"),
    confirmLabel: i18n.t("discard.confirm"),
    cancelLabel: i18n.t("discard.cancel"),
    destructive: true,
  });

/**
 * While `dirty`, asks before the screen is left by any route: Cancel, a swipe, the back button or
 * closing the browser's tab. Call the returned function after a save, to leave with no question.
 */
export function useDiscardGuard(dirty: boolean): () => void {
  const navigation = useNavigation();
  const released = useRef(false);

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await confirmDiscard())) navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (!dirty || Platform.OS !== "web") return;
    const ask = (event: Event) => {
      if (!released.current) event.preventDefault();
    };
    window.addEventListener("beforeunload", ask);
    return () => window.removeEventListener("beforeunload", ask);
  }, [dirty]);

  return () => {
    released.current = true;
  };
}
