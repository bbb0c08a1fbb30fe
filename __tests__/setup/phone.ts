import "@/services/device/randomness";
import { Paths } from "expo-file-system";
import { keychain } from "expo-secure-store";
import { backgroundTasks } from "./natives/backgroundTask";
import { notificationCenter } from "./natives/notifications";

// Stand-ins for the native libraries. The app's own device modules run as they do on a phone.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));
jest.mock("react-native-keyboard-controller", () =>
  jest.requireActual("react-native-keyboard-controller/jest"),
);
jest.mock("@react-native-community/netinfo", () =>
  jest.requireActual("@react-native-community/netinfo/jest/netinfo-mock"),
);
jest.mock("expo-sqlite", () => jest.requireActual("./natives/sqlite"));
jest.mock("expo-secure-store", () => jest.requireActual("./natives/secureStore"));

jest.mock("expo-task-manager", () => jest.requireActual("./natives/backgroundTask"));
jest.mock("expo-background-task", () => jest.requireActual("./natives/backgroundTask"));

// Only the native module: the library's own JavaScript runs, with its checks of each request.
jest.mock("react-native/Libraries/TurboModule/TurboModuleRegistry", () => {
  const registry = jest.requireActual("react-native/Libraries/TurboModule/TurboModuleRegistry");
  return {
    ...registry,
    getEnforcing: (name) =>
      name === "NotifeeApiModule"
        ? jest.requireActual("./natives/notifications").nativeModule
        : registry.getEnforcing(name),
  };
});

// jest-expo's own stand-in gives zeros.
jest.mock("expo-crypto", () => {
  const { webcrypto } = jest.requireActual("node:crypto");
  return {
    getRandomValues: (bytes) => webcrypto.getRandomValues(bytes),
    randomUUID: () => webcrypto.randomUUID(),
  };
});

jest.mock("expo-local-authentication", () => ({
  SecurityLevel: { NONE: 0, SECRET: 1 },
  getEnrolledLevelAsync: jest.fn(async () => 1),
  authenticateAsync: jest.fn(async () => ({ success: true })),
}));

jest.mock("expo-screen-capture", () => ({
  enableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  disableAppSwitcherProtectionAsync: jest.fn(async () => {}),
  preventScreenCaptureAsync: jest.fn(async () => {}),
  allowScreenCaptureAsync: jest.fn(async () => {}),
}));

jest.mock("expo-image-picker", () => ({
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
  launchCameraAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  launchImageLibraryAsync: jest.fn(async () => ({ canceled: true, assets: null })),
  getPendingResultAsync: jest.fn(async () => null),
}));

jest.mock("@react-native-community/datetimepicker", () => ({
  __esModule: true,
  default: "DateTimePicker",
  DateTimePickerAndroid: { open: jest.fn() },
}));

// Nothing is laid out in a test, and a list of no size draws no rows.
jest.mock("@shopify/flash-list/dist/recyclerview/utils/measureLayout", () => {
  const box = (height) => () => ({ x: 0, y: 0, width: 360, height });
  return {
    ...jest.requireActual("@shopify/flash-list/dist/recyclerview/utils/measureLayout"),
    measureParentSize: box(740),
    measureFirstChildLayout: box(740),
    measureItemLayout: box(60),
  };
});

// React Native's preset leaves it out.
globalThis.requestIdleCallback = (action) => setTimeout(action);

beforeEach(() => {
  jest.clearAllMocks();
  keychain.clear();
  notificationCenter.reset();
  backgroundTasks.registered.clear();
  for (const item of [...Paths.document.list(), ...Paths.cache.list()]) item.delete();
});

// A phone has no Buffer. With one, @exodus/bytes takes Expo's UTF-8-only TextDecoder for Node's.
jest.mock("../../node_modules/@exodus/bytes/fallback/platform.native.js", () => {
  const { Buffer } = globalThis;
  globalThis.Buffer = undefined;
  const platform = jest.requireActual(
    "../../node_modules/@exodus/bytes/fallback/platform.native.js",
  );
  globalThis.Buffer = Buffer;
  return platform;
});
