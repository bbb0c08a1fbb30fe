import {
  confirmWords,
  createAccount,
  enterContact,
  entry,
  expectStatus,
  linkDevice,
  logNote,
  openDeviceLink,
  showLinkCode,
} from "./support/accounts";
import { deviceFacing } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { button, dialogButton, field, shown } from "./support/locators";
import { startRelay } from "./support/relay";
import { createTracker, expectAccessible } from "./support/steps";

test("a refused sign-in says why and leaves local use alone; the sign-up code gets in", async ({
  newDevice,
}) => {
  const closed = await startRelay({ SIGNUP_CODE: "family-only" });
  try {
    const page = await newDevice({ baseURL: closed.url });
    const id = await createTracker(page, "Baby");
    await expectStatus(page, "Off");
    await button(page, "Sign in").click();
    await expect(shown(page, "Enter an email address or phone number")).toBeVisible();
    await expectAccessible(page);
    await enterContact(page);
    await field(page, "Sign-up code").fill("a guess");
    await button(page, "Create account").click();
    await expect(shown(page, "This relay needs its sign-up code")).toBeVisible();
    await expectAccessible(page);

    await page.goto(`/tracker/${id}`);
    await logNote(page, "still works");

    await expectStatus(page, "Off");
    await enterContact(page);
    await field(page, "Sign-up code").fill("family-only");
    await button(page, "Create account").click();
    await button(page, "Later").click();
    await expect(shown(page, "Up to date")).toBeVisible();
    await page.goto("/");
    await expect(shown(page, "Save your recovery key")).toBeVisible();
  } finally {
    await closed.stop();
  }
});

test("a wrong link code says so, and a scanned one links the device once", async ({
  page: first,
  newDevice,
  baseURL,
}) => {
  await createAccount(first);
  const code = await showLinkCode(first);
  await expectAccessible(first);

  const second = await deviceFacing(first, baseURL);
  await openDeviceLink(second);
  await field(second, "Link code").fill("ABCD-1234");
  await button(second, "Link device").click();
  await expect(shown(second, /20 characters.*8/)).toBeVisible();
  await expectAccessible(second);
  await button(second, "Scan QR code").click();
  await expect(shown(second, "Up to date")).toBeVisible();
  await expect(shown(first, /is linked/)).toBeVisible();

  const third = await newDevice();
  await openDeviceLink(third);
  await field(third, "Link code").fill(code);
  await button(third, "Link device").click();
  await expect(shown(third, /wrong, has expired or was used/)).toBeVisible();
});

test("a device signed out from another keeps its trackers, and must be linked again", async ({
  page: a,
  newDevice,
}) => {
  const id = await createTracker(a, "Baby");
  await createAccount(a);
  const b = await newDevice();
  await linkDevice(a, b);

  await button(b, "Rename this device").click();
  await field(b, "Device name").fill("Kitchen");
  await dialogButton(b, "Save").click();
  await expect(shown(b, "Kitchen")).toBeVisible();
  await expectStatus(a, "Up to date");
  await expectAccessible(a);
  await button(a, "Sign out Kitchen").click();
  await dialogButton(a, "Sign out").click();
  await expect(shown(b, /Another of your devices signed this one out/)).toBeVisible();

  await b.goto(`/tracker/${id}`);
  await logNote(b, "while signed out");
  await expectStatus(b, "Off");
  await button(b, "Sign in").click();
  await button(b, "I already have one").click();
  await field(b, "Link code").fill(await showLinkCode(a));
  await button(b, "Link device").click();
  await expect(shown(a, "Kitchen is linked")).toBeVisible();
  await a.goto(`/tracker/${id}`);
  await expect(entry(a, "while signed out")).toBeVisible();
});

test("new keys keep the trackers, and the old words and devices get nothing", async ({
  page,
  newDevice,
}) => {
  await createTracker(page, "Baby");
  await logNote(page, "moves along");
  const oldWords = await createAccount(page);
  await confirmWords(page, oldWords);
  const stolen = await newDevice();
  await linkDevice(page, stolen);

  await page.goto("/account");
  await page.route(/\/auth\/delete$/, (route) => route.abort());
  await button(page, /^Replace my keys/).click();
  await dialogButton(page, "Replace my keys").click();
  await expect(page.getByRole("listitem")).toHaveCount(24);
  await page.goto("/");
  await expect(shown(page, "Your old keys still work")).toBeVisible();
  await page.unrouteAll();
  await expect(shown(page, "Your old keys still work")).toHaveCount(0);
  await stolen.goto("/");
  await expect(shown(stolen, /its keys were replaced/)).toBeVisible();

  const fresh = await newDevice();
  await openDeviceLink(fresh);
  await fresh.getByRole("radio", { name: "Recovery key" }).click();
  await field(fresh, "Your 24 words").fill(oldWords.join(" "));
  await button(fresh, "Link device").click();
  await expect(shown(fresh, /no account with this/)).toBeVisible();

  await linkDevice(page, fresh);
  await fresh.goto("/");
  await button(fresh, /^Baby/).click();
  await expect(entry(fresh, "moves along")).toBeVisible();
});

test("trackers can be brought to another relay", async ({ page, newDevice }) => {
  const other = await startRelay();
  try {
    await createTracker(page, "Baby");
    await logNote(page, "moves house");
    await createAccount(page);
    await expectStatus(page, "Up to date");
    await button(page, "Sign out").click();
    await dialogButton(page, "Sign out").click();

    await button(page, /^Relay/).click();
    await field(page, "Relay address").fill("not an address");
    await button(page, "Sign in").click();
    await expect(shown(page, /such as https:/)).toBeVisible();
    await field(page, "Relay address").fill(other.url);
    await button(page, "Sign in").click();
    await button(page, "Create account").click();
    await button(page, "Bring them along").click();
    await expect(page.getByRole("listitem")).toHaveCount(24);

    const second = await newDevice({ baseURL: other.url });
    await linkDevice(page, second);
    await second.goto("/");
    await button(second, /^Baby/).click();
    await expect(entry(second, "moves house")).toBeVisible();
  } finally {
    await other.stop();
  }
});

test("deleting all local data can take the synced data too; other devices keep theirs", async ({
  page: a,
  newDevice,
}) => {
  await createTracker(a, "Baby");
  await createAccount(a);
  const b = await newDevice();
  await linkDevice(a, b);

  await a.goto("/settings");
  await button(a, "Delete all local data").click();
  await a.getByRole("switch", { name: /Delete synced data/ }).click();
  await field(a, "Type DELETE to confirm").fill("DELETE");
  await button(a, "Delete everything").click();
  await expect(button(a, "Create your first tracker")).toBeVisible();

  await expect(shown(b, /Your account was deleted/)).toBeVisible();
  await b.goto("/");
  await expect(button(b, /^Baby/)).toBeVisible();
});

test("Delete synced data turns sync off and keeps this device's trackers", async ({ page }) => {
  await createTracker(page, "Baby");
  await createAccount(page);
  await expectStatus(page, "Up to date");
  await button(page, /^Delete synced data/).click();
  await dialogButton(page, "Delete").click();
  await expect(shown(page, /^Off$/)).toBeVisible();
  await page.goto("/");
  await expect(button(page, /^Baby/)).toBeVisible();
  await expect(shown(page, "Sync is off")).toHaveCount(0);
});
