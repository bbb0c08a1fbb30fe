// Foods tried, milestones and vaccinations: lists that cover all of history, whatever the range.

import { type Logged, listLogged } from "@/db/insights";
import { createNamedGroups } from "@/services/insights/groups";
import type { Figure, Section } from "@/services/insights/model";
import { amountOf, COUNT, figure, say, sayCount, sentences } from "@/services/insights/phrases";
import type { Finish, Scope } from "@/services/insights/scope";
import { groupBy, textOf } from "@/services/insights/series";
import { ageOn, birthDayOf } from "@/services/templates/baby/age";
import { fieldByKey, optionLabel } from "@/services/trackers/fields";

/** Three meals a day for over four years. */
const MOST_ENTRIES = 5000;

/** The first entries of a kind, up to the end of the period. The list fills as the period goes by. */
async function gatherFirst(scope: Scope, kind: string): Promise<Logged[]> {
  const { session, tracker, period } = scope;
  const before = { kind, days: { to: period.from - 1 }, limit: MOST_ENTRIES, oldestFirst: true };
  const first: Logged[] = [];
  const add = (entry: Logged) => first.length < MOST_ENTRIES && first.push(entry);
  scope.onEach(kind, add, await listLogged(session, tracker, before));
  return first;
}

const historyNote = ({ period }: Scope, entries: readonly Logged[]) =>
  entries.length === MOST_ENTRIES
    ? sayCount("notes.firstEntries", MOST_ENTRIES)
    : Number(entries[0]?.day) < period.from && say("notes.allHistory");

function foodsSection(scope: Scope, meals: readonly Logged[]): Section | null {
  const [food, reaction] = ["food", "reaction"].map((key) => fieldByKey(scope.tracker.fields, key));
  if (!food) return null;
  const foods = createNamedGroups(() => ({ name: "", day: 0, times: 0, noted: [] as string[] }));
  for (const meal of meals) {
    const noted = reaction && meal.values[reaction.id];
    for (const name of textOf(meal, food).split(/[,;]/)) {
      const tried = foods.of(name);
      if (tried.times++ === 0) Object.assign(tried, { name: name.trim(), day: meal.day });
      if (noted) tried.noted.push(...[noted].flat().map(String));
    }
  }
  foods.all.delete("");
  const rows = [...foods.all].map(([id, { name, day, times, noted }]): Figure => {
    const reactions = [...groupBy(noted, String)].map(([option, { length }]) =>
      say("withTimes", {
        what: reaction ? optionLabel(reaction, option) : option,
        times: sayCount("times", length),
      }),
    );
    return { id, label: name, value: { day }, note: [sayCount("meals", times), ...reactions] };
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

function eventsSection(
  scope: Scope,
  id: "milestones" | "vaccinations",
  key: string,
  events: readonly Logged[],
): Section | null {
  const field = fieldByKey(scope.tracker.fields, key);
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

export async function firstsSections(scope: Scope): Promise<Finish[]> {
  const meals = await gatherFirst(scope, "solids");
  const milestones = await gatherFirst(scope, "milestone");
  const vaccinations = await gatherFirst(scope, "vaccination");
  return [
    () => foodsSection(scope, meals),
    () => eventsSection(scope, "milestones", "milestone", milestones),
    () => eventsSection(scope, "vaccinations", "vaccine", vaccinations),
  ];
}
