import { expect, type Page } from "@playwright/test";

function readStorage(page: Page) {
  return page.evaluate(async () => {
    const asText = (bytes: BufferSource) => new TextDecoder("latin1").decode(bytes);
    const answer = <T>(request: IDBRequest<T>) =>
      new Promise<T>((done) => request.addEventListener("success", () => done(request.result)));

    async function storeNamed(name: string) {
      const known = await indexedDB.databases();
      if (known.every((one) => one.name !== `tracker-${name}`)) return null;
      return (await answer(indexedDB.open(`tracker-${name}`))).transaction(name).objectStore(name);
    }

    const sqliteFiles: string[] = [];
    let keyFile = "";
    let keyBytes = new Uint8Array();
    const folder = await (await navigator.storage.getDirectory()).getDirectoryHandle("expo-sqlite");
    for await (const handle of folder.values()) {
      const bytes = new Uint8Array(await (await handle.getFile()).arrayBuffer());
      const file = asText(bytes);
      if (file.slice(0, 512).includes("keys.sqlite\0")) keyBytes = bytes;
      if (file.slice(0, 512).includes("keys.sqlite")) keyFile += file;
      else sqliteFiles.push(file);
    }
    const fileStore = await storeNamed("files");
    const files = fileStore ? (await answer(fileStore.getAll())).map(asText) : [];
    const keys = [...new Set(keyFile.match(/photos\.key|seed\.|trackerKey\.|deviceKey|token/g))];
    // Each file starts with a header of expo-sqlite's own, which holds its name.
    const isLogEmpty = sqliteFiles.every(
      (file) => !file.includes(".db-wal\0") || file.length === 4096,
    );
    return {
      database: sqliteFiles.join(""),
      isLogEmpty,
      files,
      keys,
      keyFile: btoa(Array.from(keyBytes, (byte) => String.fromCharCode(byte)).join("")),
    };
  });
}

/** What the page's origin holds: SQLite's files and the photo files as text, and the kinds of key. */
export async function storedInBrowser(page: Page) {
  let stored: Awaited<ReturnType<typeof readStorage>>;
  // A read fails if the app writes to the file meanwhile.
  await expect(async () => {
    stored = await readStorage(page);
  }).toPass({ timeout: 20_000 });
  return stored;
}
