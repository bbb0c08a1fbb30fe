import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";

test.use({ locale: "en-IE" });

test.beforeEach(({ page }) => page.clock.install({ time: new Date("2025-03-10T12:00:00+01:00") }));

async function addFill(page: Page, date: string, odometer: string, volume: string) {
  await button(page, "Fuel").click();
  await page.getByLabel("Time", { exact: true }).fill(`${date}T09:00`);
  await page.getByRole("textbox", { name: /^Odometer/ }).fill(odometer);
  await page.getByRole("textbox", { name: /^Volume/ }).fill(volume);
  await button(page, "Save").click();
}

test("fills give an economy that can be read by touch, as a list and in another unit", async ({
  page,
}) => {
  await createTracker(page, "Car");
  await addFill(page, "2024-06-01", "10000", "40");
  await expect(shown(page, "Needs two full fills in a row.").first()).toBeVisible();
  await addFill(page, "2024-06-20", "10500", "35");
  await addFill(page, "2025-03-01", "11000", "45");
  await expect(shown(page, "8 L/100 km").first()).toBeVisible();

  await button(page, "Insights").click();
  const chart = page.getByRole("img", { name: "Chart of Fuel economy" });
  await expect(shown(page, "Sat 1 Mar 2025").first()).toBeVisible();
  await chart.tap({ position: { x: 110, y: 80 } });
  await expect(shown(page, "Thu 20 Jun 2024").first()).toBeVisible();
  await expectAccessible(page);

  await button(page, "Show Fuel economy as a list").click();
  await expect(chart).toBeHidden();
  await expect(shown(page, "Sat 1 Mar 2025").first()).toBeVisible();
  await page.getByRole("radio", { name: "km/L" }).click();
  await expect(shown(page, "12.5 km/L").first()).toBeVisible();
  await page.getByRole("tab", { name: "Overview" }).click();
  await page.getByRole("radio", { name: "3 months" }).click();
  await button(page, "Earlier").click();
  await expect(page.getByRole("heading", { name: "December 2024" })).toBeVisible();
  await page.goto("/");
  await expect(shown(page, "12.5 km/L").first()).toBeVisible();
});

test("a volume and a unit price give the cost", async ({ page }) => {
  await createTracker(page, "Car");
  await button(page, "Fuel").click();
  await page.getByRole("textbox", { name: /^Volume/ }).fill("40");
  await page.getByRole("textbox", { name: /^Unit price/ }).pressSequentially("1.759");
  await expect(page.getByRole("textbox", { name: /^Cost/ })).toHaveValue("70.36");
});

test("an odometer that runs backwards is questioned before it is saved", async ({ page }) => {
  await createTracker(page, "Car");
  await addFill(page, "2025-03-01", "10000", "40");
  await addFill(page, "2025-03-08", "9950", "35");
  await expect(page.getByRole("dialog")).toContainText("lower than 10,000 km");
});

test("a baby's figures follow each tap and the clock, and ranges page back", async ({ page }) => {
  await createTracker(page, "Baby");
  await button(page, "Wet").click();
  await button(page, "More figures and schedules").click();
  await expect(shown(page, "1 wet · 0 dirty").first()).toBeVisible();
  await page.clock.fastForward(8 * 24 * 3600 * 1000);
  await expect(shown(page, "8 days ago").first()).toBeVisible();
  await expect(page.getByText("1 wet · 0 dirty").filter({ visible: true })).toBeHidden();

  await button(page, "Insights").click();
  await expect(shown(page, /Nothing logged in this range/).first()).toBeVisible();
  await expect(button(page, "Later")).toBeDisabled();
  await button(page, "Earlier").click();
  await expect(page.getByRole("img", { name: "Chart of Daily rhythm" })).toBeVisible();
  await expect(button(page, "Earlier")).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole("tab", { name: "Diapers" }).click();
  await expect(page.getByRole("img", { name: "Chart of Diapers per day" })).toBeVisible();
  await expectAccessible(page);
});

test("a mood shows in the mood calendar", async ({ page }) => {
  await createTracker(page, "Me");
  await page.getByRole("button", { name: /Good$/ }).click();
  await button(page, "Insights").click();
  await expect(page.getByRole("button", { name: /^Today.*Good · 4 of 5$/ })).toBeVisible();
  await expectAccessible(page);
});
