import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import { expect, test } from "./support/fixtures";
import { button } from "./support/locators";
import { createTracker, expectAccessible, wetButton } from "./support/steps";
import { fromMenu } from "./support/trackers";

test("a first report is made offline, and its libraries and font load only then", async ({
  relaunch,
}) => {
  const page = await relaunch({ serviceWorkers: "allow" });
  const loaded: string[] = [];
  page.on("request", (request) => loaded.push(request.url()));
  const reportFiles = () => loaded.filter((url) => /DejaVu|makeReport/.test(url));
  await createTracker(page, "Baby");
  await wetButton(page).click();
  await expect(button(page, "Undo")).toBeVisible();
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  await page.context().setOffline(true);
  await fromMenu(page, "PDF report");
  await expect(page.getByText("1 entry", { exact: true }).last()).toBeVisible();
  await expectAccessible(page);
  expect(reportFiles()).toEqual([]);

  await page.getByRole("switch", { name: "List every entry" }).click();
  const downloading = page.waitForEvent("download");
  await button(page, "Make PDF").click();
  const download = await downloading;
  expect(download.suggestedFilename()).toMatch(/^Baby .*\.pdf$/);
  const pdf = await PDFDocument.load(readFileSync(await download.path()));
  expect(pdf.getTitle()).toMatch(/^Baby/);
  await expect(page.getByText(/^Made a PDF of/)).toBeVisible();
  expect(reportFiles()).toHaveLength(3);
});
