// Ways to reach states that a browser's own screens do not lead to. The app has no test hook.
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";
import { expect, type Page } from "@playwright/test";
import Sqlite from "better-sqlite3";
import { storedInBrowser } from "./storage";

/** expo-sqlite keeps each file under a random name, behind a header that starts with its path. */
const HEADER_BYTES = 4096;

/** Gives the database's bytes, one character each, after replacing them if `content` is given. */
const accessFile = (page: Page, content?: string) =>
  page.evaluate(
    async ([position, content]) => {
      const pool = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
      for await (const handle of pool.values()) {
        const file = await handle.getFile();
        if (!(await file.slice(0, position).text()).includes(".db\0")) continue;
        if (!content) return new Uint8Array(await file.slice(position).arrayBuffer()).toBase64();
        const writer = await handle.createWritable({ keepExistingData: true });
        await writer.write({ type: "write", position, data: Uint8Array.fromBase64(content) });
        await writer.close();
      }
    },
    [HEADER_BYTES, content] as const,
  );

/** Closes the app and changes its database's file. Ends on a blank page. */
export async function rewriteDatabase(page: Page, change: (file: Buffer) => Uint8Array) {
  await page.goto("/manifest.json");
  // The app's worker lets go of its files a moment after the page has gone.
  await expect(async () => {
    const changed = change(Buffer.from(await accessFile(page), "base64"));
    await accessFile(page, Buffer.from(changed).toString("base64"));
  }).toPass();
}

/** A launch moves what is in SQLite's log into the database's own file. */
export async function emptyLog(page: Page) {
  await page.reload();
  await expect.poll(async () => (await storedInBrowser(page)).isLogEmpty).toBe(true);
}

/** Stores what a phone does when its lock is turned on. Ends on a blank page. */
export async function turnLockOn(page: Page) {
  await emptyLog(page);
  await rewriteDatabase(page, (file) => {
    const folder = mkdtempSync(join(tmpdir(), "database-"));
    const path = join(folder, "copy.db");
    writeFileSync(path, file);
    new Sqlite(path).exec("insert into settings values ('appLock', 'true')").close();
    const changed = readFileSync(path);
    rmSync(folder, { recursive: true });
    return changed;
  });
}

/** From the next load on, the disk fails each read that holds `text`. Returns how to mend it. */
export async function failReadsOf(page: Page, text: string) {
  await emptyLog(page);
  const fault = `{
    self.isFaulty = true;
    const { read } = FileSystemSyncAccessHandle.prototype;
    FileSystemSyncAccessHandle.prototype.read = function (bytes, options) {
      const length = read.call(this, bytes, options);
      if (self.isFaulty && new TextDecoder().decode(bytes.slice()).includes(${JSON.stringify(text)}))
        throw new DOMException("The disk did not answer", "InvalidStateError");
      return length;
    };
  }`;
  await page.context().route(/\/worker-\w+\.js$/, async (route) => {
    const response = await route.fetch();
    await route.fulfill({ response, body: fault + (await response.text()) });
  });
  return () => page.workers()[0].evaluate("self.isFaulty = false");
}
