import { DEMO_ZONE, startDemo } from "./support/demo";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

let demo;
test.beforeAll(async () => {
  demo = await startDemo();
});
test.afterAll(() => demo.stop());

test("each demo tracker opens on three entries, and a day's heading stays in view", async ({
  newDevice,
}) => {
  test.slow();
  const viewport = { width: 390, height: 844 };
  const page = await newDevice({ baseURL: demo.url, timezoneId: DEMO_ZONE, viewport });
  await demo.signIn(page);
  const rows = page.locator("[data-tab-stop]").filter({ visible: true });

  for (const name of ["Car", "Me", "Baby"]) {
    await button(page, new RegExp(`^${name}\\b`))
      .first()
      .click({ timeout: 120_000 });
    await expect(button(page, "Insights")).toBeVisible();
    // What stands above the list arrives after it.
    await expect(rows.nth(2)).toBeVisible();
    await page.waitForTimeout(2000);
    await expect(rows.nth(2), name).toBeInViewport({ ratio: 0.99 });
    if (name !== "Baby") await button(page, "Back").click();
  }

  await page.mouse.move(180, 300);
  await page.mouse.wheel(0, 600);
  await expect(button(page, "Insights")).not.toBeInViewport();
  await expect(shown(page, /^\d+ feeds · .* of sleep/).last()).toBeInViewport();
  await expect(shown(page, /^Today$/).last()).toBeInViewport();
});
