import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Logged, listLogged } from "@/db/insights";
import type { Span } from "@/services/insights/model";
import { LOOK_BACK } from "@/services/insights/recent";

/**
 * A span's entries with their neighbours on both sides, oldest first: its first tank and its first
 * kilometres began before it, and a later odometer can show that one within it was mistyped.
 */
export async function withAdjacentEntries(
  session: Session,
  tracker: TrackerWithFields,
  { from, to }: Span,
  within: readonly Logged[],
  kind?: string,
): Promise<Logged[]> {
  const near = { kind, limit: LOOK_BACK };
  const before = await listLogged(session, tracker, { ...near, days: { to: from - 1 } });
  const after = await listLogged(session, tracker, {
    ...near,
    days: { from: to + 1 },
    oldestFirst: true,
  });
  return [...before.reverse(), ...within, ...after];
}
