import { StyleSheet, View } from "react-native";
import Svg, { Circle } from "react-native-svg";
import { Icon } from "@/components/ui/Icon";
import { useAppTheme } from "@/components/ui/theme";

const SIZE = 40;
const STROKE = 4;
const RADIUS = (SIZE - STROKE) / 2;
const AROUND = 2 * Math.PI * RADIUS;
const CIRCLE = { cx: SIZE / 2, cy: SIZE / 2, r: RADIUS, strokeWidth: STROKE };

interface Props {
  /** From 0 to 1. */
  fraction: number;
  icon: string;
  /** Fills the ring and shows a check mark. */
  isReached: boolean;
}

/** Decoration: the text beside it has the numbers. */
export function GoalRing({ fraction, icon, isReached }: Props) {
  const { colors } = useAppTheme();
  return (
    <View aria-hidden style={styles.ring}>
      <View style={styles.fromTop}>
        <Svg width={SIZE} height={SIZE}>
          <Circle {...CIRCLE} stroke={colors.primaryContainer} fill="none" />
          {fraction > 0 && (
            <Circle
              {...CIRCLE}
              stroke={isReached ? colors.action : colors.primary}
              fill={isReached ? colors.action : "none"}
              strokeLinecap="round"
              strokeDasharray={[Math.min(1, fraction) * AROUND, AROUND]}
            />
          )}
        </Svg>
      </View>
      <View>
        {isReached ? (
          <Icon name="check-bold" size={20} color={colors.onAction} />
        ) : (
          <Icon name={icon} size={18} tone="accent" />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { width: SIZE, height: SIZE, alignItems: "center", justifyContent: "center" },
  fromTop: { position: "absolute", transform: [{ rotate: "-90deg" }] },
});
