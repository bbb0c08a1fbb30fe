import type { FlashListRef } from "@shopify/flash-list";
import { type RefObject, useEffect } from "react";
import { Platform } from "react-native";

/** Spread on the outermost view of each row that can take the focus. */
export const TAB_STOP = Platform.OS === "web" ? { dataSet: { tabStop: "" } } : {};

function sortCells(list: HTMLElement) {
  const cells = [...list.querySelectorAll("[data-tab-stop]")]
    .flatMap((row) => row.parentElement ?? [])
    .sort((a, b) => a.offsetTop - b.offsetTop);
  // An element that is moved in the DOM loses the focus, so the focused one stays and the others
  // move around it.
  const at = Math.max(
    0,
    cells.findIndex((cell) => cell.contains(document.activeElement)),
  );
  cells[at]?.before(...cells.slice(0, at));
  cells[at]?.after(...cells.slice(at + 1));
}

/**
 * The list recycles its rows, so their DOM order differs from the order on screen. This sorts the
 * DOM, so that Tab follows the screen.
 */
export function useTabOrder<Item>(list: RefObject<FlashListRef<Item> | null>): void {
  useEffect(() => {
    if (Platform.OS !== "web") return;
    function onKey({ key }: KeyboardEvent) {
      if (key === "Tab" && list.current) sortCells(list.current.getScrollableNode());
    }
    document.addEventListener("keydown", onKey, true);
    return () => document.removeEventListener("keydown", onKey, true);
  }, [list]);
}
