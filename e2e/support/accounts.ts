import { expect, type Page } from "@playwright/test";
import { button, field, shown } from "./locators";

export const codeOn = (page: Page) =>
  page
    .getByText(/^[0-9A-Z]{4}(-[0-9A-Z]{4})+$/)
    .filter({ visible: true })
    .innerText();

/** The first step of the sign-in form, wherever it shows. */
export async function enterContact(page: Page, contact = "ana@example.org") {
  await field(page, "Email or phone number").fill(contact);
  await button(page, "Sign in").click();
}

/** Ends on the recovery key, still unconfirmed, and returns its words. */
export async function createAccount(page: Page, contact?: string) {
  await page.goto("/account");
  await enterContact(page, contact);
  await button(page, "Create account").click();
  await expect(page.getByRole("listitem")).toHaveCount(24);
  const items = await page.getByRole("listitem").allInnerTexts();
  return items.map((item) => item.replace(/[^a-z]/g, ""));
}

export async function confirmWords(page: Page, words: string[]) {
  await button(page, "I wrote them down").click();
  for (const input of await field(page, /^Word \d+$/).all()) {
    const position = Number((await input.getAttribute("aria-label"))?.replace("Word ", ""));
    await input.fill(words[position - 1] ?? "");
  }
  await button(page, "Confirm").click();
  await expect(shown(page, "Recovery key confirmed")).toBeVisible();
}

export async function expectStatus(page: Page, status: string) {
  await page.goto("/account");
  await expect(shown(page, status)).toBeVisible();
}

export async function openDeviceLink(page: Page) {
  await page.goto("/account");
  await enterContact(page);
  await button(page, "I already have one").click();
}

export async function signInWithWords(page: Page, words: string) {
  await openDeviceLink(page);
  await page.getByRole("radio", { name: "Recovery key" }).click();
  await field(page, "Your 24 words").fill(words);
  await button(page, "Link device").click();
  await expect(shown(page, "Up to date")).toBeVisible({ timeout: 60_000 });
}

export async function showLinkCode(page: Page) {
  await page.goto("/account");
  await button(page, /^Link a device/).click();
  return codeOn(page);
}

export async function linkDevice(first: Page, second: Page) {
  const code = await showLinkCode(first);
  await openDeviceLink(second);
  await field(second, "Link code").fill(code);
  await button(second, "Link device").click();
  await expect(shown(second, "Up to date")).toBeVisible();
  // The code's screen closes by itself, which would cut across the test's next step.
  await expect(button(first, /^Link a device/)).toBeVisible();
  return code;
}

/** Ends with the invite on show, and returns its code. */
export async function invite(owner: Page, trackerId: string, role: "Editor" | "Viewer") {
  await owner.goto(`/tracker/${trackerId}/sharing`);
  await button(owner, "Invite").click();
  await owner.getByRole("radio", { name: role }).click();
  await field(owner, "Your name").fill("Ana");
  await button(owner, "Create invite").click();
  return codeOn(owner);
}

export async function enterInvite(page: Page, code: string) {
  await page.goto("/join");
  await field(page, "Invite code").fill(code);
  await button(page, "Continue").click();
}

/** From the sign-in form that a code leads to, through a new account, into the tracker. */
export async function joinAsNewcomer(page: Page, name: string) {
  await enterContact(page, "newcomer@example.org");
  await button(page, "Create account").click();
  await field(page, "Your name").fill(name);
  await button(page, "Join").click();
  await page.waitForURL(/\/tracker\//);
}

/** On a Baby tracker's screen. The note tells the entry from others. */
export async function logNote(page: Page, note: string, photo?: string) {
  await button(page, "Add entry").click();
  await page.getByRole("radio", { name: "Diaper" }).click();
  await page.getByRole("radio", { name: "Wet" }).click();
  await field(page, "Note").fill(note);
  if (photo) await addPhoto(page, photo);
  await button(page, "Save").click();
  await expect(entry(page, note)).toBeVisible();
}

export async function addPhoto(page: Page, file: string) {
  await button(page, "Add photo").click();
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Photo library").click();
  await (await chooser).setFiles(file);
  await expect(button(page, "Photo 1 of 1")).toBeVisible();
}

/** The decrypted JPEG behind the open entry's only thumbnail. */
export async function photoOn(page: Page) {
  const thumbnail = button(page, "Photo 1 of 1");
  const small = await thumbnail.locator("img").first().getAttribute("src");
  await thumbnail.click();
  // The view shows the thumbnail until the photo is decrypted.
  const image = page.getByRole("dialog").getByRole("img", { name: "Photo 1 of 1" }).last();
  await expect.poll(async () => (await image.getAttribute("src")) === small).toBe(false);
  const address = await image.getAttribute("src");
  await button(page, "Close").click();
  return Buffer.from(address?.split(",")[1] ?? "", "base64");
}

export const entry = (page: Page, note: string) => button(page, new RegExp(note));
