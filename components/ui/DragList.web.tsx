// The phone's list needs gesture and animation libraries that would be a fifth of what a browser
// loads before it shows Home.

import { type PointerEvent, useImperativeHandle, useRef, useState } from "react";
import { ScrollView } from "react-native";
import type { DragListProps } from "@/components/ui/DragList";
import { dragRow } from "@/components/ui/dragRow";
import { LIST_PADDING } from "@/components/ui/Screen";
import type { TouchableProps } from "@/components/ui/Touchable";
import { useHasPainted } from "@/hooks/useHasPainted";

const FIRST_ROWS = 10;
const HANDLE = {
  dataSet: { dragHandle: "" },
  style: { touchAction: "none", cursor: "grab" },
} as unknown as TouchableProps;

export function DragList<Item>({ ref, ...props }: DragListProps<Item>) {
  const { items, keyOf, renderRow, onDrop, header, footer } = props;
  const list = useRef<ScrollView>(null);
  const rows = useRef<HTMLDivElement>(null);
  const [dragged, setDragged] = useState<number | null>(null);
  const shown = useHasPainted(items.length > FIRST_ROWS) ? items : items.slice(0, FIRST_ROWS);
  useImperativeHandle(ref, () => ({ scrollToEnd: () => list.current?.scrollToEnd() }));

  async function dragFrom(from: number, event: PointerEvent) {
    const isOnHandle =
      event.button === 0 && (event.target as Element).closest("[data-drag-handle]");
    if (!isOnHandle || dragged !== null || !list.current || !rows.current) return;
    const elements = [...rows.current.children] as HTMLElement[];
    setDragged(from);
    const to = await dragRow(list.current.getScrollableNode(), elements, from, event);
    setDragged(null);
    onDrop(from, to);
  }

  return (
    <ScrollView ref={list} keyboardShouldPersistTaps="handled" contentContainerStyle={LIST_PADDING}>
      {header}
      <div ref={rows}>
        {shown.map((item, index) => (
          <div key={keyOf(item)} onPointerDown={(event) => dragFrom(index, event)}>
            {renderRow(item, HANDLE, index === dragged)}
          </div>
        ))}
      </div>
      {footer}
    </ScrollView>
  );
}
