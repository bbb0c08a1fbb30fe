import { chromium, type Page, test } from "@playwright/test";
import { launchOptions, PHONE } from "./chromium";

/** Starts another browser, whose camera looks at the QR code that `shower` has on its screen. */
export async function deviceFacing(shower: Page, baseURL?: string, args: string[] = []) {
  const path = test.info().outputPath("camera.mjpeg");
  await shower.getByRole("img", { name: "QR code" }).screenshot({ path, type: "jpeg" });
  const browser = await chromium.launch({
    ...launchOptions,
    args: [
      ...args,
      "--use-fake-device-for-media-stream",
      "--use-fake-ui-for-media-stream",
      `--use-file-for-fake-video-capture=${path}`,
    ],
  });
  shower.once("close", () => browser.close());
  const profile = await browser.newContext({ ...PHONE, baseURL, permissions: ["camera"] });
  return profile.newPage();
}
