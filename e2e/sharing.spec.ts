import { join } from "node:path";
import type { Page } from "@playwright/test";
import Sqlite from "better-sqlite3";
import {
  createAccount,
  enterContact,
  enterInvite,
  entry,
  invite,
  joinAsNewcomer,
  linkDevice,
  logNote,
  photoOn,
} from "./support/accounts";
import { deviceFacing } from "./support/camera";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { ownBaby, share } from "./support/sharing";
import { createTracker, expectAccessible } from "./support/steps";
import { startWatchedRelay } from "./support/watchedRelay";

async function askToRevoke(owner: Page) {
  await button(owner, /^Ben/).click();
  await button(owner, "Revoke").click();
  await expect(shown(owner, /cannot take back what they have already seen/)).toBeVisible();
}

test("check 7: a viewer who joins while the owner is away reads all and can add nothing", async ({
  page: owner,
  newDevice,
}) => {
  const id = await ownBaby(owner, "public/icon.png");
  await expect(async () => {
    await owner.goto("/account");
    await expect(shown(owner, "Up to date")).toBeVisible();
    await expect(shown(owner, /to upload/)).toHaveCount(0);
  }).toPass();
  const code = await invite(owner, id, "Viewer");
  await expectAccessible(owner);
  await owner.close();

  const doctor = await newDevice();
  await enterInvite(doctor, ` ${code.toLowerCase().replaceAll("-", " ")} `);
  await expectAccessible(doctor);
  await enterContact(doctor, "doctor@example.org");
  await button(doctor, "Create account").click();
  for (const text of ["Baby", "Ana", "Viewer"]) await expect(shown(doctor, text)).toBeVisible();
  await expectAccessible(doctor);
  await field(doctor, "Your name").fill("Dr. Roy");
  await button(doctor, "Join").click();

  await expect(entry(doctor, "first diaper.*Ana")).toBeVisible();
  for (const name of ["Add entry", "Start Timer", "Wet", "Sleep"])
    await expect(button(doctor, name)).toHaveCount(0);
  await button(doctor, "More options").click();
  await expect(doctor.getByRole("menuitem", { name: "Export CSV" })).toBeVisible();
  await expect(doctor.getByRole("menuitem", { name: /Edit|Import|Delete/ })).toHaveCount(0);
  await doctor.getByRole("menuitem", { name: "Sharing" }).click();
  await expect(shown(doctor, "Dr. Roy (you)")).toBeVisible();
  await expect(button(doctor, "Invite")).toHaveCount(0);
  await expectAccessible(doctor);
  await button(doctor, "Back").click();

  await entry(doctor, "first diaper").click();
  await expect(shown(doctor, "Logged by Ana")).toBeVisible();
  expect((await photoOn(doctor)).length).toBeGreaterThan(1000);
  await expect(button(doctor, /^(Save|Delete|Add photo)$/)).toHaveCount(0);
  await doctor.goto(`/import?trackerId=${id}`);
  await expect(button(doctor, "Back")).toBeVisible();
  await expect(doctor.getByRole("radio", { name: "Baby" })).toHaveCount(0);

  const laptop = await newDevice();
  await linkDevice(doctor, laptop);
  await laptop.goto("/");
  await expect(laptop.getByRole("img", { name: "Shared, view only" })).toBeVisible();
  await expect(button(laptop, "Wet")).toHaveCount(0);
});

