import { type ReactNode, useState } from "react";
import { StyleSheet, View } from "react-native";
import { DoseStrip } from "@/components/charts/DoseStrip";
import { FigureRows } from "@/components/charts/FigureRows";
import { useLookTheme } from "@/components/charts/useSeriesColors";
import { Card } from "@/components/ui/Card";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { SPACE, TARGET } from "@/components/ui/theme";
import type { TrackerWithFields } from "@/constants/model";
import { useEntryWording } from "@/hooks/useEntryWording";
import { useDoseTimeline } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";
import { useWording } from "@/hooks/useWording";
import type { DoseTimeline as Timeline } from "@/services/insights/doseTimeline";
import { ago } from "@/services/insights/phrases";
import { kindLook } from "@/services/insights/scope";
import { doseText } from "@/services/logging/describe";
import { doseOf } from "@/services/medicines/dose";
import { wallClock } from "@/utils/time";

interface Loaded {
  tracker: TrackerWithFields;
  timeline: Timeline;
}

/** The last reading and each medicine's last dose, over the strip. */
function InBrief({ tracker, timeline }: Loaded) {
  const word = useWording();
  const format = useFormat();
  const { now, readingField, readings, lastDoses } = timeline;
  const themeOf = useLookTheme();
  const { mark } = themeOf(kindLook(tracker, readingField.showWhen?.options[0] ?? null)).colors;
  const latest = [
    ...readings.slice(0, 1).map(({ entry, amount }) => ({ entry, name: word(amount) })),
    ...lastDoses,
  ];
  return (
    <View style={styles.brief}>
      <View style={styles.latest}>
        {latest.map(({ entry, name }) => (
          <Text key={entry.id} variant="label" style={styles.item}>
            {`${name} `}
            <Text variant="caption" tone="muted" style={styles.when}>
              {format.relative(entry.occurredAt, now)}
            </Text>
          </Text>
        ))}
      </View>
      <DoseStrip timeline={timeline} color={mark} />
    </View>
  );
}

function InFull({ tracker, timeline: { now, readingField, readings, doses } }: Loaded) {
  const wording = useEntryWording();
  const rows = [
    ...readings.map(({ entry, amount }) => ({ entry, label: readingField.label, value: amount })),
    ...doses.map(({ entry, name }) => {
      const dose = doseOf(tracker.fields, entry.values);
      return { entry, label: name, value: dose && doseText(wording, dose) };
    }),
  ]
    .sort((a, b) => b.entry.occurredAt - a.entry.occurredAt)
    .map(({ entry, ...row }) => ({
      ...row,
      id: entry.id,
      note: [{ wallClock: wallClock(entry) }, ago(entry, now)],
    }));
  return (
    <View style={styles.full}>
      <FigureRows rows={rows} />
    </View>
  );
}

interface Props {
  tracker: TrackerWithFields;
  /** For use within another card: it has no frame and does not open. */
  plain?: boolean;
  /** Shown when there is no timeline, and under the timeline while it is open. */
  otherwise?: ReactNode;
}

/** The last 24 hours' readings and doses, after a reading or a dose that is not routine. */
export function DoseTimeline({ tracker, plain, otherwise = null }: Props) {
  const timeline = useDoseTimeline(tracker);
  const [isOpen, setIsOpen] = useState(false);
  if (timeline === undefined) return null;
  if (timeline === null) return otherwise;
  const brief = <InBrief tracker={tracker} timeline={timeline} />;
  if (plain)
    return (
      <View accessible style={styles.plain}>
        {brief}
      </View>
    );
  return (
    <>
      <Card style={styles.card}>
        <Touchable aria-expanded={isOpen} onPress={() => setIsOpen(!isOpen)} style={styles.toggle}>
          {brief}
          <Icon name={isOpen ? "chevron-up" : "chevron-down"} size={20} />
        </Touchable>
        {isOpen && <InFull tracker={tracker} timeline={timeline} />}
      </Card>
      {isOpen && otherwise}
    </>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, gap: 0, overflow: "hidden" },
  toggle: {
    flexDirection: "row",
    alignItems: "center",
    gap: SPACE.xs,
    minHeight: TARGET,
    paddingLeft: SPACE.md,
    paddingRight: SPACE.sm,
    paddingVertical: SPACE.sm,
  },
  plain: { flexDirection: "row" },
  brief: { flex: 1 },
  latest: { flexDirection: "row", flexWrap: "wrap", columnGap: SPACE.md },
  item: { flexShrink: 1 },
  when: { fontWeight: "400" },
  full: { padding: SPACE.md, paddingTop: SPACE.xs },
});
