import { readFileSync } from "node:fs";
import type { Page } from "@playwright/test";
import { button } from "./locators";

export const input = (page: Page, name: string | RegExp) =>
  page.getByRole("textbox", { name, exact: true });

export async function startBlank(page: Page, name: string) {
  await page.goto("/new");
  await button(page, /^Blank/).click();
  await input(page, "Name").fill(name);
}

export async function startField(page: Page, label: string, type: string) {
  await button(page, "Add field").click();
  await input(page, "Label").fill(label);
  await page.getByRole("radio", { name: type, exact: true }).click();
}

export async function fromMenu(page: Page, item: string) {
  await button(page, "More options").click();
  await page.getByRole("menuitem", { name: item }).click();
}

export async function exportFile(page: Page) {
  await fromMenu(page, "Export CSV");
  const downloading = page.waitForEvent("download");
  await button(page, "Export").click();
  const download = await downloading;
  return { name: download.suggestedFilename(), text: readFileSync(await download.path(), "utf8") };
}
