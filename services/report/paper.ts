import type { Size } from "@/services/photos/size";

/** In points. */
const A4: Size = { width: 595.28, height: 841.89 };
const LETTER: Size = { width: 612, height: 792 };

/** As in Unicode's CLDR. */
const LETTER_REGIONS = "BZ CA CL CO CR GT MX NI PA PH PR SV US VE".split(" ");

export const paperOf = (region: string | null): Size =>
  LETTER_REGIONS.includes(region ?? "") ? LETTER : A4;
