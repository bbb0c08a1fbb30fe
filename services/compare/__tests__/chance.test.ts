import { probit } from "simple-statistics";
import { seededRandom } from "@/dev/demo/random";
import { compare, isAssociated } from "@/services/compare/comparisons";

const [HISTORIES, DAYS, FACTORS] = [200, 90, 20];
const days = Array.from({ length: DAYS }, (_, day) => day);

const figureOf = (id, type, values) => ({
  id,
  trackerId: "own",
  source: `own/${id}`,
  factorName: id,
  type,
  byDay: new Map(values.flatMap((value, day) => (value ? [[day, value]] : []))),
});

/** Factor 0 is on a third of the days. Every fourth of the others comes in runs of about two weeks. */
function linksIn(seed, { difference = 0, daysLater = 0, isSymptom = false } = {}) {
  const random = seededRandom(Math.imul(seed + 1, 2654435761));
  const normal = () => probit(random.between(0, 1));
  const factors = Array.from({ length: FACTORS }, (_, index) => {
    if (index === 0) {
      const order = days.map((day) => [random.between(0, 1), day]).sort((a, b) => a[0] - b[0]);
      return order.map(([, rank]) => Number(rank < DAYS / 3));
    }
    const share = random.between(0.1, 0.6);
    let isOn = random.chance(share);
    return days.map(() => {
      if (index % 4 !== 0 || random.chance(0.15)) isOn = random.chance(share);
      return Number(isOn);
    });
  });
  // The level wanders by about half a point, over weeks.
  let level = 0.5 * normal();
  const values = days.map((day) => {
    level = 0.95 * level + 0.16 * normal();
    const planted = difference * ((factors[0][day - daysLater] ?? 0) - 1 / 3);
    const felt = level + planted + 0.95 * normal();
    return isSymptom ? Number(felt > 1.2) : Math.min(5, Math.max(1, Math.round(3 + felt)));
  });
  const outcome = figureOf("outcome", isSymptom ? "event" : "amount", values);
  const history = {
    from: 0,
    to: DAYS,
    figures: [outcome, ...factors.map((marks, index) => figureOf(`${index}`, "event", marks))],
    inUse: new Map([["own", { from: 0, to: DAYS }]]),
    sources: new Map(),
  };
  return compare(history, outcome).flatMap(({ figure, splits }) =>
    splits.filter(isAssociated).map(({ timing, verdict }) => `${figure.id} ${timing} ${verdict}`),
  );
}

function shareOfHistories(settings, counts) {
  const seeds = Array.from({ length: HISTORIES }, (_, seed) => seed);
  return seeds.filter((seed) => counts(linksIn(seed, settings))).length / HISTORIES;
}

test.each([
  ["a drifting mood", {}],
  ["a symptom that comes in spells", { isSymptom: true }],
])("unrelated factors seldom show any link with %s", (_, settings) => {
  expect(shareOfHistories(settings, (links) => links.length > 0)).toBeLessThanOrEqual(0.1);
});

test("a difference of one point in five, on a third of the days, is mostly found", () => {
  const found = shareOfHistories({ difference: 1 }, (links) => links.includes("0 sameDay higher"));
  expect(found).toBeGreaterThanOrEqual(0.8);
});
