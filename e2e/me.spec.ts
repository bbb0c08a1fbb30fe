import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";

test.use({ locale: "en-IE" });

const input = (page: Page, name: RegExp) => page.getByRole("textbox", { name });

async function openSet(page: Page) {
  await button(page, "Add entry").first().click();
  await page.getByRole("radio", { name: "Strength" }).click();
}

test("a lifting session starts from last time, counts down the rest and tells of a record", async ({
  page,
}) => {
  await page.clock.install({ time: new Date("2025-03-10T12:00:00+01:00") });
  const trackerId = await createTracker(page, "Me");
  for (const [time, load] of [
    ["18:00", "80"],
    ["18:05", "70"],
  ] as const) {
    await openSet(page);
    await page.getByLabel("Time", { exact: true }).fill(`2025-03-03T${time}`);
    await input(page, /^Exercise/).fill("Squat");
    await input(page, /^Reps/).fill("5");
    await input(page, /^Load/).fill(load);
    await button(page, "Save").click();
    await shown(page, `5 × ${load} kg`).first().waitFor();
  }

  await openSet(page);
  await button(page, "Squat").click();
  await expect(input(page, /^Load/)).toHaveValue("80");
  await input(page, /^Load/).fill("82.5");
  await button(page, "Save").click();
  await expect(shown(page, "Record: 82.5 kg")).toBeVisible();
  await expect(shown(page, /^Rest 0[12]:\d\d$/)).toBeVisible();
  await page.clock.fastForward("02:00");
  await expect(shown(page, "Rest is over")).toBeVisible();

  await button(page, /^Log Squat, 5 × 70/).click();
  await button(page, /^Rest 0/).click();
  await expect(page.getByRole("dialog").getByText("5 × 70 kg")).toHaveCount(2);
  await expectAccessible(page);

  await page.goto(`/tracker/${trackerId}/compare`);
  await expect(shown(page, "Too little data yet")).toBeVisible();
});
