import { randomUUID } from "node:crypto";
import { createStandIn } from "@/dev/relay/standIn";
import { RELAY_LIMITS } from "@/protocol/limits";
import {
  acceptance,
  createTracker,
  draftInvite,
  join,
  newPerson,
  nextStatement,
  outcomeOf,
  publication,
  rotate,
  signUp,
} from "./helpers/people";

// Reaching these counts through calls would take minutes of signing, so rows are copied instead.
async function trackerWithCopies(table, count, change) {
  const { connect, store } = createStandIn();
  const at = { origin: "https://relay.test", connect };
  const owner = await signUp(at);
  const tracker = await createTracker(owner);
  const [row] = await store.find(table, {});
  const copies = Array.from({ length: count }, (_, index) => ({ ...row, ...change(index) }));
  await store.write((writer) => writer.put(table, copies));
  return { at, owner, tracker };
}

test.each([
  ["active", RELAY_LIMITS.membersPerTracker],
  ["removed", RELAY_LIMITS.membersEverPerTracker],
])("a tracker with too many %s members takes no more", async (status, limit) => {
  const someone = (index) => ({ userId: String(index).padStart(40, "0"), role: "viewer", status });
  const { at, owner, tracker } = await trackerWithCopies("members", limit - 2, someone);
  expect(await outcomeOf(join(tracker, await signUp(at)))).toBe("ok");
  expect(await outcomeOf(join(tracker, await signUp(at)))).toBe("too_many");
  const draft = draftInvite(tracker);
  const admission = { ...acceptance(draft, newPerson()), invite: draft.request.invite };
  expect(await outcomeOf(owner.relay.publishTracker(publication(tracker, [admission])))).toBe(
    "too_many",
  );
});

test("an account with too many trackers can neither make nor join another", async () => {
  const elsewhere = () => ({ trackerId: randomUUID() });
  const { at, owner } = await trackerWithCopies(
    "members",
    RELAY_LIMITS.trackersPerAccount - 2,
    elsewhere,
  );
  expect(await outcomeOf(createTracker(owner))).toBe("ok");
  expect(await outcomeOf(createTracker(owner))).toBe("too_many");
  expect(await outcomeOf(join(await createTracker(await signUp(at)), owner))).toBe("too_many");
});

test("a tracker with a full chain of statements can still be rotated and deleted", async () => {
  const earlier = (index) => ({ generation: -index });
  const { owner, tracker } = await trackerWithCopies(
    "statements",
    RELAY_LIMITS.statementsPerTracker - 3,
    earlier,
  );
  for (let round = 0; round < 4; round++) expect(await outcomeOf(rotate(tracker))).toBe("ok");
  const deletion = {
    trackerId: tracker.trackerId,
    statement: nextStatement(tracker, [], { deleted: true }),
  };
  expect(await outcomeOf(owner.relay.deleteTracker(deletion))).toBe("ok");
});
