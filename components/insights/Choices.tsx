import { ScrollView, StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";

interface Props<Value> {
  /** What a screen reader calls the group. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Underlined tabs, which scroll sideways when they do not fit. */
export function Tabs<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useAppTheme();
  return (
    <View style={[styles.tabs, { borderColor: colors.outlineVariant }]}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.grow}
      >
        <View role="tablist" aria-label={label} style={[styles.row, styles.grow, styles.tabRow]}>
          {options.map((option) => {
            const isChosen = option.value === value;
            return (
              <Touchable
                key={option.value}
                role="tab"
                aria-selected={isChosen}
                onPress={() => onChange(option.value)}
                style={styles.option}
              >
                <Text variant="label" tone={isChosen ? "accent" : "muted"}>
                  {option.label}
                </Text>
                {isChosen && (
                  <View style={[styles.underline, { backgroundColor: colors.primary }]} />
                )}
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

/** One of a few short choices, in one pill. The chosen one is outlined and bold as well as tinted. */
export function Segments<Value extends string>({ label, options, value, onChange }: Props<Value>) {
  const { colors } = useAppTheme();
  const chosenLook = { backgroundColor: colors.primaryContainer, borderColor: colors.primary };
  return (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.row, styles.segments, { backgroundColor: colors.surfaceVariant }]}
    >
      {options.map((option) => {
        const isChosen = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={isChosen}
            onPress={() => onChange(option.value)}
            style={[styles.option, styles.segment, isChosen && chosenLook]}
          >
            <Text variant={isChosen ? "label" : "small"} tone={isChosen ? "onContainer" : "normal"}>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: "row" },
  grow: { flexGrow: 1 },
  tabs: { borderBottomWidth: 1 },
  tabRow: { paddingHorizontal: SPACE.xs },
  option: {
    flexGrow: 1,
    minHeight: TARGET,
    minWidth: TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 6,
  },
  underline: { position: "absolute", left: 6, right: 6, bottom: 0, height: 3, borderRadius: 2 },
  segments: { width: "100%", flexWrap: "wrap", borderRadius: TARGET / 2 },
  segment: { borderRadius: RADIUS.pill, borderWidth: 1, borderColor: "transparent" },
});
