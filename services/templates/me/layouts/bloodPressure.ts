// A log kept by hand, with both numbers in one column: `121/78`.
import type { Layout } from "@/services/templates/importHints";

const PRESSURE = "BP|Blood pressure|Blutdruck|RR|Tensión|Tensión arterial|Presión|Presión arterial";

export const bloodPressure: Layout = {
  headers: [PRESSURE],
  rewriter: () => (row) => {
    const cell = row.take(PRESSURE);
    const [, systolic = cell, diastolic] = /^([^/]+?) ?\/ ?(.+)$/.exec(cell) ?? [];
    return { systolic, diastolic };
  },
};
