import { testContext } from "@/__tests__/helpers/testContext";
import { expectTap, politePace } from "@/services/politePace";

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test.each([
  ["a finger lands", expectTap, 200],
  ["the user saves", ({ giveWay }) => giveWay(), 100],
])("background work stands back when %s, even early in its slice", async (_, act, ms) => {
  const pacing = politePace((await testContext()).db);
  expect(pacing.pace()).toBeUndefined();

  act(pacing);
  const resumed = jest.fn();
  void pacing.pace().then(resumed);
  await jest.advanceTimersByTimeAsync(ms - 1);
  expect(resumed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(resumed).toHaveBeenCalled();
});
