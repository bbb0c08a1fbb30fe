import { reloadAppAsync } from "expo";
import { getPendingResultAsync, launchCameraAsync } from "expo-image-picker";
import { act, renderRouter, screen, waitFor } from "expo-router/testing-library";
import { AppState, Platform } from "react-native";
import { beforeLaunch, renderApp } from "@/__tests__/helpers/renderApp";
import { takePhoto } from "@/services/device/photoPicker";
import { setLockEnabled, useLock } from "@/stores/lock";

jest.mock("expo", () => ({ ...jest.requireActual("expo"), reloadAppAsync: jest.fn() }));

const onAndroid = Platform.OS === "android" ? test : test.skip;

test("screens that are taken down while the process lives on come back locked", async () => {
  await beforeLaunch((ctx) => setLockEnabled(ctx, true));
  await renderApp();
  act(() => useLock.setState({ isLocked: false }));
  screen.unmount();
  expect(useLock.getState().isLocked).toBe(true);
});

onAndroid(
  "an activity made anew behind the camera collects the photo, then restarts the code",
  async () => {
    await renderApp();
    launchCameraAsync.mockReturnValueOnce(new Promise(() => {}));
    void takePhoto();
    AppState.currentState = "background";
    screen.unmount();

    AppState.addEventListener.mockClear();
    renderRouter("app");
    await act(async () => {});
    expect(screen.queryByRole("button")).toBeNull();
    expect(getPendingResultAsync).not.toHaveBeenCalled();

    for (const [, listener] of AppState.addEventListener.mock.calls) listener("active");
    await waitFor(() => expect(reloadAppAsync).toHaveBeenCalledTimes(1));
    expect(getPendingResultAsync).toHaveBeenCalledTimes(1);
  },
);
