#!/usr/bin/env node
import { existsSync } from "node:fs";
import path from "node:path";
import { fileURLToPath } from "node:url";
import { SETTINGS_HELP, SettingsError } from "./settings";
import { startRelay } from "./start";

const HELP = `Usage: private-custom-tracker [--help]

Serves the web app and the relay that syncs it. The relay stores only ciphertext.

Settings are environment variables:
${Object.entries(SETTINGS_HELP)
  .map(([name, meaning]) => `  ${name.padEnd(14)}${meaning}`)
  .join("\n")}`;

function findWebApp(): string | undefined {
  const WEB_DIR = process.env.WEB_DIR;
  const folder = WEB_DIR || fileURLToPath(new URL("web", import.meta.url));
  if (existsSync(path.join(folder, "index.html"))) return folder;
  if (WEB_DIR) throw new SettingsError("WEB_DIR must be a folder that holds index.html.");
  return undefined;
}

function explain(error: unknown): string {
  if (error instanceof SettingsError) return error.message;
  const { code, syscall, message, hostname } = error as NodeJS.ErrnoException & {
    hostname?: string;
  };
  if (code === "EADDRINUSE") return "That port is in use. Set PORT to another.";
  if (syscall === "listen" || (hostname && hostname === process.env.HOST)) {
    return `Cannot listen at this HOST and PORT: ${message}`;
  }
  if (message.startsWith("Could not locate the bindings file")) {
    return "SQLite was not built. Install again, and allow the install script of better-sqlite3.";
  }
  const setting = process.env.DATABASE_URL ? "DATABASE_URL" : "DATA_DIR";
  return `Cannot open the database in ${setting}: ${message || code}`;
}

async function main([argument]: string[]) {
  if (argument === "--help" || argument === "-h") return console.log(HELP);
  if (argument) throw new SettingsError(`Unknown argument ${argument}. Try --help.`);

  const webApp = findWebApp();
  // The log may be on the disk that fills up. Its lines are then dropped, where the logger's own
  // stream would hang the process.
  const log = process.stdout.on("error", () => undefined);
  const relay = await startRelay({ ...process.env, WEB_DIR: webApp }, { log });
  // A second signal changes nothing: npm passes on one that the terminal has already sent.
  const stopped = new Promise((stop) => process.on("SIGINT", stop).on("SIGTERM", stop));
  console.log(
    `${webApp ? "The app and its relay are" : "The relay, with no web app, is"} at ${relay.url}`,
  );
  await stopped;
  await relay.close();
}

main(process.argv.slice(2)).catch((error) => {
  console.error(explain(error));
  process.exitCode = 1;
});
