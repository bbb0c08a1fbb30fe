import { getDocumentAsync } from "expo-document-picker";
import { File, Paths } from "expo-file-system";
import { act, screen, waitFor } from "expo-router/testing-library";
import { shareAsync } from "expo-sharing";
import { BackHandler } from "react-native";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { log, templateTracker } from "@/__tests__/helpers/testContext";
import { shownEntries } from "@/services/csv/__tests__/support";
import { isoToDay } from "@/utils/time";

jest.mock("expo-document-picker", () => ({ getDocumentAsync: jest.fn() }));
jest.mock("expo-sharing", () => ({ shareAsync: jest.fn() }));

// Jest cannot run the route's dynamic import.
jest.mock("@/app/import", () => ({
  __esModule: true,
  default: jest.requireActual("@/components/csv/ImportScreen").ImportScreen,
}));

async function pick(text) {
  const copy = new File(Paths.cache, "picked.csv");
  copy.write(new Uint8Array(Buffer.from(`\uFEFF${text}`, "utf16le")));
  getDocumentAsync.mockResolvedValueOnce({ assets: [{ name: "feeds.csv", uri: copy.uri }] });
  await press("button", "Choose a file");
}

const babyTracker = () => beforeLaunch((ctx) => templateTracker(ctx, "baby"));

test("an import refuses, asks, previews, and explains what it skipped", async () => {
  const tracker = await babyTracker();
  const ctx = await renderApp(`/import?trackerId=${tracker.id}`);
  await pick("%PDF-1.7");
  await screen.findByText(/This is not a CSV file/);

  await pick("Date,Amount (ml),Milk\n01/02/2025,90,Formula\n03/02/2025,lots,Formula\n");
  await press("button", "Preview");
  await screen.findByText("What comes first in the date “01/02/2025”?");
  expect(screen.getByRole("button", { name: "Import 2 rows" })).toBeDisabled();
  await press("radio", "Day first");
  await screen.findByText("Row 3 will be skipped");
  await press("button", "Import 2 rows");

  await screen.findByText("Imported 1, skipped 1");
  await screen.findByText("Amount (ml): Not a number");
  await screen.findByText("Row 3: lots");
  expect(await shownEntries(ctx, tracker.id)).toMatchObject([
    { at: "2025-02-01T00:00:00+01:00", values: { Type: "Bottle", Amount: 90 } },
  ]);
});

test("Android's back button leads from the preview to the mapping", async () => {
  const listen = jest.spyOn(BackHandler, "addEventListener");
  await renderApp(`/import?trackerId=${(await babyTracker()).id}`);
  await pick("Date,Amount (ml)\n2025-02-01,90\n");
  await press("button", "Preview");
  await screen.findByRole("button", { name: "Import 1 row" });
  await act(async () => expect(listen.mock.lastCall[1]()).toBe(true));
  await screen.findByRole("button", { name: "Preview" });
});

test("a viewer is not offered an import", async () => {
  const tracker = await babyTracker();
  await beforeLaunch((ctx) =>
    ctx.db.write((tx) => tx.query("update trackers set role = 'viewer'", [])),
  );
  await renderApp(`/import?trackerId=${tracker.id}`);
  await screen.findByText("You can view this tracker but not change it");
  expect(screen.queryByRole("button", { name: "Choose a file" })).toBeNull();
});

test("with a date filter on, export asks for the range or everything", async () => {
  const tracker = await babyTracker();
  await beforeLaunch(async (ctx) => {
    await log(ctx, tracker, { type: "bottle", amount: 60 }, "2025-01-10T12:00:00+01:00");
    await log(ctx, tracker, { type: "bottle", amount: 90 }, "2025-02-10T12:00:00+01:00");
  });
  await renderApp(`/tracker/${tracker.id}/export?from=${isoToDay("2025-02-01")}`);
  expect(await screen.findByRole("button", { name: "Export" })).toBeDisabled();

  async function amountsOf(choice) {
    shareAsync.mockClear();
    await press("radio", choice);
    await press("button", "Export");
    await waitFor(() => expect(shareAsync).toHaveBeenCalled());
    return (await new File(shareAsync.mock.calls[0][0]).text()).match(/(?<=Bottle,+)\d+/g);
  }
  expect(await amountsOf("Only from Feb 1, 2025 on")).toEqual(["90"]);
  expect(await amountsOf("Everything")).toEqual(["60", "90"]);
});
