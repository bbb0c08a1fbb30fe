import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { AccessibilityInfo, Platform, StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/Button";
import { DragList, type DragListProps } from "@/components/ui/DragList";
import { Text } from "@/components/ui/Text";
import type { TouchableProps } from "@/components/ui/Touchable";
import { SPACE } from "@/components/ui/theme";

interface Props<Item> extends Omit<DragListProps<Item>, "renderRow" | "onDrop"> {
  /** Names the handle: "Reorder Baby". */
  nameOf: (item: Item) => string;
  /** Put `handle` in the row, beside whatever else can be pressed and not inside it. */
  renderItem: (item: Item, handle: ReactNode) => ReactNode;
  /** Show the new order at once, or the row jumps back until it is saved. */
  onReorder: (items: Item[]) => void;
  gap?: number;
}

const KEY_STEPS: Record<string, number> = { ArrowUp: -1, ArrowDown: 1 };

/**
 * The scrolling body of a `<Screen scroll={false}>`. A row moves by dragging its handle, by the
 * arrow keys on it, or by a screen reader's actions.
 */
export function ReorderableList<Item>(props: Props<Item>) {
  const { nameOf, renderItem, onReorder, gap = SPACE.lg, ...list } = props;
  const { items } = list;
  const { t } = useTranslation();
  const [announcement, setAnnouncement] = useState("");

  function reorder(from: number, to: number) {
    if (from === to) return;
    const moved = [...items];
    moved.splice(to, 0, ...moved.splice(from, 1));
    onReorder(moved);
  }

  function move(item: Item, step: number) {
    const to = items.indexOf(item) + step;
    if (to < 0 || to >= items.length) return;
    reorder(to - step, to);
    const said = t("reorder.moved", { name: nameOf(item), position: to + 1, total: items.length });
    if (Platform.OS === "web") setAnnouncement(said);
    else AccessibilityInfo.announceForAccessibility(said);
  }

  const handleOf = (item: Item, handleProps: TouchableProps) => (
    <IconButton
      {...handleProps}
      icon="drag-horizontal-variant"
      label={t("reorder.handle", { name: nameOf(item) })}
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
    />
  );

  return (
    <>
      <DragList
        {...list}
        onDrop={reorder}
        renderRow={(item, handleProps, isDragged) => (
          <View style={[{ paddingBottom: gap }, isDragged && styles.lifted]}>
            {renderItem(item, items.length > 1 ? handleOf(item, handleProps) : null)}
          </View>
        )}
      />
      {Platform.OS === "web" && (
        <Text aria-live="polite" style={styles.unseen}>
          {announcement}
        </Text>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  lifted: { opacity: 0.9, transform: [{ scale: 1.02 }] },
  unseen: { position: "absolute", width: 1, height: 1, overflow: "hidden", opacity: 0 },
});
