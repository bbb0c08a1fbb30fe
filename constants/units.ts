export type Dimension = "volume" | "mass" | "length" | "distance" | "temperature";

export interface Unit {
  dimension: Dimension;
  /** base = value × factor + offset. The bases are ml, kg, cm, km and °C. */
  factor: number;
  offset?: number;
}

/** By symbol. */
export const UNITS = {
  ml: { dimension: "volume", factor: 1 },
  L: { dimension: "volume", factor: 1000 },
  "fl oz": { dimension: "volume", factor: 29.5735295625 },
  "UK fl oz": { dimension: "volume", factor: 28.4130625 },
  gal: { dimension: "volume", factor: 3785.411784 },
  "UK gal": { dimension: "volume", factor: 4546.09 },
  kg: { dimension: "mass", factor: 1 },
  g: { dimension: "mass", factor: 0.001 },
  lb: { dimension: "mass", factor: 0.45359237 },
  oz: { dimension: "mass", factor: 0.028349523125 },
  cm: { dimension: "length", factor: 1 },
  in: { dimension: "length", factor: 2.54 },
  km: { dimension: "distance", factor: 1 },
  m: { dimension: "distance", factor: 0.001 },
  mi: { dimension: "distance", factor: 1.609344 },
  "°C": { dimension: "temperature", factor: 1 },
  "°F": { dimension: "temperature", factor: 5 / 9, offset: -160 / 9 },
} as const satisfies Record<string, Unit>;

export type UnitId = keyof typeof UNITS;

/** What the device says about where its user lives. */
export interface Region {
  system: "metric" | "us" | "uk";
  currency: string;
}

/** The unit that each region starts with, by what is being measured. */
export const REGIONAL_UNITS = {
  drink: { metric: "ml", us: "fl oz", uk: "ml" },
  fuel: { metric: "L", us: "gal", uk: "L" },
  weight: { metric: "kg", us: "lb", uk: "kg" },
  length: { metric: "cm", us: "in", uk: "cm" },
  distance: { metric: "km", us: "mi", uk: "mi" },
  temperature: { metric: "°C", us: "°F", uk: "°C" },
} as const satisfies Record<string, Record<Region["system"], UnitId>>;
