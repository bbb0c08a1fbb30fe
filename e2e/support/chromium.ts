import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = ["chromium", "chromium-browser", "google-chrome", "google-chrome-stable"];

const searchPath: string = process.env.PATH ?? "";

/** The Chromium on PATH or, if there is none, the one that `playwright install` fetches. */
export const launchOptions = {
  executablePath: searchPath
    .split(delimiter)
    .flatMap((folder) => NAMES.map((name) => join(folder, name)))
    .find((path) => existsSync(path)),
};

/** A small phone. Caching the app for offline use is left to the tests that are about it. */
export const PHONE = {
  viewport: { width: 360, height: 740 },
  hasTouch: true,
  isMobile: true,
  locale: "en-US",
  timezoneId: "Europe/Berlin",
  serviceWorkers: "block",
} as const;
