import { spawnSync } from "node:child_process";
import { readFileSync } from "node:fs";
import { PDFDocument } from "@cantoo/pdf-lib";
import {
  loadTracker,
  log,
  METRIC,
  templateTracker,
  testContext,
  valuesOf,
} from "@/__tests__/helpers/testContext";
import { seedTracker } from "@/dev/demo/seed";
import { insertEntries } from "@/services/logging/entries";
import { writePhoto } from "@/services/photos/photoFiles";
import { wordsIn } from "@/services/report/__tests__/words";
import { makeReport } from "@/services/report/makeReport";
import { paperOf } from "@/services/report/paper";
import { checkRequest, REPORT_LIMITS, reportDays } from "@/services/report/scope";
import { TEMPLATE_KEYS } from "@/services/templates/registry";
import { isoToDay } from "@/utils/time";

const fontFile = (name) => readFileSync(require.resolve(`dejavu-fonts-ttf/ttf/${name}.ttf`));
const fonts = {
  regular: fontFile("DejaVuSansCondensed"),
  bold: fontFile("DejaVuSansCondensed-Bold"),
};
/** A JPEG's start and its frame header, which is all that is read of one. */
const JPEG = Uint8Array.from([0xff, 0xd8, 0xff, 0xc0, 0, 17, 8, 0, 30, 0, 40, 3]);
const MARCH = { from: isoToDay("2025-03-01"), to: isoToDay("2025-03-10") };
const NO_EXTRAS = {
  days: MARCH,
  figures: true,
  receipts: false,
  entries: false,
  notes: false,
  photos: false,
};

function make(ctx, tracker, request = {}, { language = "en", region = "DE", ...job } = {}) {
  const words = wordsIn(language);
  return makeReport(
    ctx,
    tracker,
    { ...NO_EXTRAS, ...request },
    { ...job, fonts, words, paper: paperOf(region) },
  );
}

/** Each page's text as another program reads it, with single spaces. */
function pagesOf({ bytes }) {
  const { stdout, stderr } = spawnSync("pdftotext", ["-layout", "-", "-"], {
    input: bytes,
    encoding: "utf8",
  });
  expect(stderr).toBe("");
  return stdout
    .split("\f")
    .slice(0, -1)
    .map((page) => page.replace(/\s+/g, " "));
}
const textOf = (pdf) => pagesOf(pdf).join(" ");
const readingTest = spawnSync("pdftotext", ["-v"]).error ? test.skip : test;

const photo = async (ctx, bytes = JPEG) => ({
  id: ctx.newId(),
  localPath: await writePhoto(ctx, bytes),
  width: 40,
  height: 30,
});

async function imagesIn({ bytes }) {
  const objects = (await PDFDocument.load(bytes)).context.enumerateIndirectObjects();
  return objects.filter(([, { dict }]) => dict?.toString?.().includes("/DCTDecode")).length;
}

async function withTracker(key) {
  const ctx = await testContext();
  return { ctx, tracker: await templateTracker(ctx, key) };
}

readingTest("the first page counts each medicine's doses in the range, by amount", async () => {
  const { ctx, tracker } = await withTracker("me");
  const take = (medicine, dose, at, rest) =>
    log(
      ctx,
      tracker,
      { type: "medication", medicine, dose, doseUnit: "mg" },
      `2025-${at}:00+01:00`,
      rest,
    );
  await take("Ibuprofen", 400, "02-28T23:59");
  await take("ibuprofen", 400, "03-01T00:00");
  await take("Ibuprofen", 200, "03-01T20:00");
  await take("Ibuprofen", 400, "03-04T08:30");
  await take("Ibuprofen", 400, "03-05T08:30", { skipped: true });
  const [first] = pagesOf(await make(ctx, tracker));
  // Three doses on two days, and one skipped.
  expect(first).toContain("Ibuprofen 2 × 400 mg, 1 × 200 mg Mar 4, 2025, 08:30 3 2 1");
});

