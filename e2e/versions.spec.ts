import { entry, photoOn } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { ownBaby, share } from "./support/sharing";
import { expectAccessible } from "./support/steps";

test("the owner restores what an editor overwrote and then deleted", async ({
  page: owner,
  newDevice,
}) => {
  const id = await ownBaby(owner, "public/icon.png");
  const ben = await newDevice();
  await share(owner, id, "Editor", ben);
  await entry(ben, "first diaper").click();
  await field(ben, "Note").fill("spoilt");
  await button(ben, "Save").click();
  await owner.goto(`/tracker/${id}`);
  await expect(entry(owner, "spoilt")).toBeVisible();
  await entry(ben, "spoilt").click();
  await button(ben, "Delete").click();
  await ben.getByRole("dialog").getByRole("button", { name: "Delete" }).click();

  await owner.goto("/trash");
  await expect(shown(owner, "Deleted by Ben")).toBeVisible();
  await button(owner, /^Restore Baby/).click();
  await expect(shown(owner, "Entry restored")).toBeVisible();
  await owner.goto(`/tracker/${id}`);
  await entry(owner, "spoilt").click();
  await button(owner, /earlier version/).click();
  await expect(shown(owner, /^Current version/)).toBeVisible();
  await expect(owner.getByRole("group", { name: "Ben" })).toBeVisible();
  await expectAccessible(owner);
  await button(owner, /^Restore the version/)
    .last()
    .click();

  await entry(ben, "first diaper").click();
  await expect(async () => expect((await photoOn(ben)).length).toBeGreaterThan(1000)).toPass();
});
