import { jot, sharedBaby, storedOnRelay } from "@/__tests__/helpers/syncScenes";
import { loadTracker } from "@/__tests__/helpers/testContext";
import { notesOn } from "@/__tests__/helpers/testWorld";
import { RELAY_LIMITS } from "@/protocol/limits";
import { leaveTracker } from "@/services/sharing/leave";
import { changeRole, revokeMember } from "@/services/sharing/members";
import { readSyncedTracker } from "@/services/sync/engine/connection";

const trustOn = async ({ engine }, { id }) =>
  (await engine.ask((conn) => readSyncedTracker(conn, id))).trust;

async function changeKeys({ owner, bob, baby }, times) {
  for (let done = 0; done < times; done++) {
    const { role } = (await trustOn(owner, baby)).members.find((one) => one.userId === bob.userId);
    await changeRole(owner.ctx, baby.id, bob.userId, role === "viewer" ? "editor" : "viewer");
    await owner.sync();
  }
}

afterEach(() => jest.restoreAllMocks());

describe.each([
  ["count", { statementsPerTracker: 3 }],
  ["size", { chainSize: 4500, statementSize: 1500 }],
])("at the cap on the statements' %s", (_cap, limits) => {
  beforeEach(() => {
    for (const [name, value] of Object.entries(limits))
      jest.replaceProperty(RELAY_LIMITS, name, value);
  });

  test("leaving, revoking and sync go on, for a device that was away and for a new one", async () => {
    const scene = await sharedBaby();
    const { world, owner, bob, cat, baby } = scene;
    const away = await world.link(owner);
    await jot(cat, baby, "first");
    await world.sync(cat, away);
    await jot(away, baby, "from away");
    await changeKeys(scene, 6);
    await leaveTracker(cat.engine, baby.id);
    await owner.sync();
    await revokeMember(owner.ctx, baby.id, bob.userId);
    await jot(owner, baby, "last");
    const fresh = await world.link(owner);
    await world.sync(owner, away, fresh, owner, bob);

    for (const device of [owner, away, fresh]) {
      expect(await notesOn(device, baby.id)).toEqual(["first", "from away", "last"]);
      expect((await trustOn(device, baby)).generation).toBe(9);
    }
    expect(await loadTracker(bob.ctx, baby.id)).toBeNull();
    expect((await storedOnRelay(world, "statements", baby.id)).length).toBeLessThan(6);
  });

  test.each([1, 6])("a relay that is restored to %i keys ago takes the chain back", async (ago) => {
    const scene = await sharedBaby();
    const { world, owner, cat, baby } = scene;
    await changeKeys(scene, 4);
    const backup = await world.relay.backup();
    await changeKeys(scene, ago);
    await jot(owner, baby, "since");
    await owner.sync();
    await world.relay.restore(backup);
    await world.sync(owner, cat);
    expect([await notesOn(cat, baby.id), (await trustOn(cat, baby)).generation]).toEqual([
      ["since"],
      5 + ago,
    ]);
  });
});

test("a relay cannot cut the start off a chain that has room", async () => {
  const scene = await sharedBaby();
  const { owner, cat, baby } = scene;
  await changeKeys(scene, 1);
  await cat.sync();
  await changeKeys(scene, 1);
  const cut = (access) => ({ ...access, statements: access.statements.slice(1) });
  cat.intercept = async (name, _input, forward) => {
    const answer = await forward();
    return name === "pull" ? { ...answer, trackers: answer.trackers.map(cut) } : answer;
  };
  await cat.sync();
  expect((await trustOn(cat, baby)).statements).toEqual(
    (await trustOn(owner, baby)).statements.slice(0, 2),
  );
});
