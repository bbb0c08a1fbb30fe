import { tallyOf } from "@/services/insights/pass";
import { present } from "@/services/insights/phrases";
import type { Finish, Scope } from "@/services/insights/scope";
import { chargingSections } from "@/services/templates/car/chargingSections";
import {
  categoriesSection,
  costsSection,
  distanceSection,
  gatherDriving,
} from "@/services/templates/car/costSections";
import { isElectric } from "@/services/templates/car/drive";
import { economyUnitOf, hasEconomy } from "@/services/templates/car/economy";
import { economyReport } from "@/services/templates/car/economyReport";
import { economySection, fillsSection } from "@/services/templates/car/fuelSections";
import { ownershipSection } from "@/services/templates/car/ownership";
import { priceSection, stationsSection } from "@/services/templates/car/prices";
import { carScopeOf } from "@/services/templates/car/scope";
import { serviceSections } from "@/services/templates/car/serviceSections";
import type { TemplateInsights } from "@/services/templates/template";
import { fieldByKey } from "@/services/trackers/fields";

async function carSections(whole: Scope): Promise<Finish[]> {
  const { session, tracker } = whole;
  const { fields } = tracker;
  const [odometer, volume, energy, cost] = ["odometer", "volume", "energy", "cost"].map((key) =>
    fieldByKey(fields, key),
  );
  const { scope, end } = await carScopeOf(whole);
  const driving = await gatherDriving(scope, odometer, cost);
  const unit = await economyUnitOf(session, tracker);
  const charges = tallyOf(scope, "charge");
  const isCharged = () => charges.count > 0 || isElectric(tracker);
  const ifTakingFuel = (finish: Finish) => () =>
    hasEconomy(fields) && (scope.hasFuel || !isCharged()) && finish();
  return present<Finish>([
    end,
    ifTakingFuel(economySection(scope, unit)),
    cost && volume && priceSection(scope, "fuel", cost, volume),
    cost && volume && stationsSection(scope, "fuel", cost, volume),
    ifTakingFuel(fillsSection(scope, unit)),
    ...(energy ? chargingSections(scope, energy, isCharged) : []),
    cost && energy && stationsSection(scope, "charging", cost, energy),
    cost && costsSection(scope, cost, driving),
    cost && (() => ownershipSection(scope, cost)),
    cost && categoriesSection(scope, cost),
    odometer && (() => distanceSection(scope, odometer, driving().driven)),
    () => serviceSections(scope),
  ]);
}

export const carInsights: TemplateInsights = {
  topics: ["fuel", "charging", "costs", "service", "overview"],
  // Only a plug-in hybrid has both.
  optionalTopics: ["fuel", "charging"],
  schedulesTopic: "service",
  firstRange: "year",
  topicOfKind: {
    fuel: "fuel",
    charge: "charging",
    service: "service",
    expense: "costs",
    reading: "costs",
  },
  replaces: [
    ...["fuel", "charge", "service", "expense", "reading"].flatMap((kind) => [
      `${kind}.odometer`,
      `${kind}.cost`,
    ]),
    ...["volume", "unitPrice", "station", "partial", "missed"].map((key) => `fuel.${key}`),
    ...["energy", "chargedAt", "tariff", "batteryFrom", "batteryTo", "station"].map(
      (key) => `charge.${key}`,
    ),
    "service.tireSet",
    "service.work",
    "service.shop",
    "expense.category",
  ],
  sections: carSections,
  commandReport: economyReport,
};
