import type { ReactNode } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Progress } from "@/components/sync/Progress";
import { STATUS_ICONS } from "@/components/sync/statusIcons";
import { Button } from "@/components/ui/Button";
import { Icon } from "@/components/ui/Icon";
import { Text } from "@/components/ui/Text";
import { Touchable } from "@/components/ui/Touchable";
import { RADIUS, SPACE, TARGET, useAppTheme } from "@/components/ui/theme";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useLiveQuery } from "@/hooks/useLiveQuery";
import { useNow } from "@/hooks/useNow";
import { useSyncProblemText } from "@/hooks/useSyncTask";
import { lastSyncSetting } from "@/services/accountStore";
import { loadEngine, statusOf, useSync } from "@/stores/sync";
import { MINUTE } from "@/utils/time";

const LOOKS = {
  off: { fill: "surfaceVariant", ink: "onSurface" },
  syncing: { fill: "primaryContainer", ink: "onPrimaryContainer" },
  upToDate: { fill: "primaryContainer", ink: "onPrimaryContainer" },
  offline: { fill: "surfaceVariant", ink: "onSurface" },
  error: { fill: "errorContainer", ink: "onErrorContainer" },
} as const;

const PHOTOS_WAITING = ["photosToSend", "photosToFetch", "photosAwaited"] as const;
const WAITING = ["queued", ...PHOTOS_WAITING] as const;

function useLastSync(isOn: boolean): string | undefined {
  const { t } = useTranslation("account");
  const format = useFormat();
  const now = useNow(MINUTE / 4);
  const latest = useSync(({ state }) => state.lastSyncAt);
  const stored = useLiveQuery(lastSyncSetting.get);
  const lastSyncAt = (isOn && latest) || stored;
  if (lastSyncAt) return t("status.lastSync", { when: format.relative(lastSyncAt, now) });
  return isOn ? t("status.never") : undefined;
}

function StatusLine({ onPress, children }: { onPress?: () => void; children: ReactNode }) {
  const { t } = useTranslation("account");
  return onPress ? (
    <Touchable accessibilityHint={t("status.syncNow")} style={styles.line} onPress={onPress}>
      {children}
    </Touchable>
  ) : (
    <View accessible style={styles.line}>
      {children}
    </View>
  );
}

/** `offReason` says why sync is off, where the user did not turn it off. */
export function SyncStatusPanel({ offReason }: { offReason?: string }) {
  const ctx = useAppContext();
  const { t } = useTranslation("account");
  const { colors } = useAppTheme();
  const word = useSyncProblemText();
  const status = useSync(statusOf);
  const state = useSync((sync) => sync.state);
  const isOn = status !== "off";
  const isStuck = status === "offline" || status === "error";
  const syncNow = () => loadEngine(ctx).syncNow();
  const lastSync = useLastSync(isOn);
  const { fill, ink } = LOOKS[status];
  const inked = { color: colors[ink] };
  const explanations = [
    !isOn && (offReason ?? t("status.offDetail")),
    isOn && state.problem && word(state.problem),
    isStuck && t(`status.${status}Detail`),
  ].filter((text) => typeof text === "string");
  const waiting = (state.upload ? PHOTOS_WAITING : WAITING).filter((name) => state[name] > 0);

  return (
    <View style={[styles.card, { backgroundColor: colors[fill] }]}>
      <StatusLine onPress={isOn ? syncNow : undefined}>
        <Icon name={STATUS_ICONS[status]} size={40} color={inked.color} />
        <View style={styles.grow}>
          <Text variant="headline" style={inked}>
            {t(`status.${status}`)}
          </Text>
          {lastSync ? (
            <Text variant="small" style={inked}>
              {lastSync}
            </Text>
          ) : null}
        </View>
      </StatusLine>
      {explanations.map((text) => (
        <Text key={text} variant="small" style={inked}>
          {text}
        </Text>
      ))}
      {state.download && <Progress label={t("status.download")} {...state.download} />}
      {state.upload && <Progress label={t("status.upload")} {...state.upload} />}
      {isOn &&
        waiting.map((name) => (
          <Text key={name} variant="label" style={inked}>
            {t(`status.${name}`, { count: state[name] })}
          </Text>
        ))}
      {isStuck && <Button label={t("status.syncNow")} onPress={syncNow} />}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.card, padding: SPACE.lg, gap: SPACE.md },
  line: { flexDirection: "row", alignItems: "center", gap: SPACE.lg, minHeight: TARGET },
  grow: { flex: 1 },
});
