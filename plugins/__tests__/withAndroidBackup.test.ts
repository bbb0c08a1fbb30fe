import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { XML } from "expo/config-plugins";
import withAndroidBackup from "@/plugins/withAndroidBackup";

const pathsIn = ({ include }) => include.map(({ $ }) => Object.values($).join(" "));

test("the cloud gets the database, and a transfer also the photos", async () => {
  const platformProjectRoot = mkdtempSync(`${tmpdir()}/android-`);
  const read = (name) =>
    XML.readXMLAsync({ path: `${platformProjectRoot}/app/src/main/res/xml/${name}.xml` });
  try {
    await withAndroidBackup({}).mods.android.dangerous({ modRequest: { platformProjectRoot } });
    const rules = (await read("data_extraction_rules"))["data-extraction-rules"];
    expect(pathsIn(rules["cloud-backup"][0])).toEqual(["file SQLite/"]);
    expect(pathsIn(rules["device-transfer"][0])).toEqual(["file SQLite/", "file files/"]);
    expect(pathsIn((await read("backup_rules"))["full-backup-content"])).toEqual([
      "file SQLite/",
      "file files/ deviceToDeviceTransfer",
    ]);
  } finally {
    rmSync(platformProjectRoot, { recursive: true });
  }
});
