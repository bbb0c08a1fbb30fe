// Logging, building and scheduling with no pointer. axe checks each dialog on the way.
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { keyboardOf } from "./support/keyboard";
import { button, field, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";

const choice = (page: Page, role: "radio" | "menuitem" | "checkbox", name: string) =>
  page.getByRole(role, { name, exact: true });
const inDialog = (page: Page, name: string) =>
  page.getByRole("dialog").getByRole("button", { name, exact: true });

/** Opens a dialog, checks it, and leaves it by Escape, which hands the focus back. */
async function peekAt(page: Page, name: string | RegExp) {
  const keys = keyboardOf(page);
  await keys.press(button(page, name));
  await expect(page.getByRole("dialog")).toBeVisible();
  await expectAccessible(page);
  await keys.escapeTo(button(page, name));
}

test("a first tracker is made and a bottle logged", async ({ page }) => {
  const keys = keyboardOf(page);
  await page.goto("/");
  await keys.press(button(page, "Create your first tracker"));
  await keys.press(button(page, /^Baby/));
  await keys.press(button(page, "Bottle"));
  await expect(field(page, "Amount")).toBeFocused();
  await page.keyboard.type("4");
  await keys.press(choice(page, "radio", "Formula"), "Space");
  await keys.press(button(page, "Save"));
  await keys.press(button(page, /^Bottle 4\sfl oz · Formula/));
  await keys.press(button(page, "Cancel"));
  await expect(button(page, /^Bottle 4/)).toBeFocused();
});

test("a fill is typed with Enter between its numbers, and the focus comes back", async ({
  page,
}) => {
  const keys = keyboardOf(page);
  await createTracker(page, "Car");
  await keys.press(button(page, "Fuel"));
  for (const [label, typed] of Object.entries({ Odometer: "1000", Volume: "10", Cost: "30" })) {
    await expect(field(page, label)).toBeFocused();
    await page.keyboard.type(`${typed}\n`);
  }
  await keys.press(page.getByRole("switch", { name: "Partial fill" }), "Space");
  await peekAt(page, "Add photo");
  await peekAt(page, "Cancel");
  await keys.press(button(page, "Save"));
  await expect(button(page, /^Fuel 1,000.*Partial fill/)).toBeVisible();
  await expect(button(page, "Fuel")).toBeFocused();

  await page.keyboard.press("Enter");
  await expect(field(page, "Odometer")).toBeFocused();
  await page.keyboard.type("900\n10");
  await peekAt(page, "Save");
});

test("a timer is started, switched, questioned and stopped", async ({ page }) => {
  const keys = keyboardOf(page);
  await createTracker(page, "Baby");
  await keys.press(button(page, "Start Timer"));
  await keys.press(button(page, "Breastfeed"));
  await keys.press(page.getByRole("radio", { name: /^Left/ }), "ArrowRight");
  await page.keyboard.press("Space");
  await expect(page.getByRole("radio", { name: /^Right/ })).toBeChecked();
  await peekAt(page, "Discard");
  await keys.press(button(page, "Back"));
  await peekAt(page, "Sleep");

  await page.clock.setFixedTime(Date.now() + 25 * 3_600_000);
  await peekAt(page, "Stop");
  await page.keyboard.press("Enter");
  await keys.press(inDialog(page, "Stop and save"));
  await peekAt(page, "Delete");
});

test("a tracker is built, and its fields and options reordered", async ({ page }) => {
  const keys = keyboardOf(page);
  await page.goto("/new");
  await keys.press(button(page, /^Blank/));
  await expect(field(page, "Name")).toBeFocused();
  await page.keyboard.type("Plants");
  await keys.press(button(page, /^Icon and color/));
  await keys.press(choice(page, "radio", "Rose"), "ArrowRight");
  await page.keyboard.press("Space");
  await expect(button(page, /^Icon and color.*Red/)).toBeVisible();
  await keys.press(button(page, /^Day starts at/));
  await expectAccessible(page);

  await keys.press(button(page, "Add field"));
  await expect(field(page, "Label")).toBeFocused();
  await page.keyboard.type("Job");
  await keys.press(choice(page, "radio", "Select"), "Space");
  await keys.type(field(page, "Option 1"), "A");
  await page.keyboard.press("Enter");
  await keys.type(field(page, "Option 2"), "B");
  await keys.press(button(page, "Reorder"));
  await keys.press(button(page, "Move option 2 up"));
  await expect(field(page, "Option 1")).toHaveValue("B");
  await expectAccessible(page);
  await keys.press(button(page, "Done"));

  await expect(button(page, "Add field")).toBeFocused();
  await page.keyboard.press("Enter");
  await expect(field(page, "Label")).toBeFocused();
  await page.keyboard.type("Health");
  await keys.press(choice(page, "radio", "Rating"), "Space");
  await expectAccessible(page);
  await keys.press(button(page, "Done"));
  await keys.press(button(page, "Reorder Health"), "ArrowUp");
  await expect(button(page, /^Reorder /).first()).toHaveAccessibleName("Reorder Health");
  await keys.press(button(page, "Save"));
  await keys.press(button(page, "Add entry"));
  await expect(page.getByRole("radiogroup").first()).toHaveAccessibleName("Health");
  await expectAccessible(page);
});

test("history is filtered and searched, and a tracker deleted and brought back", async ({
  page,
}) => {
  const keys = keyboardOf(page);
  await createTracker(page, "Baby");
  await keys.press(button(page, "Wet"));
  await keys.press(button(page, "Filter"));
  await keys.press(choice(page, "radio", "Bottle"), "Space");
  await keys.press(button(page, "Show entries"));
  await expect(shown(page, "No entries match")).toBeInViewport();
  await keys.press(button(page, /^Clear filters/));
  await keys.type(field(page, "Search entries"), "z");
  await expect(shown(page, "No entries match")).toBeVisible();
  await expectAccessible(page);
  await keys.press(button(page, "Clear the search"));
  await expect(button(page, /^Diaper Wet/)).toBeVisible();

  await peekAt(page, "More options");
  await page.keyboard.press("Enter");
  await keys.press(choice(page, "menuitem", "Edit tracker"), "ArrowUp");
  await expect(choice(page, "menuitem", "Delete tracker")).toBeFocused();
  await page.keyboard.press("Enter");
  await expectAccessible(page);
  await keys.press(inDialog(page, "Delete"));
  await keys.press(button(page, "Undo"));
  await expect(button(page, /^Baby/)).toBeVisible();
});

test("a schedule is refused, mended and saved", async ({ page }) => {
  const keys = keyboardOf(page);
  await createTracker(page, "Car");
  await keys.press(button(page, /^Schedule /));
  await keys.press(button(page, /^Any entry/));
  await expectAccessible(page);
  await keys.press(button(page, "Cancel"));
  await keys.press(button(page, /^Service By months/));
  await keys.press(button(page, "Save"));
  await expect(shown(page, "This is required").first()).toBeInViewport();
  await keys.press(button(page, /^Last done/));
  await expectAccessible(page);
  await keys.press(choice(page, "checkbox", "Tires"), "Space");
  await keys.type(field(page, "Every (months)"), "6");
  await expect(shown(page, "This is required")).toHaveCount(0);
  await keys.press(button(page, "Save"));
  await keys.press(button(page, "Not now"));
  await keys.press(button(page, /^Tires/));
  await peekAt(page, "Delete schedule");
});

test("an entry is found in the calendar, deleted and restored", async ({ page }) => {
  const keys = keyboardOf(page);
  await page.goto("/calendar");
  await expect(button(page, "Create a tracker")).toBeVisible();
  await expectAccessible(page);
  await createTracker(page, "Me");
  await keys.press(button(page, "Good"));
  await keys.press(button(page, "Back"));
  await keys.press(page.getByRole("tab", { name: "Calendar" }));
  await keys.press(button(page, "Previous month"));
  await keys.press(button(page, "Go to today"));
  await keys.press(button(page, /^Me · Mood/));
  await keys.press(button(page, "Delete"));
  await keys.press(inDialog(page, "Delete"));
  await keys.press(page.getByRole("tab", { name: "Settings" }));
  await keys.press(button(page, /^Recently deleted/));
  await peekAt(page, /for good$/);
  await keys.press(button(page, /^Restore/));
  await expect(shown(page, "Nothing deleted")).toBeVisible();
  await expectAccessible(page);
});
