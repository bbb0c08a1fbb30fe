import { useNavigation } from "expo-router";
import { usePreventRemove } from "expo-router/react-navigation";
import { useCallback, useRef } from "react";
import { useTranslation } from "react-i18next";
import { useBrowserExitGuard } from "@/hooks/useBrowserExitGuard";
import { confirm } from "@/stores/dialogs";

/**
 * While `dirty`, asks before the screen is left in any way: Cancel, a swipe, the back button or
 * closing the browser's tab. Call the returned function after a save, to leave without the
 * question. `onRelease` runs on that call, and when the user agrees to discard.
 */
export function useDiscardGuard(dirty: boolean, onRelease?: () => void): () => void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const released = useRef(false);

  const mayLeave = useCallback(async () => {
    released.current = await confirm({
      title: t("discard.title"),
      message: t("discard.message"),
      confirmLabel: t("discard.confirm"),
      cancelLabel: t("discard.cancel"),
      destructive: true,
    });
    if (released.current) onRelease?.();
    return released.current;
  }, [t, onRelease]);

  usePreventRemove(dirty, async ({ data }) => {
    if (released.current || (await mayLeave())) navigation.dispatch(data.action);
  });
  useBrowserExitGuard(dirty, released, mayLeave);

  return () => {
    released.current = true;
    onRelease?.();
  };
}
