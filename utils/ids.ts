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

export const uuidFromHex = (hex: string): string =>
  `${hex.slice(0, 8)}-${hex.slice(8, 12)}-${hex.slice(12, 16)}-${hex.slice(16, 20)}-${hex.slice(20, 32)}`;

const OWN_DIGITS = 8;

/**
 * `id`, changed to differ from `stem` only in its last four bytes. It is for fields that are made
 * together, since a sealed entry holds what its fields' ids share only once.
 */
export const withStem = (stem: string, id: string): string =>
  stem.slice(0, -OWN_DIGITS) + id.slice(-OWN_DIGITS);
