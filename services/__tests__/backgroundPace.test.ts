import { testContext } from "@/__tests__/helpers/testContext";
import { backgroundPace, expectTap } from "@/services/backgroundPace";

beforeAll(() => jest.useFakeTimers());
afterAll(() => jest.useRealTimers());

test.each([
  ["a finger lands", expectTap, 200],
  ["the user saves", ({ giveWay }) => giveWay(), 100],
])("background work stands back when %s, even early in its slice", async (_, act, ms) => {
  const pacing = backgroundPace((await testContext()).db);
  expect(pacing.pace()).toBeUndefined();

  act(pacing);
  const resumed = jest.fn();
  void pacing.pace().then(resumed);
  await jest.advanceTimersByTimeAsync(ms - 1);
  expect(resumed).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(resumed).toHaveBeenCalled();
});

test("with a save every 40 ms, background work still gets a good share of the time", async () => {
  const pacing = backgroundPace((await testContext()).db);
  const saving = setInterval(pacing.giveWay, 40);
  let [steps, isWorking] = [0, true];
  void (async () => {
    for (; isWorking; steps++) {
      await pacing.pace();
      await new Promise((done) => setTimeout(done, 1));
    }
  })();
  await jest.advanceTimersByTimeAsync(2000);
  clearInterval(saving);
  isWorking = false;
  expect(steps).toBeGreaterThan(400);
});
