import { jot } from "@/__tests__/helpers/syncScenes";
import { templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { testWorld } from "@/__tests__/helpers/testWorld";
import { signOut } from "@/services/account/signIn";
import {
  dismissBackupNotice,
  noteBackupSaved,
  readBackupNotice,
} from "@/services/backup/protection";
import { deleteTracker } from "@/services/trackers/trackers";
import { DAY } from "@/utils/time";

const noticeOn = (ctx) => ctx.db.read(readBackupNotice);

async function withEntries(ctx, count) {
  const baby = await templateTracker(ctx, "baby");
  for (let made = 0; made < count; made++) await jot({ ctx }, baby, "");
  return baby;
}

test("the notice comes at 20 entries, and a month after it was dismissed", async () => {
  const ctx = await testContext();
  const baby = await withEntries(ctx, 19);
  expect(await noticeOn(ctx)).toBeNull();
  await jot({ ctx }, baby, "");
  expect(await noticeOn(ctx)).toEqual({ backedUpAt: null });
  await dismissBackupNotice(ctx);
  ctx.clock.advance(29 * DAY);
  expect(await noticeOn(ctx)).toBeNull();
  ctx.clock.advance(DAY);
  expect(await noticeOn(ctx)).toEqual({ backedUpAt: null });
  await deleteTracker(ctx, baby.id);
  expect(await noticeOn(ctx)).toBeNull();
});

test("after a backup it returns only once a month has passed and there is something new", async () => {
  const ctx = await testContext();
  const baby = await withEntries(ctx, 20);
  const backedUpAt = ctx.now();
  await noteBackupSaved(ctx, backedUpAt, "words");
  ctx.clock.advance(60 * DAY);
  expect(await noticeOn(ctx)).toBeNull();
  await jot({ ctx }, baby, "");
  expect(await noticeOn(ctx)).toEqual({ backedUpAt });
});

test("sync counts as protection only while it is on", async () => {
  const ann = await testWorld().person("ann");
  await withEntries(ann.ctx, 20);
  expect(await noticeOn(ann.ctx)).toBeNull();
  await signOut(ann.engine);
  expect(await noticeOn(ann.ctx)).toEqual({ backedUpAt: null });
});
