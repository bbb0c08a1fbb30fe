// Takes the README's pictures of the demo: `npm run screenshots`.
import { chromium, type Page } from "@playwright/test";
import { enterInvite, invite, joinAsNewcomer } from "@/e2e/support/accounts";
import { launchOptions, PHONE } from "@/e2e/support/chromium";
import { DEMO_ZONE, startDemo } from "@/e2e/support/demo";
import { button, shown } from "@/e2e/support/locators";

const SCREEN = { viewport: { width: 390, height: 800 }, deviceScaleFactor: 2 };
const SETTLE_MS = 1500;

async function shoot(page: Page, name: string, colorScheme: "light" | "dark") {
  await page.emulateMedia({ colorScheme });
  // Away from anything that would show as hovered.
  await page.mouse.move(0, 0);
  await page.waitForTimeout(SETTLE_MS);
  await page.screenshot({ path: `docs/images/${name}.png` });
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

async function shootSharing(owner: Page, open: () => Promise<Page>) {
  await owner.goto("/");
  await button(owner, /^Baby/).click();
  await owner.waitForURL(/\/tracker\//);
  const trackerId = String(owner.url().split("/").at(-1));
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
  const demo = await startDemo();
  const browser = await chromium.launch(launchOptions);
  async function open() {
    const where = { baseURL: demo.url, timezoneId: DEMO_ZONE };
    const page = await browser.newPage({ ...PHONE, ...SCREEN, ...where });
    page.setDefaultTimeout(120_000);
    await demo.stopClock(page);
    return page;
  }
  try {
    const owner = await open();
    await demo.signIn(owner);
    await shootLogging(owner);
    await shootSharing(owner, open);
  } finally {
    await browser.close();
    await demo.stop();
  }
}

void main();
