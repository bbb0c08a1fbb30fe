import { spawn } from "node:child_process";
import { signInWithWords } from "./support/accounts";
import { expect, test } from "./support/fixtures";
import { button, shown } from "./support/locators";

const WORDS = /^(?:[a-z]+ ){23}[a-z]+$/m;

test("the app that `npm run dev` serves is empty until its printed words are used", async ({
  newDevice,
}) => {
  const dev = spawn(process.execPath, ["--import", "tsx", "dev/start.ts"], {
    env: { ...process.env, PORT: "0", LC_ALL: "en_US" },
    stdio: ["ignore", "pipe", "inherit"],
  });
  let printed = "";
  dev.stdout.on("data", (text) => {
    printed += text;
  });
  try {
    await expect.poll(() => printed, { timeout: 60_000 }).toMatch(WORDS);
    const page = await newDevice({ baseURL: printed.match(/http:\/\/localhost:\d+/)[0] });
    await page.goto("/");
    await expect(shown(page, "Create your first tracker").first()).toBeVisible();

    await signInWithWords(page, printed.match(WORDS)[0]);
    await page.goto("/");
    await expect(button(page, /^Baby/).first()).toBeVisible();
  } finally {
    dev.kill();
  }
});
