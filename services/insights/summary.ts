import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { listLogged } from "@/db/insights";
import { activityFigures } from "@/services/goals/activity";
import type { Figure } from "@/services/insights/model";
import { ago, figure, say } from "@/services/insights/phrases";
import { fieldFigures, sinceEachKind } from "@/services/insights/recent";
import { fieldsInKinds } from "@/services/insights/scope";
import { usualGaps } from "@/services/insights/usualGap";
import { templateOf } from "@/services/templates/registry";
import { kindFieldOf } from "@/services/trackers/fields";

/** Few enough that history starts on the first screen. Insights has the rest. */
const MOST_FIGURES = { fields: 3, kinds: 3, added: 2, headline: 2, activity: 2, gaps: 2 };

function gapFigures(session: Session, tracker: TrackerWithFields, most: number) {
  const kinds = kindFieldOf(tracker.fields)?.options ?? [];
  return usualGaps(session, tracker, kinds.length > 0 ? kinds : [null], most);
}

async function plainSummary(session: Session, tracker: TrackerWithFields): Promise<Figure[]> {
  const [last] = await listLogged(session, tracker, { until: session.now, limit: 1 });
  if (!last) return [figure("lastEntry", null, say("needs.entry"))];
  const kinds = kindFieldOf(tracker.fields)?.options ?? [];
  return [
    ...(await fieldFigures(session, tracker, fieldsInKinds(tracker), MOST_FIGURES.fields)),
    figure("lastEntry", ago(last, session.now)),
    ...(await gapFigures(session, tracker, MOST_FIGURES.gaps)),
    ...(await activityFigures(session, tracker)).slice(0, MOST_FIGURES.activity),
    ...(await sinceEachKind(session, tracker, kinds)).slice(0, MOST_FIGURES.kinds),
  ];
}

/** The generic figures of the fields and kinds that the user added to a template. */
async function addedFigures(session: Session, tracker: TrackerWithFields, builtIn: string[]) {
  const kinds = kindFieldOf(tracker.fields)?.options.filter((kind) => !builtIn.includes(kind));
  const subjects = fieldsInKinds(tracker).filter(
    ({ field, kind }) => field.key === null || (kind !== null && !builtIn.includes(kind)),
  );
  return [
    ...(await fieldFigures(session, tracker, subjects, MOST_FIGURES.added)),
    ...(await sinceEachKind(session, tracker, kinds ?? [])),
  ].slice(0, MOST_FIGURES.added);
}

/** The figures above a tracker's history. The first is the one that leads. */
export async function loadSummary(session: Session, tracker: TrackerWithFields): Promise<Figure[]> {
  const template = templateOf(tracker);
  const figures = (await template?.summary?.(session, tracker)) ?? [];
  if (figures.length === 0) return plainSummary(session, tracker);
  const builtIn = template?.fields[0]?.options ?? [];
  return [...figures, ...(await addedFigures(session, tracker, builtIn))];
}

/** The figures of a tracker's Home card, most useful first. The card itself says when it was last used. */
export async function loadHeadline(session: Session, tracker: TrackerWithFields) {
  const own = await templateOf(tracker)?.headline?.(session, tracker);
  if (own?.length) return own;
  if (own) return activityFigures(session, tracker);
  const ofFields = await fieldFigures(
    session,
    tracker,
    fieldsInKinds(tracker),
    MOST_FIGURES.headline,
  );
  return [
    ...(ofFields.length > 0 ? ofFields : await gapFigures(session, tracker, 1)),
    ...(await activityFigures(session, tracker)),
  ];
}
