import rateLimit from "@fastify/rate-limit";
import type { FastifyInstance, FastifyRequest } from "fastify";
import { retryLater } from "@/protocol/errors";
import type { CallName } from "@/protocol/routes";

/** Calls through which a sign-up code, an invite or a link code could be guessed at. */
const GUESSABLE_CALLS: CallName[] = ["signIn", "registerDevice", "fetchLink", "acceptInvite"];
/** Calls that have many signatures checked, or go through a whole tracker. */
const COSTLY_CALLS: CallName[] = ["publishTracker", "deleteAccount", "freeSpace"];
/** Counted apart, so that an album's upload leaves the records their whole limit. */
export const PHOTO_CALLS: CallName[] = ["putBlob", "getBlob"];

const REMEMBERED_KEYS = 50_000;

/** Counts requests a minute in this process, by address and by account, never by contact. */
export async function createRateLimits(app: FastifyInstance, perAccount: number) {
  await app.register(rateLimit, { global: false });
  const accounts = new WeakMap<FastifyRequest, string>();

  function limiter(share: number, keyGenerator?: (request: FastifyRequest) => string) {
    const max = Math.ceil(perAccount * share);
    const options = { max, timeWindow: 60_000, cache: REMEMBERED_KEYS };
    const count = app.createRateLimit(keyGenerator ? { ...options, keyGenerator } : options);
    return async (request: FastifyRequest) => {
      if (perAccount === 0) return;
      const usage = await count(request);
      if (usage.isAllowed || !usage.isExceeded) return;
      throw retryLater("rate_limited", usage.ttlInSeconds);
    };
  }

  const accountOf = (request: FastifyRequest) => accounts.get(request) ?? "";
  const address = limiter(5);
  const guessable = limiter(1 / 50);
  // One typed code takes up to four look-ups.
  const preview = limiter(4 / 50);
  const account = limiter(1, accountOf);
  const photos = limiter(1, accountOf);
  const costly = limiter(1 / 10, accountOf);

  return {
    async byAddress(name: CallName, request: FastifyRequest) {
      const count =
        name === "previewInvite" ? preview : GUESSABLE_CALLS.includes(name) ? guessable : address;
      await count(request);
    },
    async byAccount(name: CallName, request: FastifyRequest, userId: string) {
      accounts.set(request, userId);
      const count = COSTLY_CALLS.includes(name)
        ? costly
        : PHOTO_CALLS.includes(name)
          ? photos
          : account;
      await count(request);
    },
  };
}
