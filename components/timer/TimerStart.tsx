import { useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Shortcuts } from "@/components/entry/Shortcuts";
import { Button } from "@/components/ui/Button";
import { RowGroup } from "@/components/ui/Card";
import { DateTimeField } from "@/components/ui/DateTimeField";
import { Dialog } from "@/components/ui/Dialog";
import { Row } from "@/components/ui/Row";
import { SPACE } from "@/components/ui/theme";
import type { Timer } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useAttempt, useProblemText } from "@/hooks/useProblemText";
import { problemOf } from "@/services/errors";
import { correctTimerStart } from "@/services/timers/timers";
import { dayOf, MINUTE, momentAt, wallClock, withWallClock } from "@/utils/time";

const EARLIER_MINUTES = [1, 5, 15];

/** For a timer that was started late. A picked date and time wait for Save, so no step between is stored. */
export function TimerStart({ timer }: { timer: Timer }) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const word = useProblemText();
  const format = useFormat();
  const { t } = useTranslation(["logging", "common"]);
  const [picked, setPicked] = useState<{ wall: number; error?: string }>();
  const start = { occurredAt: timer.startedAt, utcOffset: timer.utcOffset };
  const close = () => setPicked(undefined);

  const save = (wall: number) =>
    correctTimerStart(ctx, timer, withWallClock(start, wall).occurredAt).then(
      close,
      (error: unknown) => setPicked({ wall, error: word(problemOf(error)) }),
    );

  return (
    <View style={styles.start}>
      <RowGroup>
        <Row
          icon="clock-edit-outline"
          label={t("timer.started")}
          detail={format.dateTime(start, dayOf(momentAt(ctx.now())))}
          onPress={() => setPicked({ wall: wallClock(start) })}
        />
      </RowGroup>
      <Shortcuts
        even
        items={EARLIER_MINUTES.map((minutes) => ({
          label: t("timer.earlier", { minutes }),
          onPress: () => attempt(correctTimerStart(ctx, timer, timer.startedAt - minutes * MINUTE)),
        }))}
      />
      {picked && (
        <Dialog
          title={t("timer.changeStart")}
          onDismiss={close}
          actions={
            <>
              <Button mode="text" label={t("common:cancel")} onPress={close} />
              <Button label={t("common:save")} onPress={() => save(picked.wall)} />
            </>
          }
        >
          <DateTimeField
            mode="datetime"
            label={t("timer.started")}
            wall={picked.wall}
            error={picked.error}
            onChange={(wall) => setPicked({ wall })}
          />
        </Dialog>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ start: { gap: SPACE.sm } });
