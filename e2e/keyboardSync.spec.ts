// Accounts, sharing, Insights, CSV and Settings with no pointer at all.
import { codeOn, createAccount, logNote } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { keyboardOf } from "./support/keyboard";
import { button, field, shown } from "./support/locators";
import { createTracker } from "./support/steps";

test("an account is made, its key confirmed and a device linked", async ({ page, newDevice }) => {
  const { press, type, escapeTo } = keyboardOf(page);
  await page.goto("/settings");
  await press(button(page, /^Sync & Account/));
  await type(field(page, "Email or phone number"), "ana@example.org\n");
  await press(button(page, "Create account"));
  await expect(page.getByRole("listitem")).toHaveCount(24);
  const words = await page.getByRole("listitem").allInnerTexts();
  await press(button(page, "I wrote them down"), "Space");
  for (const input of await field(page, /^Word \d+$/).all()) {
    await expect(input).toBeFocused();
    const position = Number((await input.getAttribute("aria-label"))?.replace("Word ", ""));
    await page.keyboard.type(`${words[position - 1]?.replace(/[^a-z]/g, "")}\n`);
  }
  await expect(shown(page, "Recovery key confirmed")).toBeVisible();

  for (const opener of ["Sign out", /^Replace my keys/, /^Delete synced data/]) {
    await press(button(page, opener));
    await escapeTo(button(page, opener));
  }

  await press(button(page, /^Link a device/));
  const code = await codeOn(page);
  const second = await newDevice();
  const other = keyboardOf(second);
  await second.goto("/account");
  await other.type(field(second, "Email or phone number"), "ana@example.org\n");
  await other.press(button(second, "I already have one"));
  await other.press(button(second, "Scan QR code"));
  await other.escapeTo(button(second, "Scan QR code"));
  await other.type(field(second, "Link code"), `${code}\n`);
  await other.press(button(second, /^Sign out .+/));
  await other.escapeTo(button(second, /^Sign out .+/));
});

test("someone is invited, joins, gets another role and is revoked", async ({ page, newDevice }) => {
  const { press, type, escapeTo } = keyboardOf(page);
  const id = await createTracker(page, "Baby");
  await createAccount(page);
  await page.goto(`/tracker/${id}/sharing`);
  await press(button(page, "Invite"));
  await press(page.getByRole("radio", { name: "Viewer" }), "Space");
  await type(field(page, "Your name"), "Ana\n");
  const code = await codeOn(page);

  const guest = await newDevice();
  const other = keyboardOf(guest);
  await guest.goto("/join");
  await other.type(field(guest, "Invite code"), `${code}\n`);
  await other.type(field(guest, "Email or phone number"), "ben@example.org\n");
  await other.press(button(guest, "Create account"));
  await other.type(field(guest, "Your name"), "Ben\n");

  const ben = button(page, /^Ben/);
  await press(ben);
  await press(button(page, "Make editor"));
  await expect(shown(page, "Make Ben an editor?")).toBeVisible();
  await escapeTo(ben);
  await press(ben);
  await press(button(page, "Revoke"));
  await expect(shown(page, "Revoke Ben’s access?")).toBeVisible();
  await press(button(page, "Revoke"));
  await expect(shown(page, "Only you can see Baby")).toBeVisible();
});

test("Insights is read, a file exported and imported, and all data deleted", async ({ page }) => {
  const { press, type, escapeTo } = keyboardOf(page);
  const id = await createTracker(page, "Baby");
  await logNote(page, "by keyboard");
  await page.goto(`/tracker/${id}/insights`);
  await press(page.getByRole("tab", { name: "Diapers" }));
  await press(page.getByRole("radio", { name: "Month", exact: true }), "Space");
  await press(button(page, "Show Diapers per day as a list"));
  await expect(button(page, "Show Diapers per day as a chart")).toBeFocused();

  await page.goto(`/tracker/${id}/export`);
  const download = page.waitForEvent("download");
  await press(button(page, "Export"));
  const file = await (await download).path();

  await page.goto("/settings");
  await press(button(page, "Import CSV"));
  const chooser = page.waitForEvent("filechooser");
  await press(button(page, "Choose a file"));
  await (await chooser).setFiles(file);
  await press(button(page, /^Import into/));
  await press(page.getByRole("radio", { name: "New Baby tracker" }), "Space");
  await press(button(page, "Preview"));
  await press(button(page, "Import 1 row"));
  await expect(shown(page, "Imported 1, skipped 0")).toBeVisible();
  await press(button(page, "Back"));

  await press(button(page, /^Theme/));
  await press(page.getByRole("radio", { name: "Moss" }), "Space");
  await expect(button(page, /^Theme.*Moss/)).toBeVisible();
  await press(button(page, "Delete all local data"));
  await escapeTo(button(page, "Delete all local data"));
  await page.keyboard.press("Enter");
  await type(field(page, "Type DELETE to confirm"), "DELETE\n");
  await expect(button(page, "Create your first tracker")).toBeVisible();
});
