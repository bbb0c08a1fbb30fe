// Seeded stories of logging, editing, timing and building, through the real services and form rules.
import { building } from "@/services/logging/__tests__/model/building";
import { editing } from "@/services/logging/__tests__/model/editing";
import { checkRules } from "@/services/logging/__tests__/model/rules";
import { timing } from "@/services/logging/__tests__/model/timing";
import { createWorld } from "@/services/logging/__tests__/model/world";
import { MINUTE } from "@/utils/time";

const ACTIONS = { ...editing, ...timing, ...building };
const WEIGHTS = {
  ...Object.fromEntries(Object.keys(ACTIONS).map((name) => [name, 1])),
  ...{ logCheck: 3, logNap: 2, retime: 6, startTimer: 4, pause: 2, resume: 4, stop: 2 },
};
const STORIES = Number(process.env.FUZZ_RUNS ?? 20);
const STEPS = 60;

test.each(Array.from({ length: STORIES }, (_, seed) => seed))(
  "story %i harms no entry",
  async (seed) => {
    const world = await createWorld(seed);
    try {
      while (world.steps.length < STEPS) {
        const name = world.dice.weighted(WEIGHTS);
        world.steps.push(name);
        world.ctx.clock.advance((1 + world.dice.below(20)) * MINUTE);
        await ACTIONS[name](world);
        await world.reload();
        await checkRules(world);
      }
    } catch (error) {
      throw new Error(`${error.message}\nafter ${world.steps.join(", ")}`, { cause: error });
    } finally {
      await world.ctx.db.close();
    }
  },
);
