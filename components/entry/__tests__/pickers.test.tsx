// A phone's pickers give a date and a time apart, so the editor sees states that nobody meant.
import { DateTimePickerAndroid } from "@react-native-community/datetimepicker";
import { act, screen, waitFor } from "expo-router/testing-library";
import { Platform } from "react-native";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { log, templateTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { listRunningTimers, startTimer } from "@/services/timers/timers";
import { fieldByKey } from "@/services/trackers/fields";
import { isSameMinute } from "@/utils/time";

/** Picks a `2025-03-09` or a `23:40`. A real picker changes that part of its value alone. */
async function pick(input, text) {
  const isDate = text.includes("-");
  await press("button", new RegExp(`^${input}, .*${isDate ? "\\d{4}" : ":"}`));
  const picker =
    Platform.OS === "android"
      ? DateTimePickerAndroid.open.mock.calls.at(-1)[0]
      : screen.UNSAFE_getByType("DateTimePicker").props;
  const [date, time] = picker.value.toISOString().split("T");
  const picked = new Date(isDate ? `${text}T${time}` : `${date}T${text}Z`);
  await act(async () => picker.onValueChange({}, picked));
  // On iOS the picker stays open until its button is tapped again.
  if (Platform.OS === "ios")
    await press("button", new RegExp(`^${input}, .*${isDate ? "\\d{4}" : ":"}`));
}

const inBothOrders = (start, minutes, picks, wanted) =>
  [picks, [...picks].reverse()].map((order) => [start, minutes, order.join(" then "), ...wanted]);

test.each([
  ...inBothOrders(
    "2025-03-10T00:10+01:00",
    350,
    ["Start 23:40", "Start 2025-03-09"],
    ["2025-03-09T23:40+01:00", 380],
  ),
  ...inBothOrders(
    "2025-03-09T23:30+01:00",
    390,
    ["Start 00:15", "Start 2025-03-10"],
    ["2025-03-10T00:15+01:00", 345],
  ),
  ...inBothOrders(
    "2025-03-09T22:00+01:00",
    90,
    ["End 06:00", "End 2025-03-10"],
    ["2025-03-09T22:00+01:00", 480],
  ),
  ...inBothOrders(
    "2025-03-10T09:00+01:00",
    60,
    ["End 10:30", "Start 2025-03-08"],
    ["2025-03-08T09:00+01:00", 90],
  ),
  // The clocks skip 02:30 on 30 March.
  ...inBothOrders(
    "2025-03-30T04:00+02:00",
    120,
    ["Start 02:30", "Start 2025-03-29"],
    ["2025-03-29T02:30+01:00", 210],
  ),
])(
  "a sleep from %s of %i min, after %s, is from %s of %i min",
  async (start, minutes, picks, wantedStart, wantedMinutes) => {
    const { baby, id } = await beforeLaunch(async (ctx) => {
      const baby = await templateTracker(ctx, "baby");
      const { id } = await log(ctx, baby, { type: "sleep", duration: minutes * 60 }, start);
      return { baby, id };
    });
    const ctx = await renderApp(`/tracker/${baby.id}/entry?entryId=${id}`);
    for (const step of picks.split(" then ")) await pick(...step.split(" "));
    expect(screen.getByLabelText("Duration, hours")).toHaveDisplayValue(
      `${Math.floor(wantedMinutes / 60)}`,
    );
    await press("button", "Save");
    await screen.findByText("Saved");

    const occurredAt = Date.parse(wantedStart);
    expect(await ctx.db.read((session) => listEntries(session, baby))).toMatchObject([
      {
        occurredAt,
        endedAt: occurredAt + wantedMinutes * 60_000,
        values: { [fieldByKey(baby.fields, "duration").id]: wantedMinutes * 60 },
      },
    ]);
  },
);

test("a timer's start is stored once, on Save, and not at the steps before", async () => {
  const baby = await beforeLaunch(async (ctx) => {
    const tracker = await templateTracker(ctx, "baby");
    await startTimer(ctx, tracker.id, valuesOf(tracker, { type: "sleep" }));
    return tracker;
  });
  const ctx = await renderApp(`/tracker/${baby.id}/timer`);
  const stored = async () =>
    (await ctx.db.read((session) => listRunningTimers(session, baby.id)))[0];
  const before = await stored();
  const date = new Date(before.startedAt - 3 * 86_400_000).toISOString().slice(0, 10);

  await press("button", /Started/);
  await pick("Started", date);
  await pick("Started", "12:10");
  expect(await stored()).toEqual(before);
  await press("button", "Save");
  const wanted = new Date(`${date}T12:10`).getTime();
  await waitFor(async () => expect(isSameMinute((await stored()).startedAt, wanted)).toBe(true));
});
