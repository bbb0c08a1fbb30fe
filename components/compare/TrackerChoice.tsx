import { useTranslation } from "react-i18next";
import { MultiChipGrid } from "@/components/ui/ChipGrid";
import { ExpandingRow } from "@/components/ui/Row";
import { useTrackers } from "@/hooks/useTracker";

interface Props {
  ids: string[];
  leftOut: string[];
  onChange: (leftOut: string[]) => void;
}

/** Which trackers supply the factors. One always stays chosen. */
export function TrackerChoice({ ids, leftOut, onChange }: Props) {
  const { t } = useTranslation("compare");
  const trackers = useTrackers();
  const nameOf = (id: string) => trackers?.find((tracker) => tracker.id === id)?.name ?? "";
  const chosen = ids.filter((id) => !leftOut.includes(id));
  const isAll = chosen.length === ids.length;
  return (
    <ExpandingRow
      label={isAll ? t("allTrackers") : chosen.map(nameOf).join(", ")}
      detail={t("against")}
    >
      <MultiChipGrid
        label={t("againstHint")}
        options={ids.map((value) => ({ value, label: nameOf(value) }))}
        value={chosen}
        onChange={(next) => next.length > 0 && onChange(ids.filter((id) => !next.includes(id)))}
      />
    </ExpandingRow>
  );
}
