// What the logging screens show only when two people use one tracker.
import { entry } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";
import { ownBaby, share } from "./support/sharing";
import { expectAccessible } from "./support/steps";

test("of two timers started apart, the later is offered as an entry", async ({
  page: owner,
  newDevice,
}) => {
  const id = await ownBaby(owner);
  const guest = await newDevice();
  await share(owner, id, "Editor", guest);
  await guest.context().setOffline(true);
  await owner.goto("/");
  await button(owner, "Sleep").click();
  await expect(shown(owner, "Sleep timer started")).toBeVisible();
  await button(guest, "Start Timer").click();
  await button(guest, "Pump").click();
  await expect(button(guest, "Pause")).toBeVisible();
  await guest.context().setOffline(false);

  await expect(shown(owner, /^Pump, from .* was started on another device/)).toBeVisible();
  await expectAccessible(owner);
  await button(owner, "Save as entry").click();
  await expect(owner.getByRole("heading", { name: "Pump", level: 1 })).toBeVisible();
  await button(owner, "Cancel").click();
  await expect(button(owner, "Save as entry")).toHaveCount(0);
  await expect(button(owner, "Stop")).toBeVisible();
});

test("a viewer watches a timer and reads an entry, and is told why an editor will not open", async ({
  page: owner,
  newDevice,
}) => {
  const id = await ownBaby(owner, "public/icon.png");
  const viewer = await newDevice();
  await share(owner, id, "Viewer", viewer);
  await owner.goto("/");
  await button(owner, "Sleep").click();

  await expect(button(viewer, /^Sleep \d\d:\d\d/)).toBeVisible();
  await expectAccessible(viewer);
  await button(viewer, /^Sleep \d\d:\d\d/).click();
  await expect(viewer.getByRole("timer")).toBeVisible();
  await expect(button(viewer, /^(Stop|Pause|Discard)$/)).toHaveCount(0);
  await expectAccessible(viewer);
  await button(viewer, "Back").click();
  await entry(viewer, "first diaper").click();
  await expect(shown(viewer, "Logged by Ana")).toBeVisible();
  await expectAccessible(viewer);

  await viewer.goto(`/builder?trackerId=${id}`);
  await expect(shown(viewer, /owner/)).toBeVisible();
  await expectAccessible(viewer);
  await viewer.goto(`/tracker/${id}/entry`);
  await expect(button(viewer, "Go to the tracker")).toBeVisible();
  await expectAccessible(viewer);
  await button(viewer, "Go to the tracker").click();
  await expect(entry(viewer, "first diaper")).toBeVisible();
});
