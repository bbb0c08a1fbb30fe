import type { Session } from "@/db/database";
import type { Context } from "@/services/context";
import { chooseFigureSetting, readFigureSetting } from "@/services/insights/figureSettings";
import { SECOND } from "@/utils/time";

/** In seconds. */
export const REST_LENGTHS = [60, 90, 120, 180, 300];
const USUAL_REST = 120;
const SETTING = "restSeconds";

export async function readRestLength(session: Session, trackerId: string): Promise<number> {
  const chosen = Number(await readFigureSetting(session, SETTING, trackerId));
  return REST_LENGTHS.includes(chosen) ? chosen : USUAL_REST;
}

export const chooseRestLength = (ctx: Context, trackerId: string, seconds: number) =>
  chooseFigureSetting(ctx, SETTING, trackerId, String(seconds));

/** Whole seconds, from the stored time of the last set, so that it survives a restart. */
export const restLeft = (lastSetAt: number, restLength: number, now: number): number =>
  Math.max(0, Math.ceil(restLength - (now - lastSetAt) / SECOND));
