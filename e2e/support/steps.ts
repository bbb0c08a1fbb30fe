import AxeBuilder from "@axe-core/playwright";
import { expect, type Page } from "@playwright/test";

/** Makes a tracker in the Template Picker, ends on its screen and returns its id. */
export async function createTracker(page: Page, template: "Baby" | "Car" | "Me") {
  await page.goto("/new");
  await page.getByRole("button", { name: new RegExp(`^${template}\\b`) }).click();
  await page.waitForURL(/\/tracker\/[\w-]+/);
  return new URL(page.url()).pathname.split("/")[2];
}

// The app has no frames, so axe needs no second page to join their results in.
const axeOn = (page: Page) =>
  new AxeBuilder({ page }).options({ resultTypes: ["violations"] }).setLegacyMode();

// Half-faded text would be reported for its contrast, so a finding has to last.
const expectNoFindings = (axe: AxeBuilder) =>
  expect(async () => {
    const { violations } = await axe.analyze();
    const serious = violations
      .filter(({ impact }) => impact === "serious" || impact === "critical")
      .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html.slice(0, 200)}`));
    expect(serious).toEqual([]);
  }).toPass({ timeout: 20_000 });

/** Fails on any serious or critical finding of axe, in dark or in light. Ends in light. */
export async function expectAccessible(page: Page) {
  await page.emulateMedia({ colorScheme: "dark" });
  await expectNoFindings(axeOn(page).withRules("color-contrast"));
  await page.emulateMedia({ colorScheme: "light" });
  await expectNoFindings(axeOn(page));
}

/** On a Baby tracker's screen: the quick-add button, and the entries that it makes. */
export const wetButton = (page: Page) => page.getByRole("button", { name: /^(Log )?Wet$/ });
export const diaperRows = (page: Page) => page.getByRole("button", { name: /Diaper.*Wet/ });
