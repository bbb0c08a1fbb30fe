import type { Layout } from "@/services/templates/importHints";
import { secondsCell } from "@/services/templates/layoutCells";
import { setCells } from "@/services/templates/me/layouts/sets";

export const hevy: Layout = {
  app: "Hevy",
  headers: ["start_time", "exercise_title", "set_type"],
  columns: { occurredAt: "start_time", note: "exercise_notes" },
  rewriter: () => (row) => {
    const type = row.peek("set_type").toLowerCase();
    if (type === "normal" || type === "warmup") row.take("set_type");
    row.take("set_index");
    return setCells({
      name: row.take("exercise_title"),
      reps: row.amount("reps"),
      load: row.amount("weight_kg|weight_lbs"),
      distance: row.amount("distance_km|distance_miles|distance_meters"),
      duration: secondsCell(row.take("duration_seconds")),
      isWarmup: type === "warmup",
    });
  },
};
