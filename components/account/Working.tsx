import { ActivityIndicator, StyleSheet } from "react-native";
import { Card } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { useAppTheme } from "@/components/ui/theme";

/** A placeholder that shows while the relay's answer is awaited. */
export function Working({ label }: { label: string }) {
  const { colors } = useAppTheme();
  return (
    <Card style={styles.card}>
      <ActivityIndicator aria-hidden size="large" color={colors.primary} />
      <Text center tone="muted" aria-live="polite">
        {label}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ card: { paddingVertical: 48 } });
