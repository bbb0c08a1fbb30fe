import { router } from "expo-router";
import { useTranslation } from "react-i18next";
import { StyleSheet, useWindowDimensions, View } from "react-native";
import { FigureTile } from "@/components/insights/FigureTile";
import { IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { longestWord } from "@/components/ui/columns";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";
import type { StoredTracker } from "@/db/trackers";
import { useSummary } from "@/hooks/useFigures";
import { useWording } from "@/hooks/useWording";
import type { Figure } from "@/services/insights/model";

/** About as many letters as a third of a small phone's card holds, at the usual text size. */
const LETTERS_IN_A_THIRD = 13;
const LETTERS_IN_A_VALUE = 12;

function Lead({ trackerId, figure }: { trackerId: string; figure: Figure | undefined }) {
  const { t } = useTranslation("insights");
  const word = useWording();
  const { colors } = useAppTheme();
  const label = figure ? word(figure.label) : "";
  const note = figure?.note ? word(figure.note) : "";
  return (
    <View style={[styles.lead, { backgroundColor: colors.primaryContainer }]}>
      <View accessible style={styles.grow}>
        <View style={styles.about}>
          <Text variant="caption" tone="onContainer" style={styles.leadLabel}>
            {label}
          </Text>
          {note ? (
            <Text variant="caption" tone="onContainer" style={styles.note}>
              {note}
            </Text>
          ) : null}
        </View>
        <Text variant="headline" tone="onContainer" maxFontSizeMultiplier={1.15} style={styles.big}>
          {figure && (figure.value ? word(figure.value) : t("unknown"))}
        </Text>
      </View>
      <Touchable
        aria-label={t("title")}
        onPress={() => router.navigate(`/tracker/${trackerId}/insights`)}
        style={[styles.open, { backgroundColor: colors.surface }]}
      >
        <Icon name="chart-box-outline" size={20} tone="accent" />
        <Text variant="caption" tone="accent" maxFontSizeMultiplier={1.2} style={styles.leadLabel}>
          {t("title")}
        </Text>
      </Touchable>
    </View>
  );
}

interface Props {
  tracker: StoredTracker;
  /** Shows every figure, and not only one row of them. */
  isOpen: boolean;
  onToggle: () => void;
}

export function TrackerFigures({ tracker, isOpen, onToggle }: Props) {
  const { t } = useTranslation("logging");
  const [lead, ...rest] = useSummary(tracker) ?? [];
  const { fontScale, width } = useWindowDimensions();
  const word = useWording();
  // Three abreast, or two where a word would break or the text is large.
  const letters = Math.max(LETTERS_IN_A_VALUE, longestWord(rest.map(({ label }) => word(label))));
  const columns =
    rest.length > 2 && letters * fontScale <= (LETTERS_IN_A_THIRD * width) / 360 ? 3 : 2;
  return (
    <Card style={styles.card}>
      <Lead trackerId={tracker.id} figure={lead} />
      <View style={styles.more}>
        <View style={[styles.tiles, isOpen && styles.wrap]}>
          {(isOpen ? rest : rest.slice(0, columns)).map((figure) => (
            <FigureTile
              key={figure.id}
              figure={isOpen || figure.value === null ? figure : { ...figure, note: undefined }}
              style={[styles.tile, isOpen ? styles.half : styles.fitted]}
              valueLook={{ variant: "label" }}
            />
          ))}
        </View>
        <IconButton
          icon={isOpen ? "chevron-up" : "chevron-down"}
          label={t("tracker.allFigures")}
          aria-expanded={isOpen}
          onPress={onToggle}
        />
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  lead: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    padding: SPACE.sm,
    paddingLeft: 14,
  },
  grow: { flex: 1 },
  about: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.sm, minHeight: 16 },
  leadLabel: { flexShrink: 1, fontWeight: "600" },
  note: { flexShrink: 1 },
  big: { fontSize: 24, lineHeight: 30, minHeight: 30 },
  open: {
    minHeight: TARGET,
    alignItems: "center",
    justifyContent: "center",
    paddingHorizontal: 10,
    borderRadius: RADIUS.field,
  },
  more: { flexDirection: "row", alignItems: "flex-start" },
  tiles: {
    flex: 1,
    flexDirection: "row",
    rowGap: 6,
    paddingVertical: 6,
    paddingLeft: 14,
  },
  wrap: { flexWrap: "wrap" },
  tile: { paddingRight: SPACE.sm },
  half: { width: "50%" },
  fitted: { flexGrow: 1, flexShrink: 1 },
});
