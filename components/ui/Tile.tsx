import { StyleSheet, useWindowDimensions, View, type ViewProps } from "react-native";
import { evenColumns, longestWord } from "@/components/ui/columns";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { COLUMN_WIDTH, RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";

export const TILE_GAP = 6;
/** More would be narrower than a thumb on a small phone. */
const MAX_COLUMNS = 5;

export const tileColumns = (count: number) => evenColumns(count, MAX_COLUMNS);

const LETTER_WIDTH = 6.8;

/** Gives how many of these labels can share a row with no word broken, two at least. */
export function useTilesAcross(): (labels: readonly string[]) => number {
  const room = Math.min(useWindowDimensions().width, COLUMN_WIDTH) - 3 * SPACE.lg;
  return (labels) =>
    Math.max(2, Math.floor(room / (longestWord(labels) * LETTER_WIDTH + TILE_GAP)));
}

interface TileProps extends Omit<TouchableProps, "children" | "style"> {
  label: string;
  icon?: string;
  /** How many tiles share a row. */
  columns: number;
  /** Outlined, for a tile that logs nothing or is not the chosen one. */
  quiet?: boolean;
}

/** A thumb-sized button with its icon above its label. */
export function Tile({ label, icon, columns, quiet, ...touch }: TileProps) {
  const { colors } = useAppTheme();
  const tone = quiet ? "muted" : "onContainer";
  const backgroundColor = quiet ? colors.surface : colors.primaryContainer;
  const restingBorder = quiet ? colors.outlineVariant : backgroundColor;
  const isChosen = touch["aria-checked"] === true;
  const borderColor = isChosen ? colors.primary : restingBorder;
  // With large text a word shrinks to fit, where it would otherwise break in two.
  const isOneWord = /^\S{1,12}$/.test(label);
  return (
    <View style={[styles.cell, { width: `${Math.floor(10_000 / columns) / 100}%` }]}>
      <Touchable
        {...touch}
        style={[styles.tile, { backgroundColor, borderColor }, isChosen && styles.chosen]}
      >
        {icon && <Icon name={icon} size={columns > 4 ? 26 : 22} tone={tone} />}
        <Text
          variant={columns > 3 ? "caption" : "label"}
          tone={tone}
          center
          numberOfLines={isOneWord ? 1 : 3}
          adjustsFontSizeToFit={isOneWord}
          style={!isOneWord && columns <= 3 && styles.roomy}
          maxFontSizeMultiplier={1.4}
        >
          {label}
        </Text>
      </Touchable>
    </View>
  );
}

export function TileGrid(props: ViewProps) {
  return <View {...props} style={styles.grid} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -TILE_GAP / 2 },
  cell: { flexGrow: 1, padding: TILE_GAP / 2 },
  tile: {
    flexGrow: 1,
    alignItems: "center",
    justifyContent: "center",
    minHeight: 58,
    paddingVertical: SPACE.xs,
    borderWidth: 1,
    borderRadius: RADIUS.card,
  },
  roomy: { paddingHorizontal: SPACE.xs },
  chosen: { borderWidth: 3, paddingVertical: 2 },
});
