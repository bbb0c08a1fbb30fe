import { useTranslation } from "react-i18next";
import { IconButton } from "@/components/ui/Button";
import type { DateTimeFieldProps } from "@/components/ui/dateTime";

/** Shows only on a filled `DateTimeField` that may be emptied. */
export function ClearTimeButton({ label, wall, onClear, disabled }: DateTimeFieldProps) {
  const { t } = useTranslation("shell");
  if (!onClear || wall === null || disabled) return null;
  return <IconButton icon="close" label={t("dateTime.clear", { label })} onPress={onClear} />;
}
