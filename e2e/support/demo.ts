import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import type { Page } from "@playwright/test";
import { createDemoAccount } from "@/dev/demo/account";
import { startRelay } from "@/relay/start";
import { signInWithWords } from "./accounts";

const SETTINGS = { language: "en", region: { system: "us", currency: "$" } } as const;

/** The entries are made in this process's zone, so a page must share it. */
export const DEMO_ZONE = new Intl.DateTimeFormat().resolvedOptions().timeZone;
const AFTERNOON = new Date("2025-05-21T15:40").getTime();

/** The app and a relay that holds the demo's account, all on a stopped clock. */
export async function startDemo() {
  const DATA_DIR = mkdtempSync(join(tmpdir(), "relay-"));
  const now = () => AFTERNOON;
  const settings = { PORT: "0", RATE_LIMIT: "0", DATA_DIR, WEB_DIR: "dist/web" };
  const relay = await startRelay(settings, { now });
  const words = await createDemoAccount(relay.url, SETTINGS, now);
  const stopClock = (page: Page) => page.clock.setFixedTime(AFTERNOON);
  return {
    url: relay.url,
    stopClock,
    async signIn(page: Page) {
      await stopClock(page);
      await signInWithWords(page, words);
      await page.goto("/");
    },
    async stop() {
      await relay.close();
      rmSync(DATA_DIR, { recursive: true });
    },
  };
}
