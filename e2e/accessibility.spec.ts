// axe on every route, and on the screens that stand in for them. Each feature's own spec runs it on
// that feature's states and dialogs.
import { readdirSync } from "node:fs";
import type { Page } from "@playwright/test";
import { createAccount, logNote, openDeviceLink } from "./support/accounts";
import { failReadsOf, turnLockOn } from "./support/database";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";
import { startField } from "./support/trackers";

/** A route's file, its address, and text that shows once it has loaded. */
type Visit = [file: string, address: string, sign: string | RegExp];

const WITH_NO_DATA: Visit[] = [
  ["(tabs)/index", "/", "Create your first tracker"],
  ["(tabs)/settings", "/settings", "App lock"],
  ["new", "/new", "Blank"],
  ["import", "/import", "Choose a file"],
  ["join", "/join", "Invite code"],
  ["trash", "/trash", "Recently deleted"],
  ["replaced", "/replaced", "Nothing to compare"],
  ["backup/index", "/backup", "How your data is protected"],
  ["backup/restore", "/backup/restore", "Bring your trackers back"],
  ["+not-found", "/nowhere", "Nothing at this address"],
  ["tracker/[id]/index", "/tracker/gone", "This tracker is not here"],
];

const OF_A_TRACKER: Visit[] = [
  ["(tabs)/calendar", "/calendar", "to be checked"],
  ["tracker/[id]/index", "/tracker/[id]", "to be checked"],
  ["tracker/[id]/entry", "/tracker/[id]/entry", "Tummy time"],
  ["tracker/[id]/timer", "/tracker/[id]/timer", "What do you want to time?"],
  ["tracker/[id]/insights", "/tracker/[id]/insights", "Daily rhythm"],
  ["tracker/[id]/schedules", "/tracker/[id]/schedules", "Add a schedule"],
  ["tracker/[id]/due", "/tracker/[id]/due?schedule=none", "was deleted or is paused"],
  ["tracker/[id]/schedule", "/tracker/[id]/schedule?open=feed", "Save"],
  ["tracker/[id]/export", "/tracker/[id]/export", "1 entry"],
  ["tracker/[id]/versions", "/tracker/[id]/versions", "No earlier versions"],
  ["tracker/[id]/details", "/tracker/[id]/details", /^Fill in what you know/],
  ["tracker/[id]/buttons", "/tracker/[id]/buttons", "Under More"],
  ["tracker/[id]/report", "/tracker/[id]/report", "In this range"],
  ["tracker/[id]/compare", "/tracker/[id]/compare", "What goes with what"],
  ["tracker/[id]/goals", "/tracker/[id]/goals", "Add a goal"],
  ["tracker/[id]/goal", "/tracker/[id]/goal", "Save"],
  ["builder/index", "/builder?trackerId=[id]", "Add field"],
];

const SIGNED_IN: Visit[] = [
  ["account/index", "/account", "This device"],
  ["account/code", "/account/code", "Copy code"],
  ["account/recovery", "/account/recovery", "I wrote them down"],
  ["backup/words", "/backup/words", "I wrote them down"],
  ["tracker/[id]/sharing", "/tracker/[id]/sharing", "Only you can see"],
  ["tracker/[id]/invite", "/tracker/[id]/invite", "Create invite"],
];

/** These do not open from their address. */
const REACHED_BY_STEPS: Record<string, (page: Page) => Promise<void>> = {
  async "account/link"(page) {
    await openDeviceLink(page);
    await field(page, "Link code").waitFor();
  },
  async "builder/kind"(page) {
    await page.goto("/builder");
    await button(page, /^Add a kind/).click();
    await field(page, "Kind").waitFor();
  },
  async "builder/field"(page) {
    await page.goto("/builder");
    await startField(page, "Weight", "Number");
  },
};

async function visitAll(page: Page, visits: Visit[], trackerId = "") {
  test.slow();
  for (const [, address, sign] of visits) {
    await test.step(address, async () => {
      await page.goto(address.replace("[id]", trackerId));
      await expect(shown(page, sign).first()).toBeVisible();
      await expectAccessible(page);
    });
  }
}

test("no route is left out of these tests", () => {
  const routes = readdirSync("app", { recursive: true, encoding: "utf8" })
    .filter((file) => file.endsWith(".tsx") && !file.endsWith("_layout.tsx"))
    .map((file) => file.replace(".tsx", "").replaceAll("\\", "/"));
  const visited = [...WITH_NO_DATA, ...OF_A_TRACKER, ...SIGNED_IN].map(([file]) => file);
  expect(new Set([...visited, ...Object.keys(REACHED_BY_STEPS)])).toEqual(new Set(routes));
});

test("the screens of an empty app pass axe", async ({ page }) => {
  await visitAll(page, WITH_NO_DATA);
  for (const reach of Object.values(REACHED_BY_STEPS)) {
    await reach(page);
    await expectAccessible(page);
  }
});

test("a tracker's screens pass axe", async ({ page }) => {
  const id = await createTracker(page, "Baby");
  await logNote(page, "to be checked");
  for (const opener of ["Filter", "More options"]) {
    await button(page, opener).click();
    await expectAccessible(page);
  }
  await visitAll(page, OF_A_TRACKER, id);
});

test("an account's screens pass axe", async ({ page }) => {
  const id = await createTracker(page, "Baby");
  await createAccount(page);
  await visitAll(page, SIGNED_IN, id);
});

test("the lock screen passes axe, and nothing under it can be reached", async ({ page }) => {
  await createTracker(page, "Baby");
  await turnLockOn(page);
  // A browser cannot ask for its owner, so the lock opens as soon as the page is in front.
  await page.addInitScript("Object.defineProperty(document, 'visibilityState', {value: 'hidden'})");
  await page.goto("/");
  await expect(page.getByRole("heading")).toHaveText(["Your trackers are locked"]);
  await page.getByText("Breastfeed").waitFor({ state: "attached" });
  await expectAccessible(page);
  await page.keyboard.press("Tab");
  await expect(button(page, "Unlock")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(button(page, /^Baby/)).toBeVisible();
});

test("the crash screen passes axe, and Try again reads the disk again", async ({ page }) => {
  await createTracker(page, "Baby");
  const mendDisk = await failReadsOf(page, "Breastfeed");
  await page.goto("/");
  await expect(button(page, "Restart the app")).toBeVisible();
  await expectAccessible(page);
  await mendDisk();
  await button(page, "Try again").click();
  await expect(button(page, /^Baby/)).toBeVisible();
});