readingTest("a car's report opens with its services, their total and their receipts", async () => {
  const { ctx, tracker } = await withTracker("car");
  const service = (odometer, work, cost, day, rest) =>
    log(
      ctx,
      tracker,
      { type: "service", odometer, work, cost, shop: "Meyer" },
      `${day}T10:00:00+01:00`,
      rest,
    );
  await service(9000, ["battery"], 999, "2025-02-01");
  await service(10000, ["oilChange"], 120.1, "2025-03-02", {
    photos: [await photo(ctx)],
    note: "Private",
  });
  await service(10400, ["brakes"], 300.2, "2025-03-08");
  await log(ctx, tracker, { type: "expense", cost: 5 }, undefined, { photos: [await photo(ctx)] });

  const pdf = await make(ctx, tracker, { receipts: true });
  expect(pagesOf(pdf)[0]).toMatch(
    /Service history .*Mar 2, 2025 10,000 km Oil change Meyer €120.10 Receipt 1 Mar 8, 2025 10,400 km Brakes Meyer €300.20 Total €420.30/,
  );
  expect(textOf(pdf)).not.toMatch(/Private|Battery/);
  expect(await imagesIn(pdf)).toBe(1);
  expect(await imagesIn(await make(ctx, tracker))).toBe(0);
  expect(
    await imagesIn(await make(ctx, tracker, { receipts: true, entries: true, photos: true })),
  ).toBe(2);
});

readingTest(
  "a car's details leave out what was paid, and its costs can be left out too",
  async () => {
    const { ctx, tracker } = await withTracker("car");
    await log(ctx, tracker, { type: "expense", cost: 57 });
    const owned = { ...tracker, details: { plate: "B-XY 123", purchasePrice: 14000 } };
    const withFigures = textOf(await make(ctx, owned));
    expect(withFigures).toContain("€57.00");
    expect(withFigures).not.toMatch(/14,0\d\d/);
    const text = textOf(await make(ctx, owned, { figures: false }));
    expect(text).toContain("B-XY 123");
    expect(text).not.toContain("€");
  },
);

readingTest("entries, notes and photos each appear only when asked for", async () => {
  const { ctx, tracker } = await withTracker("baby");
  const bottle = (time, rest) =>
    log(ctx, tracker, { type: "bottle", amount: 90 }, `2025-03-03T${time}:00+01:00`, rest);
  await bottle("07:11");
  await bottle("08:22", { note: "Spat up" });
  await bottle("09:33", { photos: [await photo(ctx)] });
  async function shown(request) {
    const text = textOf(await make(ctx, tracker, request));
    return ["07:11", "08:22", "Spat up", "09:33", "Photo 1"].filter((part) => text.includes(part));
  }
  expect(await shown({})).toEqual([]);
  expect(await shown({ entries: true })).toEqual(["07:11", "08:22", "09:33"]);
  expect(await shown({ notes: true })).toEqual(["08:22", "Spat up"]);
  expect(await shown({ photos: true })).toEqual(["09:33", "Photo 1"]);
});

readingTest("a note can be copied whole, whatever its characters and its length", async () => {
  const { ctx, tracker } = await withTracker("baby");
  const readable = [
    "Größe ñ Ελληνικά Кириллица 😀",
    "(a) \\ ) Tj ET {{count}} $t(menu) <b>",
    "发烧 38.5 🤒",
  ];
  const manyLines = Array.from({ length: 300 }, (_, line) => `L${line}`).join("\n");
  for (const note of [...readable, "W".repeat(2000), manyLines, "a\u202Eb\u0007c\td"]) {
    await log(ctx, tracker, { type: "diaper", diaper: "wet" }, undefined, { note });
  }
  const pdf = await make(ctx, tracker, { notes: true });
  const text = textOf(pdf);
  for (const note of [...readable, "abc d"]) expect(text).toContain(note);
  expect(text.match(/W{20,}/g).join("").length).toBeGreaterThan(1980);
  expect(text.match(/\bL\d+/g)).toEqual(manyLines.split("\n"));
  expect(pdf.lacksCharacters).toBe(true);
});

