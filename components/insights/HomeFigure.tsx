import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Text } from "@/components/ui/Text";
import type { TrackerWithFields } from "@/constants/model";
import { useFigures } from "@/hooks/useFigures";
import { useWording } from "@/hooks/useWording";
import { loadHomeFigures } from "@/services/home/figures";
import type { Figure } from "@/services/insights/model";

// Holds a line's height while it is empty, so that the card's buttons never move.
const BLANK = "\u00A0";

/** A tracker's most useful figure and the next two, always on two lines. */
export function HomeFigure({ tracker }: { tracker: TrackerWithFields }) {
  const { t } = useTranslation("goals");
  const word = useWording();
  const figures = useFigures(tracker, loadHomeFigures, [
    tracker.homeFigure,
    tracker.goals,
    tracker.details,
  ]);
  const [lead, ...rest] = figures ?? [];
  const inBrief = ({ label, value }: Figure) => (value ? `${word(label)}: ${word(value)}` : "");
  const more = lead?.value && rest.length > 0 ? rest.slice(0, 2).map(inBrief) : lead?.note;
  const isEmpty = figures?.length === 0;
  return (
    <View accessible>
      {isEmpty && (
        <View style={styles.hint}>
          <Text variant="small" tone="muted" numberOfLines={2}>
            {t("home.firstFigure")}
          </Text>
        </View>
      )}
      <Text variant="title" numberOfLines={1} style={styles.lead}>
        {lead && (
          <Text variant="small" tone="muted" style={styles.label}>
            {`${word(lead.label)}  `}
          </Text>
        )}
        {lead?.value ? word(lead.value) : BLANK}
      </Text>
      <Text variant="small" tone="muted" numberOfLines={1}>
        {word(more ?? "") || BLANK}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  hint: { position: "absolute", inset: 0, justifyContent: "center" },
  lead: { fontVariant: ["tabular-nums"] },
  label: { fontWeight: "400", lineHeight: 26 },
});
