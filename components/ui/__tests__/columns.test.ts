import { evenColumns } from "@/components/ui/columns";

test.each([
  [0, 1],
  [4, 4],
  [6, 3],
  [10, 5],
  [11, 4],
])("%i things in rows of at most five take %i columns", (count, columns) => {
  expect(evenColumns(count, 5)).toBe(columns);
});
