import { expect, test } from "./support/fixtures";
import { createTracker, expectAccessible } from "./support/steps";
import { fromMenu } from "./support/trackers";

test.beforeEach(async ({ page }) => {
  await page.clock.install({ time: new Date("2025-03-10T12:00:00+01:00") });
  await createTracker(page, "Baby");
  await page.getByRole("button", { name: "Wet", exact: true }).click();
  await expect(page.getByRole("button", { name: "Undo" })).toBeVisible();
});

test("the calendar marks a day with entries and lists them", async ({ page }) => {
  await page.goto("/calendar");
  const entry = page.getByRole("button", { name: /^Baby · Diaper/ });
  const today = page.getByRole("button", { name: "Today, Monday, March 10, 2025, Baby: 1 entry" });
  await expect(today).toHaveAttribute("aria-pressed", "true");
  await expect(entry).toBeVisible();
  await expectAccessible(page);

  await page.getByRole("button", { name: "Previous month" }).click();
  await expect(page.getByRole("heading", { name: "February 2025" })).toBeVisible();
  await expect(entry).toBeHidden();
  await page.getByRole("button", { name: "Go to today" }).click();
  await entry.click();
  await expect(page.getByRole("radio", { name: "Wet" })).toBeChecked();
});

test("a deleted tracker is restored with its entries, or deleted for good", async ({ page }) => {
  const tracker = page.url();
  async function deleteTracker() {
    await fromMenu(page, "Delete tracker");
    await page
      .getByRole("dialog")
      .getByRole("button", { name: /^Delete/ })
      .click();
    await expect(page.getByText("Create your first tracker")).toBeVisible();
    await page.goto("/trash");
  }

  await deleteTracker();
  await expect(page.getByText("30 days left")).toBeVisible();
  await expectAccessible(page);
  await page.getByRole("button", { name: "Restore Baby" }).click();
  await expect(page.getByText("Tracker restored")).toBeVisible();
  await page.goto(tracker);
  await expect(page.getByRole("button", { name: /^Diaper\s*Wet/ })).toBeVisible();

  await deleteTracker();
  await page.getByRole("button", { name: "Delete Baby for good" }).click();
  await page.getByRole("button", { name: "Delete for good", exact: true }).click();
  await expect(page.getByText("Nothing deleted")).toBeVisible();
});

test("with a day that starts at 03:00, the calendar at 01:00 opens on the day before", async ({
  page,
}) => {
  await fromMenu(page, "Edit tracker");
  await page.getByRole("button", { name: /^Day starts at/ }).click();
  await page.getByRole("radio", { name: /^3\sAM/ }).click();
  await page.getByRole("button", { name: "Save" }).click();
  await page.waitForURL(/\/tracker\//);
  await page.clock.setSystemTime(new Date("2025-03-11T01:00:00+01:00"));
  await page.goto("/calendar");
  await expect(page.getByRole("button", { name: /^Baby · Diaper/ })).toBeVisible();
});
