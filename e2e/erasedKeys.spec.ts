// Reads the files of a real Chromium profile, as someone who finds the computer could.
import { randomBytes } from "node:crypto";
import { mkdtempSync, readdirSync, readFileSync, rmSync, statSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { chromium, type Page } from "@playwright/test";
import { mnemonicToEntropy } from "@scure/bip39";
import { wordlist } from "@scure/bip39/wordlists/english.js";
import { createAccount } from "./support/accounts";
import { launchOptions, PHONE } from "./support/chromium";
import { expect, test } from "./support/fixtures";
import { button, field, shown } from "./support/locators";
import { createTracker } from "./support/steps";

let profile: string;
test.beforeEach(() => {
  profile = mkdtempSync(join(tmpdir(), "profile-"));
});
test.afterEach(() => rmSync(profile, { recursive: true, force: true, maxRetries: 5 }));

/** Starts the browser, does the work, and quits. */
async function inBrowser<T>(baseURL: string, work: (page: Page) => Promise<T>) {
  const browser = await chromium.launchPersistentContext(profile, {
    ...launchOptions,
    ...PHONE,
    baseURL,
  });
  try {
    return await work(await browser.newPage());
  } finally {
    await browser.close();
  }
}

const filesHolding = (secret: Buffer | string) =>
  readdirSync(profile, { recursive: true, encoding: "utf8" }).filter((name) => {
    const path = join(profile, name);
    return (
      statSync(path, { throwIfNoEntry: false })?.isFile() && readFileSync(path).includes(secret)
    );
  });

async function deleteAll(page: Page) {
  await page.goto("/settings");
  await button(page, "Delete all local data").click();
  await field(page, "Type DELETE to confirm").fill("DELETE");
  await button(page, "Delete everything").click();
  await expect(shown(page, "Create your first tracker").first()).toBeVisible();
}

test("no file of the profile holds the seed after Delete all local data", async ({ baseURL }) => {
  const words = await inBrowser(baseURL, createAccount);
  const seed = Buffer.from(mnemonicToEntropy(words.join(" "), wordlist));
  const forms = [seed, seed.toString("base64"), seed.toString("hex"), words.join(" ")];
  expect(forms.flatMap(filesHolding)).toEqual([expect.stringContaining("File System")]);

  await inBrowser(baseURL, deleteAll);
  expect(forms.flatMap(filesHolding)).toEqual([]);
});

test("keys that version 0.1.0 kept in IndexedDB move out, and can be erased", async ({
  baseURL,
}) => {
  const [wrappingKey, photoKey] = [randomBytes(32), randomBytes(32).toString("hex")];
  await inBrowser(baseURL, async (page) => {
    await createTracker(page, "Car");
    await page.goto("/manifest.json");
    await page.evaluate(
      async ([bytes, value]) => {
        const raw = Uint8Array.from(bytes);
        const key = await crypto.subtle.importKey("raw", raw, "AES-GCM", false, [
          "encrypt",
          "decrypt",
        ]);
        const iv = crypto.getRandomValues(new Uint8Array(12));
        const plain = new TextEncoder().encode(value);
        const ciphertext = await crypto.subtle.encrypt({ name: "AES-GCM", iv }, key, plain);
        const request = indexedDB.open("tracker-secrets");
        request.onupgradeneeded = () =>
          request.result.createObjectStore("secrets").put({ key, iv, ciphertext }, "photos.key");
        await new Promise((stored) => request.addEventListener("success", stored));
      },
      [[...wrappingKey], photoKey] as const,
    );
  });
  expect(filesHolding(wrappingKey)).toEqual([expect.stringContaining("IndexedDB")]);

  await inBrowser(baseURL, async (page) => {
    await page.goto("/");
    await expect(shown(page, "Car")).toBeVisible();
  });
  expect(filesHolding(photoKey)).toEqual([expect.stringContaining("File System")]);

  await inBrowser(baseURL, deleteAll);
  expect([wrappingKey, photoKey].flatMap(filesHolding)).toEqual([]);
});
