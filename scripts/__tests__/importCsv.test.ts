import { spawnSync } from "node:child_process";
import { mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

const folder = mkdtempSync(join(tmpdir(), "import-csv-"));
afterAll(() => rmSync(folder, { recursive: true }));

function run(text, ...flags) {
  const file = join(folder, "log.csv");
  writeFileSync(file, text);
  const command = ["--import", "tsx", "scripts/importCsv.ts", file, ...flags];
  return spawnSync(process.execPath, command, { encoding: "utf8" });
}

const FILLS = "When,Clock,Litres\n01/02/2025,10000,40\n03/02/2025,10500,35\n04/02/2025,lots,1\n";

test("prints the entries and insights of a file, as the flags direct", () => {
  const flags = "--template car --map clock=Odometer --set Type=Fuel --answer dateOrder=day-first";
  const { status, stdout } = run(FILLS, ...flags.split(" "));
  expect(status).toBe(0);
  expect(JSON.parse(stdout)).toMatchObject({
    imported: 2,
    skipped: 1,
    skippedRows: [{ row: 4, reason: "Clock “lots”: Not a number" }],
    entries: [
      { occurredAt: "2025-02-01T00:00:00+01:00", values: { Type: "Fuel", Volume: 40 }, note: "" },
      { values: { Odometer: 10_500 } },
    ],
    insights: { economy: { unit: "L/100 km", average: 7 } },
  });
});

test.each([
  ["an open question", FILLS, 2, "--answer dateOrder=day-first|month-first"],
  ["a refusal", "%PDF-1.7", 1, "not a CSV file"],
])("%s goes to standard error", (_name, text, status, message) => {
  expect(run(text)).toMatchObject({ status, stdout: "", stderr: expect.stringContaining(message) });
});
