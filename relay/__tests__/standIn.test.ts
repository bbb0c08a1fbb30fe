import { refusal } from "@/protocol/errors";
import { createStandIn, STAND_IN_TOKEN } from "@/relay/standIn";
import {
  createTracker,
  follower,
  invite,
  newRecord,
  outcomeOf,
  pause,
  signUp,
} from "./helpers/people";

test("the stand-in gives a fixed token, and can be told to delay, fail, forbid or expire", async () => {
  const { connect, faults } = createStandIn();
  const owner = await signUp({ origin: "https://relay.test", connect });
  expect(owner.token).toBe(STAND_IN_TOKEN);
  const tracker = await createTracker(owner);
  const { code } = await invite(tracker);
  const push = () => outcomeOf(owner.relay.push({ records: [newRecord(tracker)] }));

  const outcomes = [];
  for (faults.fail of ["unreachable", "lostReply", refusal("internal"), null])
    outcomes.push(await push());
  expect(outcomes).toEqual(["RelayUnreachable", "RelayUnreachable", "internal", "ok"]);
  expect(await follower(owner).pullAll()).toHaveLength(2);

  Object.assign(faults, { forbidden: [tracker.trackerId], gone: true, delayMs: 50 });
  expect(await outcomeOf(owner.relay.previewInvite({ code }))).toBe("gone");
  const slow = push();
  expect(await Promise.race([slow, pause(5)])).toBeUndefined();
  expect(await slow).toBe("no_access");
});
