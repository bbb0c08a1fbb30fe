// Colours are mixed in OKLCH, where equal lightness looks equally light whatever the hue.
// The matrices are Björn Ottosson's, from the definition of Oklab.

type Triple = [number, number, number];

function linearChannels(hex: string): Triple {
  const channel = (at: number) => {
    const value = Number.parseInt(hex.slice(at, at + 2), 16) / 255;
    return value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4;
  };
  return [channel(1), channel(3), channel(5)];
}

function toHex(channels: Triple): string {
  const digits = channels.map((linear) => {
    const value = linear <= 0.0031308 ? 12.92 * linear : 1.055 * linear ** (1 / 2.4) - 0.055;
    return Math.round(Math.min(1, Math.max(0, value)) * 255)
      .toString(16)
      .padStart(2, "0");
  });
  return `#${digits.join("").toUpperCase()}`;
}

function chromaAndHue(hex: string) {
  const [red, green, blue] = linearChannels(hex);
  const l = Math.cbrt(0.4122214708 * red + 0.5363325363 * green + 0.0514459929 * blue);
  const m = Math.cbrt(0.2119034982 * red + 0.6806995451 * green + 0.1073969566 * blue);
  const s = Math.cbrt(0.0883024619 * red + 0.2817188376 * green + 0.6299787005 * blue);
  const a = 1.9779984951 * l - 2.428592205 * m + 0.4505937099 * s;
  const b = 0.0259040371 * l + 0.7827717662 * m - 0.808675766 * s;
  return { chroma: Math.hypot(a, b), hue: Math.atan2(b, a) };
}

function fromOklch(lightness: number, chroma: number, hue: number): Triple {
  const a = chroma * Math.cos(hue);
  const b = chroma * Math.sin(hue);
  const l = (lightness + 0.3963377774 * a + 0.2158037573 * b) ** 3;
  const m = (lightness - 0.1055613458 * a - 0.0638541728 * b) ** 3;
  const s = (lightness - 0.0894841775 * a - 1.291485548 * b) ** 3;
  return [
    4.0767416621 * l - 3.3077115913 * m + 0.2309699292 * s,
    -1.2684380046 * l + 2.6097574011 * m - 0.3413193965 * s,
    -0.0041960863 * l - 0.7034186147 * m + 1.707614701 * s,
  ];
}

/** A lightness from 0 to 1, and the most chroma allowed at it. */
export type Shade = readonly [lightness: number, maxChroma: number];

/** The hue of a `#RRGGBB` colour in another shade, greyed as far as a screen needs. */
export function shadeOf(hex: string, [lightness, maxChroma]: Shade): string {
  const { chroma, hue } = chromaAndHue(hex);
  for (let tried = Math.min(chroma, maxChroma); tried > 0; tried -= 0.002) {
    const channels = fromOklch(lightness, tried, hue);
    if (channels.every((value) => value >= 0 && value <= 1)) return toHex(channels);
  }
  return toHex(fromOklch(lightness, 0, hue));
}
