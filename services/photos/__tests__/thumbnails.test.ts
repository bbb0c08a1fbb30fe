import { log, templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { deleteEntry, eraseEntry } from "@/services/logging/trash";
import { writePhoto } from "@/services/photos/photoFiles";
import { thumbnailSize } from "@/services/photos/size";
import { sweepPhotos } from "@/services/photos/sweep";
import { thumbnailNameOf } from "@/services/photos/thumbnailNames";
import { keepThumbnails, readThumbnail, SEARCH_DELAY_MS } from "@/services/photos/thumbnails";

const PHOTO = new TextEncoder().encode("a rash, in full");
const SMALL = new TextEncoder().encode("a small rash");
const toJpeg = async () => ({ bytes: SMALL, width: 4, height: 3 });
const cannotShrink = () => Promise.reject(new Error("not a picture"));

async function logPhoto(ctx) {
  const car = await templateTracker(ctx, "car");
  const localPath = await writePhoto(ctx, PHOTO);
  const photos = [{ id: ctx.newId(), localPath, width: 4, height: 3 }];
  const entry = await log(ctx, car, { type: "reading", odometer: 1 }, undefined, { photos });
  async function erase() {
    await deleteEntry(ctx, car.id, entry.id);
    await eraseEntry(ctx, car.id, entry.id);
    await sweepPhotos(ctx);
  }
  await sweepPhotos(ctx);
  return { localPath, erase };
}

test("a thumbnail is made once, is sealed, and lasts as long as its photo", async () => {
  const ctx = await testContext();
  const { localPath, erase } = await logPhoto(ctx);
  await readThumbnail(ctx, localPath, toJpeg);
  await sweepPhotos(ctx);
  expect(await readThumbnail(ctx, localPath, cannotShrink)).toEqual(SMALL);
  const sealed = await ctx.files.read(thumbnailNameOf(localPath));
  expect(Buffer.from(sealed).includes("rash")).toBe(false);
  await erase();
  expect(await ctx.files.list()).toEqual([]);
});

test("a photo that is erased while it is shrunk leaves no thumbnail", async () => {
  const ctx = await testContext();
  const { localPath, erase } = await logPhoto(ctx);
  await readThumbnail(ctx, localPath, () => erase().then(toJpeg));
  expect(await ctx.files.list()).toEqual([]);
});

test("a damaged thumbnail is made again, and without one the photo itself shows", async () => {
  const ctx = await testContext();
  const { localPath } = await logPhoto(ctx);
  await ctx.files.write(thumbnailNameOf(localPath), await ctx.files.read(localPath));
  expect(await readThumbnail(ctx, localPath, cannotShrink)).toEqual(PHOTO);
  expect(await readThumbnail(ctx, localPath, toJpeg)).toEqual(SMALL);
});

test("photos that were there before, and those that arrive, get thumbnails unasked", async () => {
  const ctx = await testContext();
  const before = await logPhoto(ctx);
  jest.useFakeTimers({ advanceTimers: true });
  const stop = keepThumbnails(ctx, toJpeg);
  await jest.advanceTimersByTimeAsync(2 * SEARCH_DELAY_MS);
  expect(await readThumbnail(ctx, before.localPath, cannotShrink)).toEqual(SMALL);
  const arrived = await logPhoto(ctx);
  await jest.advanceTimersByTimeAsync(2 * SEARCH_DELAY_MS);
  expect(await readThumbnail(ctx, arrived.localPath, cannotShrink)).toEqual(SMALL);
  stop();
  jest.useRealTimers();
});

test.each([
  [2048, 1536, 304, 228],
  [2048, 256, 684, 86],
  [100, 80, 100, 80],
])("a photo of %i by %i has a thumbnail of %i by %i", (width, height, ...small) => {
  expect(Object.values(thumbnailSize({ width, height }))).toEqual(small);
});
