import type { Locator, Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";
import { fromMenu } from "./support/trackers";

test.use({ locale: "en-GB" });

async function openHomeOn(page: Page, day: number) {
  await page.clock.setFixedTime(new Date(`2025-03-${day}T12:00+01:00`));
  await page.goto("/");
}

const topOf = async (locator: Locator) => (await locator.boundingBox())?.y;

test("a water tracker with a goal is four taps from Home, and keeps a streak", async ({ page }) => {
  await openHomeOn(page, 10);
  await button(page, "New tracker").click();
  await button(page, /^Blank/).click();
  await page.getByRole("radio", { name: "Water" }).click();
  await button(page, "Save").click();
  await button(page, /^0\sml of 2,000\sml today/).click();

  await button(page, /^Edit goal/).click();
  await field(page, "Target").fill("0");
  await button(page, "Save").click();
  await expect(shown(page, "Must be more than 0")).toBeVisible();
  await field(page, "Target").fill("250");
  await button(page, "Save").click();
  await expect(shown(page, "Goal saved")).toBeVisible();
  await expectAccessible(page);

  const glass = button(page, /^\+250\sml/);
  await openHomeOn(page, 10);
  await glass.click();
  await expect(shown(page, "Streak: 1 day")).toBeVisible();
  await openHomeOn(page, 11);
  await expect(shown(page, /^0\sml of 250\sml today/)).toBeVisible();
  await expect(shown(page, "Streak: 1 day")).toBeVisible();
  await glass.click();
  await expect(shown(page, "Streak: 2 days")).toBeVisible();
});

test("what is due comes before the cards, and logging it moves none of them", async ({ page }) => {
  await openHomeOn(page, 10);
  await createTracker(page, "Car");
  const id = await createTracker(page, "Me");
  await page.goto(`/tracker/${id}/schedule?open=medicine`);
  await page.getByRole("radio", { name: "Regularly" }).click();
  await page.getByRole("textbox", { name: "Medicine" }).fill("Iron");
  await button(page, "Save").click();
  await button(page, "Not now").click();

  await openHomeOn(page, 11);
  const firstCard = await topOf(button(page, /^Car/));
  expect(await topOf(button(page, "Take Iron"))).toBeLessThan(Number(firstCard));
  await button(page, "Take Iron").click();
  await expect(shown(page, /Next: Tomorrow/)).toBeVisible();
  expect(await topOf(button(page, /^Car/))).toBe(firstCard);
});

test("nine compact cards fit in a screen and a half, and one can be archived", async ({ page }) => {
  test.slow();
  await page.setViewportSize({ width: 360, height: 640 });
  await page.goto("/");
  for (const template of ["Me", ...Array(8).fill("Car")]) {
    await button(page, "New tracker").click();
    await page.waitForURL(/\/new/);
    await button(page, new RegExp(`^${template}\\b`)).click();
    await page.waitForURL(/\/tracker\//);
    await button(page, "Back").click();
  }
  await button(page, "Show compact cards").click();
  const rows = button(page, /^Buttons of /);
  await expect(rows).toHaveCount(9);
  const last = await rows.last().boundingBox();
  expect(Number(last?.y) + Number(last?.height)).toBeLessThan(1.5 * 640 - 100);
  await expectAccessible(page);

  await button(page, /^Me\b/).click();
  await fromMenu(page, "Archive");
  await expect(rows).toHaveCount(8);
  await page.reload();
  await button(page, /^1 archived tracker/).click();
  await button(page, "Show Me on Home").click();
  await expect(rows).toHaveCount(9);
});
