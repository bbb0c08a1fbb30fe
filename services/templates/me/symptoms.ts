import { readingsContent } from "@/services/insights/fieldSections";
import type { Section } from "@/services/insights/model";
import { emptyNote } from "@/services/insights/notes";
import { sayCount, sentences } from "@/services/insights/phrases";
import type { Scope } from "@/services/insights/scope";
import { dataOf, groupBy, ofKind } from "@/services/insights/series";
import { fieldByKey } from "@/services/trackers/fields";
import { foldText } from "@/utils/text";

const MOST_SYMPTOMS = 20;

/** A card of severities for each symptom, the most often logged first. */
export function symptomSections({ tracker, period, entries }: Scope): Section[] {
  const [symptom, severity] = ["symptom", "severity"].map((key) => fieldByKey(tracker.fields, key));
  if (!symptom || !severity) return [];
  const nameIn = (entry?: (typeof entries)[number]) => String(entry?.values[symptom.id] ?? "");
  const groups = [...groupBy(ofKind(entries, "symptom"), (entry) => foldText(nameIn(entry)))]
    .map(([id, logged]) => ({ id, logged, data: dataOf(logged, severity) }))
    .filter(({ data }) => data.length > 0)
    .sort((a, b) => b.logged.length - a.logged.length);
  return groups.slice(0, MOST_SYMPTOMS).map(({ id, logged, data }, rank) => {
    const content = readingsContent(period, severity, data);
    const isCutHere = rank === MOST_SYMPTOMS - 1 && groups.length > MOST_SYMPTOMS;
    return {
      ...content,
      id: `severity.${id}`,
      topic: "health",
      title: [nameIn(logged.at(-1)), severity.label],
      note: sentences(
        content.note,
        emptyNote(severity, logged.length, data.length),
        isCutHere && sayCount("notes.moreSymptoms", groups.length - MOST_SYMPTOMS),
      ),
    };
  });
}
