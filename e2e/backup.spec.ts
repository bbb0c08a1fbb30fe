import { addPhoto, confirmWords, entry, photoOn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";

test("with no account, a backup file brings an entry and its photo to a new browser", async ({
  page,
  newDevice,
}, testInfo) => {
  const id = await createTracker(page, "Baby");
  await button(page, "Add entry").click();
  await page.getByRole("radio", { name: "Diaper" }).click();
  await page.getByRole("radio", { name: "Wet" }).click();
  await field(page, "Note").fill("worth keeping");
  await addPhoto(page, "public/icon.png");
  const photo = await photoOn(page);
  await button(page, "Save").click();
  await expect(entry(page, "worth keeping")).toBeVisible();

  await page.goto("/settings");
  await button(page, "Delete all local data").click();
  await button(page, "Make a backup first").click();
  await expect(shown(page, /has not agreed to keep your data/)).toBeVisible();
  await expectAccessible(page);
  await button(page, "Get my 24 words").click();
  await expect(page.getByRole("listitem")).toHaveCount(24);
  const items = await page.getByRole("listitem").allInnerTexts();
  const words = items.map((item) => item.replace(/[^a-z]/g, ""));
  await confirmWords(page, words);
  const download = page.waitForEvent("download");
  await button(page, "Back up now").click();
  const path = testInfo.outputPath((await download).suggestedFilename());
  await (await download).saveAs(path);
  await expect(shown(page, "Backup made")).toBeVisible();

  const next = await newDevice();
  await next.goto("/");
  await button(next, "Restore a backup").click();
  async function choose(file: string) {
    const chooser = next.waitForEvent("filechooser");
    await button(next, "Choose a backup file").click();
    await (await chooser).setFiles(file);
  }
  await choose("public/icon.png");
  await expect(shown(next, /not a backup of this app/)).toBeVisible();
  await choose(path);
  await field(next, "Your 24 words").fill(`${"abandon ".repeat(23)}art`);
  await button(next, "Open the backup").click();
  await expect(shown(next, /These words do not open this backup/)).toBeVisible();
  await field(next, "Your 24 words").fill(words.join(" "));
  await button(next, "Open the backup").click();
  await expect(shown(next, /1 entry · 1 photo/)).toBeVisible();
  await expectAccessible(next);
  await button(next, "Restore").click();
  await expect(shown(next, "Backup restored")).toBeVisible();

  await next.goto(`/tracker/${id}`);
  await entry(next, "worth keeping").click();
  await expect.poll(async () => (await photoOn(next)).equals(photo)).toBe(true);
});
