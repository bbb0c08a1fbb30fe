import { expect, test } from "./support/fixtures";
import { createTracker, expectAccessible } from "./support/steps";
import { storedInBrowser } from "./support/storage";

test("the language starts from the device's, and a chosen one lasts", async ({ newDevice }) => {
  const page = await newDevice({ locale: "es-MX" });
  await page.goto("/settings");
  await page.getByRole("button", { name: /Idioma/ }).click();
  await page.getByRole("radio", { name: "Deutsch" }).click();
  await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
  await expect
    .poll(async () => (await storedInBrowser(page)).database.includes('"language":"de"'))
    .toBe(true);

  await page.reload();
  await expect(page.getByRole("heading", { name: "Einstellungen" })).toBeVisible();
  await expect(page.locator("html")).toHaveAttribute("lang", "de");
});

test("the theme can differ from the system's, and a browser says that it has no lock", async ({
  page,
}) => {
  await page.goto("/settings");
  await expect(page.getByText("A browser has no app lock")).toBeVisible();
  await page.getByRole("button", { name: /Privacy/ }).click();
  await page.getByRole("button", { name: /Theme/ }).click();
  await expectAccessible(page);
  await page.getByRole("radio", { name: "Dark" }).click();
  await expect(page.getByRole("main").last()).toHaveCSS(
    "background-color",
    /^rgb\(\d\d, \d\d, \d\d\)$/,
  );
  await expectAccessible(page);
});

test("Delete all local data needs DELETE, leaves nothing and calls nobody", async ({ page }) => {
  await createTracker(page, "Baby");
  await page.getByRole("button", { name: "Add entry" }).click();
  await page.getByRole("button", { name: "Add photo" }).click();
  const chooser = page.waitForEvent("filechooser");
  await page.getByRole("button", { name: "Photo library" }).click();
  await (await chooser).setFiles("public/icon.png");
  await expect(page.getByRole("button", { name: "Photo 1 of 1", exact: true })).toBeVisible();
  const before = await storedInBrowser(page);
  expect([before.database.includes("Breastfeed"), before.files.length, before.keys.length]).toEqual(
    [true, 2, 1],
  );

  await page.goto("/settings");
  await page.getByRole("button", { name: "Delete all local data" }).click();
  const confirm = page.getByRole("button", { name: "Delete everything" });
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELET");
  await expect(confirm).toBeDisabled();
  await expectAccessible(page);
  await page.getByRole("textbox", { name: "Type DELETE to confirm" }).fill("DELETE");
  const writes = [];
  page.on("request", (request) => request.method() !== "GET" && writes.push(request.url()));
  await confirm.click();

  await expect(page.getByText("Create your first tracker").first()).toBeVisible();
  const after = await storedInBrowser(page);
  expect([after.database.includes("Breastfeed"), after.files, after.keys, writes]).toEqual([
    false,
    [],
    [],
    [],
  ]);
});
