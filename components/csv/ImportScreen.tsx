import "@/services/device/textDecoder";
import { useLocalSearchParams } from "expo-router";
import { useState } from "react";
import { MappingStep } from "@/components/csv/MappingStep";
import { PreviewStep } from "@/components/csv/PreviewStep";
import { ProgressStep } from "@/components/csv/ProgressStep";
import { ResultStep } from "@/components/csv/ResultStep";
import { UndoImport } from "@/components/csv/UndoImport";
import { Button } from "@/components/ui/Button";
import { EmptyState } from "@/components/ui/EmptyState";
import { Notice } from "@/components/ui/Notice";
import { Screen } from "@/components/ui/Screen";
import { useCsvImport, useCsvWords } from "@/hooks/useCsvImport";
import { useDiscardGuard } from "@/hooks/useDiscardGuard";
import { useTrackers } from "@/hooks/useTracker";
import { CSV_LIMITS } from "@/services/csv/problems";
import { canLog } from "@/services/trackers/access";
import { useImportJob } from "@/stores/csvImport";

export function ImportScreen() {
  const t = useCsvWords();
  const { trackerId } = useLocalSearchParams<{ trackerId?: string }>();
  const trackers = useTrackers();
  const asked = trackers?.find(({ id }) => id === trackerId);
  const { draft, isReading, error, pick, start, setPlan, setTarget } = useCsvImport(
    trackers,
    asked,
  );
  const { progress, result } = useImportJob();
  const [isPreviewing, setIsPreviewing] = useState(false);
  useDiscardGuard(Boolean(draft?.isEdited) && !progress && !result);

  function pickFile() {
    setIsPreviewing(false);
    void pick();
  }

  if (progress) return <ProgressStep {...progress} />;
  if (result) return <ResultStep result={result} />;
  if (!trackers) return <Screen title={t("title")} />;
  if (draft && isPreviewing) {
    return (
      <PreviewStep
        plan={draft.plan}
        error={error}
        onChange={setPlan}
        onBack={() => setIsPreviewing(false)}
        onImport={start}
      />
    );
  }
  if (draft) {
    return (
      <MappingStep
        file={draft.file}
        plan={draft.plan}
        trackers={trackers.filter(canLog)}
        onChange={setPlan}
        onTarget={setTarget}
        onPick={pickFile}
        onNext={() => setIsPreviewing(true)}
      />
    );
  }
  return (
    <Screen title={t("title")} subtitle={asked?.name}>
      {error && <Notice kind="error" message={error} />}
      {asked && !canLog(asked) ? (
        <EmptyState icon="eye-outline" title={t("errors:viewOnly")} />
      ) : (
        <EmptyState
          icon="file-delimited-outline"
          title={t("pick.title")}
          message={t("pick.message", { max: CSV_LIMITS.megabytes })}
        >
          <Button label={t("pick.action")} busy={isReading} onPress={pickFile} />
        </EmptyState>
      )}
      <UndoImport />
    </Screen>
  );
}
