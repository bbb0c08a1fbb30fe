// Tells Android which files its backup and its device transfer carry. Whatever is not listed stays
// behind, the secure store included, whose items no other phone could decrypt.
const { mkdirSync, writeFileSync } = require("node:fs");
const { join } = require("node:path");
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require("expo/config-plugins");

/** The encrypted database, and its keys wrapped under the recovery key. */
const DATABASE = '<include domain="file" path="SQLite/" />';
// Android skips an app's whole cloud backup once it passes 25 MB, so photos go only by transfer.
const PHOTOS = '<include domain="file" path="files/" />';

const RULES = {
  // Android 11 and older.
  backup_rules: `<full-backup-content>
  ${DATABASE}
  <include domain="file" path="files/" requireFlags="deviceToDeviceTransfer" />
</full-backup-content>`,
  data_extraction_rules: `<data-extraction-rules>
  <cloud-backup>
    ${DATABASE}
  </cloud-backup>
  <device-transfer>
    ${DATABASE}
    ${PHOTOS}
  </device-transfer>
</data-extraction-rules>`,
};

function nameRules(config) {
  Object.assign(AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults).$, {
    "android:fullBackupContent": "@xml/backup_rules",
    "android:dataExtractionRules": "@xml/data_extraction_rules",
  });
  return config;
}

function writeRules(config) {
  const folder = join(config.modRequest.platformProjectRoot, "app/src/main/res/xml");
  mkdirSync(folder, { recursive: true });
  for (const [name, rules] of Object.entries(RULES)) {
    writeFileSync(
      join(folder, `${name}.xml`),
      `<?xml version="1.0" encoding="utf-8"?>\n${rules}\n`,
    );
  }
  return config;
}

module.exports = (config) =>
  withDangerousMod(withAndroidManifest(config, nameRules), ["android", writeRules]);
