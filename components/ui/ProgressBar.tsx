import { StyleSheet, View } from "react-native";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { colors } = useAppTheme();
  const percent = Math.floor(100 * Math.min(1, fraction));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={[styles.bar, { backgroundColor: `${colors.primary}40` }]}
    >
      <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACE.sm, borderRadius: RADIUS.pill } });
