// Foods tried, milestones and vaccinations: lists that cover all of history, whatever the range.

import { type Logged, listLogged } from "@/db/insights";
import type { Figure, Section } from "@/services/insights/model";
import {
  amountOf,
  COUNT,
  figure,
  present,
  say,
  sayCount,
  sentences,
} from "@/services/insights/phrases";
import type { Scope } from "@/services/insights/scope";
import { groupBy, textOf } from "@/services/insights/series";
import { ageOn, birthDayOf } from "@/services/templates/baby/age";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

/** Three meals a day for over four years. */
const MOST_ENTRIES = 5000;

const fromTheStart = ({ session, tracker, period }: Scope, kind: string) =>
  listLogged(session, tracker, {
    kind,
    days: { to: period.to },
    limit: MOST_ENTRIES,
    oldestFirst: true,
  });

const historyNote = ({ period }: Scope, entries: readonly Logged[]) =>
  entries.length === MOST_ENTRIES
    ? sayCount("notes.firstEntries", MOST_ENTRIES)
    : Number(entries[0]?.day) < period.from && say("notes.allHistory");

async function foodsSection(scope: Scope): Promise<Section | null> {
  const [food, reaction] = ["food", "reaction"].map((key) => fieldByKey(scope.tracker.fields, key));
  if (!food) return null;
  const meals = await fromTheStart(scope, "solids");
  const tastes = meals.flatMap((meal) =>
    textOf(meal, food)
      .split(/[,;]/)
      .map((name) => ({ name: name.trim(), meal }))
      .filter(({ name }) => name !== ""),
  );
  const rows = [...groupBy(tastes, ({ name }) => foldText(name))].map(([id, times]): Figure => {
    const noted = times
      .flatMap(({ meal }) => (reaction && meal.values[reaction.id]) ?? [])
      .map(String);
    const reactions = [...groupBy(noted, String)].map(([option, { length }]) =>
      say("withTimes", {
        what: reaction ? optionLabel(reaction, option) : option,
        times: sayCount("times", length),
      }),
    );
    return {
      id,
      label: times[0]?.name ?? id,
      value: { day: Number(times[0]?.meal.day) },
      note: [sayCount("meals", times.length), ...reactions],
    };
  });
  if (rows.length === 0) return null;
  return {
    id: "foods",
    topic: "feeding",
    title: say("sections.foods"),
    figures: [figure("total", amountOf(COUNT, rows.length))],
    chart: { type: "list", rows: rows.reverse() },
    note: sentences(say("notes.foods"), historyNote(scope, meals)),
  };
}

async function eventsSection(
  scope: Scope,
  id: "milestones" | "vaccinations",
  kind: string,
  key: string,
): Promise<Section | null> {
  const field = fieldByKey(scope.tracker.fields, key);
  const events = field ? await fromTheStart(scope, kind) : [];
  if (!field || events.length === 0) return null;
  const rows = events.map((event) => ({
    id: event.id,
    label: textOf(event, field),
    value: { day: event.day },
    note: ageOn(birthDayOf(scope.tracker), event.day) ?? undefined,
  }));
  return {
    id,
    topic: "health",
    title: say(`sections.${id}`),
    figures: [],
    chart: { type: "list", rows: rows.reverse() },
    note: sentences(say("notes.newestFirst"), historyNote(scope, events)),
  };
}

export const firstsSections = async (scope: Scope): Promise<Section[]> =>
  present([
    await foodsSection(scope),
    await eventsSection(scope, "milestones", "milestone", "milestone"),
    await eventsSection(scope, "vaccinations", "vaccination", "vaccine"),
  ]);
