import { execFileSync } from "node:child_process";
import { cpSync, existsSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import { join, resolve } from "node:path";
import { LANGUAGES } from "@/locales/languages";
import { devDependencies } from "@/package.json";

// What `expo prebuild` would write, from the same plugins.
const config = JSON.parse(
  execFileSync("npx", ["expo", "config", "--type", "introspect", "--json"], {
    env: { ...process.env, EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    encoding: "utf8",
  }),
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

  test("adopts the scene life cycle, without which the iOS 27 SDK asserts at launch", () => {
    const { UISceneConfigurations } = ios.infoPlist.UIApplicationSceneManifest;
    expect(UISceneConfigurations.UIWindowSceneSessionRoleApplication).toMatchObject([
      { UISceneDelegateClassName: "EXExpoAppSceneDelegate" },
    ]);
  });

  test("may run the background task, and has no push service", () => {
    expect(ios.infoPlist.UIBackgroundModes).toContain("processing");
    expect(ios.infoPlist.BGTaskSchedulerPermittedIdentifiers).toEqual([
      "com.expo.modules.backgroundtask.processing",
    ]);
    expect(ios.infoPlist.UIBackgroundModes).not.toContain("remote-notification");
    expect(ios.entitlements).not.toHaveProperty("aps-environment");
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
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/name="android\.permission\.(\w+)/g),
    ])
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
      "POST_NOTIFICATIONS",
      "RECEIVE_BOOT_COMPLETED",
      "SCHEDULE_EXACT_ALARM",
      "USE_BIOMETRIC",
      "USE_FINGERPRINT",
      "VIBRATE",
      "WAKE_LOCK",
      "WRITE_EXTERNAL_STORAGE",
    ]);
  });

  test("strikes out the permissions that libraries add and the app has no use for", () => {
    expect(permissions(true)).toEqual([
      "ACCESS_NOTIFICATION_POLICY",
      "ACCESS_WIFI_STATE",
      "FOREGROUND_SERVICE",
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

  test("takes part in backups and transfers by its own rules", () => {
    expect(application.$).toMatchObject({
      "android:allowBackup": "true",
      "android:fullBackupContent": "@xml/backup_rules",
      "android:dataExtractionRules": "@xml/data_extraction_rules",
    });
  });

  test("keeps the QR scanner, without the parts that report its use to Google", () => {
    const removed = ["service", "receiver", "meta-data"]
      .flatMap((tag) => application[tag])
      .filter(({ $ }) => $["tools:node"] === "remove")
      .map(({ $ }) => $["android:name"].split(".").at(-1));
    expect(removed).toEqual([
      "TransportBackendDiscovery",
      "JobInfoSchedulerService",
      "AlarmManagerSchedulerBroadcastReceiver",
      "DEPENDENCIES",
    ]);
    const properties = android.gradleProperties.map(({ key }) => key);
    expect(properties).not.toContain("expo.camera.barcode-scanner-enabled");
  });

  test("refuses plain HTTP", () => {
    expect(application.$["android:usesCleartextTraffic"]).toBeUndefined();
  });

  test("opens the app's links", () => {
    const links = application.activity[0]["intent-filter"].flatMap(({ data = [] }) => data);
    expect(links).toContainEqual({ $: { "android:scheme": "privatetracker" } });
  });
});

describe("generating the native projects", () => {
  const copy = mkdtempSync(join(tmpdir(), "prebuild-"));
  const read = (path) => readFileSync(join(copy, path), "utf8");

  beforeAll(() => {
    for (const path of [
      "app.json",
      "package.json",
      "package-lock.json",
      "assets",
      "plugins",
      "scripts",
    ]) {
      cpSync(path, join(copy, path), { recursive: true });
    }
    symlinkSync(resolve("node_modules"), join(copy, "node_modules"));
    execFileSync(process.execPath, [join(copy, "scripts/runPhone.mjs"), "generate"], {
      env: { ...process.env, CI: "1" },
      stdio: "pipe",
    });
  });
  afterAll(() => rmSync(copy, { recursive: true }));

  test("leaves the relay's dependencies as they were", () => {
    expect(read("package.json")).toBe(readFileSync("package.json", "utf8"));
  });

  test("leaves starting React Native to the scene", () => {
    const delegate = read("ios/PrivateTracker/AppDelegate.swift");
    expect(delegate).toContain("ExpoReactNativeFactoryProvider");
    expect(delegate).not.toContain("startReactNative");
  });

  test("draws the icon that notifications name", () => {
    const icon = "android/app/src/main/res/drawable-xxhdpi/notification_icon.png";
    expect(existsSync(join(copy, icon))).toBe(true);
  });
});
