import { appendFileSync, cpSync } from "node:fs";
import type { Page } from "@playwright/test";
import { expect, test } from "./support/fixtures";
import { startRelay } from "./support/relay";
import { createTracker, diaperRows, expectAccessible, wetButton } from "./support/steps";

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
  await expect(diaperRows(page)).toHaveCount(1);
  await page.reload();
  await expect(diaperRows(page)).toHaveCount(1);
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
  await expect(page.getByText("Create your first tracker")).toBeVisible();
});
