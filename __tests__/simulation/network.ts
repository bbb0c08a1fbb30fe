import { RelayUnreachable } from "@/protocol/errors";
import { rest } from "./runtime";

/** A quiet world needs a few hundred. More means that devices keep each other busy for ever. */
const DELIVERIES_TO_QUIET = 4000;

/** Holds each request and each reply until the dice deliver, drop or repeat it, in any order. */
export function createNetwork(dice, { onAnswer, onRest }) {
  let underWay = [];

  const network = {
    /** The share of messages that are dropped, and of requests that arrive twice. */
    lossRate: 0,

    /** `ask` puts the call to the relay. A request that its sender gave up may still arrive. */
    carry: (call, ask, signal) =>
      new Promise((resolve, reject) => {
        const lose = () => reject(new RelayUnreachable());
        if (signal.aborted) return lose();
        signal.addEventListener("abort", lose);
        const settle = (end) => () => {
          signal.removeEventListener("abort", lose);
          end();
        };
        const reply = (answer, end) => {
          onAnswer(call, answer);
          if (!signal.aborted) underWay.push({ arrive: settle(end), lose: settle(lose) });
        };
        const arrive = () =>
          ask().then(
            (output) => reply({ output }, () => resolve(output)),
            (error) => reply({ error }, () => reject(error)),
          );
        const repeat = () =>
          ask().then(
            (output) => onAnswer(call, { output }),
            () => {},
          );
        underWay.push({ arrive, lose: settle(lose), repeat: call.name !== "pull" && repeat });
      }),

    /** Returns whether the network fell quiet first. */
    async deliver(count) {
      for (let left = count; left > 0; left--) {
        await rest();
        await onRest();
        const [message] = underWay.splice(dice.below(underWay.length), 1);
        if (!message) return true;
        if (dice.chance(network.lossRate)) message.lose();
        else message.arrive();
        if (message.repeat && dice.chance(network.lossRate)) {
          underWay.push({ arrive: message.repeat, lose() {} });
        }
      }
      await rest();
      await onRest();
      return false;
    },

    async deliverAll() {
      if (!(await network.deliver(DELIVERIES_TO_QUIET)))
        throw new Error("Sync never comes to rest");
    },

    loseAll() {
      const lost = underWay;
      underWay = [];
      for (const message of lost) message.lose();
    },
  };
  return network;
}
