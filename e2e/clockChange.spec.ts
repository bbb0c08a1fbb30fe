import { expect, test } from "./support/fixtures";
import { button, field } from "./support/locators";
import { createTracker } from "./support/steps";
import { exportFile } from "./support/trackers";

test("an entry in an hour that happens twice saves, and a new note does not move it", async ({
  newDevice,
}) => {
  const page = await newDevice({ timezoneId: "America/Chicago" });
  await createTracker(page, "Baby");
  await button(page, "Bottle").click();
  await field(page, "Amount").fill("3");
  await field(page, "Time").fill("2020-11-01T01:06");
  await button(page, "Save").click();

  await button(page, /^Bottle.*1:06\sAM/).click();
  await field(page, "Note").fill("sleepy");
  await button(page, "Save").click();
  await expect(button(page, /sleepy/)).toBeVisible();
  const [, ...rows] = (await exportFile(page)).text.trim().split("\r\n");
  expect(rows).toEqual([expect.stringMatching(/^2020-11-01T01:06:00-05:00,Bottle,.*,sleepy$/)]);
});
