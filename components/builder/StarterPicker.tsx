import { useTranslation } from "react-i18next";
import { ChipGrid } from "@/components/ui/ChipGrid";
import { STARTER_KEYS, STARTERS, type StarterKey } from "@/services/starters/starters";

interface Props {
  value: StarterKey | undefined;
  /** Null goes back to a blank draft. */
  onChange: (key: StarterKey | null) => void;
}

export function StarterPicker({ value, onChange }: Props) {
  const { t } = useTranslation(["builder", "starters"]);
  return (
    <ChipGrid
      label={t("starters")}
      options={STARTER_KEYS.map((key) => ({
        value: key,
        label: t(`starters:names.${key}`),
        icon: STARTERS[key].icon,
      }))}
      value={value}
      onChange={onChange}
      onClear={() => onChange(null)}
    />
  );
}
