import { Platform } from "react-native";

type Interceptor = (event: PopStateEvent) => void;

const interceptors = new Set<Interceptor>();

// A window calls its listeners in the order they were added, so this must load before the router
// starts to listen.
if (Platform.OS === "web") {
  window.addEventListener("popstate", (event) => {
    for (const intercept of interceptors) intercept(event);
  });
}

/**
 * Handles the browser's Back button before the router does, until the returned function is called.
 */
export function interceptBrowserBack(intercept: Interceptor): () => void {
  interceptors.add(intercept);
  return () => void interceptors.delete(intercept);
}
