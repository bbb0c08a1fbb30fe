import { defineConfig } from "@playwright/test";
import { launchOptions, PHONE } from "./e2e/support/chromium";

export default defineConfig({
  testDir: "e2e",
  fullyParallel: true,
  workers: process.env.CI ? 2 : "50%",
  forbidOnly: Boolean(process.env.CI),
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: "list",
  use: { ...PHONE, launchOptions, actionTimeout: 20_000, screenshot: "only-on-failure" },
});
