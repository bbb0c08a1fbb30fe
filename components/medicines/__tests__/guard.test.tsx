import { fireEvent, screen, waitFor } from "expo-router/testing-library";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { log, templateTracker, valuesOf } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { saveSchedule } from "@/services/schedules/save";
import { MINUTE, momentAt, wallClock } from "@/utils/time";

const IRON = { type: "medication", medicine: "Iron" };

/** Me, with a dose of iron some minutes ago and a schedule for it if a rule is given. */
const withDose = (minutesAgo, rule = undefined) =>
  beforeLaunch(async (ctx) => {
    const me = await templateTracker(ctx, "me");
    const at = new Date(Date.now() - minutesAgo * MINUTE).toISOString();
    const dose = await log(ctx, me, { ...IRON, dose: 20, doseUnit: "mg" }, at);
    const match = Object.entries(valuesOf(me, IRON)).map(([fieldId, one]) => ({
      fieldId,
      anyOf: [one],
    }));
    if (rule) await saveSchedule(ctx, me.id, { id: "s", label: "", match, values: {}, rule });
    return { me, dose };
  });

const entriesOf = (ctx, me) => ctx.db.read((session) => listEntries(session, me));

test.each([
  [
    "the editor",
    ({ me }) => `/tracker/${me.id}/entry`,
    async () => {
      await press("radio", "Medication");
      fireEvent.changeText(await screen.findByLabelText("Medicine"), "iron");
      await press("button", "Save");
    },
  ],
  [
    "Log again",
    ({ me, dose }) => `/tracker/${me.id}/entry?entryId=${dose.id}`,
    () => press("button", "Log again"),
  ],
  [
    "Take again",
    ({ me }) => `/tracker/${me.id}`,
    async () => {
      await press("button", "More figures and schedules");
      fireEvent.press(await screen.findByText("5 min ago"));
      await press("button", /^Take again/);
    },
  ],
])(
  "a repeat from %s names the earlier dose, and is logged only if wanted",
  async (way, address, logIt) => {
    const seeded = await withDose(5);
    const ctx = await renderApp(address(seeded));
    await logIt();
    await screen.findByText(/20\smg · .*\(5 min ago\) · by you/);
    expect(await entriesOf(ctx, seeded.me)).toHaveLength(1);
    const isWanted = way !== "Take again";
    await press("button", isWanted ? "Log anyway" : "Don’t log");
    await waitFor(() => expect(screen.queryByText(/is already logged/)).toBeNull());
    await waitFor(async () =>
      expect(await entriesOf(ctx, seeded.me)).toHaveLength(isWanted ? 2 : 1),
    );
  },
);

test("the screen that a reminder opens logs nothing, and its button asks and names its set time", async () => {
  const plannedFor = Math.ceil((wallClock(momentAt(Date.now())) + 15 * MINUTE) / MINUTE) * MINUTE;
  const minutes = (plannedFor / MINUTE) % 1440;
  // The earlier dose settles a time an hour and a half before, and is close enough to ask about.
  const { me } = await withDose(40, { type: "daily", times: [(minutes + 1350) % 1440, minutes] });
  const ctx = await renderApp(`/tracker/${me.id}/due?schedule=s`);
  await press("button", "Take Iron");
  await press("button", "Log anyway");
  await waitFor(async () => expect(await entriesOf(ctx, me)).toMatchObject([{ plannedFor }, {}]));
});

test("a stored hours-apart medicine offers no dose until its owner answers, once", async () => {
  await withDose(7 * 60, { type: "interval", hours: 6 });
  await renderApp("/");
  await screen.findByText("Regularly or as needed?");
  expect(screen.queryByRole("button", { name: /^(Take|Log a dose)/ })).toBeNull();
  await press("button", "As needed: Iron");
  await screen.findByRole("button", { name: "Log a dose: Iron" });
  expect(screen.queryByText(/Regularly|Overdue|Due/)).toBeNull();
});
