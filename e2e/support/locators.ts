import type { Page } from "@playwright/test";

// Screens stay mounted under the one on top, so each locator takes only what shows.
const VISIBLE = { visible: true };

export const button = (page: Page, name: string | RegExp) =>
  page.getByRole("button", { name, exact: true }).filter(VISIBLE);

export const field = (page: Page, label: string | RegExp) =>
  page.getByLabel(label, { exact: true }).filter(VISIBLE);

export const shown = (page: Page, text: string | RegExp) => page.getByText(text).filter(VISIBLE);

/** For a dialog's button that has the name of the one that opened it. */
export const dialogButton = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true });
