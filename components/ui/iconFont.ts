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

loadAsync(Icons.font).then(
  () => iconFontStore.setState(true),
  // Icons are decoration, so the app goes on without them.
  () => {},
);
