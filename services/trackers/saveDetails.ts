import { dequal } from "dequal";
import type { Details } from "@/constants/model";
import type { Transaction } from "@/db/database";
import { reviseRow } from "@/db/records";
import { trackers } from "@/db/schema/records";
import type { Context } from "@/services/context";
import { refuseIfAny } from "@/services/errors";
import { trackerToManage } from "@/services/trackers/access";
import { nameProblems } from "@/services/trackers/draft";

/** By key. Null empties a detail, and one that is left out stays as it is. */
export type DetailChanges = Record<string, Details[string] | null>;

export async function writeDetails(
  tx: Transaction,
  id: string,
  changes: DetailChanges,
  newName?: string,
): Promise<void> {
  const { fields: _, ...row } = await trackerToManage(tx, id);
  const name = newName?.trim() ?? row.name;
  refuseIfAny(nameProblems(name));
  const filled = Object.entries({ ...row.details, ...changes }).flatMap(([key, value]) =>
    value === null ? [] : [[key, value] as const],
  );
  const details = filled.length > 0 ? Object.fromEntries(filled) : null;
  if (name === row.name && dequal(details, row.details)) return;
  await reviseRow(tx, trackers, row, { name, details });
}

export const saveDetails = (ctx: Context, id: string, changes: DetailChanges, name?: string) =>
  ctx.db.write((tx) => writeDetails(tx, id, changes, name));
