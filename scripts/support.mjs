import { spawnSync } from "node:child_process";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));

/** @param {string[]} parts */
export const fromRoot = (...parts) => join(root, ...parts);

/**
 * Runs a program in the project's root, showing its output, and ends this one if it fails.
 * @param {string} program
 * @param {string[]} args
 * @param {{ env: Record<string, string> }} options
 */
export function run(program, args, { env }) {
  const { status, error } = spawnSync(program, args, {
    cwd: root,
    stdio: "inherit",
    env: { ...process.env, ...env },
    // On Windows, npm and npx are batch files.
    shell: process.platform === "win32",
  });
  if (error) console.error(`Could not run ${program}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/**
 * Expo's command line, kept from calling home.
 * @param {string[]} args
 */
export const runExpo = (args) =>
  run("npx", ["expo", ...args], {
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
  });
