import { StyleSheet, View } from "react-native";
import { useLookTheme } from "@/components/charts/useSeriesColors";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";
import { useFormat } from "@/hooks/useFormat";
import { useWording } from "@/hooks/useWording";
import type { Shares } from "@/services/insights/model";

/** Each part's name and value show beside its bar, so this chart needs no separate text version. */
export function ShareBars({ shares }: { shares: Shares }) {
  const { colors } = useAppTheme();
  const themeOf = useLookTheme();
  const format = useFormat();
  const word = useWording();
  return shares.parts.map(({ label, amount, share, look }, rank) => (
    // biome-ignore lint/suspicious/noArrayIndexKey: two parts can share a label, and hold no state.
    <View key={rank} accessible style={styles.part}>
      <View style={styles.line}>
        <Text variant="small" style={styles.label}>
          {word(label)}
        </Text>
        <Text variant="label">{word(amount)}</Text>
        <Text variant="small" tone="muted" style={styles.percent}>
          {format.percent(share)}
        </Text>
      </View>
      <View style={[styles.bar, { backgroundColor: colors.surfaceVariant }]}>
        <View
          style={[
            styles.bar,
            { width: `${share * 100}%`, backgroundColor: themeOf(look).colors.mark },
          ]}
        />
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  part: { gap: SPACE.xs },
  line: { flexDirection: "row", gap: SPACE.sm },
  label: { flex: 1 },
  percent: { minWidth: 40, textAlign: "right" },
  bar: { height: 8, borderRadius: RADIUS.pill },
});
