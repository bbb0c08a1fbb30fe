import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { evenColumns } from "@/components/ui/columns";
import { TILE_GAP, Tile, TileGrid, tileColumns, useTilesAcross } from "@/components/ui/Tile";
import type { TrackerWithFields } from "@/constants/model";
import { openNewEntry } from "@/hooks/navigation";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useMostUsed } from "@/hooks/useMostUsed";
import { useQuickLog } from "@/hooks/useQuickLog";
import { valueIcon, valueText } from "@/services/logging/describe";
import { planOf, type QuickAdd, quickAddsOf } from "@/services/logging/quickAdd";

const COLUMNS = 3;

const isRating = ({ choice }: QuickAdd) => choice?.field.type === "rating";

/** The most used buttons. More shows the others after them, so that none moves. */
export function QuickAddGrid({ tracker }: { tracker: TrackerWithFields }) {
  const wording = useEntryWording();
  const { t } = wording;
  const log = useQuickLog(tracker);
  const mostUsed = useMostUsed(tracker);
  const [isOpen, setOpen] = useState(false);
  const tilesAcross = useTilesAcross();
  if (!mostUsed) return null;

  const all = quickAddsOf(tracker.fields);
  const first = all.filter(({ id }) => mostUsed.includes(id));
  const others = all.filter(({ id }) => !mostUsed.includes(id));
  const plain = first.filter((button) => !isRating(button));

  const isTimed = ({ values }: QuickAdd) => planOf(tracker.fields, values) === "timer";

  function labelOf(button: QuickAdd) {
    const { choice } = button;
    if (choice) return valueText(wording, choice.field, choice.value);
    return t(isTimed(button) ? "tracker.startTimer" : "quick.log");
  }

  function tile(button: QuickAdd, columns: number) {
    const { choice, values, id } = button;
    const icon = choice && valueIcon(choice.field, choice.value);
    const plainIcon = !icon && isTimed(button) ? "timer-outline" : "plus";
    return (
      <Tile
        key={id}
        label={labelOf(button)}
        icon={icon ?? (isRating(button) ? "star-outline" : plainIcon)}
        columns={columns}
        onPress={() => log(values)}
      />
    );
  }

  const ratings = first.filter(isRating);
  const ratingColumns = tileColumns(ratings.length);
  const opensEditorAlready =
    all.some(({ choice }) => !choice) && planOf(tracker.fields, {}) === "editor";
  // Four tiles share one row; three and one would leave a hole.
  const firstColumns = evenColumns(
    plain.length + 1,
    Math.min(plain.length < 4 ? 4 : COLUMNS, tilesAcross(plain.map(labelOf))),
  );
  const otherColumns = isOpen ? Math.min(COLUMNS, tilesAcross(others.map(labelOf))) : COLUMNS;
  return (
    <View role="group" aria-label={t("quick.group", { name: tracker.name })} style={styles.grids}>
      {ratings.length > 0 && (
        <TileGrid>{ratings.map((button) => tile(button, ratingColumns))}</TileGrid>
      )}
      <TileGrid>
        {plain.map((button) => tile(button, firstColumns))}
        {others.length > 0 ? (
          <Tile
            quiet
            label={t(isOpen ? "quick.fewer" : "quick.more")}
            icon={isOpen ? "chevron-up" : "dots-horizontal"}
            aria-expanded={isOpen}
            columns={firstColumns}
            onPress={() => setOpen(!isOpen)}
          />
        ) : opensEditorAlready ? null : (
          <Tile
            quiet
            label={t("quick.details")}
            icon="pencil-outline"
            columns={firstColumns}
            onPress={() => openNewEntry(tracker.id)}
          />
        )}
      </TileGrid>
      {isOpen && <TileGrid>{others.map((button) => tile(button, otherColumns))}</TileGrid>}
    </View>
  );
}

const styles = StyleSheet.create({ grids: { gap: TILE_GAP } });
