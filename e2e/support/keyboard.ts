import { expect, type Locator, type Page } from "@playwright/test";

const MOST_TAB_STOPS = 100;

async function tabTo(page: Page, control: Locator) {
  await control.waitFor();
  for (let presses = 0; presses < MOST_TAB_STOPS; presses++) {
    if (await control.evaluate((element) => element === document.activeElement)) return;
    await page.keyboard.press("Tab");
  }
  throw new Error(`Tab never reaches ${control}`);
}

/** Works a page with keys alone. */
export const keyboardOf = (page: Page) => ({
  /** Tabs to a control, checks that it shows the focus, and presses a key on it. */
  async press(control: Locator, key = "Enter") {
    await tabTo(page, control);
    await expect(control).not.toHaveCSS("outline-style", "none");
    await page.keyboard.press(key);
  },
  /** Tabs to a text field and types. A line break is Enter. */
  async type(input: Locator, text: string) {
    await tabTo(page, input);
    await page.keyboard.type(text);
  },
  /** Closes the open dialog with Escape, and checks that its opener has the focus back. */
  async escapeTo(opener: Locator) {
    await expect(page.getByRole("dialog").locator(":focus")).toBeVisible();
    await page.keyboard.press("Escape");
    await expect(opener).toBeFocused();
  },
});
