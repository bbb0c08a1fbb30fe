import regular from "dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf";
import bold from "dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf";
import type { Fonts } from "@/services/report/model";

/** Offline, the service worker answers. */
const readFont = async (address: string) =>
  new Uint8Array(await (await fetch(address)).arrayBuffer());

export const readReportFonts = async (): Promise<Fonts> => ({
  regular: await readFont(regular),
  bold: await readFont(bold),
});
