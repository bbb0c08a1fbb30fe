import type { Field, Tracker } from "@/constants/model";
import type { Session } from "@/db/database";
import { listTrackers, type StoredTracker } from "@/db/trackers";
import { listReplacedVersions, type ReplacedVersion } from "@/services/versions/conflicts";
import {
  type EntryVersion,
  type EntryWithPhotos,
  readEntryHistory,
} from "@/services/versions/history";

/** More appear as these are decided. */
const SHOWN_AT_ONCE = 30;

/** One that the first release stored has no goals, details or Home figure. */
export type TrackerVersion = Pick<
  Tracker,
  "name" | "icon" | "color" | "dayStartHour" | "schedules"
> &
  Partial<Pick<Tracker, "goals" | "details" | "homeFigure">>;

/** `current` is missing if the record has been deleted since. */
type Pair<Kind, Version> = { kind: Kind; replaced: Version; current?: Version };
export type Versions =
  | Pair<"entry", EntryWithPhotos>
  | Pair<"field", Field>
  | Pair<"tracker", TrackerVersion>;

/** For an entry, `saved` tells who saved each of the two versions, and when. */
type Compared = Versions & { saved?: { replaced: EntryVersion; current?: EntryVersion } };
export type Comparison = Compared & { id: string; tracker: StoredTracker };

async function entryVersions(
  session: Session,
  { id, trackerId, recordId }: ReplacedVersion,
): Promise<Compared | undefined> {
  const { current, earlier } = await readEntryHistory(session, trackerId, recordId);
  const replaced = earlier.find((version) => version.id === id);
  return (
    replaced && {
      kind: "entry",
      replaced: replaced.entry,
      current: current?.entry,
      saved: { replaced, current },
    }
  );
}

async function versionsOf(
  session: Session,
  tracker: StoredTracker,
  version: ReplacedVersion,
): Promise<Compared | undefined> {
  if (version.kind === "entry") return entryVersions(session, version);
  if (version.kind === "tracker")
    return { kind: "tracker", replaced: version.content, current: tracker };
  return {
    kind: "field",
    replaced: { ...version.content, id: version.recordId, trackerId: tracker.id },
    current: tracker.fields.find(({ id }) => id === version.recordId),
  };
}

/** The newest replaced versions, each with what stands in its place. */
export async function listComparisons(session: Session): Promise<Comparison[]> {
  const trackers = await listTrackers(session);
  const comparisons: Comparison[] = [];
  for (const version of await listReplacedVersions(session)) {
    const tracker = trackers.find(({ id }) => id === version.trackerId);
    const versions = tracker && (await versionsOf(session, tracker, version));
    if (!versions) continue;
    comparisons.push({ id: version.id, tracker, ...versions });
    if (comparisons.length === SHOWN_AT_ONCE) break;
  }
  return comparisons;
}
