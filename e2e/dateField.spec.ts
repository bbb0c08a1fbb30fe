import { expect, test } from "./support/fixtures";
import { createTracker } from "./support/steps";

test("a time can be typed digit by digit, and a half-typed one changes nothing", async ({
  newDevice,
}) => {
  const page = await newDevice({ isMobile: false, hasTouch: false });
  await createTracker(page, "Car");
  await page.getByRole("button", { name: "Add entry" }).click();
  await page.getByRole("radio", { name: "Reading" }).click();
  const time = page.getByLabel("Time", { exact: true });
  await time.fill("2020-01-01T01:01");
  await time.blur();

  await time.pressSequentially("030320240303");
  await expect(time).toHaveValue("2024-03-03T03:03");
  await time.press("Backspace");
  await time.blur();
  await expect(time).toHaveValue("2024-03-03T03:03");
});
