import { randomInt } from "node:crypto";
import { retryLater } from "@/protocol/errors";

/** The time varies, so that the devices which were refused together do not return together. */
export const busy = () => retryLater("busy", randomInt(2, 11));
