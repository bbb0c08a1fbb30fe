// Draws the app's icon, a tally of five, in each form that the platforms ask for.
import { chromium } from "@playwright/test";
import { COLOR_THEMES } from "@/constants/themes";
import { launchOptions } from "@/e2e/support/chromium";

const ACCENT = COLOR_THEMES.lagoon;
const PALE = "#F2FAFB";
const NIGHT_ACCENT = "#6AB8C4";

interface Drawing {
  size: number;
  /** The tally's width, as a share of the picture's. */
  scale: number;
  ink: string;
  ground?: string;
  corner?: number;
}

const DRAWINGS: Record<string, Drawing> = {
  "assets/images/icon.png": { size: 1024, scale: 0.64, ink: PALE, ground: ACCENT },
  "assets/images/icon-dark.png": { size: 1024, scale: 0.64, ink: NIGHT_ACCENT },
  // Android may crop all but the middle three fifths.
  "assets/images/icon-adaptive.png": { size: 1024, scale: 0.44, ink: PALE },
  // Android's status bar uses only its shape.
  "assets/images/notification.png": { size: 96, scale: 0.9, ink: "#FFFFFF" },
  "assets/images/splash.png": { size: 512, scale: 0.72, ink: ACCENT },
  "assets/images/favicon.png": { size: 96, scale: 0.76, ink: PALE, ground: ACCENT, corner: 22 },
  "public/icon.png": { size: 512, scale: 0.6, ink: PALE, ground: ACCENT },
};

const SLASH = "M-45 20L45-20";

const svgOf = ({ size, scale, ink, ground = "none", corner = 0 }: Drawing) => `
  <svg width="${size}" height="${size}" viewBox="-50 -50 100 100" style="display: block">
    <rect x="-50" y="-50" width="100" height="100" rx="${corner}" fill="${ground}" />
    <mask id="gap" maskUnits="userSpaceOnUse" x="-50" y="-50" width="100" height="100">
      <rect x="-50" y="-50" width="100" height="100" fill="white" />
      <path d="${SLASH}" stroke="black" stroke-width="17" />
    </mask>
    <g transform="scale(${scale})" stroke="${ink}" stroke-width="10" stroke-linecap="round">
      <path d="M-30-35v70M-10-35v70M10-35v70M30-35v70" mask="url(#gap)" />
      <path d="${SLASH}" />
    </g>
  </svg>`;

async function drawAll() {
  const browser = await chromium.launch(launchOptions);
  for (const [path, drawing] of Object.entries(DRAWINGS)) {
    const page = await browser.newPage({ viewport: { width: drawing.size, height: drawing.size } });
    await page.setContent(`<body style="margin: 0">${svgOf(drawing)}</body>`);
    await page.screenshot({ path, omitBackground: true });
  }
  await browser.close();
}

void drawAll();
