import { execFileSync } from "node:child_process";
import { mkdirSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from "node:fs";
import { tmpdir } from "node:os";
import path from "node:path";
import { runRelay, spawnRelay } from "@/scripts/relayProcess";
import { expect, test } from "./support/fixtures";
import { createTracker } from "./support/steps";

/** Unpacks `npm pack`'s tarball beside only the dependencies that it names, and returns its program. */
function install(folder: string) {
  const env = { ...process.env, SKIP_BUILD: "1" };
  const tarball = execFileSync("npm", ["pack", "--silent", "--pack-destination", folder], { env });
  execFileSync("tar", ["-xzf", String(tarball).trim()], { cwd: folder });
  const { bin, dependencies } = JSON.parse(readFileSync(`${folder}/package/package.json`, "utf8"));
  for (const name of Object.keys(dependencies)) {
    const link = `${folder}/node_modules/${name}`;
    mkdirSync(path.dirname(link), { recursive: true });
    symlinkSync(path.resolve("node_modules", name), link);
  }
  return `${folder}/package/${bin["private-custom-tracker"]}`;
}

test("the package serves the app and the relay from outside the checkout", async ({
  newDevice,
}) => {
  const folder = mkdtempSync(`${tmpdir()}/package-`);
  const program = install(folder);
  expect(await runRelay([program, "--help"], {}).ended).toEqual({
    status: 0,
    output: expect.stringContaining("SIGNUP_CODE"),
  });

  const relay = await spawnRelay([program], { DATA_DIR: `${folder}/data` });
  try {
    expect((await fetch(`${relay.origin}/health`)).status).toBe(200);
    await createTracker(await newDevice({ baseURL: relay.origin }), "Car");
  } finally {
    await relay.stop();
    rmSync(folder, { recursive: true });
  }
});
