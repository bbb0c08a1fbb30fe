// Each feature's spec runs axe on its own screens. These are the rest, and the keyboard.
import type { Locator, Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";

async function tabTo(page: Page, control: Locator) {
  await control.waitFor();
  for (let presses = 0; presses < 60; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
  }
  throw new Error(`Tab never reaches ${control}`);
}

test("the remaining screens open from their address and pass axe", async ({ page }) => {
  async function visit(address: string, sign: Locator) {
    await page.goto(address);
    await expect(sign).toBeVisible();
    await expectAccessible(page);
  }
  await visit("/", button(page, "Create your first tracker"));
  await visit("/new", button(page, /^Blank/));
  await visit("/nowhere", page.getByRole("heading"));
  await visit("/tracker/gone", shown(page, "This tracker is not here"));
  const tracker = `/tracker/${await createTracker(page, "Me")}`;
  await visit(`${tracker}/timer`, shown(page, "What do you want to time?"));
  await visit(`${tracker}/entry`, page.getByRole("radio", { name: "Mood" }));
  await visit(`${tracker}/export`, page.getByRole("heading", { level: 1 }));
  await page.goto(tracker);
  await button(page, "Filter").click();
  await expectAccessible(page);
  await button(page, "More options").click();
  await expectAccessible(page);
});

test("a tracker is made and an entry logged by keyboard alone", async ({ page }) => {
  async function press(control: Locator, key = "Enter") {
    await tabTo(page, control);
    await page.keyboard.press(key);
  }
  await page.goto("/");
  await press(button(page, "Create your first tracker"));
  await press(button(page, /^Baby/));
  await press(button(page, "Bottle"));
  await expect(field(page, "Amount")).toBeFocused();
  await page.keyboard.type("4");
  await press(page.getByRole("radio", { name: "Formula" }), "Space");
  await press(button(page, "Save"));

  await press(button(page, /^Bottle 4\sfl oz · Formula/));
  await press(button(page, "Delete"));
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.keyboard.press("Escape");
  await expect(button(page, "Delete")).toBeFocused();
});
