/** Material Community Icons for the templates' kinds and buttons, by option value. */
export const KIND_ICONS: ReadonlyMap<unknown, string> = new Map(
  Object.entries({
    breastfeed: "mother-nurse",
    bottle: "baby-bottle-outline",
    solids: "food-apple-outline",
    sleep: "weather-night",
    diaper: "human-baby-changing-table",
    wet: "water-outline",
    dirty: "emoticon-poop-outline",
    mixed: "water-plus-outline",
    dry: "water-off-outline",
    pump: "cup-water",
    medicine: "pill",
    growth: "ruler",
    temperature: "thermometer",
    tummyTime: "teddy-bear",
    fuel: "gas-station-outline",
    charge: "ev-station",
    service: "wrench-outline",
    expense: "receipt-text-outline",
    reading: "counter",
    medication: "pill",
    workout: "run",
    strength: "dumbbell",
    symptom: "bandage",
    weight: "scale-bathroom",
    water: "cup-water",
    bloodPressure: "heart-pulse",
  }),
);

/** The five steps of a rating drawn as faces, lowest first. */
export const FACES = [
  { name: "awful", icon: "emoticon-cry-outline" },
  { name: "bad", icon: "emoticon-sad-outline" },
  { name: "okay", icon: "emoticon-neutral-outline" },
  { name: "good", icon: "emoticon-happy-outline" },
  { name: "great", icon: "emoticon-excited-outline" },
] as const;
