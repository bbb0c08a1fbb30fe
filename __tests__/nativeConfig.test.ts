import { execFileSync } from "node:child_process";
import { existsSync, readFileSync } from "node:fs";
import { LANGUAGES } from "@/locales/languages";
import { devDependencies } from "@/package.json";

// What `expo prebuild` would write, from the same plugins.
const config = JSON.parse(
  execFileSync(
    process.execPath,
    [require.resolve("expo/bin/cli"), "config", "--type", "introspect", "--json"],
    {
      env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
      encoding: "utf8",
    },
  ),
);
const { ios, android } = config._internal.modResults;

describe("iOS", () => {
  const reasons = Object.keys(ios.infoPlist)
    .filter((key) => key.endsWith("UsageDescription"))
    .sort();

  test("asks for the camera, photos, Face ID and the local network, and not the microphone", () => {
    expect(reasons).toEqual([
      "NSCameraUsageDescription",
      "NSFaceIDUsageDescription",
      "NSLocalNetworkUsageDescription",
      "NSPhotoLibraryUsageDescription",
    ]);
  });

  test("gives its own reason for each, in every language", () => {
    for (const key of reasons) expect(ios.infoPlist[key]).toMatch(/^To /);
    for (const language of Object.keys(LANGUAGES).filter((code) => code !== "en")) {
      expect(Object.keys(config.locales[language].ios).sort()).toEqual(reasons);
    }
    expect(ios.infoPlist.CFBundleLocalizations).toEqual(Object.keys(LANGUAGES));
  });

  test("builds SQLite with SQLCipher", () => {
    expect(ios.podfileProperties["expo.sqlite.useSQLCipher"]).toBe("true");
  });

  test("opens the app's links", () => {
    expect(ios.infoPlist.CFBundleURLTypes[0].CFBundleURLSchemes).toContain("privatetracker");
  });

  test("refuses plain HTTP beyond the local network", () => {
    expect(ios.infoPlist.NSAppTransportSecurity).toEqual({
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: true,
    });
  });

  test("keeps its documents out of the Files app", () => {
    expect(ios.infoPlist.UIFileSharingEnabled).toBeFalsy();
  });
});

describe("Android", () => {
  const { manifest } = android.manifest;
  const [application] = manifest.application;
  const permissions = (isRemoved) =>
    manifest["uses-permission"]
      .filter(({ $ }) => ($["tools:node"] === "remove") === isRemoved)
      .map(({ $ }) => $["android:name"].replace("android.permission.", ""))
      .sort();

  // The build merges each library's manifest into the app's.
  const fromLibraries = Object.keys(devDependencies)
    .map((name) => `node_modules/${name}/android/src/main/AndroidManifest.xml`)
    .filter((file) => existsSync(file))
    .flatMap((file) => [...readFileSync(file, "utf8").matchAll(/android\.permission\.(\w+)/g)])
    .map(([, name]) => name);

  test("asks only for what it uses, its libraries included", () => {
    const asked = new Set([...permissions(false), ...fromLibraries]);
    for (const name of permissions(true)) asked.delete(name);
    // expo-screen-capture fails to load without DETECT_SCREEN_CAPTURE. Up to Android 9, the image
    // picker opens the camera only with the last of these.
    expect([...asked].sort()).toEqual([
      "ACCESS_NETWORK_STATE",
      "CAMERA",
      "DETECT_SCREEN_CAPTURE",
      "INTERNET",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("strikes out the Wi-Fi, microphone, overlay and media permissions that libraries add", () => {
    expect(permissions(true)).toEqual([
      "ACCESS_WIFI_STATE",
      "READ_EXTERNAL_STORAGE",
      "READ_MEDIA_IMAGES",
      "RECORD_AUDIO",
      "SYSTEM_ALERT_WINDOW",
    ]);
  });

  test("builds SQLite with SQLCipher", () => {
    expect(android.gradleProperties).toContainEqual({
      type: "property",
      key: "expo.sqlite.useSQLCipher",
      value: "true",
    });
  });

  test("stays out of backups and transfers, which would carry the database without its key", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "false",
      "android:dataExtractionRules": "@xml/secure_store_data_extraction_rules",
    });
  });

  test("refuses plain HTTP", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBeUndefined();
  });

  test("opens the app's links", () => {
    const links = application.activity[0]["intent-filter"].flatMap(({ data = [] }) => data);
    expect(links).toContainEqual({ $: { "android:scheme": "privatetracker" } });
  });
});
