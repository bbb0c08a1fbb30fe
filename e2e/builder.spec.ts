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
  await expect(button(page, /^Water\s*Amount/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Save").click();

  // The Builder has a row of the same name.
  await page.getByRole("heading", { name: "Plants", level: 1 }).waitFor();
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
  await button(page, /^Diaper/).click();
  await button(page, /^Diaper\s*Select/).click();
  await expect(button(page, "Delete field")).toBeHidden();
  await input(page, "Option 1").fill("Damp");
  await button(page, "Done").click();
  await expect(page).toHaveURL(/builder\/kind/);
  await button(page, "Done").click();
  await button(page, "Save").click();
  await expect(button(page, /^Diaper\s*Damp/)).toBeVisible();

  await fromMenu(page, "Edit tracker");
  await button(page, /^Diaper/).click();
  await button(page, /^Diaper\s*Select/).click();
  await button(page, /^Type/).click();
  await expect(page.getByRole("radio", { name: "Text" })).toBeHidden();
  await button(page, "Archive and add a new one").click();
  await page.getByRole("radio", { name: "Text" }).click();
  await button(page, "Done").click();
  await expect(page).toHaveURL(/builder\/kind/);
  await button(page, "Done").click();
  await button(page, /^1 archived field/).click();
  await button(page, "Save").click();
  await expect(button(page, /^Diaper.*Damp/)).toBeVisible();
});

test("fields move by dragging and by the arrow keys", async ({ page }) => {
  await createTracker(page, "Baby");
  await fromMenu(page, "Edit tracker");
  await button(page, /^Breastfeed/).click();
  await button(page, "Reorder Left").press("ArrowDown");
  await expect(button(page, "Reorder Left")).toBeFocused();
  await expect
    .poll(() => firstHandles(page, 3))
    .toEqual(["Reorder Right", "Reorder Left", "Reorder Last side"]);

  const { x, y } = await button(page, "Reorder Right").boundingBox();
  const touch = await page.context().newCDPSession(page);
  const finger = async (type, down?: number) => {
    const touchPoints = down === undefined ? [] : [{ x: x + 24, y: y + 24 + down }];
    await touch.send("Input.dispatchTouchEvent", { type, touchPoints });
    await page.waitForTimeout(down ? 30 : 300);
  };
  await finger("touchStart", 0);
  for (let down = 10; down <= 100; down += 10) await finger("touchMove", down);
  await finger("touchEnd");
  await expect.poll(() => firstHandles(page, 2)).toEqual(["Reorder Left", "Reorder Right"]);

  await button(page, "Reorder Last side").press("ArrowUp");
  await button(page, "Done").click();
  await button(page, "Save").click();
  await fromMenu(page, "Edit tracker");
  await expect(button(page, /^Breastfeed\s*Left, Last side, Right/)).toBeVisible();
});

test("a deleted field comes back with Undo, and typing is not dropped unasked", async ({
  page,
}) => {
  await createTracker(page, "Car");
  await fromMenu(page, "Edit tracker");
  await button(page, /^Fuel/).click();
  await button(page, /^Odometer/).click();
  await button(page, "Delete field").click();
  await expect(button(page, /^Odometer/)).toBeHidden();
  await button(page, "Undo").click();
  await expect(button(page, /^Odometer/)).toBeVisible();
  await button(page, "Done").click();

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

test("a starter gets a kind with a field and a default, and is then duplicated", async ({
  page,
}) => {
  await page.goto("/builder");
  await page.getByRole("radio", { name: "Pet" }).click();
  await button(page, "Add a kind").click();
  await input(page, "Kind").fill("Treat");
  await startField(page, "Pieces", "Number");
  await input(page, "Maximum").fill("5");
  await button(page, /^Default value/).click();
  await input(page, "A new entry starts with").fill("9");
  await button(page, "Done").click();
  await expect(page.getByText("Must be at most 5")).toBeVisible();
  await input(page, "A new entry starts with").fill("2");
  await button(page, "Done").click();
  await button(page, /^Preview/).click();
  await expect(input(page, "Pieces")).toHaveValue("2");
  await expectAccessible(page);
  await button(page, "Done").click();
  await button(page, "Save").click();

  await fromMenu(page, "Duplicate");
  await expect(input(page, "Name")).toHaveValue("Pet 2");
  await expect(button(page, /^Treat\s*Pieces/)).toBeVisible();
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Pet 2", level: 1 })).toBeVisible();
});

test("a template asks for its details once, or until the card is dismissed", async ({ page }) => {
  await createTracker(page, "Car");
  await button(page, /^Add details/).click();
  await input(page, "Name").fill("Van");
  await input(page, /^Make/).fill("Transit");
  await button(page, "Save").click();
  await expect(page.getByRole("heading", { name: "Van", level: 1 })).toBeVisible();
  await expect(button(page, /^Add details/)).toBeHidden();
  await fromMenu(page, "Details");
  await expect(input(page, /^Make/)).toHaveValue("Transit");

  await createTracker(page, "Baby");
  await button(page, "Don’t ask for details").click();
  await expect(button(page, /^Add details/)).toBeHidden();
});

test("a row that is held at the list's edge scrolls it, and drops at the end", async ({ page }) => {
  await createTracker(page, "Baby");
  await createTracker(page, "Car");
  await createTracker(page, "Me");
  await page.setViewportSize({ width: 360, height: 480 });
  await page.goto("/");
  await expect(button(page, "Good")).toBeVisible();
  await button(page, "Reorder Baby").hover();
  await page.mouse.down();
  await page.mouse.move(320, 410, { steps: 5 });
  await expect(button(page, "Good")).toBeInViewport();
  // The last card has made way once the dragged one is below it.
  const topOf = async (name: string) => (await button(page, name).boundingBox()).y;
  await expect.poll(async () => (await topOf("Reorder Baby")) > (await topOf("Good"))).toBe(true);
  await page.mouse.up();
  await expect
    .poll(() => firstHandles(page, 3))
    .toEqual(["Reorder Car", "Reorder Me", "Reorder Baby"]);
});
