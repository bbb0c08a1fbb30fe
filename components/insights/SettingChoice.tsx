import { Segments } from "@/components/insights/Choices";
import { useAppContext } from "@/hooks/useAppContext";
import { useAttempt } from "@/hooks/useProblemText";
import { useWording } from "@/hooks/useWording";
import { chooseFigureSetting } from "@/services/insights/figureSettings";
import type { FigureSetting } from "@/services/insights/model";

export function SettingChoice({
  trackerId,
  setting,
}: {
  trackerId: string;
  setting: FigureSetting;
}) {
  const ctx = useAppContext();
  const attempt = useAttempt();
  const word = useWording();
  return (
    <Segments
      label={word(setting.label)}
      options={setting.options.map((value) => ({ value, label: value }))}
      value={setting.value}
      onChange={(chosen) => attempt(chooseFigureSetting(ctx, setting.name, trackerId, chosen))}
    />
  );
}
