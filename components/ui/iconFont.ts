import Icons from "@expo/vector-icons/MaterialCommunityIcons";
import { loadAsync } from "expo-font";
import { createStore } from "zustand";

const CODES: Record<string, number | string> = Icons.glyphMap;

export const ICON_FONT = Icons.getFontFamily();

/** A shared tracker can name an icon that this version's font lacks. */
export const glyphNamed = (name: string): string =>
  String.fromCodePoint(Number(CODES[Object.hasOwn(CODES, name) ? name : "shape-outline"]));

/** Whether glyphs can be drawn. A phone does not redraw text when its font arrives. */
export const iconFontStore = createStore(() => false);

/** A slow network or a full disk can fail it. The app goes on without icons meanwhile. */
function load(retryMs: number) {
  loadAsync(Icons.font).then(
    () => iconFontStore.setState(true),
    () => setTimeout(load, retryMs, 2 * retryMs),
  );
}

load(1000);
