import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { ownBaby, share } from "./support/sharing";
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

const radio = (page: Page, name: string) => page.getByRole("radio", { name, exact: true });

async function saveWithNoReminder(page: Page) {
  await button(page, "Save").click();
  await button(page, "Not now").click();
}

async function startMedicine(page: Page, answer: string, name: string, dose: string) {
  await button(page, /^Medicine/).click();
  await expect(page.getByRole("radio", { checked: true })).toHaveCount(0);
  await radio(page, answer).click();
  await page.getByRole("textbox", { name: "Medicine" }).fill(name);
  await field(page, "Dose").fill(dose);
  await page.getByRole("radio", { name: "mg" }).click();
}

async function addMedicine(page: Page, name: string, dose: string, setRule: () => Promise<void>) {
  await startMedicine(page, "Regularly", name, dose);
  await setRule();
  await saveWithNoReminder(page);
  await expect(button(page, new RegExp(`^${name}`))).toBeVisible();
}

async function tap(page: Page, action: "Take" | "Skip", name: string) {
  await button(page, `${action} ${name}`).click();
  await expect(button(page, `${action} ${name}`)).toBeHidden();
}

test("a due dose is one tap from Home, and Undo makes it due again", async ({ page }) => {
  await startWith(page, "Me", "10T07:00");
  await addMedicine(page, "Iron", "20", () => expectAccessible(page));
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
    await radio(page, "At intervals").click();
    await field(page, "Every").fill("12");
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
  await saveWithNoReminder(page);
  await expect(shown(page, /Due soon: Aug 6, 2024 or in 5,000/)).toBeVisible();

  await openAt(page, "2024-09-01T12:00");
  await expect(shown(page, /^Overdue since Aug 6, 2024$/)).toBeVisible();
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
  await saveWithNoReminder(page);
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

test("insurance is set by its date", async ({ page }) => {
  await startWith(page, "Car", "10T07:00");
  await button(page, /^Insurance/).click();
  await field(page, "Due on").fill("2025-03-14");
  await expect(shown(page, /Mar 14, 2026/)).toBeVisible();
  await saveWithNoReminder(page);
  await expect(button(page, /Every year on Mar 14\s+Due soon: Mar 14, 2025/)).toBeVisible();
});

async function addFeverMedicine(page: Page) {
  await startMedicine(page, "As needed", "Syrup", "120");
  await field(page, "Least time between doses").fill("6");
  await field(page, "Most doses in 24 hours").fill("4");
  await button(page, "Save").click();
  await expect(button(page, /^Syrup/)).toBeVisible();
}

test("an as-needed medicine says not before when, asks about a repeat, and leaves Home", async ({
  page,
}) => {
  const id = await startWith(page, "Baby", "10T08:00");
  await addFeverMedicine(page);
  await button(page, "Back").click();
  await button(page, "Log a dose: Syrup").click();
  await expect(shown(page, /Not before 2:00/)).toBeVisible();

  await openAt(page, "10T13:27");
  await expect(shown(page, "1 dose in 24 hours (limit 4)")).toBeVisible();
  await expect(button(page, /Syrup/)).toHaveCount(0);
  await openAt(page, "10T13:27", `/tracker/${id}/entry`);
  await radio(page, "Medicine").click();
  await page.getByRole("textbox", { name: "Medicine" }).fill("syrup");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText(/120\smg · Today, 8:00.* by you/);
  await expectAccessible(page);
  await button(page, "Log anyway").click();
  await expect(shown(page, /Not before 7:27/)).toBeVisible();

  await openAt(page, "13T13:27");
  await expect(button(page, /^Baby/)).toBeVisible();
  await expect(shown(page, /Syrup|Overdue/)).toHaveCount(0);
});

test("a parent who is offline is told so, and both hear of the clash", async ({
  page: ana,
  newDevice,
}) => {
  const id = await ownBaby(ana);
  await ana.goto(`/tracker/${id}/schedules`);
  await addFeverMedicine(ana);
  const ben = await newDevice();
  await share(ana, id, "Editor", ben);
  await ana.goto(`/tracker/${id}`);
  await expect(button(ben, "Log a dose: Syrup")).toBeVisible();
  await ben.context().setOffline(true);
  await button(ana, "Log a dose: Syrup").click();
  await expect(shown(ana, /Not before/)).toBeVisible();

  await button(ben, "Log a dose: Syrup").click();
  await expect(ben.getByRole("dialog")).toContainText("This device is behind");
  await button(ben, "Log anyway").click();
  await ben.context().setOffline(false);
  for (const parent of [ana, ben]) {
    const notice = parent.getByRole("alert").filter({ hasText: "Syrup: two doses clash" });
    await expect(notice).toContainText(/by Ana.*by Ben/s);
  }
});
