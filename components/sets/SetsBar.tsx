import { useEffect, useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { SessionDialog } from "@/components/sets/SessionDialog";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";
import type { TrackerWithFields } from "@/constants/model";
import { useFigures } from "@/hooks/useFigures";
import { useFormat } from "@/hooks/useFormat";
import { useNow } from "@/hooks/useNow";
import { useQuickLog } from "@/hooks/useQuickLog";
import { useWording } from "@/hooks/useWording";
import { tick } from "@/services/device/haptics";
import type { OpenSession } from "@/services/sets/model";
import { readRestLength, restLeft } from "@/services/sets/rest";
import { templateOf } from "@/services/templates/registry";
import { SECOND } from "@/utils/time";

function RestCountdown({ lastSetAt, restLength }: { lastSetAt: number; restLength: number }) {
  const { t } = useTranslation("meFigures");
  const format = useFormat();
  const left = restLeft(lastSetAt, restLength, useNow(SECOND));
  const before = useRef(left);
  useEffect(() => {
    if (before.current > 0 && left === 0) tick();
    before.current = left;
  }, [left]);
  return (
    <Text variant="strong" tone="onContainer" style={styles.clock}>
      {left > 0 ? t("sets.rest", { time: format.stopwatch(left) }) : t("sets.rested")}
    </Text>
  );
}

interface BarProps {
  tracker: TrackerWithFields;
  open: OpenSession;
  restLength: number;
}

function Bar({ tracker, open, restLength }: BarProps) {
  const { t } = useTranslation("meFigures");
  const { colors } = useAppTheme();
  const word = useWording();
  const log = useQuickLog(tracker);
  const [showsSession, setShowsSession] = useState(false);
  const { next, record, lastSetAt } = open;
  const set = word(next.label);
  return (
    <View style={[styles.bar, { backgroundColor: colors.primaryContainer }]}>
      <View style={styles.line}>
        <Touchable style={styles.status} onPress={() => setShowsSession(true)}>
          <View style={styles.line}>
            <RestCountdown lastSetAt={lastSetAt} restLength={restLength} />
            <Icon name="chevron-right" size={18} tone="onContainer" />
          </View>
          <Text variant="caption" tone="onContainer" numberOfLines={1}>
            {t("sets.next", { name: next.name })}
          </Text>
        </Touchable>
        <Button
          mode="outlined"
          icon="check"
          label={set}
          aria-label={t("sets.log", { name: next.name, set })}
          style={[styles.log, { backgroundColor: colors.surface }]}
          onPress={() => log(next.values)}
        />
      </View>
      {record && (
        <View aria-live="polite" style={[styles.line, styles.record]}>
          <Icon name="trophy-outline" size={18} tone="onContainer" />
          <Text variant="label" tone="onContainer" style={styles.recordText}>
            {word(record)}
          </Text>
        </View>
      )}
      {showsSession && (
        <SessionDialog
          trackerId={tracker.id}
          open={open}
          restLength={restLength}
          onLog={log}
          onClose={() => setShowsSession(false)}
        />
      )}
    </View>
  );
}

/** While a session of sets is under way: the rest, the next set in one tap, and any record. */
export function SetsBar({ tracker }: { tracker: TrackerWithFields }) {
  const loaded = useFigures(tracker, async (session) => {
    const open = await templateOf(tracker)?.sets?.().openSession(session, tracker);
    return open && { open, restLength: await readRestLength(session, tracker.id) };
  });
  return loaded ? <Bar tracker={tracker} {...loaded} /> : null;
}

const styles = StyleSheet.create({
  bar: { borderRadius: RADIUS.card, paddingRight: SPACE.xs, overflow: "hidden" },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.xs },
  status: { flex: 1, minHeight: 56, justifyContent: "center", paddingLeft: SPACE.lg },
  clock: { fontVariant: ["tabular-nums"], flexShrink: 1 },
  log: { maxWidth: "56%", paddingHorizontal: SPACE.md, borderRadius: RADIUS.field },
  record: { paddingHorizontal: SPACE.lg, paddingBottom: SPACE.sm },
  recordText: { flex: 1 },
});
