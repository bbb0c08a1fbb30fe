import { execFileSync, spawnSync } from "node:child_process";
import { mkdtempSync, readdirSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { text } from "node:stream/consumers";
import { loadTracker } from "@/__tests__/helpers/testContext";
import { wordsOfSeed } from "@/services/crypto/recoveryWords";
import { exportTracker } from "@/services/csv/export";
import { backUp, filledDevice, TRICKY_PHOTO } from "./support";

const hasPrograms = ["age", "unzip", "script"].every(
  (name) => spawnSync("which", [name]).status === 0,
);
const withPrograms = hasPrograms && process.platform === "linux" ? test : test.skip;

let cwd;
beforeEach(() => {
  cwd = mkdtempSync(`${tmpdir()}/backup-`);
});
afterEach(() => rmSync(cwd, { recursive: true }));

withPrograms("age and unzip open a backup into JSON, CSVs and JPEGs", async () => {
  const { ctx, baby, entry } = await filledDevice(300);
  await ctx.db.write((tx) =>
    tx.query("update trackers set name = '../Bebé' where id = ?", [baby.id]),
  );
  const { bytes, seed } = await backUp(ctx);
  writeFileSync(`${cwd}/backup.zip.age`, bytes);
  // age takes a passphrase only from a terminal, which `script` gives it.
  const input = `${wordsOfSeed(seed).join(" ")}\n`;
  execFileSync("script", ["-qec", "age -d -o backup.zip backup.zip.age", "/dev/null"], {
    cwd,
    input,
  });
  // A warning, such as a wrong checksum or an unsafe path, gives a status other than 0.
  execFileSync("unzip", ["-q", "backup.zip"], { cwd, env: { ...process.env, LC_ALL: "C.UTF-8" } });

  const read = (name) => readFileSync(`${cwd}/${name}`, "utf8");
  expect(JSON.parse(read("backup.json")).trackers[0]).toMatchObject({ entries: 301, photos: 2 });
  const entries = readdirSync(`${cwd}/records/entries`).flatMap((name) =>
    JSON.parse(read(`records/entries/${name}`)),
  );
  expect(entries).toHaveLength(901);
  expect(entries.find(({ id }) => id === entry.id)).toMatchObject({
    note: entry.note,
    values: entry.values,
  });
  expect(read(`photos/${baby.id}/${entry.photoIds[0]}.jpg`)).toBe(TRICKY_PHOTO);

  const csvs = readdirSync(`${cwd}/csv`).sort();
  expect(csvs).toEqual([/^1 \.\._Bebé 2025/, /^2 Car/, /^3 Me/].map(expect.stringMatching));
  const exported = exportTracker(ctx, await loadTracker(ctx, baby.id));
  expect(read(`csv/${csvs[0]}`)).toBe(await text(exported.parts));
});
