import NetInfo from "@react-native-community/netinfo";
import { act, fireEvent, screen, waitFor } from "expo-router/testing-library";
import { AppState } from "react-native";
import { beforeLaunch, press, renderApp } from "@/__tests__/helpers/renderApp";
import { jot } from "@/__tests__/helpers/syncScenes";
import { templateTracker } from "@/__tests__/helpers/testContext";
import { notesOn, RELAY_URL, testWorld } from "@/__tests__/helpers/testWorld";
import { redirectSystemPath } from "@/app/+native-intent";
import { listTrackers } from "@/db/trackers";
import { refusal } from "@/protocol/errors";
import { createLinkCode } from "@/services/account/devices";
import { deleteEntry } from "@/services/logging/trash";
import { connectRelay } from "@/services/relay/httpClient";
import { createInvite } from "@/services/sharing/invites";
import { useSync } from "@/stores/sync";
import { DAY } from "@/utils/time";

jest.mock("@/services/relay/httpClient", () => ({ connectRelay: jest.fn() }));

let world;
let daysLater;
beforeEach(() => {
  daysLater = 0;
  world = testWorld({ clock: { now: () => Date.now() + daysLater * DAY } });
  connectRelay.mockImplementation(world.relay.connect);
  AppState.addEventListener.mockImplementation(() => ({ remove() {} }));
  NetInfo.addEventListener.mockImplementation(() => () => {});
});

const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);

async function signIn(relayUrl) {
  await type("Email or phone number", "ben@example.com");
  if (relayUrl) await type("Relay address", relayUrl);
  await press("button", "Sign in");
}

const tellListeners = ({ mock }, news) =>
  act(async () => {
    for (const call of mock.calls) call.at(-1)(news);
  });

test("signed out, no engine runs; a refused sign-in says so and changes nothing", async () => {
  await beforeLaunch((ctx) => templateTracker(ctx, "baby"));
  const ctx = await renderApp("/settings");
  await screen.findByText("Off");
  await press("button", /Sync & Account/);
  await screen.findByLabelText("Email or phone number");
  expect(useSync.getState().running).toBeNull();

  world.relay.faults.fail = refusal("unknown_token");
  await signIn("relay.example");
  await screen.findByText(/The relay refused the sign-in/);
  expect(ctx.identity.userId).toBeNull();
  expect(await ctx.db.read(listTrackers)).toHaveLength(1);
});

async function linkTo(first) {
  const { code } = await createLinkCode(first.engine);
  const ctx = await renderApp("/account");
  await signIn(RELAY_URL);
  await press("button", "I already have one");
  await type("Link code", code.toLowerCase());
  await press("button", "Link device");
  await screen.findByText("Up to date");
  return ctx;
}

test("after 90 days away the phone asks about entries that were deleted elsewhere", async () => {
  const first = await world.person();
  const baby = await templateTracker(first.ctx, "baby");
  const { id } = await jot(first, baby, "old");
  await first.sync();
  const ctx = await linkTo(first);
  await tellListeners(NetInfo.addEventListener, { isConnected: false });

  await deleteEntry(first.ctx, baby.id, id);
  await first.sync();
  daysLater = 91;
  await world.relay.cleanUp();
  await tellListeners(NetInfo.addEventListener, { isConnected: true });
  await screen.findByText(/over 90 days, and has 1 entry/);
  expect(await notesOn({ ctx }, baby.id)).toEqual(["old"]);
  await press("button", "Move to Recently deleted");
  await waitFor(async () => expect(await notesOn({ ctx }, baby.id)).toEqual([]));
});

test("a linked phone goes Offline with the network, and pulls on return to the app", async () => {
  const first = await world.person();
  const ctx = await linkTo(first);

  await tellListeners(NetInfo.addEventListener, { isConnected: false });
  await screen.findByText("Offline");
  await tellListeners(NetInfo.addEventListener, { isConnected: true });
  await screen.findByText("Up to date");

  await tellListeners(AppState.addEventListener, "background");
  await templateTracker(first.ctx, "car");
  await act(() => first.sync());
  expect(await ctx.db.read(listTrackers)).toEqual([]);
  await tellListeners(AppState.addEventListener, "active");
  await waitFor(async () => expect(await ctx.db.read(listTrackers)).toHaveLength(1));
});

test("an invite's link asks about its relay, and its code outlasts the sign-in", async () => {
  const owner = await world.person();
  const { id } = await templateTracker(owner.ctx, "baby");
  const { qr } = await createInvite(owner.engine, id, { role: "viewer", ownerLabel: "Ana" });
  await owner.sync();

  const route = redirectSystemPath({ path: qr });
  expect(route).toBe("/join");
  await renderApp(route);
  await screen.findByText("Use another relay?");
  expect(connectRelay).not.toHaveBeenCalled();
  await press("button", "Use this relay");
  await signIn();
  await press("button", "Create account");
  await screen.findByText("Ana");
  await type("Your name", "Ben");
  await press("button", "Join");

  await screen.findByText("Shared, view only");
  expect(screen).toHavePathname(`/tracker/${id}`);
  expect(screen.queryByRole("button", { name: "Add entry" })).toBeNull();
});

test("a link from outside never supplies a link code", async () => {
  const { qr } = await createLinkCode((await world.person()).engine);
  expect(redirectSystemPath({ path: qr })).toBe("/account");
});
