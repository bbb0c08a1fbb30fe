import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FigureTile } from "@/components/insights/FigureTile";
import { MedicineSummary } from "@/components/insights/MedicineSummary";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACE, TARGET, useAppTheme } from "@/components/ui/theme";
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

/** About as many letters as a third of a small phone's card holds, at the usual text size. */
const LETTERS_IN_A_THIRD = 15;

/** Three abreast, so that history starts on the first screen; two where a value would break. */
function Tiles({ figures }: { figures: Figure[] }) {
  const { fontScale, width: screen } = useWindowDimensions();
  const word = useWording();
  // A value changes with the clock, so the longest that it gets decides and the tiles stay put.
  const longest = word({ secondsAgo: 11 * 3600 + 59 * 60 }).length * fontScale;
  const isRoomy = longest <= (LETTERS_IN_A_THIRD * screen) / 360;
  const width = isRoomy && figures.length >= 3 && figures.length !== 4 ? "33.33%" : "50%";
  return (
    <View style={styles.tiles}>
      {figures.map((figure) => (
        <FigureTile
          key={figure.id}
          figure={figure}
          style={[styles.tile, { width }]}
          valueLook={{ variant: "label" }}
        />
      ))}
    </View>
  );
}

export function SummaryCards({ tracker }: { tracker: StoredTracker }) {
  const [lead, ...rest] = useFigures(tracker, loadSummary) ?? [];
  return (
    <View style={styles.cards}>
      <Card style={styles.card}>
        <Lead trackerId={tracker.id} figure={lead} />
        {rest.length > 0 && <Tiles figures={rest} />}
      </Card>
      <MedicineSummary tracker={tracker} />
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { gap: SPACE.sm },
  card: { padding: 0, gap: 0, overflow: "hidden" },
  lead: { padding: 14, paddingBottom: 10 },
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
  tiles: {
    flexDirection: "row",
    flexWrap: "wrap",
    rowGap: 6,
    paddingVertical: 10,
    paddingLeft: 14,
  },
  tile: { paddingRight: SPACE.sm },
});