readingTest.each(TEMPLATE_KEYS)(
  "the %s demo makes a German report with every entry",
  async (key) => {
    const ctx = await testContext();
    const tracker = await loadTracker(
      ctx,
      await seedTracker(ctx, key, { days: 60 }, { language: "de", region: METRIC }),
    );
    const request = { ...NO_EXTRAS, days: { ...MARCH, from: MARCH.to - 59 }, entries: true };
    const pdf = await make(ctx, { ...tracker, role: "viewer" }, request, { language: "de" });
    const text = textOf(pdf);
    const { entries } = await ctx.db.read((session) => checkRequest(session, tracker, request));
    expect(text.match(/\d\d\.\d\d\.2025 \d\d:\d\d|\d+\. \S+ 2025 \d\d:\d\d/g)).toHaveLength(
      entries,
    );
    expect(text).toContain(`Seite ${pdf.pages} von ${pdf.pages}`);
    expect(text).not.toMatch(/undefined|NaN|\{\{/);
    expect(pdf.lacksCharacters).toBe(false);
  },
);

test("a photo that is gone or is no JPEG is counted, and costs none of the others", async () => {
  const { ctx, tracker } = await withTracker("baby");
  const photos = [await photo(ctx), await photo(ctx, Uint8Array.of(1, 2, 3)), await photo(ctx)];
  await log(ctx, tracker, { type: "diaper", diaper: "wet" }, undefined, { photos });
  await ctx.files.delete(photos[0].localPath);
  const pdf = await make(ctx, tracker, { photos: true });
  expect([pdf.missingPhotos, await imagesIn(pdf)]).toEqual([2, 1]);
});

test.each([
  ["US", 612],
  ["MX", 612],
  ["ES", 595.28],
  [null, 595.28],
])("paper in %s is %d points wide", async (region, width) => {
  const { ctx, tracker } = await withTracker("baby");
  const { bytes } = await make(ctx, tracker, {}, { region });
  expect((await PDFDocument.load(bytes)).getPage(0).getWidth()).toBe(width);
});

test("progress rises to the end, and cancelling stops it", async () => {
  const { ctx, tracker } = await withTracker("baby");
  await log(ctx, tracker, { type: "bottle", amount: 90 });
  const seen = [];
  await make(ctx, tracker, {}, { onProgress: (fraction) => seen.push(fraction) });
  expect(seen).toEqual([...new Set(seen)].sort((a, b) => a - b));
  expect([seen.length > 3, seen.at(-1)]).toEqual([true, 1]);

  const controller = new AbortController();
  const job = { signal: controller.signal, onProgress: () => controller.abort() };
  await expect(make(ctx, tracker, {}, job)).rejects.toThrow("cancelled");
});

test("an empty range, too many rows and too many photos are refused", async () => {
  const { ctx, tracker } = await withTracker("baby");
  const refusal = async (request) =>
    (await ctx.db.read((session) => checkRequest(session, tracker, { ...NO_EXTRAS, ...request })))
      .refusal;
  const values = valuesOf(tracker, { type: "bottle", amount: 90 });
  const add = (count) => {
    const entry = { occurredAt: ctx.now(), utcOffset: 60, values, note: "" };
    return ctx.db.write((tx) => insertEntries(tx, tracker.id, Array(count).fill(entry)));
  };
  expect(await refusal({})).toBe("empty");
  await add(REPORT_LIMITS.rows);
  expect(await refusal({ entries: true })).toBe(null);
  for (let added = 0; added <= REPORT_LIMITS.photos; added++) {
    await log(ctx, tracker, { type: "bottle", amount: 90 }, undefined, {
      photos: [await photo(ctx)],
    });
  }
  expect(await refusal({ entries: true })).toBe("tooManyRows");
  expect(await refusal({ photos: true })).toBe("tooManyPhotos");
  expect(await refusal({ notes: true })).toBe(null);
});

test("a range covers only the days that history reaches", () => {
  const history = { from: 100, to: 200 };
  expect(reportDays("week", history, 200).covered).toEqual({ from: 194, to: 200 });
  expect(reportDays("year", history, 200).covered).toEqual(history);
  expect(reportDays({ to: 150 }, history, 200).covered).toEqual({ from: 100, to: 150 });
});
