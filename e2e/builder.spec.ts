import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";
import { fromMenu, input, startBlank, startField } from "./support/trackers";

const firstHandles = (page: Page, count: number) =>
  button(page, /^Reorder /)
    .evaluateAll((handles) => handles.map((handle) => handle.ariaLabel))
    .then((names) => names.slice(0, count));

test("check 2: a number outside its field's range cannot be saved", async ({ page }) => {
  await startBlank(page, "Scale");
  await startField(page, "Weight", "Number");
  await input(page, "Minimum").fill("0");
  await input(page, "Maximum").fill("500");
  await expectAccessible(page);
  await button(page, "Done").click();
  await button(page, "Save").click();

  await button(page, "Add entry").click();
  await input(page, "Weight").fill("600");
  await button(page, "Save").click();
  await expect(page.getByText("Must be between 0 and 500")).toBeVisible();
  await expect(input(page, "Weight")).toHaveValue("600");

  await input(page, "Weight").fill("60");
  await button(page, "Save").click();
  await expect(button(page, /^(Weight )?60\b/)).toBeVisible();
});

test("a custom tracker gets kinds, and a field that shows for one of them", async ({ page }) => {
  await startBlank(page, "Plants");
  await startField(page, "Job", "Select");
  await input(page, "Option 1").fill("Water");
  await input(page, "Option 1").press("Enter");
  await expect(input(page, "Option 2")).toBeFocused();
  await page.keyboard.type("Repot");
  await button(page, "Done").click();
  await startField(page, "Amount", "Number");
  await page.getByRole("switch", { name: "Required" }).click();
  await button(page, /^Show this field/).click();
  await page.getByRole("radio", { name: "Job" }).click();
  await button(page, "Done").click();
  await expect(page.getByText("Choose at least one option")).toBeInViewport();
  await page.getByRole("checkbox", { name: "Water" }).press("Space");
  await button(page, "Done").click();
  await expect(button(page, /^Amount.*Only for Water/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save").click();

  await button(page, "Repot").click();
  await expect(page.getByText("Logged Repot")).toBeVisible();
  await button(page, "Water").click();
  await expect(input(page, /^Amount/)).toBeFocused();
});

test("with entries, a rename reaches history and a type changes only by archiving", async ({
  page,
}) => {
  await createTracker(page, "Baby");
  await button(page, "Wet").click();
  await fromMenu(page, "Edit tracker");
  await button(page, /^Diaper\s*Select/).click();
  await expect(button(page, "Delete field")).toBeHidden();
  await input(page, "Option 1").fill("Damp");
  await button(page, "Done").click();
  await button(page, "Save").click();
  await expect(button(page, /^Diaper\s*Damp/)).toBeVisible();

  await fromMenu(page, "Edit tracker");
  await button(page, /^Diaper\s*Select/).click();
  await button(page, /^Type/).click();
  await expect(page.getByRole("radio", { name: "Text" })).toBeHidden();
  await button(page, "Archive and add a new one").click();
  await page.getByRole("radio", { name: "Text" }).click();
  await button(page, "Done").click();
  await button(page, /^1 archived field/).click();
  await button(page, "Save").click();
  await expect(button(page, /^Diaper.*Damp/)).toBeVisible();
});

test("fields move by dragging and by the arrow keys", async ({ page }) => {
  await createTracker(page, "Baby");
  await fromMenu(page, "Edit tracker");
  await button(page, "Reorder Left").press("ArrowDown");
  await expect(button(page, "Reorder Left")).toBeFocused();
  await expect
    .poll(() => firstHandles(page, 3))
    .toEqual(["Reorder Type", "Reorder Right", "Reorder Left"]);

  const { x, y } = await button(page, "Reorder Type").boundingBox();
  const touch = await page.context().newCDPSession(page);
  const finger = async (type, down?: number) => {
    const touchPoints = down === undefined ? [] : [{ x: x + 24, y: y + 24 + down }];
    await touch.send("Input.dispatchTouchEvent", { type, touchPoints });
    await page.waitForTimeout(down ? 30 : 300);
  };
  await finger("touchStart", 0);
  for (let down = 10; down <= 100; down += 10) await finger("touchMove", down);
  await finger("touchEnd");
  await expect.poll(() => firstHandles(page, 2)).toEqual(["Reorder Right", "Reorder Type"]);

  await button(page, "Save").click();
  await fromMenu(page, "Edit tracker");
  await expect.poll(() => firstHandles(page, 2)).toEqual(["Reorder Right", "Reorder Type"]);
});

test("a deleted field comes back with Undo, and typing is not dropped unasked", async ({
  page,
}) => {
  await createTracker(page, "Car");
  await fromMenu(page, "Edit tracker");
  await button(page, /^Odometer/).click();
  await button(page, "Delete field").click();
  await expect(button(page, /^Odometer/)).toBeHidden();
  await button(page, "Undo").click();
  await expect(button(page, /^Odometer/)).toBeVisible();

  await input(page, "Name").fill("Van");
  await page.goBack();
  await expectAccessible(page);
  await button(page, "Keep editing").click();
  await expect(input(page, "Name")).toHaveValue("Van");
  await expect(page).toHaveURL(/builder/);
  await button(page, "Cancel").click();
  await button(page, "Keep editing").click();
  await page.goBack();
  await button(page, "Discard").click();
  await expect(page.getByRole("heading", { name: "Car", level: 1 })).toBeVisible();
});
