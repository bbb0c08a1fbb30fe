import type { Field } from "@/constants/model";
import { present } from "@/services/insights/phrases";
import { fieldsInKinds, kindLabel } from "@/services/insights/scope";
import { entriesOn, namedTotal, numberByKey, sleepWords } from "@/services/logging/rowParts";
import type {
  RowWording,
  RowWords,
  TemplateRows,
  WordedEntry,
} from "@/services/logging/templateRows";
import { fieldByKey } from "@/services/trackers/fields";

type Words = (
  wording: RowWording,
  fields: readonly Field[],
  entry: WordedEntry,
) => RowWords | undefined;

/** `Squat`, `3 sets of 5 × 80 kg` */
const strengthWords: Words = (wording, fields, entry) => {
  const { format, t } = wording;
  const exercise = entry.values[fieldByKey(fields, "exercise")?.id ?? ""];
  if (typeof exercise !== "string") return undefined;
  const reps = numberByKey(fields, entry, "reps");
  if (reps === null) return { title: exercise, covers: ["exercise"] };
  const sets = numberByKey(fields, entry, "sets") ?? 1;
  const [loadField, load] = [fieldByKey(fields, "load"), numberByKey(fields, entry, "load")];
  const set =
    loadField && load !== null
      ? `${format.number(reps)} × ${wording.valueText(loadField, load)}`
      : t("rows.reps", { count: reps });
  return {
    title: exercise,
    details: [sets === 1 ? set : t("rows.setsOf", { count: sets, set })],
    covers: ["exercise", "sets", "reps", "load"],
  };
};

/** `120/80 mmHg` */
const bloodPressureWords: Words = (wording, fields, entry) => {
  const lower = fieldByKey(fields, "diastolic");
  const systolic = numberByKey(fields, entry, "systolic");
  const diastolic = numberByKey(fields, entry, "diastolic");
  if (!lower || systolic === null || diastolic === null) return undefined;
  const text = `${wording.format.number(systolic)}/${wording.valueText(lower, diastolic)}`;
  return { details: [text], covers: ["systolic", "diastolic"] };
};

const WORDS = new Map<string | null, Words>([
  ["sleep", (...entry) => sleepWords(...entry)],
  ["strength", strengthWords],
  ["bloodPressure", bloodPressureWords],
]);

const DAY_TOTALS = ["water.water", "workout.duration"];

export const meRows: TemplateRows = {
  words: (wording, fields, entry, kind) => WORDS.get(kind)?.(wording, fields, entry),
  dayTotals: (tracker, day, entries) =>
    present(
      fieldsInKinds(tracker)
        .filter(({ id }) => DAY_TOTALS.includes(id))
        .map((subject) =>
          namedTotal(
            { ...subject, label: kindLabel(tracker, subject.kind) },
            entriesOn(day, entries),
          ),
        ),
    ),
  repeatedKind: "strength",
  preview: [
    { icon: "emoticon-happy-outline", text: "preview.moods" },
    { icon: "pill", text: "preview.doses" },
    { icon: "chart-line", text: "preview.trends" },
  ],
};
