// Fails when something new is stored, until it is either in the backup or listed here with a reason.
import { execFileSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { testContext } from "@/__tests__/helpers/testContext";
import { KINDS, tableOf } from "@/db/sync/queue";
import { SETTINGS_IN_BACKUP } from "@/services/backup/settings";
import { backUp, filesIn, filledDevice } from "./support";

const TABLES_LEFT_OUT = [
  // Ties to a relay, which signing in makes again.
  ...["links", "unreadRecords", "setAside"],
  // Questions that wait for the user, and undo that lasts 30 days.
  ...["notices", "offeredEntries", "replacedVersions", "heldPhotos", "pendingImports"],
];

// Deleted records are left out, and the relay's copy is not the backup's business.
const SYNC_COLUMNS = ["deleted", "dirty", "relayNonce", "keyGeneration"];
const COLUMNS_LEFT_OUT = {
  // The order is that of backup.json, and the kind field follows from the fields.
  trackers: [
    "sortIndex",
    "kindFieldId",
    "trashedAt",
    "keyId",
    "ownerUserId",
    "role",
    "shared",
    "hasPackedRecords",
  ],
  entries: ["kind", "trashedAt", "importId", "staysJson"],
  timers: ["staysJson"],
  photos: ["localPath", "blobUrl", "uploadState"],
};

const SETTINGS_LEFT_OUT = [
  // This device.
  ...[
    "identity",
    "isDeviceMarked",
    "deviceName",
    "appLock",
    "lastBackup",
    "upgradedFormat",
    "lastLooked",
    "lastImport",
    "pendingRestore",
    "backupNoticeDismissedAt",
  ],
  // Entries that were never saved.
  ...["interruptedEditor", "unsavedEntries"],
  // The account, its keys and sync.
  ...["recoveryKey", "account", "unbornAccount", "retiringAccounts", "knownDevices", "lastSyncAt"],
  ...["tombstonesCleanedAt", "joining", "endedStays", "formerGenerations"],
];

const namesFrom = async (ctx, sql) => (await ctx.db.read(({ query }) => query(sql, []))).flat();

test("each table is in the backup or is left out on purpose", async () => {
  const tables = await namesFrom(
    await testContext(),
    "select name from sqlite_master where type = 'table'",
  );
  expect(tables.sort()).toEqual([...KINDS.map(tableOf), "settings", ...TABLES_LEFT_OUT].sort());
});

test("each column of those tables is in a real backup or is left out on purpose", async () => {
  const { ctx } = await filledDevice(1);
  const files = await filesIn(await backUp(ctx));
  for (const table of KINDS.map(tableOf)) {
    const [record] = JSON.parse(Buffer.from(files[`records/${table}/000001.json`]));
    const columns = await namesFrom(ctx, `select name from pragma_table_info('${table}')`);
    // What `extra` holds is written beside the known properties.
    const leftOut = ["extra", ...SYNC_COLUMNS, ...(COLUMNS_LEFT_OUT[table] ?? [])];
    expect(columns.sort()).toEqual([...Object.keys(record), ...leftOut].sort());
  }
});

test("each setting is in the backup or is left out on purpose", () => {
  const search = [
    "-rl",
    "--exclude-dir=__tests__",
    "defineSetting<",
    "db",
    "services",
    "stores",
    "hooks",
  ];
  const keys = execFileSync("grep", search, { encoding: "utf8" })
    .trim()
    .split("\n")
    .flatMap((file) => [
      ...readFileSync(file, "utf8").matchAll(/defineSetting<[^(]*>\(\s*"(\w+)"/g),
    ])
    .map(([, key]) => key);
  expect(keys).toContain("preferences");
  const known = [...Object.keys(SETTINGS_IN_BACKUP), ...SETTINGS_LEFT_OUT];
  expect(keys.filter((key) => !known.includes(key))).toEqual([]);
});
