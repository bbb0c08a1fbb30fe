import { type Href, router } from "expo-router";

/** Goes back, or to `fallback` when a reload or a link left nothing to go back to. */
export function goBack(fallback: Href = "/"): void {
  if (router.canGoBack()) router.back();
  else router.replace(fallback);
}
