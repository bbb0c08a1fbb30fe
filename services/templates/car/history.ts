import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { type Logged, listLogged } from "@/db/insights";
import type { Span } from "@/services/insights/model";
import { LOOK_BACK } from "@/services/insights/recent";

/**
 * The nearest entries on both sides of a span. Its first tank and first kilometres began before it,
 * and a later odometer reading can reveal a mistyped one inside it.
 */
export async function adjacentEntries(
  session: Session,
  tracker: TrackerWithFields,
  { from, to }: Span,
  kind?: string,
): Promise<Logged[]> {
  const near = { kind, limit: LOOK_BACK };
  const before = await listLogged(session, tracker, { ...near, days: { to: from - 1 } });
  const after = await listLogged(session, tracker, {
    ...near,
    days: { from: to + 1 },
    oldestFirst: true,
  });
  return [...before.reverse(), ...after];
}
