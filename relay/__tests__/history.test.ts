import {
  acceptance,
  createTracker,
  edited,
  follower,
  grantsFor,
  invite,
  join,
  newRecord,
  newRecords,
  nextStatement,
  outcomeOf,
  pause,
  publication,
  rotate,
  rotation,
  signUp,
} from "./helpers/people";
import { DAY, onEveryRelay } from "./helpers/relays";

onEveryRelay((at) => {
  describe("after a restore from a backup", () => {
    test("devices that were ahead start again, even once the numbers have caught up", async () => {
      const owner = await signUp(at);
      const tracker = await createTracker(owner);
      const [writer, reader, behind] = [follower(owner), follower(owner), follower(owner)];
      const [old, lost] = newRecords(tracker, 2);
      await writer.push([old]);
      await Promise.all([writer.pull(), behind.pull()]);
      await at.backup();
      await writer.push([lost]);
      await reader.pull();
      await at.restore();

      const [one, two] = newRecords(tracker, 2);
      await behind.push([one]);
      await behind.push([two]);
      expect(await outcomeOf(writer.push([newRecord(tracker)]))).toBe("history_lost");
      const resets = [{ trackerId: tracker.trackerId, reason: "restored" }];
      for (const device of [writer, reader]) {
        expect(await device.pull()).toMatchObject({ resets, records: [old, one, two] });
      }
      expect((await writer.push([edited(lost)])).refused).toEqual([]);
      expect((await behind.pull()).resets).toEqual([]);
    });

    test("a lost account, tracker and member are all put back by their devices", async () => {
      await at.backup();
      const [pat, sam] = [await signUp(at), await signUp(at)];
      const tracker = await createTracker(pat);
      const { admission } = await join(tracker, sam);
      await rotate(tracker, [[sam, "viewer"]]);
      const { cursor } = await follower(sam).pull();
      await at.restore();

      expect(await outcomeOf(follower(pat).pull())).toBe("unknown_token");
      const [owner, member] = [await signUp(at, pat), await signUp(at, sam)];
      const since = [{ ...cursor[0], written: null }];
      expect((await member.relay.pull({ since, wait: 25 })).unknown).toEqual([tracker.trackerId]);
      const held = member.relay.pull({
        since: [{ ...since[0], revision: null, pulled: null }],
        wait: 25,
      });
      expect(await Promise.race([held, pause(100)])).toBeUndefined();

      const back = publication(tracker, [admission], grantsFor([member]));
      expect(await outcomeOf(member.relay.publishTracker(back))).toBe("unknown_tracker");
      await owner.relay.publishTracker(publication(tracker));
      const access = await member.relay.publishTracker(back);
      expect(access).toMatchObject({ statements: tracker.statements, grants: back.grants });
      expect((await held).trackers).toEqual([access]);
      expect(await outcomeOf(member.relay.push({ records: [newRecord(tracker)] }))).toBe(
        "wrong_role",
      );
    });

    test("any member can return a lost revoke, and a used invite is spent again", async () => {
      const [owner, stays, goes, late] = await Promise.all([1, 2, 3, 4].map(() => signUp(at)));
      const tracker = await createTracker(owner);
      await join(tracker, goes);
      const draft = await invite(tracker);
      await at.backup();
      const { code, ...accepted } = acceptance(draft, stays);
      await stays.relay.acceptInvite({ code, ...accepted });
      const admission = { ...accepted, invite: draft.request.invite };
      const beforeRevoke = publication({ ...tracker, statements: [...tracker.statements] }, [
        admission,
      ]);
      await rotate(tracker, [[stays, "editor"]]);
      await at.restore();

      await stays.relay.publishTracker(beforeRevoke);
      expect(await outcomeOf(late.relay.previewInvite({ code }))).toBe("gone");
      const { code: _, ...second } = acceptance(draft, late);
      const reused = { ...beforeRevoke, admissions: [{ ...second, invite: admission.invite }] };
      expect(await outcomeOf(late.relay.publishTracker(reused))).toBe("unknown_tracker");

      await stays.relay.publishTracker(publication(tracker));
      expect(await outcomeOf(goes.relay.getTracker({ trackerId: tracker.trackerId }))).toBe(
        "no_access",
      );
      expect((await owner.relay.publishTracker(beforeRevoke)).statements).toEqual(
        tracker.statements,
      );
    });

    test("a fork is refused, and settled by a statement above both branches", async () => {
      const owner = await signUp(at);
      const tracker = await createTracker(owner);
      const lost = { ...tracker, statements: [...tracker.statements, nextStatement(tracker)] };
      await rotate(tracker);
      expect(await outcomeOf(owner.relay.publishTracker(publication(lost)))).toBe("conflict");
      const settled = await owner.relay.revoke(await rotation(tracker, [], { generation: 7 }));
      expect(settled.statements).toHaveLength(3);
    });
  });

  describe("as time passes", () => {
    async function withTombstone() {
      const owner = await signUp(at);
      const tracker = await createTracker(owner);
      const [writer, reader] = [follower(owner), follower(owner)];
      const [kept, doomed] = newRecords(tracker, 2);
      await writer.push([kept, doomed]);
      await reader.pull();
      const resets = [{ trackerId: tracker.trackerId, reason: "expired" }];
      return {
        owner,
        tracker,
        writer,
        reader,
        kept,
        resets,
        tombstone: edited(doomed, { deleted: true }),
      };
    }

    test("a tombstone lasts 90 days, and a device that missed it is told", async () => {
      const { owner, writer, reader, kept, tombstone, resets } = await withTombstone();
      await writer.push([tombstone]);
      at.advance(89 * DAY);
      await at.cleanUp();
      expect(await follower(owner).pullAll()).toHaveLength(2);
      at.advance(DAY);
      await at.cleanUp();
      expect(await reader.pull({ limit: 1 })).toMatchObject({ resets, records: [kept] });
      expect(await reader.pull()).toMatchObject({ resets: [], records: [] });
    });

    test("so is one that stopped part of the way", async () => {
      const { tracker, writer, reader, tombstone, resets } = await withTombstone();
      await writer.push([newRecord(tracker), tombstone]);
      at.advance(89 * DAY);
      await reader.pull({ limit: 1 });
      at.advance(2 * DAY);
      await at.cleanUp();
      expect((await reader.pull()).resets).toEqual(resets);
    });

    test("a quiet tracker, or an old last write, resets nobody", async () => {
      const { tracker, writer, reader } = await withTombstone();
      await reader.push([newRecord(tracker)]);
      await Promise.all([writer.pull(), reader.pull()]);
      at.advance(400 * DAY);
      const record = newRecord(tracker);
      await reader.push([record]);
      await at.cleanUp();
      expect(await writer.pull()).toMatchObject({ resets: [], records: [record] });
      expect((await writer.push([newRecord(tracker)])).refused).toEqual([]);
    });
  });
});
