// Any two of quantity, unit price and cost give the third, while a fill or a charge is typed.
import type { Field, Values } from "@/constants/model";
import { present } from "@/services/insights/phrases";
import { ratio, storedNumber } from "@/services/insights/series";
import type { LinkedValues, Typing } from "@/services/templates/template";
import { fieldByKey, shownFields } from "@/services/trackers/fields";
import { fromBase, toBase } from "@/services/trackers/units";
import { roundTo } from "@/utils/numbers";

type Purchase = Record<"quantity" | "cost" | "price", Field>;

function shownNumberIn(values: Values, field: Field): number | null {
  const stored = storedNumber({ values }, field);
  return stored === null ? null : fromBase(stored, field.unit);
}

/** The price of the last charge in the same place. */
function lastTariff({ values, recent }: Typing, place: Field | undefined, purchase: Purchase) {
  const prices = recent
    .filter((earlier) => !place || earlier[place.id] === values[place.id])
    .map(
      (earlier) =>
        shownNumberIn(earlier, purchase.price) ??
        ratio(shownNumberIn(earlier, purchase.cost), shownNumberIn(earlier, purchase.quantity)),
    );
  const price = present(prices).find((candidate) => candidate >= 0);
  return price === undefined ? null : roundTo(price, 3);
}

/** All three in their shown units, from the two that are given. Null where none follows. */
function solve({ quantity, cost, price }: Purchase, given: Map<Field, number>) {
  const [bought = null, paid = null, each = null] = [quantity, cost, price].map((field) =>
    given.get(field),
  );
  const rounded = (value: number | null, decimals: number) =>
    value === null || value < 0 ? null : roundTo(value, decimals);
  return new Map([
    [quantity, bought ?? rounded(ratio(paid, each), 2)],
    [cost, paid ?? rounded(bought === null || each === null ? null : bought * each, 2)],
    [price, each ?? rounded(ratio(paid, bought), 3)],
  ]);
}

export function carLinkedValues(typing: Typing): LinkedValues {
  const { values, opened, typed } = typing;
  const shown = shownFields(typing.fields, values);
  const find = (key: string) => fieldByKey(shown, key);
  const quantity = find("volume") ?? find("energy");
  const [cost, price] = [find("cost"), find("unitPrice") ?? find("tariff")];
  if (!quantity || !cost || !price) return {};
  const [purchase, place] = [{ quantity, cost, price }, find("chargedAt")];
  const three = [quantity, cost, price];
  const latest = typed.at(-1);
  if (![...three, place].some((field) => field && field.id === latest)) return {};

  // What was typed last counts first, then what the entry held, then the remembered tariff.
  const untyped = three.filter(({ id }) => !typed.includes(id));
  const candidates: [Field, number | null][] = [
    ...present(typed.map((id) => three.find((field) => field.id === id)))
      .reverse()
      .map((field): [Field, number | null] => [field, shownNumberIn(values, field)]),
    ...untyped.map((field): [Field, number | null] => [field, shownNumberIn(opened, field)]),
  ];
  if (price.key === "tariff" && untyped.includes(price) && !(price.id in opened)) {
    candidates.push([price, lastTariff(typing, place, purchase)]);
  }
  const given = candidates.filter((pair): pair is [Field, number] => pair[1] !== null).slice(0, 2);

  const linked: LinkedValues = {};
  for (const [field, value] of solve(purchase, new Map(given))) {
    const isTheirs =
      field.id === latest || given.some(([other]) => other === field && typed.includes(field.id));
    if (isTheirs || value === shownNumberIn(values, field)) continue;
    linked[field.id] = value === null ? undefined : toBase(value, field.unit);
  }
  return linked;
}
