import {
  atHour,
  type DemoData,
  type DemoEntry,
  type DemoSchedule,
  type KeyedValues,
} from "@/dev/demo/model";

/** Each falls this many days before today, and again at every period before that. */
const SERVICES = [
  { work: ["oilChange", "filters"], daysAgo: 168, period: 182, cost: 129 },
  { work: ["tires"], daysAgo: 64, period: 182, cost: 60 },
  { work: ["inspection"], daysAgo: 230, period: 365, cost: 145 },
  { work: ["brakes"], daysAgo: 110, period: 730, cost: 310 },
];

const service = (work: string, months: number, distance: number | null): DemoSchedule => ({
  match: { type: ["service"], work: [work] },
  rule: {
    type: "service",
    months,
    distance,
    meterFieldId: "odometer",
    lastDay: null,
    lastReading: null,
  },
});

const FIRST_ODOMETER = 41_200;
/** What 1% of the battery takes from the socket, in kWh. */
const KWH_PER_POINT = 0.13;

/** A plug-in hybrid, so that the demo shows both fuel and charging. */
export const carDemo: DemoData = {
  // Costs and services say little in less than a year.
  days: 365,
  entriesPerDay: 0.45,
  *entries({ random, words, from, today }) {
    let odometer = FIRST_ODOMETER;
    let burnt = 0;
    for (let day = from; day <= today; day++) {
      const entry = (hour: number, values: KeyedValues): DemoEntry => ({
        at: atHour(day, hour + random.between(0, 1)),
        values,
      });
      const season = Math.cos((day / 365.25) * 2 * Math.PI);
      const driven = random.chance(0.06) ? random.whole(120, 260) : random.whole(15, 70);
      odometer += driven;
      burnt += (driven / 100) * (4.9 + season * 0.5 + random.between(-0.9, 0.9));

      if (burnt > 32) {
        const partial = random.chance(0.08);
        const litres = partial ? 15 : burnt;
        burnt -= litres;
        const place = random.whole(0, words.stations.length - 1);
        const cost = litres * (1.68 + place * 0.04 - season * 0.07 + random.between(-0.03, 0.03));
        const pump = {
          station: String(words.stations[place]),
          grade: random.pick(["E10", "E10", "E5"]),
        };
        const values = { type: "fuel", odometer, volume: litres * 1000, cost, ...pump };
        yield entry(17, partial ? { ...values, partial } : values);
      }
      for (const { work, daysAgo, period, cost } of SERVICES) {
        if ((today - day) % period !== daysAgo) continue;
        const values = { type: "service", odometer, work, cost, shop: random.pick(words.shops) };
        const isBeforeWinter = day % 365.25 > 182;
        const tireSet = String(words.tireSets[isBeforeWinter ? 0 : 1]);
        yield entry(9, work.includes("tires") ? { ...values, tireSet } : values);
      }
      if (random.chance(0.3)) {
        const [batteryFrom, batteryTo] = [random.whole(2, 25), random.pick([80, 100, 100])];
        const energy = Math.round((batteryTo - batteryFrom) * KWH_PER_POINT * 10) / 10;
        const [chargedAt, tariff] = random.chance(0.8)
          ? ["homeCharger", 0.29]
          : ["publicCharger", 0.55];
        const paid = { chargedAt, tariff, cost: energy * tariff };
        yield entry(19, { type: "charge", odometer, energy, batteryFrom, batteryTo, ...paid });
      }
      if (day % 30 === 0) yield entry(8, { type: "expense", category: "insurance", cost: 48 });
      if (random.chance(0.1)) {
        const category = random.pick(["parking", "parking", "tolls", "wash"]);
        yield entry(13, { type: "expense", category, cost: random.whole(6, 30) / 2 });
      }
    }
  },
  details: (purchaseDate) => ({
    make: "Kia Niro",
    drive: "plugIn",
    plate: "AB 123 CD",
    purchaseDate,
    purchasePrice: 21_500,
    purchaseOdometer: FIRST_ODOMETER,
  }),
  schedules: (_words, today) => [
    service("oilChange", 6, 10_000),
    service("inspection", 12, null),
    {
      match: { type: ["expense"], category: ["insurance"] },
      rule: { type: "date", day: today + 75, yearly: true, earlyDays: 30 },
    },
  ],
};
