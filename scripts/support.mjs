import { spawnSync } from "node:child_process";
import { join } from "node:path";
import { fileURLToPath } from "node:url";

const root = fileURLToPath(new URL("..", import.meta.url));

export const fromRoot = (...parts) => join(root, ...parts);

/** Runs a program in the project's root, showing its output, and ends this one if it fails. */
export function run(program, args, { env, ...options } = {}) {
  const { status, error } = spawnSync(program, args, {
    cwd: root,
    stdio: "inherit",
    env: { ...process.env, ...env },
    ...options,
  });
  if (error) console.error(`Could not run ${program}: ${error.message}`);
  if (status !== 0) process.exit(status ?? 1);
}

/** Expo's command line, kept from calling home. */
export const runExpo = (args, options) =>
  run(process.execPath, [fromRoot("node_modules/expo/bin/cli"), ...args], {
    env: { EXPO_OFFLINE: "1", EXPO_NO_TELEMETRY: "1" },
    ...options,
  });
