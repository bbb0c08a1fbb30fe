import { writeFileSync } from "node:fs";
import { chromium, type Page } from "@playwright/test";
import {
  enterContact,
  enterInvite,
  entry,
  invite,
  joinAsNewcomer,
  logNote,
  photoOn,
} from "./support/accounts";
import { deviceFacing } from "./support/camera";
import { launchOptions, PHONE } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { withHostedRelay } from "./support/hostedRelay";
import { button, field, shown } from "./support/locators";
import { createTracker } from "./support/steps";

const SIGNUP_CODE = "a long phrase";
const NGINX_DEFAULT_BODY_LIMIT = 1024 * 1024;

/** Noise does not compress, so the photo stays large. */
async function largePhoto(page: Page) {
  const address = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement("canvas"), { width: 1600, height: 1600 });
    const pixels = Uint8ClampedArray.from({ length: 1600 * 1600 * 4 }, (_, at) =>
      at % 4 === 3 || Math.random() < 0.5 ? 255 : 0,
    );
    canvas.getContext("2d").putImageData(new ImageData(pixels, 1600), 0, 0);
    return canvas.toDataURL("image/jpeg");
  });
  const path = test.info().outputPath("noise.jpg");
  writeFileSync(path, Buffer.from(address.split(",")[1], "base64"));
  return path;
}

test.skip(
  !process.env.TEST_DATABASE_URL && !process.env.CI,
  "Needs nginx and PostgreSQL: .ci/postgres.sh npm run test:e2e",
);

test("sharing works through nginx and TLS, on PostgreSQL, with a sign-up code", ({ watch }) =>
  withHostedRelay(SIGNUP_CODE, async ({ url, browserArgs }) => {
    test.slow();
    const browser = await chromium.launch({ ...launchOptions, args: browserArgs });
    try {
      const owner = await browser.newPage({ ...PHONE, baseURL: url });
      watch(owner.context());
      const id = await createTracker(owner, "Baby");
      await logNote(owner, "first diaper", await largePhoto(owner));
      await owner.goto("/account");
      await enterContact(owner);
      await field(owner, "Sign-up code").fill(SIGNUP_CODE);
      await button(owner, "Create account").click();
      await expect(owner.getByRole("listitem")).toHaveCount(24);

      const cancelled = await invite(owner, id, "Editor");
      await button(owner, "Done").click();
      await button(owner, /^Cancel invite/).click();
      await expect(shown(owner, "Invite cancelled")).toBeVisible();
      await invite(owner, id, "Editor");

      const partner = await deviceFacing(owner, url, browserArgs);
      watch(partner.context());
      await enterInvite(partner, `Here is the code: ${cancelled}`);
      await enterContact(partner, "ben@example.org");
      await button(partner, "Create account").click();
      await expect(shown(partner, "Invite no longer valid")).toBeVisible();
      await expect(field(partner, "Invite code")).toHaveValue(cancelled);

      await button(partner, "Scan QR code").click();
      await joinAsNewcomer(partner, "Ben");
      await entry(partner, "first diaper").click();
      expect((await photoOn(partner)).length).toBeGreaterThan(NGINX_DEFAULT_BODY_LIMIT);

      await owner.goto(`/tracker/${id}`);
      await partner.goto(`/tracker/${id}`);
      await logNote(partner, "my turn");
      await expect(entry(owner, "my turn.*Ben")).toBeVisible();

      await owner.goto(`/tracker/${id}/sharing`);
      await button(owner, /^Ben/).click();
      await button(owner, "Revoke").click();
      await expect(shown(owner, /cannot take back/)).toBeVisible();
      await button(owner, "Revoke").click();
      await expect(shown(partner, "Baby is no longer shared with you")).toBeVisible();
    } finally {
      await browser.close();
    }
  }));
