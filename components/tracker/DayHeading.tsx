import { StyleSheet, View } from "react-native";
import { Heading, Text } from "@/components/ui/Text";
import { COLUMN, SPACE, useAppTheme } from "@/components/ui/theme";

interface Props {
  title: string;
  totals: string;
  /** True for the sticky copy at the top of the list, which is outside the list's padding. */
  isStuck: boolean;
}

export function DayHeading({ title, totals, isStuck }: Props) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden={isStuck} style={isStuck && { backgroundColor: colors.background }}>
      <View style={[styles.line, isStuck && styles.stuck]}>
        <Heading variant="label">{title}</Heading>
        {totals ? (
          <Text variant="caption" tone="muted" style={styles.totals}>
            {totals}
          </Text>
        ) : null}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  line: {
    flexDirection: "row",
    flexWrap: "wrap",
    alignItems: "baseline",
    justifyContent: "space-between",
    columnGap: SPACE.md,
    paddingTop: SPACE.md,
    paddingBottom: 6,
  },
  stuck: { ...COLUMN, paddingHorizontal: SPACE.lg },
  totals: { flexShrink: 1 },
});
