import { File, Paths } from "expo-file-system";
import {
  getPendingResultAsync,
  launchCameraAsync,
  requestCameraPermissionsAsync,
} from "expo-image-picker";
import { act, screen, waitFor } from "expo-router/testing-library";
import { Linking, Platform } from "react-native";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { log, templateTracker } from "@/__tests__/helpers/testContext";
import { putRows, selectRows } from "@/db/rows";
import { photos } from "@/db/schema/records";
import { readPhoto, writePhoto } from "@/services/photos/photoFiles";

// A 12-megapixel picture, whose "JPEG" says what it was drawn from and at what size.
jest.mock("expo-image-manipulator", () => {
  const { File, Paths } = jest.requireActual("expo-file-system");
  const imageOf = (uri, size) => ({
    ...size,
    release() {},
    async saveAsync({ format }) {
      const file = new File(Paths.cache, "ImageManipulator", "out.jpg");
      file.create({ intermediates: true });
      file.write(`${format} of ${new File(uri).name} at ${size.width}`);
      return { uri: file.uri, ...size };
    },
  });
  const contextOf = (uri, size) => ({
    release() {},
    resize: (to) => contextOf(uri, to),
    renderAsync: async () => imageOf(uri, size),
  });
  return {
    SaveFormat: { JPEG: "jpeg" },
    ImageManipulator: { manipulate: (uri) => contextOf(uri, { width: 4032, height: 3024 }) },
  };
});

function shot() {
  const file = new File(Paths.cache, "ImagePicker", "shot.heic");
  file.create({ intermediates: true });
  return { canceled: false, assets: [{ uri: file.uri }] };
}

const photoRows = (ctx) => ctx.db.read((session) => selectRows(session, photos, ""));

async function openEditor(prepare = (_ctx, logReading) => logReading()) {
  const address = await beforeLaunch(async (ctx) => {
    const car = await templateTracker(ctx, "car");
    await prepare(ctx, (rest) =>
      log(ctx, car, { type: "reading", odometer: 100 }, undefined, { id: "reading", ...rest }),
    );
    return `/tracker/${car.id}/entry?entryId=reading`;
  });
  return renderApp(address);
}

test("a photo is downscaled, stored encrypted and saved with its entry, leaving no plain copy", async () => {
  const ctx = await openEditor();
  launchCameraAsync.mockResolvedValueOnce(shot());
  await press("button", "Add photo");
  await press("button", "Camera");
  await screen.findByRole("button", { name: "Photo 1 of 1" });
  await press("button", "Save");

  await waitFor(async () =>
    expect(await photoRows(ctx)).toMatchObject([{ width: 2048, height: 1536 }]),
  );
  const [{ localPath }] = await photoRows(ctx);
  expect(Buffer.from(await readPhoto(ctx, localPath)).toString()).toBe("jpeg of shot.heic at 2048");
  expect(Buffer.from(await ctx.files.read(localPath)).includes("shot")).toBe(false);
  expect(Paths.cache.list().flatMap((folder) => folder.list())).toEqual([]);
});

test("a denied camera explains itself and offers Settings", async () => {
  await openEditor();
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press("button", "Add photo");
  await press("button", "Camera");
  expect(await screen.findByText("Camera access is off")).toBeOnTheScreen();
  await press("button", "Open Settings");
  expect(Linking.openSettings).toHaveBeenCalled();
  expect(launchCameraAsync).not.toHaveBeenCalled();
});

/** The file that Android's camera app writes to, which is empty until the shutter is pressed. */
function cameraFile(content) {
  const file = new File(Paths.cache, "ImagePicker", `${content || "cancelled"}.jpg`);
  file.create({ intermediates: true });
  file.write(content);
}

const onAndroid = Platform.OS === "android" ? test : test.skip;

onAndroid(
  "a photo that the library kept while the activity was gone is picked up once",
  async () => {
    getPendingResultAsync.mockImplementationOnce(async () => {
      cameraFile("original");
      return shot();
    });
    await openEditor();
    expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
    expect(Paths.cache.list().flatMap((folder) => folder.list())).toEqual([]);
  },
);

onAndroid(
  "after a kill the library knows nothing, and the camera's file is picked up",
  async () => {
    await openEditor(async (_ctx, logReading) => {
      await logReading();
      cameraFile("taken");
      cameraFile("");
    });
    expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
    expect(screen.queryByRole("alert")).toBeNull();
  },
);

test("a photo that is still to be fetched says so, and shows once it is", async () => {
  const setFile = (ctx, localPath) =>
    ctx.db.write(async (tx) => {
      const [row] = await selectRows(tx, photos, "");
      await putRows(tx, photos, [{ ...row, localPath }]);
    });
  let file = "";
  const ctx = await openEditor(async (ctx, logReading) => {
    file = await writePhoto(ctx, Uint8Array.of(1));
    await logReading({ photos: [{ id: "p", localPath: file, width: 4, height: 3 }] });
    await setFile(ctx, null);
  });
  await screen.findByRole("button", { name: /Not downloaded yet/ });
  await act(() => setFile(ctx, file));
  expect(await screen.findByRole("button", { name: "Photo 1 of 1" })).toBeOnTheScreen();
});

test("a photo opens in full, and is removed once the question is answered", async () => {
  await openEditor(async (ctx, logReading) => {
    const localPath = await writePhoto(ctx, Uint8Array.of(1));
    await logReading({ photos: [{ id: "p", localPath, width: 4, height: 3 }] });
  });
  await press("button", "Photo 1 of 1");
  await press("button", "Remove photo");
  await press("button", "Remove");
  await screen.findByRole("button", { name: "Save" });
  expect(screen.queryByRole("button", { name: "Photo 1 of 1" })).toBeNull();
});
