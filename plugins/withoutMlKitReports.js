const { AndroidConfig, withAndroidManifest } = require("expo/config-plugins");

const TRANSPORT = "com.google.android.datatransport.runtime";

const REMOVED = {
  service: [
    // Names Google's server. With no backend registered, an event is dropped and not stored.
    `${TRANSPORT}.backends.TransportBackendDiscovery`,
    `${TRANSPORT}.scheduling.jobscheduling.JobInfoSchedulerService`,
  ],
  receiver: [`${TRANSPORT}.scheduling.jobscheduling.AlarmManagerSchedulerBroadcastReceiver`],
  // Has Google Play download a scanner screen that the app does not use.
  "meta-data": ["com.google.mlkit.vision.DEPENDENCIES"],
};

/**
 * expo-camera reads QR codes on Android with ML Kit, which works on the device but reports its use
 * to Google. This leaves the parts that upload those reports out of the merged manifest.
 */
module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults);
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
    for (const [tag, names] of Object.entries(REMOVED)) {
      application[tag] = [
        ...(application[tag] ?? []).filter(({ $ }) => !names.includes($["android:name"])),
        ...names.map((name) => ({ $: { "android:name": name, "tools:node": "remove" } })),
      ];
    }
    return mod;
  });
