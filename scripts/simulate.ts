// Plays seeded stories of sync under faults: npm run simulate -- FROM COUNT
import { spawnSync } from "node:child_process";
import { rmSync } from "node:fs";
import { resolve } from "node:path";
import { buildSync } from "esbuild";

const [from = "0", count = "1000", ...extra] = process.argv.slice(2);
if (extra.length > 0 || ![from, count].every((text) => /^\d+$/.test(text))) {
  console.error("Usage: npm run simulate -- FROM COUNT\nWith a COUNT of 1, every step is printed.");
  process.exit(2);
}

const root = resolve(__dirname, "..");
// Under node_modules, where the bundle finds the native SQLite module.
const outfile = `${root}/node_modules/.cache/simulation-${process.pid}.cjs`;
buildSync({
  absWorkingDir: root,
  entryPoints: ["__tests__/simulation/run.ts"],
  outfile,
  bundle: true,
  platform: "node",
  tsconfig: "tsconfig.json",
  external: ["better-sqlite3"],
  alias: {
    "@noble/curves/ed25519.js": "./__tests__/simulation/cheap/curves.ts",
    "@noble/hashes/scrypt.js": "./__tests__/simulation/cheap/scrypt.ts",
  },
});
const options = ["--max-semi-space-size=64", outfile, from, count];
const { status } = spawnSync(process.execPath, options, { stdio: "inherit" });
rmSync(outfile);
process.exit(status ?? 1);
