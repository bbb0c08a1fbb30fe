import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MedicineCards } from "@/components/medicines/MedicineCards";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACE, TARGET } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useFormat } from "@/hooks/useFormat";
import { useMedicines } from "@/hooks/useSchedules";

const NAMED = 2;

/** The last doses in brief. It opens in place, since the full cards would push history away. */
export function MedicineSummary({ tracker }: { tracker: StoredTracker }) {
  const { t } = useTranslation("insights");
  const format = useFormat();
  const [medicines, now] = useMedicines(tracker);
  const [isOpen, setIsOpen] = useState(false);
  if (!medicines?.length) return null;
  return (
    <>
      <Card style={styles.card}>
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.row}>
          <Icon name="pill" size={20} />
          <View style={styles.lines}>
            {isOpen ? (
              <Text variant="label">{t("medicines")}</Text>
            ) : (
              medicines.slice(0, NAMED).map(({ name, last }) => (
                <View key={name} style={styles.line}>
                  <Text variant="small" tone="muted" numberOfLines={1} style={styles.name}>
                    {name}
                  </Text>
                  {last && <Text variant="label">{format.relative(last.occurredAt, now)}</Text>}
                </View>
              ))
            )}
          </View>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={20} />
        </Touchable>
      </Card>
      {isOpen && <MedicineCards tracker={tracker} />}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0 },
  row: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TARGET,
    paddingHorizontal: SPACE.md,
    paddingVertical: 6,
  },
  lines: { flex: 1, gap: 2 },
  line: { flexDirection: "row", gap: SPACE.md },
  name: { flex: 1 },
});
