import { StyleSheet, useWindowDimensions, View } from "react-native";
import { evenColumns, longestWord } from "@/components/ui/columns";
import { Icon } from "@/components/ui/Icon";
import { Labelled, type LabelledProps } from "@/components/ui/Labelled";
import { Text } from "@/components/ui/Text";
import { Touchable, type TouchableProps } from "@/components/ui/Touchable";
import { COLUMN_WIDTH, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";

interface ChipProps extends Omit<TouchableProps, "children"> {
  label: string;
  icon?: string;
  /** Leave it out for a chip that acts at once, such as a suggestion. */
  selected?: boolean;
}

export function Chip({ label, icon, selected, style, ...rest }: ChipProps) {
  const { colors } = useAppTheme();
  const tone = selected ? "onContainer" : "normal";
  const shownIcon = selected ? "check" : icon;
  return (
    <Touchable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      {...rest}
      style={[
        styles.chip,
        selected
          ? { backgroundColor: colors.primaryContainer, borderColor: colors.primary }
          : { backgroundColor: colors.surface, borderColor: colors.outlineVariant },
        style,
      ]}
    >
      {shownIcon && <Icon name={shownIcon} size={18} tone={selected ? tone : "muted"} />}
      <Text variant={selected ? "label" : "small"} tone={tone} center style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

interface ChipOption<Value> {
  value: Value;
  label: string;
  icon?: string;
}

interface GridProps<Value> extends LabelledProps {
  options: readonly ChipOption<Value>[];
  /** By default, as many as the longest label allows. */
  columns?: number;
  disabled?: boolean;
}

const LETTER_WIDTH = 7.4;
/** A chip's padding, check mark and gap. */
const CHIP_CHROME = 48;

function useColumns(options: readonly { label: string }[]): number {
  const { width, fontScale } = useWindowDimensions();
  const room = Math.min(width, COLUMN_WIDTH) - 3 * SPACE.lg;
  const labels = options.map(({ label }) => label);
  const longest = Math.max(0, ...labels.map((label) => label.length));
  // A long label wraps onto a second line before it gets a row to itself.
  const letters = longest > 24 ? longest : Math.max(Math.min(longest, 14), longestWord(labels));
  const fit = Math.floor(room / (letters * LETTER_WIDTH * fontScale + CHIP_CHROME));
  return evenColumns(options.length, Math.max(1, Math.min(fit, 5)));
}

function Grid<Value extends string | number>(
  props: GridProps<Value> & { single: boolean; chosen: readonly Value[]; onTap(v: Value): void },
) {
  const { options, columns, disabled, single, chosen, onTap, ...labelled } = props;
  const fitted = useColumns(options);
  const width = `${Math.floor(10_000 / (columns ?? fitted)) / 100}%` as const;
  return (
    <Labelled {...labelled}>
      <View role={single ? "radiogroup" : "group"} aria-label={props.label} style={styles.grid}>
        {options.map(({ value, label, icon }) => (
          <View key={value} style={[styles.cell, { width }]}>
            <Chip
              role={single ? "radio" : "checkbox"}
              label={label}
              icon={icon}
              selected={chosen.includes(value)}
              disabled={disabled}
              onPress={() => onTap(value)}
              style={styles.fill}
            />
          </View>
        ))}
      </View>
    </Labelled>
  );
}

interface SingleProps<Value> extends GridProps<Value> {
  value: Value | null | undefined;
  onChange: (value: Value) => void;
  /** If given, a tap on the chosen chip calls it. */
  onClear?: () => void;
}

/** Choose one. */
export function ChipGrid<Value extends string | number>(props: SingleProps<Value>) {
  const { value, onChange, onClear, ...grid } = props;
  return (
    <Grid
      {...grid}
      single
      chosen={value === null || value === undefined ? [] : [value]}
      onTap={(tapped) => (tapped === value && onClear ? onClear() : onChange(tapped))}
    />
  );
}

interface MultiProps<Value> extends GridProps<Value> {
  value: readonly Value[];
  onChange: (value: Value[]) => void;
}

/** Choose any number. */
export function MultiChipGrid<Value extends string | number>(props: MultiProps<Value>) {
  const { value, onChange, ...grid } = props;
  const toggle = (tapped: Value) =>
    onChange(value.includes(tapped) ? value.filter((kept) => kept !== tapped) : [...value, tapped]);
  return <Grid {...grid} single={false} chosen={value} onTap={toggle} />;
}

const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap", margin: -SPACE.xs },
  cell: { padding: SPACE.xs },
  fill: { flexGrow: 1, paddingHorizontal: SPACE.sm },
  chip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: SPACE.xs,
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: SPACE.lg,
    paddingVertical: 2,
    borderWidth: 1,
    borderRadius: TARGET / 2,
  },
  label: { flexShrink: 1, minWidth: 0 },
});
