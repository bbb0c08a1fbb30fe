import { readFileSync } from "node:fs";
import { Directory, File, Paths } from "expo-file-system";
import { shareAsync } from "expo-sharing";
import { Platform } from "react-native";
import { beforeLaunch } from "@/__tests__/helpers/renderApp";
import { loadTracker, METRIC } from "@/__tests__/helpers/testContext";
import { seedTracker } from "@/dev/demo/seed";
import { discardShared, shareDocument } from "@/services/device/documents";
import { devicePaper } from "@/services/device/paperSize";
import { readReportFonts } from "@/services/device/reportFonts";
import { todayOf } from "@/services/insights/periods";
import { wordsIn } from "@/services/report/__tests__/words";
import { makeReport } from "@/services/report/makeReport";
import { MINUTE } from "@/utils/time";

jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));
jest.mock("dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf", () => 1);
jest.mock("dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf", () => 2);
jest.mock("expo-asset", () => ({ Asset: { fromModule: () => ({ downloadAsync: mockCopyFont }) } }));

async function mockCopyFont() {
  const font = readFileSync(require.resolve("dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf"));
  const copy = new File(Paths.cache, "font.ttf");
  copy.create({ overwrite: true });
  copy.write(new Uint8Array(font));
  return { localUri: copy.uri };
}

test("a phone makes a PDF with its own text decoder, shares it and deletes its copy", async () => {
  const words = wordsIn("en");
  const { name, bytes } = await beforeLaunch(async (ctx) => {
    const id = await seedTracker(ctx, "baby", { days: 2 }, { language: "en", region: METRIC });
    const tracker = await loadTracker(ctx, id);
    const today = todayOf(tracker, ctx.now());
    const request = { days: { from: today - 1, to: today }, figures: true, entries: true };
    const fonts = await readReportFonts();
    return makeReport(ctx, tracker, request, { fonts, words, paper: devicePaper() });
  });

  await shareDocument({ name, mimeType: "application/pdf", uti: "com.adobe.pdf", parts: [bytes] });
  const shared = await new File(shareAsync.mock.calls[0][0]).bytes();
  expect([String.fromCharCode(...shared.slice(0, 5)), shared.length]).toEqual([
    "%PDF-",
    bytes.length,
  ]);

  jest.useFakeTimers();
  const folder = new Directory(Paths.cache, "exports");
  discardShared();
  expect(folder.exists).toBe(Platform.OS === "android");
  jest.advanceTimersByTime(10 * MINUTE);
  expect(folder.exists).toBe(false);
});
