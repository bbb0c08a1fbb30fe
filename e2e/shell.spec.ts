import { appendFileSync, cpSync } from "node:fs";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { startRelay } from "./support/relay";
import { createTracker, expectAccessible } from "./support/steps";

const wetButton = (page: Page) => page.getByRole("button", { name: /^(Log )?Wet$/ });
const diapers = (page: Page) => page.getByRole("button", { name: /Diaper.*Wet/ });
const keptOffline = (page: Page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });

test("once loaded, the app starts and logs with its server gone", async ({ relaunch }) => {
  const relay = await startRelay();
  const options = { baseURL: relay.url, serviceWorkers: "allow" } as const;
  let page = await relaunch(options);
  const id = await createTracker(page, "Baby");
  await keptOffline(page);
  await relay.stop();

  page = await relaunch({ ...options, offline: true });
  await page.goto(`/tracker/${id}`);
  await wetButton(page).click();
  await expect(diapers(page)).toHaveCount(1);
  await page.reload();
  await expect(diapers(page)).toHaveCount(1);
});

test("a new version is offered, and loads when the user says so", async ({ newDevice }, info) => {
  const web = info.outputPath("web");
  cpSync("dist/web", web, { recursive: true });
  const relay = await startRelay({ WEB_DIR: web });
  const page = await newDevice({ baseURL: relay.url, serviceWorkers: "allow" });
  await page.goto("/");
  await keptOffline(page);

  appendFileSync(`${web}/sw.js`, "\n// changed");
  await page.evaluate(async () => void (await navigator.serviceWorker.ready).update());
  await Promise.all([
    page.waitForEvent("load"),
    page.getByRole("button", { name: "Reload" }).click(),
  ]);
  expect(await page.evaluate(async () => (await navigator.serviceWorker.ready).waiting)).toBeNull();
  await relay.stop();
});

test("a second tab says why it waits, and carries on when the first closes", async ({
  page,
  context,
}) => {
  await createTracker(page, "Car");
  const second = await context.newPage();
  await second.goto("/");
  await expect(second.getByRole("heading", { name: "Already open in another tab" })).toBeVisible();
  await expectAccessible(second);
  await page.close();
  await expect(second.getByText("Car", { exact: true })).toBeVisible();
});

test("a plain-HTTP address says that it needs HTTPS", async ({ page, relay }) => {
  await page.route("http://tracker.test/**", async (route) => {
    const { pathname } = new URL(route.request().url());
    await route.fulfill({ response: await route.fetch({ url: relay.url + pathname }) });
  });
  await page.goto("http://tracker.test/");
  await expect(page.getByRole("heading", { name: "This address is not secure" })).toBeVisible();
});

test("an unknown address leads home", async ({ page }) => {
  await page.goto("/nowhere");
  await page.getByRole("button", { name: "Go to Home" }).click();
  await expect(page.getByText("Create your first tracker").first()).toBeVisible();
});

test("a damaged database is named and left as it is", async ({ page }) => {
  await createTracker(page, "Car");
  // SQLite's files each start after a 4096-byte header of expo-sqlite's own.
  const flipBits = async () => {
    await page.goto("/manifest.json");
    await expect(() =>
      page.evaluate(async () => {
        const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle(
          "expo-sqlite",
        );
        for await (const handle of folder.values()) {
          const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
          if (!new TextDecoder().decode(bytes.subarray(0, 99)).includes(".db\0")) continue;
          const file = await handle.createWritable();
          await file.write(bytes.map((byte, at) => (at < 4096 ? byte : ~byte)));
          await file.close();
        }
      }),
    ).toPass();
    await page.goto("/");
  };
  await flipBits();
  await expect(page.getByRole("heading", { name: "The database cannot be read" })).toBeVisible();
  await flipBits();
  await expect(page.getByText("Car", { exact: true })).toBeVisible();
});
