// fontkit makes an ASCII decoder as it loads, which Expo's TextDecoder refuses.
import "@/services/device/textDecoder";
import regular from "dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf";
import bold from "dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf";
import { Asset } from "expo-asset";
import { File } from "expo-file-system";
import type { Fonts } from "@/services/report/model";

/** A release build has the fonts inside it, and Android copies them to the cache to be read. */
async function readFont(source: string): Promise<Uint8Array> {
  const asset = Asset.fromModule(source);
  // The cache may have been emptied since the last report.
  asset.downloaded = false;
  const { localUri, uri } = await asset.downloadAsync();
  return new File(localUri ?? uri).bytes();
}

export const readReportFonts = async (): Promise<Fonts> => ({
  regular: await readFont(regular),
  bold: await readFont(bold),
});
