import { testClock, testContext } from "@/__tests__/helpers/testContext";
import { listEntries } from "@/db/entries";
import { createStandIn } from "@/dev/relay/standIn";
import { relayClientFrom } from "@/protocol/client";
import { memoryStore } from "@/scripts/nodeContext";
import { openNodeDriver } from "@/scripts/nodeDriver";
import { createLinkCode } from "@/services/account/devices";
import { beginSignIn, createAccount, joinWithLinkCode } from "@/services/account/signIn";
import { createInvite } from "@/services/sharing/invites";
import { joinTracker, previewInvite } from "@/services/sharing/join";
import { SyncEngine } from "@/services/sync/engine/engine";

export const RELAY_URL = "https://relay.example";

/** Timers that fire only when told. */
export function testTimers() {
  const waiting = new Set();
  return {
    setTimer(action, delay) {
      const timer = { action, delay };
      waiting.add(timer);
      return () => waiting.delete(timer);
    },
    delays: () => [...waiting].map(({ delay }) => delay),
    fire(delay) {
      for (const timer of [...waiting].filter((one) => one.delay === delay)) {
        waiting.delete(timer);
        timer.action();
      }
    },
  };
}

/**
 * People and devices around the stand-in or another relay, on one clock. Nothing syncs until `sync` is called
 * or a device's engine is started.
 *
 * A device is `{ ctx, engine, timers, userId, sync(), restart(), intercept }`. Set `intercept` to
 * `(name, input, forward) => answer` to watch, cut or falsify that device's calls.
 */
export function testWorld({ clock = testClock(), relay: realRelay, ...relayOptions } = {}) {
  const relay = realRelay ?? createStandIn({ now: clock.now, ...relayOptions });

  async function device(name = "Phone", facilities = {}) {
    const parts = {
      clock,
      driver: openNodeDriver(),
      secrets: memoryStore(),
      files: memoryStore(),
      ...facilities,
    };
    const connect = (origin, token) => {
      const client = relay.connect(origin, token);
      return relayClientFrom(origin, (call, input, signal) => {
        const forward = (sent = input) => client[call](sent, signal);
        return self.intercept ? self.intercept(call, input, forward) : forward();
      });
    };
    const self = {
      intercept: null,
      /** Sync yields wherever this returns a promise. */
      pace: null,
      get userId() {
        return self.ctx.identity.userId;
      },
      sync: () => self.engine.syncOnce(),
      /** Forgets all but the database, the secure store and the files. */
      async restart() {
        await self.engine?.stop();
        self.ctx = await testContext(parts);
        self.timers = testTimers();
        const { setTimer } = self.timers;
        self.engine = new SyncEngine(self.ctx, {
          connect,
          deviceName: name,
          setTimer,
          pace: () => self.pace?.(),
        });
      },
    };
    await self.restart();
    return self;
  }

  const signIn = (on, contact = "someone@example.com") =>
    beginSignIn(on.engine, { relayUrl: RELAY_URL, contact });

  /** One pass on each device, in order. */
  async function sync(...devices) {
    for (const one of devices) await one.sync();
  }

  return {
    clock,
    relay,
    device,
    signIn,
    sync,
    /** A device with a new account. */
    async person(name = "Someone", facilities = {}) {
      const first = await device(`${name}'s phone`, facilities);
      await createAccount(first.engine, await signIn(first, `${name}@example.com`));
      return first;
    },
    /** Another device of the same account, linked by code. */
    async link(first, next, options) {
      const linked = next ?? (await device("Tablet"));
      const { code } = await createLinkCode(first.engine);
      await joinWithLinkCode(linked.engine, await signIn(linked), code, options);
      return linked;
    },
    /** Invites, joins and syncs both. */
    async share(owner, trackerId, invitee, role = "editor", label = "Guest") {
      const { code } = await createInvite(owner.engine, trackerId, { role, ownerLabel: "Owner" });
      await joinTracker(invitee.engine, await previewInvite(invitee.engine, code), label);
      await sync(owner, invitee);
    },
  };
}

/** Newest first. */
export const entriesOn = ({ ctx }, trackerId) =>
  ctx.db.read((session) => listEntries(session, { id: trackerId, dayStartHour: 0 }));

export const notesOn = async (device, trackerId) =>
  (await entriesOn(device, trackerId)).map(({ note }) => note).sort();
