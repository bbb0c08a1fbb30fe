import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";
import { createTracker, expectAccessible } from "./support/steps";
import { exportFile, fromMenu } from "./support/trackers";

async function pickFile(page: Page, name: string, text: string) {
  const chooser = page.waitForEvent("filechooser");
  await button(page, "Choose a file").click();
  await (await chooser).setFiles({ name, mimeType: "text/csv", buffer: Buffer.from(text) });
}

const fills = (count: number) =>
  `Date,Type,Odometer,Volume\n${Array.from({ length: count }, (_, n) => `2024-01-13,Fuel,${n},9\n`).join("")}`;

async function startLongImport(page: Page) {
  await pickFile(page, "fills.csv", fills(100_000));
  await button(page, "Preview").click();
  await button(page, "Import 100,000 rows").click();
  await expect(page.getByText(/^[1-9][\d,]* of 100,000 rows$/)).toBeVisible();
}

test("check 10: three exported entries import into a new tracker with the same values", async ({
  page,
}) => {
  await createTracker(page, "Car");
  for (const [odometer, volume, note] of [
    ["10000", "40", "=1+1"],
    ["10500", "35.25", 'Said "full", twice'],
    ["10800", "20", "Café"],
  ] as const) {
    await button(page, "Fuel").click();
    await page.getByRole("textbox", { name: /^Odometer/ }).fill(odometer);
    await page.getByRole("textbox", { name: /^Volume/ }).fill(volume);
    await page.getByRole("textbox", { name: "Note" }).fill(note);
    await button(page, "Save").click();
    await expect(button(page, "Add entry")).toBeVisible();
  }
  const original = await exportFile(page);
  expect(original.text).toMatch(/^\uFEFFoccurredAt,Type,Odometer,Volume,.*,note\r\n/);
  expect(original.text).toMatch(/,Fuel,10000,40,.*,'=1\+1\r\n.*,Fuel,10500,35.25,/);
  await expectAccessible(page);

  await page.goto("/import");
  await pickFile(page, original.name, original.text);
  await expect(button(page, /^Import into/)).toContainText("New Car tracker");
  await button(page, /^Volume/).click();
  const uses = page.getByRole("radiogroup", { name: "Use Volume as" });
  await uses.getByRole("radio", { name: "Not imported" }).click();
  await uses.getByRole("radio", { name: "Volume" }).click();
  await expectAccessible(page);
  await button(page, "Preview").click();
  await expect(page.getByText('Said "full", twice')).toBeVisible();
  await expectAccessible(page);
  await button(page, "Import 3 rows").click();
  await expect(page.getByText("Imported 3, skipped 0")).toBeVisible();
  await expectAccessible(page);

  await button(page, "Open the tracker").click();
  expect(await exportFile(page)).toEqual(original);

  await page.goto("/import");
  await button(page, "Undo the import").click();
  await page.getByRole("dialog").getByRole("button", { name: "Undo the import" }).click();
  await expect(page.getByText("The import was undone").last()).toBeVisible();
  await expect(button(page, "Undo the import")).toBeHidden();
});

test("closing the browser during an import leaves nothing of it", async ({ relaunch }) => {
  let page = await relaunch();
  const id = await createTracker(page, "Car");
  await fromMenu(page, "Import CSV");
  await startLongImport(page);

  page = await relaunch();
  await page.goto(`/tracker/${id}`);
  await expect(page.getByText("No entries yet")).toBeVisible();
  expect((await exportFile(page)).text.trim().split("\n")).toHaveLength(1);
});

test("logging goes on during an import, and cancelling it keeps only what was logged", async ({
  page,
}) => {
  await createTracker(page, "Car");
  await fromMenu(page, "Import CSV");
  await startLongImport(page);
  await button(page, "Back").click();
  await button(page, "Add entry").click();
  await page.getByRole("radio", { name: "Reading" }).click();
  await page.getByRole("textbox", { name: /^Odometer/ }).fill("200000");
  await button(page, "Save").click();

  await fromMenu(page, "Import CSV");
  await button(page, "Cancel the import").click();
  await expect(page.getByText("Import cancelled. Nothing was added.").last()).toBeVisible();
  await button(page, "Back").click();
  const [, ...rows] = (await exportFile(page)).text.trim().split("\n");
  expect(rows).toEqual([expect.stringContaining(",Reading,200000,")]);
});
