import type { Layout } from "@/services/templates/importHints";
import { noteCell } from "@/services/templates/layoutCells";

export const daylio: Layout = {
  app: "Daylio",
  headers: ["full_date", "mood", "activities"],
  columns: { occurredAt: "full_date", time: "time", mood: "mood", activities: "activities" },
  addsOptionsTo: ["activities"],
  rewriter: () => (row) => {
    // These repeat the date.
    row.take("date");
    row.take("weekday");
    const note = noteCell(row.take("note_title"), row.take("note")).replace(/<br ?\/?>/g, "\n");
    return { type: "mood", note };
  },
};
