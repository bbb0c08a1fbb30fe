import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { keychain } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import * as SQLite from "expo-sqlite";
import { beforeLaunch } from "@/__tests__/helpers/renderApp";
import { pickDocument, shareDocument } from "@/services/device/documents";
import { files, sweepCache } from "@/services/device/files";
import { eraseSecrets, secrets } from "@/services/device/secrets";
import { eraseStorage, openStorage } from "@/services/device/storage";
import { writePhoto } from "@/services/photos/photoFiles";
import { HOUR } from "@/utils/time";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

function cached(folder, name, text) {
  const file = new File(Paths.cache, folder, name);
  file.create({ intermediates: true });
  file.write(text);
  return file;
}

test("a fresh install inherits nothing from the keychain", async () => {
  await secrets.set("token", "from before the uninstall");
  await openStorage();
  expect(await secrets.get("token")).toBeNull();
});

test("erasing leaves no database, photo, key or cached file", async () => {
  await beforeLaunch((ctx) => writePhoto(ctx, Uint8Array.of(1)));
  new File(Paths.document, "SQLite/tracker.db-wal").create();
  cached("exports", "Baby.csv", "plain");
  await eraseStorage();
  expect([Paths.document.list(), Paths.cache.list(), [...keychain]]).toEqual([[], [], []]);
});

describe("a full disk is named", () => {
  const full = { fault: "full" };
  beforeEach(() => void jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(2));
  afterEach(() => jest.restoreAllMocks());

  test("when a file is cut short in silence, and none of it is kept", async () => {
    const { write } = File.prototype;
    jest.spyOn(File.prototype, "write").mockImplementation(function (bytes) {
      write.call(this, bytes.subarray(0, 2));
    });
    await expect(files.write("photo", Uint8Array.of(1, 2, 3))).rejects.toMatchObject(full);
    expect(await files.list()).toEqual([]);
  });

  test("when SQLite calls it an I/O error at launch", async () => {
    const connection = await SQLite.openDatabaseAsync("other.db");
    connection.prepareAsync = () => Promise.reject(new Error("Error code 10: disk I/O error"));
    jest.spyOn(SQLite, "openDatabaseAsync").mockResolvedValue(connection);
    await expect(openStorage()).rejects.toMatchObject(full);
  });

  test("before an export runs into it", async () => {
    const document = { name: "Baby.csv", mimeType: "text/csv", uti: "csv", parts: ["a,b"] };
    await expect(shareDocument(document)).rejects.toMatchObject(full);
    expect(shareAsync).not.toHaveBeenCalled();
  });
});

describe("the secure store", () => {
  test("erases hundreds of items that were written at once", async () => {
    const names = Array.from({ length: 300 }, () => `key.${crypto.randomUUID()}`);
    await Promise.all(names.map((name) => secrets.set(name, name)));
    expect(await Promise.all(names.map(secrets.get))).toEqual(names);
    await eraseSecrets();
    expect(keychain.size).toBe(0);
  });

  test("keeps a copy under another Keystore key, and repairs either from the other", async () => {
    await secrets.set("key", "k");
    expect(keychain.get("copy.key").keychainService).toBe("copy");
    for (const lost of ["key", "copy.key", "key"]) {
      keychain.delete(lost);
      expect(await secrets.get("key")).toBe("k");
    }
    await secrets.delete("key");
    expect(await secrets.get("key")).toBeNull();
  });

  test("keeps a device's own items out of backups", async () => {
    await secrets.set("token", "t", { thisDeviceOnly: true });
    expect(keychain.get("token").keychainAccessible).toBe("afterFirstUnlockThisDeviceOnly");
  });
});

describe("plain copies", () => {
  test.each([
    [3, Uint8Array.of(97, 44, 98)],
    [2, null],
  ])(
    "a picked file is read within a limit of %d bytes, and its copy deleted",
    async (limit, bytes) => {
      const copy = cached("DocumentPicker", "1.csv", "a,b");
      getDocumentAsync.mockResolvedValueOnce({ assets: [{ uri: copy.uri, name: "feeds.csv" }] });
      const picked = await pickDocument(limit);
      expect([picked.name, picked.bytes && [...picked.bytes]]).toEqual([
        "feeds.csv",
        bytes && [...bytes],
      ]);
      expect(copy.exists).toBe(false);
    },
  );

  test("an export stays in its folder whatever its name, and is swept after an hour", async () => {
    await shareDocument({
      name: "../50% #1.csv",
      mimeType: "text/csv",
      uti: "csv",
      parts: ["a,", "b"],
    });
    const [file] = new Directory(Paths.cache, "exports").list();
    expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: "text/csv", UTI: "csv" });
    expect(file.textSync()).toBe("a,b");
    const { modificationTime } = file.info();
    await sweepCache(modificationTime + HOUR - 1);
    expect(file.exists).toBe(true);
    await sweepCache(modificationTime + HOUR + 1);
    expect(file.exists).toBe(false);
  });
});
