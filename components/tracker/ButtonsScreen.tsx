import { type ReactNode, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { buttonLook } from "@/components/tracker/QuickAddTile";
import { IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { ReorderableList } from "@/components/ui/ReorderableList";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { TrackerTint } from "@/components/ui/TrackerTint";
import { SPACE } from "@/components/ui/theme";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useButtons } from "@/hooks/useButtons";
import { useAttempt } from "@/hooks/useProblemText";
import {
  type ButtonGroup,
  type ButtonLayout,
  buttonGroups,
  changeLayout,
  withoutButton,
  withPlace,
} from "@/services/logging/buttonLayout";
import { showSnackbar } from "@/stores/snackbar";

/** Pins, orders, hides and deletes a tracker's buttons. Each change is saved at once. */
export function ButtonsScreen({ tracker }: { tracker: TrackerWithFields }) {
  const { t } = useTranslation(["logging", "common"]);
  const ctx = useAppContext();
  const attempt = useAttempt();
  const buttons = useButtons(tracker);
  // A dropped row stays where it was dropped while that is saved.
  const [dropped, setDropped] = useState<{ over: ButtonLayout; order: string[] }>();
  if (!buttons) return null;
  const { layout, labelOf } = buttons;
  const groups =
    dropped?.over === layout
      ? buttonGroups(tracker, { ...layout, order: dropped.order })
      : buttons.groups;

  const change = (to: (current: ButtonLayout) => ButtonLayout) =>
    attempt(changeLayout(ctx, tracker.id, to));
  const nameOf = ({ id, rating }: ButtonGroup) => rating?.label ?? labelOf(id);

  function reorder(ordered: ButtonGroup[]) {
    const order = ordered.map(({ id }) => id);
    setDropped({ over: layout, order });
    void change((current) => ({ ...current, order }));
  }

  async function remove({ id }: ButtonGroup) {
    const isDone = await attempt(
      changeLayout(ctx, tracker.id, (current) => withoutButton(current, id)).then(() => true),
    );
    const undo = () =>
      change(({ places }) => ({ ...layout, places: { ...layout.places, ...places } }));
    if (isDone) showSnackbar(t("buttons.deleted"), { label: t("common:undo"), onPress: undo });
  }

  function renderRow(group: ButtonGroup, handle: ReactNode) {
    const { id, place, isSaved } = group;
    const name = nameOf(group);
    const shown = group.buttons.at(-1);
    const look = shown && buttonLook(tracker, shown);
    const [isPinned, isHidden] = [place === "pinned", place === "hidden"];
    return (
      <Card style={styles.row}>
        <TrackerTint color={look?.color}>
          <IconBadge name={look?.icon ?? tracker.icon} size={36} />
        </TrackerTint>
        <View style={styles.text}>
          <Text tone={isHidden ? "muted" : "normal"}>{name}</Text>
          <Text variant="caption" tone="muted">
            {t(`buttons.${place}`)}
          </Text>
        </View>
        {isSaved && isHidden ? (
          <IconButton
            icon="delete-outline"
            label={t("buttons.delete", { name })}
            onPress={() => remove(group)}
          />
        ) : (
          <IconButton
            icon={isPinned ? "pin" : "pin-outline"}
            tonal={isPinned}
            label={t(isPinned ? "buttons.unpin" : "buttons.pin", { name })}
            onPress={() =>
              change((current) => withPlace(current, id, isPinned ? "more" : "pinned"))
            }
          />
        )}
        <IconButton
          icon={isHidden ? "eye-off-outline" : "eye-outline"}
          label={t(isHidden ? "buttons.show" : "buttons.hide", { name })}
          onPress={() => change((current) => withPlace(current, id, isHidden ? "more" : "hidden"))}
        />
        {handle}
      </Card>
    );
  }

  return (
    <Screen
      title={t("buttons.title")}
      subtitle={tracker.name}
      backTo={`/tracker/${tracker.id}`}
      scroll={false}
    >
      <ReorderableList
        items={groups}
        keyOf={({ id }) => id}
        nameOf={nameOf}
        renderItem={renderRow}
        onReorder={reorder}
        gap={SPACE.sm}
        header={
          <Text variant="small" tone="muted" style={styles.help}>
            {t("buttons.help")}
          </Text>
        }
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: 0,
    padding: SPACE.xs,
    paddingLeft: SPACE.sm,
  },
  text: { flex: 1, paddingLeft: SPACE.sm },
  help: { paddingBottom: SPACE.md },
});
