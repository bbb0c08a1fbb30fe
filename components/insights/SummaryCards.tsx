import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FigureTile } from "@/components/insights/FigureTile";
import { MedicineSummary } from "@/components/insights/MedicineSummary";
import { Card } from "@/components/ui/Card";
import { longestWord } from "@/components/ui/columns";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACE, TARGET, useAppTheme } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useFigures } from "@/hooks/useFigures";
import { useWording } from "@/hooks/useWording";
import type { Figure } from "@/services/insights/model";
import { loadSummary } from "@/services/insights/summary";

/** About as many letters as a third of a small phone's card holds, at the usual text size. */
const LETTERS_IN_A_THIRD = 15;

/** Whether text of so many letters stays on one line in that many thirds of the card. */
function useFits() {
  const { fontScale, width } = useWindowDimensions();
  return (letters: number, thirds = 1) =>
    letters * fontScale <= (LETTERS_IN_A_THIRD * thirds * width) / 360;
}

function Lead({ trackerId, figure }: { trackerId: string; figure: Figure | undefined }) {
  const { t } = useTranslation("insights");
  const word = useWording();
  const { colors } = useAppTheme();
  const label = figure ? word(figure.label) : "";
  // The way to Insights gives up its name before a field's own name is broken.
  const isNamed = useFits()(longestWord([label]), 1.4);
  return (
    <View style={[styles.lead, { backgroundColor: colors.primaryContainer }]}>
      <View accessible>
        <Text
          variant="label"
          tone="onContainer"
          style={[styles.leadLabel, isNamed && styles.besideName]}
        >
          {label}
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
        aria-label={t("title")}
        onPress={() => router.navigate(`/tracker/${trackerId}/insights`)}
        style={styles.open}
      >
        <Icon name="chart-box-outline" size={18} tone="onContainer" />
        {isNamed && (
          <Text variant="label" tone="onContainer" maxFontSizeMultiplier={1.2}>
            {t("title")}
          </Text>
        )}
        <Icon name="chevron-right" size={18} tone="onContainer" />
      </Touchable>
    </View>
  );
}

/** Three abreast, so that history starts on the first screen; two where a word would break. */
function Tiles({ figures }: { figures: Figure[] }) {
  const fits = useFits();
  const word = useWording();
  // A value changes with the clock, so the longest that it gets decides and the tiles stay put.
  const longestValue = word({ secondsAgo: 11 * 3600 + 59 * 60 }).length;
  const isRoomy = fits(longestValue) && fits(longestWord(figures.map(({ label }) => word(label))));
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
  leadLabel: { minHeight: 20, marginRight: TARGET },
  besideName: { marginRight: 128 },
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
