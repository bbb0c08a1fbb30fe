import { expect, test } from "./support/fixtures";

test("the offline copy answers for the app's screens, and leaves the relay's routes to it", async ({
  relaunch,
}) => {
  const page = await relaunch({ serviceWorkers: "allow" });
  await page.goto("/");
  await page.waitForFunction(() => navigator.serviceWorker.controller, null, { timeout: 60_000 });
  const isFromWorker = async (path: string) => (await page.goto(path))?.fromServiceWorker();
  for (const path of ["/", "/settings", "/tracker/x?y"])
    expect(await isFromWorker(path)).toBe(true);
  expect((await page.goto("/health"))?.headers()["content-type"]).toContain("json");
});
