import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { Button, IconButton } from "@/components/ui/Button";
import { Divider } from "@/components/ui/Card";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { Dialog } from "@/components/ui/Dialog";
import { Text } from "@/components/ui/Text";
import { SPACE } from "@/components/ui/theme";
import type { Values } from "@/constants/model";
import { openNewEntry } from "@/hooks/navigation";
import { useAppContext } from "@/hooks/useAppContext";
import { useFormat } from "@/hooks/useFormat";
import { useAttempt } from "@/hooks/useProblemText";
import { useWording } from "@/hooks/useWording";
import type { ExerciseSets, OpenSession, SetValues } from "@/services/sets/model";
import { chooseRestLength, REST_LENGTHS } from "@/services/sets/rest";

function SetList({ title, sets }: { title: string; sets: SetValues[] }) {
  const word = useWording();
  return (
    <View accessible style={styles.grow}>
      <Text variant="caption" tone="muted">
        {title}
      </Text>
      {sets.map(({ id, label }) => (
        <Text key={id} variant="small">
          {word(label)}
        </Text>
      ))}
    </View>
  );
}

function Exercise({ sets, onLog }: { sets: ExerciseSets; onLog: (values: Values) => void }) {
  const { t } = useTranslation("meFigures");
  const { name, today, lastTime } = sets;
  return (
    <View>
      <View style={[styles.line, styles.middle]}>
        <Text variant="strong" style={styles.grow}>
          {name}
        </Text>
        <IconButton
          icon="plus"
          tone="accent"
          label={t("sets.again", { name })}
          onPress={() => onLog(today.at(-1)?.values ?? {})}
        />
      </View>
      <View style={styles.line}>
        <SetList title={t("sets.today")} sets={today} />
        {lastTime.length > 0 && <SetList title={t("sets.lastTime")} sets={lastTime} />}
      </View>
    </View>
  );
}

interface Props {
  trackerId: string;
  open: OpenSession;
  restLength: number;
  onLog: (values: Values) => void;
  onClose: () => void;
}

/** Today's sets beside last time's, and the length of the rest. */
export function SessionDialog({ trackerId, open, restLength, onLog, onClose }: Props) {
  const { t } = useTranslation("meFigures");
  const ctx = useAppContext();
  const attempt = useAttempt();
  const format = useFormat();
  function log(values: Values) {
    onClose();
    onLog(values);
  }
  function changeNext() {
    onClose();
    openNewEntry(trackerId, open.next.values);
  }
  return (
    <Dialog
      title={t("sets.title")}
      onDismiss={onClose}
      actions={
        <>
          <Button mode="text" label={t("sets.close")} onPress={onClose} />
          <Button mode="tonal" label={t("sets.change")} onPress={changeNext} />
        </>
      }
    >
      {open.exercises.map((sets) => (
        <Exercise key={sets.name} sets={sets} onLog={log} />
      ))}
      <Divider />
      <ChipGrid
        label={t("sets.restLength")}
        columns={3}
        options={REST_LENGTHS.map((value) => ({ value, label: format.stopwatch(value) }))}
        value={restLength}
        onChange={(seconds) => attempt(chooseRestLength(ctx, trackerId, seconds))}
      />
    </Dialog>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: "row", gap: SPACE.md },
  middle: { alignItems: "center" },
  grow: { flex: 1 },
});
