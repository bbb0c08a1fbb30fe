// What the user is shown, and can do, when the relay refuses, forgets or holds another version.
import { DAY } from "@/utils/time";
import {
  addPhoto,
  createAccount,
  enterContact,
  entry,
  expectStatus,
  linkDevice,
  logNote,
} from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { button, dialogButton, field, shown } from "./support/locators";
import { startRelay } from "./support/relay";
import { createTracker, expectAccessible } from "./support/steps";
import { fromMenu, input } from "./support/trackers";

test("a refused entry is named, deleting all data warns of it, and it can be sent again", async ({
  page,
}) => {
  const id = await createTracker(page, "Baby");
  await createAccount(page);
  await expectStatus(page, "Up to date");
  await page.route(/\/records/, (route) =>
    route.request().method() === "PUT" ? route.fulfill({ status: 413 }) : route.continue(),
  );
  await page.goto(`/tracker/${id}`);
  await logNote(page, "refused");

  await page.goto("/settings");
  await button(page, "Delete all local data").click();
  await expect(shown(page, /^1 change has not reached.*not saved your recovery/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Cancel").click();

  await button(page, /^Sync & Account/).click();
  await expect(shown(page, "The relay refused 1 change")).toBeVisible();
  await expect(button(page, /^Diaper · Wet/)).toBeVisible();
  await expectAccessible(page);
  await page.unrouteAll({ behavior: "ignoreErrors" });
  const taken = page.waitForResponse((reply) => reply.request().method() === "PUT" && reply.ok());
  await button(page, "Try again").click();
  await taken;
  await expect(shown(page, /refused|waiting to be sent/)).toHaveCount(0);
});

test("a relay that lost the account gets it back, and after 90 days the user decides", async ({
  newDevice,
}) => {
  const closed = { SIGNUP_CODE: "family-only" };
  let relay = await startRelay(closed);
  try {
    const page = await newDevice({ baseURL: relay.url });
    const id = await createTracker(page, "Baby");
    await logNote(page, "from long ago");
    await page.goto("/account");
    await enterContact(page);
    await field(page, "Sign-up code").fill(closed.SIGNUP_CODE);
    await button(page, "Create account").click();
    await button(page, "Later").click();
    await expect(shown(page, "Up to date")).toBeVisible();

    await page.goto("/manifest.json");
    await relay.stop();
    relay = await startRelay({ ...closed, PORT: new URL(relay.url).port });
    await page.clock.install({ time: Date.now() + 91 * DAY });
    await page.goto("/");
    await expect(shown(page, /The relay has lost your account/)).toBeVisible();
    await button(page, "Open Sync & Account").click();
    await field(page, "Sign-up code").fill(closed.SIGNUP_CODE);
    await expectAccessible(page);
    await button(page, "Sign in").click();

    await expect(shown(page, /over 90 days, and has 1 entry/)).toBeVisible();
    await expect(button(page, /^Diaper · Wet/)).toBeVisible();
    await expectAccessible(page);
    await button(page, "Keep, on every device").click();
    const second = await newDevice({ baseURL: relay.url });
    await page.clock.setSystemTime(Date.now());
    await linkDevice(page, second);
    await second.goto(`/tracker/${id}`);
    await expect(entry(second, "from long ago")).toBeVisible();
  } finally {
    await relay.stop();
  }
});

test("replaced versions show which photo, color, schedule and label each had", async ({
  page: a,
  newDevice,
}) => {
  test.slow();
  const b = await newDevice();
  const id = await createTracker(a, "Baby");
  await logNote(a, "a rash");
  await createAccount(a);
  await linkDevice(a, b);
  for (const [device, color, label, hours, photo] of [
    [a, "Green", "Quantity", "3", "public/icon.png"],
    [b, "Blue", "Drunk", "4", "docs/images/car.png"],
  ] as const) {
    await device.goto(`/tracker/${id}`);
    await entry(device, "a rash").click();
    await device.context().setOffline(true);
    await addPhoto(device, photo);
    await button(device, "Save").click();
    await fromMenu(device, "Edit tracker");
    await button(device, /^Icon and color/).click();
    await device.getByRole("radio", { name: color }).click();
    await button(device, /^Bottle/).click();
    await button(device, /^Amount/).click();
    await input(device, "Label").fill(label);
    await button(device, "Done").click();
    await device.waitForURL(/builder\/kind/);
    await button(device, "Done").click();
    await button(device, "Save").click();
    await fromMenu(device, "Schedules");
    await button(device, /feed/i).click();
    await input(device, /./).filter({ visible: true }).first().fill(hours);
    await button(device, "Save").click();
    await button(device, "Not now").click();
    await button(device, "Back").click();
  }
  await b.context().setOffline(false);
  await expectStatus(b, "Up to date");
  await a.context().setOffline(false);

  await button(a, "Compare").click();
  const version = (name: string) => a.getByRole("group", { name });
  const text = async (name: string) => (await version(name).allInnerTexts()).join();
  await expect(version("Current")).toHaveCount(3);
  for (const sign of ["Blue", "Drunk", "4 h"]) expect(await text("Current")).toContain(sign);
  for (const sign of ["Green", "Quantity", "3 h"]) expect(await text("Replaced")).toContain(sign);
  const picture = (name: string) => version(name).locator("img").first().getAttribute("src");
  expect(await picture("Current")).not.toBe(await picture("Replaced"));
  await expectAccessible(a);
});

test("a tracker left with an earlier account is brought along when the user says so", async ({
  page,
}) => {
  await createTracker(page, "Baby");
  await createAccount(page);
  await expectStatus(page, "Up to date");
  await button(page, "Sign out").click();
  await dialogButton(page, "Sign out").click();
  await button(page, "Use another account").click();
  await button(page, "Create account").click();
  await button(page, "Leave them here").click();
  await button(page, "Later").click();

  await button(page, /^Baby.*Not syncing/).click();
  await expectAccessible(page);
  await dialogButton(page, "Bring it along").click();
  await expect(shown(page, "Baby now syncs to this account")).toBeVisible();
  await expect(button(page, /Not syncing/)).toHaveCount(0);
});
