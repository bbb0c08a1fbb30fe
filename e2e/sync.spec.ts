import type { Page } from "@playwright/test";
import {
  confirmWords,
  createAccount,
  enterContact,
  entry,
  expectStatus,
  linkDevice,
  logNote,
  photoOn,
} from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";

/** A Baby tracker made before signing in, open on two linked devices. */
async function twoDevices(a: Page, b: Page) {
  const id = await createTracker(a, "Baby");
  await logNote(a, "before the account");
  await createAccount(a);
  await linkDevice(a, b);
  for (const device of [a, b]) await device.goto(`/tracker/${id}`);
  await expect(entry(b, "before the account")).toBeVisible();
  return id;
}

async function rewriteNote(page: Page, from: string, to: string) {
  await entry(page, from).click();
  await field(page, "Note").fill(to);
  await button(page, "Save").click();
  await expect(entry(page, to)).toBeVisible();
}

test("check 4: an entry added on one linked device appears on the other", async ({
  page: a,
  newDevice,
}) => {
  const b = await newDevice();
  await createTracker(b, "Car");
  await twoDevices(a, b);

  await logNote(a, "from the first");
  await expect(entry(b, "from the first")).toBeVisible({ timeout: 30_000 });
  await logNote(b, "from the second");
  await expect(entry(a, "from the second")).toBeVisible({ timeout: 30_000 });

  await a.goto("/");
  await expect(button(a, /^Car/)).toBeVisible();
  await a.goto("/settings");
  await expect(button(a, /^Sync & Account.*Up to date/)).toBeVisible();
});

test("check 6: of two offline edits the later wins, and the other can be restored", async ({
  page: a,
  newDevice,
}) => {
  const b = await newDevice();
  await twoDevices(a, b);

  for (const device of [a, b]) await device.context().setOffline(true);
  await rewriteNote(a, "before the account", "edited on A");
  await rewriteNote(b, "before the account", "edited on B");
  await b.context().setOffline(false);
  await button(b, "Back").click();
  await b.getByRole("tab", { name: "Settings" }).click();
  await expect(button(b, /^Sync & Account.*Up to date/)).toBeVisible();
  await b.getByRole("tab", { name: "Home" }).click();
  await button(b, /^Baby/).click();
  await a.context().setOffline(false);

  for (const device of [a, b]) {
    await expect(entry(device, "edited on B")).toBeVisible();
    await expect(entry(device, "edited on A")).toHaveCount(0);
  }

  await button(a, "Compare").click();
  await expect(shown(a, "edited on A")).toBeVisible();
  await expect(shown(a, "edited on B")).toBeVisible();
  await expectAccessible(a);
  await button(a, "Restore").click();
  await expect(entry(b, "edited on A")).toBeVisible();
});

test("a nap started on one device is stopped on the other, and a photo follows its entry", async ({
  page: a,
  newDevice,
}) => {
  const b = await newDevice();
  await twoDevices(a, b);

  await button(a, "Sleep").click();
  await button(b, "Stop").click();
  await field(b, "Note").fill("short nap");
  await button(b, "Save").click();
  await expect(entry(a, "^Slept.*short nap")).toHaveCount(1);
  await expect(button(a, "Stop")).toHaveCount(0);

  await logNote(a, "a rash", "public/icon.png");
  for (const device of [a, b]) await entry(device, "a rash").click();
  const photo = await photoOn(a);
  expect(photo.length).toBeGreaterThan(1000);
  expect(await photoOn(b)).toEqual(photo);
});

