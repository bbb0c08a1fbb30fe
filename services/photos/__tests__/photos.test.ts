import { templateTracker, testContext, valuesOf } from "@/__tests__/helpers/testContext";
import { LIMITS } from "@/constants/limits";
import { defineSetting } from "@/db/settings";
import { memoryStore } from "@/scripts/nodeContext";
import { runHousekeeping } from "@/services/housekeeping";
import { saveEntry } from "@/services/logging/entries";
import { deleteEntry, eraseEntry, eraseExpiredTrash } from "@/services/logging/trash";
import { storePictures } from "@/services/photos/intake";
import { readPhoto, writePhoto } from "@/services/photos/photoFiles";
import { keptSize } from "@/services/photos/size";
import { holdFiles, SWEEP_DELAY_MS, sweepPhotos } from "@/services/photos/sweep";
import { DAY } from "@/utils/time";

const picture = (text) => new TextEncoder().encode(text.repeat(100));
const draftOf = (ctx, localPath) => ({ id: ctx.newId(), localPath, width: 4, height: 3 });
const relaunched = (ctx) => ({ ...ctx, files: memoryStore(ctx.files.items) });

describe("photo files", () => {
  test("hold ciphertext, and read back as they were", async () => {
    const ctx = await testContext();
    const name = await writePhoto(ctx, picture("a rash"));
    expect(Buffer.from(await ctx.files.read(name)).includes("a rash")).toBe(false);
    expect(await readPhoto(ctx, name)).toEqual(picture("a rash"));
  });

  test("share one key when the first two are written at once", async () => {
    const ctx = await testContext();
    const names = await Promise.all([writePhoto(ctx, picture("a")), writePhoto(ctx, picture("b"))]);
    expect(await Promise.all(names.map((name) => readPhoto(ctx, name)))).toEqual([
      picture("a"),
      picture("b"),
    ]);
  });

  test("do not open when missing, cut short or swapped", async () => {
    const ctx = await testContext();
    const [a, b] = [await writePhoto(ctx, picture("a")), await writePhoto(ctx, picture("b"))];
    const sealed = await ctx.files.read(a);
    await ctx.files.write(b, sealed);
    await ctx.files.write(a, sealed.subarray(0, -1));
    for (const name of [a, b, "missing"]) expect(await readPhoto(ctx, name)).toBeNull();
  });

  test("keep their key when the secure store fails to answer", async () => {
    const ctx = await testContext();
    const name = await writePhoto(ctx, picture("a"));
    jest.spyOn(ctx.secrets, "get").mockRejectedValueOnce(new Error("locked"));
    await expect(writePhoto(ctx, picture("b"))).rejects.toThrow("locked");
    expect(await readPhoto(ctx, name)).toEqual(picture("a"));
  });
});

describe("the sweep", () => {
  test("keeps the files of entries, deleted entries and drafts, and no others", async () => {
    const ctx = await testContext();
    const car = await templateTracker(ctx, "car");
    const [saved, trashed, erased, drafted] = await Promise.all(
      [..."abcde"].map((text) => writePhoto(ctx, picture(text))),
    );
    const logWith = async (file) => {
      const id = ctx.newId();
      const values = valuesOf(car, { type: "reading", odometer: 1 });
      await saveEntry(ctx, car.id, { id, values, photos: [draftOf(ctx, file)] });
      return id;
    };
    await logWith(saved);
    await deleteEntry(ctx, car.id, await logWith(trashed));
    const gone = await logWith(erased);
    await deleteEntry(ctx, car.id, gone);
    await eraseEntry(ctx, car.id, gone);
    const draft = { photos: [draftOf(ctx, drafted)] };
    await ctx.db.write((tx) => defineSetting("draft").set(tx, draft));

    await sweepPhotos(relaunched(ctx));
    expect((await ctx.files.list()).sort()).toEqual([saved, trashed, drafted].sort());
  });

  test("leaves a new file that has no row or editor yet", async () => {
    const ctx = await testContext();
    const name = await writePhoto(ctx, picture("a"));
    await sweepPhotos(ctx);
    expect(await ctx.files.list()).toEqual([name]);
  });
});

describe("while the app runs", () => {
  beforeEach(() => jest.useFakeTimers());
  afterEach(() => jest.useRealTimers());

  async function withSavedPhoto() {
    const ctx = await testContext();
    await runHousekeeping(ctx);
    const car = await templateTracker(ctx, "car");
    const name = await writePhoto(ctx, picture("a"));
    const draft = { id: ctx.newId(), values: valuesOf(car, { type: "reading", odometer: 1 }) };
    await saveEntry(ctx, car.id, { ...draft, photos: [draftOf(ctx, name)] });
    expect(await filesSoon(ctx)).toEqual([name]);
    async function removePhoto() {
      await saveEntry(ctx, car.id, { ...draft, photos: [] });
      // The earlier version keeps it for 30 days.
      expect(await filesSoon(ctx)).toContain(name);
      ctx.clock.advance(31 * DAY);
      await eraseExpiredTrash(ctx);
    }
    return { ctx, name, removePhoto };
  }

  async function filesSoon(ctx) {
    await jest.advanceTimersByTimeAsync(SWEEP_DELAY_MS);
    return ctx.files.list();
  }

  test("a removed photo's file goes with the entry's earlier version", async () => {
    const { ctx, removePhoto } = await withSavedPhoto();
    await removePhoto();
    expect(await filesSoon(ctx)).toEqual([]);
  });

  test("an editor keeps its files, saved or not, until it closes", async () => {
    const { ctx, name, removePhoto } = await withSavedPhoto();
    const names = [name, await writePhoto(ctx, picture("unsaved"))];
    const close = holdFiles(ctx, names);
    await removePhoto();
    expect(await filesSoon(ctx)).toEqual(names);
    close();
    expect(await filesSoon(ctx)).toEqual([]);
  });
});

describe("taking pictures in", () => {
  async function keep(ctx, uris, room) {
    const discard = jest.fn();
    const toJpeg = async (uri) => {
      if (uri === "text") throw new Error("not an image");
      const bytes = uri === "huge" ? new Uint8Array(LIMITS.photoBytes + 1) : picture(uri);
      return { bytes, width: 4, height: 3 };
    };
    const { photos, trouble } = await storePictures(ctx, uris, room, { toJpeg, discard });
    expect(discard.mock.calls.flat()).toEqual(uris);
    return [photos.length, trouble];
  }

  test.each([
    [["a", "b"], 2, [2, null]],
    [["a", "b", "c"], 2, [2, "tooMany"]],
    [["text", "a", "b"], 2, [2, "notPicture"]],
    [["a", "huge"], 10, [1, "tooLarge"]],
  ])("%j with room for %d gives %j, and leaves no plain copy", async (uris, room, outcome) => {
    expect(await keep(await testContext(), uris, room)).toEqual(outcome);
  });

  test("names a full disk", async () => {
    const ctx = await testContext();
    jest.spyOn(ctx.files, "write").mockRejectedValueOnce(new Error("No space left on device"));
    expect(await keep(ctx, ["a"], 10)).toEqual([0, "storageFull"]);
  });

  test.each([
    [4032, 3024, 2048, 1536],
    [3024, 4032, 1536, 2048],
    [640, 480, 640, 480],
    [20_000, 2, 2048, 1],
  ])("%d by %d is kept at %d by %d", (width, height, keptWidth, keptHeight) => {
    expect(keptSize({ width, height })).toEqual({ width: keptWidth, height: keptHeight });
  });
});
