import { createAccount, entry, expectStatus, logNote } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { button, dialogButton, shown } from "./support/locators";
import { ownBaby, share } from "./support/sharing";
import { expectAccessible } from "./support/steps";

const PULLS = /\/records\?/;

test("an editor who is made a viewer keeps an unsent entry and its photo as their own", async ({
  page: owner,
  newDevice,
}) => {
  const id = await ownBaby(owner);
  const guest = await newDevice();
  await share(owner, id, "Editor", guest);
  await guest.route("**/records*", (route) => route.abort());
  await logNote(guest, "never sent", "public/icon.png");
  await button(owner, /^Ben/).click();
  await button(owner, "Make viewer").click();
  await expect(shown(owner, /open invites are cancelled/)).toBeVisible();
  await button(owner, "Make viewer").click();
  await expect(button(owner, /^Ben.*Viewer/)).toBeVisible();

  await guest.unrouteAll();
  await guest.reload();
  await expect(shown(guest, "You can now only view Baby")).toBeVisible();
  await expect(entry(guest, "never sent")).toHaveCount(0);
  await expectAccessible(guest);
  await button(guest, "Keep as my tracker").click();
  await expect(shown(guest, "Baby (kept)")).toBeVisible();
  await entry(guest, "never sent").click();
  await expect(button(guest, "Photo 1 of 1").locator("img")).toBeVisible();
});

test("a viewer keeps what the relay has lost until they choose to match the others", async ({
  page: owner,
  newDevice,
}) => {
  const trackerId = await ownBaby(owner);
  const guest = await newDevice();
  await share(owner, trackerId, "Viewer", guest);
  const resets = [{ trackerId, reason: "restored" }];
  await guest.goto("about:blank");
  await guest.route(PULLS, async (route) => {
    const page = await (await route.fetch()).json();
    const records = page.records.filter(({ kind }: { kind: string }) => kind !== "entry");
    await route.fulfill({ json: { ...page, records, resets: resets.splice(0) } });
  });
  await guest.goto(`/tracker/${trackerId}`);
  await expect(shown(guest, "Your copy of Baby differs from the others’")).toBeVisible();
  await expect(entry(guest, "first diaper")).toBeVisible();

  await button(guest, "Open Sync & Account").click();
  await expect(shown(guest, /As a viewer you cannot send them/)).toBeVisible();
  await expectAccessible(guest);
  await button(guest, "Show what the others see").click();
  await expect(shown(guest, "1 entry was set aside.")).toBeVisible();
  await expect(shown(guest, "Up to date")).toBeVisible();
  await guest.unrouteAll({ behavior: "ignoreErrors" });
});

test("a signed-out device offers to put back an account that the relay has lost", async ({
  page,
}) => {
  await createAccount(page);
  await expectStatus(page, "Up to date");
  await button(page, "Sign out").click();
  await dialogButton(page, "Sign out").click();
  const json = { code: "unknown_account", message: "" };
  await page.route("**/devices", (route) => route.fulfill({ status: 401, json }), { times: 1 });
  await button(page, "Sign in").click();
  await button(page, "Put my account back").click();
  await expect(shown(page, "Up to date")).toBeVisible();
});
