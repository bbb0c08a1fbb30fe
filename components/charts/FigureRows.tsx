import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Card";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import { useWording } from "@/hooks/useWording";
import type { Figure } from "@/services/insights/model";

const FIRST_ROWS = 12;
const MORE_ROWS = 50;

/** Figures as rows: a list in its own right, or a chart's text equivalent. */
export function FigureRows({ rows }: { rows: Figure[] }) {
  const { t } = useTranslation("insights");
  const word = useWording();
  const [shown, setShown] = useState(FIRST_ROWS);
  return (
    <View style={styles.list}>
      {rows.slice(0, shown).map(({ id, label, value, note = "" }, index) => (
        <View key={id} style={styles.list}>
          {index > 0 && <Divider />}
          <View accessible>
            <View style={styles.line}>
              <Text variant="small" style={styles.label}>
                {word(label)}
              </Text>
              {value !== null && (
                <Text variant="label" style={styles.value}>
                  {word(value)}
                </Text>
              )}
            </View>
            {word(note) !== "" && (
              <Text variant="caption" tone="muted">
                {word(note)}
              </Text>
            )}
          </View>
        </View>
      ))}
      {rows.length > shown && (
        <Button
          mode="text"
          label={t("chart.showMore")}
          onPress={() => setShown(shown + MORE_ROWS)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACE.sm },
  line: { flexDirection: "row", gap: SPACE.md },
  label: { flex: 1 },
  value: { maxWidth: "62%", textAlign: "right" },
});
