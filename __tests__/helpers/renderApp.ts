import { renderRouter, waitFor } from "expo-router/testing-library";
import { openContext } from "@/services/context";
import { openStorage } from "@/services/device/storage";
import { useShell } from "@/stores/shell";

/** Works on the phone's stored data while the app is not running, and returns what `work` does. */
export async function beforeLaunch(work) {
  const ctx = await openContext(await openStorage());
  const result = await work(ctx);
  await ctx.db.close();
  return result;
}

/**
 * Launches the real app at an address, on whatever this test has stored so far, and returns its
 * `ctx`. To force-quit it, call `screen.unmount()`. Timers are Jest's, but run by themselves.
 */
export async function renderApp(initialUrl = "/") {
  useShell.setState(useShell.getInitialState(), true);
  renderRouter("app", { initialUrl });
  await waitFor(() => expect(useShell.getState().phase).toMatch(/ready|failed/), {
    timeout: 20_000,
  });
  return useShell.getState().ctx;
}