test("check 8: a revoked member loses the tracker, and new entries use the next key", async ({
  page: owner,
  newDevice,
  relay,
}) => {
  const id = await ownBaby(owner);
  const guest = await newDevice();
  await share(owner, id, "Editor", guest);
  const generations = () => {
    const database = new Sqlite(join(relay.dataDir, "relay.db"), { readonly: true });
    const query =
      "select keyGeneration from records where trackerId = unhex(?, '-') and kind = 'entry'";
    const found = database.prepare(query).pluck().all(id);
    database.close();
    return found;
  };
  const [before] = generations();

  await guest.context().setOffline(true);
  await logNote(guest, "never sent");
  await owner.context().setOffline(true);
  await askToRevoke(owner);
  await expectAccessible(owner);
  await button(owner, "Revoke").click();
  await expect(shown(owner, /Being removed/)).toBeVisible();
  await owner.context().setOffline(false);
  await expect(shown(owner, "Only you can see Baby")).toBeVisible();

  await owner.goto(`/tracker/${id}`);
  await logNote(owner, "after the revoke");
  await expect.poll(generations).toEqual([before + 1, before + 1]);

  const refused = guest.waitForResponse((response) => response.status() === 403);
  await guest.context().setOffline(false);
  await refused;
  await expect(shown(guest, "Baby is no longer shared with you")).toBeVisible();
  await guest.goto("/");
  await expect(button(guest, "Create your first tracker")).toBeVisible();
  await expect(shown(guest, /1 entry of yours was never sent/)).toBeVisible();
  await expectAccessible(guest);
  const download = guest.waitForEvent("download");
  await button(guest, "Save as CSV").click();
  const csv = (await (await (await download).createReadStream()).toArray()).join("");
  expect(csv).toContain("never sent");
  expect(csv).not.toMatch(/first diaper|after the revoke/);
});

test("check 9: a code entered 49 hours later is no longer valid", async ({ newDevice }) => {
  const relay = await startWatchedRelay();
  try {
    const owner = await newDevice({ baseURL: relay.url });
    const guest = await newDevice({ baseURL: relay.url });
    const code = await invite(owner, await ownBaby(owner), "Editor");
    await createAccount(guest, "ben@example.org");

    relay.moveClock(47 * 3_600_000);
    await enterInvite(guest, code);
    await expect(button(guest, "Join")).toBeVisible();

    relay.moveClock(2 * 3_600_000);
    await enterInvite(guest, code);
    await expect(shown(guest, "Invite no longer valid")).toBeVisible();
    await expectAccessible(guest);
  } finally {
    await relay.stop();
  }
});

test("a partner scans the QR code and logs in the same tracker, under their name", async ({
  page: owner,
  baseURL,
}) => {
  const id = await createTracker(owner, "Baby");
  await button(owner, "More options").click();
  await owner.getByRole("menuitem", { name: "Sharing" }).click();
  await expectAccessible(owner);
  await enterContact(owner);
  await button(owner, "Create account").click();
  await button(owner, "Invite").click();
  await field(owner, "Your name").fill("Ana");
  await expectAccessible(owner);
  await button(owner, "Create invite").click();

  const partner = await deviceFacing(owner, baseURL);
  await partner.goto("/");
  await button(partner, "Join a shared tracker").click();
  await button(partner, "Scan QR code").click();
  await Promise.all([
    joinAsNewcomer(partner, "Ben"),
    expect(shown(owner, "Ben joined")).toBeVisible({ timeout: 60_000 }),
  ]);

  await logNote(partner, "my turn");
  await owner.goto(`/tracker/${id}`);
  await expect(entry(owner, "my turn.*Ben")).toBeVisible();
  await button(owner, "Sleep").click();
  await expect(button(partner, "Stop")).toBeVisible();
  await owner.goto("/calendar");
  await entry(owner, "my turn.*Ben").click();
  await expect(shown(owner, "Logged by Ben")).toBeVisible();
});

test("a QR code for another relay asks before anything is sent there", async ({
  newDevice,
  baseURL,
}) => {
  const elsewhere = await startWatchedRelay();
  try {
    const owner = await newDevice({ baseURL: elsewhere.url });
    await invite(owner, await ownBaby(owner), "Editor");
    const guest = await deviceFacing(owner, baseURL);
    await createAccount(guest, "ben@example.org");
    const asked: string[] = [];
    guest.on("request", (request) => asked.push(new URL(request.url()).origin));

    await guest.goto("/join");
    await button(guest, "Scan QR code").click();
    await expect(shown(guest, "Use another relay?")).toBeVisible();
    await expect(shown(guest, /you will be signed out there/)).toBeVisible();
    expect(asked).not.toContain(elsewhere.url);
    await button(guest, "Use this relay").click();
    await joinAsNewcomer(guest, "Ben");
    await expect(entry(guest, "first diaper")).toBeVisible();
  } finally {
    await elsewhere.stop();
  }
});

