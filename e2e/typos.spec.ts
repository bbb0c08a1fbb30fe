// Double taps, stale offers and a Back at the wrong moment.
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker } from "./support/steps";

test("the second half of a double tap presses nothing on the next screen", async ({ page }) => {
  await createTracker(page, "Baby");
  await button(page, "Sleep").dblclick();
  await expect(shown(page, "Sleep timer started")).toBeVisible();

  await page.goto(page.url().replace("/timer", ""));
  await button(page, "Bottle").click();
  await field(page, "Amount").fill("4");
  await button(page, "Save").click({ position: { x: 250, y: 24 } });
  await expect(button(page, "Add entry")).toBeVisible();
  await page.mouse.down({ clickCount: 2 });
  await page.mouse.up({ clickCount: 2 });
  await button(page, "Search").click();
  await expect(button(page, /^Bottle 4/)).toBeInViewport();
  await expect(button(page, "Wet")).toHaveCount(0);
  await button(page, "Back").click();
  await expect(button(page, "Wet")).toBeVisible();
});

test("a double tap logs one entry; another button, or the same a moment later, logs its own", async ({
  page,
}) => {
  await createTracker(page, "Baby");
  await button(page, "Wet").dblclick();
  await button(page, "Dirty").click();
  await expect(button(page, /^Diaper Dirty/)).toHaveCount(1);
  await expect(button(page, /^Diaper Wet/)).toHaveCount(1);
  await page.waitForTimeout(700);
  await button(page, "Dirty").click();
  await expect(button(page, /^Diaper Dirty/)).toHaveCount(2);
});

test("a fill gives a service its odometer, and a repeat of it is questioned in the car's colour", async ({
  page,
}) => {
  await createTracker(page, "Car");
  await button(page, "Fuel").click();
  await field(page, "Odometer").fill("1000");
  await field(page, "Volume").fill("10");
  await button(page, "Save").click();
  await button(page, "Service").click();
  await expect(button(page, /^Last: 1,000/)).toBeVisible();
  await button(page, "Cancel").click();
  await button(page, /^Fuel 1,000/).click();
  await button(page, "Log again").click();
  await expect(button(page, "Log again")).toHaveCount(0);
  await expect(field(page, "Odometer")).toHaveValue("1000");

  const fill = await button(page, "Save").evaluate(
    (save) => getComputedStyle(save).backgroundColor,
  );
  await button(page, "Save").click();
  await expect(button(page, "Save anyway")).toHaveCSS("background-color", fill);
});

test("Undo runs out on time, however many screens it follows onto", async ({ page }) => {
  await page.clock.install();
  await createTracker(page, "Baby");
  await button(page, "Wet").click();
  await expect(button(page, "Undo")).toBeVisible();
  await page.clock.pauseAt((await page.evaluate(() => Date.now())) + 5000);
  await button(page, "Back").click();
  await expect(shown(page, "Trackers")).toBeVisible();
  await page.clock.runFor(3500);
  await expect(button(page, "Undo")).toHaveCount(0);
});

test("the browser's Back takes a question away with its screen", async ({ page }) => {
  await createTracker(page, "Baby");
  await button(page, "Wet").click();
  await button(page, "Edit").click();
  await button(page, "Delete").click();
  await expect(page.getByRole("dialog")).toBeVisible();
  await page.goBack();
  await expect(page.getByRole("dialog")).toHaveCount(0);
  await expect(button(page, /^Diaper Wet/)).toBeVisible();
});

test("choosing another medicine never keeps the first one's dose", async ({ page }) => {
  const id = await createTracker(page, "Baby");
  async function openMedicine() {
    await page.goto(`/tracker/${id}/entry`);
    await page.getByRole("radio", { name: "Medicine" }).click();
  }
  for (const [name, dose, unit] of [
    ["Paracetamol", "240", "mg"],
    ["Ibuprofen", "5", "ml"],
  ]) {
    await openMedicine();
    await page.getByRole("textbox", { name: /^Medicine/ }).fill(name);
    await page.getByRole("textbox", { name: /^Dose/ }).fill(dose);
    await page.getByRole("radio", { name: unit, exact: true }).click();
    await button(page, "Save").click();
    await expect(shown(page, "Saved")).toBeVisible();
  }

  await openMedicine();
  await button(page, /Paracetamol/).click();
  await expect(page.getByRole("textbox", { name: /^Dose/ })).toHaveValue("240");
  await page.getByRole("textbox", { name: /^Medicine/ }).fill("");
  await button(page, /Ibuprofen/).click();
  await expect(page.getByRole("textbox", { name: /^Dose/ })).toHaveValue("5");
  await expect(page.getByRole("radio", { name: "ml", exact: true })).toBeChecked();
});
