import { templateTracker, testContext } from "@/__tests__/helpers/testContext";
import { listLogged } from "@/db/insights";
import { defineSetting } from "@/db/settings";
import { listTrackers } from "@/db/trackers";

test("a watched read names the tables and settings that it used, and no others", async () => {
  const ctx = await testContext();
  const tracker = await templateTracker(ctx, "car");
  async function watchedBy(query) {
    const tables = new Set();
    await ctx.db.readWatched(query, (table) => tables.add(table));
    return [...tables].sort();
  }
  const setting = defineSetting("colour");

  expect(await watchedBy(listTrackers)).toEqual(["fields", "trackers"]);
  expect(await watchedBy((session) => listLogged(session, tracker, {}))).toEqual(["entries"]);
  expect(await watchedBy(setting.get)).toEqual(["settings", setting.table]);
});
