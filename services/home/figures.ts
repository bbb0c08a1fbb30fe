import type { TrackerWithFields } from "@/constants/model";
import type { Session } from "@/db/database";
import { currentGoals } from "@/services/goals/rules";
import type { Figure } from "@/services/insights/model";
import { loadHeadline, loadSummary } from "@/services/insights/summary";
import { templateOf } from "@/services/templates/registry";

/** Goals take the place of the general figures, which would say the same. */
export const leadsWithFigure = (tracker: TrackerWithFields): boolean =>
  tracker.homeFigure !== null ||
  templateOf(tracker)?.headline !== undefined ||
  currentGoals(tracker).length === 0;

/** The figures that the owner can put first on the Home card. */
export async function listHomeFigures(session: Session, tracker: TrackerWithFields) {
  const all = [...(await loadHeadline(session, tracker)), ...(await loadSummary(session, tracker))];
  return all.filter((figure, index) => all.findIndex(({ id }) => id === figure.id) === index);
}

/** The Home card's figures. The chosen one leads whenever the tracker has it. */
export async function loadHomeFigures(
  session: Session,
  tracker: TrackerWithFields,
): Promise<Figure[]> {
  const usual = await loadHeadline(session, tracker);
  if (tracker.homeFigure === null) return usual;
  const isChosen = ({ id }: Figure) => id === tracker.homeFigure;
  const chosen = usual.find(isChosen) ?? (await loadSummary(session, tracker)).find(isChosen);
  return chosen ? [chosen, ...usual.filter((figure) => !isChosen(figure))] : usual;
}
