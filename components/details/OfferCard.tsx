import { StyleSheet, View } from "react-native";
import { IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Row } from "@/components/ui/Row";

export interface OfferCardProps {
  icon: string;
  label: string;
  detail: string;
  onPress: () => void;
  dismiss?: { label: string; onPress: () => void };
}

/** A tap accepts the offer, and the close button dismisses it. */
export function OfferCard({ dismiss, ...row }: OfferCardProps) {
  return (
    <Card style={styles.card}>
      <View style={styles.line}>
        <Row {...row} trailing={null} style={[styles.row, dismiss && styles.besideCross]} />
        {dismiss && <IconButton icon="close" {...dismiss} />}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, overflow: "hidden" },
  line: { flexDirection: "row", alignItems: "center" },
  row: { flex: 1 },
  besideCross: { paddingRight: 0 },
});
