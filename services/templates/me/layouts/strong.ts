import type { Layout } from "@/services/templates/importHints";
import { secondsCell } from "@/services/templates/layoutCells";
import { setCells } from "@/services/templates/me/layouts/sets";

export const strong: Layout = {
  app: "Strong",
  headers: ["Exercise Name", "Set Order", "Reps"],
  columns: { occurredAt: "Date", note: "Notes" },
  rewriter: () => (row) => {
    // A set has its number here, or W, D or F for a warm-up, a drop set or one to failure.
    const order = row.peek("Set Order");
    if (/^(rest timer|note)$/i.test(order)) return "notAnEntry";
    if (/^(\d+|w)$/i.test(order)) row.take("Set Order");
    return setCells({
      name: row.take("Exercise Name"),
      reps: row.amount("Reps"),
      load: row.amount("Weight", row.take("Weight Unit")),
      distance: row.amount("Distance", row.take("Distance Unit")),
      duration: secondsCell(row.take("Seconds")),
      isWarmup: /^w$/i.test(order),
    });
  },
};
