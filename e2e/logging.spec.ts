import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";

test("check 1: a Car entry is logged offline, with no sign-in", async ({ newDevice }) => {
  const page = await newDevice({ serviceWorkers: "allow" });
  await page.goto("/");
  await expect(button(page, "Create your first tracker")).toBeVisible();
  await page.evaluate(() => navigator.serviceWorker.ready);
  await page.context().setOffline(true);
  await page.reload();

  await button(page, "Create your first tracker").click();
  await button(page, /^Car/).click();
  await button(page, "Fuel").click();
  await expect(field(page, "Odometer")).toBeFocused();
  await field(page, "Odometer").fill("12,300");
  await field(page, "Volume").fill("10,5");
  await button(page, "Save").click();

  await expect(button(page, /^Fuel.*12,300\smi.*10\.5\sgal/)).toBeVisible();
  await expect(page.getByText(/sign in/i)).toHaveCount(0);
});

test("check 3: a timer survives a restart of the browser", async ({ relaunch }) => {
  let page = await relaunch();
  await createTracker(page, "Baby");
  await button(page, "Start Timer").click();
  const started = Date.now() - 20 * 60_000;
  await page.clock.setFixedTime(started);
  await button(page, "Tummy time").click();
  await expect(page.getByRole("timer")).toBeVisible();

  page = await relaunch();
  await page.goto("/");
  await button(page, "Stop").waitFor();
  const beforeStop = Date.now();
  await button(page, "Stop").click();
  const part = async (name) => Number(await field(page, `Duration, ${name}`).inputValue());
  const seconds = (await part("minutes")) * 60 + (await part("seconds"));
  expect(seconds).toBeGreaterThan((beforeStop - started) / 1000 - 2);
  expect(seconds).toBeLessThan((Date.now() - started) / 1000 + 2);

  await button(page, "Cancel").click();
  await button(page, /^Baby/).click();
  await expect(button(page, /^Tummy time.*2\d min/)).toBeVisible();
});

test("a first diaper takes three taps with Undo, and then one from Home", async ({ page }) => {
  const diapers = button(page, /^Diaper.*Wet/);
  await page.goto("/");
  await button(page, "Create your first tracker").click();
  await button(page, /^Baby/).click();
  await button(page, "Wet").click();
  await expect(diapers).toHaveCount(1);
  await button(page, "Undo").click();
  await expect(diapers).toHaveCount(0);

  await button(page, "Back").click();
  await expect(shown(page, "No entries yet")).toBeVisible();
  await button(page, "Wet").click();
  await expect(shown(page, "Last entry just now")).toBeVisible();
  await button(page, /^Baby/).click();
  await expect(diapers).toHaveCount(1);
});

test("from Home a mood takes one tap, a nap one, and a repeat bottle three", async ({ page }) => {
  await createTracker(page, "Me");
  await createTracker(page, "Baby");
  await button(page, "Bottle").click();
  await field(page, "Amount").fill("4");
  await page.getByRole("radio", { name: "Formula" }).click();
  await button(page, "Save").click();
  await expect(button(page, /^Bottle.*4\sfl oz/)).toBeVisible();
  await page.goto("/");

  const places = () => Promise.all(["Wet", "Good"].map((name) => button(page, name).boundingBox()));
  await button(page, "Sleep").scrollIntoViewIfNeeded();
  const before = await places();
  await button(page, "Sleep").click();
  await expect(button(page, "Stop")).toBeVisible();
  expect(await places()).toEqual(before);

  await button(page, "Good").click();
  await expect(shown(page, "Logged Mood · Good")).toBeVisible();

  await button(page, "Bottle").click();
  await button(page, /^Last: 4/).click();
  await button(page, "Save").click();
  await button(page, /^Baby/).click();
  await expect(button(page, /^Bottle.*4\sfl oz · Formula/)).toHaveCount(2);
});

test("nursing switches sides and pauses, and a second timer asks", async ({ page }) => {
  await createTracker(page, "Baby");
  const start = Date.now();
  const at = (minutes) => page.clock.setFixedTime(start + minutes * 60_000);
  await at(0);
  await button(page, "Breastfeed").click();
  await expect(page.getByRole("radio", { name: /Left/ })).toBeChecked();
  await at(4);
  await page.getByRole("radio", { name: /Right/ }).click();
  await expect(page.getByRole("radio", { name: /Right/ })).toBeChecked();
  await at(10);
  await button(page, "Pause").click();
  await expect(button(page, "Resume")).toBeVisible();
  await expectAccessible(page);
  await at(30);
  await button(page, "Back").click();

  await button(page, "Sleep").click();
  await button(page, "Stop Breastfeed, start Sleep").click();
  await expect(button(page, /4\smin left, then 6\smin right/)).toBeVisible();

  await expect(button(page, /^Sleep 00:00/)).toBeVisible();
  await at(26 * 60);
  await button(page, "Stop").click();
  await expect(shown(page, "This timer has run for over a day")).toBeVisible();
  await button(page, "Discard").click();
  await expect(button(page, "Start Timer")).toBeVisible();
});

