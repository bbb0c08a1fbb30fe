import { reloadAppAsync } from "expo";
import { Paths } from "expo-file-system";
import { authenticateAsync, getEnrolledLevelAsync } from "expo-local-authentication";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import * as ScreenCapture from "expo-screen-capture";
import { keychain } from "expo-secure-store";
import { AppState, Platform } from "react-native";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { templateTracker } from "@/__tests__/helpers/testContext";
import { withSystemScreen } from "@/services/device/systemScreen";
import { MINUTE } from "@/utils/time";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

const LOCKED = "Your trackers are locked";

const listeners = new Set();
beforeEach(() => {
  AppState.currentState = "active";
  AppState.addEventListener.mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
});

async function moveTo(...states) {
  for (const state of states) {
    AppState.currentState = state;
    await act(async () => {
      for (const listener of [...listeners]) listener(state);
    });
  }
}

async function turnLockOn() {
  await renderApp("/settings");
  await press("switch", /App lock/);
  await screen.findByRole("switch", { name: /App lock/, checked: true });
  authenticateAsync.mockClear();
}

describe("the app lock", () => {
  test("covers the switcher and an open dialog, whose text is still there after unlocking", async () => {
    await turnLockOn();
    expect(
      Platform.OS === "ios"
        ? ScreenCapture.enableAppSwitcherProtectionAsync
        : ScreenCapture.preventScreenCaptureAsync,
    ).toHaveBeenCalled();
    await press("button", "Delete all local data");
    fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), "DEL");

    authenticateAsync.mockResolvedValueOnce({ success: false, error: "user_cancel" });
    await moveTo("background", "active", "inactive", "active");
    expect(authenticateAsync).toHaveBeenCalledTimes(1);
    expect(authenticateAsync.mock.calls[0][0].disableDeviceFallback).toBe(false);
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
    expect(screen.queryByDisplayValue("DEL")).toBeNull();

    await press("button", "Unlock");
    expect(await screen.findByDisplayValue("DEL")).toBeOnTheScreen();
  });

  test("is up at the next launch", async () => {
    await turnLockOn();
    screen.unmount();
    authenticateAsync.mockResolvedValueOnce({ success: false });
    await renderApp("/settings");
    expect(screen.getByText(LOCKED)).toBeOnTheScreen();
    expect(screen.queryByText("Language")).toBeNull();
  });

  test.each([
    [0.5, 0],
    [30, Platform.OS === "android" ? 1 : 0],
  ])("after %d minutes in a picker, asks %d times", async (minutes, prompts) => {
    await turnLockOn();
    await withSystemScreen(async () => {
      await moveTo(Platform.OS === "android" ? "background" : "inactive");
      jest.setSystemTime(Date.now() + minutes * MINUTE);
    });
    await moveTo("active");
    expect(authenticateAsync).toHaveBeenCalledTimes(prompts);
  });

  test("closes on iOS when the user leaves with a picker open", async () => {
    await turnLockOn();
    await withSystemScreen(() => moveTo("background"));
    expect(screen.queryByText(LOCKED) !== null).toBe(Platform.OS === "ios");
  });

  test("stays off unless the owner confirms", async () => {
    await renderApp("/settings");
    authenticateAsync.mockResolvedValueOnce({ success: false });
    await press("switch", /App lock/);
    await waitFor(() => expect(authenticateAsync).toHaveBeenCalled());
    await moveTo("background");
    expect(screen.getByRole("switch", { name: /App lock/ })).not.toBeChecked();
  });

  test("asks for a passcode to be set where there is none", async () => {
    getEnrolledLevelAsync.mockResolvedValueOnce(0);
    await renderApp("/settings");
    expect(await screen.findByText(/Set a passcode/)).toBeOnTheScreen();
  });
});

test("a lost key is named, and the data goes only once the user has typed DELETE", async () => {
  await beforeLaunch((ctx) => templateTracker(ctx, "baby"));
  keychain.clear();
  await renderApp("/settings");
  expect(screen.getByText("The key to your data is missing")).toBeOnTheScreen();

  await press("button", "Delete all local data");
  expect(screen.getByRole("button", { name: "Delete everything" })).toBeDisabled();
  expect(Paths.document.list()).toHaveLength(1);
  fireEvent.changeText(screen.getByLabelText("Type DELETE to confirm"), "DELETE");
  await press("button", "Delete everything");
  await waitFor(() => expect(reloadAppAsync).toHaveBeenCalled());
  expect([Paths.document.list(), [...keychain]]).toEqual([[], []]);
});
