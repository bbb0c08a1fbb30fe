import { type Logged, listLogged } from "@/db/insights";
import type { Figure, Section } from "@/services/insights/model";
import { amountOf, say, sentences } from "@/services/insights/phrases";
import { LOOK_BACK } from "@/services/insights/recent";
import type { Scope } from "@/services/insights/scope";
import { groupBy, storedNumber, textOf } from "@/services/insights/series";
import { carMeasure, lastOrderedReading } from "@/services/templates/car/odometer";
import { fieldByKey } from "@/services/trackers/fields";
import { fromBase } from "@/services/trackers/units";
import { sum } from "@/utils/numbers";
import { foldText } from "@/utils/text";

/** Each change of tires costs a query if it has no odometer of its own. */
const MOST_FITTINGS = 100;

/** A set is on the car from the service that names it until a service names another. `services` is newest first. */
export async function tiresSection(
  { session, tracker, period }: Scope,
  services: readonly Logged[],
): Promise<Section | null> {
  const [set, odometer] = ["tireSet", "odometer"].map((key) => fieldByKey(tracker.fields, key));
  if (!set || !odometer) return null;
  const nameOf = (entry: Logged) => textOf(entry, set);
  const fittings = services.filter((entry) => nameOf(entry) !== "").slice(0, MOST_FITTINGS);
  if (fittings.length === 0) return null;

  const readingBy = async (bound: { until: number } | { days: { to: number } }) =>
    lastOrderedReading(
      await listLogged(session, tracker, { ...bound, limit: LOOK_BACK }),
      odometer,
    );
  const spells: { entry: Logged; km: number | null }[] = [];
  let end = await readingBy({ days: { to: period.to } });
  for (const entry of fittings) {
    const start = storedNumber(entry, odometer) ?? (await readingBy({ until: entry.occurredAt }));
    spells.push({ entry, km: start !== null && end !== null && end >= start ? end - start : null });
    end = start;
  }

  const rows = [...groupBy(spells, ({ entry }) => foldText(nameOf(entry)))].flatMap(
    ([id, own], place): Figure | [] => {
      const [latest, measured] = [own[0]?.entry, own.flatMap(({ km }) => km ?? [])];
      if (!latest) return [];
      const distance = amountOf(carMeasure(odometer), fromBase(sum(measured), odometer.unit));
      return {
        id,
        label: nameOf(latest),
        value: measured.length > 0 ? distance : null,
        note: say(place === 0 ? "tires.fitted" : "tires.lastFitted", { day: { day: latest.day } }),
      };
    },
  );
  return {
    id: "tires",
    topic: "service",
    title: say("sections.tires"),
    figures: [],
    chart: { type: "list", rows },
    note: sentences(
      say("notes.tires"),
      spells.some(({ km }) => km === null) && say("notes.tiresUnmeasured"),
    ),
  };
}
