import { useIsFocused, usePathname } from "expo-router";
import { type RefObject, useEffect } from "react";
import { Platform } from "react-native";
import { interceptBrowserBack } from "@/hooks/browserBack";

/** A browser's Back button and a closing tab, neither of which the router lets a screen refuse. */
export function useBrowserExitGuard(
  dirty: boolean,
  released: RefObject<boolean>,
  mayLeave: () => Promise<boolean>,
): void {
  const isFocused = useIsFocused();
  const pathname = usePathname();

  useEffect(() => {
    if (!dirty || Platform.OS !== "web") return;
    const onUnload = (event: Event) => {
      if (!released.current) event.preventDefault();
    };
    async function onTraverse(event: PopStateEvent) {
      if (!isFocused || released.current || location.pathname === pathname) return;
      // The address has already changed. The router is told only if the user agrees to leave.
      event.stopImmediatePropagation();
      if (await mayLeave()) window.dispatchEvent(new PopStateEvent("popstate"));
      else history.forward();
    }
    window.addEventListener("beforeunload", onUnload);
    const stopIntercepting = interceptBrowserBack(onTraverse);
    return () => {
      window.removeEventListener("beforeunload", onUnload);
      stopIntercepting();
    };
  }, [dirty, isFocused, pathname, released, mayLeave]);
}
