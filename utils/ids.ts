import { DAY } from "@/utils/time";

const IDS_PER_RUN = 32;
let made = 0;

const hex4 = (number: number) => (0x10000 | (number & 0xffff)).toString(16).slice(1);

/**
 * A UUID with 90 random bits that sorts near those made just before it, so that a batch of rows
 * touches few index pages, here and on the relay. It tells the day, and never the time.
 */
export const newUuid = (now: number): string =>
  hex4(now / DAY) + hex4(made++ / IDS_PER_RUN) + crypto.randomUUID().slice(8);
