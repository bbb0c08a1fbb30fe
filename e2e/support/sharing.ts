import { expect, type Page } from "@playwright/test";
import { createAccount, enterInvite, entry, invite, joinAsNewcomer, logNote } from "./accounts";
import { button } from "./locators";
import { createTracker } from "./steps";

export async function ownBaby(owner: Page, photo?: string) {
  const id = await createTracker(owner, "Baby");
  await logNote(owner, "first diaper", photo);
  await createAccount(owner);
  return id;
}

export async function share(owner: Page, id: string, role: "Editor" | "Viewer", guest: Page) {
  await enterInvite(guest, await invite(owner, id, role));
  await joinAsNewcomer(guest, "Ben");
  await expect(entry(guest, "first diaper")).toBeVisible();
  await expect(button(owner, /^Ben/)).toBeVisible();
}