test("the editor names a mistake, keeps the typing, and asks before dropping it", async ({
  page,
}) => {
  await createTracker(page, "Baby");
  await button(page, "Bottle").click();
  await field(page, "Amount").fill("lots");
  await field(page, "Time").fill("2999-01-01T10:00");
  await button(page, "Save").click();
  await expect(shown(page, "Enter a number")).toBeVisible();
  await expect(shown(page, "The time can be at most one day ahead")).toBeVisible();
  await expect(field(page, "Amount")).toHaveValue("lots");
  await expectAccessible(page);

  await button(page, "Cancel").click();
  await button(page, "Keep editing").click();
  await field(page, "Amount").fill("2,7");
  await button(page, "15 min ago").click();
  await expect(page.getByRole("alert").locator("visible=true")).toHaveCount(0);
  await button(page, "Save").dblclick();
  await expect(button(page, /^Bottle.*2\.7\sfl oz/)).toHaveCount(1);
});

test("history is searched, filtered, repeated, deleted and restored", async ({ page }) => {
  await createTracker(page, "Baby");
  await button(page, "Add entry").click();
  await page.getByRole("radio", { name: "Solids" }).click();
  await field(page, "Food").fill("<b>Pear</b>");
  await field(page, "Time").fill("2024-10-26T12:00");
  await button(page, "Save").click();
  await button(page, "Dirty").click();
  const pear = button(page, /^Solids <b>Pear<\/b>/);
  const diaper = button(page, /^Diaper Dirty/);
  await expect(diaper).toBeVisible();
  await expectAccessible(page);

  await button(page, "Search").click();
  await field(page, "Search entries").fill("pear");
  await expect(diaper).toHaveCount(0);
  await expect(pear).toHaveCount(1);
  await field(page, "Search entries").clear();
  await button(page, "Filter").click();
  await page.getByRole("radio", { name: "Diaper" }).click();
  await expect(pear).toHaveCount(0);
  await button(page, /^Clear filters/).click();
  await field(page, "To").fill("2024-10-26");
  await expect(diaper).toHaveCount(0);
  await button(page, /^Clear filters/).click();
  await button(page, "Filter").click();

  await pear.click();
  await button(page, "Log again").click();
  await expect(pear).toHaveCount(2);
  await diaper.click();
  await button(page, "Delete").click();
  await page.getByRole("dialog").getByRole("button", { name: "Delete" }).click();
  await expect(diaper).toHaveCount(0);
  await button(page, "Undo").click();
  await expect(diaper).toHaveCount(1);
});

test("an entry keeps its day and clock time after a flight", async ({ relaunch }) => {
  let page = await relaunch({ timezoneId: "Australia/Sydney" });
  const id = await createTracker(page, "Baby");
  await button(page, "Bottle").click();
  await field(page, "Amount").fill("3");
  await field(page, "Time").fill("2025-01-15T00:30");
  await button(page, "Save").click();
  await expect(button(page, /^Bottle.*12:30\sAM/)).toBeVisible();

  page = await relaunch({ timezoneId: "Australia/Brisbane" });
  await page.goto(`/tracker/${id}`);
  await expect(button(page, /^Bottle.*12:30\sAM/)).toBeVisible();
  await expect(page.getByRole("heading", { name: "Wed, Jan 15, 2025" })).toBeVisible();
});

test("Home's cards are dragged into an order that lasts", async ({ page }) => {
  await createTracker(page, "Car");
  await createTracker(page, "Me");
  await page.goto("/");
  const handles = button(page, /^Reorder/);
  await expect(button(page, "Good")).toBeVisible();
  await expectAccessible(page);
  const { x, y } = await button(page, "Reorder Me").boundingBox();
  await page.mouse.move(x + 24, y + 24);
  await page.mouse.down();
  await page.waitForTimeout(400);
  await page.mouse.move(x + 24, 70, { steps: 30 });
  await page.waitForTimeout(400);
  await page.mouse.up();
  await expect(handles.first()).toHaveAccessibleName("Reorder Me");
  await page.getByRole("tab", { name: "Calendar" }).click();
  await page.waitForURL("/calendar");
  await page.goto("/");
  await expect(handles.first()).toHaveAccessibleName("Reorder Me");
});

test("a deleted tracker leaves Home", async ({ page }) => {
  await createTracker(page, "Car");
  await button(page, "More options").click();
  await page.getByRole("menuitem", { name: "Delete tracker" }).click();
  await button(page, "Delete").click();
  await expect(button(page, "Create your first tracker")).toBeVisible();
});

test("history keeps its place while an entry is open, and its order for the Tab key", async ({
  page,
}) => {
  await createTracker(page, "Baby");
  await button(page, "Dirty").click();
  await button(page, "More").click();
  for (let count = 0; count < 20; count++) await button(page, count % 2 ? "Wet" : "Dry").click();
  // Afresh, so that no entry reaches the list after it is scrolled.
  await expect(shown(page, "21 diapers")).toBeVisible();
  await page.reload();
  const oldest = button(page, /^Diaper Dirty/);
  await page.mouse.move(180, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(oldest).toBeInViewport({ timeout: 1000 });
  }).toPass();
  await oldest.click();
  await button(page, "Cancel").click();
  await expect(oldest).toBeInViewport();

  // Shift+Tab climbs one row at a time, though the list has reused its rows.
  await expect(oldest).toBeFocused();
  for (let count = 0; count < 20; count++) {
    await page.keyboard.press("Shift+Tab");
    await expect(page.locator(":focus")).toContainText(count % 2 ? "Wet" : "Dry");
    await page.waitForTimeout(100);
  }
});
