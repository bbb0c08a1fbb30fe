import { useState } from "react";
import { type LayoutChangeEvent, useWindowDimensions } from "react-native";
import { COLUMN_WIDTH, SPACE } from "@/components/ui/theme";

/** The column's padding and a card's, with its border, on both sides. */
const AROUND_CHART = 2 * (2 * SPACE.lg + 1);

/**
 * The width of a plot inside its margins, and the `onLayout` that measures it. It starts as the
 * width that a card leaves, so that the first frame has the marks.
 */
export function usePlotWidth(margins: number) {
  const column = Math.min(useWindowDimensions().width, COLUMN_WIDTH);
  const [width, setWidth] = useState(column - AROUND_CHART - margins);
  const onLayout = ({ nativeEvent }: LayoutChangeEvent) => setWidth(nativeEvent.layout.width);
  return [Math.max(1, width), onLayout] as const;
}
