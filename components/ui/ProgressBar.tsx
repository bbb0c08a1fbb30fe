import { StyleSheet, View } from "react-native";
import { ProgressBar as PaperProgressBar } from "react-native-paper";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";

/** `fraction` runs from 0 to 1. */
export function ProgressBar({ label, fraction }: { label: string; fraction: number }) {
  const { colors } = useAppTheme();
  const percent = Math.floor(100 * Math.min(1, fraction));
  return (
    // In a browser, Paper's bar takes its parent's height.
    <View style={styles.bar}>
      <PaperProgressBar
        aria-label={label}
        aria-valuemin={0}
        aria-valuemax={100}
        aria-valuenow={percent}
        progress={percent / 100}
        style={[styles.bar, { backgroundColor: `${colors.primary}40` }]}
      />
    </View>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACE.sm, borderRadius: RADIUS.pill } });
