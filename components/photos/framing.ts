import type { Size } from "@/services/photos/size";

export interface Point {
  x: number;
  y: number;
}

/** The picture's zoom, and the offset of its centre from the centre of the viewing area. */
export interface Framing extends Point {
  scale: number;
}

interface Sizes {
  stage: Size;
  picture: Size;
}

export const WHOLE: Framing = { x: 0, y: 0, scale: 1 };
const MAX_SCALE = 6;

const between = (least: number, value: number, most: number) =>
  Math.min(most, Math.max(least, value));

/** Pans the picture, no further than to where its edge meets the edge of the viewing area. */
export function moved({ x, y, scale }: Framing, by: Point, { stage, picture }: Sizes): Framing {
  const drawn = scale * Math.min(stage.width / picture.width, stage.height / picture.height);
  function within(offset: number, edge: keyof Size) {
    const overhang = Math.max(0, (picture[edge] * drawn - stage[edge]) / 2);
    return between(-overhang, offset, overhang);
  }
  return { x: within(x + by.x, "width"), y: within(y + by.y, "height"), scale };
}

/**
 * Zooms around the point `around`, measured from the viewing area's corner. The default is the
 * centre.
 */
export function zoomed(from: Framing, factor: number, sizes: Sizes, around?: Point): Framing {
  const scale = between(1, from.scale * factor, MAX_SCALE);
  const growth = scale / from.scale - 1;
  const x = around ? around.x - sizes.stage.width / 2 : 0;
  const y = around ? around.y - sizes.stage.height / 2 : 0;
  return moved({ ...from, scale }, { x: (from.x - x) * growth, y: (from.y - y) * growth }, sizes);
}