test("the contact and the 24 words bring everything back, with no other device online", async ({
  page: lost,
  newDevice,
}) => {
  const id = await createTracker(lost, "Baby");
  await logNote(lost, "worth keeping", "public/icon.png");
  const words = await createAccount(lost);
  await expectAccessible(lost);
  await button(lost, "I wrote them down").click();
  await button(lost, "Confirm").click();
  await expect(shown(lost, /That is not word \d+/)).toBeVisible();
  await expectAccessible(lost);
  await button(lost, "Show words").click();
  await confirmWords(lost, words);
  await expect(shown(lost, "Up to date")).toBeVisible();
  await expect(shown(lost, /to upload/)).toHaveCount(0);
  await lost.goto("/account/recovery");
  await expect(shown(lost, "The key is not shown again")).toBeVisible();
  await lost.close();

  const page = await newDevice();
  await page.goto("/account");
  await enterContact(page);
  await button(page, "I already have one").click();
  await page.getByRole("radio", { name: "Recovery key" }).click();
  const tryWords = async (typed: string[]) => {
    await field(page, "Your 24 words").fill(typed.join(" "));
    await button(page, "Link device").click();
  };
  await tryWords(words.with(6, "elephnt"));
  await expect(shown(page, /Word 7, “elephnt”.*“elephant”/)).toBeVisible();
  await expectAccessible(page);
  await tryWords(words.slice(1));
  await expect(shown(page, /has 24 words.*23/)).toBeVisible();
  await tryWords(words.map((word, index) => `${index + 1}. ${word.toUpperCase()}\n`));
  await expect(shown(page, "Up to date")).toBeVisible();

  await page.goto(`/tracker/${id}`);
  await entry(page, "worth keeping").click();
  expect((await photoOn(page)).length).toBeGreaterThan(1000);
});

test("offline, changes wait through a reload and go out when the relay is back", async ({
  page: a,
  newDevice,
}) => {
  const b = await newDevice();
  const id = await twoDevices(a, b);

  await a.route(/\/records/, (route) => route.abort());
  await a.goto(`/tracker/${id}`);
  await logNote(a, "in the tunnel");
  await expectStatus(a, "Offline");
  await expect(shown(a, "1 change waiting to be sent")).toBeVisible();
  await expect(shown(a, /Last synced/).first()).toBeVisible();
  await expectAccessible(a);
  await expect(entry(b, "in the tunnel")).toHaveCount(0);

  await a.unrouteAll();
  await expect(entry(b, "in the tunnel")).toBeVisible({ timeout: 60_000 });
  await expect(shown(a, "Up to date")).toBeVisible();
});

test("a relay that keeps failing shows Error on Home, without moving the buttons", async ({
  page,
}) => {
  await createTracker(page, "Baby");
  await confirmWords(page, await createAccount(page));
  await expect(shown(page, "Up to date")).toBeVisible();
  await page.route(/\/records/, (route) => route.fulfill({ status: 502, body: "Bad gateway" }));
  await page.clock.install();
  await page.goto("/");
  const place = await button(page, "Wet").boundingBox();

  await expect(async () => {
    await page.clock.fastForward(20_000);
    await expect(shown(page, "Sync is not working")).toBeVisible({ timeout: 500 });
  }).toPass({ timeout: 60_000 });
  expect(await button(page, "Wet").boundingBox()).toEqual(place);
  await expectAccessible(page);

  await button(page, "Open Sync & Account").click();
  await expect(shown(page, /^Error$/)).toBeVisible();
  await page.unrouteAll();
  await button(page, "Sync now").click();
  await expect(shown(page, "Up to date")).toBeVisible();
});

test("a damaged record is hidden and counted, and a full account says what to do", async ({
  page: a,
  newDevice,
}) => {
  const b = await newDevice();
  const id = await twoDevices(a, b);

  await b.route(/\/records/, async (route) => {
    if (route.request().method() === "PUT")
      return route.fulfill({ status: 507, json: { code: "over_quota", message: "Over quota" } });
    const response = await route.fetch();
    const damaged = (await response.text()).replaceAll(/(?<="ciphertext":").{8}/g, "AAAAAAAA");
    await route.fulfill({ status: response.status(), body: damaged });
  });
  await b.goto(`/tracker/${id}`);
  await logNote(b, "over the quota");
  await logNote(a, "damaged on the way");

  await expectStatus(b, "Error");
  await expect(shown(b, /space on the relay is used up/)).toBeVisible();
  await expect(shown(b, "1 change waiting to be sent")).toBeVisible();
  await expect(shown(b, /^1 item from the relay could not be opened/)).toBeVisible();
  await expectAccessible(b);
  await b.unrouteAll({ behavior: "ignoreErrors" });
});
