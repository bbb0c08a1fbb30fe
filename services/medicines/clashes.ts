// Doses that two devices logged without knowing of each other. Every device works them out from
// the same entries, so both people are told and nothing more has to be sent.
import type { Criterion } from "@/constants/schedule";
import type { Session } from "@/db/database";
import type { StoredTracker } from "@/db/trackers";
import { minuteOf } from "@/services/medicines/asNeeded";
import {
  type Conflict,
  conflictsOf,
  conflictWindowOf,
  medicineIn,
} from "@/services/medicines/conflicts";
import { medicineMatch } from "@/services/medicines/fields";
import { readAnswers } from "@/services/schedules/answers";
import { findLogged, type Logged, upToNow } from "@/services/schedules/history";
import { isKnown, isSameMatch } from "@/services/schedules/match";
import { DAY, type Moment } from "@/utils/time";

interface Clash {
  key: string;
  name: string;
  /** The later of the two. */
  dose: Logged;
  conflicts: Conflict[];
}

const SHOWN_FOR = 4 * DAY;

/**
 * The key is known before the dose is saved, so that a user who confirmed the dose is not warned
 * about it again.
 */
export const clashKey = (dose: Pick<Moment, "occurredAt">, { other }: Conflict): string =>
  `clash:${other.id}:${minuteOf(dose)}`;

/** Those of the past days that this device's user has not dismissed, newest first. */
export async function listClashes(session: Session, tracker: StoredTracker): Promise<Clash[]> {
  const { fields, ownerUserId } = tracker;
  if (ownerUserId === null) return [];
  const { now } = session;
  const asNeeded = tracker.schedules.filter(isKnown).filter(({ rule }) => rule.type === "asNeeded");
  const recent = new Map<string, Logged>();
  for (const match of [medicineMatch(fields), ...asNeeded.map((one) => one.match)]) {
    const span = upToNow(now - SHOWN_FOR, now);
    const doses = match ? await findLogged(session, tracker, match, span) : [];
    for (const dose of doses) if (!dose.skipped) recent.set(dose.id, dose);
  }
  if (recent.size === 0) return [];

  const answers = await readAnswers(session);
  const author = ({ loggedBy, authorDeviceId }: Logged) =>
    `${loggedBy ?? ownerUserId}/${authorDeviceId}`;
  const histories: { match: Criterion[]; doses: Logged[] }[] = [];
  const clashes: Clash[] = [];
  for (const dose of recent.values()) {
    const medicine = medicineIn(tracker, dose.values);
    if (!medicine) continue;
    let history = histories.find((one) => isSameMatch(one, medicine));
    if (!history) {
      const span = upToNow(now - SHOWN_FOR - conflictWindowOf(fields, medicine), now);
      const { match } = medicine;
      history = { match, doses: await findLogged(session, tracker, match, span) };
      histories.push(history);
    }
    const before = history.doses.filter(
      ({ occurredAt, id }) =>
        occurredAt < dose.occurredAt || (occurredAt === dose.occurredAt && id < dose.id),
    );
    const isOthers = (other: Logged) => author(other) !== author(dose);
    if (!before.some(isOthers)) continue;
    const isInDay = (other: Logged) => dose.occurredAt - other.occurredAt < DAY;
    const conflicts = conflictsOf(fields, medicine, dose, before).filter(({ reason, other }) =>
      reason === "overLimit" ? before.filter(isInDay).some(isOthers) : isOthers(other),
    );
    const key = conflicts[0] && clashKey(dose, conflicts[0]);
    if (!key || key in answers) continue;
    clashes.push({ key, name: medicine.name, dose, conflicts });
  }
  return clashes.sort((a, b) => b.dose.occurredAt - a.dose.occurredAt);
}
