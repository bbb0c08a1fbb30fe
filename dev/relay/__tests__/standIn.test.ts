import { createStandIn } from "@/dev/relay/standIn";
import { refusal } from "@/protocol/errors";
import {
  createTracker,
  follower,
  invite,
  newRecord,
  outcomeOf,
  pause,
  signUp,
} from "@/relay/__tests__/helpers/people";

test("the stand-in can be told to delay, fail, forbid or expire", async () => {
  const { connect, faults } = createStandIn();
  const owner = await signUp({ origin: "https://relay.test", connect });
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
