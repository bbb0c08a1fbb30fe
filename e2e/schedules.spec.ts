import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";

/** Sets the clock to a time in Berlin, in March 2025 by default, and opens a screen afresh. */
async function openAt(page: Page, time: string, path = "/") {
  const full = time.length > 8 ? time : `2025-03-${time}`;
  await page.clock.setFixedTime(new Date(`${full}+01:00`));
  await page.goto(path);
}

async function startWith(page: Page, template: "Baby" | "Car" | "Me", time: string) {
  await openAt(page, time);
  const id = await createTracker(page, template);
  await button(page, /^Schedule /).click();
  return id;
}

async function addMedicine(page: Page, name: string, dose: string, setRule: () => Promise<void>) {
  await button(page, /^Medicine/).click();
  await page.getByRole("textbox", { name: "Medicine" }).fill(name);
  await page.getByRole("textbox", { name: "Dose" }).fill(dose);
  await page.getByRole("radio", { name: "mg" }).click();
  await setRule();
  await button(page, "Save").click();
  await expect(button(page, new RegExp(`^${name}`))).toBeVisible();
}

async function tap(page: Page, action: "Take" | "Skip", name: string) {
  await button(page, `${action} ${name}`).click();
  await expect(button(page, `${action} ${name}`)).toBeHidden();
}

test("a due dose is one tap from Home, and Undo makes it due again", async ({ page }) => {
  await startWith(page, "Me", "10T07:00");
  await addMedicine(page, "Iron", "20", () => expectAccessible(page));
  await expect(shown(page, /Nothing rings/)).toBeVisible();
  await expectAccessible(page);

  await openAt(page, "10T08:05");
  await expect(shown(page, /Due now: 8:00/)).toBeVisible();
  await expectAccessible(page);
  await tap(page, "Take", "Iron");
  await expect(shown(page, /Logged Iron · 20\smg/)).toBeVisible();
  await expect(shown(page, /Next: Tomorrow, 8:00/)).toBeVisible();
  await button(page, "Undo").click();
  await expect(button(page, "Take Iron")).toBeVisible();
});

test("a week on two medicines", async ({ page }) => {
  test.slow();
  const id = await startWith(page, "Me", "10T07:00");
  await addMedicine(page, "Iron", "20", () => button(page, "Add a time").click());
  await addMedicine(page, "Amoxicillin", "500", async () => {
    await page.getByRole("radio", { name: "Hours apart" }).click();
    await page.getByRole("textbox", { name: "Hours after the last one" }).fill("12");
  });

  for (let day = 10; day <= 16; day++) {
    await openAt(page, `${day}T07:50`);
    await tap(page, "Take", "Amoxicillin");
    if (day !== 12) await tap(page, "Take", "Iron");
    await openAt(page, `${day}T20:10`);
    await tap(page, "Take", "Amoxicillin");
    await tap(page, day === 14 ? "Skip" : "Take", "Iron");
  }

  await openAt(page, "16T21:00", `/tracker/${id}/insights`);
  await page.getByRole("tab", { name: "Health" }).click();
  for (const figure of [
    "12 of 14 taken",
    "Skipped: 1 · Missed: 1",
    "14 of 14 taken",
    /40\smg in all/,
    /1,000\smg in all/,
  ]) {
    await expect(shown(page, figure)).toBeVisible();
  }
  await button(page, /^Take again: Iron/).dblclick();
  await expect(shown(page, /60\smg in all/)).toBeVisible();
});

test("a service counts from when it was last done, and asks for the odometer", async ({ page }) => {
  await startWith(page, "Car", "2024-07-20T12:00");
  await button(page, /^Service/)
    .last()
    .click();
  await page.getByRole("checkbox", { name: "Oil change" }).click();
  await page.getByRole("textbox", { name: "Every (months)" }).fill("6");
  await page.getByRole("textbox", { name: "Or every (distance)" }).fill("5,000");
  await button(page, /^Last done/).click();
  await page.getByLabel("Date", { exact: true }).fill("2024-02-06");
  await page.getByRole("textbox", { name: "Odometer then" }).fill("6540");
  await button(page, "Save").click();
  await expect(shown(page, /Due soon: Aug 6, 2024 or in 5,000/)).toBeVisible();

  await openAt(page, "2024-09-01T12:00");
  await expect(shown(page, /Overdue: Aug 6, 2024/)).toBeVisible();
  await button(page, "Log Oil change").click();
  await page.getByRole("textbox", { name: "Odometer" }).fill("10200");
  await button(page, "Save").click();
  await expect(shown(page, /Next: Mar 1, 2025 or in 5,000/)).toBeVisible();
});

test("a feed interval can be set, changed and deleted", async ({ page }) => {
  const id = await startWith(page, "Baby", "10T07:00");
  const hours = page.getByRole("textbox", { name: "Hours between feeds" });
  await button(page, /^Feed interval/).click();
  await hours.fill("0");
  await button(page, "Save").click();
  await expect(shown(page, /Must be between/)).toBeVisible();
  await hours.fill("3");
  await button(page, "Save").click();
  await button(page, /Every 3 h/).click();
  await hours.fill("2,5");
  await button(page, "Save").click();
  await expect(button(page, /Every 2 h 30 min/)).toBeVisible();

  await openAt(page, "10T07:30");
  await button(page, "Log Feed").click();
  await page.waitForURL(/timer/);
  await openAt(page, "10T07:40", `/tracker/${id}/schedules`);
  await button(page, /Under way/).click();
  await button(page, "Delete schedule").click();
  await button(page, "Delete").click();
  await expect(shown(page, "No schedules yet")).toBeVisible();
});
