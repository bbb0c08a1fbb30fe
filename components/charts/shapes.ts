// Outlines for an SVG path. One path of many shapes costs far less than an element for each.

export function roundedBox(
  x: number,
  y: number,
  width: number,
  height: number,
  radius: number,
): string {
  const [across, down] = [width - 2 * radius, height - 2 * radius];
  const corner = (dx: number, dy: number) =>
    `a${radius} ${radius} 0 0 1 ${dx * radius} ${dy * radius}`;
  const right = `h${across}${corner(1, 1)}v${down}${corner(-1, 1)}`;
  const left = `h${-across}${corner(-1, -1)}v${-down}${corner(1, -1)}`;
  return `M${x + radius} ${y}${right}${left}z`;
}

export const disc = (x: number, y: number, radius: number): string =>
  roundedBox(x - radius, y - radius, 2 * radius, 2 * radius, radius);
