// The most taps that each everyday task may take.
import type { Locator } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";
import { fromMenu } from "./support/trackers";

test.use({ locale: "en-IE" });

const LONG_PRESS = { delay: 700 };

async function inTaps(most: number, ...taps: (Locator | [Locator, typeof LONG_PRESS])[]) {
  expect(taps.length).toBeLessThanOrEqual(most);
  for (const tap of taps) await (Array.isArray(tap) ? tap[0].click(tap[1]) : tap.click());
}

test("the usual bottle is offered as a button, takes one tap, and can be moved and hidden", async ({
  page,
}) => {
  await createTracker(page, "Baby");
  const rows = button(page, /^Bottle 120\sml · Formula/);
  for (let count = 1; count <= 3; count++) {
    await button(page, "Bottle").click();
    await field(page, "Amount").fill("120");
    await page.getByRole("radio", { name: "Formula" }).click();
    await button(page, "Save").click();
    await expect(shown(page, count < 3 ? /^Saved$/ : "You log this often")).toBeVisible();
  }
  await button(page, "Save as button").click();
  const usual = button(page, /^120\sml · Formula$/);
  await expect(usual).toBeVisible();

  await page.goto("/");
  await inTaps(1, usual);
  await expect(shown(page, /^Logged Bottle · 120/)).toBeVisible();
  await button(page, /^Baby/).click();
  await expect(rows).toHaveCount(4);

  await fromMenu(page, "Buttons");
  await button(page, "Hide Dirty").click();
  await button(page, "Pin Pump").click();
  await expect(button(page, "Unpin Pump")).toBeVisible();
  await button(page, "Reorder Bottle").press("ArrowUp");
  await expect(button(page, /^Reorder/).first()).toHaveAccessibleName("Reorder Bottle");
  await button(page, "Back").click();
  await expect(
    page.getByRole("group", { name: "Quick add to Baby" }).last().getByRole("button"),
  ).toHaveText([/Bottle/, /Breastfeed/, /Sleep/, /Wet/, /Pump/, /120/, /More/]);
});

test("an untimed nap or feed takes at most four taps, and a twin's diaper one more", async ({
  page,
}) => {
  await createTracker(page, "Baby");
  await createTracker(page, "Baby");
  const chip = (group: string, name: string) =>
    page.getByRole("radiogroup", { name: group }).getByRole("radio", { name, exact: true });
  const save = button(page, "Save");

  await inTaps(
    4,
    [button(page, "Sleep"), LONG_PRESS],
    chip("Duration", "45 min"),
    chip("Ended", "15 min ago"),
    save,
  );
  await expect(button(page, /^Slept 45\smin until/)).toBeVisible();
  await inTaps(
    4,
    [button(page, "Breastfeed"), LONG_PRESS],
    chip("Left", "10 min"),
    chip("Right", "5 min"),
    save,
  );
  await expect(button(page, /^Breastfeed 10\smin left, 5\smin right/)).toBeVisible();

  // The feed's snackbar has the same chip, until the diaper's replaces it.
  const snackbar = page.getByRole("status").filter({ hasText: "Wet" });
  const twin = snackbar.getByRole("checkbox", { name: "Also for Baby" });
  await inTaps(2, button(page, "Wet"), twin);
  await expect(twin).toBeChecked();
  await button(page, "Bottle").click();
  await field(page, "Amount").fill("90");
  await page.getByRole("switch", { name: "Also for Baby" }).click();
  await save.click();
  await expect(shown(page, "Saved")).toBeVisible();
  await page.goto("/calendar");
  await expect(button(page, /Diaper Wet/)).toHaveCount(2);
  await expect(button(page, /Bottle 90/)).toHaveCount(2);
});

test("a mood with a feeling takes two taps, and another set one", async ({ page }) => {
  await createTracker(page, "Me");
  await button(page, "More").click();
  await button(page, "Strength").click();
  await page.getByRole("textbox", { name: "Exercise" }).fill("Squat");
  await field(page, "Reps").fill("5");
  await field(page, "Load").fill("80");
  await button(page, "Save").click();
  await button(page, "Back").click();

  await inTaps(1, button(page, /^Another set: Squat/));
  await expect(shown(page, /^Logged Squat/)).toBeVisible();
  const calm = page.getByRole("checkbox", { name: "Calm" });
  await inTaps(2, button(page, "Good"), calm);
  await expect(calm).toBeChecked();
  await expectAccessible(page);
  await page.goto("/calendar");
  await expect(button(page, /^Me · Mood Good · Calm/)).toBeVisible();
  await expect(button(page, /^Me · Squat 5\s× 80\skg/)).toHaveCount(2);
});

test("an entry on a past day takes three taps from Calendar", async ({ page }) => {
  await page.clock.install({ time: new Date("2025-03-10T12:00:00+01:00") });
  await createTracker(page, "Baby");
  await page.goto("/calendar");
  await inTaps(
    3,
    button(page, /^Friday,? 7 March/),
    button(page, "Add to this day"),
    button(page, "Wet"),
  );
  await expect(button(page, /^Friday,? 7 March 2025, Baby: 1 entry/)).toBeVisible();
  await button(page, "Sleep").click();
  await expect(field(page, "Start")).toHaveValue(/^2025-03-07T12:0/);
});
