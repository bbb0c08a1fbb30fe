import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Card } from "@/components/ui/Card";
import { IconBadge } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import type { TrackerWithFields } from "@/constants/model";
import type { PreviewLine } from "@/services/logging/templateRows";
import { templateOf } from "@/services/templates/registry";
import { canLog } from "@/services/trackers/access";

const ANY_TRACKER: PreviewLine[] = [
  { icon: "format-list-bulleted", text: "preview.history" },
  { icon: "chart-line", text: "preview.charts" },
  { icon: "gesture-tap", text: "preview.buttons" },
];

/** Says what a tracker will show once it has entries. */
export function EmptyHistory({ tracker }: { tracker: TrackerWithFields }) {
  const { t } = useTranslation("logging");
  const lines = canLog(tracker) ? (templateOf(tracker)?.rows?.().preview ?? ANY_TRACKER) : [];
  return (
    <Card title={t("history.empty.title")}>
      <Text tone="muted">
        {t(canLog(tracker) ? "history.empty.message" : "history.empty.viewer")}
      </Text>
      {lines.map(({ icon, text }) => (
        <View key={text} style={styles.line}>
          <IconBadge name={icon} size={36} />
          <Text style={styles.text}>{t(text)}</Text>
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.md },
  text: { flex: 1 },
});
