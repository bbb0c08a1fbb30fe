// Whole days and years, entered as a user would, with the figures checked at the end.
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker } from "./support/steps";

test.use({ locale: "en-IE", timezoneId: "Europe/Dublin" });
test.slow();

test("a newborn's full day, logged from Home", async ({ page }) => {
  const midnight = Date.parse("2025-03-10T00:00Z");
  const at = (minutes) => page.clock.setFixedTime(midnight + minutes * 60_000);
  const tap = (name) => button(page, name).click();
  const stop = async () => {
    await tap("Stop");
    await tap("Save");
    await expect(shown(page, "Saved")).toBeVisible();
  };
  await at(0);
  await createTracker(page, "Baby");
  await tap("Back");

  // Ten rounds of feed, diaper and sleep, with a second diaper in every other one: 35 entries.
  for (let round = 0; round < 10; round++) {
    const start = round * 140;
    await at(start);
    if (round % 3 === 2) {
      await tap("Bottle");
      await (round === 2 ? field(page, "Amount").fill("90") : tap(/^Last: 90/));
      await tap("Save");
      await expect(shown(page, "Saved")).toBeVisible();
    } else {
      await tap("Breastfeed");
      await expect(page.getByRole("timer")).toBeVisible();
      await at(start + 15);
      await stop();
    }
    await at(start + 20);
    for (const diaper of round % 2 ? ["Wet", "Dirty"] : ["Wet"]) {
      await tap(diaper);
      await expect(shown(page, `Logged Diaper · ${diaper}`)).toBeVisible();
    }
    await at(start + 40);
    await tap("Sleep");
    await expect(button(page, "Stop")).toBeVisible();
    await at(start + 130);
    await stop();
  }

  await tap(/^Baby/);
  await expect(shown(page, "10 feeds · 15 h of sleep · 15 diapers")).toBeVisible();
  await tap("More figures and schedules");
  await expect(shown(page, /270\sml by bottle/)).toBeVisible();
  await expect(shown(page, /^15 h$/)).toBeVisible();
  await expect(shown(page, "10 wet · 5 dirty")).toBeVisible();
  // Seven breastfeeds, each started on the side that was offered.
  await expect(shown(page, /^Right$/)).toBeVisible();
});

test("a year of fills", async ({ page }) => {
  await createTracker(page, "Car");
  for (let fill = 0; fill < 26; fill++) {
    await page.clock.setFixedTime(Date.parse("2024-03-10T09:00Z") + fill * 14 * 86_400_000);
    await button(page, "Fuel").click();
    await field(page, "Odometer").fill(`${10_000 + fill * 600}`);
    await field(page, "Volume").fill(["42", "30", "54"][fill % 3]);
    await field(page, "Cost").fill("70");
    if (fill % 3 === 1 && fill < 25)
      await page.getByRole("switch", { name: "Partial fill" }).click();
    await button(page, "Save").click();
    await expect(shown(page, "Saved")).toBeVisible();
  }
  // 1,038 L over 15,000 km.
  await expect(shown(page, /^6\.92\sL\/100\skm$/).first()).toBeVisible();

  await button(page, "Fuel").click();
  await field(page, "Odometer").fill("2500");
  await field(page, "Volume").fill("40");
  await button(page, "Save").click();
  await expect(page.getByRole("dialog")).toContainText("25,000");
  await button(page, "Keep editing").click();
  await expect(field(page, "Odometer")).toHaveValue("2500");
});
