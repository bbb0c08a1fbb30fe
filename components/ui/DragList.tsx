import { type ReactElement, type ReactNode, type Ref, useImperativeHandle, useRef } from "react";
import { type ScrollView, StyleSheet } from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import { LIST_PADDING } from "@/components/ui/Screen";
import type { TouchableProps } from "@/components/ui/Touchable";

export interface ListHandle {
  scrollToEnd(): void;
}

export interface DragListProps<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** Spread `handleProps` on the control by which the row is dragged. */
  renderRow: (item: Item, handleProps: TouchableProps, isDragged: boolean) => ReactNode;
  onDrop: (from: number, to: number) => void;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  ref?: Ref<ListHandle>;
}

/** The dragging and scrolling of a `ReorderableList`. */
export function DragList<Item>({ ref, ...props }: DragListProps<Item>) {
  const { items, keyOf, renderRow, onDrop, header, footer } = props;
  const list = useRef<FlatList<Item>>(null);
  // The list's own scrollToEnd stops at the last row, short of the footer.
  useImperativeHandle(ref, () => ({
    scrollToEnd: () => (list.current?.getNativeScrollRef() as ScrollView | null)?.scrollToEnd(),
  }));
  return (
    <DraggableFlatList
      ref={list}
      data={items}
      keyExtractor={keyOf}
      onDragEnd={({ from, to }) => onDrop(from, to)}
      renderItem={({ item, drag, isActive }) => renderRow(item, { onPressIn: drag }, isActive)}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      // Without a distance the drag gesture takes every touch, and the list cannot scroll.
      activationDistance={12}
      keyboardShouldPersistTaps="handled"
      containerStyle={styles.fill}
      style={styles.fill}
      contentContainerStyle={LIST_PADDING}
    />
  );
}

const styles = StyleSheet.create({ fill: { flex: 1 } });
