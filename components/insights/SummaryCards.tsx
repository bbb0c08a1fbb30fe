import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { MedicineSummary } from "@/components/insights/MedicineSummary";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useFigures } from "@/hooks/useFigures";
import { useWording } from "@/hooks/useWording";
import type { Figure } from "@/services/insights/model";
import { loadSummary } from "@/services/insights/summary";

function Lead({ trackerId, figure }: { trackerId: string; figure: Figure | undefined }) {
  const { t } = useTranslation("insights");
  const word = useWording();
  const { colors } = useAppTheme();
  return (
    <View style={[styles.lead, { backgroundColor: colors.primaryContainer }]}>
      <View accessible>
        <Text variant="label" tone="onContainer" style={styles.leadLabel}>
          {figure && word(figure.label)}
        </Text>
        <Text variant="display" tone="onContainer" maxFontSizeMultiplier={1.3} style={styles.big}>
          {figure?.value ? word(figure.value) : t("unknown")}
        </Text>
        {figure?.note ? (
          <Text variant="small" tone="onContainer">
            {word(figure.note)}
          </Text>
        ) : null}
      </View>
      <Touchable
        onPress={() => router.navigate(`/tracker/${trackerId}/insights`)}
        style={styles.open}
      >
        <Icon name="chart-box-outline" size={18} tone="onContainer" />
        <Text variant="label" tone="onContainer" maxFontSizeMultiplier={1.2}>
          {t("title")}
        </Text>
        <Icon name="chevron-right" size={18} tone="onContainer" />
      </Touchable>
    </View>
  );
}

/** A figure on one line where it fits, so that history starts on the first screen. */
function CompactRow({ figure: { label, value, note } }: { figure: Figure }) {
  const word = useWording();
  return (
    <View accessible style={styles.row}>
      <Text variant="small" tone="muted" style={styles.rowLabel}>
        {word(label)}
      </Text>
      <Text variant="small" tone="muted" style={styles.rowValue}>
        {value && <Text variant="label">{word(value)}</Text>}
        {value && note ? " · " : ""}
        {note ? word(note) : ""}
      </Text>
    </View>
  );
}

export function SummaryCards({ tracker }: { tracker: StoredTracker }) {
  const [lead, ...rest] = useFigures(tracker, loadSummary) ?? [];
  return (
    <View style={styles.cards}>
      <Lead trackerId={tracker.id} figure={lead} />
      {rest.length > 0 && (
        <Card style={styles.rows}>
          {rest.map((figure) => (
            <CompactRow key={figure.id} figure={figure} />
          ))}
        </Card>
      )}
      <MedicineSummary tracker={tracker} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
  lead: { borderRadius: RADIUS.card, paddingHorizontal: SPACE.lg, paddingVertical: 14 },
  leadLabel: { minHeight: 20, marginRight: 128 },
  big: { fontSize: 30, lineHeight: 38 },
  open: {
    position: "absolute",
    top: 0,
    right: 0,
    minHeight: TARGET,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    paddingHorizontal: SPACE.sm,
  },
  rows: { paddingVertical: SPACE.md, gap: 6 },
  row: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md },
  rowLabel: { flexShrink: 1 },
  rowValue: { flexGrow: 1, flexShrink: 1, textAlign: "right" },
});
