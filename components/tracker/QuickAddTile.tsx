import { useTranslation } from "react-i18next";
import { Tile } from "@/components/ui/Tile";
import { TrackerTint } from "@/components/ui/TrackerTint";
import type { TrackerWithFields } from "@/constants/model";
import { entryLook, valueIcon } from "@/services/logging/describe";
import { planOf, type QuickAdd } from "@/services/logging/quickAdd";

export function buttonLook(tracker: TrackerWithFields, { choice, values }: QuickAdd) {
  // With no icon of its own, a button shows what a tap does and not the tracker's icon.
  const plain = planOf(tracker.fields, values) === "timer" ? "timer-outline" : "plus";
  const icon = choice?.field.type === "rating" ? "star-outline" : plain;
  const look = entryLook({ ...tracker, icon }, values);
  return { ...look, icon: (choice && valueIcon(choice.field, choice.value)) ?? look.icon };
}

interface Props {
  tracker: TrackerWithFields;
  button: QuickAdd;
  label: string;
  columns: number;
  onPress: () => void;
  onLongPress: () => void;
}

export function QuickAddTile({ tracker, button, ...tile }: Props) {
  const { t } = useTranslation("logging");
  const { icon, color } = buttonLook(tracker, button);
  return (
    <TrackerTint color={color}>
      <Tile
        {...tile}
        icon={icon}
        accessibilityActions={[{ name: "longpress", label: t("quick.earlier") }]}
        onAccessibilityAction={tile.onLongPress}
      />
    </TrackerTint>
  );
}
