import { Directory, Paths } from "expo-file-system";
import { pickDocument } from "@/services/device/documents";

// After DocumentPickerModule.swift: iOS's picker makes a copy of its own before the library is asked to.
jest.mock("expo-document-picker", () => {
  const { File, Paths } = jest.requireActual("expo-file-system");
  const { Platform } = jest.requireActual("react-native");
  function copyTo(folder) {
    const copy = new File(Paths.cache, folder, "log.csv");
    copy.create({ intermediates: true });
    copy.write("a,b");
    return copy.uri;
  }
  return {
    async getDocumentAsync({ copyToCacheDirectory }) {
      const picked = Platform.OS === "ios" ? copyTo("Inbox") : "content://the-users-own-file";
      const uri = copyToCacheDirectory ? copyTo("DocumentPicker") : picked;
      return { assets: [{ name: "log.csv", uri }] };
    },
  };
});

test("a picked file is read, and no plain copy of it is left", async () => {
  const { bytes } = await pickDocument(100);
  expect(Buffer.from(bytes).toString()).toBe("a,b");
  const folders = Paths.cache.list().filter((item) => item instanceof Directory);
  expect(folders.flatMap((folder) => folder.list())).toEqual([]);
});
