import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";

const notificationsOf = (page: Page) =>
  page.evaluate(async () => {
    const worker = await navigator.serviceWorker.getRegistration("/reminders/");
    return (await worker?.getNotifications())?.map(({ title, body }) => `${title}: ${body}`) ?? [];
  });

const setClock = (page: Page, time: string) =>
  page.clock.setFixedTime(new Date(`2025-03-10T${time}+01:00`));

/** Iron at 08:00, saved at 07:00 with its reminder accepted. */
async function remindOfIron(page: Page) {
  await setClock(page, "07:00");
  const id = await createTracker(page, "Me");
  await page.goto(`/tracker/${id}/schedules`);
  await button(page, /^Medicine/).click();
  await page.getByRole("radio", { name: "Regularly" }).click();
  await page.getByRole("textbox", { name: "Medicine" }).fill("Iron");
  await button(page, "Save").click();
  await expect(shown(page, /only while the app is open\./)).toBeVisible();
  await button(page, "Remind me").click();
  await expect(page.getByRole("switch", { name: /^Remind me/ })).toBeChecked();
}

test("a reminder shows as a notification, snoozes, and opens its dose", async ({ relaunch }) => {
  const page = await relaunch({ serviceWorkers: "allow", permissions: ["notifications"] });
  const isReminders = (worker: { url(): string }) => worker.url().includes("/reminders/");
  const starting = page.context().waitForEvent("serviceworker", isReminders);
  await remindOfIron(page);
  const worker = await starting;
  // A test cannot reach the system's notification, so the click is raised in the worker.
  const click = (action: string) =>
    worker.evaluate(async (action) => {
      const [notification] = await self.registration.getNotifications();
      self.dispatchEvent(new NotificationEvent("notificationclick", { notification, action }));
    }, action);
  const DUE = ["Reminder: Something is due. Tap to see what."];

  await setClock(page, "08:00");
  await expect.poll(() => notificationsOf(page)).toEqual(DUE);
  await click("snooze");
  await expect(shown(page, "Snoozed for 10 min")).toBeVisible();
  expect(await notificationsOf(page)).toEqual([]);

  await setClock(page, "08:10");
  await expect.poll(() => notificationsOf(page)).toEqual(DUE);
  await click("");
  await expect(page).toHaveURL(/\/due\?/);
  await button(page, "Take Iron").click();
  await expect(shown(page, /Logged Iron/)).toBeVisible();
});

test("blocked notifications show on the schedule", async ({ page, context }) => {
  await context.grantPermissions([]);
  await remindOfIron(page);
  await expect(shown(page, /Notifications are blocked/)).toBeVisible();
  await expectAccessible(page);
});
