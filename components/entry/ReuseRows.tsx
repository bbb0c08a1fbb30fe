import { useTranslation } from "react-i18next";
import { RowGroup } from "@/components/ui/Card";
import { Row, SwitchRow } from "@/components/ui/Row";
import type { TrackerWithFields, Values } from "@/constants/model";
import { useAppContext } from "@/hooks/useAppContext";
import { useButtons } from "@/hooks/useButtons";
import { useAttempt } from "@/hooks/useProblemText";
import { useSiblingCopies } from "@/hooks/useSiblingCopies";
import { buttonValues, canBeButton, groupWith, pinValues } from "@/services/logging/buttonLayout";

interface Props {
  tracker: TrackerWithFields;
  values: Values;
}

/** Makes a button of what the form shows. The entry itself is not saved by it. */
export function SaveAsButtonRow({ tracker, values: typed }: Props) {
  const { t } = useTranslation("logging");
  const ctx = useAppContext();
  const attempt = useAttempt();
  const buttons = useButtons(tracker);
  const values = buttonValues(tracker.fields, typed);
  if (!buttons || !canBeButton(tracker.fields, values)) return null;
  const isPinned = groupWith(buttons.groups, values)?.place === "pinned";
  return (
    <RowGroup>
      <Row
        icon={isPinned ? "pin" : "pin-outline"}
        label={t(isPinned ? "buttons.isSaved" : "buttons.save")}
        detail={t("buttons.saveDetail")}
        trailing={null}
        onPress={isPinned ? undefined : () => attempt(pinValues(ctx, tracker, values))}
      />
    </RowGroup>
  );
}

interface SiblingProps extends Props {
  chosenIds: string[];
  onChange: (ids: string[]) => void;
}

/** A switch for each other tracker that Save can also log the entry in. */
export function SiblingCopyRows({ tracker, values, chosenIds, onChange }: SiblingProps) {
  const { t } = useTranslation("logging");
  const siblings = useSiblingCopies(tracker).copiesFor(values);
  if (siblings.length === 0) return null;
  return (
    <RowGroup>
      {siblings.map(({ tracker: { id, name, icon } }) => (
        <SwitchRow
          key={id}
          icon={icon}
          label={t("quick.alsoFor", { name })}
          value={chosenIds.includes(id)}
          onChange={(isOn) =>
            onChange(isOn ? [...chosenIds, id] : chosenIds.filter((other) => other !== id))
          }
        />
      ))}
    </RowGroup>
  );
}
