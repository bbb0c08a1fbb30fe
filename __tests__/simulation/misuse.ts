// What a member does with their own keys, outside the app's screens.
import { redeem, sealUnpadded, takeTrackerId } from "@/services/sharing/__tests__/misuse";
import { createInvite } from "@/services/sharing/invites";
import { pickOwned } from "./writing";

/** The owner of `device` invites someone else, who then redeems the codes by hand. */
const withCodes = (count, act) => async (world, device) => {
  const tracker = await pickOwned(world, device);
  const guest = world.dice.pick(world.devices.filter(({ person }) => person !== device.person));
  if (!tracker) return;
  world.say(`  ${guest.name} in ${tracker.id}`);
  void world.attempt(async () => {
    const codes = [];
    while (codes.length < count) {
      const options = { role: "editor", ownerLabel: "Owner" };
      codes.push((await createInvite(device.engine, tracker.id, options)).code);
    }
    await act(world, guest, codes);
  });
};

export const MISUSE = {
  joinWithLongLabel: withCodes(1, (_world, guest, [code]) =>
    redeem(guest, code, "x".repeat(720), sealUnpadded),
  ),
  alternateAdmissions: withCodes(2, async ({ clock }, guest, codes) => {
    const first = await redeem(guest, codes[0], guest.person);
    await first.leave();
    const second = await redeem(guest, codes[1], guest.person);
    for (const [turn, stay] of [first, second, first].entries()) {
      await stay.readmitAt(clock.now() + turn + 1);
    }
  }),
  /** Succeeds only while the relay does not know the tracker, as after a restore. */
  async takeTrackerId(world, device) {
    const joined = (await world.trackersOn(device)).filter(({ role }) => role !== "owner");
    const tracker = world.dice.pick(joined);
    if (tracker) void world.attempt(() => takeTrackerId(device, tracker.id));
  },
};
