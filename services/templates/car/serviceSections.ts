import type { Field } from "@/constants/model";
import { type Logged, listLogged } from "@/db/insights";
import type { Section } from "@/services/insights/model";
import { amountOf, present, say, sayCount } from "@/services/insights/phrases";
import { kindLabel, type Scope } from "@/services/insights/scope";
import { dataOf, groupBy } from "@/services/insights/series";
import { carMeasure } from "@/services/templates/car/odometer";
import { tiresSection } from "@/services/templates/car/tires";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";

const MOST_SERVICES = 1000;

/** Each kind of work with every time it was done, the most recent first, whatever the range. */
function workSections({ tracker }: Scope, work: Field, services: Logged[]): Section[] {
  const [odometer, cost, shop] = ["odometer", "cost", "shop"].map((key) =>
    fieldByKey(tracker.fields, key),
  );
  const jobs = services.flatMap((entry) =>
    [entry.values[work.id] ?? []].flat().map((job) => ({ job: String(job), entry })),
  );
  const amountIn = (entry: Logged, field?: Field) =>
    field ? dataOf([entry], field).map(({ value }) => amountOf(carMeasure(field), value)) : [];
  if (jobs.length === 0) {
    const title = kindLabel(tracker, "service");
    return [
      {
        id: "service",
        topic: "service",
        title,
        figures: [],
        chart: null,
        note: say("needs.service"),
      },
    ];
  }
  return [...groupBy(jobs, ({ job }) => job)].map(([job, times]) => ({
    id: `service.${job}`,
    topic: "service",
    title: [optionLabel(work, job), sayCount("times", times.length)],
    figures: [],
    chart: {
      type: "list",
      rows: times.map(({ entry }) => ({
        id: entry.id,
        label: { day: entry.day },
        value: amountIn(entry, odometer)[0] ?? null,
        note: [...amountIn(entry, cost), String((shop && entry.values[shop.id]) ?? "")],
      })),
    },
    note: say("notes.service"),
  }));
}

export async function serviceSections(scope: Scope): Promise<Section[]> {
  const { session, tracker, period } = scope;
  const query = { kind: "service", days: { to: period.to }, limit: MOST_SERVICES };
  const services = await listLogged(session, tracker, query);
  const work = fieldByKey(tracker.fields, "work");
  return present([
    await tiresSection(scope, services),
    ...(work ? workSections(scope, work, services) : []),
  ]);
}
