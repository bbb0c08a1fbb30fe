import { useEffect, useEffectEvent, useRef } from "react";
import { useTranslation } from "react-i18next";
import { Shortcuts } from "@/components/entry/Shortcuts";
import { Labelled } from "@/components/ui/Labelled";
import type { TrackerWithFields, Values } from "@/constants/model";
import { useFigures } from "@/hooks/useFigures";
import { useWording } from "@/hooks/useWording";
import type { SetValues } from "@/services/sets/model";
import { templateOf } from "@/services/templates/registry";
import { shownFields } from "@/services/trackers/fields";

interface Props {
  tracker: TrackerWithFields;
  /** What the editor of a new entry holds. */
  values: Values;
  onFill: (values: Values) => void;
}

/** Last time's sets of the exercise in the editor, each one tap away. */
export function LastSets({ tracker, values, onFill }: Props) {
  const { t } = useTranslation("meFigures");
  const word = useWording();
  const rules = templateOf(tracker)?.sets?.();
  const exercise = rules?.exerciseIn(tracker, values) ?? "";
  const loaded = useFigures(
    tracker,
    async (session) => ({
      exercise,
      sets: exercise ? await rules?.setsOf(session, tracker, exercise) : null,
    }),
    exercise,
  );
  const sets = loaded?.exercise === exercise ? loaded.sets : null;
  const shown = shownFields(tracker.fields, values);

  function fill(set: SetValues) {
    const unticked = shown.filter(({ type }) => type === "boolean").map(({ id }) => [id, false]);
    onFill({ ...Object.fromEntries(unticked), ...set.values });
  }

  // Choosing an exercise fills in the numbers of its latest set. They are replaced here by those of
  // the set that comes next.
  const started = useRef(exercise);
  const startFromLastTime = useEffectEvent(() => {
    if (!sets || started.current === exercise) return;
    started.current = exercise;
    const numbers = shown.filter(({ type }) => type === "number");
    if (numbers.every(({ id }) => values[id] === sets.latest.values[id])) fill(sets.next);
  });
  useEffect(() => {
    if (sets) startFromLastTime();
  }, [sets]);

  if (!sets || sets.lastTime.length === 0) return null;
  const byLabel = new Map(sets.lastTime.map((set) => [word(set.label), set]));
  return (
    <Labelled label={t("sets.lastTime")}>
      <Shortcuts
        items={[...byLabel].map(([label, set]) => ({ label, onPress: () => fill(set) }))}
      />
    </Labelled>
  );
}
