import { mkdtempSync, rmSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import {
  type BrowserContext,
  type BrowserContextOptions,
  test as base,
  chromium,
  expect,
  type Page,
} from "@playwright/test";
import { launchOptions, PHONE } from "./chromium";
import { type Relay, startRelay } from "./relay";

interface Fixtures {
  /** Fails the test if a page of this profile throws, or asks anything of another machine. */
  watch(profile: BrowserContext): void;
  /** Another device: a fresh profile, not yet at any address. */
  newDevice(options?: BrowserContextOptions): Promise<Page>;
  /** A browser whose profile is on disk. Each call quits it, if it runs, and starts it again. */
  relaunch(options?: BrowserContextOptions): Promise<Page>;
}

const isOutside = ({ protocol, hostname }: URL) =>
  /^(http|ws)/.test(protocol) && !/^localhost$|\.test$/.test(hostname);

export const test = base.extend<Fixtures, { relay: Relay }>({
  relay: [
    async ({ playwright: _ }, provide) => {
      const relay = await startRelay();
      await provide(relay);
      await relay.stop();
    },
    { scope: "worker" },
  ],

  baseURL: ({ relay }, provide) => provide(relay.url),

  watch: async ({ playwright: _ }, provide) => {
    const faults: string[] = [];
    await provide((profile) => {
      profile.on("weberror", (thrown) => faults.push(`page error: ${thrown.error().stack}`));
      profile.on("request", (request) => {
        if (isOutside(new URL(request.url()))) faults.push(`outside request: ${request.url()}`);
      });
      // A request that the page's policy blocks is never made, but was meant.
      profile.on("console", (message) => {
        if (message.text().includes("Content Security Policy")) faults.push(message.text());
      });
    });
    expect(faults).toEqual([]);
  },

  context: async ({ context, watch }, provide) => {
    watch(context);
    await provide(context);
  },

  newDevice: async ({ browser, baseURL, watch }, provide) => {
    const profiles: BrowserContext[] = [];
    await provide(async (options) => {
      const profile = await browser.newContext({ ...PHONE, baseURL, ...options });
      profiles.push(profile);
      watch(profile);
      return profile.newPage();
    });
    for (const profile of profiles) await profile.close();
  },

  relaunch: async ({ baseURL, watch }, provide) => {
    const folder = mkdtempSync(join(tmpdir(), "profile-"));
    let running: BrowserContext | undefined;
    await provide(async (options) => {
      await running?.close();
      running = await chromium.launchPersistentContext(folder, {
        ...launchOptions,
        ...PHONE,
        baseURL,
        ...options,
      });
      watch(running);
      return running.newPage();
    });
    await running?.close();
    rmSync(folder, { recursive: true, force: true, maxRetries: 5 });
  },
});

export { expect };
