import { useEffect, useEffectEvent, useState } from "react";
import { useTranslation } from "react-i18next";
import { AppState, StyleSheet, View } from "react-native";
import { FigureRows } from "@/components/charts/FigureRows";
import { IconButton } from "@/components/ui/Button";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACE, TARGET } from "@/components/ui/theme";
import type { TrackerWithFields } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useFigures } from "@/hooks/useFigures";
import { useAttempt } from "@/hooks/useProblemText";
import { useWording } from "@/hooks/useWording";
import {
  type Handover,
  type HandoverLine,
  loadHandover,
  markLooked,
} from "@/services/insights/handover";
import type { Figure } from "@/services/insights/model";
import { ago, present, say, sayCount } from "@/services/insights/phrases";
import { doseText } from "@/services/logging/describe";
import { doseOf } from "@/services/medicines/dose";

/** The entries count as seen once the user leaves the screen or the app. */
function useEndOfLook(trackerId: string, handover: Handover | undefined) {
  const ctx = useAppContext();
  // If this fails, the same entries are only summed up once more.
  const mark = useEffectEvent(
    () => void (handover && markLooked(ctx, trackerId, handover.look).catch(() => {})),
  );
  const isFirstLook = handover?.isFirstLook;
  useEffect(() => {
    if (isFirstLook) mark();
  }, [isFirstLook]);
  const leave = useEffectEvent(() => AppState.currentState !== "background" && mark());
  useEffect(() => {
    const appState = AppState.addEventListener(
      "change",
      (state) => state === "background" && mark(),
    );
    return () => {
      appState.remove();
      leave();
    };
  }, []);
}

function HandoverCard({ tracker }: { tracker: TrackerWithFields }) {
  const { t } = useTranslation("insights");
  const ctx = useAppContext();
  const attempt = useAttempt();
  const word = useWording();
  const wording = useEntryWording();
  const [isOpen, setIsOpen] = useState(false);
  const handover = useFigures(tracker, loadHandover);
  useEndOfLook(tracker.id, handover);
  if (!handover || handover.lines.length === 0) return null;

  const { lines, authors, isCut, look } = handover;
  function rowOf({ id, label, count, totals, last }: HandoverLine): Figure {
    const dose = doseOf(tracker.fields, last.values);
    const when = present([ago(last, look.at), dose && doseText(wording, dose)]);
    return {
      id,
      label,
      value: [sayCount("times", count), ...totals],
      note: say("handover.last", { when }),
    };
  }
  const footnote = present([
    authors.length > 0 && t("handover.by", { names: authors.join(", ") }),
    isCut && t("handover.cut"),
  ]).join(" ");
  return (
    <Card style={styles.card}>
      <View style={styles.head}>
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
          <View style={styles.words}>
            <Text variant="label" tone="accent">
              {t("handover.title")}
            </Text>
            {!isOpen && (
              <Text variant="small" tone="muted" numberOfLines={2}>
                {word(lines.map(({ label, count }) => `${word(label)}\u00A0×${count}`))}
              </Text>
            )}
          </View>
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={20} />
        </Touchable>
        <IconButton
          icon="check"
          label={t("handover.dismiss")}
          onPress={() => attempt(markLooked(ctx, tracker.id, look))}
        />
      </View>
      {isOpen && (
        <View style={styles.body}>
          <FigureRows rows={lines.map(rowOf)} />
          {footnote !== "" && (
            <Text variant="caption" tone="muted">
              {footnote}
            </Text>
          )}
        </View>
      )}
    </Card>
  );
}

/** Sums up what the other members of a shared tracker logged, for whoever takes over. */
export const SinceLastLooked = ({ tracker }: { tracker: TrackerWithFields }) =>
  tracker.shared ? <HandoverCard key={tracker.id} tracker={tracker} /> : null;

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  head: { flexDirection: "row", alignItems: "center" },
  toggle: {
    flex: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.sm,
    minHeight: TARGET,
    paddingLeft: SPACE.md,
    paddingVertical: 6,
  },
  words: { flex: 1 },
  body: { gap: SPACE.sm, padding: SPACE.md, paddingTop: 0 },
});
