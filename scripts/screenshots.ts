// Takes the README's pictures of the demo: `npx tsx scripts/screenshots.ts`.
import { spawn } from "node:child_process";
import { createInterface } from "node:readline";
import { type Browser, chromium, type Page } from "@playwright/test";
import { createAccount, enterInvite, invite, joinAsNewcomer } from "@/e2e/support/accounts";
import { launchOptions, PHONE } from "@/e2e/support/chromium";
import { button, shown } from "@/e2e/support/locators";

const AFTERNOON = new Date("2025-05-21T15:40:00+02:00");
const SETTLE_MS = 1500;

async function addressIn(output: NodeJS.ReadableStream): Promise<string> {
  for await (const line of createInterface(output)) {
    const [address] = line.match(/http:\/\/localhost:\d+/) ?? [];
    if (address) return address;
  }
  throw new Error("The demo did not start");
}

async function shoot(page: Page, name: string, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  // Away from anything that would show as hovered.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `docs/images/${name}.png` });
}

async function openDemo(browser: Browser, baseURL: string, time?: Date): Promise<Page> {
  const viewport = { width: 390, height: 800 };
  const page = await browser.newPage({ ...PHONE, baseURL, viewport, deviceScaleFactor: 2 });
  page.setDefaultTimeout(120_000);
  if (time) await page.clock.setFixedTime(time);
  await page.goto("/");
  await button(page, /^Baby/).waitFor();
  return page;
}

async function shootLogging(page: Page) {
  await shoot(page, "home", "light");
  await button(page, /^Baby/).click();
  await shoot(page, "tracker", "dark");
  await button(page, "Bottle").click();
  await button(page, /^Last:/).click();
  await shoot(page, "editor", "light");
  await button(page, "Cancel").click();
  await button(page, "Discard").click();
  await button(page, "Insights").click();
  await shoot(page, "insights", "dark");
  await page.goto("/");
  await button(page, /^Car/).click();
  await button(page, "Insights").click();
  await shoot(page, "car", "light");
}

/** On the real clock, which the relay shares. */
async function shootSharing(open: () => Promise<Page>) {
  const owner = await open();
  await button(owner, /^Baby/).click();
  await owner.waitForURL(/\/tracker\//);
  const trackerId = String(owner.url().split("/").at(-1));
  await createAccount(owner);
  for (const [name, role] of [
    ["Partner", "Editor"],
    ["Midwife", "Viewer"],
  ] as const) {
    const guest = await open();
    await enterInvite(guest, await invite(owner, trackerId, role));
    await joinAsNewcomer(guest, name);
    await guest.close();
  }
  await invite(owner, trackerId, "Editor");
  await owner.goto(`/tracker/${trackerId}/sharing`);
  await shown(owner, "Midwife").waitFor();
  await shoot(owner, "sharing", "dark");
}

async function main() {
  const demo = spawn(process.execPath, ["scripts/start.mjs", "--demo"], {
    env: { ...process.env, PORT: "0", RATE_LIMIT: "0" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  const browser = await chromium.launch(launchOptions);
  try {
    const address = await addressIn(demo.stdout);
    demo.stdout.resume();
    await shootLogging(await openDemo(browser, address, AFTERNOON));
    await shootSharing(() => openDemo(browser, address));
  } finally {
    await browser.close();
    demo.kill();
  }
}

void main();
