import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

test.use({ viewport: { width: 390, height: 844 } });

test("each demo tracker opens on three entries, and a day's heading stays in view", async ({
  page,
}) => {
  test.slow();
  // The mark with which `npm run demo` serves the page.
  await page.route("/", async (route) => {
    const response = await route.fetch();
    const body = (await response.text()).replace("<head>", '<head><meta name="demo" />');
    await route.fulfill({ response, body });
  });
  await page.clock.setFixedTime(new Date("2025-05-21T15:40:00+02:00"));
  await page.goto("/");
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
