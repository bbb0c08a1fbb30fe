import { useState } from "react";
import { StyleSheet, View } from "react-native";
import { Button } from "@/components/ui/Button";
import { LeadCard } from "@/components/ui/Card";
import { Screen } from "@/components/ui/Screen";
import { Text } from "@/components/ui/Text";
import { RADIUS, SPACE, useAppTheme } from "@/components/ui/theme";
import { useCsvWords } from "@/hooks/useCsvImport";
import type { ImportProgress } from "@/stores/csvImport";

export function ProgressStep({ rows, total, controller }: ImportProgress) {
  const t = useCsvWords();
  const { colors } = useAppTheme();
  const [isCancelling, setIsCancelling] = useState(controller.signal.aborted);
  const percent = Math.floor((100 * rows) / total);

  function cancel() {
    controller.abort();
    setIsCancelling(true);
  }

  return (
    <Screen
      title={t("title")}
      footer={
        <Button
          grow
          mode="outlined"
          label={t("progress.cancel")}
          busy={isCancelling}
          onPress={cancel}
        />
      }
    >
      <LeadCard
        label={t("progress.title")}
        value={t("progress.percent", { percent })}
        detail={t("progress.rows", { done: rows, total })}
      >
        <View
          accessible
          role="progressbar"
          aria-label={t("progress.title")}
          aria-valuemin={0}
          aria-valuemax={100}
          aria-valuenow={percent}
          style={[styles.bar, { backgroundColor: colors.surface }]}
        >
          <View style={[styles.bar, { width: `${percent}%`, backgroundColor: colors.primary }]} />
        </View>
      </LeadCard>
      <Text tone="muted">{t("progress.hint")}</Text>
    </Screen>
  );
}

const styles = StyleSheet.create({ bar: { height: SPACE.sm, borderRadius: RADIUS.pill } });
