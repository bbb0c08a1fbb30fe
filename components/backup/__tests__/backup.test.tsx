import { getDocumentAsync } from "expo-document-picker";
import { Directory, File, Paths } from "expo-file-system";
import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { keychain } from "expo-secure-store";
import { shareAsync } from "expo-sharing";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { jot, newPhoto, photosOn } from "@/__tests__/helpers/syncScenes";
import { templateTracker } from "@/__tests__/helpers/testContext";
import { setRecoveryKey } from "@/services/account/recovery";
import { readRecoveryKey } from "@/services/account/recoveryKey";
import { lastBackupSetting } from "@/services/backup/protection";
import { newKey } from "@/services/crypto/cipher";
import { wordsOfSeed } from "@/services/crypto/recoveryWords";
import { eraseStorage } from "@/services/device/storage";
import { readWrappedKeys } from "@/services/device/wrappedKeys";
import { useShell } from "@/stores/shell";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));

const phoneWithWords = () =>
  beforeLaunch(async (ctx) => {
    const baby = await templateTracker(ctx, "baby");
    const entry = await jot({ ctx }, baby, "kept", { photos: [await newPhoto({ ctx }, "jpeg")] });
    await setRecoveryKey(ctx, newKey());
    return { entry, seed: (await readRecoveryKey(ctx)).seed };
  });

const typeWords = async (seed) =>
  fireEvent.changeText(await screen.findByLabelText("Your 24 words"), wordsOfSeed(seed).join(" "));

test("a backup counts once the user has saved it, and restores on an empty phone", async () => {
  const { entry, seed } = await phoneWithWords();
  const ctx = await renderApp("/backup");
  await press("button", "Back up now");
  await press("button", "Not yet");
  expect(await ctx.db.read(lastBackupSetting.get)).toBeUndefined();
  await press("button", "Save the file");
  await press("button", "I saved it");
  await screen.findByText("Backup made");
  const bytes = await new File(shareAsync.mock.calls[0][0]).bytes();
  screen.unmount();
  await eraseStorage();

  const fresh = await renderApp("/backup/restore");
  const copy = new File(Paths.cache, "DocumentPicker", "picked.age");
  copy.create({ intermediates: true });
  copy.write(bytes);
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: copy.uri, name: "backup.zip.age" }] });
  await press("button", "Choose a backup file");
  await typeWords(seed);
  await press("button", "Open the backup");
  await press("button", "Restore");
  await screen.findByText("Backup restored");
  expect(await photosOn({ ctx: fresh }, entry)).toEqual(["jpeg"]);
  expect(copy.exists).toBe(false);
});

test("a backup that fills the disk says so and leaves no file", async () => {
  await phoneWithWords();
  await renderApp("/backup");
  const spies = [
    jest.spyOn(Paths, "availableDiskSpace", "get").mockReturnValue(0),
    jest.spyOn(File.prototype, "open").mockReturnValue({
      writeBytes() {
        throw new Error("Unable to write");
      },
      close() {},
    }),
  ];
  await press("button", "Back up now");
  await screen.findByText(/out of space/);
  for (const spy of spies) spy.mockRestore();
  expect(new Directory(Paths.cache, "backups").exists).toBe(false);
  expect(shareAsync).not.toHaveBeenCalled();
});

test("a new phone with the data and no keys asks for the words, and is a new device", async () => {
  const { entry, seed } = await phoneWithWords();
  const { deviceId } = (await renderApp()).identity;
  await waitFor(async () => expect(await readWrappedKeys()).not.toBeNull());
  screen.unmount();
  keychain.clear();

  await renderApp();
  await typeWords(newKey());
  await press("button", "Open my data");
  await screen.findByText(/belong to another recovery key/);
  await typeWords(seed);
  await press("button", "Open my data");
  await screen.findByText("Baby");
  const { ctx } = useShell.getState();
  expect(await photosOn({ ctx }, entry)).toEqual(["jpeg"]);
  expect(ctx.identity.deviceId).not.toBe(deviceId);
});
