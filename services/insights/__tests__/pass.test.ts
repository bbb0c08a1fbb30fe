import { createPass } from "@/services/insights/pass";
import { Tally } from "@/services/insights/tally";

test("a tally puts a value from another time zone on its own, earlier day", () => {
  const tally = new Tally();
  for (const [day, value] of [
    [5, 1],
    [7, 2],
    [6, 4],
    [5, 8],
    [7, null],
    [4, 16],
  ])
    tally.add(day, value);
  expect(tally.data.map(({ day, value }) => `${day}: ${value}`)).toEqual([
    "4: 16",
    "5: 9",
    "6: 4",
    "7: 2",
  ]);
  expect([tally.count, tally.mean, tally.latest]).toEqual([5, 6.2, 16]);
});

test("entries from outside the period are shown in their turn", () => {
  const sleep = (occurredAt, day) => ({ kind: "sleep", occurredAt, day });
  const [pass, shown] = [createPass(), []];
  pass.onEach("sleep", (entry) => shown.push(entry), [
    sleep(9, 3),
    sleep(5, 3),
    sleep(3, 1),
    sleep(2, 1),
  ]);
  for (const entry of [sleep(2, 2), { ...sleep(4, 2), kind: "bottle" }, sleep(5, 2)])
    pass.add(entry);
  pass.end();
  expect(shown).toEqual([
    sleep(2, 1),
    sleep(2, 2),
    sleep(3, 1),
    sleep(5, 2),
    sleep(5, 3),
    sleep(9, 3),
  ]);
});
