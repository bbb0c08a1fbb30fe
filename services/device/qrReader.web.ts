import address from "zxing-wasm/reader/zxing_reader.wasm";

/** Points expo-camera's decoder at the app's own copy of its WebAssembly, in place of a CDN's. */
export async function prepareQrReader(): Promise<void> {
  const { prepareZXingModule } = await import("barcode-detector");
  prepareZXingModule({ overrides: { locateFile: () => address } });
}