test("an invite that is sent as a message names no tracker, and is pasted whole", async ({
  page: owner,
  newDevice,
}) => {
  await owner.addInitScript("navigator.share = async ({ text }) => { window.sent = text }");
  await invite(owner, await ownBaby(owner), "Editor");
  await button(owner, "Send").click();
  const message = await owner.evaluate<string>("window.sent");
  expect(message).not.toContain("Baby");

  const guest = await newDevice();
  await enterInvite(guest, message);
  await joinAsNewcomer(guest, "Ben");
  await expect(entry(guest, "first diaper")).toBeVisible();
});

test("a short code is refused on the spot, and a cancelled one is no longer valid", async ({
  page: owner,
  newDevice,
}) => {
  const code = await invite(owner, await ownBaby(owner), "Viewer");
  await button(owner, "Done").click();
  await expect(shown(owner, /47 h 5\d min left|2 days left/)).toBeVisible();
  await expectAccessible(owner);
  await button(owner, /^Cancel invite/).click();
  await expect(shown(owner, "Invite cancelled")).toBeVisible();

  const guest = await newDevice();
  await createAccount(guest, "ben@example.org");
  const asked: string[] = [];
  guest.on("request", (request) => asked.push(request.url()));
  await enterInvite(guest, code.slice(0, -1));
  await expect(shown(guest, /12 characters.*11/)).toBeVisible();
  await button(guest, "Scan QR code").click();
  await expect(shown(guest, /You can type the code instead/)).toBeVisible();
  await button(guest, "Cancel").click();
  expect(asked.filter((url) => url.includes("/invites"))).toEqual([]);

  await field(guest, "Invite code").fill(code);
  await button(guest, "Continue").click();
  await expect(shown(guest, "Invite no longer valid")).toBeVisible();
});

test("a role can be changed, and a member can leave", async ({ page: owner, newDevice }) => {
  const id = await ownBaby(owner);
  const guest = await newDevice();
  await share(owner, id, "Viewer", guest);

  await button(owner, /^Ben/).click();
  await button(owner, "Make editor").click();
  await expect(shown(owner, "Make Ben an editor?")).toBeVisible();
  await button(owner, "Cancel").click();
  await button(owner, /^Ben.*Viewer/).click();
  await button(owner, "Make editor").click();
  await expect(shown(owner, /open invites are cancelled/)).toBeVisible();
  await button(owner, "Make editor").click();
  await logNote(guest, "now I can");

  await guest.goto(`/tracker/${id}/sharing`);
  await button(guest, "Leave this tracker").click();
  await button(guest, "Leave").click();
  await expect(button(guest, "Create your first tracker")).toBeVisible();
  await expect(shown(owner, "Only you can see Baby")).toBeVisible();
});

test("a revoke waits for the owner to see who joined meanwhile, here by way of Device Link", async ({
  page: owner,
  newDevice,
}) => {
  const id = await ownBaby(owner);
  const [ben, cleo, cleosLaptop] = [await newDevice(), await newDevice(), await newDevice()];
  await share(owner, id, "Editor", ben);
  const code = await invite(owner, id, "Viewer");
  await button(owner, "Done").click();
  await owner.context().setOffline(true);
  await askToRevoke(owner);
  await button(owner, "Revoke").click();

  const words = await createAccount(cleo, "cleo@example.org");
  await enterInvite(cleosLaptop, code);
  await enterContact(cleosLaptop, "cleo@example.org");
  await button(cleosLaptop, "I already have one").click();
  await cleosLaptop.getByRole("radio", { name: "Recovery key" }).click();
  await field(cleosLaptop, "Your 24 words").fill(words.join(" "));
  await button(cleosLaptop, "Link device").click();
  await field(cleosLaptop, "Your name").fill("Cleo");
  await button(cleosLaptop, "Join").click();
  await expect(entry(cleosLaptop, "first diaper")).toBeVisible();

  await owner.context().setOffline(false);
  await expect(shown(owner, "Joined meanwhile: Cleo")).toBeVisible();
  await owner.goto(`/tracker/${id}`);
  await button(owner, "Check the list").click();
  await expectAccessible(owner);
  await button(owner, "The list is right").click();
  await expect(shown(ben, "Baby is no longer shared with you")).toBeVisible();
  await expect(button(owner, /^(Ben|Cleo)/)).toHaveText([/Cleo/]);
});
