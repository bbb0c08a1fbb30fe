import { type EntryFilter, listEntries, type TrackerDays } from "@/db/entries";
import type { EntryRow } from "@/db/schema/records";
import type { Context } from "@/services/context";
import { createPace } from "@/utils/pace";

const PAGE = 500;

/** All matching entries, oldest first. No page is empty, and logging goes on between them. */
export async function* entryPages(ctx: Context, tracker: TrackerDays, filter: EntryFilter = {}) {
  const pace = createPace();
  let after: EntryRow | undefined;
  do {
    const query = { ...filter, after, limit: PAGE, oldestFirst: true };
    const page = await ctx.db.read((session) => listEntries(session, tracker, query));
    after = page[PAGE - 1];
    if (page.length > 0) yield page;
    await pace();
  } while (after);
}
