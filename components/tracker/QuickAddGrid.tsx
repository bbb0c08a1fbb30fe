import { useState } from "react";
import { useTranslation } from "react-i18next";
import { ScrollView, StyleSheet, useWindowDimensions, View } from "react-native";
import { AnotherSet } from "@/components/tracker/AnotherSet";
import { EarlierEntryDialog } from "@/components/tracker/EarlierEntryDialog";
import { QuickAddTile } from "@/components/tracker/QuickAddTile";
import { evenColumns } from "@/components/ui/columns";
import { TILE_GAP, Tile, TileGrid, tileColumns, useTilesAcross } from "@/components/ui/Tile";
import type { TrackerWithFields } from "@/constants/model";
import { openButtons, openNewEntry } from "@/hooks/navigation";
import { useButtons } from "@/hooks/useButtons";
import { useQuickLog } from "@/hooks/useQuickLog";
import { type ButtonGroup, valuesToLog } from "@/services/logging/buttonLayout";
import { planOf, type QuickAdd } from "@/services/logging/quickAdd";
import { repeatedKindOf } from "@/services/logging/usual";

const MOST_COLUMNS = 4;
/** The most of the window's height that each part takes at the foot of a screen. */
const DOCKED_SHARE = { pinned: 0.3, others: 0.34 };

interface Props {
  tracker: TrackerWithFields;
  /** At the foot of a screen, where More opens upwards so that no button moves. */
  docked?: boolean;
  /** The time to log at, in place of the current time. */
  at?: number;
}

/** The pinned buttons, and the others behind More. */
export function QuickAddGrid({ tracker, docked, at }: Props) {
  const { t } = useTranslation("logging");
  const log = useQuickLog(tracker);
  const buttons = useButtons(tracker);
  const [isOpen, setOpen] = useState(false);
  const [held, setHeld] = useState<QuickAdd>();
  const tilesAcross = useTilesAcross();
  const { height } = useWindowDimensions();
  if (!buttons) return null;

  const { groups, labelOf } = buttons;
  const pinned = groups.filter(({ place }) => place === "pinned");
  const others = groups.filter(({ place }) => place === "more");

  const tile = (button: QuickAdd, columns: number) => (
    <QuickAddTile
      key={button.id}
      tracker={tracker}
      button={button}
      label={labelOf(button.id)}
      columns={columns}
      onPress={() => log(valuesToLog(tracker.fields, button), { at })}
      onLongPress={() =>
        at === undefined ? setHeld(button) : openNewEntry(tracker.id, button.values, at)
      }
    />
  );

  /** A row for each rating, then the single buttons and `last`. */
  function grids(shown: ButtonGroup[], last: Omit<Parameters<typeof Tile>[0], "columns"> | null) {
    const singles = shown.filter(({ rating }) => !rating).flatMap((group) => group.buttons);
    const labels = [...singles.map(({ id }) => labelOf(id)), last?.label ?? ""];
    const count = singles.length + (last ? 1 : 0);
    const columns = evenColumns(count, Math.min(MOST_COLUMNS, tilesAcross(labels)));
    return (
      <View style={styles.grids}>
        {shown.map(
          ({ id, rating, buttons: steps }) =>
            rating && (
              <TileGrid key={id}>
                {steps.map((step) => tile(step, tileColumns(steps.length)))}
              </TileGrid>
            ),
        )}
        {count > 0 && (
          <TileGrid>
            {singles.map((button) => tile(button, columns))}
            {last && <Tile quiet {...last} columns={columns} />}
          </TileGrid>
        )}
      </View>
    );
  }

  const more = {
    label: t(isOpen ? "quick.fewer" : "quick.more"),
    icon: isOpen ? `chevron-${docked ? "down" : "up"}` : "dots-horizontal",
    "aria-expanded": isOpen,
    onPress: () => setOpen(!isOpen),
  };
  const details = {
    label: t("quick.details"),
    icon: "pencil-outline",
    onPress: () => openNewEntry(tracker.id, {}, at),
  };
  const arrange = {
    label: t("buttons.arrange"),
    icon: "tune",
    onPress: () => openButtons(tracker.id),
  };
  const opensEditorAlready = pinned.some(({ buttons: [button] }) => {
    const isPlain = button && Object.keys(button.values).length === 0;
    return isPlain && planOf(tracker.fields, valuesToLog(tracker.fields, button)) === "editor";
  });
  // At the foot of a screen, the Add entry button is already below the grid.
  const last = others.length > 0 ? more : docked || opensEditorAlready ? null : details;
  const parts = {
    pinned: grids(pinned, last),
    others: isOpen && others.length > 0 && grids(others, arrange),
  };

  return (
    <View role="group" aria-label={t("quick.group", { name: tracker.name })} style={styles.grids}>
      {docked ? (
        (["others", "pinned"] as const).map(
          (part) =>
            parts[part] && (
              <ScrollView
                key={part}
                style={{ maxHeight: height * DOCKED_SHARE[part] }}
                contentContainerStyle={styles.clipped}
              >
                {parts[part]}
              </ScrollView>
            ),
        )
      ) : (
        <>
          {parts.pinned}
          {parts.others}
          {at === undefined && repeatedKindOf(tracker) && <AnotherSet tracker={tracker} />}
        </>
      )}
      {held && (
        <EarlierEntryDialog
          tracker={tracker}
          title={labelOf(held.id)}
          values={valuesToLog(tracker.fields, held)}
          onLog={log}
          onClose={() => setHeld(undefined)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  grids: { width: "100%", gap: TILE_GAP },
  // A grid's negative margin would otherwise make it scroll.
  clipped: { overflow: "hidden" },
});
