import {
  type ReactElement,
  type ReactNode,
  type Ref,
  useImperativeHandle,
  useRef,
  useState,
} from "react";
import { useTranslation } from "react-i18next";
import {
  AccessibilityInfo,
  Platform,
  type ScrollView,
  StyleSheet,
  View,
  type ViewStyle,
} from "react-native";
import DraggableFlatList from "react-native-draggable-flatlist";
import type { FlatList } from "react-native-gesture-handler";
import { IconButton } from "@/components/ui/Button";
import { LIST_PADDING } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";

export interface ListHandle {
  scrollToEnd(): void;
}

interface Props<Item> {
  items: Item[];
  keyOf: (item: Item) => string;
  /** Names the handle: "Reorder Baby". */
  nameOf: (item: Item) => string;
  /** Put `handle` in the row, beside whatever else can be pressed and not inside it. */
  renderItem: (item: Item, handle: ReactNode) => ReactNode;
  /** Show the new order at once, or the row jumps back until it is saved. */
  onReorder: (items: Item[]) => void;
  header?: ReactElement | null;
  footer?: ReactElement | null;
  gap?: number;
  ref?: Ref<ListHandle>;
}

const KEY_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

/**
 * The scrolling body of a `<Screen scroll={false}>`. A row moves by dragging its handle, by the
 * arrow keys on it, or by a screen reader's actions.
 */
export function ReorderableList<Item>({ ref, ...props }: Props<Item>) {
  const { items, keyOf, nameOf, renderItem, onReorder, header, footer, gap = SPACE.lg } = props;
  const { t } = useTranslation();
  const [announcement, setAnnouncement] = useState("");
  const list = useRef<FlatList<Item>>(null);
  // The list's own scrollToEnd stops at the last row, short of the footer.
  useImperativeHandle(ref, () => ({
    scrollToEnd: () => (list.current?.getNativeScrollRef() as ScrollView | null)?.scrollToEnd(),
  }));

  function move(item: Item, step: number) {
    const to = items.indexOf(item) + step;
    if (to < 0 || to >= items.length) return;
    const moved = items.filter((other) => other !== item);
    moved.splice(to, 0, item);
    onReorder(moved);
    const said = t("reorder.moved", { name: nameOf(item), position: to + 1, total: items.length });
    if (Platform.OS === "web") setAnnouncement(said);
    else AccessibilityInfo.announceForAccessibility(said);
  }

  const handleOf = (item: Item, drag: () => void) => (
    <IconButton
      icon="drag-horizontal-variant"
      label={t("reorder.handle", { name: nameOf(item) })}
      // A browser scrolls on a long press, so there the drag starts at once. So would a key press.
      onPressIn={(event) => "key" in event.nativeEvent || drag()}
      accessibilityActions={[
        { name: "up", label: t("reorder.up") },
        { name: "down", label: t("reorder.down") },
      ]}
      onAccessibilityAction={(event) => move(item, event.nativeEvent.actionName === "up" ? -1 : 1)}
      onKeyDown={(event) => {
        const step = KEY_STEPS[event.key];
        if (!step) return;
        event.preventDefault();
        move(item, step);
      }}
      style={Platform.OS === "web" && BROWSER_HANDLE}
    />
  );

  return (
    <>
      <DraggableFlatList
        ref={list}
        data={items}
        keyExtractor={keyOf}
        onDragEnd={({ data, from, to }) => from !== to && onReorder(data)}
        renderItem={({ item, drag, isActive }) => (
          <View style={[{ paddingBottom: gap }, isActive && styles.lifted]}>
            {renderItem(item, items.length > 1 ? handleOf(item, drag) : null)}
          </View>
        )}
        ListHeaderComponent={header}
        ListFooterComponent={footer}
        // Without a distance the drag gesture takes every touch, and the list cannot scroll.
        activationDistance={Platform.OS === "web" ? 1 : 12}
        keyboardShouldPersistTaps="handled"
        containerStyle={styles.fill}
        style={styles.fill}
        contentContainerStyle={LIST_PADDING}
      />
      {Platform.OS === "web" && (
        <Text aria-live="polite" style={styles.unseen}>
          {announcement}
        </Text>
      )}
    </>
  );
}

const BROWSER_HANDLE = { touchAction: "none", cursor: "grab" } as unknown as ViewStyle;

const styles = StyleSheet.create({
  fill: { flex: 1 },
  lifted: { opacity: 0.9, transform: [{ scale: 1.02 }] },
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
