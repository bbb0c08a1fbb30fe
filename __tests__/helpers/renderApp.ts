import {
  act,
  configure,
  fireEvent,
  renderRouter,
  screen,
  waitFor,
} from "expo-router/testing-library";
import { openContext } from "@/services/context";
import { openStorage } from "@/services/device/storage";
import { useShell } from "@/stores/shell";

// Generous, so that a busy machine is slow and not red.
configure({ asyncUtilTimeout: 20_000 });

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
  await waitFor(() => expect(useShell.getState().phase).toMatch(/ready|failed/));
  return useShell.getState().ctx;
}

/** Waits for a control, presses it, and lets what it started settle. */
export async function press(role, name) {
  const control = await screen.findByRole(role, { name });
  await act(async () => void fireEvent.press(control));
}
