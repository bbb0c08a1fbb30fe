import type { Page } from "@playwright/test";
import { emptyLog, rewriteDatabase } from "./support/database";
import { expect, test } from "./support/fixtures";
import { createTracker, diaperRows, expectAccessible, wetButton } from "./support/steps";

/** Ends the page and SQLite's worker on the spot, with no chance to finish a write. */
async function crash(page: Page) {
  const crashed = page.waitForEvent("crash");
  const session = await page.context().newCDPSession(page);
  session.send("Page.crash").catch(() => {});
  await crashed;
}

test("a browser that dies mid-save loses no entry that it showed", async ({ relaunch }) => {
  let page = await relaunch();
  const id = await createTracker(page, "Baby");
  let shown = 0;
  for (const milliseconds of [0, 10, 40]) {
    await wetButton(page).click();
    await expect(diaperRows(page)).toHaveCount(++shown);
    await page.waitForTimeout(1000);
    await wetButton(page).dispatchEvent("click");
    await page.waitForTimeout(milliseconds);
    await crash(page);

    page = await relaunch();
    await page.goto(`/tracker/${id}`);
    await expect(diaperRows(page).nth(shown - 1)).toBeVisible();
    // The save that was cut off is either whole or absent.
    const kept = await diaperRows(page).count();
    expect([shown, shown + 1]).toContain(kept);
    shown = kept;
  }
});

test("a full disk is named, the draft stays, and it saves once there is room", async ({
  relaunch,
  relay,
}) => {
  const page = await relaunch();
  const id = await createTracker(page, "Baby");
  const session = await page.context().newCDPSession(page);
  await session.send("Storage.overrideQuotaForOrigin", { origin: relay.url, quotaSize: 1 });
  await page.goto(`/tracker/${id}/entry`);
  await page.getByRole("radio", { name: "Diaper" }).click();
  await page.getByRole("radio", { name: "Wet" }).click();
  await page.getByRole("textbox", { name: "Note" }).fill("kept through a full disk");
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page.getByText(/out of space|no space|storage is full/i)).toBeVisible();

  await session.send("Storage.overrideQuotaForOrigin", { origin: relay.url });
  await page.getByRole("button", { name: "Save" }).click();
  await expect(page).not.toHaveURL(/entry/);
  await page.goto(`/tracker/${id}`);
  await expect(diaperRows(page)).toHaveText([/kept through a full disk/]);
});

test("a damaged database is named and left as it is", async ({ page }) => {
  await createTracker(page, "Car");
  await emptyLog(page);
  const flipBits = async () => {
    await rewriteDatabase(page, (file) => file.map((byte) => ~byte));
    await page.goto("/");
  };
  await flipBits();
  await expect(page.getByRole("heading", { name: "The database cannot be read" })).toBeVisible();
  await expectAccessible(page);
  await flipBits();
  await expect(page.getByText("Car", { exact: true })).toBeVisible();
});
