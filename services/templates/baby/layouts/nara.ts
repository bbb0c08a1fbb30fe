// Nara has a group of columns for each type, and leaves out the groups that a file does not use.

import { momentToIso, readDate } from "@/services/csv/cells/dates";
import { wordsOf } from "@/services/csv/cells/words";
import {
  diaperNamed,
  doseCells,
  takeColor,
  takeMilk,
} from "@/services/templates/baby/layouts/cells";
import type { Cells, Layout, LayoutRow } from "@/services/templates/importHints";
import { secondsCell, sumCell } from "@/services/templates/layoutCells";
import { DAY, HOUR, MINUTE } from "@/utils/time";

/** The local time and the instant together give the offset of the place. */
function start(row: LayoutRow): string {
  const [local, epoch] = [row.take("Start Date/time"), row.take("Start Date/time (Epoch)")];
  const stamp = readDate(local, "month-first");
  const ahead = stamp?.clock ? stamp.day * DAY + stamp.clock.ms - Number(epoch) : Number.NaN;
  if (!/^\d{13}$/.test(epoch)) return local;
  if (!(Math.abs(ahead) <= 14 * HOUR)) return epoch;
  const utcOffset = Math.round(ahead / (15 * MINUTE)) * 15;
  return momentToIso({ occurredAt: Number(epoch), utcOffset });
}

const amount = (row: LayoutRow, column: string) =>
  row.amount(column, row.take(`${column} Unit`).replace(/^fl ?oz$/i, "US fl oz"));

const seconds = (row: LayoutRow, column: string) => secondsCell(row.take(column));

function duration(row: LayoutRow, group: string): string {
  row.take(`${group} End Date/time`);
  row.take(`${group} End Date/time (Epoch)`);
  return seconds(row, `${group} Duration`);
}

const breastfeed = (row: LayoutRow, group: string): Cells => ({
  type: "breastfeed",
  left: seconds(row, `${group} Left Duration`),
  right: seconds(row, `${group} Right Duration`),
  // A side that was typed in is written as `LEFT.nonTimer`.
  lastSide: row.take(`${group} End Side`).split(".")[0],
});

function bottle(row: LayoutRow, group: string): Cells {
  const parts = ["Breast Milk", "Formula"].map((milk) => amount(row, `${group} ${milk} Volume`));
  const total = amount(row, `${group} Volume`);
  return {
    type: "bottle",
    milk: takeMilk(row, `${group} Type`),
    amount: sumCell(...parts) || total,
  };
}

function medical(row: LayoutRow): Cells[] {
  const medicine = row.take("[Medical] Medication");
  const dose = doseCells(row.take("[Medical] Dose"), row.take("[Medical] Dose Unit"));
  const temperature = amount(row, "[Medical] Temperature");
  return [
    ...(medicine ? [{ type: "medicine", medicine, ...dose }] : []),
    ...(temperature ? [{ type: "temperature", temperature }] : []),
  ];
}

function entriesOf(row: LayoutRow, type: string): Cells[] {
  switch (wordsOf(type).join(" ")) {
    case "breastfeed":
      return [breastfeed(row, "[Breastfeed]")];
    case "bottle feed":
      return [bottle(row, "[Bottle Feed]")];
    case "combo feed": {
      const isOwnGroup = row.header("[Combo Feed] Left Duration") !== "";
      return [
        breastfeed(row, isOwnGroup ? "[Combo Feed]" : "[Breastfeed]"),
        bottle(row, isOwnGroup ? "[Combo Feed]" : "[Bottle Feed]"),
      ];
    }
    case "solid feed":
      return [{ type: "solids", food: row.take("[Solid Feed] Food") }];
    case "diaper": {
      const diaperColor = takeColor(row, "[Diaper] Dirty Color");
      return [{ type, diaper: diaperNamed(row.take("[Diaper] Type")), diaperColor }];
    }
    case "sleep":
      return [{ type, duration: duration(row, "[Sleep]") }];
    case "pump": {
      const [leftAmount = "", rightAmount = "", total] = ["Left", "Right", "Total"].map((part) =>
        amount(row, `[Pump] ${part} Volume`),
      );
      const pumped = total || sumCell(leftAmount, rightAmount);
      return [{ type, leftAmount, rightAmount, amount: pumped, duration: duration(row, "[Pump]") }];
    }
    case "growth": {
      const [weight, length, head] = ["Weight", "Height", "Head Size"].map((name) =>
        amount(row, `[Growth] ${name}`),
      );
      return [{ type, weight, length, head }];
    }
    case "medical":
      return medical(row);
    case "vaccine":
      return [{ type: "vaccination", vaccine: row.take("[Vaccine] Vaccine") }];
    case "milestone":
    case "baby first":
      return [
        { type: "milestone", milestone: row.take("[Milestone] Milestone|[Baby First] Baby First") },
      ];
    default:
      return [{ type: row.take("[Routine] Routine") || type }];
  }
}

export const nara: Layout = {
  app: "Nara",
  headers: ["Type", "Start Date/time (Epoch)"],
  rewriter: () => (row) => {
    const [type, subject] = [row.take("Type"), row.take("Profile Name")];
    for (const internal of ["Time Zone", "_familyKey", "_profileKey", "_activityKey"])
      row.take(internal);
    if (/^profile$/i.test(type)) {
      const birthDate = readDate(row.take("[Profile] Birth Date"), "month-first")?.day;
      return birthDate === undefined ? [] : { subject, details: { birthDate } };
    }
    const shared = { subject, occurredAt: start(row), note: row.take("Note") };
    const entries = entriesOf(row, type);
    return (entries.length > 0 ? entries : [{ type }]).map((cells) => ({ ...shared, ...cells }));
  },
};
