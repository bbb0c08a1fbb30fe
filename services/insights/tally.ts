import { type Datum, meanOf, totalOf } from "@/services/insights/series";
import type { Day } from "@/utils/time";

/** Adds values up day by day, so that its size follows the days and not the entries. */
export class Tally {
  /** One for each day with a value, oldest first. */
  readonly data: Required<Datum>[] = [];
  count = 0;
  latest: number | null = null;
  lowest: number | null = null;
  highest: number | null = null;

  /** Null adds nothing. Days should come nearly in order, since each is looked for from the end. */
  add(day: Day, value: number | null, weight = 1): void {
    if (value === null) return;
    this.count++;
    this.latest = value;
    if (this.lowest === null || value < this.lowest) this.lowest = value;
    if (this.highest === null || value > this.highest) this.highest = value;

    const { data } = this;
    let place = data.length;
    for (; place > 0; place--) {
      const datum = data[place - 1];
      if (!datum || datum.day < day) break;
      if (datum.day > day) continue;
      datum.value += value * weight;
      datum.weight += weight;
      return;
    }
    data.splice(place, 0, { day, value: value * weight, weight });
  }

  get total(): number | null {
    return totalOf(this.data);
  }

  get mean(): number | null {
    return meanOf(this.data);
  }
}
