import type { Page } from "@playwright/test";
import { launchOptions } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { createTracker, expectAccessible } from "./support/steps";
import { storedInBrowser } from "./support/storage";

// The browser has a camera, and nobody has allowed the page to use it.
test.use({
  launchOptions: {
    ...launchOptions,
    args: ["--use-fake-device-for-media-stream", "--deny-permission-prompts"],
  },
});

const PLACE = "52.5163N13.3777E";

async function startReading(page: Page) {
  await createTracker(page, "Car");
  await page.getByRole("button", { name: "Add entry" }).click();
  await page.getByRole("radio", { name: "Reading" }).click();
  await page.getByRole("textbox", { name: "Odometer" }).fill("1234");
}

/** A JPEG as a phone saves it: lying on its side, with a tag that turns it and one that places it. */
async function cameraJpeg(page: Page, width: number, height: number) {
  const address = await page.evaluate(
    (size) => {
      const canvas = Object.assign(document.createElement("canvas"), size);
      canvas.getContext("2d").fillRect(0, 0, size.width / 2, size.height);
      return canvas.toDataURL("image/jpeg");
    },
    { width, height },
  );
  const jpeg = Buffer.from(address.split(",")[1], "base64");
  const turnRight = "4d4d002a00000008 0001 0112 0003 00000001 00060000 00000000";
  const exif = Buffer.concat([
    Buffer.from("Exif\0\0"),
    Buffer.from(turnRight.replaceAll(" ", ""), "hex"),
    Buffer.from(PLACE),
  ]);
  const segment = Buffer.from([0xff, 0xe1, 0, exif.length + 2]);
  const buffer = Buffer.concat([jpeg.subarray(0, 2), segment, exif, jpeg.subarray(2)]);
  return { name: "photo.jpg", mimeType: "image/jpeg", buffer };
}

async function pick(page: Page, files) {
  await page.getByRole("button", { name: "Add photo" }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Photo library" }).click();
  await (await chooser).setFiles(files);
}

test("check 11: a denied camera is explained, and the entry saves without a photo", async ({
  page,
}) => {
  await startReading(page);
  await page.getByRole("button", { name: "Add photo" }).click();
  await page.getByRole("button", { name: "Camera" }).click();
  await expect(page.getByRole("alert")).toContainText("Camera access is off");
  await expect(page.getByRole("alert")).toContainText("site’s settings");
  await expectAccessible(page);

  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(page.getByRole("button", { name: /Reading.*1,234/ })).toBeVisible();
});

test("a photo is kept upright, at 2048, encrypted and without its location", async ({ page }) => {
  await startReading(page);
  await pick(page, await cameraJpeg(page, 4000, 3000));
  await expect(page.getByRole("button", { name: "Photo 1 of 1", exact: true })).toBeVisible();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  const entry = page.getByRole("button", { name: /Reading.*1,234/ });
  await expect(entry).toBeVisible();

  await page.reload();
  await entry.click();
  await page.getByRole("button", { name: "Photo 1 of 1", exact: true }).click();
  const image = page.getByRole("dialog").getByRole("img", { name: "Photo 1 of 1" }).last();
  await expect(image).toHaveJSProperty("naturalHeight", 2048);
  await expect(image).toHaveJSProperty("naturalWidth", 1536);
  const shown = Buffer.from((await image.getAttribute("src")).split(",")[1], "base64");
  expect([shown.includes("JFIF"), shown.includes(PLACE)]).toEqual([true, false]);
  const { files } = await storedInBrowser(page);
  expect(files.map((bytes) => bytes.includes("JFIF"))).toEqual([false, false]);
  await expectAccessible(page);

  await page.getByRole("button", { name: "Remove photo" }).click();
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await page.getByRole("button", { name: "Remove photo" }).click();
  await page.getByRole("button", { name: "Remove", exact: true }).click();
  await page.getByRole("button", { name: "Save", exact: true }).click();
  await expect(entry).toBeVisible();
  // The entry's earlier version keeps the file for 30 days.
  expect((await storedInBrowser(page)).files).toHaveLength(2);
  await page.clock.setFixedTime(Date.now() + 31 * 24 * 3600 * 1000);
  await page.reload();
  await expect.poll(async () => (await storedInBrowser(page)).files).toEqual([]);
});

test("a photo zooms by fingers, buttons and keys, and turns to the next when it is whole", async ({
  page,
}) => {
  await startReading(page);
  await pick(page, Array(2).fill(await cameraJpeg(page, 800, 600)));
  await page.getByRole("button", { name: "Photo 1 of 2", exact: true }).click();
  // For a moment the thumbnail lies under the full photo.
  const image = page
    .getByRole("dialog")
    .getByRole("img", { name: /^Photo/ })
    .last();
  const expectBox = (edge: "x" | "width") =>
    expect.poll(async () => Math.round((await image.boundingBox())[edge]));
  const touch = await page.context().newCDPSession(page);
  /** Each finger slides from its first x to its second. */
  async function slide(...fingers: number[][]) {
    for (let step = 0; step <= 10; step++) {
      await touch.send("Input.dispatchTouchEvent", {
        type: step ? "touchMove" : "touchStart",
        touchPoints: fingers.map(([from, to]) => ({ x: from + ((to - from) * step) / 10, y: 380 })),
      });
    }
    await touch.send("Input.dispatchTouchEvent", { type: "touchEnd", touchPoints: [] });
  }

  // Until the code for zooming has loaded, a plain picture shows.
  await expect(image).toHaveJSProperty("draggable", false);
  await expect(image).toHaveJSProperty("naturalHeight", 800);
  await page.getByRole("button", { name: "Zoom in" }).press("Enter");
  await expectBox("width").toBe(576);
  await page.keyboard.press("ArrowRight");
  await expectBox("x").toBe(-108 - 60);
  await slide([20, 340]);
  await expectBox("x").toBe(0);
  await page.getByRole("button", { name: "Zoom out" }).click();
  await expectBox("width").toBe(360);

  await slide([300, 60]);
  await expect(image).toHaveAccessibleName("Photo 2 of 2");
  await page.keyboard.press("ArrowLeft");
  await expect(image).toHaveAccessibleName("Photo 1 of 2");
  await slide([150, 30], [210, 330]);
  await expectBox("width").toBeGreaterThan(700);
  await page.keyboard.press("Escape");
  await expect(page.getByRole("button", { name: "Photo 1 of 2", exact: true })).toBeFocused();
});

test("a file that is no picture, and an eleventh photo, are refused by name", async ({ page }) => {
  await startReading(page);
  const photo = await cameraJpeg(page, 40, 30);
  await pick(page, [{ ...photo, buffer: Buffer.from("not a picture") }, photo]);
  await expect(page.getByRole("alert")).toContainText("could not be read as a picture");
  await pick(page, Array(10).fill(photo));
  await expect(page.getByRole("alert")).toContainText("up to 10 photos");
  await expect(page.getByRole("button", { name: /^Photo \d+ of 10$/ })).toHaveCount(10);
  await expect(page.getByRole("button", { name: "Add photo" })).toBeHidden();
});
