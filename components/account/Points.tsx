import { StyleSheet, View } from "react-native";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";

/** Short statements, each behind an icon, where a paragraph would go unread. */
export function Points({ points }: { points: { icon: string; text: string }[] }) {
  return points.map(({ icon, text }) => (
    <View key={text} style={styles.point}>
      <Icon name={icon} size={20} />
      <Text variant="small" tone="muted" style={styles.text}>
        {text}
      </Text>
    </View>
  ));
}

const styles = StyleSheet.create({
  point: { flexDirection: "row", gap: SPACE.md },
  text: { flex: 1 },
});
